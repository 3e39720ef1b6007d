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
}

/** Each system's units run from small to large. */
export const UNITS: Record<Quantity, Unit[]> = unitTable;

/** Four significant digits (three below 1), and nothing finer than about 1 cm. */
const digitsOf = (value: number, unit: Unit): string => {
  const amount = Number((value / unit.size).toPrecision(4));
  const wanted = (amount < 1 ? 2 : 3) - Math.floor(Math.log10(amount));
  const finest = Math.max(2, Math.round(Math.log10(unit.size)) + 2);
  return fixed(value / unit.size, clamp(wanted, 0, finest)).replace(
    /\.0+$/,
    '',
  );
};

export const unitFor = (
  quantity: Quantity,
  value: number,
  {system, pinned}: UnitChoice,
): Unit =>
  UNITS[quantity].find(unit => unit.id === pinned[quantity]) ??
  UNITS[quantity]
    .filter(unit => unit.system === system)
    // Judged after rounding, so that 999.97 m is 1 km and not "1,000 m".
    .reduce((unit, larger) =>
      Number(digitsOf(value, unit)) * unit.size >= larger.size * (1 - 1e-6)
        ? larger
        : unit,
    );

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

/** In whole metres or feet, rounded up: a position is never better than it says. */
export const formatAccuracy = (metres: number, choice: UnitChoice): string => {
  const unit = unitFor('length', 0, {
    ...choice,
    pinned: {length: null, area: null},
  });
  return `±${formatIn(Math.ceil(metres / unit.size) * unit.size, unit)}`;
};
