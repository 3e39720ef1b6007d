import type {Place} from '../../models/backend';
import type {LonLat} from '../../models/geo';
import {formatLatLon} from '../../services/coordinates/format';
import {positionIn} from '../../services/coordinates/parse';
import {selectReadableZoom} from '../selectors/basemap';
import {flightRequested, type Flight} from '../slices/mapSlice';
import {placePinned} from '../slices/markersSlice';
import type {AsyncThunk, RootState} from '../store/createStore';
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

/** Gives true if the user took the offer. */
const offerMarker =
  (position: LonLat, name?: string): AsyncThunk<boolean> =>
  async dispatch => {
    const title = name ?? 'No named place nearby';
    const isWanted = await dispatch(
      confirm(title, formatLatLon(position), {
        label: 'Drop marker',
        icon: 'pin',
      }),
    );
    if (isWanted) {
      await dispatch(dropMarker(position, name));
    }
    return isWanted;
  };

/** From further out, a flat map fills the screen and so stays on the equator. */
const FLAT_POLAR_ZOOM = 2.5;

const flightTo = ({bbox}: Place, state: RootState): Flight => {
  const width = bbox[2] - bbox[0];
  const isFlat = state.map.view.mode === '2d';
  return {
    extent: bbox,
    minZoom: isFlat && width === 360 ? FLAT_POLAR_ZOOM : undefined,
    // Typed coordinates mean the very spot, however little the basemap shows.
    maxZoom: width > 0 ? selectReadableZoom(state) : undefined,
  };
};

export const goToPlace =
  (place: Place): AsyncThunk =>
  async (dispatch, getState) => {
    dispatch(placePinned(place));
    dispatch(flightRequested(flightTo(place, getState())));
    if (await dispatch(offerMarker([place.lon, place.lat], place.name))) {
      dispatch(placePinned(null));
    }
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
