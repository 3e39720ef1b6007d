import type {LegendItem} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import {numberLabels} from './numberLabels';

/** ColorBrewer's YlOrRd, which reads in grey and with colour blindness. */
const RAMP = ['#FFFFB2', '#FECC5C', '#FD8D3C', '#F03B20', '#BD0026'];
const NO_VALUE = {color: '#C9CDCF', label: 'No value'};
const OUTLINE = '#565461';

export interface Shading {
  colorOf(value: number): string;
  legend: LegendItem[];
}

/** The roundest number that is above `low` and not above `high`. */
const roundBetween = (low: number, high: number): number => {
  let step = 10 ** Math.ceil(Math.log10(high - low) + 1);
  while (Math.floor(high / step) * step <= low && step > (high - low) / 100) {
    step /= 10;
  }
  return Number((Math.floor(high / step) * step).toPrecision(12));
};

/** Ranges that hold about as many of the values each. NaN stands for no value. */
export const shadingOf = (values: number[], fieldName: string): Shading => {
  const sorted = [...new Set(values)]
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const count = Math.min(RAMP.length, sorted.length);
  // A limit may move by this many values to become rounder.
  const leeway = Math.floor(sorted.length / 20);
  const limits = Array.from({length: count - 1}, (_, index) => {
    const at = Math.round(((index + 1) * sorted.length) / count);
    return roundBetween(sorted[at - 1 - leeway], sorted[at + leeway]);
  });
  const colorAt = (range: number) =>
    RAMP[count > 1 ? Math.round((range * (RAMP.length - 1)) / (count - 1)) : 2];
  const label = numberLabels(fieldName, sorted);
  const labelAt = (range: number) => {
    if (range === 0) {
      return count > 1 ? `Under ${label(limits[0])}` : label(sorted[0]);
    }
    return range < limits.length
      ? `${label(limits[range - 1])} to under ${label(limits[range])}`
      : `${label(limits[range - 1])} or more`;
  };
  return {
    colorOf: value =>
      Number.isFinite(value)
        ? colorAt(limits.filter(limit => value >= limit).length)
        : NO_VALUE.color,
    legend: [
      ...Array.from({length: count}, (_, range) => ({
        color: colorAt(range),
        label: labelAt(range),
      })),
      ...(values.every(Number.isFinite) ? [] : [NO_VALUE]),
    ],
  };
};

/** Nearly opaque, so that the map's colours are the legend's. */
export const shadedLook = (color: string): Attributes => ({
  fill: color,
  'fill-opacity': 0.9,
  'marker-color': color,
  stroke: OUTLINE,
  'stroke-width': 0.6,
});
