import {GLOBE_MODES} from '../../models/globeModes';
import {serveLocally} from '../../services/device/localServer';
import {watchConnection} from '../../services/device/network';
import {readSettings} from '../../services/device/settings';
import {restoreLayers} from '../../services/layers/openLayers';
import {readAppState} from '../../services/storage/appState';
import {readDraftHistory} from '../../services/storage/draftHistory';
import {
  catalogTable,
  markerTable,
  measurementTable,
} from '../../services/storage/tables';
import {catalogsPut} from '../slices/catalogsSlice';
import {connectionChanged, localServerBound} from '../slices/deviceSlice';
import {draftRestored} from '../slices/draftSlice';
import {layersPut} from '../slices/layersSlice';
import {viewChanged} from '../slices/mapSlice';
import {markersPut} from '../slices/markersSlice';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';

export const restoreSavedState =
  (): AsyncThunk =>
  async (dispatch, _getState, {db}) => {
    const [opened, measurements, markers, catalogs, history, view, settings] =
      await Promise.all([
        restoreLayers(db),
        measurementTable.readAll(db),
        markerTable.readAll(db),
        catalogTable.readAll(db),
        readDraftHistory(db),
        readAppState(db, 'mapView'),
        readSettings(),
      ]);
    dispatch(layersPut({...opened, measurements}));
    dispatch(markersPut(markers));
    dispatch(catalogsPut(catalogs));
    dispatch(draftRestored(history));
    dispatch(settingsChanged(JSON.parse(settings ?? '{}')));
    if (view) {
      const tool = GLOBE_MODES[view.tool].isResumed ? view.tool : 'browse';
      dispatch(viewChanged({...view, tool}));
    }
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
