import {createContext, useContext, useState, type ReactNode} from 'react';
import {Dimensions} from 'react-native';
import type {Insets, Size} from '../models/geo';
import type {MapHandle, MapPicture, MapPress} from '../models/mapHandle';
import type {Viewpoint} from '../models/mapState';
import type {Scene, SceneEntry} from '../models/scene';
import {useAppStore} from '../redux/hooks/storeHooks';
import {toViewpoint} from '../services/geometry/camera';
import {TOP_OVERLAYS} from '../services/scene/liveEntries';
import {createLiveValue} from '../utils/liveValue';

export type PaneName = 'left3d' | 'rightMap' | 'right3d';
type Pane = Pick<MapHandle, 'snapshot'>;

const createCamera = (start: Viewpoint) => {
  const panes: Partial<Record<PaneName, Pane>> = {};
  const overlays = createLiveValue<Scene>([]);
  const viewpoint = createLiveValue(start);
  const mapSize = createLiveValue<Size>(Dimensions.get('window'));
  return {
    viewpoint,
    /** When the user last moved the map by hand. */
    movedAt: createLiveValue(0),
    /** Where a mouse rests over the map. */
    pointer: createLiveValue<MapPress | null>(null),
    /** Null until the map is ready. */
    map: createLiveValue<MapHandle | null>(null),
    /** Whether the main map, and a swipe's second, have all their tiles. */
    isDrawn: {left: createLiveValue(true), right: createLiveValue(true)},
    mapSize,
    centre: (): MapPress => {
      const {lon, lat} = viewpoint.get();
      const {width, height} = mapSize.get();
      return {position: [lon, lat], point: [width / 2, height / 2]};
    },
    /** How much of each side of the map lies under cards and sheets. */
    covered: createLiveValue<Insets>({top: 0, right: 0, bottom: 0, left: 0}),
    /** Metres per point at the centre of the map. */
    scale: createLiveValue<number | null>(null),
    /** What lies over the main map and belongs in an export. */
    panes,
    addPane: (name: PaneName, pane: Pane) => {
      panes[name] = pane;
      return () => {
        delete panes[name];
      };
    },
    picture: createLiveValue<MapPicture | null>(null),
    /** Drawn above the scene, and changed without rendering a screen. */
    overlays,
    showOverlay: (entry: SceneEntry) => {
      const shown = overlays.get();
      overlays.set(
        shown.some(({id}) => id === entry.id)
          ? shown.map(other => (other.id === entry.id ? entry : other))
          : [...shown, entry].sort(
              (a, b) => TOP_OVERLAYS.indexOf(a.id) - TOP_OVERLAYS.indexOf(b.id),
            ),
      );
    },
    hideOverlay: (id: string) =>
      overlays.set(overlays.get().filter(entry => entry.id !== id)),
  };
};

type LiveCamera = ReturnType<typeof createCamera>;

const CameraContext = createContext<LiveCamera | null>(null);

/** Holds the map and its view, which changes every frame, outside the store. */
export const CameraProvider = ({children}: {children: ReactNode}) => {
  const store = useAppStore();
  const [camera] = useState(() =>
    createCamera(toViewpoint(store.getState().map.view.camera)),
  );
  return <CameraContext value={camera}>{children}</CameraContext>;
};

export const useCamera = (): LiveCamera => {
  const camera = useContext(CameraContext);
  if (!camera) {
    throw new Error('useCamera needs a CameraProvider above it.');
  }
  return camera;
};
