import {appendFileSync} from 'node:fs';
import type {Feature, Geometry} from 'geojson';
import {findDatasets} from './datasets';
import {startGdal, type SourceLayer} from './gdal';
import {crsNameOf, projectionOptions} from './projection';
import {
  jobPaths,
  resultTooLarge,
  UnfitFile,
  type Outcome,
  type Task,
} from './task';

const FLUSH_LENGTH = 1_000_000;

const createResult = (task: Task) => {
  let pending = '';
  let bytes = 0;
  const flush = (): number => {
    bytes += Buffer.byteLength(pending);
    if (bytes > task.maxResultBytes) {
      throw new UnfitFile(resultTooLarge(task));
    }
    appendFileSync(jobPaths(task.folder).result, pending);
    pending = '';
    return bytes;
  };
  const write = (text: string) => {
    pending += text;
    if (pending.length > FLUSH_LENGTH) {
      flush();
    }
  };
  return {write, flush};
};

const nameSource = (feature: Feature<Geometry | null>, layerName: string) => {
  const properties = (feature.properties ??= {});
  let key = 'source_layer';
  while (key in properties) {
    key += '_';
  }
  properties[key] = layerName;
};

/** Writes every layer of the upload into one WGS84 feature collection. */
export const toGeoJson = async (task: Task): Promise<Outcome> => {
  const datasets = await findDatasets(task);
  const openDataset = await startGdal(jobPaths(task.folder).layerFile);
  const result = createResult(task);
  const notes: string[] = [];
  const skipped: string[] = [];
  /** Often just a read-me, so it is the cause of a failure only if nothing else is. */
  const unread: string[] = [];
  const drawn = new Set<SourceLayer>();
  let separator = '';

  /** One bad layer does not cost the others. */
  const linesOf = async (layer: SourceLayer): Promise<string | undefined> => {
    try {
      return await layer.read(projectionOptions(layer, notes));
    } catch (error) {
      if (!(error instanceof UnfitFile)) {
        throw error;
      }
      skipped.push(error.message);
    }
  };

  const copy = (layer: SourceLayer, lines: string, isOneOfMany: boolean) => {
    let count = 0;
    for (const [line] of lines.matchAll(/[^\n]+/g)) {
      const feature: Feature<Geometry | null> = JSON.parse(line);
      if (isOneOfMany) {
        nameSource(feature, layer.name);
      }
      result.write(separator + JSON.stringify(feature));
      separator = ',\n';
      if (feature.geometry) {
        drawn.add(layer);
      }
      count++;
    }
    if (count < layer.featureCount) {
      notes.push(
        `"${layer.name}" claims ${layer.featureCount} features, and ${count} were found.`,
      );
    }
  };

  result.write('{"type":"FeatureCollection","features":[');
  for (const {file, fault, note} of datasets) {
    if (fault) {
      skipped.push(fault);
      continue;
    }
    const {layers, complaint} = await openDataset(file);
    if (complaint) {
      unread.push(complaint);
    }
    for (const layer of layers) {
      const lines = await linesOf(layer);
      if (lines !== undefined) {
        notes.push(...(note ? [note] : []));
        copy(layer, lines, datasets.length > 1 || layers.length > 1);
      }
    }
  }
  if (drawn.size === 0) {
    throw new UnfitFile(
      skipped[0] ??
        unread[0] ??
        `"${task.fileName}" holds no points, lines or areas. If it is a table, open it on the File tab, unzipped and saved as CSV.`,
    );
  }
  result.write(']}');
  const listed = (nameOf: (layer: SourceLayer) => string) =>
    [...new Set([...drawn].map(nameOf))].join(', ');
  return {
    notes: [...skipped.map(cause => `Left out: ${cause}`), ...unread, ...notes],
    origin: {format: listed(({format}) => format), crs: listed(crsNameOf)},
    resultBytes: result.flush(),
  };
};
