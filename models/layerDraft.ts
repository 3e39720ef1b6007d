import type {Geometry} from 'geojson';
import type {ByteSource} from './bytes';
import type {Extent} from './geo';
import type {
  LayerContent,
  LayerFacts,
  LayerKind,
  LayerTiming,
  LegendItem,
} from './layer';
import type {Appearance, TimeSpan} from './time';

export type Attributes = Record<string, unknown>;

/** What is known of a feature besides the attributes that its file gave it. */
export interface FeatureExtras {
  /** A GeoJSON feature's own id, and the attribute that was added to show it. */
  id?: unknown;
  idField?: string;
  /** For a row joined to a region: the featureId of the region's first row, which alone stores the shape. */
  regionRow?: number;
  /** The colour of the row's own value. */
  shade?: string;
  /** On the first of a region's several rows: their colour together, and what a tap says of them. */
  regionShade?: string;
  remark?: string;
}

export interface IncomingFeature {
  /** Valid WGS84 GeoJSON, or null where there is nothing to draw. */
  geometry: Geometry | null;
  /** Simplestyle keys and `icon` set the look. */
  properties: Attributes;
  /** Drawn in place of `geometry`, for a feature that moves or comes and goes. */
  appearances?: Appearance[];
  extras?: FeatureExtras;
}

/** `progress` runs from 0 to 1, where it is known. Rejects to stop the reader. */
export type FeatureSink = (
  batch: IncomingFeature[],
  progress?: number,
) => Promise<void>;

/**
 * What every file format and service gives: a layer that is not stored yet.
 * `readFeatures` may add to the other members, so read them after it ends.
 */
export interface LayerDraft {
  name: string;
  kind: LayerKind;
  source: string;
  content: LayerContent;
  facts: Omit<LayerFacts, 'fields' | 'notes'>;
  notes: string[];
  /** For content without features; the features give their own. */
  extent?: Extent;
  legend?: LegendItem[];
  /** Both are set where features carry `appearances`: as the file states it, and for the slider. */
  timeRange?: TimeSpan;
  timing?: LayerTiming;
  /** Copied into the layer's folder, keyed by their path there. */
  files?: Map<string, ByteSource>;
  readFeatures?(sink: FeatureSink): Promise<void>;
}
