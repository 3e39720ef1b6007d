import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {
  DraftEdit,
  DraftHistory,
  DraftSelection,
} from '../../models/measurement';
import {record, redo, replay, undo} from '../../services/measure/history';

interface DraftState {
  history: DraftHistory;
  selection: DraftSelection | null;
  /** Coordinates that were typed and not yet added. */
  typedText: string;
}

const initialState: DraftState = {
  history: replay([], 0),
  selection: null,
  typedText: '',
};

/** Works on the plain state, since Immer would wrap each vertex in a proxy. */
const stepped = (
  state: DraftState,
  step: (history: DraftHistory) => DraftHistory,
): DraftState => {
  const plain = original(state) ?? state;
  return {
    ...plain,
    history: Object.freeze(step(plain.history)),
    selection: null,
  };
};

const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftRestored: (state, {payload}: PayloadAction<DraftHistory>) =>
      stepped(state, () => payload),
    draftEdited: (state, {payload}: PayloadAction<DraftEdit>) =>
      stepped(state, history => record(history, payload)),
    editUndone: state => stepped(state, undo),
    editRedone: state => stepped(state, redo),
    partSelected: (state, {payload}: PayloadAction<DraftSelection | null>) => {
      state.selection = payload;
    },
    coordinatesTyped: (state, {payload}: PayloadAction<string>) => {
      state.typedText = payload;
    },
  },
});

export const {
  draftRestored,
  draftEdited,
  editUndone,
  editRedone,
  partSelected,
  coordinatesTyped,
} = draftSlice.actions;

export default draftSlice.reducer;
