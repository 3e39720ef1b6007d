import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMode} from '../../redux/selectors/mode';
import {flightStarted} from '../../redux/slices/mapSlice';
import {toCamera, viewpointOver} from '../../services/geometry/camera';

const FLIGHT_MS = 500;

/** Takes the camera wherever the store asks. */
export const useFlights = (): void => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const map = useLiveValue(camera.map);
  const flight = useAppSelector(state => state.map.flight);
  const isGlobe = useAppSelector(state => state.map.view.mode !== '2d');
  const {editsDraft} = useAppSelector(selectMode);
  // Late on purpose: iOS drops a flight that starts before the map is back on screen.
  const isSeen = useDeferredValue(useIsFocused());

  useEffect(() => {
    if (!flight || !map) {
      return;
    }
    const frame = {
      size: camera.mapSize.get(),
      covered: editsDraft ? camera.covered.get() : null,
      isGlobe,
    };
    const goal =
      'extent' in flight
        ? viewpointOver(flight.extent, frame)
        : {
            ...camera.viewpoint.get(),
            lon: flight.position[0],
            lat: flight.position[1],
          };
    goal.zoom = Math.max(goal.zoom, flight.minZoom ?? goal.zoom);
    // A phone's map that is off screen may never come to rest, so the goal is stored now.
    dispatch(flightStarted(toCamera(goal)));
    map.moveTo(goal, isSeen ? FLIGHT_MS : 0);
  }, [dispatch, camera, map, flight, isGlobe, editsDraft, isSeen]);
};
