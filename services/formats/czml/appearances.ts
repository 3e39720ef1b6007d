import type {Geometry} from 'geojson';
import type {TimeSpan} from '../../../models/time';
import {exists, firstIndex, overlap, partsWithin} from './intervals';
import type {Timed} from './positions';
import type {Shape} from './shapes';

interface Appearance {
  geometry: Geometry;
  span: TimeSpan;
}

/** The start of the span, its samples, and up to `steps` whole seconds between. */
const momentsOf = (
  {times}: Timed<Geometry>,
  span: TimeSpan,
  steps: number,
): number[] => {
  const moments = times.slice(
    firstIndex(times, time => time > span[0]),
    firstIndex(times, time => time > span[1]),
  );
  const sampled: TimeSpan = [times[0], times[times.length - 1]];
  const step = Math.ceil((sampled[1] - sampled[0]) / steps / 1000) * 1000;
  const [from, to] = overlap(span, sampled);
  for (let i = 1; i <= steps && from + i * step < to; i++) {
    moments.push(from + i * step);
  }
  return [span[0], ...new Set(moments.sort((a, b) => a - b))];
};

/** A still picture for each moment, each lasting until the next one starts. */
export const appearancesOf = (
  {pieces, shown}: Shape,
  availability: TimeSpan[],
  steps: number,
): Appearance[] => {
  const visible = shown.flatMap(span => partsWithin(availability, span));
  const pictures = pieces
    .flatMap(piece =>
      partsWithin(visible, piece.span).flatMap(span =>
        (piece.times.length > 0
          ? momentsOf(piece, span, steps / pieces.length)
          : [span[0]]
        ).map((time): Appearance => ({
          geometry: piece.at(time),
          span: [time, span[1]],
        })),
      ),
    )
    .sort((a, b) => a.span[0] - b.span[0]);
  pictures.slice(1).forEach((next, i) => {
    pictures[i].span[1] = Math.min(pictures[i].span[1], next.span[0] - 1);
  });
  return pictures.filter(({span}) => exists(span));
};
