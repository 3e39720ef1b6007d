import {writeSettings} from '../../services/device/settings';
import type {SqlDatabase} from '../../models/sql';
import {putAppState} from '../../services/storage/appState';
import {writeDraftHistory} from '../../services/storage/draftHistory';
import {coalesce} from '../../utils/coalesce';
import {reportError} from '../actions/notices';
import type {AppStore, RootState} from './createStore';

/** Keeps the draft, the view and the settings stored as they change. */
export const autosave = (store: AppStore, db: SqlDatabase): void => {
  const keep = <Value>(
    subject: string,
    select: (state: RootState) => Value,
    write: (value: Value, stored: Value) => Promise<void>,
  ): void => {
    let stored = select(store.getState());
    let latest = stored;
    let isFailing = false;
    const save = coalesce(async () => {
      const value = latest;
      try {
        await write(value, stored);
        stored = value;
        isFailing = false;
      } catch (error) {
        // Said once: every further change tries again.
        if (!isFailing) {
          store.dispatch(reportError(`Could not keep ${subject}`, error));
        }
        isFailing = true;
      }
    });
    store.subscribe(() => {
      if (select(store.getState()) !== latest) {
        latest = select(store.getState());
        save();
      }
    });
  };

  keep(
    'the measurement',
    state => state.draft.history,
    (history, stored) => writeDraftHistory(db, history, stored),
  );
  keep(
    'the map view',
    state => state.map.view,
    view => db.write([putAppState('mapView', view)]),
  );
  keep(
    'the settings',
    state => state.settings,
    settings => writeSettings(JSON.stringify(settings)),
  );
};
