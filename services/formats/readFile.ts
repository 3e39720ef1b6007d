import type {ByteSource} from '../../models/bytes';
import {CONVERT_HINT} from './drafts';
import {readHead} from './fileHead';
import type {FileHead} from './fileHead';
import {assertFileSize} from './limits';
import type {FileContents, FormatReader, ReadContext} from './types';

interface Format {
  matches?(head: FileHead): boolean;
  /** JSON formats embed one another, so the first such key in a file decides. */
  jsonKeys?: string[];
  load(): Promise<FormatReader>;
}

const FORMATS: Format[] = [
  {
    jsonKeys: ['features', 'geometry', 'geometries', 'coordinates'],
    load: async () => (await import('./geojson')).readGeoJson,
  },
  {
    jsonKeys: ['catalog'],
    load: async () => (await import('./catalog')).readCatalog,
  },
  //MORE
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
  const format = formatOf(await readHead(file));
  if (!format) {
    throw new Error(
      `${file.name} is not in a format that opens here. ${CONVERT_HINT}`,
    );
  }
  return (await format.load())(file, context);
};
