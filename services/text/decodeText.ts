import {analyse} from 'chardet';
import iconv from 'iconv-lite';
import type {ByteSource} from '../../models/bytes';

const CHUNK_BYTES = 64 * 1024;
// chardet takes about 10 ms a kilobyte without a JIT.
const SAMPLE_BYTES = 1024;
const SAMPLE_ALIGNMENT = 128;

/** Just before the first byte that is not ASCII, or null if all are. */
const sampleStart = (bytes: Uint8Array): number | null => {
  // UTF-16 with no byte order mark.
  if (bytes[0] === 0 || bytes[1] === 0) {
    return 0;
  }
  for (let at = 0; at < bytes.length; at++) {
    if (bytes[at] > 127) {
      return at - (at % SAMPLE_ALIGNMENT);
    }
  }
  return null;
};

const encodingOf = (sample: Uint8Array): string => {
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
      : encodingOf(bytes.subarray(start, start + SAMPLE_BYTES)),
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
  return {
    progress: () => Math.min(1, offset / Math.max(1, file.size)),
    next: async () => {
      if (offset >= file.size) {
        return null;
      }
      const bytes = await file.read(offset, CHUNK_BYTES);
      const start = settled ? null : sampleStart(bytes);
      if (start !== null) {
        const sample = await file.read(offset + start, SAMPLE_BYTES);
        decoder = iconv.getDecoder(encodingOf(sample));
        settled = true;
      }
      offset += CHUNK_BYTES;
      const text = decoder.write(bytes);
      return offset >= file.size ? text + (decoder.end() ?? '') : text;
    },
  };
};
