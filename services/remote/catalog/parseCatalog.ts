import JSON5 from 'json5';
import type {Catalog, CatalogEntry, Portal} from '../../../models/catalog';
import {messageOf} from '../../../utils/errors';
import {
  listOf,
  recordOf,
  stringOf,
  type JsonObject,
} from '../../formats/json/values';
import {assertNesting} from '../../../utils/limits';
import {htmlToText} from '../../../utils/htmlToText';
import {ckanFilter} from './ckanFilter';
import {itemResource, urlFault, urlOf} from './itemResource';

const MAX_CATALOG_MB = 10;
const PORTAL_TYPES: Portal['type'][] = ['ckan', 'csw', 'socrata'];

const parseJson5 = (text: string): unknown => {
  try {
    // Most catalogs are strict JSON, which the engine reads far faster.
    return JSON.parse(text);
  } catch {
    try {
      return JSON5.parse(text);
    } catch (error) {
      throw new Error(
        `The catalog is not JSON: ${messageOf(error).replace('JSON5: ', '')}.`,
      );
    }
  }
};

/** `path` holds the positions from the root down, and makes the entry's id. */
const entryOf = (
  value: unknown,
  inherited: JsonObject,
  path: number[],
): CatalogEntry => {
  assertNesting(path.length);
  const own = recordOf(value);
  const about = {
    id: path.join('.'),
    name:
      stringOf(own.name) ?? stringOf(own.id) ?? stringOf(value) ?? 'Unnamed',
    description: htmlToText(stringOf(own.description) ?? '') || undefined,
  };
  const members = own.members ?? own.items;
  if (own.type === 'group' || (!own.type && members)) {
    const passed = {...inherited, ...recordOf(own.itemProperties)};
    const children = listOf(members).map((member, index) =>
      entryOf(member, passed, [...path, index]),
    );
    return {...about, type: 'group', children};
  }

  const node = {...inherited, ...own};
  // A whole service opens as one of its layers does, with none checked.
  const type = (stringOf(node.type) ?? '').replace(
    /-(group|getCapabilities)$/,
    '',
  );
  const portalType = PORTAL_TYPES.find(each => each === type);
  if (portalType) {
    const url = urlOf(node);
    const filter = type === 'ckan' ? ckanFilter(node.filterQuery) : undefined;
    const portal = {type: portalType, url, filter};
    return {...about, type: 'portal', portal, unavailable: urlFault(url)};
  }
  const resource = itemResource(type, about.name, node);
  return typeof resource === 'string'
    ? {...about, type: 'item', resource: null, unavailable: resource}
    : {...about, type: 'item', resource};
};

const allEntries = (entries: CatalogEntry[]): CatalogEntry[] =>
  entries.flatMap(entry =>
    entry.type === 'group' ? [entry, ...allEntries(entry.children)] : entry,
  );

/** Groups count too. */
export const countEntries = (entries: CatalogEntry[]): number =>
  allEntries(entries).length;

/** Reads a TerriaJS init file of version 7 or 8. */
export const parseCatalog = (
  text: string,
  name: string,
): Omit<Catalog, 'id'> => {
  if (text.length > MAX_CATALOG_MB * 1024 * 1024) {
    throw new Error(`A catalog can be at most ${MAX_CATALOG_MB} MB.`);
  }
  const {catalog} = recordOf(parseJson5(text));
  if (!Array.isArray(catalog)) {
    throw new Error('This is not a catalog: it has no "catalog" list.');
  }
  const entries = catalog.map((node, index) => entryOf(node, {}, [index]));
  const portals = allEntries(entries).flatMap(entry =>
    entry.type === 'portal' ? entry.portal : [],
  );
  return {name, entries, portals};
};
