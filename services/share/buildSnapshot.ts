import type {Layer} from '../../models/layer';
import type {Snapshot} from '../../models/snapshot';

const FALLBACK_BASEMAP_ID = 'natural-earth';

/** The user's map with only the `shared` layers, and nothing that points at another. */
export const buildSnapshot = (
  {mapState, layers, time}: Snapshot,
  shared: Layer[],
): Snapshot => {
  const isIn = (list: Layer[], id: string | null) =>
    list.some(layer => layer.id === id);
  const unlessWithheld = (id: string | null) =>
    isIn(layers, id) && !isIn(shared, id) ? null : id;
  const {basemapId, swipe} = mapState;
  return {
    mapState: {
      ...mapState,
      basemapId: unlessWithheld(basemapId) ?? FALLBACK_BASEMAP_ID,
      swipe: {
        ...swipe,
        left: unlessWithheld(swipe.left),
        right: unlessWithheld(swipe.right),
      },
    },
    layers: shared,
    time: time && isIn(shared, time.layerId) ? time : undefined,
  };
};
