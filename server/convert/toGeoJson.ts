import {appendFileSync} from 'node:fs';
import type {Feature, Geometry} from 'geojson';
import {findDatasets} from './datasets';
import {startGdal, type SourceLayer} from './gdal';
import {
  jobPaths,
  resultTooLarge,
  UnfitFile,
  type Outcome,
  type Task,
} from './task';

const FLUSH_LENGTH = 1_000_000;

const fitsDegrees = (extent: number[]): boolean =>
  extent.every(
    (value, index) => Math.abs(value) < (index % 2 ? 90.01 : 180.01),
  );

const projectionOptions = (layer: SourceLayer, notes: string[]): string[] => {
  const [geometry, ...others] = layer.geometryFields;
  if (others.length > 0) {
    notes.push(
      `"${layer.name}" has several geometry columns. Only the first was read.`,
    );
  }
  if (geometry?.coordinateSystem) {
    return ['-t_srs', 'EPSG:4326'];
  }
  if (geometry?.extent) {
    if (!fitsDegrees(geometry.extent)) {
      throw new UnfitFile(
        `"${layer.name}" names no coordinate system, and its coordinates are not degrees. Save it with one (for a shapefile, the .prj file).`,
      );
    }
    notes.push(
      `"${layer.name}" names no coordinate system, so it was read as WGS 84.`,
    );
  }
  return [];
};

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
  if (/\.shp$/i.test(task.fileName)) {
    throw new UnfitFile(
      'A shapefile is several files. Zip the .shp with its .shx, .dbf and .prj, and convert the zip.',
    );
  }
  const files = await findDatasets(task);
  const openDataset = await startGdal(jobPaths(task.folder).layerFile);
  const result = createResult(task);
  const notes: string[] = [];
  const skipped: string[] = [];
  let separator = '';
  let hasShapes = false;

  result.write('{"type":"FeatureCollection","features":[');
  for (const file of files) {
    const {layers, complaint} = await openDataset(file);
    if (complaint) {
      skipped.push(complaint);
    }
    for (const layer of layers) {
      const lines = await layer.read(projectionOptions(layer, notes));
      let count = 0;
      for (const [line] of lines.matchAll(/[^\n]+/g)) {
        const feature: Feature<Geometry | null> = JSON.parse(line);
        if (files.length > 1 || layers.length > 1) {
          nameSource(feature, layer.name);
        }
        result.write(separator + JSON.stringify(feature));
        separator = ',\n';
        hasShapes ||= feature.geometry !== null;
        count++;
      }
      if (count < layer.featureCount) {
        notes.push(
          `"${layer.name}" claims ${layer.featureCount} features, and ${count} were found.`,
        );
      }
    }
  }
  if (!hasShapes) {
    throw new UnfitFile(
      skipped[0] ?? `"${task.fileName}" holds no points, lines or areas.`,
    );
  }
  result.write(']}');
  return {notes: [...skipped, ...notes], resultBytes: result.flush()};
};
