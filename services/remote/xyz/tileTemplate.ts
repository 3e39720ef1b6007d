import type {TileAddress} from '../../../models/geo';
import type {TemplateTiles} from './templateUrl';

export interface TileTemplate {
  tiles: TemplateTiles;
  /** The tile whose address was given, or else 0/0/0. */
  start: TileAddress;
}

const ONE_TILE = /\/(\d{1,2})\/(\d+)\/(\d+)(?=(@\dx)?(\.[\w.]+)?(\?|$))/;
const HOSTS = /\{(?:s|subdomain|switch:([^}]+)|(\w)-(\w))\}/i;
const FLIPPED_ROW = /\{(-y|reverseY)\}/i;
const SEQUENCE = '0123456789abcdefghijklmnopqrstuvwxyz';

const onEachHost = (template: string, subdomains: string[]): string[] => {
  const [placeholder, list, first, last] = HOSTS.exec(template) ?? [];
  if (!placeholder) {
    return [template];
  }
  const range = SEQUENCE.slice(
    SEQUENCE.indexOf(first),
    SEQUENCE.indexOf(last) + 1,
  );
  const names = list?.split(',') ?? (range ? [...range] : subdomains);
  return names.map(name => template.replace(placeholder, () => name));
};

/**
 * Reads the spellings of Leaflet, OpenLayers, QGIS, JOSM and Cesium, and the
 * address of one tile. Null for a URL that is neither.
 */
export const tileTemplate = (
  url: string,
  subdomains = ['a', 'b', 'c'],
): TileTemplate | null => {
  // ArcGIS puts the row before the column.
  const isRowFirst = /Server\/tile\//i.test(url);
  const [z = 0, a = 0, b = 0] =
    ONE_TILE.exec(url)?.slice(1, 4).map(Number) ?? [];
  const spelled = url
    .replace(ONE_TILE, isRowFirst ? '/{z}/{y}/{x}' : '/{z}/{x}/{y}')
    .replace(/%7B([\w-]+)%7D/gi, '{$1}');
  const template = spelled
    .replace(
      /\$?\{(z|x|y|zoom)\}/gi,
      (_all, name) => `{${name[0].toLowerCase()}}`,
    )
    .replace(FLIPPED_ROW, '{y}')
    .replace(/\{(r|ratio)\}/g, '');
  if (!template.includes('{')) {
    return null;
  }
  const templates = onEachHost(template, subdomains);
  const unknown = /\{(?![zxy]\})[^{}]*\}/.exec(templates[0])?.[0];
  if (
    unknown ||
    !['{z}', '{x}', '{y}'].every(part => template.includes(part))
  ) {
    throw new Error(
      `A tile address needs {z}, {x} and {y}${unknown ? `, and a value in place of ${unknown}` : ''}.`,
    );
  }
  return {
    tiles: {
      via: 'template',
      templates,
      scheme: FLIPPED_ROW.test(spelled) ? 'tms' : 'xyz',
    },
    start: isRowFirst ? {z, x: b, y: a} : {z, x: a, y: b},
  };
};
