import {useCamera} from '../../context/CameraContext';
import {pictureMap} from '../../redux/actions/pictureMap';
import {runTask} from '../../redux/actions/tasks';
import {useAppStore} from '../../redux/hooks/storeHooks';
import {selectBasemap, selectLayer} from '../../redux/selectors/layers';

const WORDING = {
  label: 'Waiting for the map',
  failure: 'Could not picture the map',
};

/** Pictures the map while it is still on screen. Gives true if that worked. */
export const useMapPicture = (): (() => Promise<boolean | undefined>) => {
  const store = useAppStore();
  const camera = useCamera();

  const snapshot = async () => {
    const map = camera.map.get();
    const scale = camera.scale.get();
    if (!map || !scale) {
      throw new Error('The map has not been drawn yet.');
    }
    const state = store.getState();
    const {left, right, pos} = state.map.view.swipe;
    const {left3d, rightMap, right3d} = camera.panes;
    const images = [];
    for (const [pane, from] of [
      [map, 0],
      [left3d, 0],
      [rightMap, pos],
      [right3d, pos],
    ] as const) {
      if (pane) {
        images.push({uri: await pane.snapshot(), from});
      }
    }
    const names = [left, right].map(
      id => (selectLayer(state, id) ?? selectBasemap(state)).name,
    );
    return {
      images,
      scale,
      size: camera.mapSize.get(),
      viewpoint: camera.viewpoint.get(),
      swipe: rightMap && {at: pos, names},
    };
  };

  return () =>
    store.dispatch(
      runTask(WORDING, ({signal}) => async dispatch => {
        const {left, right} = camera.isDrawn;
        const maps = camera.panes.rightMap ? [left, right] : [left];
        camera.picture.set(await dispatch(pictureMap(maps, snapshot, signal)));
        return true;
      }),
    );
};
