import {editDraft} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectDraft, selectOutline} from '../../redux/selectors/draft';
import {endCutOut, startCutOut} from '../../services/measure/edits';
import IconButton from '../common/IconButton';

interface Props {
  isFloating?: boolean;
}

/** Shows once there is an area to cut from. */
const CutOutButton = ({isFloating}: Props) => {
  const dispatch = useAppDispatch();
  const isCutting = useAppSelector(selectDraft).openRing > 0;
  const isShown = useAppSelector(
    state =>
      state.walk.phase === 'off' &&
      (isCutting || selectOutline(state).areaM2 !== null),
  );
  const caption = isCutting ? 'Done' : 'Cut out';
  return (
    isShown && (
      <IconButton
        icon={isCutting ? 'check' : 'cutOut'}
        label={isCutting ? 'Done with the cut-out' : 'Cut out'}
        caption={isFloating ? undefined : caption}
        tone={isCutting ? 'tealText' : undefined}
        isFloating={isFloating}
        onPress={() => dispatch(editDraft(isCutting ? endCutOut : startCutOut))}
      />
    )
  );
};

export default CutOutButton;
