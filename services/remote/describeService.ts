import type {RequestContext, ServiceOffer} from '../../models/service';
import type {ServiceSettings, ServiceType} from '../../models/serviceType';
import type {Describe} from './offer';

interface ServiceKind {
  label: string;
  example: string;
  load(): Promise<Describe>;
}

const KINDS: Record<ServiceType, ServiceKind> = {
  wms: {
    label: 'WMS',
    example: 'https://example.com/geoserver/wms',
    load: async () => (await import('./wms/describeWms')).describeWms,
  },
  wmts: {
    label: 'WMTS',
    example: 'https://example.com/wmts/1.0.0/WMTSCapabilities.xml',
    load: async () => (await import('./wmts/describeWmts')).describeWmts,
  },
  wfs: {
    label: 'WFS',
    example: 'https://example.com/geoserver/wfs',
    load: async () => (await import('./wfs/describeWfs')).describeWfs,
  },
  wcs: {
    label: 'WCS',
    example: 'https://example.com/geoserver/wcs',
    load: async () => (await import('./wcs/describeWcs')).describeWcs,
  },
  esriMap: {
    label: 'ArcGIS map',
    example: 'https://example.com/arcgis/rest/services/Name/MapServer',
    load: async () => (await import('./arcgis/describeMap')).describeMap,
  },
  esriFeature: {
    label: 'ArcGIS feature',
    example: 'https://example.com/arcgis/rest/services/Name/FeatureServer',
    load: async () =>
      (await import('./arcgis/describeFeatures')).describeFeatures,
  },
  esriImage: {
    label: 'ArcGIS image',
    example: 'https://example.com/arcgis/rest/services/Name/ImageServer',
    load: async () => (await import('./arcgis/describeImage')).describeImage,
  },
  xyzRaster: {
    label: 'XYZ raster',
    example: 'https://example.com/tiles/{z}/{x}/{y}.png',
    load: async () => (await import('./xyz/describeXyz')).describeXyzRaster,
  },
  xyzVector: {
    label: 'XYZ vector',
    example: 'https://example.com/tiles/{z}/{x}/{y}.pbf',
    load: async () => (await import('./xyz/describeXyz')).describeXyzVector,
  },
  tiles3d: {
    label: '3D Tiles',
    example: 'https://example.com/city/tileset.json',
    load: async () => (await import('./describe3d')).describeTileset,
  },
  model3d: {
    label: '3D model',
    example: 'https://example.com/models/tower.glb',
    load: async () => (await import('./describe3d')).describeModel,
  },
};

export const SERVICE_TYPES = (Object.keys(KINDS) as ServiceType[]).map(
  type => ({type, label: KINDS[type].label, example: KINDS[type].example}),
);

/** People paste addresses with spaces in and around them, and with no scheme. */
const tidyUrl = (typed: string): string =>
  typed
    .trim()
    .replace(/^https?:/i, scheme => scheme.toLowerCase())
    .replace(/^(\/\/)?(?=[\w{}-]+\.[\w.{}-]+(:\d+)?([/?]|$))/, 'https://')
    .replace(/^https?:.*/, url => url.replaceAll(' ', '%20'));

export const describeService = async (
  type: ServiceType,
  url: string,
  context: RequestContext,
  settings: ServiceSettings = {},
): Promise<ServiceOffer> =>
  (await KINDS[type].load())(tidyUrl(url), context, settings);
