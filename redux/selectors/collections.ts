import {catalogAdapter} from '../slices/catalogsSlice';
import {markerAdapter} from '../slices/markersSlice';
import type {RootState} from '../store/createStore';

export const {selectAll: selectMarkers} = markerAdapter.getSelectors(
  (state: RootState) => state.markers,
);

export const {selectAll: selectCatalogs} = catalogAdapter.getSelectors(
  (state: RootState) => state.catalogs,
);
