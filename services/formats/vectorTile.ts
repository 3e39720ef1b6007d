import {VectorTile} from '@mapbox/vector-tile';
import {gunzipSync} from 'fflate';
import {PbfReader} from 'pbf';
import {assertFeatureSize} from '../../utils/limits';
import {viewOf} from './memoryFile';

const unpacked = (bytes: Uint8Array): Uint8Array => {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) {
    return bytes;
  }
  const size = viewOf(bytes).getUint32(bytes.length - 4, true);
  assertFeatureSize(size);
  return gunzipSync(bytes, {out: new Uint8Array(size)});
};

/** The layers of a tile, gzipped or not; none if it is no vector tile. */
export const vectorLayerNames = (tileBytes: Uint8Array): string[] => {
  try {
    return Object.keys(
      new VectorTile(new PbfReader(unpacked(tileBytes))).layers,
    );
  } catch {
    return [];
  }
};
