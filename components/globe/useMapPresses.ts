import {useRef, useState} from 'react';
import {useLive} from '../../context/LiveContext';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {SceneHit} from '../../models/scene';
import {placeVertex, pressHandle} from '../../redux/actions/draft';
import {featureAt, findSnap} from '../../redux/actions/features';
import {reporting} from '../../redux/actions/notices';
import {showSpotMenu} from '../../redux/actions/places';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectTool} from '../../redux/selectors/scene';
import {scaleAt} from '../../services/measure/scaleBar';
import {snapEntry} from '../../services/scene/liveEntries';

/** For a press beside the globe, the engines give the nearest point of its rim. */
const isOnGlobe = async (
  map: MapHandle,
  {position, point}: MapPress,
): Promise<boolean> => {
  const [x, y] = await map.pointOf(position);
  return Math.hypot(x - point[0], y - point[1]) < 8;
};

/** What a press on the map does under each tool. */
export const useMapPresses = () => {
  const dispatch = useAppDispatch();
  const live = useLive();
  const isMeasuring = useAppSelector(selectTool) === 'measure';
  const isFlat = useAppSelector(state => state.map.view.mode === '2d');
  const [tapped, setTapped] = useState<SceneHit>();
  const turn = useRef<Promise<unknown>>(Promise.resolve());

  // The phone's map answers late, and quick taps must still land in order.
  const inTurn =
    (work: (map: MapHandle, press: MapPress) => Promise<void>) =>
    (press: MapPress) => {
      const handle = reporting('Could not read the map there', async () => {
        const map = live.map.get();
        if (map && (isFlat || (await isOnGlobe(map, press)))) {
          await work(map, press);
        }
      });
      turn.current = turn.current.then(() => dispatch(handle));
    };

  const place = async (map: MapHandle, press: MapPress) => {
    const snapped = await dispatch(findSnap(map, press));
    dispatch(placeVertex(snapped ?? press.position));
    live.showOverlay(snapEntry(snapped));
  };

  const measure = async (map: MapHandle, press: MapPress) => {
    const metresPerPoint = await scaleAt(map, press.point);
    if (
      !dispatch(
        pressHandle({
          ...press,
          metresPerPoint,
          zoom: live.viewpoint.get().zoom,
        }),
      )
    ) {
      await place(map, press);
    }
  };

  const identify = async (map: MapHandle, {point}: MapPress) =>
    setTapped(await featureAt(map, point));

  const offerSpot = async (_map: MapHandle, {position}: MapPress) => {
    dispatch(showSpotMenu(position));
  };

  return {
    onTap: inTurn(isMeasuring ? measure : identify),
    onLongPress: isMeasuring ? undefined : inTurn(offerSpot),
    placeAtCrosshair: () => inTurn(place)(live.centre()),
    tapped,
    forgetTapped: () => setTapped(undefined),
  };
};
