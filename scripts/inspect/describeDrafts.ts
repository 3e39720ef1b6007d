import type {Extent} from '../../models/geo';
import type {Attributes, LayerDraft} from '../../models/layerDraft';
import type {SqlReader} from '../../models/sql';
import {createFeatureSummary} from '../../services/attributes';
import {exactJson, parseCells} from '../../services/attributes/exactNumbers';
import {quoted} from '../../services/formats/gpkg/tables';

const FIRST_ROWS = 3;

export type Report = Record<string, unknown>;

const joinExtents = (extents: Extent[]): Extent | null =>
  extents.length === 0
    ? null
    : extents.reduce((a, b) => [
        Math.min(a[0], b[0]),
        Math.min(a[1], b[1]),
        Math.max(a[2], b[2]),
        Math.max(a[3], b[3]),
      ]);

const describeTiles = async (
  drafts: LayerDraft[],
  openDatabase: () => Promise<SqlReader>,
): Promise<Report> => {
  const tiled = drafts.flatMap(({content}) =>
    'tiles' in content ? content : [],
  );
  if (tiled.length === 0) {
    return {};
  }
  const db = await openDatabase();
  let tileCount = 0;
  for (const {tiles} of tiled) {
    const table = quoted(tiles.via === 'gpkg' ? tiles.table : 'tiles');
    const [{count}] = await db.all<{count: number}>(
      `SELECT count(*) AS count FROM ${table}`,
    );
    tileCount += count;
  }
  const zooms = tiled.flatMap(({minZoom, maxZoom}) => [minZoom, maxZoom]);
  return {
    tileCount,
    zoomRange: tileCount > 0 ? [Math.min(...zooms), Math.max(...zooms)] : null,
  };
};

/** Reads the drafts as an import would, and sums them up as one. */
export const describeDrafts = async (
  drafts: LayerDraft[],
  openDatabase: () => Promise<SqlReader>,
): Promise<Report> => {
  const summary = createFeatureSummary();
  const firstRows: Attributes[] = [];
  for (const draft of drafts) {
    await draft.readFeatures?.(async batch => {
      batch.forEach(summary.add);
      for (const {properties} of batch.slice(
        0,
        FIRST_ROWS - firstRows.length,
      )) {
        firstRows.push(
          parseCells(
            exactJson({...properties, coordinateProperties: undefined}),
          ),
        );
      }
    });
  }
  const {featureCount, extent, fields, timeRange} = summary.finish();
  const doubts = fields
    .filter(({time}) => time?.order === 'ambiguous')
    .map(
      ({name}) =>
        `The dates in "${name}" may be day first or month first; the app asks which.`,
    );
  const times = drafts[0].timeRange ?? timeRange;
  return {
    kind: drafts[0].kind,
    format: drafts[0].facts.format,
    extent: joinExtents(
      [extent, ...drafts.map(draft => draft.extent)].filter(box => !!box),
    ),
    ...(drafts.some(draft => draft.readFeatures) && {
      featureCount,
      fields: fields.map(({name}) => name),
      firstRows,
      timeRange: times?.map(time => new Date(time).toISOString()) ?? null,
    }),
    ...(await describeTiles(drafts, openDatabase)),
    notes: [...drafts.flatMap(draft => draft.notes), ...doubts],
  };
};
