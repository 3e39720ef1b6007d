import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {editDraft} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectOutline} from '../../redux/selectors/draft';
import {changing} from '../../services/measure/edits';
import {ringsWithoutSmallLoops} from '../../services/measure/flaws';
import AppButton from '../common/AppButton';

const RemoveLoopsButton = () => {
  const dispatch = useAppDispatch();
  const outline = useAppSelector(state =>
    state.draft.drag ? null : selectOutline(state),
  );
  const rings = useMemo(
    () => outline && ringsWithoutSmallLoops(outline),
    [outline],
  );
  return (
    rings && (
      <AppButton
        look="quiet"
        label="Remove small loops"
        onPress={() => dispatch(editDraft(changing(() => ({rings}))))}
        style={styles.remedy}
      />
    )
  );
};

const styles = StyleSheet.create({remedy: {minHeight: 44}});

export default RemoveLoopsButton;
