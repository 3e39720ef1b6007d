import type {LayerTiming} from '../../models/layer';
import type {TimeSpan, TimeStep} from '../../models/time';
import {clamp} from '../../utils/numbers';
import {emptyRange, widen} from '../../utils/range';
import {isBounded, lastMoment} from './spans';
import {FINEST_FIRST, HOUR_MS, stepCount, stepNumber, windowAt} from './steps';

/** The most steps at which a thumb can still work the slider. */
const COMFORTABLE_STEPS = 200;
const LEAST_FILLED_SHARE = 0.25;

interface TimingTracker {
  add(span: TimeSpan): void;
  /** The slider is to reach this span, though nothing need show in it. */
  include(span: TimeSpan): void;
  finish(): LayerTiming;
}

/** Learns the slider's range from a layer's spans, and a step that fits them. */
export const createTimingTracker = (): TimingTracker => {
  const moments = emptyRange();
  /** By the start of an hour, the last moment of whatever starts in it. */
  const reaches = new Map<number, number>();
  /** The steps on whose boundaries every span starts and ends. */
  let wholeSteps = FINEST_FIRST.slice(1);

  const fits = (step: TimeStep, range: TimeSpan): boolean => {
    const count = stepCount(range, step);
    if (count > COMFORTABLE_STEPS) {
      return false;
    }
    const indexOf = (moment: number) =>
      stepNumber(clamp(moment, ...range), step) - stepNumber(range[0], step);
    const filled = Array<boolean>(count).fill(false);
    reaches.forEach((last, first) =>
      filled.fill(true, indexOf(first), indexOf(last) + 1),
    );
    return filled.filter(Boolean).length >= LEAST_FILLED_SHARE * count;
  };

  const include = (span: TimeSpan) => {
    [span[0], lastMoment(span)]
      .filter(isBounded)
      .forEach(moment => widen(moments, moment));
    wholeSteps = wholeSteps.filter(step =>
      span.every(end => !isBounded(end) || windowAt(end, step)[0] === end),
    );
  };

  return {
    include,
    add: span => {
      const hour = Math.floor(span[0] / HOUR_MS) * HOUR_MS;
      const last = lastMoment(span);
      reaches.set(hour, Math.max(last, reaches.get(hour) ?? last));
      include(span);
    },
    finish: () => {
      if (moments.min > moments.max) {
        return {range: null, step: 'day'};
      }
      const range: TimeSpan = [moments.min, moments.max];
      // Finer than the data repeats a picture, and a single step moves nothing.
      const steps = FINEST_FIRST.slice(wholeSteps.length).filter(
        (step, index) => index === 0 || stepCount(range, step) > 1,
      );
      const step = steps.find(candidate => fits(candidate, range));
      return {range, step: step ?? steps[steps.length - 1]};
    },
  };
};
