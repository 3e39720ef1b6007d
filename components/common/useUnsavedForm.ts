import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {confirm} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';

const discard = confirm(
  'Discard your changes?',
  'What you typed has not been saved.',
  {label: 'Discard', isDestructive: true},
);

/** Asks before typed text is lost. Gives what to tell how a save went: a good one goes back. */
export const useUnsavedForm = (
  isChanged: boolean,
): ((isSaved: boolean | undefined) => void) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState<boolean>();

  usePreventRemove(isChanged && !isSaved, async ({data}) => {
    if (await dispatch(discard)) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return setIsSaved;
};
