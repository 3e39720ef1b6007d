import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import type {Catalog} from '../../models/catalog';

export const catalogAdapter = createEntityAdapter<Catalog>();

const catalogsSlice = createSlice({
  name: 'catalogs',
  initialState: catalogAdapter.getInitialState(),
  reducers: {
    catalogsPut: catalogAdapter.setMany,
    catalogRemoved: catalogAdapter.removeOne,
  },
});

export const {catalogsPut, catalogRemoved} = catalogsSlice.actions;

export default catalogsSlice.reducer;
