import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {jest} from '@jest/globals';
import {emitter, onAndroid} from './runtime';

// The space is on purpose: a phone's paths may have one.
export const sandbox = fs.mkdtempSync(
  path.join(os.tmpdir(), 'fieldglobe phone-'),
);
export const documentsFolder = path.join(sandbox, 'Documents');
export const cachesFolder = path.join(sandbox, 'Caches');
const appBundle = path.join(sandbox, 'FieldGlobe.app');
const assets = path.join(__dirname, '../../../assets');

[documentsFolder, cachesFolder, appBundle].forEach(each => fs.mkdirSync(each));
fs.symlinkSync(assets, path.join(appBundle, 'bundled'), 'junction');

export const removeSandbox = () =>
  fs.rmSync(sandbox, {recursive: true, force: true});

/** Stands for another app's files. */
export const PROVIDER = 'content://mail';

/** Android opens a stream by parsing the path as a URI. */
const streamed = (file: string): string =>
  onAndroid()
    ? decodeURIComponent(file.replace(PROVIDER, '').split(/[:?#]/)[0])
    : file;

const refuseOverwriteOnIos = (target: string): void => {
  if (!onAndroid() && fs.existsSync(target)) {
    throw new Error('An item with the same name already exists.');
  }
};

const describeFile = (file: string) => {
  const stats = fs.statSync(file);
  const type = stats.isDirectory() ? 1 : 0;
  return {name: path.basename(file), path: file, size: stats.size, type};
};

export const RNFSManager = {
  RNFSDocumentDirectoryPath: documentsFolder,
  RNFSCachesDirectoryPath: cachesFolder,
  RNFSMainBundlePath: appBundle,
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  ...emitter,

  exists: async (file: string) => fs.existsSync(file),
  stat: async (file: string) => describeFile(file),
  readDir: async (folder: string) =>
    fs.readdirSync(folder).map(name => describeFile(path.join(folder, name))),
  mkdir: async (folder: string) => fs.mkdirSync(folder, {recursive: true}),
  unlink: async (file: string) => fs.rmSync(file, {recursive: true}),
  writeFile: async (file: string, base64: string) =>
    fs.writeFileSync(streamed(file), base64, 'base64'),
  appendFile: jest.fn(async (file: string, base64: string) =>
    fs.appendFileSync(streamed(file), base64, 'base64'),
  ),
  readFile: async (file: string) => fs.readFileSync(streamed(file), 'base64'),
  read: jest.fn(async (file: string, length: number, position: number) => {
    const rest = fs.readFileSync(streamed(file)).subarray(position);
    if (onAndroid() && rest.length === 0) {
      throw new Error('Read past the end of the file');
    }
    return rest.subarray(0, length || undefined).toString('base64');
  }),
  copyFile: async (file: string, target: string) => {
    refuseOverwriteOnIos(target);
    fs.copyFileSync(streamed(file), streamed(target));
  },
  moveFile: async (file: string, target: string) => {
    refuseOverwriteOnIos(target);
    fs.renameSync(file, target);
  },

  existsAssets: async (asset: string) =>
    fs.statSync(path.join(assets, asset), {throwIfNoEntry: false}) !==
    undefined,
  readFileAssets: async (asset: string) =>
    fs.readFileSync(path.join(assets, asset), 'base64'),
  copyFileAssets: async (asset: string, target: string) =>
    fs.copyFileSync(path.join(assets, asset), streamed(target)),
};
