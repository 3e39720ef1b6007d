import type {PortalResult, Resource} from '../../../models/catalog';
import type {ServiceType} from '../../../models/serviceType';
import {fileNameOf, queryValue} from '../../../utils/url';
import {isWebAddress} from '../../layers/isRemote';
import {SERVICE_TYPES} from '../describeService';
import {fileNameFor} from '../fileName';
import {splitNames} from '../offer';

export interface Link {
  url: string;
  /** Free text: "wms", "OGC:WMS-1.1.1-http-get-map", "text/csv". */
  format: string;
  layer?: string;
}

export const UNTITLED = 'Untitled';

/** Each format's file ending, then the other words by which portals know it. */
const FILE_FORMATS = Object.entries({
  GeoJSON: ['geojson'],
  KMZ: ['kmz'],
  KML: ['kml'],
  GPX: ['gpx'],
  CZML: ['czml'],
  CSV: ['csv'],
  GeoPackage: ['gpkg', 'geopackage'],
  MBTiles: ['mbtiles'],
  Shapefile: ['shp', 'shape', 'shapefile', 'shapefiles'],
});
/** These may hold a map or anything else. Only their content tells. */
export const VAGUE_FORMATS = ['JSON', 'ZIP'];
const OGC_TYPES: ServiceType[] = ['wms', 'wmts', 'wfs', 'wcs'];
const ARCGIS_TYPES: [RegExp, ServiceType][] = [
  [/\/MapServer(\/\d+)?\/?(\?|$)/, 'esriMap'],
  [/\/FeatureServer(\/\d+)?\/?(\?|$)/, 'esriFeature'],
  [/\/ImageServer\/?(\?|$)/, 'esriImage'],
];
// Formats that say what a link is, where its URL could suggest otherwise.
const OTHER_FORMAT = /html|pdf|xls|png|jpe?g|gif|tiff?\b/i;

/** What a portal's link opens, with the name of its format; null if nothing. */
export const linkResource = (
  {url, format, layer}: Link,
  title: string,
): {format: string; resource: Resource} | null => {
  const ending = fileNameOf(url).toLowerCase().split('.').pop();
  // A .shp by itself has neither its attributes nor its CRS.
  if (!isWebAddress(url) || OTHER_FORMAT.test(format) || ending === 'shp') {
    return null;
  }
  const download = (name: string, usual: string) => ({
    format: name,
    resource: {
      type: 'download' as const,
      url,
      fileName: fileNameFor(title, usual, url),
    },
  });
  const arcgis =
    url.includes('/rest/') && ARCGIS_TYPES.find(([path]) => path.test(url));
  const hints = [format, queryValue(url, 'service'), ending].map((hint = '') =>
    hint
      .toLowerCase()
      .replace('geo+json', 'geojson')
      .split(/[^a-z]+/),
  );
  for (const words of hints) {
    const type = arcgis
      ? arcgis[1]
      : OGC_TYPES.find(each => words.includes(each));
    const service = SERVICE_TYPES.find(each => each.type === type);
    if (service) {
      const layers = layer ? splitNames(layer) : undefined;
      return {
        format: service.label,
        resource: {type: 'service', service: service.type, url, layers},
      };
    }
    const file = FILE_FORMATS.find(([, names]) =>
      names.some(name => words.includes(name)),
    );
    if (file) {
      return download(file[0], file[1][0]);
    }
  }
  const vague = VAGUE_FORMATS.find(name =>
    hints.flat().includes(name.toLowerCase()),
  );
  return vague ? download(vague, vague.toLowerCase()) : null;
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
