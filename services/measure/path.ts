import {Geodesic} from 'geographiclib-geodesic';
import type {LonLat} from '../../models/geo';
import type {ShapeType} from '../../models/measurement';
import {RADIANS, toLonLat, wrapDegrees} from '../geometry/sphere';
import {alongGreatCircle, type Edge} from './edge';

const STRAY_M = 0.25;
const LONGEST_STEP_M = 100_000;
const WIDEST_STEP_DEGREES = 2;
const MOST_STEPS_PER_EDGE = 512;
const MOST_STEPS_IN_ALL = 262_144;

/** A line is measured along geodesics, and an area between great circles. */
const follow = (edge: Edge, type: ShapeType): ((share: number) => LonLat) => {
  if (type === 'area') {
    return share => toLonLat(alongGreatCircle(edge, share));
  }
  const {from, bearing, lengthM} = edge;
  const line = Geodesic.WGS84.DirectLine(from[1], from[0], bearing, lengthM);
  return share => {
    const {lon2 = 0, lat2 = 0} = line.Position(lengthM * share);
    return [lon2, lat2];
  };
};

export const midpointOf = (edge: Edge, type: ShapeType): LonLat =>
  follow(edge, type)(0.5);

/** Enough that straight lines on a flat map stay within `STRAY_M` of the edge. */
const stepsFor = ({from, to, lengthM}: Edge): number => {
  const degrees = Math.abs(wrapDegrees(to[0] - from[0]));
  return Math.ceil(
    Math.max(
      Math.sqrt((lengthM * degrees * RADIANS) / (8 * STRAY_M)),
      lengthM / LONGEST_STEP_M,
      degrees / WIDEST_STEP_DEGREES,
    ),
  );
};

const knownBends = {
  line: new WeakMap<Edge, LonLat[]>(),
  area: new WeakMap<Edge, LonLat[]>(),
};

const bendsOf = (edge: Edge, type: ShapeType, steps: number): LonLat[] => {
  let bends = knownBends[type].get(edge);
  if (bends?.length !== steps - 1) {
    const at = follow(edge, type);
    bends = Array.from({length: steps - 1}, (_, bend) =>
      at((bend + 1) / steps),
    );
    knownBends[type].set(edge, bends);
  }
  return bends;
};

/** The points to join so that consecutive edges are drawn as they were measured. */
export const pathOf = (edges: Edge[], type: ShapeType): LonLat[] => {
  // A power of two, so that one more vertex seldom redraws every edge.
  const allowance = Math.min(
    MOST_STEPS_PER_EDGE,
    2 ** Math.floor(Math.log2(MOST_STEPS_IN_ALL / edges.length)),
  );
  const path = edges.slice(0, 1).map(edge => edge.from);
  for (const edge of edges) {
    const turn = edge.to[0] - edge.from[0];
    // Most edges are far too short to bend, and this runs for each on every edit.
    const isShort = edge.lengthM < 1000 && turn * turn < 0.01;
    const steps = isShort ? 1 : Math.min(stepsFor(edge), allowance);
    if (steps > 1) {
      path.push(...bendsOf(edge, type, steps));
    }
    path.push(edge.to);
  }
  return path;
};
