import {area} from '@turf/area';
import {Clipper, EndType, FillRule, JoinType, type Paths64} from 'clipper2-ts';
import {weakMapMemoize} from 'reselect';
import type {Extent} from '../../models/geo';
import type {Shape} from '../../models/measurement';
import type {Plot} from '../../models/plot';
import {sumOf} from '../../utils/numbers';
import {createPacer} from '../../utils/pacer';
import {extentOfPositions} from '../geometry/extent';
import {RADIANS, SPHERE_RADIUS_M} from '../geometry/sphere';
import {drawingOf} from './drawing';
import type {Overlap} from './totals';

/** The library works in whole numbers, here of millimetres. */
const PER_METRE = 1000;
const PER_DEGREE = PER_METRE * SPHERE_RADIUS_M * RADIANS;
/** Covers a corner typed to six decimals, and the stray of a long side as drawn. */
const SLIVER_M = 0.3;
const SLIVER_PER_PERIMETER = 5e-5;

const boundsOf = weakMapMemoize((shape: Shape) => {
  const {polygons, outline} = drawingOf(shape);
  const vertices = shape.rings.flat();
  return {
    extents: polygons.map(([ring]) => extentOfPositions(ring)),
    accuracyM:
      sumOf(vertices, ({accuracyM = 0}) => accuracyM) / vertices.length,
    perimeterM: outline.lengthM,
    halfWidthM: (outline.areaM2 ?? 0) / outline.lengthM,
  };
});

const meet = (a: Extent, b: Extent): boolean =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

/** The ground that a shape shares with any of the others, on a flat map that is true to scale there. */
const commonGround = (shape: Shape, others: Shape[]) => {
  const [[west, south, , north]] = boundsOf(shape).extents;
  const perLon = PER_DEGREE * Math.cos(((south + north) / 2) * RADIANS);
  const pathsOf = (drawn: Shape): Paths64 =>
    drawingOf(drawn)
      .polygons.flat()
      .map(ring =>
        ring.map(([lon, lat]) => ({
          x: Math.round((lon - west) * perLon),
          y: Math.round((lat - south) * PER_DEGREE),
        })),
      );
  const paths = Clipper.intersect(
    pathsOf(shape),
    others.flatMap(pathsOf),
    FillRule.NonZero,
  );
  const areaM2 = sumOf(paths, path => {
    const ring = [...path, path[0]].map(({x, y}) => [
      west + x / perLon,
      south + y / PER_DEGREE,
    ]);
    const sign = Math.sign(Clipper.area(path));
    return sign * area({type: 'Polygon', coordinates: [ring]});
  });
  return {paths, areaM2};
};

/** A strip no wider than the doubt in the two outlines is a shared boundary. */
const overlaps = weakMapMemoize((shape: Shape, other: Shape): boolean => {
  const [a, b] = [boundsOf(shape), boundsOf(other)];
  const doubtM = Math.max(
    SLIVER_M,
    SLIVER_PER_PERIMETER * Math.min(a.perimeterM, b.perimeterM),
    Math.hypot(a.accuracyM, b.accuracyM),
  );
  const sliverM = Math.min(doubtM, a.halfWidthM, b.halfWidthM);
  const core = Clipper.inflatePaths(
    commonGround(shape, [other]).paths,
    (-sliverM / 2) * PER_METRE,
    JoinType.Miter,
    EndType.Polygon,
  );
  return core.length > 0;
});

/** Null where the areas at most touch. */
export const findOverlap = async (plots: Plot[]): Promise<Overlap | null> => {
  const pace = createPacer();
  const extents = plots.map(({measurement}) => boundsOf(measurement).extents);
  const found = new Set<Shape>();
  let areaM2 = 0;
  for (const [index, {measurement}] of plots.entries()) {
    const near = plots
      .filter(
        (_, other) =>
          other !== index &&
          extents[index].some(a => extents[other].some(b => meet(a, b))),
      )
      .map(plot => plot.measurement);
    if (near.some(other => overlaps(measurement, other))) {
      const earlier = near.filter(other => found.has(other));
      areaM2 += commonGround(measurement, earlier).areaM2;
      found.add(measurement);
    }
    await pace();
  }
  return found.size > 0
    ? {plots: plots.filter(({measurement}) => found.has(measurement)), areaM2}
    : null;
};
