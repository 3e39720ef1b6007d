import type {Extent} from './geo';
import type {Viewpoint} from './mapState';

export type MapCentre = Pick<Viewpoint, 'lon' | 'lat' | 'zoom'>;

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

/** What a catalog entry may say of a service, beyond its URL. */
export interface ServiceSettings {
  layers?: string[];
  /** Values for the `{s}` of a tile template. */
  subdomains?: string[];
  /** Where the tiles of a template lie. */
  extent?: Extent;
  /** Where a 3D model stands. */
  origin?: {lon: number; lat: number; heightM: number};
  scale?: number;
}
