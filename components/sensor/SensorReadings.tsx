import {StyleSheet, View} from 'react-native';
import {useSensors} from '../../context/SensorContext';
import {useLivePart} from '../../context/useLiveValue';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectUnits} from '../../redux/selectors/draft';
import {formatAccuracy} from '../../services/measure/units';
import FactRow from '../common/FactRow';
import {useIsForeground} from '../../context/useIsForeground';
import {useSensorCamera} from './useSensorCamera';

const SensorReadings = () => {
  const heading = useSensorCamera(useIsForeground());
  const units = useAppSelector(selectUnits);
  const accuracy = useLivePart(
    useSensors().fix,
    fix => fix && formatAccuracy(fix.accuracyM, units),
  );
  const withoutHeading =
    heading === 'noCompass' ? 'No compass: position only' : 'Waiting';
  return (
    <View style={styles.readings}>
      <FactRow
        label="Heading"
        value={
          typeof heading === 'number' ? `${heading}° true` : withoutHeading
        }
      />
      <FactRow label="GPS accuracy" value={accuracy ?? 'Waiting'} />
    </View>
  );
};

const styles = StyleSheet.create({
  readings: {gap: 8, paddingHorizontal: 12, paddingBottom: 10},
});

export default SensorReadings;
