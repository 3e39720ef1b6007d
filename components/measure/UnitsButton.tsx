import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {unitSystemChosen} from '../../redux/slices/settingsSlice';
import IconButton from '../common/IconButton';

const UnitsButton = () => {
  const dispatch = useAppDispatch();
  const isMetric = useAppSelector(
    state => state.settings.units.system === 'metric',
  );
  const otherSystem = isMetric ? 'imperial' : 'metric';
  const systemName = isMetric ? 'Metric' : 'Imperial';
  return (
    <IconButton
      icon="ruler"
      label={`${systemName}. Switch to ${otherSystem}`}
      caption={systemName}
      onPress={() => dispatch(unitSystemChosen(otherSystem))}
    />
  );
};

export default UnitsButton;
