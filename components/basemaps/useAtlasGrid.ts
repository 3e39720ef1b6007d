import isEqual from 'fast-deep-equal';
import {useEffect} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import {findNearestTown} from '../../redux/actions/basemaps';
import {useAppSelector, useAppStore} from '../../redux/hooks/storeHooks';
import {selectHasAtlas} from '../../redux/selectors/basemap';
import {selectMode} from '../../redux/selectors/mode';
import {closeUpChanged} from '../../redux/slices/atlasSlice';
import {gridAt} from '../../services/scene/atlas/grid';
import {coalesce} from '../../utils/coalesce';

const REST_MS = 150;
/** In less height between the controls, the caption would lie among the points being measured. */
const CAPTION_ROOM = 280;

/** Keeps the grid under the view, and its caption in the view's lower left corner. */
export const useAtlasGrid = (): void => {
  const store = useAppStore();
  const {viewpoint, covered, mapSize, centre, map: liveMap} = useCamera();
  const map = useLiveValue(liveMap);
  const hasAtlas = useAppSelector(selectHasAtlas);

  useEffect(() => {
    if (!map || !hasAtlas) {
      return;
    }
    const shownGrid = () => store.getState().atlas.grid;

    const writeCaption = coalesce(async () => {
      const {left, top, bottom} = covered.get();
      const {height} = mapSize.get();
      if (
        selectMode(store.getState()).editsDraft &&
        height - top - bottom < CAPTION_ROOM
      ) {
        store.dispatch(closeUpChanged({caption: null}));
        return;
      }
      const caption = await Promise.all([
        map.positionAt([left + 4, height - bottom]),
        store.dispatch(findNearestTown(centre().position)),
      ]).then(
        ([position, town]) => ({position, town}),
        () => null,
      );
      store.dispatch(closeUpChanged({caption}));
    });

    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = () => {
      const grid = gridAt(viewpoint.get());
      if (!isEqual(grid, shownGrid())) {
        store.dispatch(closeUpChanged({grid}));
      }
      clearTimeout(timer);
      timer = grid ? setTimeout(writeCaption, REST_MS) : undefined;
    };

    follow();
    const stops = [viewpoint.subscribe(follow), covered.subscribe(follow)];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  }, [store, viewpoint, covered, mapSize, centre, map, hasAtlas]);
};
