import type {Position} from 'geojson';
import type {
  Attributes,
  FeatureSink,
  IncomingFeature,
} from '../../models/layerDraft';
import {throwIfCancelled} from '../../utils/errors';
import {createPacer} from '../../utils/pacer';
import {checkGeometry} from './geometry';
import {stringOf} from './json/values';
import {createOmissions} from './omissions';
import type {Omissions} from './omissions';
import type {Signal} from './types';

const BATCH_BYTES = 256 * 1024;
const BAD_COORDINATES =
  'Features are listed but not drawn where their coordinates are no valid longitude and latitude';

/** Await the result between steps: it yields, and rejects once cancelled. */
export const createCheckpoint = (signal: Signal): (() => Promise<void>) => {
  const pace = createPacer();
  return async () => {
    await pace();
    throwIfCancelled(signal);
  };
};

export interface FeatureFlow {
  /** Takes a feature whose geometry is known to be valid. */
  push(feature: IncomingFeature): void;
  /** Takes any geometry; a bad one is noted and its attributes are kept. */
  add(
    geometry: unknown,
    properties: Attributes,
    toLonLat?: (xy: Position) => Position,
  ): void;
  omit: Omissions['add'];
  /** Call often: yields, and hands a batch on once there is enough. */
  advance(progress: number): Promise<void>;
  /** Hands the rest on, and gives the notes. */
  finish(): Promise<string[]>;
}

/** Carries a reader's features to the sink, in batches. */
export const createFeatureFlow = (
  sink: FeatureSink,
  signal: Signal,
  totalBytes: number,
): FeatureFlow => {
  const checkpoint = createCheckpoint(signal);
  const omissions = createOmissions();
  let batch: IncomingFeature[] = [];
  let sentCount = 0;
  let sentProgress = 0;

  const send = async (progress: number) => {
    const full = batch;
    batch = [];
    sentCount += full.length;
    sentProgress = progress;
    if (full.length > 0) {
      await sink(full, progress);
    }
  };

  return {
    push: feature => batch.push(feature),
    add: (value, properties, toLonLat) => {
      const geometry = checkGeometry(value, toLonLat);
      batch.push({geometry: geometry === 'bad' ? null : geometry, properties});
      if (geometry === 'bad') {
        omissions.add(
          BAD_COORDINATES,
          stringOf(properties.name) ?? `feature ${sentCount + batch.length}`,
        );
      }
    },
    omit: omissions.add,
    advance: async progress => {
      if ((progress - sentProgress) * totalBytes >= BATCH_BYTES) {
        await send(progress);
      }
      await checkpoint();
    },
    finish: async () => {
      await checkpoint();
      await send(1);
      return omissions.toNotes();
    },
  };
};
