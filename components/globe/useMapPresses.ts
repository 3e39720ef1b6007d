import {useRef, useState} from 'react';
import {useCamera} from '../../context/CameraContext';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {SceneHit} from '../../models/scene';
import {placeVertex, pressHandle} from '../../redux/actions/draft';
import {featureAt, findSnap} from '../../redux/actions/features';
import {reporting} from '../../redux/actions/notices';
import {showSpotMenu} from '../../redux/actions/places';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMode} from '../../redux/selectors/mode';
import {scaleAt} from '../../services/measure/scaleBar';
import {snapEntry} from '../../services/scene/liveEntries';
import {useMapUnder} from '../swipe/useMapUnder';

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
  const camera = useCamera();
  const {editsDraft} = useAppSelector(selectMode);
  const isFlat = useAppSelector(state => state.map.view.mode === '2d');
  const [tapped, setTapped] = useState<SceneHit>();
  const mapUnder = useMapUnder();
  const turn = useRef<Promise<unknown>>(Promise.resolve());

  // The phone's map answers late, and quick taps must still land in order.
  const inTurn =
    (work: (map: MapHandle, press: MapPress) => Promise<void>) =>
    (press: MapPress) => {
      const handle = reporting('Could not read the map there', async () => {
        const map = camera.map.get();
        if (map && (isFlat || (await isOnGlobe(map, press)))) {
          await work(map, press);
        }
      });
      turn.current = turn.current.then(() => dispatch(handle));
    };

  const place = async (map: MapHandle, press: MapPress) => {
    const snapped = await dispatch(findSnap(map, press));
    dispatch(placeVertex(snapped ?? press.position));
    camera.showOverlay(snapEntry(snapped));
  };

  const measure = async (map: MapHandle, press: MapPress) => {
    const metresPerPoint = await scaleAt(map, press.point);
    if (
      !dispatch(
        pressHandle({
          ...press,
          metresPerPoint,
          zoom: camera.viewpoint.get().zoom,
        }),
      )
    ) {
      await place(map, press);
    }
  };

  const identify = async (map: MapHandle, {point}: MapPress) =>
    setTapped(await featureAt(mapUnder(map, point), point));

  const offerSpot = async (_map: MapHandle, {position}: MapPress) => {
    dispatch(showSpotMenu(position));
  };

  return {
    onTap: inTurn(editsDraft ? measure : identify),
    onLongPress: editsDraft ? undefined : inTurn(offerSpot),
    placeAtCrosshair: () => inTurn(place)(camera.centre()),
    tapped,
    forgetTapped: () => setTapped(undefined),
  };
};
