import {View, type LayoutChangeEvent} from 'react-native';
import {useLive} from '../../context/LiveContext';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectScene, selectTool} from '../../redux/selectors/scene';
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
  const live = useLive();
  const scene = useAppSelector(selectScene);
  const tool = useAppSelector(selectTool);
  const settings = useCanvasSettings();
  const rememberCamera = useRememberedCamera();
  const checkTiles = useTileChecks();
  useFlights();
  useMapScale();

  const keepSize = ({
    nativeEvent: {
      layout: {width, height},
    },
  }: LayoutChangeEvent) => width > 0 && live.mapSize.set({width, height});

  return (
    <View style={layout.cover} onLayout={keepSize}>
      {settings.localOrigin !== '' && (
        <MapCanvas
          {...settings}
          {...presses}
          scene={scene}
          wantsEveryTap={tool === 'measure'}
          onReady={live.map.set}
          onMove={live.viewpoint.set}
          onRest={rememberCamera}
          onTileError={checkTiles}
        />
      )}
    </View>
  );
};

export default GlobeMap;
