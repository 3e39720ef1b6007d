import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {takeShortcut} from '../../redux/actions/draftShortcuts';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectIsRecording} from '../../redux/selectors/draft';
import {watchShortcuts} from '../../services/device/keys';

export const useShortcuts = (): void => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isFree = useAppSelector(
    state => state.feedback.notices.length === 0 && !selectIsRecording(state),
  );
  useEffect(() => {
    if (isFocused && isFree) {
      return watchShortcuts(shortcut => dispatch(takeShortcut(shortcut)));
    }
  }, [dispatch, isFocused, isFree]);
};
