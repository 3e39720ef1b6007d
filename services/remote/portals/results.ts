import type {PortalResult, Resource} from '../../../models/catalog';
import type {ServiceType} from '../../../models/serviceType';
import {fileNameOf, queryValue} from '../../../utils/url';
import {isWebAddress} from '../../layers/isRemote';
import {SERVICE_TYPES} from '../describeService';
import {fileNameFor} from '../fileName';

export interface Link {
  url: string;
  /** Free text: "wms", "OGC:WMS-1.1.1-http-get-map", "text/csv". */
  format: string;
  layer?: string;
}

export const UNTITLED = 'Untitled';

const FILE_FORMATS = ['GeoJSON', 'KMZ', 'KML', 'GPX', 'CZML', 'CSV'];
const OGC_TYPES: ServiceType[] = ['wms', 'wmts', 'wfs', 'wcs'];
const ARCGIS_TYPES: [RegExp, ServiceType][] = [
  [/\/MapServer(\/\d+)?\/?(\?|$)/, 'esriMap'],
  [/\/FeatureServer(\/\d+)?\/?(\?|$)/, 'esriFeature'],
  [/\/ImageServer\/?(\?|$)/, 'esriImage'],
];
// Formats that say what a link is, where its URL could suggest otherwise.
const OTHER_FORMAT = /zip|html|pdf|shp|shape|xls|png|jpe?g|gif/i;

/** What a portal's link opens, with the name of its format; null if nothing. */
export const linkResource = (
  {url, format, layer}: Link,
  title: string,
): {format: string; resource: Resource} | null => {
  if (
    !isWebAddress(url) ||
    OTHER_FORMAT.test(format) ||
    /\.zip$/i.test(fileNameOf(url))
  ) {
    return null;
  }
  const arcgis =
    url.includes('/rest/') && ARCGIS_TYPES.find(([path]) => path.test(url));
  const hints = [
    format,
    queryValue(url, 'service'),
    fileNameOf(url).split('.').pop(),
  ];
  for (const hint of hints) {
    const words = (hint ?? '')
      .toLowerCase()
      .replace('geo+json', 'geojson')
      .split(/[^a-z]+/);
    const type = arcgis
      ? arcgis[1]
      : OGC_TYPES.find(each => words.includes(each));
    const service = SERVICE_TYPES.find(each => each.type === type);
    if (service) {
      const layers = layer ? [layer] : undefined;
      return {
        format: service.label,
        resource: {type: 'service', service: service.type, url, layers},
      };
    }
    const file = FILE_FORMATS.find(each => words.includes(each.toLowerCase()));
    if (file) {
      const fileName = fileNameFor(title, file.toLowerCase(), url);
      return {format: file, resource: {type: 'download', url, fileName}};
    }
  }
  return null;
};

/** For a dataset none of whose links opens. */
export const nothingToAdd = (
  formats: string[],
): Pick<PortalResult, 'format' | 'resource' | 'unavailable'> => ({
  format: [...new Set(formats.filter(Boolean))].join(', '),
  resource: null,
  unavailable: 'It has no file or service that this app opens.',
});

/** For portals that count from 0. They may send fewer than were asked for. */
export const nextOffset = (
  start: number | null,
  received: number,
  total: number,
): number | null => {
  const next = (start ?? 0) + received;
  return received > 0 && next < total ? next : null;
};
