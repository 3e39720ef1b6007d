import type {Field, Layer} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import {cellText} from '../../utils/cellText';
import {counted, grouped, roundStepBelow, sumOf} from '../../utils/numbers';
import {numberLabels} from '../attributes/numberLabels';
import {
  queryNumbers,
  queryTexts,
  readTablePage,
} from '../storage/attributeQueries';

export type ChartType = 'bar' | 'histogram' | 'pie';

export interface ChartItem {
  label: string;
  value: number;
  /** The value as it is listed under the chart. */
  figure: string;
  /** Set for the slices that are no single category. */
  gathers?: 'others' | 'blanks';
}

export interface ChartData {
  type: ChartType;
  caption: string;
  items: ChartItem[];
  /** Where a histogram's first bin starts and its last one ends. */
  ends?: string[];
}

type Reader = (
  db: SqlReader,
  layer: Layer,
  field: Field,
) => Promise<Omit<ChartData, 'type'>>;

const MOST_BARS = 12;
const MOST_SLICES = 6;
const FEWEST_BINS = 5;
const NAME_LIKE = /name|title|label/i;

const bar: Reader = async (db, {id, facts}, field) => {
  const texts = facts.fields.filter(({type}) => type === 'text');
  const naming = texts.find(({name}) => NAME_LIKE.test(name)) ?? texts[0];
  const bars = (await readTablePage(db, id, 0, {field, isDescending: true}))
    .slice(0, MOST_BARS)
    .map(row => ({
      label: naming ? cellText(row[naming.name]) : '',
      cell: row[field.name],
      value: Number(cellText(row[field.name]) || NaN),
    }))
    .filter(({value}) => Number.isFinite(value));
  const figureOf = numberLabels(
    field.name,
    bars.map(({value}) => value),
  );
  return {
    items: bars.map(({cell, ...item}) => ({
      ...item,
      figure: typeof cell === 'string' ? grouped(cell) : figureOf(item.value),
    })),
    caption: `The ${counted(bars.length, 'highest value')} of ${field.name}`,
  };
};

const histogram: Reader = async (db, {id}, field) => {
  const [{low, high, isWhole, missing}] = await queryNumbers<{
    low: number | null;
    high: number;
    isWhole: number;
    missing: number;
  }>(
    db,
    id,
    field,
    `SELECT min(value) AS low, max(value) AS high, min(value = round(value)) AS isWhole,
       count(*) - count(value) AS missing FROM cells`,
  );
  const without = missing
    ? `, without the ${grouped(missing)} with no value`
    : '';
  const caption = `Rows by ${field.name}${without}`;
  if (low === null) {
    return {items: [], caption};
  }
  const width = roundStepBelow(
    Math.max((high - low) / FEWEST_BINS, isWhole) || 1,
  );
  const start = Math.floor(low / width + 1e-9) * width;
  // The small addition keeps 0.3 out of the bin that ends at 0.3.
  const bins = await queryNumbers<{bin: number; count: number}>(
    db,
    id,
    field,
    `SELECT max(0, CAST((value - ?) / ? + 1e-9 AS INTEGER)) AS bin, count(*) AS count
     FROM cells WHERE value IS NOT NULL GROUP BY bin ORDER BY bin`,
    [start, width],
  );
  const label = numberLabels(field.name, [low, high]);
  // Narrow bins of whole numbers are named by the numbers that they hold.
  const isCounted = isWhole === 1 && width <= 100;
  const firstOf = (bin: number) => label(start + bin * width);
  const lastOf = (bin: number) =>
    label(start + (bin + 1) * width - Number(isCounted));
  const items = Array.from(
    {length: bins[bins.length - 1].bin + 1},
    (_, bin) => {
      const value = bins.find(row => row.bin === bin)?.count ?? 0;
      const ends = [...new Set([firstOf(bin), lastOf(bin)])];
      return {
        label: ends.join(isCounted ? ' to ' : ' to under '),
        value,
        figure: grouped(value),
      };
    },
  );
  return {items, caption, ends: [firstOf(0), lastOf(items.length - 1)]};
};

const percent = (share: number): string => {
  const rounded = Math.round(share * 1000) / 10;
  if (rounded === 0) {
    return '<0.1%';
  }
  return rounded === 100 && share < 1 ? '>99.9%' : `${rounded}%`;
};

const pie: Reader = async (db, {id}, field) => {
  const rows = await queryTexts<{
    label: string | null;
    value: number;
    total: number;
  }>(
    db,
    id,
    field,
    `SELECT cells.value AS label, count(*) AS value, sum(count(*)) OVER () AS total
     FROM cells GROUP BY label ORDER BY label IS NOT NULL, count(*) DESC, label
     LIMIT ${MOST_SLICES + 1}`,
  );
  const total = rows[0]?.total ?? 0;
  const blanks = rows[0]?.label === null ? rows[0].value : 0;
  const named = rows
    .flatMap(({label, value}) => (label === null ? [] : {label, value}))
    .slice(0, MOST_SLICES);
  const others = total - blanks - sumOf(named, ({value}) => value);
  const slices: Omit<ChartItem, 'figure'>[] = [
    ...named,
    {label: 'All others', value: others, gathers: 'others'},
    {label: 'Blank', value: blanks, gathers: 'blanks'},
  ];
  return {
    items: slices
      .filter(({value}) => value > 0 && named.length > 0)
      .map(slice => ({
        ...slice,
        figure: `${grouped(slice.value)} (${percent(slice.value / total)})`,
      })),
    caption: `Rows by ${field.name}`,
  };
};

const READERS: Record<ChartType, Reader> = {bar, histogram, pie};

export const readChart = async (
  db: SqlReader,
  layer: Layer,
  field: Field,
  type: ChartType,
): Promise<ChartData> => ({type, ...(await READERS[type](db, layer, field))});
