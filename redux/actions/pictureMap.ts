import {Platform} from 'react-native';
import type {Credit} from '../../models/credit';
import type {MapPicture} from '../../models/mapHandle';
import type {Viewpoint} from '../../models/mapState';
import {throwIfCancelled} from '../../utils/errors';
import type {LiveValue} from '../../utils/liveValue';
import {selectBasemap} from '../selectors/layers';
import {selectBasemapFault} from '../selectors/basemap';
import {selectCredits, selectShownLayers} from '../selectors/scene';
import type {AsyncThunk, RootState} from '../store/createStore';
import {checkTiles, selectOnlineTiles} from './tileFaults';

type Snapshot = Pick<MapPicture, 'images' | 'size' | 'scale' | 'swipe'> & {
  viewpoint: Viewpoint;
};

const LONGEST_WAIT_MS = 20_000;

/** Gives false if it waited in vain. */
const untilDrawn = (isDrawn: LiveValue<boolean>, signal: AbortSignal) =>
  new Promise<boolean>(resolve => {
    const finish = () => {
      stop();
      clearTimeout(timer);
      resolve(isDrawn.get());
    };
    const stop = isDrawn.subscribe(() => isDrawn.get() && finish());
    const timer = setTimeout(finish, LONGEST_WAIT_MS);
    signal.addEventListener('abort', finish);
  });

const selectFailing = (state: RootState): string[] => {
  const basemap = selectBasemap(state);
  const isBasemapFailing =
    selectBasemapFault(state) !== null ||
    !(basemap.isBundled || state.device.isOnline);
  return [
    ...(isBasemapFailing ? [basemap] : []),
    ...selectShownLayers(state).filter(({status}) => status !== 'ready'),
  ].map(({name}) => name);
};

/** Paper has no links, so their addresses are written out. */
const inPrint = ({label, url}: Credit): string =>
  url ? `${label} (${url.replace(/^https:\/\/www\.|\/$/g, '')})` : label;

/** Waits for a map's tiles, takes its picture, and notes what that shows and lacks. */
export const pictureMap =
  (
    areDrawn: LiveValue<boolean>[],
    snapshot: () => Promise<Snapshot>,
    signal: AbortSignal,
  ): AsyncThunk<MapPicture> =>
  async (dispatch, getState) => {
    const waits = areDrawn.map(
      drawn => drawn.get() || untilDrawn(drawn, signal),
    );
    const isWhole = (await Promise.all(waits)).every(Boolean);
    throwIfCancelled(signal);
    const {viewpoint, ...taken} = await snapshot();
    const failing = selectFailing(getState());
    // A map counts a refused tile as done, and does not say whose it was.
    const sources = isWhole ? selectOnlineTiles(getState()) : [];
    await Promise.all(
      sources.map(source => dispatch(checkTiles(source, viewpoint))),
    );
    throwIfCancelled(signal);
    return {
      ...taken,
      heading: viewpoint.heading,
      credits: selectCredits(getState()).map(inPrint).join(' · '),
      // Mapbox asks for its logo on its tiles, and on all that its phone map draws.
      hasLogo: selectBasemap(getState()).isMapbox || Platform.OS !== 'web',
      missing: [
        ...new Set([...failing, ...selectFailing(getState())]),
        ...(isWhole ? [] : ['parts of the map']),
      ],
      time: Date.now(),
    };
  };
