import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../components/common/theme';
import {useBackButton} from '../components/common/useBackButton';
import BrowseTool from '../components/globe/BrowseTool';
import FeatureSheet from '../components/globe/FeatureSheet';
import GlobeMap from '../components/globe/GlobeMap';
import {useMapPresses} from '../components/globe/useMapPresses';
import MeasureTool from '../components/measure/MeasureTool';
import Scene3d from '../components/scene3d/Scene3d';
import SensorTool from '../components/sensor/SensorTool';
import SwipeTool from '../components/swipe/SwipeTool';
import TimeTool from '../components/time/TimeTool';
import {leaveMode} from '../redux/actions/leaveMode';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectTool} from '../redux/selectors/mode';

const GlobeScreen = () => {
  const dispatch = useAppDispatch();
  const tool = useAppSelector(selectTool);
  const {top} = useSafeAreaInsets();
  const {onTap, onLongPress, placeAtCrosshair, tapped, forgetTapped} =
    useMapPresses();
  useBackButton(useIsFocused() && tool !== 'browse', () =>
    dispatch(leaveMode()),
  );

  return (
    <View style={styles.screen}>
      <GlobeMap onTap={onTap} onLongPress={onLongPress} />
      <Scene3d side="left" />
      {tool === 'browse' && <BrowseTool />}
      {tool === 'measure' && <MeasureTool onAdd={placeAtCrosshair} />}
      {tool === 'sensor' && <SensorTool />}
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
