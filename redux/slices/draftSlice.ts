import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {LonLat} from '../../models/geo';
import type {
  DraftEdit,
  DraftHistory,
  DraftSelection,
  Place,
} from '../../models/measurement';
import type {HandleView} from '../../services/measure/handles';
import {record, redo, replay, undo} from '../../services/measure/history';

/** A handle under the finger, with the edit that letting go would make. */
interface Drag {
  place: Place;
  edit: DraftEdit;
  snapped: LonLat | null;
}

interface DraftState {
  history: DraftHistory;
  selection: DraftSelection | null;
  drag: Drag | null;
  handleView: HandleView | null;
  /** The GPS button was pressed, and no good fix has come yet. */
  isAwaitingFix: boolean;
  /** Coordinates that were typed and not yet added. */
  typedText: string;
}

const AT_REST = {selection: null, drag: null, isAwaitingFix: false};

const initialState: DraftState = {
  ...AT_REST,
  history: replay([], 0),
  handleView: null,
  typedText: '',
};

/** Works on the plain state, since Immer would wrap each vertex in a proxy. */
const stepped = (
  state: DraftState,
  step: (history: DraftHistory) => DraftHistory,
): DraftState => {
  const plain = original(state) ?? state;
  return {...plain, ...AT_REST, history: Object.freeze(step(plain.history))};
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
      Object.assign(state, AT_REST, {selection: payload});
    },
    handleDragged: (state, {payload}: PayloadAction<Drag | null>) => {
      Object.assign(state, AT_REST, {drag: payload});
    },
    handleViewChanged: (state, {payload}: PayloadAction<HandleView>) => {
      state.handleView = payload;
    },
    fixAwaited: (state, {payload}: PayloadAction<boolean>) => {
      state.isAwaitingFix = payload;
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
  handleDragged,
  handleViewChanged,
  fixAwaited,
  coordinatesTyped,
} = draftSlice.actions;

export default draftSlice.reducer;
