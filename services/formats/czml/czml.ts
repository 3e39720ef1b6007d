import type {Position} from 'geojson';
import type {ByteSource} from '../../../models/bytes';
import type {LayerDraft} from '../../../models/layerDraft';
import type {TimeSpan} from '../../../models/time';
import {emptyRange, widen} from '../../../utils/range';
import {htmlToText} from '../../../utils/htmlToText';
import {isBounded, lastMoment} from '../../time/spans';
import {createTimingTracker} from '../../time/timingTracker';
import {featureDraft, oneLayer} from '../drafts';
import type {FeatureFlow} from '../featureFlow';
import {recordOf, stringOf} from '../json/values';
import type {JsonObject} from '../json/values';
import {assertNesting, MAX_DOCUMENT_BYTES} from '../../../utils/limits';
import type {FormatReader} from '../types';
import {entityFeature} from './entity';
import {asList, statedSpan} from './intervals';
import {
  forEachPacket,
  mergePacket,
  referencedId,
  surveyPackets,
} from './packets';
import type {Timed} from './positions';
import {positionOf, referencesOf} from './shapes';
import type {Resolver} from './shapes';

const PATH = 'document.czml';
/** Positions between samples, which the moving entities of a file share. */
const STEPS_PER_FILE = 20_000;
const STEPS_PER_ENTITY = 5000;

const createResolver = (entities: Map<unknown, JsonObject>): Resolver => {
  const tracks = new Map<unknown, Timed<Position>[]>();
  const resolve = (reference: unknown, depth: number): Timed<Position>[] => {
    const id = referencedId(reference);
    if (!tracks.has(id)) {
      assertNesting(depth);
      // References that go round in a circle find this.
      tracks.set(id, []);
      tracks.set(
        id,
        positionOf(entities.get(id) ?? {}, next => resolve(next, depth + 1)),
      );
    }
    return tracks.get(id) ?? [];
  };
  return reference => resolve(reference, 0);
};

const readEntities = async (
  file: ByteSource,
  flow: FeatureFlow,
  draft: LayerDraft,
): Promise<void> => {
  const pause = () => flow.advance(0);
  const {document, laterPackets, followed, movingCount} = await surveyPackets(
    file,
    pause,
  );
  const unfinished = new Map<unknown, JsonObject>();
  const leaders = new Map<unknown, JsonObject>();
  const followers: JsonObject[] = [];
  const times = emptyRange();
  const timing = createTimingTracker();
  const context = {
    resolve: createResolver(leaders),
    steps: Math.min(STEPS_PER_ENTITY, STEPS_PER_FILE / movingCount),
    omit: flow.omit,
  };

  const note = (span: TimeSpan) =>
    span.filter(isBounded).forEach(time => widen(times, time));
  const include = (interval: unknown) => {
    const span = statedSpan(interval);
    timing.include(span);
    note(span);
  };

  const send = (entity: JsonObject) => {
    const feature = entityFeature(entity, context);
    for (const {span} of feature.appearances ?? []) {
      timing.add(span);
      note([span[0], lastMoment(span)]);
    }
    asList(entity.availability).forEach(include);
    flow.push(feature);
    return pause();
  };

  await forEachPacket(file, flow.advance, async packet => {
    const {id} = packet;
    const earlier = unfinished.get(id);
    const entity =
      earlier && !earlier.delete ? mergePacket(earlier, packet) : packet;
    const packetsLeft = laterPackets.get(id) ?? 0;
    if (packetsLeft > 0) {
      laterPackets.set(id, packetsLeft - 1);
      unfinished.set(id, entity);
    } else if (entity.delete === true) {
      flow.omit(
        'Entities that the document deletes are left out',
        stringOf(id) ?? '',
      );
    } else if (id !== 'document') {
      unfinished.delete(id);
      if (followed.has(id)) {
        leaders.set(id, entity);
      }
      await (referencesOf(entity).length > 0
        ? followers.push(entity)
        : send(entity));
    }
  });
  for (const entity of followers) {
    await send(entity);
  }

  include(recordOf(document.clock).interval);
  if (times.min <= times.max) {
    draft.timing = timing.finish();
    draft.timeRange = [times.min, times.max];
  }
  draft.facts.abstract =
    htmlToText(stringOf(document.description) ?? '', {withAddresses: true}) ||
    undefined;
};

export const readCzml: FormatReader = async (file, {signal}) => {
  const draft: LayerDraft = featureDraft(file, 'CZML', signal, flow =>
    readEntities(file, flow, draft),
  );
  draft.kind = 'czml';
  if (file.size > MAX_DOCUMENT_BYTES) {
    draft.notes.push('This document is too large for 3D, so it is drawn flat.');
  } else {
    draft.content = {type: 'features', czml: PATH};
    draft.files = new Map([[PATH, file]]);
  }
  return oneLayer(draft);
};
