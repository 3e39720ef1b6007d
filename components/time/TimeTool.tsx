import {StyleSheet} from 'react-native';
import {openTimeSlider} from '../../redux/actions/time';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectLayer} from '../../redux/selectors/layers';
import SelectField from '../common/SelectField';
import MapChrome from '../globe/MapChrome';
import ToolCard from '../globe/ToolCard';
import ToolsButton from '../globe/ToolsButton';
import TimeSlider from './TimeSlider';

const TimeTool = () => {
  const dispatch = useAppDispatch();
  const time = useAppSelector(state => state.map.time);
  const layer = useAppSelector(state => selectLayer(state, time?.layerId));
  if (!time || !layer?.timing.range) {
    return null;
  }
  const timeFields = layer.facts.fields
    .filter(field => field.time)
    .map(({name}) => ({value: name, label: name}));
  return (
    <MapChrome
      top={
        <ToolCard name={layer.name} action={<ToolsButton />}>
          {layer.timeField !== null && timeFields.length > 1 && (
            <SelectField
              label="Time field"
              options={timeFields}
              value={layer.timeField}
              onChange={name => dispatch(openTimeSlider(layer, name))}
              style={styles.field}
            />
          )}
        </ToolCard>
      }
      bottom={
        <TimeSlider
          {...time}
          range={layer.timing.range}
          step={layer.timing.step}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  field: {paddingHorizontal: 8, paddingBottom: 8},
});

export default TimeTool;
