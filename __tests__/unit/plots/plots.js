import {measureShape} from '../../../services/measure/outline';
import {at} from '../../support/farm';
import {box, verticesAt} from '../measure/shapes';

export const plotOf = (name, shape, color = '#E8590C') => {
  const {lengthM, areaM2, areaMarginM2} = measureShape(shape);
  return {
    name,
    color,
    measurement: {closure: null, ...shape, lengthM, areaM2, areaMarginM2},
  };
};

export const areaPlot = (name, ...rings) =>
  plotOf(name, {type: 'area', rings: rings.map(verticesAt)});

export const linePlot = (name, positions) =>
  plotOf(name, {type: 'line', rings: [verticesAt(positions)]});

/** A rectangle on the farm, in metres. */
export const plotBox = (...edges) => box(...edges).map(metres => at(...metres));

/** Corners from GPS, ten minutes apart. */
export const gpsPlot = (name, positions, accuracyM) =>
  plotOf(name, {
    type: 'area',
    rings: [
      positions.map((position, index) => ({
        position,
        accuracyM,
        time: index * 600_000,
      })),
    ],
  });

/** An uneven ring of `count` corners. */
export const roundish = (count, radius, [east, north] = [0, 0]) =>
  Array.from({length: count}, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const reach =
      radius * (1 + 0.2 * Math.sin(3 * angle) + 0.08 * Math.cos(7 * angle));
    return at(east + reach * Math.sin(angle), north + reach * Math.cos(angle));
  });

export const BOW_TIE = [at(0, 0), at(100, 100), at(100, 0), at(0, 100)];

export const METRIC = {system: 'metric', pinned: {length: null, area: null}};
