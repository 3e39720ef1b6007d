import {createStructuredSelector} from 'reselect';
import {writeSettings} from '../../services/device/settings';
import type {SqlDatabase} from '../../models/sql';
import {putAppState} from '../../services/storage/appState';
import {putDraftHistory} from '../../services/storage/draftHistory';
import {putWalk} from '../../services/storage/draftWalk';
import {coalesce} from '../../utils/coalesce';
import {reportError} from '../actions/notices';
import {createLatestSelector} from '../selectors/createLatestSelector';
import type {AppStore, RootState} from './createStore';

/** Stored together, since a pause moves vertices from the trail to the draft. */
const selectMeasuring = createStructuredSelector(
  {
    history: (state: RootState) => state.draft.history,
    phase: (state: RootState) => state.walk.phase,
    trail: (state: RootState) => state.walk.trail,
  },
  createLatestSelector,
);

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

  keep('the measurement', selectMeasuring, (next, stored) =>
    db.write([
      ...putDraftHistory(next.history, stored.history),
      ...putWalk(next, stored.trail),
    ]),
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
