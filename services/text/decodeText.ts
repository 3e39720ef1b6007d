import {Buffer} from 'buffer';
import {analyse} from 'chardet';
import iconv from 'iconv-lite';
import type {ByteSource} from '../../models/bytes';

const CHUNK_BYTES = 64 * 1024;
const BLOCK_BYTES = 128;
const SAMPLE_BLOCKS = 8;

/** ASCII reads the same in every encoding; a zero byte is a sign of UTF-16. */
const firstTellingByte = (bytes: Uint8Array, from: number): number => {
  for (let at = from; at < bytes.length; at++) {
    if (bytes[at] > 127 || bytes[at] === 0) {
      return at;
    }
  }
  return -1;
};

/**
 * chardet is slow, so it sees only blocks that tell encodings apart. It counts
 * its evidence, so a few such blocks are repeated to fill the sample.
 */
const sampleOf = (bytes: Uint8Array): Uint8Array => {
  const blocks: Uint8Array[] = [];
  let at = firstTellingByte(bytes, 0);
  while (at >= 0 && blocks.length < SAMPLE_BLOCKS) {
    const start = at - (at % BLOCK_BYTES);
    blocks.push(bytes.subarray(start, start + BLOCK_BYTES));
    at = firstTellingByte(bytes, start + BLOCK_BYTES);
  }
  const sample = Buffer.concat(blocks);
  const endsMidCharacter = sample[sample.length - 1] > 127;
  return sample.length === 0 || endsMidCharacter
    ? sample
    : Buffer.alloc(SAMPLE_BLOCKS * BLOCK_BYTES, sample);
};

const encodingOf = (sample: Uint8Array): string => {
  const match = analyse(sample).find(({name}) => iconv.encodingExists(name));
  if (!match) {
    throw new Error('This is not text in any known encoding.');
  }
  // As on the web, the label ISO-8859-1 means its superset.
  return match.name.replace(/^ISO-8859-1$/, 'windows-1252');
};

const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export const decodeText = (bytes: Uint8Array): string =>
  iconv.decode(asBuffer(bytes), encodingOf(sampleOf(bytes)));

export interface TextReader {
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
      offset += CHUNK_BYTES;
      if (!settled && firstTellingByte(bytes, 0) >= 0) {
        // The telling character may run on into the next chunk.
        const ahead = await file.read(offset - CHUNK_BYTES, 2 * CHUNK_BYTES);
        decoder = iconv.getDecoder(encodingOf(sampleOf(ahead)));
        settled = true;
      }
      const text = decoder.write(asBuffer(bytes));
      return offset >= file.size ? text + (decoder.end() ?? '') : text;
    },
  };
};
