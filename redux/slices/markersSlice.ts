import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import type {Marker} from '../../models/marker';

export const markerAdapter = createEntityAdapter<Marker>();

const markersSlice = createSlice({
  name: 'markers',
  initialState: markerAdapter.getInitialState(),
  reducers: {
    markersPut: markerAdapter.setMany,
    markerRemoved: markerAdapter.removeOne,
  },
});

export const {markersPut, markerRemoved} = markersSlice.actions;

export default markersSlice.reducer;
