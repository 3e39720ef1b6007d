import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {gunzipped} from '../../utils/gunzipped';

/** The layers of a tile, gzipped or not; none if it is no vector tile. */
export const vectorLayerNames = (tileBytes: Uint8Array): string[] => {
  try {
    return Object.keys(
      new VectorTile(new PbfReader(gunzipped(tileBytes))).layers,
    );
  } catch {
    return [];
  }
};
