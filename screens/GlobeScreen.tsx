import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../components/common/theme';
import {useBackButton} from '../components/common/useBackButton';
import BrowseTool from '../components/globe/BrowseTool';
import FeatureSheet from '../components/globe/FeatureSheet';
import GlobeMap from '../components/globe/GlobeMap';
import {useLocation} from '../components/globe/useLocation';
import {useMapPresses} from '../components/globe/useMapPresses';
import MeasureTool from '../components/measure/MeasureTool';
import Scene3d from '../components/scene3d/Scene3d';
import SensorTool from '../components/sensor/SensorTool';
import SwipeTool from '../components/swipe/SwipeTool';
import TimeTool from '../components/time/TimeTool';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectTool} from '../redux/selectors/scene';
import {viewChanged} from '../redux/slices/mapSlice';

const GlobeScreen = () => {
  const dispatch = useAppDispatch();
  const tool = useAppSelector(selectTool);
  const {top} = useSafeAreaInsets();
  const locator = useLocation();
  const {onTap, onLongPress, placeAtCrosshair, tapped, forgetTapped} =
    useMapPresses();
  useBackButton(useIsFocused() && tool !== 'browse', () =>
    dispatch(viewChanged({tool: 'browse'})),
  );

  return (
    <View style={styles.screen}>
      <GlobeMap onTap={onTap} onLongPress={onLongPress} />
      <Scene3d side="left" />
      {tool === 'browse' && <BrowseTool locator={locator} />}
      {tool === 'measure' && (
        <MeasureTool locator={locator} onAdd={placeAtCrosshair} />
      )}
      {tool === 'sensor' && <SensorTool locator={locator} />}
      {tool === 'swipe' && <SwipeTool />}
      {tool === 'time' && <TimeTool />}
      <View style={[styles.statusBar, {height: top}]} />
      {tapped && <FeatureSheet hit={tapped} onClose={forgetTapped} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.navy},
  statusBar: {backgroundColor: colors.scrim},
});

export default GlobeScreen;
