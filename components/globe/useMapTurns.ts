import {useRef} from 'react';
import {useCamera} from '../../context/CameraContext';
import type {LonLat, ScreenPoint} from '../../models/geo';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import {reporting} from '../../redux/actions/notices';
import {useAppStore} from '../../redux/hooks/storeHooks';
import {pointsBetween} from '../map/grips';

type PressWork = (map: MapHandle, press: MapPress) => unknown;

/** For a press beside the globe, the engines give the nearest point of its rim. */
const isOnGlobe = async (
  map: MapHandle,
  {position, point}: MapPress,
): Promise<boolean> => pointsBetween(await map.pointOf(position), point) < 8;

/** The phone's map answers late, and quick touches must still take effect in order. */
export const useMapTurns = () => {
  const store = useAppStore();
  const camera = useCamera();
  const last = useRef<Promise<unknown>>(Promise.resolve());

  const inTurn = (work: () => unknown) =>
    (last.current = last.current.then(() =>
      store.dispatch(
        reporting('Could not read the map there', async () => work()),
      ),
    ));

  const atPress = (
    {point, position}: {point: ScreenPoint; position?: LonLat},
    work: PressWork,
    isStillWanted = () => true,
  ) =>
    inTurn(async () => {
      const map = isStillWanted() && camera.map.get();
      const press = map && {
        point,
        position: position ?? (await map.positionAt(point)),
      };
      if (
        press &&
        (store.getState().map.view.mode === '2d' ||
          (await isOnGlobe(map, press)))
      ) {
        await work(map, press);
      }
    });

  return {inTurn, atPress};
};
