import type {Geometry, Position} from 'geojson';
import type {Extent} from '../../models/geo';
import {emptyRange, widen} from '../../utils/range';

// Data straddles the date line if, taken across it, it is narrow, or it fits a
// hemisphere and comes close to the line from both sides.
const NARROW_DEGREES = 90;
const CLOSE_DEGREES = 10;

interface ExtentTracker {
  add(geometry: Geometry): void;
  finish(): Extent | null;
}

export const createExtentTracker = (): ExtentTracker => {
  const western = emptyRange();
  const eastern = emptyRange();
  const latitudes = emptyRange();
  // Rows joined to a region share its large boundary.
  const seen = new WeakSet<Geometry>();
  let hasLongEdge = false;

  const addPosition = (position: Position) => {
    widen(position[0] < 0 ? western : eastern, position[0]);
    widen(latitudes, position[1]);
  };

  const addLine = (line: Position[]) => {
    for (let i = 0; i < line.length; i++) {
      addPosition(line[i]);
      // Readers have unwrapped the edges that cross the date line.
      hasLongEdge ||= i > 0 && Math.abs(line[i][0] - line[i - 1][0]) > 180;
    }
  };

  const add = (geometry: Geometry): void => {
    switch (geometry.type) {
      case 'Point':
        return addPosition(geometry.coordinates);
      case 'MultiPoint':
        return geometry.coordinates.forEach(addPosition);
      case 'LineString':
        return addLine(geometry.coordinates);
      case 'MultiLineString':
      case 'Polygon':
        return geometry.coordinates.forEach(addLine);
      case 'GeometryCollection':
        return geometry.geometries.forEach(add);
      case 'MultiPolygon':
        if (!seen.has(geometry)) {
          seen.add(geometry);
          geometry.coordinates.forEach(rings => rings.forEach(addLine));
        }
    }
  };

  const finish = (): Extent | null => {
    if (latitudes.min > latitudes.max) {
      return null;
    }
    const south = Math.max(-90, latitudes.min);
    const north = Math.min(90, latitudes.max);
    const west = Math.min(western.min, eastern.min);
    const east = Math.max(western.max, eastern.max);
    const from = Math.min(eastern.min, western.min + 360);
    const to = Math.max(eastern.max, western.max + 360);
    const widest = 360 - (east - west) <= CLOSE_DEGREES ? 180 : NARROW_DEGREES;
    if (east - west > 180 && to - from <= widest && !hasLongEdge) {
      return [from, south, to, north];
    }
    if (east - west >= 360) {
      return [-180, south, 180, north];
    }
    const turn = Math.abs(west) > 180.001 ? -360 * Math.sign(west) : 0;
    return [west + turn, south, east + turn, north];
  };

  return {add, finish};
};
