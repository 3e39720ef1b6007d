import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {
  settingsChanged,
  unitSystemChosen,
} from '../../redux/slices/settingsSlice';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';
import GpsButton from './GpsButton';

interface Props {
  isExpanded: boolean;
  onToggleDetails(): void;
}

const InputBar = ({isExpanded, onToggleDetails}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {snaps, units} = useAppSelector(state => state.settings);
  const isMetric = units.system === 'metric';
  const otherSystem = isMetric ? 'imperial' : 'metric';
  const systemName = isMetric ? 'Metric' : 'Imperial';
  return (
    <View style={layout.bar}>
      <GpsButton />
      <IconButton
        icon="keyboard"
        label="Type coordinates"
        caption="Type"
        onPress={() => navigation.navigate('TypeCoordinates')}
      />
      <IconButton
        icon="snap"
        label="Snap to layers"
        caption="Snap"
        isOn={snaps}
        onPress={() => dispatch(settingsChanged({snaps: !snaps}))}
      />
      <IconButton
        icon="ruler"
        label={`${systemName}. Switch to ${otherSystem}`}
        caption={systemName}
        onPress={() => dispatch(unitSystemChosen(otherSystem))}
      />
      <IconButton
        icon={isExpanded ? 'down' : 'list'}
        label="Details"
        caption="Details"
        aria-expanded={isExpanded}
        onPress={onToggleDetails}
      />
    </View>
  );
};

export default InputBar;
