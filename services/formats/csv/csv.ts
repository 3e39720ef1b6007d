import type {CsvChoice, CsvOutcome} from '../../../models/csvMapping';
import type {Attributes} from '../../../models/layerDraft';
import {featureDraft, layerNameOf} from '../drafts';
import {createCheckpoint} from '../featureFlow';
import type {FeatureFlow} from '../featureFlow';
import type {CsvTools, FormatReader} from '../types';
import {createColumnTypes} from './columnTypes';
import {readLayout} from './layout';
import {createPlacer} from './placers';
import {forEachRows} from './rows';
import type {Row} from './rows';
import {suggestChoice} from './suggest';
import {createZipBook, zipOf} from './zips';

const FAILURES_LISTED = 100;

export const readCsv: FormatReader = async file => {
  const layout = await readLayout(file);
  const {columns, delimiter, firstRow, titles} = layout;
  const zips = createZipBook();

  /** One pass over the data; no pass keeps the rows. */
  const scan = (
    {signal}: CsvTools,
    onRow: (row: Row) => void,
    onProgress?: (share: number) => unknown,
  ) => {
    const checkpoint = createCheckpoint(signal);
    return forEachRows(file, delimiter, async (rows, progress) => {
      rows.filter(row => row.number >= firstRow).forEach(onRow);
      await checkpoint();
      await onProgress?.(progress);
    });
  };

  const placerFor = (choice: CsvChoice, tools: CsvTools) =>
    createPlacer(choice, columns, async index => {
      const codes = new Set<string>();
      await scan(tools, ({cells}) => {
        const code = zipOf(cells[index] ?? '');
        return code && codes.add(code);
      });
      await zips.lookUp(codes, tools);
      return zips;
    });

  const preview = async (choice: CsvChoice, tools: CsvTools) => {
    const place = await placerFor(choice, tools);
    const outcome: CsvOutcome = {placed: 0, failed: 0, failures: []};
    const count = ({number, cells}: Row) => {
      const reason = place(cells);
      if (typeof reason !== 'string') {
        outcome.placed++;
      } else if (outcome.failed++ < FAILURES_LISTED) {
        outcome.failures.push({row: number, reason});
      }
    };
    // For zip codes the look-up is the slow part, and reports the progress.
    await scan(
      tools,
      count,
      choice.regionType === 'zip' ? undefined : tools.onProgress,
    );
    return outcome;
  };

  const readRows = async (
    choice: CsvChoice,
    tools: CsvTools,
    flow: FeatureFlow,
  ) => {
    const place = await placerFor(choice, tools);
    const types = createColumnTypes(layout, [choice.latCol, choice.lonCol]);
    await scan(
      tools,
      ({cells}) => typeof place(cells) === 'string' || types.observe(cells),
    );
    const readers = types.finish(flow.omit);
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
      columns.forEach((name, index) => {
        properties[name] = readers[index](cells[index] ?? '');
      });
      flow.push({geometry, properties});
    };
    await scan(tools, send, flow.advance);
  };

  return {
    type: 'table',
    table: {
      name: layerNameOf(file),
      columns,
      suggested: await suggestChoice(layout),
      preview,
      toDraft: (choice, tools) =>
        featureDraft(file, 'CSV', tools.signal, flow =>
          readRows(choice, tools, flow),
        ),
    },
  };
};
