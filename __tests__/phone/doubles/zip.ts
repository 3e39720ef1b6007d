import fs from 'node:fs';
import path from 'node:path';
import {unzipSync} from 'fflate';
import type {ZipEntry} from 'react-native-zip-archive';
import {emitter} from './runtime';

export const RNZipArchive = {
  ...emitter,
  listContents: async (source: string): Promise<ZipEntry[]> => {
    const entries: ZipEntry[] = [];
    unzipSync(fs.readFileSync(source), {
      filter: ({name, size, originalSize}) => {
        entries.push({
          path: name,
          size: originalSize,
          compressedSize: size,
          isDirectory: name.endsWith('/'),
          isEncrypted: false,
        });
        return false;
      },
    });
    return entries;
  },
  unzip: async (source: string, target: string): Promise<string> => {
    const files = unzipSync(fs.readFileSync(source), {
      filter: ({name}) => !name.endsWith('/'),
    });
    for (const [name, bytes] of Object.entries(files)) {
      const file = path.join(target, name.replaceAll('\\', '/'));
      if (!file.startsWith(target + path.sep)) {
        throw Object.assign(new Error(name), {code: 'ERR_UNSAFE_PATH'});
      }
      fs.mkdirSync(path.dirname(file), {recursive: true});
      fs.writeFileSync(file, bytes);
    }
    return target;
  },
};
