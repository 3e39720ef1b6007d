import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type initGdalJs from 'gdal3.js';
import {decodeText} from '../../services/text/decodeText';
import {UnfitFile} from './task';

/** The package's types describe its browser build, which has the same calls. */
const initGdal: typeof initGdalJs = require('gdal3.js/node');

const UNSUPPORTED_SHAPE = /unsupported as a GeoJSON geometry/;

/** The part of `ogrinfo -json` that is used here. */
interface LayerInfo {
  name: string;
  /** Negative for a format that is read as one stream, such as OSM. */
  featureCount: number;
  geometryFields: {extent?: number[]; coordinateSystem: object | null}[];
}

export interface SourceLayer extends LayerInfo {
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
    const {layers = []}: {layers?: LayerInfo[]} = await gdal.ogrinfo(dataset);
    return layers.map(layer => ({
      ...layer,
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
