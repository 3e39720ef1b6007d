import type {CsvChoice, CsvOutcome} from '../../../models/csvMapping';
import type {Attributes, LayerDraft} from '../../../models/layerDraft';
import {featureDraft, layerNameOf} from '../drafts';
import {createCheckpoint} from '../featureFlow';
import type {FeatureFlow} from '../featureFlow';
import type {CsvTools, FormatReader} from '../types';
import {createColumnTypes} from './columnTypes';
import type {ColumnTypes} from './columnTypes';
import {readLayout} from './layout';
import {createPlacer} from './placers';
import {PROJECTED, PROJECTED_ADVICE} from './reasons';
import {createRegionTotals} from './regionTotals';
import {forEachRows} from './rows';
import type {Row} from './rows';
import {numberColumnsOf, suggestChoice} from './suggest';
import {createZipBook, zipOf} from './zips';

const FAILURES_LISTED = 100;

/** What a first pass learns. The import reuses that of its preview. */
interface Survey {
  key: string;
  outcome: CsvOutcome;
  types: ColumnTypes;
}

export const readCsv: FormatReader = async file => {
  const layout = await readLayout(file);
  const {columns, delimiter, firstRow, titles} = layout;
  const zips = createZipBook();
  let lastSurvey: Survey | undefined;

  /** One pass over the data; no pass keeps the rows. */
  const scan = (
    {signal}: CsvTools,
    onRow: (row: Row) => void,
    onProgress?: (share: number) => unknown,
  ) => {
    const checkpoint = createCheckpoint(signal);
    return forEachRows(file, delimiter, async (rows, progress) => {
      rows.forEach(row => row.number >= firstRow && onRow(row));
      await checkpoint();
      await onProgress?.(progress);
    });
  };

  const lookUpZips = async (column: string | null, tools: CsvTools) => {
    const index = columns.indexOf(column ?? '');
    const codes = new Set<string>();
    await scan(tools, ({cells}) => {
      const code = zipOf(cells[index] ?? '');
      return code && codes.add(code);
    });
    await zips.lookUp(codes, tools);
  };

  const survey = async (choice: CsvChoice, tools: CsvTools) => {
    const {latCol, lonCol, regionField, regionType} = choice;
    const key = JSON.stringify([latCol, lonCol, regionField, regionType]);
    if (lastSurvey?.key === key) {
      return lastSurvey;
    }
    const place = await createPlacer(choice, layout, zips, []);
    const types = createColumnTypes(
      layout,
      latCol === lonCol ? [] : [latCol, lonCol],
    );
    const outcome: CsvOutcome = {placed: 0, failed: 0, failures: []};
    const count = ({number, cells}: Row) => {
      const reason = place(cells);
      if (typeof reason !== 'string') {
        outcome.placed++;
        types.observe(cells);
      } else if (outcome.failed++ < FAILURES_LISTED) {
        outcome.failures.push({row: number, reason});
      }
    };
    if (regionType === 'zip') {
      // The look-up is the slow part, and reports the progress.
      await lookUpZips(regionField, tools);
    }
    await scan(
      tools,
      count,
      regionType === 'zip' ? undefined : tools.onProgress,
    );
    if (outcome.failures.some(({reason}) => reason.endsWith(PROJECTED))) {
      outcome.advice = PROJECTED_ADVICE;
    }
    return (lastSurvey = {key, outcome, types});
  };

  const readRows = async (
    choice: CsvChoice,
    tools: CsvTools,
    flow: FeatureFlow,
    draft: LayerDraft,
  ) => {
    const {outcome, types} = await survey(choice, tools);
    const place = await createPlacer(choice, layout, zips, draft.notes);
    const readers = types.finish(flow.omit);
    const shadeIndex = columns.indexOf(choice.shadeField ?? '');
    const shadeOf = (cells: string[]) =>
      readers[shadeIndex]?.amountOf(cells[shadeIndex] ?? '') ?? NaN;
    const totals = choice.regionType && createRegionTotals(columns[shadeIndex]);
    if (totals) {
      await scan(tools, ({cells}) => {
        const region = place(cells);
        return typeof region === 'string' || totals.add(region, shadeOf(cells));
      });
    }
    const regions = totals?.finish();
    draft.legend = regions?.legend;
    draft.notes.push(...(outcome.advice ? [outcome.advice] : []));
    titles.forEach(({cells}) =>
      flow.omit('Rows above the header were skipped', cells.join(' ')),
    );
    const send = ({number, cells}: Row) => {
      const geometry = place(cells);
      if (typeof geometry === 'string') {
        return flow.omit(
          'Rows could not be placed',
          `row ${number}: ${geometry}`,
        );
      }
      const properties: Attributes = {};
      for (let index = 0; index < columns.length; index++) {
        const cell = cells[index];
        properties[columns[index]] = cell
          ? readers[index].attributeOf(cell)
          : null;
      }
      const extras = regions?.extrasOf(geometry, shadeOf(cells));
      flow.push({geometry, properties, extras});
    };
    await scan(tools, send, flow.advance);
  };

  return {
    type: 'table',
    table: {
      name: layerNameOf(file),
      columns,
      numberColumns: numberColumnsOf(layout),
      suggested: await suggestChoice(layout),
      preview: async (choice, tools) => (await survey(choice, tools)).outcome,
      toDraft: (choice, tools) =>
        featureDraft(file, 'CSV', tools.signal, (flow, draft) =>
          readRows(choice, tools, flow, draft),
        ),
    },
  };
};
