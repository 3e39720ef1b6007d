import {StyleSheet, View} from 'react-native';
import type {Size} from '../../models/geo';
import type {Scene} from '../../models/scene';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectSceneUnderPlan} from '../../redux/selectors/scene';
import {createLiveValue} from '../../utils/liveValue';
import {colors, layout} from '../common/theme';
import MapCanvas from '../map/MapCanvas';
import type {MapCanvasProps} from '../map/mapCanvasProps';

export interface HiddenMapProps extends Pick<
  MapCanvasProps,
  'start' | 'onReady' | 'onDrawn'
> {
  /** A map reads `start` once, so each picture needs a new one. */
  id: string;
  size: Size;
}

const NO_OVERLAYS = createLiveValue<Scene>([]);

/** Draws the basemap of a plan. A phone's map draws only while it is on screen, so it is there, under a cover. */
const HiddenMap = ({id, size, ...canvas}: HiddenMapProps) => (
  <View aria-hidden style={[layout.cover, layout.untouchable, styles.clip]}>
    <View style={size}>
      <MapCanvas
        key={id}
        {...canvas}
        scene={useAppSelector(selectSceneUnderPlan)}
        localOrigin={useAppSelector(state => state.device.localOrigin)}
        overlays={NO_OVERLAYS}
        projection="mercator"
        isFollower
      />
    </View>
    <View style={[layout.cover, styles.cover]} />
  </View>
);

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  cover: {backgroundColor: colors.page},
});

export default HiddenMap;
