import type {LonLat, ScreenPoint} from '../../models/geo';
import type {Viewpoint} from '../../models/mapState';
import type {Box} from '../../models/page';
import type {Plot} from '../../models/plot';
import {clamp} from '../../utils/numbers';
import {MAX_ZOOM, WORLD_POINTS, groundScale} from '../geometry/camera';
import {extentOfPositions, unionOfExtents} from '../geometry/extent';
import {RADIANS, wrapDegrees} from '../geometry/sphere';
import {latitudeAt, mercatorY} from '../geometry/tiles';
import {MAP_FOOT} from '../page/mapParts';
import {drawingOf} from '../plots/drawing';

/** Where a plan's map lies on the page, and what it shows: Web Mercator, north up. */
export interface PlanFrame {
  box: Box;
  viewpoint: Viewpoint;
  /** 5000 for a scale of 1:5,000 at the centre. */
  ratio: number;
  pointOf(position: LonLat): ScreenPoint;
}

const POINT_M = 0.0254 / 72;
/** Keeps the shapes and their numbers clear of the border, the north arrow and the logo. */
const PADDING = {x: 28, y: 36};
/** Heights of the map, as shares of its width. */
const [LOWEST, USUAL] = [0.6, 0.8];
const USUAL_SCALES = [1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10];

const usualRatio = (least: number): number => {
  const decade = 10 ** Math.floor(Math.log10(least));
  return decade * (USUAL_SCALES.find(step => step * decade >= least) ?? 10);
};

/** The map gives way to rows of `rowsHeight` if that keeps the plan on one page. */
export const planFrame = (
  plots: Plot[],
  body: Box,
  rowsHeight: number,
): PlanFrame => {
  const [west, south, east, north] = unionOfExtents(
    plots
      .flatMap(plot => drawingOf(plot.measurement).paths)
      .map(extentOfPositions),
  );
  const across = (east - west) * RADIANS;
  const up = mercatorY(north) - mercatorY(south);
  const inner = body.width - 2 * PADDING.x;

  const whole = body.height - MAP_FOOT;
  const left = whole - rowsHeight;
  const height = Math.floor(
    clamp(
      (inner * up) / (across || Number.EPSILON) + 2 * PADDING.y,
      USUAL * body.width,
      left >= LOWEST * body.width ? left : whole,
    ),
  );

  const middle = (mercatorY(north) + mercatorY(south)) / 2;
  const ratioAt = (zoom: number, y = middle) =>
    groundScale(latitudeAt(y), zoom) / POINT_M;
  const perRadian = (zoom: number) =>
    (WORLD_POINTS * 2 ** zoom) / (2 * Math.PI);
  const fit = Math.min(inner / across, (height - 2 * PADDING.y) / up);
  const closest = Math.min(Math.log2(fit / perRadian(0)), MAX_ZOOM - 1);
  // A flat map never shows beyond the world's top or bottom.
  const zoom = Math.max(
    Math.log2(ratioAt(0) / usualRatio(ratioAt(closest))),
    Math.log2(height / WORLD_POINTS),
    0,
  );
  const farthest = Math.PI - height / 2 / perRadian(zoom);
  const y = clamp(middle, -farthest, farthest);
  const lon = wrapDegrees((west + east) / 2);
  return {
    box: {...body, height},
    viewpoint: {lon, lat: latitudeAt(y), zoom, heading: 0, pitch: 0},
    ratio: Number(ratioAt(zoom, y).toPrecision(3)),
    pointOf: position => [
      body.x +
        body.width / 2 +
        wrapDegrees(position[0] - lon) * RADIANS * perRadian(zoom),
      body.y + height / 2 - (mercatorY(position[1]) - y) * perRadian(zoom),
    ],
  };
};
