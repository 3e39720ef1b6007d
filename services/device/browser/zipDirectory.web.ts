import {strFromU8} from 'fflate';
import type {ByteSource} from '../../../models/bytes';
import {entryPath} from '../archiveRules';

// fflate lists only an archive that is wholly in memory, and gives no offsets.
// The record layouts are those of PKWARE's APPNOTE, section 4.3.

export interface ZipEntry {
  path: string;
  size: number;
  packedSize: number;
  headerOffset: number;
  method: number;
  encrypted: boolean;
}

const END_RECORD = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const DIRECTORY_RECORD = 0x02014b50;
const IN_ZIP64_FIELD = 0xffffffff;
const LONGEST_TAIL = 20 + 22 + 0xffff;

const readFields = async (file: ByteSource, offset: number, length: number) => {
  const bytes = await file.read(offset, Math.min(length, file.size));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    u16: (at: number) => view.getUint16(at, true),
    u32: (at: number) => view.getUint32(at, true),
    u64: (at: number) => Number(view.getBigUint64(at, true)),
  };
};

type Fields = Awaited<ReturnType<typeof readFields>>;

const findDirectory = async (file: ByteSource) => {
  const tail = await readFields(
    file,
    Math.max(0, file.size - LONGEST_TAIL),
    LONGEST_TAIL,
  );
  let end = tail.bytes.length - 22;
  while (tail.u32(end) !== END_RECORD) {
    end--;
  }
  if (end < 20 || tail.u32(end - 20) !== ZIP64_LOCATOR) {
    return {offset: tail.u32(end + 16), length: tail.u32(end + 12)};
  }
  const zip64 = await readFields(file, tail.u64(end - 12), 56);
  return {offset: zip64.u64(48), length: zip64.u64(40)};
};

const entryAt = ({bytes, u16, u32, u64}: Fields, at: number): ZipEntry => {
  const nameEnd = at + 46 + u16(at + 28);
  let wideCount = 0;
  const widened = (value: number) => {
    if (value !== IN_ZIP64_FIELD) {
      return value;
    }
    let field = nameEnd;
    while (u16(field) !== 1) {
      field += 4 + u16(field + 2);
    }
    return u64(field + 4 + 8 * wideCount++);
  };
  return {
    path: entryPath(strFromU8(bytes.subarray(at + 46, nameEnd))),
    size: widened(u32(at + 24)),
    packedSize: widened(u32(at + 20)),
    headerOffset: widened(u32(at + 42)),
    method: u16(at + 10),
    encrypted: u16(at + 8) % 2 === 1,
  };
};

/** Throws a RangeError where the archive is damaged. */
export const readZipDirectory = async (
  file: ByteSource,
): Promise<ZipEntry[]> => {
  const {offset, length} = await findDirectory(file);
  const directory = await readFields(file, offset, length);
  const {u16, u32} = directory;
  const entries = [];
  for (
    let at = 0;
    at < length;
    at += 46 + u16(at + 28) + u16(at + 30) + u16(at + 32)
  ) {
    if (u32(at) !== DIRECTORY_RECORD) {
      throw new RangeError('Not a directory record');
    }
    entries.push(entryAt(directory, at));
  }
  return entries.filter(({path}) => !path.endsWith('/'));
};

export const dataOffset = async (
  file: ByteSource,
  {headerOffset}: ZipEntry,
): Promise<number> => {
  const {u16} = await readFields(file, headerOffset, 30);
  return headerOffset + 30 + u16(26) + u16(28);
};
