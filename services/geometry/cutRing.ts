import {area} from '@turf/area';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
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
  const base = ring[0][1];
  let sum = 0;
  let fromLon = ring[0][0];
  let fromLat = 0;
  for (let index = 1; index < ring.length; index++) {
    const lon = ring[index][0];
    const lat = ring[index][1] - base;
    sum += (fromLon - lon) * (fromLat + lat);
    fromLon = lon;
    fromLat = lat;
  }
  return sum / 2;
};

const reversed = (path: Path): Path => path.slice().reverse();

const areaOf = (coordinates: Path[][]): number =>
  area({type: 'MultiPolygon', coordinates});

interface Boundary {
  /** Paths that begin and end at 180°. */
  parts: Path[];
  /** Closed rings that do not cross it. */
  rings: Path[];
}

const turned = ({parts, rings}: Boundary): Boundary => ({
  parts: parts.map(reversed),
  rings: rings.map(reversed),
});

/** Runs so that the ring's smaller side lies to its left. */
const boundaryOf = (ring: Path): Boundary => {
  const parts = cutLine(ring);
  const tail = parts[parts.length - 1];
  if (lastOf(tail)[0] === parts[0][0][0]) {
    if (parts.length === 1) {
      const size = flatArea(tail);
      const isHole =
        Math.abs(size) > HALF_GLOBE_SQUARE_DEGREES &&
        areaOf([[tail]]) > SPHERE_AREA_M2 / 2;
      return {parts: [], rings: [size < 0 === isHole ? tail : reversed(tail)]};
    }
    parts.pop();
    parts[0] = tail.concat(parts[0].slice(1));
  }
  const left = {parts, rings: []};
  const right = turned(left);
  return areaOf(stitch(parts)) <= areaOf(stitch(right.parts)) ? left : right;
};

/** RFC 7946 polygons for the smaller side of a closed path, less its holes. None may cross. */
export const cutRing = (outline: Path, holes: Path[] = []): Path[][] => {
  const boundaries = [
    boundaryOf(outline),
    ...holes.map(hole => turned(boundaryOf(hole))),
  ];
  const polygons = stitch(boundaries.flatMap(({parts}) => parts));
  for (const ring of boundaries.flatMap(({rings}) => rings)) {
    if (polygons.length === 0) {
      polygons.push(flatArea(ring) < 0 ? [WORLD, ring] : [ring]);
    } else {
      const holds = ([shell]: Path[]) =>
        booleanPointInPolygon(ring[0], {type: 'Polygon', coordinates: [shell]});
      (polygons.slice(1).find(holds) ?? polygons[0]).push(ring);
    }
  }
  return polygons;
};
