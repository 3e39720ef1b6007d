import type {Feature, FeatureCollection} from 'geojson';
import type {Extent} from './geo';

export type Expression = unknown[];

/** A style-spec layer, less its source. */
export interface SceneLayer {
  id: string;
  type: 'background' | 'raster' | 'fill' | 'line' | 'circle' | 'symbol';
  'source-layer'?: string;
  minzoom?: number;
  maxzoom?: number;
  filter?: Expression;
  layout?: Record<string, unknown>;
  paint: Record<string, unknown>;
}

export interface GeoJsonSource {
  type: 'geojson';
  data: FeatureCollection | string;
  tolerance?: number;
  maxzoom?: number;
  buffer?: number;
}

export interface TileSource {
  type: 'raster' | 'vector';
  tiles: string[];
  scheme: 'xyz' | 'tms';
  minzoom: number;
  maxzoom: number;
  tileSize?: number;
  bounds?: Extent;
}

/**
 * A style-spec source with its layers. While the id stays the same, only inline
 * data, filters and paint may change: the phone map reads the rest just once.
 */
export interface SceneEntry {
  id: string;
  /** Set where a tap can hit features of one of the user's layers. */
  layerId?: string;
  source: GeoJsonSource | TileSource;
  layers: SceneLayer[];
  /** Icon URLs by name. */
  images?: Record<string, string>;
}

/** Bottom first. */
export type Scene = SceneEntry[];

export interface SceneHit {
  layerId: string;
  /** As drawn: clipped to a tile, and simplified. */
  feature: Feature;
}
