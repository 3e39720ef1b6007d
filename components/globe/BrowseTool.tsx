import {StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {viewChanged} from '../../redux/slices/mapSlice';
import AtlasHint from '../basemaps/AtlasHint';
import IconButton from '../common/IconButton';
import Segmented from '../common/Segmented';
import {colors, layout} from '../common/theme';
import SearchBar from '../search/SearchBar';
import Dock from './Dock';
import MapChrome from './MapChrome';
import MyLocationButton from './MyLocationButton';

const VIEW_MODES = [
  {value: '2d', label: '2D'},
  {value: '3dSmooth', label: '3D smooth'},
  {value: '3dTerrain', label: '3D terrain', unavailable: 'coming later'},
] as const;

const BrowseTool = () => {
  const dispatch = useAppDispatch();
  const viewMode = useAppSelector(state => state.map.view.mode);
  return (
    <MapChrome
      hasLowBars
      top={<SearchBar />}
      corner={
        <Segmented
          label="View mode"
          options={VIEW_MODES}
          value={viewMode}
          onChange={mode => dispatch(viewChanged({mode}))}
          style={[layout.raised, styles.white]}
        />
      }
      buttons={
        <>
          <MyLocationButton />
          <IconButton
            icon="sensor"
            label="Sensor view"
            tone="deepBlue"
            isFloating
            onPress={() => dispatch(viewChanged({tool: 'sensor'}))}
          />
        </>
      }
      bottom={
        <>
          <AtlasHint />
          <Dock />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  white: {backgroundColor: colors.white},
});

export default BrowseTool;
