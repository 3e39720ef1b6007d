import {area} from '@turf/area';
import type {LonLat} from '../../models/geo';
import {cutLine} from './dateLine';
import {SPHERE_AREA_M2} from './sphere';

type Path = LonLat[];

const NORTH_CORNERS: Path = [
  [180, 90],
  [-180, 90],
];
const SOUTH_CORNERS: Path = [
  [-180, -90],
  [180, -90],
];
const WORLD = [...NORTH_CORNERS, ...SOUTH_CORNERS, NORTH_CORNERS[0]];
/** No ring that is smaller on a flat map can hold half the globe. */
const HALF_GLOBE_SQUARE_DEGREES = 360 * 60;

const lastOf = (path: Path): LonLat => path[path.length - 1];

/** Degrees anticlockwise round the map's border: up the east side, down the west. */
const placeOnBorder = ([lon, lat]: LonLat): number =>
  lon > 0 ? lat + 90 : 270 - lat;

/** Joins the parts along the map's border, enclosing what lies to their left. */
const stitch = (parts: Path[]): Path[][] => {
  const unused = new Set(parts);
  const polygons = [];
  for (const first of unused) {
    const pieces: Path[] = [];
    let part = first;
    do {
      const exit = placeOnBorder(lastOf(part));
      const walkTo = ([entry]: Path) =>
        (placeOnBorder(entry) - exit + 360) % 360;
      const next = [...unused].reduce((a, b) =>
        walkTo(b) < walkTo(a) ? b : a,
      );
      const corners = [180, 360, 540]
        .filter(corner => exit < corner && corner < exit + walkTo(next))
        .map(corner => (corner === 360 ? SOUTH_CORNERS : NORTH_CORNERS));
      pieces.push(part, ...corners);
      unused.delete(next);
      part = next;
    } while (part !== first);
    polygons.push([[...pieces.flat(), first[0]]]);
  }
  return polygons;
};

/** In square degrees; positive where the ring runs anticlockwise. */
const flatArea = (ring: Path): number => {
  let sum = 0;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    sum += (from[0] - to[0]) * (from[1] + to[1] - 2 * ring[0][1]);
  }
  return sum / 2;
};

const reversed = (path: Path): Path => path.slice().reverse();

const areaOf = (coordinates: Path[][]): number =>
  area({type: 'MultiPolygon', coordinates});

const uncutPolygon = (ring: Path): Path[] => {
  const size = flatArea(ring);
  const anticlockwise = size < 0 ? reversed(ring) : ring;
  const isHole =
    Math.abs(size) > HALF_GLOBE_SQUARE_DEGREES &&
    areaOf([[ring]]) > SPHERE_AREA_M2 / 2;
  return isHole ? [WORLD, reversed(anticlockwise)] : [anticlockwise];
};

/** RFC 7946 polygons for the smaller side of a closed path that never meets itself. */
export const cutRing = (ring: Path): Path[][] => {
  const parts = cutLine(ring);
  const tail = parts[parts.length - 1];
  if (lastOf(tail)[0] === parts[0][0][0]) {
    if (parts.length === 1) {
      return [uncutPolygon(tail)];
    }
    parts.pop();
    parts[0] = tail.concat(parts[0].slice(1));
  }
  const left = stitch(parts);
  const right = stitch(parts.map(reversed));
  return areaOf(left) <= areaOf(right) ? left : right;
};
