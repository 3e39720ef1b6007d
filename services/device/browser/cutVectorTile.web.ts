import {VectorTile} from '@mapbox/vector-tile';
import {geoJSONToTile} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {PbfReader} from 'pbf';
import type {TileAddress} from '../../../models/geo';

/** The part of the tile at `whole` that lies in `part`, as a tile of its own. */
export const cutVectorTile = (
  bytes: Uint8Array,
  whole: TileAddress,
  part: TileAddress,
): Uint8Array => {
  const {layers} = new VectorTile(new PbfReader(bytes));
  const cuts = Object.values(layers).map(layer => {
    const features = Array.from({length: layer.length}, (_, index) =>
      layer.feature(index).toGeoJSON(whole.x, whole.y, whole.z),
    );
    const cut = geoJSONToTile(
      {type: 'FeatureCollection', features},
      part.z,
      part.x,
      part.y,
      {clip: true},
    );
    return [layer.name, cut ?? {features: []}];
  });
  return fromGeojsonVt(Object.fromEntries(cuts), {version: 2, extent: 4096});
};
