import type {ByteSource} from '../../models/bytes';
import {NeedsConversion} from './otherFormats';
import {createCheckpoint} from './featureFlow';
import {plainPath} from './paths';
import {tilesetLayer} from './tileset';
import type {FormatReader} from './types';

/** What macOS adds to an archive. */
const isLitter = (path: string): boolean =>
  /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/.test(path);

const FOR_CONVERT =
  /\.(sh[px]|gdbtable|tab|mi[fd]|gml|fgb|dxf|dgn|osm|gpkg|gpx|(geo|topo)json)$/i;
const OPENS_UNZIPPED = /\.(csv|tsv|kmz|czml|json|mbtiles|glb)$/i;

const refusal = (name: string, paths: string[]): Error => {
  if (paths.some(path => FOR_CONVERT.test(path))) {
    return new NeedsConversion(name);
  }
  const inside = paths.find(path => OPENS_UNZIPPED.test(path));
  return new Error(
    inside
      ? `Unzip ${name}, and open ${inside}.`
      : `${name} holds no KML or 3D Tiles. Unzip it, and open the file inside.`,
  );
};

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
    throw refusal(
      file.name,
      entries.map(({path}) => path),
    );
  }
  return (await import('./kml/kmz')).kmzLayer(file, archive, documents, signal);
};
