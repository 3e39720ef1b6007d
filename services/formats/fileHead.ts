import type {ByteSource} from '../../models/bytes';
import {openText} from '../text/decodeText';

/** What the start of a file gives away about its format. */
export interface FileHead {
  extension: string;
  /** The first bytes, a character each. */
  magic: string;
  /** Empty for a binary file. */
  text: string;
  /** The local name of the root element, for XML. */
  xmlRoot: string;
  /** For JSON and JSON5: the keys and any type "Feature", in order. */
  jsonKeys: string[];
}

/** Text may hold a stray control character or two. */
const isBinary = (text: string): boolean =>
  Array.from(text.slice(0, 512)).filter(character => character < '\t').length >
  2;

const xmlRootOf = (text: string): string => {
  const markup = text.replace(/<!--[^]*?(-->|$)/g, '');
  return /<(?:[\w.-]+:)?([\w.-]+)/.exec(markup)?.[1] ?? '';
};

const jsonKeysOf = (text: string): string[] =>
  text.match(/\b[a-z]\w*(?=["']?\s*:)|\bFeature(?=")/gi) ?? [];

export const readHead = async (file: ByteSource): Promise<FileHead> => {
  const magic = String.fromCharCode(...(await file.read(0, 16)));
  const start = await openText(file)
    .next()
    .catch(() => null);
  const text = !start || isBinary(start) ? '' : start.trimStart();
  return {
    extension: /\.(\w+)$/.exec(file.name)?.[1].toLowerCase() ?? '',
    magic,
    text,
    xmlRoot: text.startsWith('<') ? xmlRootOf(text) : '',
    // A GeoJSON sequence opens with a control character, JSON5 with a comment.
    jsonKeys: /^([^ -~]?\{|\[\s*[{[]|\/[/*])/.test(text)
      ? jsonKeysOf(text)
      : [],
  };
};
