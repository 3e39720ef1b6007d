import {useEffect, useRef, useState, type RefObject} from 'react';
import {useCamera} from '../../../context/CameraContext';
import {useLiveValue} from '../../../context/useLiveValue';
import type {ScreenPoint} from '../../../models/geo';
import {angleBetween, toVector} from '../../../services/geometry/sphere';
import {TARGET} from '../../common/theme';
import {gripAt, type Grip} from '../grips';
import type {HandleDrag, MapEditing} from '../mapCanvasProps';
import DragPad from './DragPad';

interface Props extends MapEditing {
  /** On the pads and the map together. A pad counts only those on itself. */
  fingers: RefObject<number>;
}

const MOST_PADS = 80;
const SETTLE_MS = 80;

/** A pad on each handle, while the map is still. Mapbox takes all other touches. */
const HandlePads = ({handles, onGrab, fingers}: Props) => {
  const camera = useCamera();
  const map = useLiveValue(camera.map);
  const size = useLiveValue(camera.mapSize);
  const [grips, setGrips] = useState<Grip[]>([]);
  const [isHeld, setIsHeld] = useState(false);
  const held = useRef<{grip?: Grip; drag?: HandleDrag}>({});

  useEffect(() => {
    if (!map || isHeld) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const lay = async () => {
      const turn = timer;
      const centre = toVector(camera.centre().position);
      const found = await Promise.all(
        handles
          .map(handle => ({
            handle,
            away: angleBetween(centre, toVector(handle.position)),
          }))
          .sort((a, b) => a.away - b.away)
          .slice(0, MOST_PADS)
          .map(async ({handle}) => ({
            handle,
            point: await map.pointOf(handle.position),
          })),
      ).catch(() => []);
      if (turn === timer) {
        // Mapbox gives -1, -1 for a place that is off the screen.
        setGrips(found.filter(({point}) => point[0] >= 0));
      }
    };
    timer = setTimeout(lay, 0);
    const stop = camera.viewpoint.subscribe(() => {
      setGrips(laid => (laid.length > 0 ? [] : laid));
      clearTimeout(timer);
      timer = setTimeout(lay, SETTLE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
      timer = undefined;
    };
  }, [camera, map, size, handles, isHeld]);

  const hold = (point: ScreenPoint) => {
    held.current.drag?.end(false);
    held.current = {grip: gripAt(grips, point, TARGET)};
    setIsHeld(true);
  };
  const move = (right: number, down: number) => {
    const {grip} = held.current;
    if (grip && fingers.current === 1) {
      held.current.drag ??= onGrab(grip.handle);
      held.current.drag.moveTo([grip.point[0] + right, grip.point[1] + down]);
    }
  };
  const release = (wasDragged: boolean) => {
    held.current.drag?.end(wasDragged);
    held.current = {};
    setIsHeld(false);
  };

  return grips.map(({point}, slot) => (
    <DragPad
      key={slot}
      name={`handle-${slot}`}
      centre={point}
      onTouch={hold}
      onDrag={move}
      onLift={release}
    />
  ));
};

export default HandlePads;
