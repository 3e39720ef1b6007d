import {geoRotation} from 'd3-geo';
import fc from 'fast-check';
import {record} from '../../../services/measure/history';
import {measureShape} from '../../../services/measure/outline';

export const verticesAt = positions => positions.map(position => ({position}));

export const measured = (type, ...parts) =>
  measureShape({type, rings: parts.map(verticesAt)});

export const change = (history, draftChange) => {
  const edit = draftChange && draftChange(history.draft);
  return edit ? record(history, edit) : history;
};

export const between = (min, max) =>
  fc.integer({min: 0, max: 1e6}).map(step => min + ((max - min) * step) / 1e6);

export const turns = fc
  .tuple(between(-180, 180), between(-90, 90), between(-180, 180))
  .map(geoRotation);

/** Rings of 10 m to 6,000 km anywhere on the globe. Those with a large `scatter` cross themselves. */
export const rings = (scatter = 0, maxLength = 60) =>
  fc
    .tuple(
      fc.array(fc.tuple(between(0.3, 1), between(0, 0.4 + scatter)), {
        minLength: 3,
        maxLength,
        size: 'max',
      }),
      between(-4, 1.5),
      turns,
    )
    .map(([spokes, exponent, turn]) =>
      spokes.map(([reach, slip], at) =>
        turn([
          ((at + slip) / spokes.length) * 360,
          90 - reach * 10 ** exponent,
        ]),
      ),
    );

export const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 2027, numRuns: 120, unbiased: true});

/** Within 0.1 m² or 1 part in 100,000. */
export const expectArea = (actual, expected) =>
  expected === null
    ? expect(actual).toBeNull()
    : expect(Math.abs((actual ?? NaN) - expected)).toBeLessThanOrEqual(
        Math.max(0.1, expected * 1e-5),
      );

export const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
