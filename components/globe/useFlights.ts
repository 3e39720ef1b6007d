import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect} from 'react';
import {useLive, useLiveValue} from '../../context/LiveContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectTool} from '../../redux/selectors/scene';
import {flightStarted} from '../../redux/slices/mapSlice';
import {toCamera, viewpointOver} from '../../services/geometry/camera';

const FLIGHT_MS = 500;

/** Takes the camera wherever the store asks. */
export const useFlights = (): void => {
  const dispatch = useAppDispatch();
  const live = useLive();
  const map = useLiveValue(live.map);
  const flight = useAppSelector(state => state.map.flight);
  const isGlobe = useAppSelector(state => state.map.view.mode !== '2d');
  const isMeasuring = useAppSelector(selectTool) === 'measure';
  // Late on purpose: iOS drops a flight that starts before the map is back on screen.
  const isSeen = useDeferredValue(useIsFocused());

  useEffect(() => {
    if (!flight || !map) {
      return;
    }
    const frame = {
      size: live.mapSize.get(),
      covered: isMeasuring ? live.covered.get() : null,
      isGlobe,
    };
    const goal =
      'extent' in flight
        ? viewpointOver(flight.extent, frame)
        : {
            ...live.viewpoint.get(),
            lon: flight.position[0],
            lat: flight.position[1],
          };
    goal.zoom = Math.max(goal.zoom, flight.minZoom ?? goal.zoom);
    // A phone's map that is off screen may never come to rest, so the goal is stored now.
    dispatch(flightStarted(toCamera(goal)));
    map.moveTo(goal, isSeen ? FLIGHT_MS : 0);
  }, [dispatch, live, map, flight, isGlobe, isMeasuring, isSeen]);
};
