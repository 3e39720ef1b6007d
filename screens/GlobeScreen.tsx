import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../components/common/theme';
import {useBackButton} from '../components/common/useBackButton';
import BrowseTool from '../components/globe/BrowseTool';
import FeatureSheet from '../components/globe/FeatureSheet';
import GlobeMap from '../components/globe/GlobeMap';
import {useMapPresses} from '../components/globe/useMapPresses';
import MeasureTool from '../components/measure/MeasureTool';
import {useDraftTouches} from '../components/measure/useDraftTouches';
import Scene3d from '../components/scene3d/Scene3d';
import SensorTool from '../components/sensor/SensorTool';
import SwipeTool from '../components/swipe/SwipeTool';
import TimeTool from '../components/time/TimeTool';
import type {Tool} from '../models/mapState';
import {leaveMode} from '../redux/actions/leaveMode';
import {useAppDispatch, useAppSelector} from '../redux/hooks/storeHooks';
import {selectTool} from '../redux/selectors/mode';

const GlobeScreen = () => {
  const dispatch = useAppDispatch();
  const tool = useAppSelector(selectTool);
  const {top} = useSafeAreaInsets();
  const {presses, tapped, forgetTapped} = useMapPresses();
  const {touches, placeAtCrosshair} = useDraftTouches();
  useBackButton(useIsFocused() && tool !== 'browse', () =>
    dispatch(leaveMode()),
  );
  const tools: Record<Tool, ReactNode> = {
    browse: <BrowseTool />,
    measure: <MeasureTool onAdd={placeAtCrosshair} />,
    sensor: <SensorTool />,
    swipe: <SwipeTool />,
    time: <TimeTool />,
  };

  return (
    <View style={styles.screen}>
      <GlobeMap presses={presses} touches={touches} />
      <Scene3d side="left" />
      {tools[tool]}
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
