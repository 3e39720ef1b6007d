import type {Closure, Measurement, UnitChoice} from '../../models/measurement';
import {counted, grouped} from '../../utils/numbers';
import type {Flaw, Outline} from './outline';
import {formatArea, formatExactLength, formatFigure} from './units';

export const FLAW_TEXTS: Record<Flaw['kind'], string> = {
  crossing: 'the outline crosses itself',
  crossedCutOut: 'a cut-out crosses itself',
  outside: 'a cut-out leaves the outline',
  overlap: 'cut-outs overlap',
};

/** Below what a deed's hundredths can show. */
const EXACT_CLOSURE_M = 0.0015;

/** What the user has still to do before there is a result, if anything. */
export const whatIsMissing = (outline: Outline): string | null => {
  const {type, areaM2, flaws} = outline;
  const {length} = outline.rings[0];
  if (length === 0) {
    return 'Tap the map to start';
  }
  if (type === 'line') {
    return length < 2 ? 'Add 1 more point for a length' : null;
  }
  return areaM2 === null && flaws.length === 0
    ? `Add ${counted(Math.max(1, 3 - length), 'more point')} for an area`
    : null;
};

/** The one figure that stands for a measurement in a list or on the map. */
export const headlineOf = (
  {type, lengthM, areaM2, areaMarginM2}: Omit<Measurement, 'id' | 'closure'>,
  units: UnitChoice,
): string => {
  if (areaM2 !== null) {
    return formatArea(areaM2, areaMarginM2, units);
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
  return outline.flaws.length > 0
    ? `Perimeter ${length} (no area: ${FLAW_TEXTS[outline.flaws[0].kind]})`
    : `Area ${headlineOf(outline, units)}, perimeter ${length}`;
};

/** "0.50 ft, 1:3,959" */
export const closureText = (
  {misclosureM, traverseM}: Closure,
  units: UnitChoice,
): string =>
  misclosureM < EXACT_CLOSURE_M
    ? formatExactLength(0, units)
    : `${formatExactLength(misclosureM, units)}, 1:${grouped(Math.round(traverseM / misclosureM))}`;
