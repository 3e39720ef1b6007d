import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Extent, LonLat} from '../../models/geo';
import type {Camera, MapView} from '../../models/mapState';
import {toCamera} from '../../services/geometry/camera';
import {layerRemoved} from './layersSlice';

/** Where the camera is asked to go. A position keeps the zoom, tilt and heading. */
export type Flight = ({extent: Extent} | {position: LonLat}) & {
  minZoom?: number;
  maxZoom?: number;
};

interface MapSliceState {
  view: MapView;
  flight: Flight | null;
  /** The time slider's layer and position. */
  time: {layerId: string; moment: number} | null;
}

const initialState: MapSliceState = {
  view: {
    // No basemap has this id, so the default for the build is shown.
    basemapId: '',
    mode: '3dSmooth',
    camera: toCamera({lon: 12, lat: 24, zoom: 1.2, heading: 0, pitch: 0}),
    swipe: {left: null, right: null, pos: 0.5},
    tool: 'browse',
  },
  flight: null,
  time: null,
};

const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    viewChanged: (state, {payload}: PayloadAction<Partial<MapView>>) => {
      Object.assign(state.view, payload);
    },
    flightRequested: (state, {payload}: PayloadAction<Flight>) => {
      state.flight = payload;
    },
    flightStarted: (state, {payload}: PayloadAction<Camera>) => {
      state.view.camera = payload;
      state.flight = null;
    },
    momentChosen: (state, {payload}: PayloadAction<MapSliceState['time']>) => {
      state.time = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(layerRemoved, ({view, time}, {payload: id}) => {
      const side = (['left', 'right'] as const).find(
        key => view.swipe[key] === id,
      );
      if (side) {
        view.swipe[side] = null;
      }
      if (
        (side && view.tool === 'swipe') ||
        (time?.layerId === id && view.tool === 'time')
      ) {
        view.tool = 'browse';
      }
    }),
});

export const {viewChanged, flightRequested, flightStarted, momentChosen} =
  mapSlice.actions;

export default mapSlice.reducer;
