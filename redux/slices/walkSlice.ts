import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {WalkPhase} from '../../models/measurement';
import {extendTrail, type Trail} from '../../services/measure/trail';
import {
  interruptWalk,
  startWalk,
  stepWalk,
  type WalkFix,
  type WalkState,
} from '../../services/measure/walk/step';
import {draftEdited} from './draftSlice';

interface WalkSliceState {
  phase: WalkPhase;
  recorder: WalkState;
  trail: Trail | null;
  lastFixTime?: number;
}

const initialState: WalkSliceState = {
  phase: 'off',
  recorder: startWalk(),
  trail: null,
};

const walkSlice = createSlice({
  name: 'walk',
  initialState,
  reducers: {
    walkRestored: (
      _state,
      {payload}: PayloadAction<Pick<WalkSliceState, 'phase' | 'trail'>>,
    ) => ({
      ...initialState,
      ...payload,
      lastFixTime: payload.trail?.vertex.time,
    }),
    walkPhaseChanged: (state, {payload}: PayloadAction<WalkPhase>) => {
      state.phase = payload;
      state.recorder = startWalk();
      state.lastFixTime = undefined;
    },
    walkInterrupted: state => {
      state.recorder = interruptWalk(
        original(state.recorder) ?? state.recorder,
      );
    },
    fixWalked: (state, {payload}: PayloadAction<WalkFix>) => {
      const {phase, recorder, trail} = original(state) ?? state;
      const step = stepWalk(recorder, payload);
      // A recorder starts again in the middle of a trail only if the app was ended.
      const added = step.added.map(vertex =>
        trail && vertex.walked === 'start'
          ? {...vertex, walked: 'gap' as const}
          : vertex,
      );
      return {
        phase,
        recorder: step.state,
        trail: extendTrail(trail, added),
        lastFixTime: payload.time,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(draftEdited, (state, {payload}) => {
      if (payload.isWalk) {
        state.trail = null;
      }
    }),
});

export const {walkRestored, walkPhaseChanged, walkInterrupted, fixWalked} =
  walkSlice.actions;

export default walkSlice.reducer;
