import {ActivityIndicator} from 'react-native';
import {useSensors} from '../../context/SensorContext';
import {placeFix} from '../../redux/actions/draftGps';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {partSelected} from '../../redux/slices/draftSlice';
import IconButton from '../common/IconButton';
import {colors} from '../common/theme';
import TaskBar from './TaskBar';
import {useAccuracyText} from './useFixText';

/** The GPS button is waiting, for any fresh fix or for a better one. */
const FixWaitBar = () => {
  const dispatch = useAppDispatch();
  const {fix, isSilent} = useSensors();
  const accuracy = useAccuracyText();
  const takePoorFix = () => {
    const poor = fix.get();
    return poor && dispatch(placeFix(poor));
  };
  const advice = isSilent
    ? 'No signal. Find open sky'
    : 'Stand still at the point';
  return (
    <TaskBar
      title={accuracy ? 'Waiting for better GPS' : 'Waiting for GPS'}
      lines={[accuracy ? `Now only ${accuracy}` : advice]}>
      <ActivityIndicator color={colors.teal} />
      {accuracy && (
        <IconButton
          icon="check"
          label={`Use it at ${accuracy}`}
          caption="Use it"
          onPress={takePoorFix}
        />
      )}
      <IconButton
        icon="close"
        label="Cancel"
        caption="Cancel"
        onPress={() => dispatch(partSelected(null))}
      />
    </TaskBar>
  );
};

export default FixWaitBar;
