import {serveLocally} from '../../services/device/localServer';
import {watchConnection} from '../../services/device/network';
import {restoreLayers} from '../../services/layers/openLayers';
import {readDraftHistory} from '../../services/storage/draftHistory';
import {readWalk} from '../../services/storage/draftWalk';
import {
  catalogTable,
  markerTable,
  measurementTable,
} from '../../services/storage/tables';
import {catalogsPut} from '../slices/catalogsSlice';
import {connectionChanged, localServerBound} from '../slices/deviceSlice';
import {draftRestored} from '../slices/draftSlice';
import {layersPut} from '../slices/layersSlice';
import {markersPut} from '../slices/markersSlice';
import {walkRestored} from '../slices/walkSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {restorePreferences} from './restorePreferences';

export const restoreSavedState =
  (): AsyncThunk =>
  async (dispatch, _getState, {db}) => {
    const [opened, measurements, markers, catalogs, history, walk] =
      await Promise.all([
        restoreLayers(db),
        measurementTable.readAll(db),
        markerTable.readAll(db),
        catalogTable.readAll(db),
        readDraftHistory(db),
        readWalk(db),
      ]);
    dispatch(layersPut({...opened, measurements}));
    dispatch(markersPut(markers));
    dispatch(catalogsPut(catalogs));
    dispatch(draftRestored(history));
    dispatch(walkRestored(walk));
    await dispatch(restorePreferences());
  };

/** Starts the tile server and follows the network. Gives the way to stop both. */
export const connectDevice =
  (): AppThunk<() => void> =>
  (dispatch, _getState, {tiles}) => {
    const stops = [
      serveLocally(tiles.answer, origin => dispatch(localServerBound(origin))),
      watchConnection(isOnline => dispatch(connectionChanged(isOnline))),
    ];
    return () => stops.forEach(stop => stop());
  };
