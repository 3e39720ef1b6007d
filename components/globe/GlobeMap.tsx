import {View, type LayoutChangeEvent} from 'react-native';
import {useCamera} from '../../context/CameraContext';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMode} from '../../redux/selectors/mode';
import {selectScene} from '../../redux/selectors/scene';
import {layout} from '../common/theme';
import MapCanvas from '../map/MapCanvas';
import type {MapCanvasProps} from '../map/mapCanvasProps';
import {useCanvasSettings} from './useCanvasSettings';
import {useFlights} from './useFlights';
import {useMapScale} from './useMapScale';
import {useRememberedCamera} from './useRememberedCamera';
import {useTileChecks} from './useTileChecks';

type Props = Pick<MapCanvasProps, 'onTap' | 'onLongPress'>;

const GlobeMap = (presses: Props) => {
  const camera = useCamera();
  const scene = useAppSelector(selectScene);
  const {editsDraft} = useAppSelector(selectMode);
  const settings = useCanvasSettings();
  const rememberCamera = useRememberedCamera();
  const checkTiles = useTileChecks();
  useFlights();
  useMapScale();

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
          {...presses}
          scene={scene}
          wantsEveryTap={editsDraft}
          onReady={camera.map.set}
          onMove={camera.viewpoint.set}
          onRest={rememberCamera}
          onTileError={checkTiles}
        />
      )}
    </View>
  );
};

export default GlobeMap;
