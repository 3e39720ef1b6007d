import {appendFileSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type initGdalJs from 'gdal3.js';
import {decodeText} from '../../services/text/decodeText';
import {UnfitFile} from './task';

/** The package's types describe its browser build, which has the same calls. */
const initGdal: typeof initGdalJs = require('gdal3.js/node');

const DISK_BLOCK_BYTES = 64 * 1024;
const UNSUPPORTED_SHAPE = /unsupported as a GeoJSON geometry/;

/** The part of PROJJSON that names a system. */
export interface Crs {
  name?: string;
  id?: {authority: string; code: string | number};
  source_crs?: Crs;
  base_crs?: Crs;
  datum?: {name: string};
  conversion?: {name: string; method: {name: string}};
}

/** The part of `ogrinfo -json` that is used here. */
interface LayerInfo {
  name: string;
  /** Negative for a format that is read as one stream, such as OSM. */
  featureCount: number;
  geometryFields: {
    extent?: number[];
    coordinateSystem: {projjson?: Crs} | null;
  }[];
}

interface DatasetInfo {
  driverShortName?: string;
  layers?: LayerInfo[];
}

export interface SourceLayer extends LayerInfo {
  format: string;
  /** WGS84 GeoJSON, a feature to a line. */
  read(options: string[]): Promise<string>;
}

/**
 * GDAL runs as WebAssembly with no network. Its file system holds its own
 * tables, the folder of the open dataset and that of `layerFile`, and no more.
 */
export const startGdal = async (layerFile: string) => {
  const {dir, name: outputName} = path.parse(layerFile);
  mkdirSync(dir, {recursive: true});
  let fault: string | undefined;
  const gdal = await initGdal({
    // gdal3.js puts "./" before this path.
    path: path.relative('.', path.dirname(require.resolve('gdal3.js'))),
    dest: dir,
    logHandler: () => {},
    // Its calls succeed after most errors, which show only here.
    errorHandler: line => {
      fault ??= /^ERROR \d+: (.+)/.exec(line)?.[1].replaceAll('/input/', '');
    },
  });

  const failure = (name: string) =>
    `"${name}" could not be converted. ${fault ?? 'It is not vector data in a known format.'}`;

  const readLayer = async (
    dataset: Dataset,
    name: string,
    options: string[],
  ): Promise<string> => {
    fault = undefined;
    writeFileSync(layerFile, '');
    await gdal
      .ogr2ogr(dataset, ['-f', 'GeoJSONSeq', ...options, name], outputName)
      .catch(() => {
        fault ??= 'It may be damaged.';
      });
    // GDAL may not notice a full disk. This write does.
    appendFileSync(layerFile, '\n'.repeat(DISK_BLOCK_BYTES));
    // The triangles of a multipatch show only now, and GeoJSON has none.
    if (UNSUPPORTED_SHAPE.test(fault ?? '') && !options.includes('-nlt')) {
      return readLayer(dataset, name, [...options, '-nlt', 'MULTIPOLYGON']);
    }
    if (fault) {
      throw new UnfitFile(failure(name));
    }
    // A shapefile that names no encoding comes out in the one it went in.
    return decodeText(readFileSync(layerFile));
  };

  const open = async (file: string): Promise<Dataset> =>
    (await gdal.open(file.replaceAll(path.sep, '/'))).datasets[0];

  const layersOf = async (file: string): Promise<SourceLayer[]> => {
    let dataset = await open(file);
    const {driverShortName: format = '', layers = []}: DatasetInfo =
      await gdal.ogrinfo(dataset);
    // A MIF tells its coordinate system only to a query.
    if (/\.mif$/i.test(file)) {
      const sql = `SELECT * FROM ${JSON.stringify(layers[0].name)} LIMIT 0`;
      const queried: DatasetInfo = await gdal.ogrinfo(dataset, ['-sql', sql]);
      layers[0].geometryFields = (queried.layers ?? layers)[0].geometryFields;
    }
    return layers.map(layer => ({
      ...layer,
      format,
      read: async options => {
        // The layer before has used the stream up.
        if (layer.featureCount < 0) {
          await gdal.close(dataset);
          dataset = await open(file);
        }
        return readLayer(dataset, layer.name, options);
      },
    }));
  };

  return async (
    file: string,
  ): Promise<{layers: SourceLayer[]; complaint?: string}> => {
    fault = undefined;
    const layers = await layersOf(file).catch(() => []);
    const name = path.basename(file);
    return {
      layers,
      complaint:
        layers.length === 0
          ? failure(name)
          : fault && `"${name}" was not read in full. ${fault}`,
    };
  };
};
