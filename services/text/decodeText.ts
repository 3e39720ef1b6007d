import {analyse} from 'chardet';
import {getEncoding} from 'encoding-sniffer/sniffer';
import iconv from 'iconv-lite';
import type {ByteSource} from '../../models/bytes';

const CHUNK_BYTES = 64 * 1024;
/** Each read crosses to another process or to native code, so it fetches several chunks. */
const READ_BYTES = 8 * CHUNK_BYTES;
// chardet takes about 10 ms a kilobyte without a JIT.
const SAMPLE_BYTES = 1024;
const SAMPLE_ALIGNMENT = 128;

/** Just before the first byte that is not ASCII, or null if all are. */
const sampleStart = (bytes: Uint8Array): number | null => {
  // UTF-16 with no byte order mark.
  if (bytes[0] === 0 || bytes[1] === 0) {
    return 0;
  }
  for (let at = 0; at < bytes.length; at += SAMPLE_ALIGNMENT) {
    // One native call, where an interpreter would loop over each byte.
    const block = bytes.subarray(at, at + SAMPLE_ALIGNMENT);
    if (Reflect.apply(Math.max, null, block) > 127) {
      return at;
    }
  }
  return null;
};

/** The code pages that files were read in by guess. */
const guesses = new WeakMap<object, string>();

/** UTF-8 counts as no declaration: editors leave that label whatever they save. */
const declaredEncoding = (start: Uint8Array): string | undefined => {
  const name = getEncoding(start, {defaultEncoding: 'UTF-8'});
  return name === 'UTF-8' ? undefined : name;
};

const guessEncoding = (sample: Uint8Array): string => {
  const matches = analyse(sample);
  // chardet ranks Latin-1 above valid UTF-8 that has only a few accents.
  const match =
    matches.find(({name, confidence}) => name === 'UTF-8' && confidence > 50) ??
    matches.find(({name}) => iconv.encodingExists(name));
  if (!match) {
    throw new Error('This is not text in any known encoding.');
  }
  // As on the web, the label ISO-8859-1 means its superset.
  return match.name.replace(/^ISO-8859-1$/, 'windows-1252');
};

export const decodeText = (bytes: Uint8Array): string => {
  const start = sampleStart(bytes);
  return iconv.decode(
    bytes,
    start === null
      ? 'utf-8'
      : (declaredEncoding(bytes) ??
          guessEncoding(bytes.subarray(start, start + SAMPLE_BYTES))),
  );
};

interface TextReader {
  /** The next part of the text, or null after the last. */
  next(): Promise<string | null>;
  /** The share of the file that has been read, from 0 to 1. */
  progress(): number;
}

/** The encoding is settled at the first chunk that is more than ASCII. */
export const openText = (file: ByteSource): TextReader => {
  let offset = 0;
  let decoder = iconv.getDecoder('utf-8');
  let settled = false;
  let unread: Uint8Array = new Uint8Array();
  return {
    progress: () => Math.min(1, offset / Math.max(1, file.size)),
    next: async () => {
      if (offset >= file.size) {
        return null;
      }
      if (unread.length === 0) {
        // Many callers want only the first chunk.
        unread = await file.read(offset, offset > 0 ? READ_BYTES : CHUNK_BYTES);
      }
      const bytes = unread.subarray(0, CHUNK_BYTES);
      unread = unread.subarray(CHUNK_BYTES);
      const start = settled ? null : sampleStart(bytes);
      if (start !== null) {
        const declared = declaredEncoding(await file.read(0, SAMPLE_BYTES));
        const name =
          declared ??
          guessEncoding(await file.read(offset + start, SAMPLE_BYTES));
        if (!declared && !name.startsWith('UTF')) {
          guesses.set(file, name);
        }
        decoder = iconv.getDecoder(name);
        settled = true;
      }
      offset += CHUNK_BYTES;
      const text = decoder.write(bytes);
      return offset >= file.size ? text + (decoder.end() ?? '') : text;
    },
  };
};

/** Names the encoding, once `openText` has had to guess it. */
export const encodingNotes = (file: {name: string}): string[] =>
  guesses.has(file)
    ? [
        `${file.name} is not UTF-8, and was read as ${guesses.get(file)}, which is a guess. If accents look wrong, save it as UTF-8 and add it again.`,
      ]
    : [];
