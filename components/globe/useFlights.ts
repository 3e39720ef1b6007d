import {useIsFocused} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import type {Tool, Viewpoint} from '../../models/mapState';
import {useAppSelector, useAppStore} from '../../redux/hooks/storeHooks';
import {selectTool} from '../../redux/selectors/mode';
import {flightStarted, type Flight} from '../../redux/slices/mapSlice';
import {toCamera} from '../../services/geometry/camera';
import {viewpointOver} from '../../services/geometry/framing';
import {clamp} from '../../utils/numbers';

const FLIGHT_MS = 500;

/** Takes the camera wherever the store asks. */
export const useFlights = (): void => {
  const store = useAppStore();
  const camera = useCamera();
  const map = useLiveValue(camera.map);
  const requested = useAppSelector(state => state.map.flight);
  const tool = useAppSelector(selectTool);
  // Late on purpose: iOS drops a flight that starts before the map is back on screen.
  const isSeen = useDeferredValue(useIsFocused());
  const [framing, setFraming] = useState<{
    flight: Flight;
    tool: Tool;
    wasSeen: boolean;
  }>();
  const lastGoal = useRef<Viewpoint>(null);

  const goalOf = (flight: Flight) => {
    const {maxZoom = Infinity} = flight;
    // What draws at zoom 0 also draws from further out.
    const minZoom = flight.minZoom || -Infinity;
    if ('extent' in flight) {
      return viewpointOver(flight.extent, {
        size: camera.mapSize.get(),
        covered: camera.covered.get(),
        isGlobe: store.getState().map.view.mode !== '2d',
        minZoom,
        maxZoom,
      });
    }
    const from = camera.viewpoint.get();
    const [lon, lat] = flight.position;
    return {...from, lon, lat, zoom: clamp(from.zoom, minZoom, maxZoom)};
  };

  const fly = (goal: Viewpoint, isAnimated: boolean) => {
    lastGoal.current = goal;
    // A phone's map that is off screen may never come to rest, so the goal is stored now.
    store.dispatch(flightStarted(toCamera(goal)));
    map?.moveTo(goal, isAnimated ? FLIGHT_MS : 0);
  };

  const start = useEffectEvent((flight: Flight) => {
    fly(goalOf(flight), isSeen);
    setFraming(
      'extent' in flight ? {flight, tool, wasSeen: isSeen} : undefined,
    );
  });
  useEffect(() => {
    if (requested && map) {
      start(requested);
    }
  }, [requested, map]);

  // A new mode's controls, or those of a globe that was hidden, are laid out
  // after the flight starts. It follows them until it has landed in sight.
  const correct = useEffectEvent((flight: Flight) => {
    const goal = goalOf(flight);
    if (!requested && !isEqual(goal, lastGoal.current)) {
      fly(goal, isSeen && !!framing?.wasSeen);
    }
  });
  useEffect(() => {
    if (framing?.tool !== tool) {
      return setFraming(undefined);
    }
    const stops = [camera.covered, camera.mapSize].map(live =>
      live.subscribe(() => correct(framing.flight)),
    );
    if (isSeen) {
      const landing = setTimeout(() => setFraming(undefined), FLIGHT_MS);
      stops.push(() => clearTimeout(landing));
    }
    return () => stops.forEach(stop => stop());
  }, [camera, framing, tool, isSeen]);
};
