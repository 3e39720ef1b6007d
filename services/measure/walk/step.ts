import type {LonLat} from '../../../models/geo';
import type {Vertex} from '../../../models/measurement';
import {metresBetween} from '../../geometry/localPlane';

export interface WalkFix {
  position: LonLat;
  accuracyM: number;
  /** Milliseconds since 1970. */
  time: number;
}

export interface WalkState {
  status: 'warmingUp' | 'weak' | 'standing' | 'moving';
  last: WalkFix | null;
  join: NonNullable<Vertex['walked']>;
}

export const startWalk = (): WalkState => ({
  status: 'warmingUp',
  last: null,
  join: 'start',
});

export const stepWalk = (
  state: WalkState,
  {position, accuracyM, time}: WalkFix,
): {state: WalkState; added: Vertex[]} => {
  const fix = {position, accuracyM, time};
  if (accuracyM > 25) {
    return {state: {...state, status: 'weak'}, added: []};
  }
  if (state.last && metresBetween(state.last.position, position) < 3) {
    return {state: {...state, status: 'standing'}, added: []};
  }
  return {
    state: {status: 'moving', last: fix, join: 'along'},
    added: [{...fix, walked: state.join}],
  };
};

export const endWalk = (_state: WalkState): Vertex[] => [];

export const interruptWalk = (state: WalkState): WalkState =>
  state.last ? {...state, join: 'gap'} : state;
