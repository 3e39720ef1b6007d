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
  const repeats = Math.floor(SAMPLE_BLOCKS / Math.max(1, blocks.length));
  return Buffer.concat(Array(repeats).fill(blocks).flat());
};

const encodingOf = (sample: Uint8Array): string => {
  const match = analyse(sample).find(({name}) => iconv.encodingExists(name));
  if (!match) {
    throw new Error('This is not text in any known encoding.');
  }
  // As on the web, the label ISO-8859-1 means its superset.
  return match.name.replace(/^ISO-8859-1$/, 'windows-1252');
};

export const decodeText = (bytes: Uint8Array): string =>
  iconv.decode(bytes, encodingOf(sampleOf(bytes)));

/** Looks a chunk further, and stops before a character that may be cut in two. */
const encodingAt = async (
  file: ByteSource,
  offset: number,
): Promise<string> => {
  const bytes = await file.read(offset, 2 * CHUNK_BYTES);
  let end = bytes.length;
  while (end > CHUNK_BYTES + BLOCK_BYTES && bytes[end - 1] > 127) {
    end--;
  }
  return encodingOf(sampleOf(bytes.subarray(0, end)));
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
      offset += CHUNK_BYTES;
      if (!settled && firstTellingByte(bytes, 0) >= 0) {
        decoder = iconv.getDecoder(
          await encodingAt(file, offset - CHUNK_BYTES),
        );
        settled = true;
      }
      const text = decoder.write(bytes);
      return offset >= file.size ? text + (decoder.end() ?? '') : text;
    },
  };
};
