import type {Map as MapLibre, MapMouseEvent, MapTouchEvent} from 'maplibre-gl';
import {wrapDegrees} from '../../../services/geometry/sphere';
import type {MapCanvasProps} from '../mapCanvasProps';
import {pressAt} from './browserMapHandle.web';
import {watchEditing} from './watchEditing.web';

const LONG_PRESS_MS = 500;

type PointerEvent = MapMouseEvent | MapTouchEvent;

export const markBusy = (map: MapLibre, isBusy: boolean): void => {
  map.getContainer().ariaBusy = String(isBusy);
};

const watchPresses = (map: MapLibre, props: () => MapCanvasProps): void => {
  let timer: number | undefined;
  let wasLong = false;
  const pressOf = ({point}: PointerEvent) => pressAt(map, [point.x, point.y]);
  const letGo = () => window.clearTimeout(timer);
  const longPress = (event: PointerEvent) => {
    const {onLongPress} = props();
    if (onLongPress && !wasLong) {
      wasLong = true;
      onLongPress(pressOf(event));
    }
  };
  const hold = (event: PointerEvent) => {
    letGo();
    wasLong = false;
    if (!('points' in event) || event.points.length === 1) {
      timer = window.setTimeout(longPress, LONG_PRESS_MS, event);
    }
  };
  map.on('mousedown', hold);
  map.on('touchstart', hold);
  for (const end of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'movestart',
    'remove',
  ] as const) {
    map.on(end, letGo);
  }
  map.on('contextmenu', longPress);
  map.on('click', event => wasLong || props().onTap?.(pressOf(event)));
};

/** Turns MapLibre's events into the canvas's callbacks. */
export const watchMap = (map: MapLibre, props: () => MapCanvasProps): void => {
  watchPresses(map, props);
  watchEditing(map, () => props().editing);
  map.on('move', ({originalEvent}) => {
    const {lng, lat} = map.getCenter();
    props().onMove?.(
      {
        lon: wrapDegrees(lng),
        lat,
        zoom: map.getZoom(),
        heading: map.getBearing(),
        pitch: map.getPitch(),
      },
      originalEvent !== undefined,
    );
  });
  map.on('movestart', () => markBusy(map, true));
  map.on('moveend', () => props().onRest?.());
  map.on('dataloading', () => props().onDrawn?.(false));
  map.on('idle', () => {
    const hasScene = map.getLayersOrder().length > 0;
    markBusy(map, !hasScene);
    props().onDrawn?.(hasScene);
  });
  // After a refused tile nothing else would lead to 'idle'.
  map.on('error', () => map.triggerRepaint());
  map.on('error', event =>
    'sourceId' in event ? props().onTileError?.() : console.error(event.error),
  );
};
