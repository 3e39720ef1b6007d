import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {checkedPath, explainFullDisk} from '../storageRules';
import {absolutePath, makeWayFor} from './disk';
import {createQueue} from './queue';

const inIosBundle = (assetPath: string): string =>
  `${RNFS.MainBundlePath}/bundled/${checkedPath(assetPath)}`;

/** A file that ships in the app, as base64; null if there is none. */
export const readBundled = async (
  assetPath: string,
): Promise<string | null> => {
  if (Platform.OS === 'android') {
    return (await RNFS.existsAssets(checkedPath(assetPath)))
      ? RNFS.readFileAssets(assetPath, 'base64')
      : null;
  }
  const path = inIosBundle(assetPath);
  return (await RNFS.exists(path)) ? RNFS.readFile(path, 'base64') : null;
};

const copyOut = async (assetPath: string, target: string): Promise<void> => {
  // Copied under another name first, so a kill never leaves half a file.
  const partial = `${target}.partial`;
  await makeWayFor(partial);
  await (Platform.OS === 'android'
    ? RNFS.copyFileAssets(assetPath, partial)
    : RNFS.copyFile(inIosBundle(assetPath), partial));
  await RNFS.moveFile(partial, target);
};

const inTurn = createQueue();

/** Gives the path of a copy in the private folder, made on first use. */
export const installBundled = (assetPath: string): Promise<string> =>
  inTurn(async () => {
    const path = `bundled/${assetPath}`;
    if (!(await RNFS.exists(absolutePath(path)))) {
      await copyOut(assetPath, absolutePath(path)).catch(explainFullDisk);
    }
    return path;
  });
