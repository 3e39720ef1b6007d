import type {Measurement, UnitChoice} from '../../models/measurement';
import {counted} from '../../utils/numbers';
import type {Outline} from './outline';
import type {MeasuredRing} from './ring';
import {formatFigure} from './units';

/** What the user has still to do before there is a result, if anything. */
export const whatIsMissing = (outline: Outline): string | null => {
  const {
    type,
    rings: [vertices],
    areaM2,
    flaws,
  } = outline;
  if (vertices.length === 0) {
    return 'Tap the map to start';
  }
  if (type === 'line') {
    return vertices.length < 2 ? 'Add 1 more point for a length' : null;
  }
  const lacking = Math.max(1, 3 - vertices.length);
  return areaM2 === null && flaws.length === 0
    ? `Add ${counted(lacking, 'more point')} for an area`
    : null;
};

/** The one figure that stands for a measurement in a list or on the map. */
export const headlineOf = (
  {type, lengthM, areaM2}: Omit<Measurement, 'id' | 'closure'>,
  units: UnitChoice,
): string => {
  if (areaM2 !== null) {
    return formatFigure('area', areaM2, units);
  }
  const length = formatFigure('length', lengthM, units);
  return type === 'area' ? `Perimeter ${length}` : length;
};

/** The result as text to hand on. */
export const resultText = (outline: Outline, units: UnitChoice): string => {
  const length = formatFigure('length', outline.lengthM, units);
  if (outline.type === 'line') {
    return `Length ${length}`;
  }
  return outline.areaM2 === null
    ? `Perimeter ${length} (no area: the outline crosses itself)`
    : `Area ${headlineOf(outline, units)}, perimeter ${length}`;
};

/** The distance from the first vertex to the end of each segment. */
export const runningTotals = ({edges}: MeasuredRing): number[] => {
  let total = 0;
  return edges.map(edge => (total += edge.lengthM));
};
