import type {LonLat} from '../../models/geo';
import type {
  Draft,
  DraftEdit,
  DraftSettings,
  ShapeType,
} from '../../models/measurement';
import {grouped} from '../../utils/numbers';
import {createEdge, isSameSpot} from './edge';
import {distinctVertices} from './geometryFigures';
import {midpointOf} from './path';

const MAX_VERTICES = 100_000;

/** Gives the edit to make, or null where nothing would change. */
export type DraftChange = (draft: Draft) => DraftEdit | null;

export const assertVertexCount = (count: number): void => {
  if (count > MAX_VERTICES) {
    throw new Error(
      `A measurement can hold ${grouped(MAX_VERTICES)} vertices, and this one would have ${grouped(count)}.`,
    );
  }
};

const splice = (
  {vertices, ...before}: Draft,
  {at = 0, remove = 0, insert = [] as LonLat[]},
  settings?: Partial<DraftSettings>,
): DraftEdit => {
  assertVertexCount(vertices.length - remove + insert.length);
  return {
    at,
    removed: vertices.slice(at, at + remove),
    inserted: insert,
    before,
    after: {...before, ...settings},
  };
};

export const appendVertices =
  (positions: LonLat[]): DraftChange =>
  draft => {
    const last = draft.vertices.slice(-1);
    const insert = distinctVertices(last.concat(positions)).slice(last.length);
    return insert.length > 0
      ? splice(draft, {at: draft.vertices.length, insert})
      : null;
  };

export const moveVertex =
  (at: number, position: LonLat): DraftChange =>
  draft =>
    isSameSpot(draft.vertices[at], position)
      ? null
      : splice(draft, {at, remove: 1, insert: distinctVertices([position])});

export const deleteVertex =
  (at: number): DraftChange =>
  draft =>
    splice(draft, {at, remove: 1});

export const splitSegment =
  (index: number): DraftChange =>
  draft => {
    const {vertices, type} = draft;
    const next = vertices[(index + 1) % vertices.length];
    const middle = midpointOf(createEdge(vertices[index], next), type);
    return splice(draft, {at: index + 1, insert: [middle]});
  };

export const switchType =
  (type: ShapeType): DraftChange =>
  draft =>
    draft.type === type ? null : splice(draft, {}, {type});

export const replaceDraft =
  ({vertices, type, layerId}: Draft): DraftChange =>
  draft =>
    splice(
      draft,
      {remove: draft.vertices.length, insert: vertices},
      {type, layerId},
    );

export const clearDraft: DraftChange = draft =>
  draft.vertices.length === 0
    ? null
    : splice(draft, {remove: draft.vertices.length}, {layerId: null});
