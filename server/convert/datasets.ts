import {createWriteStream, mkdirSync} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {openPromise, type Entry} from 'yauzl';
import {archiveErrors} from '../../services/device/archiveRules';
import {MAX_UNPACKED_BYTES, MAX_ZIP_ENTRIES, MB} from '../limits';
import {datasetsAmong, type Dataset} from './fileSets';
import {jobPaths, UnfitFile, type Task} from './task';

const FOLDER_OR_CLUTTER = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/;
const GEODATABASE = /^.*\.gdb(?=[\\/][^\\/]+$)/i;

/** Writes plain files only, and yauzl refuses false sizes and escaping paths. */
const unzip = async (file: string, folder: string): Promise<string[]> => {
  const zip = await openPromise(file, {autoClose: false});
  try {
    if (zip.entryCount > MAX_ZIP_ENTRIES) {
      throw new UnfitFile(
        `The archive holds more than the limit of ${MAX_ZIP_ENTRIES} files.`,
      );
    }
    const entries = new Map<string, Entry>();
    let size = 0;
    for await (const entry of zip.eachEntry()) {
      size += entry.uncompressedSize;
      if (size > MAX_UNPACKED_BYTES) {
        throw new UnfitFile(
          `The archive unpacks to more than the limit of ${MAX_UNPACKED_BYTES / MB} MB.`,
        );
      }
      if (entry.isEncrypted()) {
        throw new UnfitFile(
          'The archive needs a password. Zip the files again without one.',
        );
      }
      if (!FOLDER_OR_CLUTTER.test(entry.fileName)) {
        entries.set(path.join(folder, entry.fileName), entry);
      }
    }
    for (const [target, entry] of entries) {
      mkdirSync(path.dirname(target), {recursive: true});
      await pipeline(
        await zip.openReadStreamPromise(entry),
        createWriteStream(target),
      );
    }
    return [...entries.keys()].sort();
  } finally {
    zip.close();
  }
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
