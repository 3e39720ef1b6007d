import {useState} from 'react';
import type {MapPress} from '../../models/mapHandle';
import type {SceneHit} from '../../models/scene';
import {featureAt} from '../../redux/actions/features';
import {showSpotMenu} from '../../redux/actions/places';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {placePinned} from '../../redux/slices/markersSlice';
import {useMapUnder} from '../swipe/useMapUnder';
import {useMapTurns} from './useMapTurns';

/** Outside Measure, a tap finds a feature and a long press offers the spot's menu. */
export const useMapPresses = () => {
  const dispatch = useAppDispatch();
  const mapUnder = useMapUnder();
  const {atPress} = useMapTurns();
  const [tapped, setTapped] = useState<SceneHit>();
  return {
    presses: {
      onTap: (press: MapPress) =>
        atPress(press, async (map, {point}) => {
          dispatch(placePinned(null));
          setTapped(await featureAt(mapUnder(map, point), point));
        }),
      onLongPress: (press: MapPress) =>
        atPress(press, () => {
          dispatch(showSpotMenu(press.position));
        }),
    },
    tapped,
    forgetTapped: () => setTapped(undefined),
  };
};
