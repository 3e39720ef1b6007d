import {GLOBE_MODES} from '../../models/globeModes';
import {readSettings} from '../../services/device/settings';
import {readAppState} from '../../services/storage/appState';
import {usablePart} from '../../services/storage/savedState';
import {viewChanged} from '../slices/mapSlice';
import {settingsChanged} from '../slices/settingsSlice';
import type {AsyncThunk} from '../store/createStore';

/** No setting or view is worth a lock-out, so what cannot be read takes its default. */
export const restorePreferences =
  (): AsyncThunk =>
  async (dispatch, getState, {db}) => {
    const [settings, storedView] = await Promise.all(
      [
        readSettings().then(json => JSON.parse(json ?? '{}')),
        readAppState(db, 'mapView'),
      ].map(reading => reading.catch(() => null)),
    );
    dispatch(settingsChanged(usablePart(settings, getState().settings)));
    const view = usablePart(storedView, getState().map.view);
    const tool = GLOBE_MODES[view.tool].isResumed ? view.tool : 'browse';
    dispatch(viewChanged({...view, tool}));
  };
