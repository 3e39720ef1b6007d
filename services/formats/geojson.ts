import type {Position} from 'geojson';
import type {ByteSource} from '../../models/bytes';
import type {FeatureExtras} from '../../models/layerDraft';
import {crsCode, WGS84} from '../crs/crsCode';
import {toWgs84} from '../crs/toWgs84';
import {decodeText} from '../text/decodeText';
import {featureLayer} from './drafts';
import {openJson} from './json/jsonCursor';
import type {JsonCursor} from './json/jsonCursor';
import {isRecord, recordOf, stringOf} from './json/values';
import type {JsonObject} from './json/values';
import type {FormatReader} from './types';

const TAIL_BYTES = 16 * 1024;
const ID_FIELDS = ['id', 'feature id'];
const DEFAULT_CRS = `EPSG:${WGS84}`;

const crsName = (member: unknown): string => {
  const {name, code, urn, href} = recordOf(recordOf(member).properties);
  const stated =
    typeof member === 'string'
      ? member
      : (name ?? code ?? urn ?? href ?? WGS84);
  const given = stringOf(stated) ?? JSON.stringify(stated);
  const known = /ESRI/i.test(given) ? null : crsCode(given);
  return known ? `EPSG:${known}` : given;
};

/** A `crs` that follows the features has to be known before they are read. */
const trailingCrs = async (file: ByteSource): Promise<unknown> => {
  const start = Math.max(0, file.size - TAIL_BYTES);
  const bytes = await file.read(start, TAIL_BYTES);
  try {
    const tail = decodeText(bytes);
    // This parses only if the member belongs to the root.
    return JSON.parse(`{${tail.slice(tail.lastIndexOf('"crs"'))}`).crs;
  } catch {
    return undefined;
  }
};

const asFeature = (item: unknown): JsonObject => {
  if (isRecord(item)) {
    // Esri JSON has a `geometry` too, beside `attributes`.
    if (item.type === 'Feature' || ('geometry' in item && !item.attributes)) {
      return item;
    }
    if (item.type && (item.coordinates || item.geometries)) {
      return {geometry: item};
    }
  }
  throw new Error('This JSON holds something other than GeoJSON features.');
};

/** Adds a feature's own id to its attributes, unless they hold it already. */
const showId = (
  id: unknown,
  properties: JsonObject,
): FeatureExtras | undefined => {
  if (id === undefined || id === null) {
    return undefined;
  }
  if (properties.id === id) {
    return {id};
  }
  const idField = ID_FIELDS.find(name => !(name in properties));
  if (idField) {
    properties[idField] = id;
  }
  return {id, idField};
};

/** The root is a collection, a list of features, a feature or a geometry. */
const walkRoot = async (
  json: JsonCursor,
  onItems: (items: unknown[]) => Promise<void>,
  onCrs: (member: unknown, isLate: boolean) => void,
): Promise<void> => {
  if ((await json.peek()) === '[') {
    return json.items(onItems);
  }
  const root: JsonObject = Object.create(null);
  let isCollection = false;
  await json.members(async key => {
    if (key === 'features' && (await json.peek()) === '[') {
      isCollection = true;
      await json.items(onItems);
    } else if (key === 'crs') {
      onCrs(await json.value(), isCollection);
    } else {
      root[key] = await json.value();
    }
  });
  if (!isCollection) {
    await onItems([root]);
  }
};

export const readGeoJson: FormatReader = async (file, {signal}) =>
  featureLayer(file, 'GeoJSON', signal, async (flow, {facts, notes}) => {
    const converters = new Map<string, (xy: Position) => Position>();
    facts.crs = crsName(await trailingCrs(file));

    const onItems = async (items: unknown[]) => {
      for (const item of items) {
        const feature = asFeature(item ?? {geometry: null});
        const ownCrs = feature.crs ?? recordOf(feature.geometry).crs;
        const crs = ownCrs ? crsName(ownCrs) : facts.crs;
        if (crs !== DEFAULT_CRS && !converters.has(crs)) {
          converters.set(crs, await toWgs84(crs, notes));
        }
        const properties = recordOf(feature.properties);
        const extras = showId(feature.id, properties);
        flow.add(feature.geometry, properties, converters.get(crs), extras);
      }
    };

    const onCrs = (member: unknown, isLate: boolean) => {
      if (isLate && crsName(member) !== facts.crs) {
        throw new Error('Move the "crs" of this file above its "features".');
      }
      facts.crs = crsName(member);
    };

    // Line-delimited GeoJSON has many roots.
    const json = openJson(file, flow.advance);
    while (await json.peek()) {
      await walkRoot(json, onItems, onCrs);
    }
  });
