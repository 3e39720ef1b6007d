import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import type {MapHandle} from '../../models/mapHandle';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectRightScene} from '../../redux/selectors/scene';
import {layout} from '../common/theme';
import {useCanvasSettings} from '../globe/useCanvasSettings';
import MapCanvas from '../map/MapCanvas';
import Scene3d from '../scene3d/Scene3d';

interface Props {
  /** The divider, as a share of the width. */
  from: number;
}

/** A second map over the first, cut off at the divider. Touches pass through it. */
const RightPane = ({from}: Props) => {
  const camera = useCamera();
  const left = from * useLiveValue(camera.mapSize).width;
  const [map, setMap] = useState<MapHandle>();

  useEffect(() => {
    const follow = () => map?.moveTo(camera.viewpoint.get(), 0);
    follow();
    return camera.viewpoint.subscribe(follow);
  }, [camera, map]);
  useEffect(() => map && camera.addPane('rightMap', map), [camera, map]);

  return (
    <View
      aria-hidden
      style={[layout.cover, layout.untouchable, styles.clip, {left}]}>
      <View style={[layout.cover, {left: -left}]}>
        <MapCanvas
          {...useCanvasSettings()}
          scene={useAppSelector(selectRightScene)}
          isFollower
          onReady={setMap}
          onDrawn={camera.isDrawn.right.set}
        />
        <Scene3d side="right" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({clip: {overflow: 'hidden'}});

export default RightPane;
