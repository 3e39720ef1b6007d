import type {Geometry, Position} from 'geojson';
import {weakMapMemoize} from 'reselect';
import type {LonLat, Reach} from '../../models/geo';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {Place, Shape} from '../../models/measurement';
import type {SceneHit} from '../../models/scene';
import {nearestIndex} from './nearest';
import {scaleAt} from './scaleBar';

const SNAP_REACH = 14;
/** Under a thumb on a crowded map, the topmost few are what the user can see. */
const MOST_SNAP_FEATURES = 24;

interface SnapContext {
  draft: Shape;
  /** The vertex that is being moved, which must not snap back to where it was. */
  moved: Place | null;
  geometryOf(hit: SceneHit, near: Reach): Promise<Geometry | null>;
}

const verticesOf = weakMapMemoize((geometry: Geometry): Position[] => {
  switch (geometry.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(member => verticesOf(member));
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    default:
      return geometry.coordinates.flat();
  }
});

/** A line closes where its end reaches its start. */
const lineStart = ({type, rings: [line]}: Shape): Position[] =>
  type === 'line' && line.length >= 3 ? [line[0].position] : [];

/** The nearest vertex of a visible layer, to its last stored digit. */
export const snapTarget = async (
  map: MapHandle,
  {position, point}: MapPress,
  {draft, moved, geometryOf}: SnapContext,
): Promise<LonLat | null> => {
  const [hits, scale] = await Promise.all([
    map.featuresAt(point, SNAP_REACH),
    scaleAt(map, point),
  ]);
  const reachM = SNAP_REACH * scale;
  const geometries = await Promise.all(
    hits
      .slice(0, MOST_SNAP_FEATURES)
      .map(hit => geometryOf(hit, {position, reachM})),
  );
  const left = moved && draft.rings[moved.ring][moved.index].position;
  const targets = lineStart(draft).concat(
    ...geometries.map(geometry => (geometry ? verticesOf(geometry) : [])),
  );
  const nearest = targets[nearestIndex(targets, position, reachM, left)];
  return nearest ? [nearest[0], nearest[1]] : null;
};
