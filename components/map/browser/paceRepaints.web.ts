import type {Map as MapLibre} from 'maplibre-gl';

const SLOW_FRAME_MS = 50;
const LONGEST_REST_MS = 1000;

const isLoading = (map: MapLibre): boolean =>
  !map.areTilesLoaded() ||
  map.getLayersOrder().some(id => {
    const source = map.getLayer(id)?.source;
    return source && map.getSource(source)?.loaded() === false;
  });

/**
 * MapLibre repaints for each tile that arrives. Where frames are slow, they follow
 * one another with no gap and starve the loading. So while a still map loads, a
 * slow frame is followed by a rest, which ends as soon as all has come.
 */
export const paceRepaints = (map: MapLibre): void => {
  const repaint = map.triggerRepaint.bind(map);
  let frameStart: number | undefined;
  let restEnd = 0;
  let timer: number | undefined;

  // A timer runs only once the browser has taken the frame.
  const timeFrame = () => {
    const now = performance.now();
    const frameMs = now - (frameStart ?? now);
    frameStart = undefined;
    if (frameMs > SLOW_FRAME_MS) {
      restEnd = now + Math.min(2 * frameMs, LONGEST_REST_MS);
    }
  };
  const repaintWhenRested = () => {
    timeFrame();
    const restMs = restEnd - performance.now();
    if (restMs > 0) {
      timer = window.setTimeout(repaintWhenRested, restMs);
    } else {
      timer = undefined;
      repaint();
    }
  };
  map.triggerRepaint = () => {
    if (map.isMoving() || !isLoading(map)) {
      window.clearTimeout(timer);
      timer = undefined;
      repaint();
    } else {
      // Not at once, since a frame under way has yet to be timed.
      timer ??= window.setTimeout(repaintWhenRested);
    }
  };
  map.on('render', () => {
    frameStart = performance.now();
    window.setTimeout(timeFrame);
  });
  map.on('remove', () => window.clearTimeout(timer));
};
