import {clearScratch, keepFilesInMemory} from '../../services/device/files';
import {openAppDatabase} from '../../services/device/sqlite';
import {isFullDisk} from '../../services/device/storageRules';
import {deleteDrawnFiles} from '../../services/layers/deleteLayers';
import {migrate} from '../../services/storage/schema';
import {restoreSavedState} from '../actions/restore';
import {guardStart} from '../actions/safeStart';
import {openSharedView} from '../actions/sharing';
import {autosave} from './autosave';
import {createStore, type AppStore} from './createStore';

/** A shared view runs in memory, and so never touches the visitor's own map. */
export const startApp = async (sharedViewId?: string): Promise<AppStore> => {
  const db = await openAppDatabase({inMemory: Boolean(sharedViewId)});
  await migrate(db).catch(async error => {
    if (sharedViewId || !isFullDisk(error)) {
      throw error;
    }
    await Promise.all([deleteDrawnFiles(), clearScratch()]);
    await migrate(db);
  });
  const store = createStore(db);
  if (sharedViewId) {
    keepFilesInMemory();
    await store.dispatch(openSharedView(sharedViewId));
  } else {
    await Promise.all([store.dispatch(restoreSavedState()), clearScratch()]);
    autosave(store, db);
    await store.dispatch(guardStart());
  }
  return store;
};
