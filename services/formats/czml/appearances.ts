import type {Geometry, Position} from 'geojson';
import type {Appearance, TimeSpan} from '../../../models/time';
import {ALL_TIME} from '../../time/spans';
import {FINEST_FIRST, HOUR_MS, stepCount, windowAt} from '../../time/steps';
import {exists, firstIndex, overlap, partsWithin} from './intervals';
import type {Timed} from './positions';
import type {Shape} from './shapes';

/** Enough to round off an orbit that is sampled every few minutes. */
const MOST_PARTS_OF_A_CURVE = 8;

const samplesIn = (times: number[], [first, last]: TimeSpan): number[] =>
  times.slice(
    firstIndex(times, time => time > first),
    firstIndex(times, time => time >= last),
  );

const whileMoving = (times: number[], span: TimeSpan): TimeSpan =>
  overlap(span, [times[0], times[times.length - 1]]);

/**
 * The slider shows a shape as it is when a step starts, so only whole hours need
 * a picture. Where those are too many, whole days, months or years get one, and
 * so does the hour after each sample.
 */
const momentsOf = (
  times: number[],
  span: TimeSpan,
  steps: number,
): number[] => {
  const moving = whileMoving(times, span);
  if (!exists(moving)) {
    return [span[0]];
  }
  const step =
    FINEST_FIRST.find(
      candidate => stepCount(moving, candidate) <= times.length + steps,
    ) ?? 'year';
  const moments = [...samplesIn(times, moving), moving[1]].map(
    time => Math.ceil(time / HOUR_MS) * HOUR_MS,
  );
  for (let time = moving[0]; time < moving[1];) {
    [, time] = windowAt(time, step);
    moments.push(time);
  }
  const shown = moments
    .filter(time => time <= span[1])
    .map(time => Math.min(time, moving[1]));
  return [...new Set([span[0], ...shown])].sort((a, b) => a - b);
};

const pathOf = (
  {times, at, isCurved}: Timed<Position>,
  span: TimeSpan,
  steps: number,
): Appearance[] => {
  const moving = whileMoving(times, span);
  if (!(moving[0] < moving[1])) {
    return [];
  }
  const corners = [moving[0], ...samplesIn(times, moving), moving[1] + 1];
  const parts = isCurved
    ? Math.min(MOST_PARTS_OF_A_CURVE, Math.ceil(steps / times.length))
    : 1;
  const coordinates = [at(corners[0])];
  for (let i = 1; i < corners.length; i++) {
    for (let left = parts - 1; left >= 0; left--) {
      coordinates.push(
        at(corners[i] - ((corners[i] - corners[i - 1]) * left) / parts),
      );
    }
  }
  return [{geometry: {type: 'LineString', coordinates}, span, isPath: true}];
};

const picturesOf = (
  {times, at}: Timed<Geometry>,
  span: TimeSpan,
  steps: number,
): Appearance[] =>
  momentsOf(times, span, steps).map(time => ({
    geometry: at(time),
    span: [time, span[1]],
  }));

/** Still pictures, each lasting until the next one starts, and a moving point's paths. */
export const appearancesOf = (
  {pieces, shown, track = []}: Shape,
  availability: TimeSpan[],
  steps: number,
): Appearance[] => {
  const visible = shown.flatMap(span => partsWithin(availability, span));
  const whileVisible = <Value>(
    all: Timed<Value>[],
    draw: (piece: Timed<Value>, span: TimeSpan, share: number) => Appearance[],
  ) =>
    all.flatMap(piece =>
      partsWithin(visible, piece.span).flatMap((span, _index, spans) =>
        draw(piece, span, steps / all.length / spans.length),
      ),
    );
  const pictures = whileVisible(pieces, picturesOf).sort(
    (a, b) => a.span[0] - b.span[0],
  );
  pictures.slice(1).forEach((next, i) => {
    pictures[i].span[1] = Math.min(pictures[i].span[1], next.span[0] - 1);
  });
  return [...pictures, ...whileVisible(track, pathOf)]
    .filter(({span}) => exists(span))
    .map(({span: [first, last], geometry, isPath}) => ({
      geometry,
      span: [first, Math.min(last + 1, ALL_TIME[1])],
      isPath,
    }));
};
