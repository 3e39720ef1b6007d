import type {LonLat} from '../../models/geo';
import {MARKER_NAME_LIMIT, type Marker} from '../../models/marker';
import {markerTable} from '../../services/storage/tables';
import {newIdentity} from '../../utils/ids';
import {unusedName} from '../../utils/unusedName';
import {selectMarkers} from '../selectors/collections';
import {toastShown} from '../slices/feedbackSlice';
import {markerRemoved, markersPut} from '../slices/markersSlice';
import type {AsyncThunk} from '../store/createStore';
import {confirm, reporting} from './notices';

/** Gives true once the marker is stored. */
export const saveMarker = (marker: Marker): AsyncThunk<boolean | undefined> =>
  reporting('Could not save the marker', async (dispatch, _getState, {db}) => {
    await db.write([markerTable.put([marker])]);
    dispatch(markersPut([marker]));
    return true;
  });

export const dropMarker =
  ([lon, lat]: LonLat, placeName?: string): AsyncThunk =>
  async (dispatch, getState) => {
    const name =
      placeName?.slice(0, MARKER_NAME_LIMIT) ??
      unusedName('Marker', selectMarkers(getState()));
    if (
      await dispatch(saveMarker({...newIdentity(), lon, lat, name, note: ''}))
    ) {
      dispatch(toastShown('Marker dropped'));
    }
  };

export const deleteMarker = ({id, name}: Marker): AsyncThunk =>
  reporting(
    'Could not delete the marker',
    async (dispatch, _getState, {db}) => {
      const action = {label: 'Delete marker', isDestructive: true};
      if (
        await dispatch(
          confirm(`Delete ${name}?`, 'Its note is deleted with it.', action),
        )
      ) {
        await db.write([markerTable.remove([id])]);
        dispatch(markerRemoved(id));
      }
    },
  );
