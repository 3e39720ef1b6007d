import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {swipeWith} from '../../redux/actions/swipe';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectLayers} from '../../redux/selectors/layers';
import {viewChanged} from '../../redux/slices/mapSlice';
import SelectField from '../common/SelectField';
import {layout} from '../common/theme';
import MapChrome from '../globe/MapChrome';
import ToolCard from '../globe/ToolCard';
import ToolsButton from '../globe/ToolsButton';
import Divider from './Divider';
import RightPane from './RightPane';

const SwipeTool = () => {
  const dispatch = useAppDispatch();
  const swipe = useAppSelector(state => state.map.view.swipe);
  const layers = useAppSelector(selectLayers);
  const [share, setShare] = useState(swipe.pos);
  const options = [
    {value: null, label: 'Basemap'},
    ...layers.map(({id, name}) => ({value: id, label: name})),
  ].reverse();
  const picker = (side: 'left' | 'right', label: string) => (
    <SelectField
      label={label}
      options={options}
      value={swipe[side]}
      onChange={id => dispatch(swipeWith(side, id))}
      style={layout.fill}
    />
  );
  return (
    <>
      <RightPane from={share} />
      <Divider
        share={share}
        onDrag={setShare}
        onDrop={pos => dispatch(viewChanged({swipe: {...swipe, pos}}))}
      />
      <MapChrome
        top={
          <ToolCard name="Swipe compare" action={<ToolsButton />}>
            <View style={[layout.row, styles.pickers]}>
              {picker('left', 'Left')}
              {picker('right', 'Right')}
            </View>
          </ToolCard>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  pickers: {paddingHorizontal: 8, paddingBottom: 8},
});

export default SwipeTool;
