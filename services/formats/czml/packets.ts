import type {ByteSource} from '../../../models/bytes';
import {openJson} from '../json/jsonCursor';
import {isRecord, recordOf, stringOf} from '../json/values';
import type {JsonObject} from '../json/values';
import {asList} from './intervals';
import {isSampled} from './positions';
import {recordsOf, referencesOf} from './shapes';

/** What has to be known before entities can be read one at a time. */
interface Survey {
  document: JsonObject;
  /** For entities that several packets describe, how many follow the first. */
  laterPackets: Map<unknown, number>;
  /** The ids whose position another entity follows. */
  followed: Set<unknown>;
  movingCount: number;
}

/** The id in "id#position", where a backslash escapes. */
export const referencedId = (reference: unknown): string | undefined =>
  stringOf(reference)
    ?.replace(/#[^#]*$/, '')
    .replace(/\\(.)/g, '$1');

export const forEachPacket = (
  file: ByteSource,
  pause: (progress: number) => Promise<void>,
  visit: (packet: JsonObject) => void | Promise<void>,
): Promise<void> =>
  openJson(file, pause).items(async packets => {
    for (const packet of packets) {
      await visit(recordOf(packet));
    }
  });

export const surveyPackets = async (
  file: ByteSource,
  pause: () => Promise<void>,
): Promise<Survey> => {
  const seen = new Set<unknown>();
  const laterPackets = new Map<unknown, number>();
  const followed = new Set<unknown>();
  const document: JsonObject = {};
  let movingCount = 0;
  await forEachPacket(file, pause, packet => {
    const {id} = packet;
    if (id === 'document') {
      Object.assign(document, packet);
    } else if (!document.id) {
      throw new Error(
        'CZML has to start with a packet whose id is "document".',
      );
    } else if (stringOf(id) && seen.has(id)) {
      laterPackets.set(id, (laterPackets.get(id) ?? 0) + 1);
    }
    seen.add(id);
    const references = referencesOf(packet);
    references.forEach(reference => followed.add(referencedId(reference)));
    if (references.length > 0 || recordsOf(packet.position).some(isSampled)) {
      movingCount++;
    }
  });
  return {document, laterPackets, followed, movingCount};
};

/** A later packet adds positions, and overrides the members that it names. */
export const mergePacket = (
  entity: JsonObject,
  packet: JsonObject,
): JsonObject => {
  const position = asList(entity.position);
  asList(packet.position).forEach(value => position.push(value));
  const members = Object.entries(packet).map(([name, value]) => [
    name,
    isRecord(value) ? {...recordOf(entity[name]), ...value} : value,
  ]);
  return {...entity, ...Object.fromEntries(members), position};
};
