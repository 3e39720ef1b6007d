import type {Position} from 'geojson';
import type {
  Attributes,
  FeatureExtras,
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

/** Small batches die young, which makes collecting them cheap. */
const BATCH_BYTES = 48 * 1024;
/** A few bytes of CZML can make an entity follow a long track. */
const BATCH_APPEARANCES = 10_000;
const BAD_COORDINATES =
  'Features are listed but not drawn where their coordinates are not a valid longitude and latitude';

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
    extras?: FeatureExtras,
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
  let appearances = 0;
  let sentCount = 0;
  let sentProgress = 0;

  const send = async (progress: number) => {
    const full = batch;
    batch = [];
    appearances = 0;
    sentCount += full.length;
    sentProgress = Math.max(sentProgress, progress);
    if (full.length > 0) {
      await sink(full, sentProgress);
    }
  };

  return {
    push: feature => {
      batch.push(feature);
      appearances += feature.appearances?.length ?? 0;
    },
    add: (value, properties, toLonLat, extras) => {
      const geometry = checkGeometry(value, toLonLat);
      batch.push({
        geometry: geometry === 'bad' ? null : geometry,
        properties,
        extras,
      });
      if (geometry === 'bad') {
        omissions.add(
          BAD_COORDINATES,
          stringOf(properties.name) ?? `feature ${sentCount + batch.length}`,
        );
      }
    },
    omit: omissions.add,
    advance: async progress => {
      if (
        (progress - sentProgress) * totalBytes >= BATCH_BYTES ||
        appearances >= BATCH_APPEARANCES
      ) {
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
