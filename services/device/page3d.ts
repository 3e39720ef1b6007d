import type {FileAccess3d} from '../../models/scene3d';

export const pageUrl3d = (localOrigin: string): string =>
  `${localOrigin}/assets/scene3d/index.html`;

export const fileAccess3d = async (
  localOrigin: string,
  _folders: string[],
): Promise<FileAccess3d> => ({
  root: `${localOrigin}/files/`,
});
