import type {Resource} from './catalog';
import type {CsvChoice} from './csvMapping';
import type {Extent, LonLat, TileAddress} from './geo';
import type {GeoPackageGrid, GeoPackageLevel} from './geoPackage';
import type {DateOrder, TimeSpan, TimeStep, TimeUnit} from './time';
import type {TileRecipe} from './tileRecipe';

export type LayerKind =
  | 'file'
  | 'esri'
  | 'wms'
  | 'wfs'
  | 'wcs'
  | 'wmts'
  | 'xyzRaster'
  | 'xyzVector'
  | 'mbtiles'
  | 'gpkg'
  | 'czml'
  | 'model3d'
  | 'tiles3d'
  | 'measurement';

export type LayerStatus = 'loading' | 'ready' | 'error' | 'offlineUnavailable';

export interface LegendItem {
  label: string;
  color?: string;
  /** An https, confirmed http or data URL. */
  imageUrl?: string;
}

export interface LayerStyle {
  color: string;
  legend: LegendItem[];
}

export interface TimeReading {
  /** Absent where the spelling leaves no doubt, as in ISO 8601. */
  order?: DateOrder | 'ambiguous';
  unit?: TimeUnit;
  /** The field that ends the span which this one starts. */
  endField?: string;
}

export interface Field {
  name: string;
  type: 'number' | 'text';
  /** Present where the values read as times. */
  time?: TimeReading;
}

/** What the Metadata screen shows. */
export interface LayerFacts {
  /** In the user's words: "GeoJSON", "WMS 1.3.0". */
  format: string;
  crs: string;
  abstract?: string;
  credit?: string;
  fields: Field[];
  /** Whatever was skipped or cut short while reading. */
  notes: string[];
}

/** A `path` is relative to the layer's folder. */
export type TileOrigin =
  | {via: 'template'; templates: string[]; scheme: 'xyz' | 'tms'}
  | {via: 'service'; recipe: TileRecipe}
  | {via: 'mbtiles'; path: string}
  | {via: 'gpkg'; path: string; table: string; levels: GeoPackageLevel[]}
  | {via: 'gpkg'; path: string; table: string; grid: GeoPackageGrid};

interface Tiled {
  tiles: TileOrigin;
  minZoom: number;
  maxZoom: number;
  /** A tile that was there when the layer was added. */
  knownTile?: TileAddress;
  /** Coarse levels cover more than the extent, which is that of the finest. */
  hasSurroundings?: boolean;
}

export interface RasterContent extends Tiled {
  type: 'raster';
  tileSize: number;
}

export interface VectorTileContent extends Tiled {
  type: 'vectorTiles';
  sourceLayers: string[];
}

export type TiledContent = RasterContent | VectorTileContent;

/** An http(s) URL, or a path in the layer's folder. */
export type ContentAddress = string;

export interface FeatureContent {
  type: 'features';
  /** Set for a large layer, which reaches the map as tiles cut from these. */
  bundles?: 'wanted' | 'made';
  /** Keyed by the value of a feature's `icon` property; sizes are pixels. */
  icons?: Record<string, {path: string; width: number; height: number}>;
  /** The CZML document that draws these features in 3D. */
  czml?: ContentAddress;
}

export interface ModelContent {
  type: 'model';
  address: ContentAddress;
  /** Null only in a draft, until the user places the model. */
  position: LonLat | null;
  heightM: number;
  scale: number;
}

export interface TilesetContent {
  type: 'tileset';
  address: ContentAddress;
}

/** All that drawing needs to know of a layer, whatever its kind. */
export type LayerContent =
  | FeatureContent
  | RasterContent
  | VectorTileContent
  | ModelContent
  | TilesetContent
  | {type: 'measurement'};

export interface LayerTiming {
  /** Null until the drawn features carry the times of `timeField`. */
  range: TimeSpan | null;
  step: TimeStep;
}

/** How someone who opens a shared view downloads the features for themselves. */
export interface LayerReload {
  resource: Resource;
  sublayer?: string;
  csv?: CsvChoice;
}

export interface Layer {
  id: string;
  name: string;
  kind: LayerKind;
  /** A file's name or a URL. */
  source: string;
  order: number;
  visible: boolean;
  opacity: number;
  style: LayerStyle;
  timeField: string | null;
  extent: Extent | null;
  featureCount: number | null;
  status: LayerStatus;
  error: string | null;
  createdAt: string;
  content: LayerContent;
  facts: LayerFacts;
  timing: LayerTiming;
  /** Goes up whenever the map must load the layer's content afresh. */
  revision: number;
  reload?: LayerReload;
  /** Named after the layer, unless tile tables of one file share a folder. */
  folder?: string | null;
}
