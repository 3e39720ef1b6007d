import type {UnitChoice} from '../../models/measurement';
import type {Plot} from '../../models/plot';
import {counted, sumOf} from '../../utils/numbers';
import {formatArea, formatFigure} from '../measure/units';

export interface Totals {
  areas: Plot[];
  lines: Plot[];
  /** Outlines that have no area. */
  flawed: Plot[];
  areaM2: number;
  areaMarginM2: number | null;
  lengthM: number;
}

export interface Overlap {
  plots: Plot[];
  /** By how much the sum of the areas exceeds the ground that they cover. */
  areaM2: number;
}

export const totalsOf = (plots: Plot[]): Totals => {
  const where = (test: (measurement: Plot['measurement']) => boolean) =>
    plots.filter(({measurement}) => test(measurement));
  const areas = where(({areaM2}) => areaM2 !== null);
  const lines = where(({type}) => type === 'line');
  const margins = areas.map(({measurement}) => measurement.areaMarginM2 ?? 0);
  return {
    areas,
    lines,
    flawed: where(({type, areaM2}) => type === 'area' && areaM2 === null),
    areaM2: sumOf(areas, ({measurement}) => measurement.areaM2 ?? 0),
    // GPS errors minutes apart are independent, so their squares add.
    areaMarginM2: Math.hypot(...margins) || null,
    lengthM: sumOf(lines, ({measurement}) => measurement.lengthM),
  };
};

/** "12 areas" with "36.20 ha", and the same for lines. */
export const totalFigures = (
  {areas, lines, areaM2, areaMarginM2, lengthM}: Totals,
  units: UnitChoice,
): {label: string; value: string}[] =>
  [
    areas.length > 0 && {
      label: counted(areas.length, 'area'),
      value: formatArea(areaM2, areaMarginM2, units),
    },
    lines.length > 0 && {
      label: counted(lines.length, 'line'),
      value: formatFigure('length', lengthM, units),
    },
  ].filter(figure => figure !== false);

const listed = (plots: Plot[]): string => {
  const names = plots.map(({name}) => name);
  const last =
    names.length > 3 ? `${names.splice(2).length} more` : names.pop();
  return [names.join(', '), last].filter(Boolean).join(' and ');
};

/** What a reader must know before trusting the total. */
export const totalWarnings = (
  {flawed}: Totals,
  overlap: Overlap | null,
  units: UnitChoice,
): string[] =>
  [
    overlap !== null &&
      `${listed(overlap.plots)} overlap, so the total counts ${formatFigure('area', overlap.areaM2, units)} twice.`,
    flawed.length > 0 &&
      `Not in the total: ${listed(flawed)}. Outlines that cross have no area.`,
  ].filter(warning => warning !== false);
