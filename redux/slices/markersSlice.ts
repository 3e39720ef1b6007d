import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Place} from '../../models/backend';
import type {Marker} from '../../models/marker';
import {viewChanged} from './mapSlice';

export const markerAdapter = createEntityAdapter<Marker>();

const markersSlice = createSlice({
  name: 'markers',
  initialState: markerAdapter.getInitialState({
    /** The search result that is pinned. It is not stored. */
    found: null as Place | null,
  }),
  reducers: {
    markersPut: markerAdapter.setMany,
    markerRemoved: markerAdapter.removeOne,
    placePinned: (state, {payload}: PayloadAction<Place | null>) => {
      state.found = payload;
    },
  },
  // In a tool, the pin would be taken for one of the tool's own marks.
  extraReducers: builder =>
    builder.addCase(viewChanged, (state, {payload: {tool = 'browse'}}) => {
      if (tool !== 'browse') {
        state.found = null;
      }
    }),
});

export const {markersPut, markerRemoved, placePinned} = markersSlice.actions;

export default markersSlice.reducer;
