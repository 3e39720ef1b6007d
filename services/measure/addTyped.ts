import {appendVertices, changing, withRing, type DraftChange} from './edits';
import type {Typed} from './typed/readTyped';
import {vertexAt, withoutRepeats} from './vertices';

/** A traverse that closes, or an outline with cut-outs, is a whole ring and joins no other. */
export const isWholeRing = ({closure, cutOuts}: Typed): boolean =>
  closure !== null || cutOuts.length > 0;

export const addTyped =
  (typed: Typed): DraftChange =>
  draft => {
    const [ring, ...cutOuts] = [typed.positions, ...typed.cutOuts].map(
      positions => withoutRepeats(positions.map(vertexAt)),
    );
    if (!isWholeRing(typed)) {
      const returns = typed.isClosed && draft.type === 'line';
      return appendVertices(returns ? [...ring, ring[0]] : ring)(draft);
    }
    return changing(() =>
      draft.openRing > 0 && cutOuts.length === 0
        ? {rings: withRing(draft, draft.openRing, ring)}
        : {
            type: 'area',
            rings: [ring, ...cutOuts],
            openRing: 0,
            closure: typed.closure,
          },
    )(draft);
  };
