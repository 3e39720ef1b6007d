import type {Resource} from '../../models/catalog';
import type {CsvChoice, CsvOutcome} from '../../models/csvMapping';
import type {CsvTable, CsvTools} from '../../services/formats/types';
import {csvMappingTable} from '../../services/storage/tables';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {addLayers} from './addLayers';
import type {AddStep} from './addSteps';
import {requireConnection, runTask} from './tasks';

export const csvTools =
  (
    signal: AbortSignal,
    onProgress?: CsvTools['onProgress'],
  ): AppThunk<CsvTools> =>
  (dispatch, _getState, {backend}) => ({
    signal,
    onProgress,
    lookUpZips: async codes => {
      dispatch(requireConnection());
      return (await backend()).lookUpZips(codes, signal);
    },
  });

export const previewTable =
  (
    table: CsvTable,
    choice: CsvChoice,
    signal: AbortSignal,
    onProgress: CsvTools['onProgress'],
  ): AsyncThunk<CsvOutcome> =>
  dispatch =>
    table.preview(choice, dispatch(csvTools(signal, onProgress)));

export const addTable = (
  {table, resource}: {table: CsvTable; resource?: Resource},
  choice: CsvChoice,
  {placed, failed}: CsvOutcome,
): AsyncThunk<AddStep | undefined> =>
  runTask(
    {label: `Adding ${table.name}`, failure: `Could not add ${table.name}`},
    task => dispatch =>
      dispatch(
        addLayers(
          [
            {
              draft: table.toDraft(choice, dispatch(csvTools(task.signal))),
              reload: resource && {resource, csv: choice},
              companion: ({id}) =>
                csvMappingTable.put([{...choice, layerId: id, placed, failed}]),
            },
          ],
          task,
        ),
      ),
  );
