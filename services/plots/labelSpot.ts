import polylabel from 'polylabel';
import {weakMapMemoize} from 'reselect';
import type {LonLat} from '../../models/geo';
import type {Shape} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {RADIANS} from '../geometry/sphere';
import {latitudeAt, mercatorY} from '../geometry/tiles';
import {drawingOf} from './drawing';

export interface LabelSpot {
  position: LonLat;
  /** Degrees from north in which a line runs there. Null inside an area. */
  bearing: number | null;
}

/** Radians east and north on the flat map, where labels are drawn. */
type Flat = [x: number, y: number];

interface Candidate {
  at: Flat;
  room: number;
  bearing: number | null;
}

const STEPS = 32;
/** A label covers about this many steps on each side of its middle. */
const REACH = 4;
/** A name over a figure is this much wider than it is tall. */
const LABEL_ASPECT = 2.2;

const distance = (a: Flat, b: Flat) => Math.hypot(b[0] - a[0], b[1] - a[1]);

const sidesOf = (path: Flat[]): number[] =>
  path.slice(1).map((to, index) => distance(path[index], to));

const evenlySpaced = (path: Flat[]): Flat[] => {
  const sides = sidesOf(path);
  const stride = sumOf(sides, Number) / STEPS;
  let [side, passed] = [0, 0];
  return Array.from({length: STEPS + 1}, (_, step) => {
    while (side < sides.length - 1 && passed + sides[side] < step * stride) {
      passed += sides[side++];
    }
    const [[x, y], [toX, toY] = [x, y]] = path.slice(side, side + 2);
    const share = (step * stride - passed) / (sides[side] || 1);
    return [x + (toX - x) * share, y + (toY - y) * share];
  });
};

/** The straightest stretch has most room, and of equal ones that nearest the middle. */
const along = (path: Flat[]): Candidate[] => {
  const points = evenlySpaced(path);
  return points.slice(REACH, -REACH).map((at, index) => {
    const [from, to] = [points[index], points[index + 2 * REACH]];
    const offCentre = Math.abs((index + REACH) / STEPS - 0.5);
    return {
      at,
      room: distance(from, to) * (1 - offCentre / 100),
      bearing: Math.atan2(to[0] - from[0], to[1] - from[1]) / RADIANS,
    };
  });
};

/** `fatness` is area over perimeter squared. A thin strip needs a finer search to be hit at all. */
const inside = (rings: Flat[][], fatness: number): Candidate => {
  const perimeter = sumOf(rings.flatMap(sidesOf), Number);
  const at = polylabel(
    rings.map(ring => ring.map(([x, y]) => [x, y * LABEL_ASPECT])),
    perimeter * Math.max(fatness / 20, 2e-5),
  );
  return {at: [at[0], at[1] / LABEL_ASPECT], room: at.distance, bearing: null};
};

const flat = (path: LonLat[]): Flat[] =>
  path.map(([lon, lat]) => [lon * RADIANS, mercatorY(lat)]);

/** As far as can be from an area's edges and cut-outs. A shape with no area is labelled along itself. */
export const labelSpot = weakMapMemoize((shape: Shape): LabelSpot => {
  const {outline, paths, polygons} = drawingOf(shape);
  const {areaM2, lengthM} = outline;
  const candidates = areaM2
    ? polygons.map(rings => inside(rings.map(flat), areaM2 / lengthM ** 2))
    : paths.map(flat).flatMap(along);
  const {at, bearing} = candidates.reduce((a, b) => (b.room > a.room ? b : a));
  return {position: [at[0] / RADIANS, latitudeAt(at[1])], bearing};
});

/** Degrees clockwise by which text turns to follow a bearing and still read from the left. */
export const uprightAngle = (bearing: number): number =>
  (((bearing % 180) + 180) % 180) - 90;
