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

export interface IncomingFeature {
  /** Valid WGS84 GeoJSON, or null where there is nothing to draw. */
  geometry: Geometry | null;
  /** Simplestyle keys and `icon` set the look. */
  properties: Attributes;
  /** Drawn in place of `geometry`, for a feature that moves or comes and goes. */
  appearances?: Appearance[];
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
