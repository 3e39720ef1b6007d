import {pauseWalk, recordWalk} from '../../redux/actions/draftGps';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMovingVertex} from '../../redux/selectors/draft';
import RoundAction from '../common/RoundAction';

interface Props {
  onAdd(): void;
}

const WALK_ACTIONS = {
  ready: {icon: 'play', caption: 'Start', act: recordWalk},
  recording: {icon: 'pause', caption: 'Pause', act: pauseWalk},
  paused: {icon: 'play', caption: 'Resume', act: recordWalk},
} as const;

const MainAction = ({onAdd}: Props) => {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(state => state.walk.phase);
  if (useAppSelector(selectMovingVertex)) {
    return (
      <RoundAction
        icon="check"
        caption="Place"
        label="Place at the crosshair"
        onPress={onAdd}
      />
    );
  }
  if (phase === 'off') {
    return (
      <RoundAction
        icon="add"
        caption="Add"
        label="Add at the crosshair"
        onPress={onAdd}
      />
    );
  }
  const {act, ...look} = WALK_ACTIONS[phase];
  return <RoundAction {...look} onPress={() => dispatch(act())} />;
};

export default MainAction;
