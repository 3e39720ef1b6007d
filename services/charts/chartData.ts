import type {Field, Layer} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import {cellText} from '../../utils/cellText';
import {counted, readable, roundStepBelow, sumOf} from '../../utils/numbers';
import {queryField, readTablePage} from '../storage/attributeQueries';

export type ChartType = 'bar' | 'histogram' | 'pie';

export interface ChartData {
  type: ChartType;
  caption: string;
  items: {label: string; value: number}[];
  /** Where a histogram's first bin starts and its last one ends. */
  ends?: number[];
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
  const items = (await readTablePage(db, id, 0, {field, isDescending: true}))
    .filter(row => cellText(row[field.name]) !== '')
    .slice(0, MOST_BARS)
    .map(row => ({
      label: naming ? cellText(row[naming.name]) : '',
      value: Number(row[field.name]),
    }));
  return {
    items,
    caption: `The ${counted(items.length, 'highest value')} of ${field.name}`,
  };
};

const histogram: Reader = async (db, {id}, field) => {
  const caption = `Rows by ${field.name}`;
  const [{low, high}] = await queryField<{low: number | null; high: number}>(
    db,
    id,
    field,
    'SELECT min(value) AS low, max(value) AS high FROM cells',
  );
  if (low === null) {
    return {items: [], caption};
  }
  const width = roundStepBelow((high - low) / FEWEST_BINS || 1);
  const start = Math.floor(low / width + 1e-9) * width;
  // The small addition keeps 0.3 out of the bin that ends at 0.3.
  const bins = await queryField<{bin: number; count: number}>(
    db,
    id,
    field,
    `SELECT CAST((value - ?) / ? + 1e-9 AS INTEGER) AS bin, count(*) AS count
     FROM cells GROUP BY bin ORDER BY bin`,
    [start, width],
  );
  const items = Array.from(
    {length: bins[bins.length - 1].bin + 1},
    (_, bin) => ({
      label: `${readable(start + bin * width)} to under ${readable(start + (bin + 1) * width)}`,
      value: bins.find(row => row.bin === bin)?.count ?? 0,
    }),
  );
  return {items, caption, ends: [start, start + items.length * width]};
};

const pie: Reader = async (db, {id}, field) => {
  const rows = await queryField<{label: string; count: number; total: number}>(
    db,
    id,
    field,
    `SELECT value AS label, count(*) AS count, sum(count(*)) OVER () AS total
     FROM cells GROUP BY value ORDER BY count DESC, label LIMIT ${MOST_SLICES}`,
  );
  const items = rows.map(({label, count}) => ({label, value: count}));
  const rest = (rows[0]?.total ?? 0) - sumOf(rows, row => row.count);
  return {
    items: rest > 0 ? [...items, {label: 'All others', value: rest}] : items,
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
