import type {CsvChoice} from '../../../models/csvMapping';
import type {Attributes, LayerDraft} from '../../../models/layerDraft';
import {featureDraft, layerNameOf} from '../drafts';
import type {FeatureFlow} from '../featureFlow';
import type {CsvTools, FormatReader} from '../types';
import {readLayout} from './layout';
import {createPlacer} from './placers';
import {createRegionTotals} from './regionTotals';
import type {Row} from './rows';
import {numberColumnsOf, suggestChoice} from './suggest';
import {scan, surveyRows} from './survey';
import type {Survey} from './survey';
import {createZipBook} from './zips';

export const readCsv: FormatReader = async file => {
  const layout = await readLayout(file);
  const {columns, titles} = layout;
  const table = {file, layout, zips: createZipBook()};
  const surveys: Record<string, Survey> = {};

  /** The import reuses its preview's pass, and so does a change of shading. */
  const survey = async (choice: CsvChoice, tools: CsvTools) =>
    (surveys[JSON.stringify({...choice, shadeField: undefined})] ??=
      await surveyRows(table, choice, tools));

  const readRows = async (
    choice: CsvChoice,
    tools: CsvTools,
    flow: FeatureFlow,
    draft: LayerDraft,
  ) => {
    const {outcome, types} = await survey(choice, tools);
    const place = await createPlacer(choice, layout, table.zips, draft.notes);
    const readers = types.finish(flow.omit);
    const shadeIndex = columns.indexOf(choice.shadeField ?? '');
    const shadeOf = (cells: string[]) =>
      readers[shadeIndex]?.amountOf(cells[shadeIndex] ?? '') ?? NaN;
    const totals = choice.regionType && createRegionTotals(columns[shadeIndex]);
    if (totals) {
      await scan(table, tools, ({cells}) => {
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
    await scan(table, tools, send, flow.advance);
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
