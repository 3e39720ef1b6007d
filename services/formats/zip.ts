import type {ByteSource} from '../../models/bytes';
import {CONVERT_HINT} from './drafts';
import {createCheckpoint} from './featureFlow';
import {plainPath} from './paths';
import {tilesetLayer} from './tileset';
import type {FormatReader} from './types';

/** What macOS adds to an archive. */
const isLitter = (path: string): boolean =>
  /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/.test(path);

/** A zip is a KMZ or a folder of 3D Tiles. */
export const readZip: FormatReader = async (file, {openArchive, signal}) => {
  const archive = await openArchive(file);
  const entries = archive.entries.filter(({path}) => !isLitter(path));

  const documents = entries.filter(({path}) => /\.kml$/i.test(path));
  const [root] = entries
    .filter(({path}) => /(^|[\\/])tileset\.json$/i.test(path))
    .sort((a, b) => a.path.length - b.path.length);
  if (root) {
    const checkpoint = createCheckpoint(signal);
    const files = new Map<string, ByteSource>();
    for (const {path} of entries) {
      files.set(plainPath(path), await archive.open(path));
      await checkpoint();
    }
    const tileset = await archive.open(root.path);
    return tilesetLayer(file, {address: plainPath(root.path), tileset}, files);
  }
  if (documents.length === 0) {
    throw new Error(
      `${file.name} holds no KML file and no tileset.json. ${CONVERT_HINT}`,
    );
  }
  return (await import('./kml/kmz')).kmzLayer(file, archive, documents, signal);
};
