import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Place} from '../../models/backend';
import type {Marker} from '../../models/marker';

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
});

export const {markersPut, markerRemoved, placePinned} = markersSlice.actions;

export default markersSlice.reducer;
