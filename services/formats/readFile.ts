import type {ByteSource} from '../../models/bytes';
import {otherFormatError} from './otherFormats';
import {readHead} from './fileHead';
import type {FileHead} from './fileHead';
import {assertFileSize} from '../../utils/limits';
import type {FileContents, FormatReader, ReadContext} from './types';

interface Format {
  matches?(head: FileHead): boolean;
  /** JSON formats embed one another, so the first such key in a file decides. */
  jsonKeys?: string[];
  /** Other formats look the same, and only the file's ending tells them apart. */
  isVague?: true;
  load(): Promise<FormatReader>;
}

const FORMATS: Format[] = [
  {
    matches: ({magic, text}) => magic.startsWith('PK') && !text,
    isVague: true,
    load: async () => (await import('./zip')).readZip,
  },
  {
    matches: ({magic}) => magic.startsWith('SQLite format 3'),
    load: async () => (await import('./sqlite')).readSqlite,
  },
  {
    matches: ({xmlRoot}) => /^(kml|Document|Folder|Placemark)$/.test(xmlRoot),
    load: async () => (await import('./kml/kml')).readKml,
  },
  {
    matches: ({xmlRoot}) => xmlRoot === 'gpx',
    load: async () => (await import('./gpx')).readGpx,
  },
  {
    matches: ({text, extension}) =>
      text.startsWith('[') &&
      (/"id"\s*:\s*"document"/.test(text) || extension === 'czml'),
    load: async () => (await import('./czml/czml')).readCzml,
  },
  {
    jsonKeys: ['Feature', 'features', 'geometry', 'geometries', 'coordinates'],
    load: async () => (await import('./geojson')).readGeoJson,
  },
  {
    jsonKeys: ['catalog'],
    load: async () => (await import('./catalog')).readCatalog,
  },
  {
    matches: ({magic}) => magic.startsWith('glTF'),
    jsonKeys: [
      'accessors',
      'buffers',
      'bufferViews',
      'meshes',
      'scenes',
      'scene',
    ],
    load: async () => (await import('./model')).readModel,
  },
  {
    jsonKeys: ['geometricError', 'boundingVolume'],
    load: async () => (await import('./tileset')).readTileset,
  },
  {
    // A table has no mark of its own, so it is the plain text that is left.
    matches: ({text, extension, xmlRoot, jsonKeys}) =>
      text !== '' &&
      !xmlRoot &&
      jsonKeys.length === 0 &&
      (/^(csv|tsv|txt|)$/.test(extension) || /^.*[,;\t|]/.test(text)),
    isVague: true,
    load: async () => (await import('./csv/csv')).readCsv,
  },
];

const formatOf = (head: FileHead): Format | undefined => {
  const withKey = (key = '') =>
    FORMATS.find(({jsonKeys}) => jsonKeys?.includes(key));
  return (
    FORMATS.find(format => format.matches?.(head)) ??
    withKey(head.jsonKeys.find(withKey))
  );
};

/** Recognises the format from the content. Features are read later, by the draft. */
export const readFile = async (
  file: ByteSource,
  context: ReadContext,
): Promise<FileContents> => {
  assertFileSize(file.name, file.size);
  if (file.size === 0) {
    throw new Error(`${file.name} is empty.`);
  }
  const head = await readHead(file);
  const format = formatOf(head);
  const extension = format && !format.isVague ? '' : head.extension;
  const refusal = otherFormatError(file.name, {...head, extension});
  if (refusal) {
    throw refusal;
  }
  if (!format) {
    throw new Error(
      `${file.name} is not in a format that opens here. Save it as GeoJSON, KML, GPX, CSV or a GeoPackage, and open that.`,
    );
  }
  return (await format.load())(file, context);
};
