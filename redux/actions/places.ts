import type {Place} from '../../models/backend';
import type {LonLat} from '../../models/geo';
import {formatLatLon} from '../../services/coordinates/format';
import {positionIn} from '../../services/coordinates/parse';
import {flightRequested} from '../slices/mapSlice';
import type {AsyncThunk} from '../store/createStore';
import {dropMarker} from './markers';
import {confirm, copy, showMenu} from './notices';
import {requireConnection, runTask} from './tasks';

/** Typed coordinates need no backend. */
export const searchPlaces =
  (query: string, signal: AbortSignal): AsyncThunk<Place[]> =>
  async (dispatch, _getState, {backend}) => {
    const position = positionIn(query);
    if (position) {
      const [lon, lat] = position;
      return [{name: query, lon, lat, bbox: [lon, lat, lon, lat]}];
    }
    if (!query) {
      return [];
    }
    dispatch(requireConnection());
    return (await backend()).searchPlaces(query, signal);
  };

const offerMarker =
  (position: LonLat, name?: string): AsyncThunk =>
  async dispatch => {
    const title = name ?? 'No named place nearby';
    if (
      await dispatch(
        confirm(title, formatLatLon(position), {
          label: 'Drop marker',
          icon: 'pin',
        }),
      )
    ) {
      await dispatch(dropMarker(position, name));
    }
  };

export const goToPlace =
  ({name, lon, lat, bbox}: Place): AsyncThunk =>
  dispatch => {
    dispatch(flightRequested({extent: bbox}));
    return dispatch(offerMarker([lon, lat], name));
  };

const nameThePlace =
  (position: LonLat): AsyncThunk =>
  async dispatch => {
    const place = await dispatch(
      runTask(
        {
          label: 'Looking up this place',
          failure: 'Could not look up this place',
        },
        ({signal}) =>
          async (_dispatch, _getState, {backend}) => {
            dispatch(requireConnection());
            return (await backend()).placeAt(position, signal);
          },
      ),
    );
    if (place !== undefined) {
      await dispatch(
        offerMarker(position, place ? `Around ${place.name}` : undefined),
      );
    }
  };

export const showSpotMenu =
  (position: LonLat): AsyncThunk =>
  dispatch =>
    dispatch(
      showMenu(formatLatLon(position), [
        {
          label: 'Drop marker',
          icon: 'pin',
          run: () => dispatch(dropMarker(position)),
        },
        {
          label: 'Copy lat/long',
          icon: 'copy',
          run: () => dispatch(copy(formatLatLon(position))),
        },
        {
          label: "What's here?",
          icon: 'info',
          run: () => dispatch(nameThePlace(position)),
        },
      ]),
    );
