import type {ShareLink} from '../../models/backend';
import type {Snapshot} from '../../models/snapshot';
import {shareTable} from '../../services/storage/shareTable';
import {layerTable} from '../../services/storage/tables';
import {layersPut} from '../slices/layersSlice';
import {viewChanged} from '../slices/mapSlice';
import {settingsChanged, unitSystemChosen} from '../slices/settingsSlice';
import type {AsyncThunk} from '../store/createStore';
import {requireConnection, runTask} from './tasks';

export const createShareLink = (
  snapshot: Snapshot,
): AsyncThunk<ShareLink | undefined> =>
  runTask(
    {label: 'Creating the link', failure: 'Could not create the link'},
    ({signal}) =>
      async (dispatch, _getState, {backend, db}) => {
        dispatch(requireConnection());
        const link = await (await backend()).createShare(snapshot, signal);
        await db.write([
          shareTable.put([
            {...link, snapshot, createdAt: new Date().toISOString()},
          ]),
        ]);
        return link;
      },
  );

export const openSharedView =
  (id: string): AsyncThunk =>
  async (dispatch, _getState, {backend, db}) => {
    const {mapState, layers} = await (await backend()).readShare(id);
    const {coordFormat, units, ...view} = mapState;
    const streamed = layers.filter(({content}) => content.type !== 'features');
    await db.write([layerTable.put(streamed)]);
    dispatch(layersPut({layers: streamed}));
    dispatch(
      viewChanged({
        ...view,
        tool: view.swipe.left === view.swipe.right ? 'browse' : 'swipe',
      }),
    );
    dispatch(settingsChanged({coordFormat}));
    dispatch(unitSystemChosen(units));
    if (streamed.length < layers.length) {
      const {downloadSharedLayers} = await import('./sharedDownloads');
      // Not awaited: the downloads need the screens, for their progress and questions.
      dispatch(
        downloadSharedLayers(layers.filter(layer => !streamed.includes(layer))),
      );
    }
  };
