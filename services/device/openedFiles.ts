import {Linking, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {removeIfPresent} from './phone/disk';
import {takeFile} from './picker';
import {baseName} from './storageRules';
import type {OfferedFile} from './types';

/** Where iOS leaves its copy of an attachment. A file from Files stays where it is. */
const INBOX = `${RNFS.DocumentDirectoryPath}/Inbox/`;

const iosFile = (path: string): OfferedFile => ({
  name: baseName(path),
  take: async () => {
    try {
      const {size} = await RNFS.stat(path);
      return await takeFile(baseName(path), size, target =>
        RNFS.copyFile(path, target),
      );
    } finally {
      // The same folder may be spelt with /private before it.
      if (path.includes(INBOX)) {
        await removeIfPresent(path);
      }
    }
  },
});

/** MainActivity.kt adds what the provider says of the file. */
const androidFile = (url: string): OfferedFile => {
  const cut = url.lastIndexOf('#');
  const {name = 'Untitled', size = 0}: {name?: string; size?: number} =
    JSON.parse(decodeURIComponent(url.slice(cut + 1)));
  return {
    name,
    take: () =>
      takeFile(name, size, target => RNFS.copyFile(url.slice(0, cut), target)),
  };
};

/** On Android any app could name one of this app's own files by its path. */
const filesAt = (url?: string | null): OfferedFile[] => {
  if (Platform.OS === 'android') {
    return url?.startsWith('content://') ? [androidFile(url)] : [];
  }
  return url?.startsWith('file://')
    ? [iosFile(decodeURIComponent(url.slice('file://'.length)))]
    : [];
};

/** Gives each file that another app opens with this one, from the one that started it on. */
export const watchOpenedFiles = (
  onFile: (file: OfferedFile) => void,
): (() => void) => {
  const names = new Set<string>();
  const offer = (file: OfferedFile) => {
    names.add(file.name);
    onFile(file);
  };
  const opening = Linking.addEventListener('url', ({url}) =>
    filesAt(url).forEach(offer),
  );
  // A file that comes during start-up may show in any or all of the three.
  Promise.all([
    Linking.getInitialURL(),
    RNFS.readdir(INBOX).catch(() => []),
  ]).then(([url, left]) =>
    [...filesAt(url), ...left.map(name => iosFile(INBOX + name))].forEach(
      file => names.has(file.name) || offer(file),
    ),
  );
  return () => opening.remove();
};
