import {trailVertices, type Trail} from '../../services/measure/trail';
import {trailEntry} from '../../services/scene/draftEntry';
import type {RootState} from '../store/createStore';
import {createLatestSelector} from './createLatestSelector';
import {selectDraft} from './draft';

/** A fix redraws at most so many vertices. The rest are redrawn once in so many. */
const RECENT_VERTICES = 128;

const selectTrail = (state: RootState) => state.walk.trail;

const selectSettledTrail = createLatestSelector(selectTrail, trail => {
  let link: Trail | null = trail;
  while (link && link.count % RECENT_VERTICES !== 1) {
    link = link.previous;
  }
  return link;
});

export const selectSettledTrailEntry = createLatestSelector(
  selectDraft,
  selectSettledTrail,
  ({rings, openRing}, settled) =>
    settled &&
    trailEntry('trail', [
      ...rings[openRing].slice(-1),
      ...trailVertices(settled),
    ]),
);

export const selectRecentTrailEntry = createLatestSelector(
  selectTrail,
  selectSettledTrail,
  (trail, settled) =>
    settled &&
    trailEntry('recent-trail', trailVertices(trail, settled.count - 1)),
);
