import type {Map as MapLibre, MapMouseEvent, MapTouchEvent} from 'maplibre-gl';
import type {ScreenPoint} from '../../../models/geo';
import {THUMB_REACH} from '../../../services/measure/handles';
import {gripAt, pointsBetween, type Grip} from '../grips';
import type {HandleDrag, MapEditing} from '../mapCanvasProps';
import {pressAt, screenPointOf} from './browserMapHandle.web';

const MOUSE = {reach: 12, slack: 3};
const FINGER = {reach: THUMB_REACH, slack: 8};
/** Within these MapLibre takes a tap and a drag as a zoom. */
const ZOOM_TAP = {ms: 500, points: 30};

/** Follows the pointer from `start` until it lifts. A second finger calls the drag off. */
const followDrag = (
  start: PointerEvent,
  {point}: Grip,
  grab: () => HandleDrag,
): void => {
  const {slack} = start.pointerType === 'mouse' ? MOUSE : FINGER;
  const following = new AbortController();
  const options = {signal: following.signal, capture: true};
  let drag: HandleDrag | undefined;
  const move = ({clientX, clientY}: PointerEvent) => {
    const [right, down] = [clientX - start.clientX, clientY - start.clientY];
    if (drag || Math.hypot(right, down) >= slack) {
      drag ??= grab();
      drag.moveTo([point[0] + right, point[1] + down]);
    }
  };
  const end = ({type}: PointerEvent) => {
    following.abort();
    drag?.end(type === 'pointerup');
  };
  window.addEventListener('pointermove', move, options);
  for (const type of ['pointerup', 'pointercancel', 'pointerdown'] as const) {
    window.addEventListener(type, end, options);
  }
};

/** Gives the draft its taps, drags and the place of the mouse. */
export const watchEditing = (
  map: MapLibre,
  editing: () => MapEditing | undefined,
): void => {
  const canvas = map.getCanvas();
  let lastTap = {time: -Infinity, point: [0, 0] as ScreenPoint};
  let isHolding = false;
  let hasDragged = false;

  const pointOf = ({offsetX, offsetY}: PointerEvent): ScreenPoint => [
    offsetX,
    offsetY,
  ];
  const gripUnder = (event: PointerEvent) =>
    gripAt(
      (editing()?.handles ?? []).map(handle => ({
        handle,
        point: screenPointOf(map, handle.position),
      })),
      pointOf(event),
      (event.pointerType === 'mouse' ? MOUSE : FINGER).reach,
    );
  const mayZoom = (event: PointerEvent) =>
    event.pointerType !== 'mouse' &&
    event.timeStamp - lastTap.time < ZOOM_TAP.ms &&
    pointsBetween(pointOf(event), lastTap.point) < ZOOM_TAP.points;

  canvas.addEventListener('pointerdown', event => {
    const current = editing();
    const grip =
      event.isPrimary &&
      event.button === 0 &&
      !mayZoom(event) &&
      gripUnder(event);
    [isHolding, hasDragged] = [Boolean(grip), false];
    if (current && grip) {
      followDrag(event, grip, () => {
        hasDragged = true;
        return current.onGrab(grip.handle);
      });
    }
  });
  const keepMapStill = (event: MapMouseEvent | MapTouchEvent) =>
    isHolding && event.preventDefault();
  map.on('mousedown', keepMapStill);
  map.on('touchstart', keepMapStill);

  map.on('click', ({point, originalEvent}) => {
    if (!hasDragged) {
      lastTap = {time: originalEvent.timeStamp, point: [point.x, point.y]};
      editing()?.onTap(lastTap.point);
    }
  });
  map.on('zoomstart', ({originalEvent: cause}) => {
    if (cause && 'touches' in cause && cause.touches.length === 1) {
      editing()?.onTapWithdrawn();
    }
  });

  canvas.addEventListener('pointermove', event => {
    if (event.pointerType === 'mouse') {
      const isFree = event.buttons === 0;
      const isOverGrip = isFree ? Boolean(gripUnder(event)) : isHolding;
      canvas.style.cursor = editing()
        ? isOverGrip
          ? 'move'
          : 'crosshair'
        : '';
      editing()?.onHover(
        isFree && !isOverGrip ? pressAt(map, pointOf(event)) : null,
      );
    }
  });
  canvas.addEventListener('pointerleave', () => editing()?.onHover(null));
};
