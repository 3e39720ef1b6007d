import type {ByteSource} from '../../models/bytes';
import type {Extent} from '../../models/geo';
import {DEGREES_PER_RADIAN, fromEarthCentred} from '../crs/earthCentred';
import {EQUATOR_RADIUS_M} from '../geometry/sphere';
import {fileDraft, oneLayer} from './drafts';
import {
  isRecord,
  listOf,
  numbersOf,
  parseJson,
  recordOf,
  stringOf,
} from './json/values';
import {createOmissions} from './omissions';
import {isRelative, resolvePath} from './paths';
import type {FileContents, FormatReader} from './types';
import {readWholeText} from './wholeText';

const IDENTITY = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];
const AXES = [0, 1, 2];
const SIDES = [-1, 1];

/** `box` is a centre and three half axes; `matrix` is column-major. */
const boxExtent = (box: number[], matrix: number[]): Extent | null => {
  const pointAt = (u: number, v: number, w: number) => {
    const [x, y, z] = AXES.map(
      i => box[i] + u * box[3 + i] + v * box[6 + i] + w * box[9 + i],
    );
    return AXES.map(
      i =>
        matrix[i] * x + matrix[4 + i] * y + matrix[8 + i] * z + matrix[12 + i],
    );
  };
  const centre = pointAt(0, 0, 0);
  if (Math.hypot(...centre) < EQUATOR_RADIUS_M / 2) {
    const holdsEarth = Math.hypot(...pointAt(1, 1, 1)) > EQUATOR_RADIUS_M;
    return holdsEarth ? [-180, -90, 180, 90] : null;
  }
  const [middle] = fromEarthCentred(centre);
  const corners = SIDES.flatMap(u =>
    SIDES.flatMap(v => SIDES.map(w => fromEarthCentred(pointAt(u, v, w)))),
  );
  const lons = corners.map(
    ([lon]) => lon - 360 * Math.round((lon - middle) / 360),
  );
  const lats = corners.map(([, lat]) => lat);
  const turn = Math.min(...lons) < -180 ? 360 : 0;
  return [
    Math.min(...lons) + turn,
    Math.min(...lats),
    Math.max(...lons) + turn,
    Math.max(...lats),
  ];
};

/** Takes a parsed tileset.json. Null if it has no place on the Earth. */
export const tilesetExtent = (json: unknown): Extent | null => {
  const root = recordOf(recordOf(json).root);
  const volume = recordOf(root.boundingVolume);
  const region = numbersOf(volume.region);
  if (region.length >= 4) {
    const [west, south, east, north] = region.map(r => r * DEGREES_PER_RADIAN);
    const isOnEarth = [west / 2, south, east / 2, north].every(
      degrees => Math.abs(degrees) < 90.001,
    );
    return isOnEarth
      ? [west, south, east < west ? east + 360 : east, north]
      : null;
  }
  const [x, y, z, r] = numbersOf(volume.sphere);
  const box = r ? [x, y, z, r, 0, 0, 0, r, 0, 0, 0, r] : numbersOf(volume.box);
  const matrix = numbersOf(root.transform);
  return box.length === 12
    ? boxExtent(box, matrix.length === 16 ? matrix : IDENTITY)
    : null;
};

/** Leaves out the templates of implicit tiling, which name no one file. */
const contentPaths = (root: unknown): string[] => {
  const paths: string[] = [];
  const waiting = [root];
  while (waiting.length > 0) {
    const {content, contents, children} = recordOf(waiting.pop());
    for (const {uri, url} of [content, ...listOf(contents)].map(recordOf)) {
      const path = stringOf(uri ?? url);
      if (path && isRelative(path) && !path.includes('{')) {
        paths.push(path);
      }
    }
    listOf(children).forEach(child => waiting.push(child));
  }
  return paths;
};

/** `files` holds `tileset` under `address`, and its tiles. */
export const tilesetLayer = async (
  picked: ByteSource,
  {address, tileset}: {address: string; tileset: ByteSource},
  files: Map<string, ByteSource>,
): Promise<FileContents> => {
  const json = recordOf(parseJson(await readWholeText(tileset)));
  if (!isRecord(json.root)) {
    throw new Error(`${address} has no root tile, so it is no 3D tileset.`);
  }
  const omissions = createOmissions();
  for (const path of contentPaths(json.root)) {
    if (!files.has(resolvePath(address, path))) {
      omissions.add(
        'Tiles are missing; open a zip of the whole folder, or its URL',
        path,
      );
    }
  }
  const extent = tilesetExtent(json) ?? undefined;
  const version = stringOf(recordOf(json.asset).version) ?? '';
  return oneLayer(
    fileDraft(picked, `3D Tiles ${version}`.trim(), {
      kind: 'tiles3d',
      content: {type: 'tileset', address},
      extent,
      files,
      notes: omissions
        .toNotes()
        .concat(extent ? [] : 'The tileset does not say where on Earth it is.'),
    }),
  );
};

export const readTileset: FormatReader = tileset => {
  const address = 'tileset.json';
  return tilesetLayer(
    tileset,
    {address, tileset},
    new Map([[address, tileset]]),
  );
};
