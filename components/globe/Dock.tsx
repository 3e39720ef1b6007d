import {useNavigation} from '@react-navigation/native';
import type {IconName} from '../../assets/svgs';
import {Route} from '../../models/routes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {viewChanged} from '../../redux/slices/mapSlice';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import RoundAction from '../common/RoundAction';
import {layout} from '../common/theme';
import ToolsButton from './ToolsButton';

const entry = (icon: IconName, label: string, onPress: () => void) => (
  <IconButton icon={icon} label={label} caption={label} onPress={onPress} />
);

const Dock = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Card isTight style={layout.bar}>
      {entry('layers', 'Layers', () => navigation.navigate(Route.Layers))}
      {entry('addData', 'Add data', () => navigation.navigate(Route.AddData))}
      <RoundAction
        icon="ruler"
        caption="Measure"
        onPress={() => dispatch(viewChanged({tool: 'measure'}))}
      />
      {entry('basemaps', 'Basemaps', () => navigation.navigate(Route.Basemaps))}
      <ToolsButton caption="Tools" />
    </Card>
  );
};

export default Dock;
