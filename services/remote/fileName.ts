import {fileNameOf} from '../../utils/url';

const MAX_NAME_LENGTH = 100;

/** Named for the dataset, since a layer takes its file's name. */
export const fileNameFor = (
  title: string,
  ending: string,
  url = '',
): string => {
  // Catalogs and portals name a format whether or not it comes zipped.
  const actual = /\.(km[lz]|zip)$/i.exec(fileNameOf(url))?.[1].toLowerCase();
  const name = title.replace(/[/\\]/g, '-').slice(0, MAX_NAME_LENGTH);
  return `${name}.${actual ?? (ending === 'shp' ? 'zip' : ending)}`;
};
