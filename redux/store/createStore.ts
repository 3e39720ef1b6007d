import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {SqlDatabase} from '../../models/sql';
import {backendUrl} from '../../services/device/config';
import type {createBackend} from '../../services/remote/backend';
import {createTileRoute, type TileRoute} from '../../services/tiles/tileRoute';
import type {AddQuestion} from '../actions/addSteps';
import atlas from '../slices/atlasSlice';
import catalogs from '../slices/catalogsSlice';
import device from '../slices/deviceSlice';
import draft from '../slices/draftSlice';
import feedback from '../slices/feedbackSlice';
import layers from '../slices/layersSlice';
import map from '../slices/mapSlice';
import markers from '../slices/markersSlice';
import settings from '../slices/settingsSlice';
import walk from '../slices/walkSlice';

const reducer = combineReducers({
  atlas,
  catalogs,
  device,
  draft,
  feedback,
  layers,
  map,
  markers,
  settings,
  walk,
});

/** What thunks work with that cannot be serialised. */
interface Resources {
  db: SqlDatabase;
  tiles: TileRoute;
  backend(): Promise<ReturnType<typeof createBackend>>;
  /** By notice id: takes the index of the chosen option, or null. */
  awaitedAnswers: Map<string, (index: number | null) => void>;
  addQuestion: AddQuestion | null;
  task: AbortController | null;
  confirmedHttpHosts: Set<string>;
}

export const createStore = (db: SqlDatabase) => {
  const resources: Resources = {
    db,
    tiles: createTileRoute(db, id =>
      store.getState().layers.items.find(layer => layer.id === id),
    ),
    backend: async () =>
      (await import('../../services/remote/backend')).createBackend(backendUrl),
    awaitedAnswers: new Map(),
    addQuestion: null,
    task: null,
    confirmedHttpHosts: new Set(),
  };
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: resources},
        // Both would walk every vertex on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
};

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Resources,
  UnknownAction
>;
export type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;
