import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {flightRequested, viewChanged} from '../../redux/slices/mapSlice';
import IconButton from '../common/IconButton';
import Segmented from '../common/Segmented';
import {colors, layout} from '../common/theme';
import SearchBar from '../search/SearchBar';
import Dock from './Dock';
import MapChrome from './MapChrome';
import {useSensors} from '../../context/SensorContext';

const STREET_ZOOM = 15;

const VIEW_MODES = [
  {value: '2d', label: '2D'},
  {value: '3dSmooth', label: '3D smooth'},
  {value: '3dTerrain', label: '3D terrain', unavailable: 'coming later'},
] as const;

const BrowseTool = () => {
  const sensors = useSensors();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const viewMode = useAppSelector(state => state.map.view.mode);
  const showMyLocation = () =>
    sensors.locate(({lon, lat}) =>
      dispatch(flightRequested({position: [lon, lat], minZoom: STREET_ZOOM})),
    );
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
          <IconButton
            icon="locate"
            label="My location"
            tone="deepBlue"
            isFloating
            onPress={showMyLocation}
          />
          <IconButton
            icon="sensor"
            label="Sensor view"
            tone="deepBlue"
            isFloating
            onPress={() => dispatch(viewChanged({tool: 'sensor'}))}
          />
        </>
      }
      bottom={<Dock />}
    />
  );
};

const styles = StyleSheet.create({
  white: {backgroundColor: colors.white},
});

export default BrowseTool;
