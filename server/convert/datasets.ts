import {createWriteStream, mkdirSync, openAsBlob} from 'node:fs';
import path from 'node:path';
import {Writable} from 'node:stream';
import {BlobReader, ZipReader, type FileEntry} from '@zip.js/zip.js';
import {archiveErrors, entryPath} from '../../services/device/archiveRules';
import {MAX_UNPACKED_BYTES, MAX_ZIP_ENTRIES, MB} from '../limits';
import {datasetsAmong, type Dataset} from './fileSets';
import {jobPaths, UnfitFile, type Task} from './task';

const CLUTTER = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/;
const GEODATABASE = /^.*\.gdb(?=[\\/][^\\/]+$)/i;

/** Writes plain files only, and zip.js refuses false sizes and escaping paths. */
const unzip = async (file: string, folder: string): Promise<string[]> => {
  const zip = new ZipReader(new BlobReader(await openAsBlob(file)), {
    useWebWorkers: false,
    normalizeFilename: entryPath,
  });
  const entries = new Map<string, FileEntry>();
  let count = 0;
  let size = 0;
  for await (const entry of zip.getEntriesGenerator()) {
    if (++count > MAX_ZIP_ENTRIES) {
      throw new UnfitFile(
        `The archive holds more than the limit of ${MAX_ZIP_ENTRIES} files.`,
      );
    }
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_BYTES) {
      throw new UnfitFile(
        `The archive unpacks to more than the limit of ${MAX_UNPACKED_BYTES / MB} MB.`,
      );
    }
    if (entry.encrypted) {
      throw new UnfitFile(
        'The archive needs a password. Zip the files again without one.',
      );
    }
    if (!entry.directory && !CLUTTER.test(entry.filename)) {
      entries.set(path.join(folder, entry.filename), entry);
    }
  }
  for (const [target, entry] of entries) {
    mkdirSync(path.dirname(target), {recursive: true});
    await entry.getData(Writable.toWeb(createWriteStream(target)));
  }
  return [...entries.keys()].sort();
};

/** What GDAL should open: the upload, or what a zip of them holds. */
export const findDatasets = async ({
  folder,
  fileName,
}: Task): Promise<Dataset[]> => {
  const {upload, unpacked} = jobPaths(folder);
  const file = path.join(upload, fileName);
  const {name, ext} = path.parse(fileName);
  if (ext.toLowerCase() !== '.zip') {
    return datasetsAmong([file]);
  }
  // Named as the zip is, since "roads.gdb.zip" may hold the tables directly.
  const files = await unzip(file, path.join(unpacked, name)).catch(error => {
    throw error instanceof UnfitFile || error.syscall
      ? error
      : new UnfitFile(archiveErrors.damaged(fileName).message);
  });
  return datasetsAmong([
    ...new Set(files.map(each => GEODATABASE.exec(each)?.[0] ?? each)),
  ]);
};
