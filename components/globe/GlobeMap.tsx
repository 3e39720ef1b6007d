import {View, type LayoutChangeEvent} from 'react-native';
import {useCamera} from '../../context/CameraContext';
import type {Viewpoint} from '../../models/mapState';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectHandles} from '../../redux/selectors/draft';
import {selectMode} from '../../redux/selectors/mode';
import {selectScene} from '../../redux/selectors/scene';
import {useAtlasGrid} from '../basemaps/useAtlasGrid';
import {layout} from '../common/theme';
import MapCanvas from '../map/MapCanvas';
import type {MapCanvasProps} from '../map/mapCanvasProps';
import type {DraftTouches} from '../measure/useDraftTouches';
import {useCanvasSettings} from './useCanvasSettings';
import {useFlights} from './useFlights';
import {useLayerUpkeep} from './useLayerUpkeep';
import {useMapScale} from './useMapScale';
import {useRememberedCamera} from './useRememberedCamera';
import {useTileChecks} from './useTileChecks';

interface Props {
  presses: Pick<MapCanvasProps, 'onTap' | 'onLongPress'>;
  touches: DraftTouches;
}

const GlobeMap = ({presses, touches}: Props) => {
  const camera = useCamera();
  const scene = useAppSelector(selectScene);
  const handles = useAppSelector(
    state => selectMode(state).editsDraft && selectHandles(state),
  );
  const settings = useCanvasSettings();
  const rememberCamera = useRememberedCamera();
  const checkTiles = useTileChecks();
  const noteDrawn = useLayerUpkeep();
  useFlights();
  useMapScale();
  useAtlasGrid();

  const follow = (viewpoint: Viewpoint, isByHand: boolean) => {
    if (isByHand) {
      camera.movedAt.set(Date.now());
    }
    camera.viewpoint.set(viewpoint);
  };

  const keepSize = ({
    nativeEvent: {
      layout: {width, height},
    },
  }: LayoutChangeEvent) => width > 0 && camera.mapSize.set({width, height});

  return (
    <View style={layout.cover} onLayout={keepSize}>
      {settings.localOrigin !== '' && (
        <MapCanvas
          {...settings}
          {...(handles ? {editing: {...touches, handles}} : presses)}
          scene={scene}
          wantsEveryTap={Boolean(handles)}
          onReady={camera.map.set}
          onMove={follow}
          onRest={rememberCamera}
          onDrawn={noteDrawn}
          onTileError={checkTiles}
        />
      )}
    </View>
  );
};

export default GlobeMap;
