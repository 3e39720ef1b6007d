import fs from 'node:fs';
import path from 'node:path';
import {Platform} from 'react-native';
import {cachesFolder, documentsFolder} from '../doubles/fs';

export const describeOnBothPlatforms = body =>
  describe.each(['ios', 'android'])('on %s', os => {
    beforeEach(() => {
      Platform.OS = os;
      jest.clearAllMocks();
      for (const folder of [cachesFolder, documentsFolder]) {
        fs.rmSync(folder, {recursive: true});
        fs.mkdirSync(folder);
      }
    });
    body(os);
  });

/** Every file that the app has on the phone. */
export const filesOnDisk = () =>
  [cachesFolder, documentsFolder].flatMap(folder =>
    fs
      .readdirSync(folder, {recursive: true})
      .filter(name => fs.statSync(path.join(folder, name)).isFile()),
  );

export const sourceOf = (name, data) => {
  const bytes = new Uint8Array(Buffer.from(data));
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
};

export const contentOf = async source =>
  Buffer.from(await source.read(0, source.size));

/** Repeats with a period that no chunk size divides. */
export const patternOf = length =>
  Buffer.alloc(length, Buffer.from(Array.from({length: 251}, (_, i) => i)));

export const settle = () => new Promise(resolve => setTimeout(resolve, 0));
