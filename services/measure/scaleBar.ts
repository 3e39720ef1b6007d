import {length} from '@turf/length';
import type {ScreenPoint} from '../../models/geo';
import type {MapHandle} from '../../models/mapHandle';
import type {UnitChoice} from '../../models/measurement';
import {roundStepBelow} from '../../utils/numbers';
import {formatIn, unitFor} from './units';

const SAMPLE_POINTS = 8;

/** Metres per layout point, measured across the screen at `[x, y]`. */
export const scaleAt = async (
  map: MapHandle,
  [x, y]: ScreenPoint,
): Promise<number> => {
  const coordinates = await Promise.all(
    [-0.5, 0.5].map(side => map.positionAt([x + side * SAMPLE_POINTS, y])),
  );
  const sample = {type: 'LineString', coordinates} as const;
  return (
    length(
      {type: 'GeometryCollection', geometries: [sample]},
      {units: 'meters'},
    ) / SAMPLE_POINTS
  );
};

/** The longest round distance that fits, at a `scale` in metres per point. */
export const scaleBarFor = (
  scale: number,
  maxWidth: number,
  choice: UnitChoice,
): {label: string; width: number} => {
  const unit = unitFor('length', scale * maxWidth, choice);
  const metres = roundStepBelow((scale * maxWidth) / unit.size) * unit.size;
  const label = formatIn(metres, unit).replace(/(\.\d*?)0+ /, '$1 ');
  return {label, width: metres / scale};
};
