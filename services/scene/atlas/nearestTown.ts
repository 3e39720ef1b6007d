import {VectorTile} from '@mapbox/vector-tile';
import type {Point} from 'geojson';
import {PbfReader} from 'pbf';
import {lruMemoize} from 'reselect';
import {atlas} from '../../../fixtures/basemaps.json';
import type {FromTown} from '../../../models/atlas';
import type {LonLat} from '../../../models/geo';
import type {LocalRoute} from '../../device/types';
import {RADIANS, angleBetween, toVector} from '../../geometry/sphere';
import {tileAt} from '../../geometry/tiles';
import {createEdge} from '../../measure/edge';

/** Its four tiles reach some 600 km at the equator. */
const COARSEST_ZOOM = 5;

const townsIn = lruMemoize(
  async (route: LocalRoute, z: number, x: number, y: number) => {
    const tile = await route(`/${atlas.id}/${z}/${x}/${y}`);
    const {names} = new VectorTile(
      new PbfReader(tile?.bytes ?? new Uint8Array()),
    ).layers;
    return Array.from({length: names?.length ?? 0}, (_, at) =>
      names.feature(at),
    )
      .filter(({properties}) => properties.kind === 'town')
      .map(town => {
        const {coordinates} = town.toGeoJSON(x, y, z).geometry as Point;
        const position = coordinates as LonLat;
        const name = String(town.properties.name);
        return {name, position, vector: toVector(position)};
      });
  },
  {maxSize: 16},
);

/** In the four tiles that meet at the nearest corner: all towns within half a tile. */
const townsAround = async (
  route: LocalRoute,
  [lon, lat]: LonLat,
  z: number,
) => {
  const {x, y} = tileAt(lon, lat, z + 1);
  const sides = (half: number) =>
    [-1, 1].map(side => (Math.floor((half + side) / 2) + 2 ** z) % 2 ** z);
  const tiles = sides(x).flatMap(column =>
    sides(y).map(row => townsIn(route, z, column, row)),
  );
  return (await Promise.all(tiles)).flat();
};

/** Reads the atlas's own tiles, so it needs no network. Null far from any town. */
export const nearestTown = async (
  route: LocalRoute,
  place: LonLat,
): Promise<FromTown | null> => {
  const here = toVector(place);
  let nearest = null;
  let least = Infinity;
  for (let z = atlas.maxZoom; z >= COARSEST_ZOOM; z--) {
    for (const town of await townsAround(route, place, z)) {
      const angle = angleBetween(here, town.vector);
      if (angle < least) {
        [nearest, least] = [town, angle];
      }
    }
    if (least < (Math.PI * Math.cos(place[1] * RADIANS)) / 2 ** z) {
      break;
    }
  }
  if (!nearest) {
    return null;
  }
  const {lengthM, bearing} = createEdge(nearest.position, place);
  return {name: nearest.name, lengthM, bearing};
};
