import type {MapView} from '../../models/mapState';
import type {WalkPhase} from '../../models/measurement';
import type {SqlReader, SqlStatement} from '../../models/sql';
import {defineTable} from './defineTable';

interface AppState {
  mapView: MapView;
  appliedDraftEdits: number;
  walkPhase: WalkPhase;
  failedStarts: number;
}

const table = defineTable<{name: string; value: unknown}>('appState', {
  name: 'plain',
  value: 'json',
});

export const readAppState = async <Name extends keyof AppState>(
  db: SqlReader,
  name: Name,
): Promise<AppState[Name] | undefined> =>
  (await table.read(db, name))?.value as AppState[Name] | undefined;

export const putAppState = <Name extends keyof AppState>(
  name: Name,
  value: AppState[Name],
): SqlStatement => table.put([{name, value}]);
