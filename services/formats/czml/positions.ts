import type {Position} from 'geojson';
import type {TimeSpan} from '../../../models/time';
import {
  DEGREES_PER_RADIAN,
  fromEarthCentred,
  toEarthCentred,
} from '../../crs/earthCentred';
import {DAY_MS} from '../../time/steps';
import {listOf} from '../json/values';
import type {JsonObject} from '../json/values';
import {assertTrackLength} from '../../../utils/limits';
import {firstIndex, instantOf, overlap, spanOf} from './intervals';

/** A value over a span of time. `times` are its samples; none if it is fixed. */
export interface Timed<Value> {
  span: TimeSpan;
  times: number[];
  /** Between two samples it leaves the straight line. */
  isCurved?: boolean;
  at(time: number): Value;
}

const J2000 = Date.UTC(2000, 0, 1, 12);
const POLE_DRIFT_PER_DAY = 2.6603e-7;
const HIGHEST_DEGREE = 9;

/** Precession to first order, then the IERS Earth rotation angle: good to 0.01°. */
const inertialToFixed = ([x, y, z]: number[], time: number): number[] => {
  const days = (time - J2000) / DAY_MS;
  const drift = POLE_DRIFT_PER_DAY * days;
  const angle = 2 * Math.PI * (0.779057273264 + 1.002737811911354 * days);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const tilted = x - drift * z;
  return [tilted * cos + y * sin, y * cos - tilted * sin, z + drift * x];
};

const asNumber = (value: unknown): number =>
  typeof value === 'number' ? value : NaN;

const valuesOf = (value: JsonObject): unknown[] =>
  listOf(
    value.cartographicDegrees ??
      value.cartographicRadians ??
      value.cartesian ??
      value.cartesianVelocity,
  );

const isCartesian = (value: JsonObject): boolean =>
  !value.cartographicDegrees && !value.cartographicRadians;

/** The three numbers at `index`: metres if Cartesian, else degrees and a height. */
const tripleAt = (value: JsonObject, index: number): number[] => {
  const values = valuesOf(value);
  const scale =
    value.cartographicRadians && !value.cartographicDegrees
      ? DEGREES_PER_RADIAN
      : 1;
  return [
    asNumber(values[index]) * scale,
    asNumber(values[index + 1]) * scale,
    asNumber(values[index + 2] ?? 0),
  ];
};

/** The vertices of a line or ring, or a single fixed position. */
export const fixedPositions = (value: JsonObject): Position[] =>
  Array.from({length: Math.ceil(valuesOf(value).length / 3)}, (_, i) =>
    isCartesian(value)
      ? fromEarthCentred(tripleAt(value, 3 * i))
      : tripleAt(value, 3 * i),
  );

/** Lagrange's polynomial through the samples nearest to `time`; degree 1 is linear. */
const interpolate = (
  times: number[],
  metresOf: (index: number) => number[],
  degree: number,
  time: number,
): number[] => {
  const count = Math.min(degree + 1, times.length);
  const centred =
    firstIndex(times, sample => sample > time) - Math.ceil(count / 2);
  const first = Math.max(0, Math.min(centred, times.length - count));
  const result = [0, 0, 0];
  for (let i = first; i < first + count; i++) {
    let weight = 1;
    for (let k = first; k < first + count; k++) {
      weight *= k === i ? 1 : (time - times[k]) / (times[i] - times[k]);
    }
    metresOf(i).forEach((metres, axis) => (result[axis] += weight * metres));
  }
  return result;
};

/** How long a position holds before its first sample or after its last. */
const holdMs = (type: unknown, seconds: unknown): number =>
  type === 'HOLD' || type === 'EXTRAPOLATE'
    ? asNumber(seconds) * 1000 || Infinity
    : 0;

const sampleSize = (value: JsonObject): number =>
  value.cartesianVelocity ? 7 : 4;

export const isSampled = (value: JsonObject): boolean =>
  valuesOf(value).length >= sampleSize(value);

interface Sample {
  time: number;
  triple: number[];
  isMetres: boolean;
}

const samplesOf = (value: JsonObject): Sample[] => {
  const values = valuesOf(value);
  const size = sampleSize(value);
  const isMetres = isCartesian(value);
  const samples: Sample[] = [];
  let epoch: number | undefined;
  for (let index = 0; index < values.length; index += size) {
    const when = values[index];
    const time =
      typeof when === 'number'
        ? (epoch ??= instantOf(value.epoch)) + Math.round(when * 1000)
        : instantOf(when);
    samples.push({time, triple: tripleAt(value, index + 1), isMetres});
  }
  return samples;
};

const sampledPosition = (parts: JsonObject[]): Timed<Position> => {
  const value = parts.reduce(
    (settings, part) => Object.assign(settings, part),
    {},
  );
  // Of two samples for one time, the later in the file counts.
  const samples = parts
    .flatMap(samplesOf)
    .sort((a, b) => a.time - b.time)
    .filter(({time}, index, all) => time !== all[index + 1]?.time);
  assertTrackLength(samples.length);
  const times = samples.map(({time}) => time);
  const metresOf = (index: number) => {
    const {triple, isMetres} = samples[index];
    return isMetres ? triple : toEarthCentred(triple);
  };
  const [first, last] = [times[0], times[times.length - 1]];
  const isCurved =
    value.interpolationAlgorithm === 'LAGRANGE' ||
    value.interpolationAlgorithm === 'HERMITE';
  const asked = isCurved ? Math.floor(asNumber(value.interpolationDegree)) : 1;
  const degree = asked >= 1 ? Math.min(asked, HIGHEST_DEGREE) : 1;
  const isInertial = value.referenceFrame === 'INERTIAL';
  return {
    times,
    isCurved: degree > 1 || isInertial,
    span: overlap(spanOf(value.interval), [
      first -
        holdMs(
          value.backwardExtrapolationType,
          value.backwardExtrapolationDuration,
        ),
      last +
        holdMs(
          value.forwardExtrapolationType,
          value.forwardExtrapolationDuration,
        ),
    ]),
    at: time => {
      const held = Math.min(last, Math.max(first, time));
      const sample = samples[firstIndex(times, other => other >= held)];
      if (sample.time === held && !sample.isMetres && !isInertial) {
        // The file's own digits, which a trip through metres would treble.
        return sample.triple;
      }
      const point = interpolate(times, metresOf, degree, held);
      return fromEarthCentred(
        isInertial ? inertialToFixed(point, held) : point,
      );
    },
  };
};

/** Reads a `position`. Samples that several packets give for one interval join up. */
export const timedPositions = (values: JsonObject[]): Timed<Position>[] => {
  const pieces: Timed<Position>[] = [];
  const byInterval = new Map<unknown, JsonObject[]>();
  for (const value of values.filter(item => valuesOf(item).length > 0)) {
    const parts = byInterval.get(value.interval) ?? [];
    byInterval.set(value.interval, parts);
    parts.push(value);
  }
  byInterval.forEach((parts, interval) => {
    const latest = parts[parts.length - 1];
    if (isSampled(latest)) {
      pieces.push(sampledPosition(parts.filter(isSampled)));
    } else {
      const [position] = fixedPositions(latest);
      pieces.push({span: spanOf(interval), times: [], at: () => position});
    }
  });
  return pieces;
};
