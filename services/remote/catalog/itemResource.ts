import type {Resource} from '../../../models/catalog';
import type {ServiceSettings, ServiceType} from '../../../models/serviceType';
import {withPath, withQuery, type Query} from '../../../utils/url';
import {
  listOf,
  numbersOf,
  recordOf,
  stringOf,
  type JsonObject,
} from '../../formats/json/values';
import {extentOf} from '../../geometry/extent';
import {isWebAddress} from '../../layers/isRemote';
import {fileNameFor} from '../fileName';
import {splitNames} from '../offer';

/** Each file type, with the keys that may hold its data in the catalog itself. */
const FILES = new Map([
  ['geojson', ['geoJsonData', 'geoJsonString', 'data']],
  ['czml', ['czmlData', 'czmlString', 'data']],
  ['csv', ['csvString', 'data']],
  ['kml', ['kmlString', 'data']],
  ['gpx', ['gpxString', 'data']],
  ['kmz', []],
  ['shp', []],
]);

const SERVICES = new Map<string, ServiceType>([
  ['wms', 'wms'],
  ['wmts', 'wmts'],
  ['wfs', 'wfs'],
  ['wcs', 'wcs'],
  ['esri-mapServer', 'esriMap'],
  ['esri-featureServer', 'esriFeature'],
  ['esri-imageServer', 'esriImage'],
  ['url-template-imagery', 'xyzRaster'],
  ['url-template', 'xyzRaster'],
  ['open-street-map', 'xyzRaster'],
  ['mvt', 'xyzVector'],
  ['3d-tiles', 'tiles3d'],
  ['gltf', 'model3d'],
]);

export const urlOf = (node: JsonObject): string =>
  (stringOf(node.url) ?? '').trim().replace(/^\/\//, 'https://');

/** Why a node's URL is of no use, if it is not. */
export const urlFault = (url: string): string | undefined => {
  if (!url) {
    return 'The catalog gives no address for it.';
  }
  return isWebAddress(url)
    ? undefined
    : `Its address, ${url.slice(0, 100)}, is not a full web address.`;
};

const asText = (value: unknown): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

const serviceUrl = (type: string, node: JsonObject): string => {
  const url = urlOf(node);
  if (type === 'open-street-map' && !url.includes('{z}')) {
    return withPath(
      url,
      `{z}/{x}/{y}.${stringOf(node.fileExtension) ?? 'png'}`,
    );
  }
  const {styles, style, where, token} = node;
  const own = {styles, where, token, ...(type === 'wmts' && {style})};
  const pairs = [
    ...Object.entries(own).filter(([, value]) => stringOf(value)),
    ...Object.entries(recordOf(node.parameters)),
  ];
  const query: Query = Object.fromEntries(
    pairs.map(([name, value]) => [name, asText(value)]),
  );
  return pairs.length > 0 ? withQuery(url, query) : url;
};

const settingsOf = (node: JsonObject): ServiceSettings => {
  const named = [node.layers ?? node.typeNames ?? node.layer ?? []].flat();
  const layers = named.map(asText).flatMap(list => splitNames(list));
  const hosts = [...(stringOf(node.subdomains) ?? listOf(node.subdomains))];
  const {longitude, latitude, height = 0} = recordOf(node.origin);
  const [lon, lat, heightM] = numbersOf([longitude, latitude, height]);
  const [scale] = numbersOf([node.scale]);
  const {west, south, east, north} = recordOf(node.rectangle);
  const extent = extentOf(
    numbersOf(
      Array.isArray(node.rectangle)
        ? node.rectangle
        : [west, south, east, north],
    ),
  );
  return {
    ...(extent && {extent}),
    ...(layers.length > 0 && {layers}),
    ...(hosts.length > 0 && {subdomains: hosts.map(asText)}),
    ...(Math.abs(lon) <= 180 &&
      Math.abs(lat) <= 90 && {origin: {lon, lat, heightM}}),
    ...(scale > 0 && {scale}),
  };
};

/** What a catalog item opens, or the reason why it opens nothing. */
export const itemResource = (
  type: string,
  name: string,
  node: JsonObject,
): Resource | string => {
  const url = urlOf(node);
  const service = SERVICES.get(type);
  if (service) {
    return (
      urlFault(url) ?? {
        type: 'service',
        service,
        url: serviceUrl(type, node),
        ...settingsOf(node),
      }
    );
  }
  const dataKeys = FILES.get(type);
  if (!dataKeys) {
    return type
      ? `The type "${node.type}" is not supported.`
      : 'The catalog gives no type for it.';
  }
  const data = dataKeys.map(key => node[key]).find(Boolean);
  return data
    ? {type: 'inline', text: asText(data), fileName: fileNameFor(name, type)}
    : (urlFault(url) ?? {
        type: 'download',
        url,
        fileName: fileNameFor(name, type, url),
      });
};
