import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectIsRecording,
  selectWalkFigures,
} from '../../redux/selectors/draft';
import {walkPhaseChanged} from '../../redux/slices/walkSlice';
import IconButton from '../common/IconButton';
import TaskBar from './TaskBar';
import UnitsButton from './UnitsButton';
import {useAccuracyText, useWayTo} from './useFixText';

const WalkBar = () => {
  const dispatch = useAppDispatch();
  const isRecording = useAppSelector(selectIsRecording);
  const accuracy = useAccuracyText();
  const way = useWayTo(useAppSelector(state => selectWalkFigures(state).start));
  return (
    <TaskBar
      title={accuracy ? `GPS ${accuracy}` : 'Waiting for GPS'}
      lines={[way && `The start is ${way}`]}>
      <UnitsButton />
      {!isRecording && (
        <IconButton
          icon="close"
          label="Cancel"
          caption="Cancel"
          onPress={() => dispatch(walkPhaseChanged('off'))}
        />
      )}
    </TaskBar>
  );
};

export default WalkBar;
