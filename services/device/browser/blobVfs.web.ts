import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';

declare const FileReaderSync: new () => {
  readAsArrayBuffer(blob: Blob): ArrayBuffer;
};

const VFS_NAME = 'blob';
const JULIAN_DAY_OF_1970 = 2440587.5;

// A multiple of every page size, so that no page spans two blocks.
const BLOCK_BYTES = 128 * 1024;

const blockReader = (blob: Blob) => {
  const reader = new FileReaderSync();
  let block = {start: -1, bytes: new Uint8Array(0)};
  return (offset: number, length: number): Uint8Array => {
    const start = offset - (offset % BLOCK_BYTES);
    if (start !== block.start) {
      const buffer = reader.readAsArrayBuffer(
        blob.slice(start, start + BLOCK_BYTES),
      );
      block = {start, bytes: new Uint8Array(buffer)};
    }
    return block.bytes.subarray(offset - start, offset - start + length);
  };
};

/** Lets SQLite read a blob in place, so that a large tile file takes no memory. */
export const installBlobVfs = (
  sqlite: Sqlite3Static,
): ((blob: Blob) => Database) => {
  const {capi, oo1, wasm} = sqlite;
  const {SQLITE_OK} = capi;
  const files = new Map<
    number,
    {size: number; read: ReturnType<typeof blockReader>}
  >();
  const opening: Blob[] = [];

  const io = Object.assign(new capi.sqlite3_io_methods(), {$iVersion: 1});
  const ioMethods = {
    // SQLite neither locks nor journals an immutable file.
    xDeviceCharacteristics: (_file: number) => capi.SQLITE_IOCAP_IMMUTABLE,
    xFileControl: (_file: number, _operation: number, _argument: number) =>
      capi.SQLITE_NOTFOUND,
    xFileSize: (file: number, result: number) => {
      wasm.poke64(result, BigInt(files.get(file)!.size));
      return SQLITE_OK;
    },
    xRead: (
      file: number,
      target: number,
      length: number,
      offset: number | bigint,
    ) => {
      try {
        const bytes = files.get(file)!.read(Number(offset), length);
        wasm
          .heap8u()
          .fill(0, target + bytes.length, target + length)
          .set(bytes, target);
        return bytes.length < length ? capi.SQLITE_IOERR_SHORT_READ : SQLITE_OK;
      } catch {
        return capi.SQLITE_IOERR_READ;
      }
    },
    xClose: (file: number) => {
      files.delete(file);
      return SQLITE_OK;
    },
  };

  const vfs = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 1,
    $szOsFile: 8,
    $mxPathname: 64,
  });
  const vfsMethods = {
    xCurrentTime: (_vfs: number, result: number) => {
      wasm.poke64f(result, JULIAN_DAY_OF_1970 + Date.now() / 86_400_000);
      return SQLITE_OK;
    },
    xFullPathname: (
      _vfs: number,
      name: number,
      length: number,
      result: number,
    ) => {
      wasm.cstrncpy(result, name, length);
      return SQLITE_OK;
    },
    xOpen: (
      _vfs: number,
      _name: number,
      file: number,
      _flags: number,
      _resultFlags: number,
    ) => {
      const blob = opening.pop();
      if (!blob) {
        return capi.SQLITE_CANTOPEN;
      }
      files.set(file, {size: blob.size, read: blockReader(blob)});
      wasm.pokePtr(file, io.pointer);
      return SQLITE_OK;
    },
  };

  sqlite.vfs.installVfs({
    io: {struct: io, methods: ioMethods},
    vfs: {struct: vfs, methods: vfsMethods, name: VFS_NAME},
  });
  return blob => {
    opening.push(blob);
    return new oo1.DB({filename: 'blob', flags: 'r', vfs: VFS_NAME});
  };
};
