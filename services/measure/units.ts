import unitTable from '../../fixtures/units.json';
import type {Quantity, UnitChoice} from '../../models/measurement';
import {clamp, fixed, grouped} from '../../utils/numbers';

export interface Unit {
  id: string;
  name: string;
  symbol: string;
  singular?: string;
  system?: string;
  /** In metres or square metres. */
  size: number;
  /** Land is given in this unit up to so many, though a larger one would fit. */
  holdsTo?: number;
}

/** Each system's units run from small to large. */
export const UNITS: Record<Quantity, Unit[]> = unitTable;

const finestDecimals = ({size}: Unit): number =>
  Math.max(2, Math.round(Math.log10(size)) + 2);

/** Four significant digits (three below 1), and nothing finer than about 1 cm. */
const decimalsOf = (value: number, unit: Unit): number => {
  const amount = Number((value / unit.size).toPrecision(4));
  const wanted = (amount < 1 ? 2 : 3) - Math.floor(Math.log10(amount));
  return clamp(wanted, 0, finestDecimals(unit));
};

const digitsOf = (value: number, unit: Unit): string =>
  fixed(value / unit.size, decimalsOf(value, unit)).replace(/\.0+$/, '');

export const unitFor = (
  quantity: Quantity,
  value: number,
  {system, pinned}: UnitChoice,
): Unit =>
  UNITS[quantity].find(unit => unit.id === pinned[quantity]) ??
  UNITS[quantity]
    .filter(unit => unit.system === system)
    // Judged after rounding, so that 999.97 m is 1 km and not "1,000 m".
    .reduce((unit, larger) => {
      const amount = Number(digitsOf(value, unit));
      return amount > (unit.holdsTo ?? (larger.size / unit.size) * (1 - 1e-6))
        ? larger
        : unit;
    });

export const formatIn = (value: number, unit: Unit): string => {
  const digits = digitsOf(value, unit);
  return `${grouped(digits)} ${(digits === '1' && unit.singular) || unit.symbol}`;
};

export const formatFigure = (
  quantity: Quantity,
  value: number,
  choice: UnitChoice,
): string => formatIn(value, unitFor(quantity, value, choice));

export const formatBearing = (degrees: number): string =>
  `${fixed((Math.round(degrees * 10) % 3600) / 10, 1)}°`;

/** Degrees, minutes and seconds. */
export const formatExactBearing = (degrees: number): string => {
  const seconds = Math.round(degrees * 3600) % (360 * 3600);
  const pair = (value: number) =>
    String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}°${pair(seconds / 60)}'${pair(seconds)}"`;
};

const WINDS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const windOf = (bearing: number): string =>
  WINDS[Math.round(bearing / 45) % WINDS.length];

/** To 0.01 m or ft, or as finely in a larger unit that is pinned. */
export const formatExactLength = (
  metres: number,
  choice: UnitChoice,
): string => {
  const unit = unitFor('length', 0, choice);
  return `${grouped(fixed(metres / unit.size, finestDecimals(unit)))} ${unit.symbol}`;
};

/** In the unit and decimals of `model`, so that a column can be seen to add up. */
export const formatLike = (
  quantity: Quantity,
  value: number,
  model: number,
  choice: UnitChoice,
): string => {
  const unit = unitFor(quantity, model, choice);
  const decimals = Math.max(
    decimalsOf(model, unit),
    decimalsOf(value, unit) - 1,
  );
  return `${grouped(fixed(value / unit.size, decimals))} ${unit.symbol}`;
};

/** "3.02 ha ± 0.14": a figure with a margin has only the digits that the margin has. */
export const formatArea = (
  areaM2: number,
  marginM2: number | null,
  choice: UnitChoice,
): string => {
  const unit = unitFor('area', areaM2, choice);
  if (!marginM2) {
    return formatIn(areaM2, unit);
  }
  const margin = Number((marginM2 / unit.size).toPrecision(2));
  const decimals = clamp(
    1 - Math.floor(Math.log10(margin)),
    0,
    finestDecimals(unit),
  );
  const digits = (amount: number) => grouped(fixed(amount, decimals));
  return `${digits(areaM2 / unit.size)} ${unit.symbol} ± ${digits(margin)}`;
};

const unpinned = ({system}: UnitChoice): UnitChoice => ({
  system,
  pinned: {length: null, area: null},
});

/** A distance from a GPS position, for which parts of a metre would be noise. */
export const formatDistance = (metres: number, choice: UnitChoice): string => {
  const {size} = unitFor('length', 0, unpinned(choice));
  return formatFigure(
    'length',
    Math.round(metres / size) * size,
    unpinned(choice),
  );
};

/** In whole metres or feet, rounded up: a position is never better than it says. */
export const formatAccuracy = (metres: number, choice: UnitChoice): string => {
  const unit = unitFor('length', 0, unpinned(choice));
  return `±${formatIn(Math.ceil(metres / unit.size) * unit.size, unit)}`;
};
