import type {Extent} from './geo';
import type {LayerFacts} from './layer';
import type {Snapshot} from './snapshot';

export const MAX_ZIP_BATCH = 50;

export interface Place {
  name: string;
  lat: number;
  lon: number;
  bbox: Extent;
}

export type ConversionStatus =
  'uploading' | 'queued' | 'converting' | 'done' | 'failed';

export interface ConversionProgress {
  /** Null until the upload has ended. */
  id: string | null;
  status: ConversionStatus;
  /** From 0 to 1. */
  uploaded: number;
}

/** What the upload was, before it became WGS84 GeoJSON. */
export type ConversionOrigin = Pick<LayerFacts, 'format' | 'crs'>;

/** The reply to `GET /convert/:id`. */
export interface ConversionReport {
  status: ConversionStatus;
  /** Where the GeoJSON is, once the job is done. */
  url: string | null;
  error: string | null;
  /** Whatever was skipped or assumed. */
  notes: string[];
  origin: ConversionOrigin | null;
}

export interface ShareLink {
  id: string;
  url: string;
  /** Only its maker gets this. Null for a link from before there were keys. */
  deleteKey: string | null;
}

export interface ShareRecord extends ShareLink {
  createdAt: string;
  snapshot: Snapshot;
}
