import type {ShareLink, ShareRecord} from '../../models/backend';
import type {Snapshot} from '../../models/snapshot';
import {shareTable} from '../../services/storage/shareTable';
import {layerTable} from '../../services/storage/tables';
import {toastShown} from '../slices/feedbackSlice';
import {layersPut} from '../slices/layersSlice';
import {viewChanged} from '../slices/mapSlice';
import {settingsChanged, unitSystemChosen} from '../slices/settingsSlice';
import type {AsyncThunk} from '../store/createStore';
import {confirm} from './notices';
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

/** Newest first. */
export const listShareLinks =
  (): AsyncThunk<ShareRecord[]> =>
  async (_dispatch, _getState, {db}) =>
    (await shareTable.readAll(db)).reverse();

const deleteEverywhere = (link: ShareLink): AsyncThunk =>
  runTask(
    {label: 'Deleting the link', failure: 'Could not delete the link'},
    ({signal}) =>
      async (dispatch, _getState, {backend, db}) => {
        dispatch(requireConnection());
        await (await backend()).deleteShare(link, signal);
        await db.write([shareTable.remove([link.id])]);
        dispatch(toastShown('Link deleted'));
      },
  );

export const deleteShareLink =
  (link: ShareLink): AsyncThunk =>
  async dispatch => {
    const question = confirm(
      'Delete this link?',
      'It stops working for everyone, also where it is embedded.',
      {label: 'Delete link', isDestructive: true},
    );
    if (await dispatch(question)) {
      await dispatch(deleteEverywhere(link));
    }
  };

export const openSharedView =
  (id: string): AsyncThunk =>
  async (dispatch, _getState, {backend, db}) => {
    const {mapState, layers, time} = await (await backend()).readShare(id);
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
        downloadSharedLayers(
          layers.filter(layer => !streamed.includes(layer)),
          time,
        ),
      );
    }
  };
