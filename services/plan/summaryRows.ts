import colors from '../../assets/colors/colors.json';
import type {Quantity, UnitChoice} from '../../models/measurement';
import type {Box} from '../../models/page';
import type {Plot} from '../../models/plot';
import {sumOf} from '../../utils/numbers';
import {closureText} from '../measure/summary';
import {formatArea, formatFigure, formatLike, unitFor} from '../measure/units';
import {medianOf} from '../measure/walk/spots';
import {TYPE} from '../page/marks';
import {gap, table, type Column, type Row} from '../page/rows';
import {drawingOf} from '../plots/drawing';
import {totalsOf} from '../plots/totals';

/** A shape as the map and the table both give it. */
export interface ListedPlot extends Plot {
  /** Empty on a plan of one. */
  number: string;
  figure: string;
}

const GAP = 10;
const FIGURE = {...TYPE.figure, align: 'end'} as const;

/** One unit, and as a rule the same decimals, for a whole column. */
const columnFormat = (
  quantity: Quantity,
  values: number[],
  units: UnitChoice,
) => {
  const model = medianOf(values) ?? 0;
  return (value: number) =>
    values.length > 1
      ? formatLike(quantity, value, model, units)
      : formatFigure(quantity, value, units);
};

const lengthsOf = (plots: Plot[]) =>
  plots.map(plot => plot.measurement.lengthM);

/** Areas first, in the unit of their total, and then lines. */
export const listPlots = (plots: Plot[], units: UnitChoice): ListedPlot[] => {
  const {areas, lines, areaM2: totalM2} = totalsOf(plots);
  const area = unitFor('area', totalM2, units).id;
  const asTotal = {...units, pinned: {...units.pinned, area}};
  const sizes = areas.map(plot => plot.measurement.areaM2 ?? 0);
  const exactArea = columnFormat('area', sizes, asTotal);
  const length = columnFormat('length', lengthsOf(lines), units);
  const figureOf = ({
    type,
    lengthM,
    areaM2,
    areaMarginM2,
  }: Plot['measurement']) => {
    if (areaM2 === null) {
      return type === 'line' ? length(lengthM) : 'No area';
    }
    return areaMarginM2
      ? formatArea(areaM2, areaMarginM2, asTotal)
      : exactArea(areaM2);
  };
  return [...plots.filter(plot => !lines.includes(plot)), ...lines].map(
    (plot, index) => ({
      ...plot,
      number: plots.length > 1 ? String(index + 1) : '',
      figure: figureOf(plot.measurement),
    }),
  );
};

const plotTable = (
  plots: ListedPlot[],
  body: Box,
  figures: Column[],
  cellsOf: (plot: ListedPlot) => string[],
  total: string,
): Row[] => {
  if (plots.length === 0) {
    return [];
  }
  const isNumbered = plots[0].number !== '';
  const {heading, row} = table(body, [
    {
      title: isNumbered ? 'No.' : '',
      share: isNumbered ? 42 : 14,
      style: {...TYPE.body, align: 'end'},
    },
    {
      title: 'Name',
      share: 481 - sumOf(figures, ({share}) => share),
      style: TYPE.name,
    },
    ...figures,
  ]);
  const hasTotal = plots.length > 1;
  const rows = plots.map((plot, index) => ({
    ...row([plot.number, plot.name, ...cellsOf(plot)], {swatch: plot.color}),
    staysWithNext: hasTotal && index === plots.length - 1,
  }));
  const totalCells = ['', 'Total', ...figures.slice(1).map(() => ''), total];
  const totalRow = row(totalCells, {style: TYPE.figure, fill: colors.tealTint});
  return [heading, ...rows, ...(hasTotal ? [totalRow] : []), gap(GAP)];
};

/** A table of the areas and one of the lines, each with its total. */
export const summaryRows = (
  plots: ListedPlot[],
  body: Box,
  units: UnitChoice,
): Row[] => {
  const {areaM2, areaMarginM2, lengthM} = totalsOf(plots);
  const areas = plots.filter(plot => plot.measurement.type === 'area');
  const perimeter = columnFormat('length', lengthsOf(areas), units);
  return [
    ...plotTable(
      areas,
      body,
      [
        {title: 'Perimeter', share: 85, style: {...TYPE.body, align: 'end'}},
        {title: 'Area', share: 115, style: FIGURE},
      ],
      plot => [perimeter(plot.measurement.lengthM), plot.figure],
      formatArea(areaM2, areaMarginM2, units),
    ),
    ...plotTable(
      plots.filter(plot => plot.measurement.type === 'line'),
      body,
      [{title: 'Length', share: 115, style: FIGURE}],
      plot => [plot.figure],
      formatFigure('length', lengthM, units),
    ),
  ];
};

/** What Details gives for one area. */
export const detailRows = (
  {measurement}: Plot,
  body: Box,
  units: UnitChoice,
): Row[] => {
  const {parts, areaM2, ellipsoidAreaM2} = drawingOf(measurement).outline;
  const {closure} = measurement;
  const {row} = table(body, [
    {title: '', share: 2, style: TYPE.body},
    {title: '', share: 1, style: {...TYPE.name, align: 'end'}},
  ]);
  const areaRow = (label: string, value: number | null) =>
    areaM2 === null || value === null
      ? []
      : [row([label, formatLike('area', value, areaM2, units)])];
  const rows = [
    ...(parts.length > 1 ? parts : []).flatMap((part, ring) =>
      areaRow(ring === 0 ? 'Gross area' : `Less cut-out ${ring}`, part.areaM2),
    ),
    ...areaRow('Area on the WGS84 ellipsoid', ellipsoidAreaM2),
    ...(closure
      ? [row(['Misclosure of the deed', closureText(closure, units)])]
      : []),
  ];
  return rows.length > 0 ? [...rows, gap(GAP)] : [];
};
