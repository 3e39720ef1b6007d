import {StyleSheet, View} from 'react-native';
import {useSensors} from '../../context/SensorContext';
import {useLivePart} from '../../context/useLiveValue';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {formatAccuracy} from '../../services/measure/units';
import AppText from '../common/AppText';
import FactRow from '../common/FactRow';
import {useIsForeground} from '../../context/useIsForeground';
import {useSensorCamera} from './useSensorCamera';

const SensorReadings = () => {
  const heading = useSensorCamera(useIsForeground());
  const units = useAppSelector(selectUnits);
  const {fix, isSilent} = useSensors();
  const accuracy = useLivePart(
    fix,
    latest => latest && formatAccuracy(latest.accuracyM, units),
  );
  const hasNoSignal = isSilent && !accuracy;
  const headingText = () => {
    if (heading === 'noCompass') {
      return 'No compass: position only';
    }
    // True north depends on the place.
    if (hasNoSignal) {
      return 'Needs a position';
    }
    return accuracy && heading !== null ? `${heading}° true` : 'Waiting';
  };
  return (
    <View style={styles.readings}>
      <FactRow label="Heading" value={headingText()} />
      <FactRow
        label="GPS accuracy"
        value={hasNoSignal ? 'No signal' : (accuracy ?? 'Waiting')}
      />
      {hasNoSignal && (
        <AppText role="alert" size="small" tone="danger" isCompact>
          This device is getting no position. Move to where more of the sky is
          in view.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  readings: {gap: 8, paddingHorizontal: 12, paddingBottom: 10},
});

export default SensorReadings;
