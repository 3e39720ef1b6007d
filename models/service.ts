import type {LayerDraft} from './layerDraft';

export type ServiceType =
  | 'wms'
  | 'wmts'
  | 'wfs'
  | 'wcs'
  | 'esriMap'
  | 'esriFeature'
  | 'esriImage'
  | 'xyzRaster'
  | 'xyzVector'
  | 'tiles3d'
  | 'model3d';

export interface RequestContext {
  signal: AbortSignal;
  /** Asked before an http:// URL is requested or stored. A no cancels the work. */
  allowHttp(host: string): Promise<boolean>;
}

export interface Sublayer {
  name: string;
  title: string;
  /** Why it cannot be added. */
  unavailable?: string;
}

export interface ServiceOffer {
  title: string;
  abstract?: string;
  /** Empty where there is nothing to choose: call `toDrafts([])` at once. */
  sublayers: Sublayer[];
  preselected: string[];
  toDrafts(names: string[], context: RequestContext): Promise<LayerDraft[]>;
}

/** What a catalog entry may say of a service, beyond its URL. */
export interface ServiceSettings {
  layers?: string[];
  /** Values for the `{s}` of a tile template. */
  subdomains?: string[];
  /** Where a 3D model stands. */
  origin?: {lon: number; lat: number; heightM: number};
  scale?: number;
}
