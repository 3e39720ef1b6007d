import {fileNameOf} from '../../utils/url';

const MAX_NAME_LENGTH = 100;

/** Named for the dataset, since a layer takes its file's name. */
export const fileNameFor = (
  title: string,
  ending: string,
  url = '',
): string => {
  // Catalogs and portals say "KML" of both.
  const actual =
    /^km[lz]$/.test(ending) && /\.(km[lz])$/i.exec(fileNameOf(url));
  const name = title.replace(/[/\\]/g, '-').slice(0, MAX_NAME_LENGTH);
  return `${name}.${actual ? actual[1].toLowerCase() : ending}`;
};
