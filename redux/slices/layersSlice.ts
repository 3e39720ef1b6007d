import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Layer} from '../../models/layer';
import type {Measurement} from '../../models/measurement';

interface LayersState {
  /** Bottom first. */
  items: Layer[];
  fileUrls: Record<string, string>;
  measurements: Record<string, Measurement>;
}

interface LayersPut {
  layers: Layer[];
  fileUrls?: Record<string, string>;
  measurements?: Measurement[];
}

export type LayerChange = Pick<Layer, 'id'> & Partial<Layer>;

const initialState: LayersState = {items: [], fileUrls: {}, measurements: {}};

const byOrder = (a: Layer, b: Layer): number => a.order - b.order;

const layersSlice = createSlice({
  name: 'layers',
  initialState,
  reducers: {
    layersPut: (state, {payload}: PayloadAction<LayersPut>) => {
      const ids = new Set(payload.layers.map(({id}) => id));
      state.items = [
        ...state.items.filter(({id}) => !ids.has(id)),
        ...payload.layers,
      ].sort(byOrder);
      Object.assign(state.fileUrls, payload.fileUrls);
      for (const measurement of payload.measurements ?? []) {
        state.measurements[measurement.id] = measurement;
      }
    },
    layersChanged: (state, {payload}: PayloadAction<LayerChange[]>) => {
      for (const layer of state.items) {
        Object.assign(
          layer,
          payload.find(({id}) => id === layer.id),
        );
      }
      state.items.sort(byOrder);
    },
    layerRemoved: (state, {payload}: PayloadAction<string>) => {
      state.items = state.items.filter(({id}) => id !== payload);
      delete state.measurements[payload];
    },
  },
});

export const {layersPut, layersChanged, layerRemoved} = layersSlice.actions;

export default layersSlice.reducer;
