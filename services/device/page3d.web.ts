import type {FileAccess3d} from '../../models/scene3d';
import {fileExists, fileUrl, listFolder} from './files.web';

export const pageUrl3d = (_localOrigin: string): string =>
  '/bundled/scene3d/index.html';

/** A browser's stored files have no address, so each gets a blob URL. */
export const fileAccess3d = async (
  _localOrigin: string,
  folders: string[],
): Promise<FileAccess3d> => {
  const urls: Record<string, string> = {};
  const visit = async (path: string): Promise<void> => {
    if (await fileExists(path)) {
      urls[path] = await fileUrl(path);
    } else {
      await Promise.all(
        (await listFolder(path)).map(name => visit(`${path}/${name}`)),
      );
    }
  };
  await Promise.all(folders.map(visit));
  return {root: `${location.origin}/stored/`, urls};
};
