import type {Geometry} from 'geojson';
import {weakMapMemoize} from 'reselect';
import type {LonLat} from '../../models/geo';
import type {Shape} from '../../models/measurement';
import {measureShape} from '../measure/outline';
import {outlineGeometry} from '../measure/outlineGeometry';

const partsOf = (geometry: Geometry | null): unknown[] => {
  if (!geometry || !('coordinates' in geometry)) {
    return [];
  }
  const {type, coordinates} = geometry;
  return type.startsWith('Multi') ? coordinates : [coordinates];
};

/** A saved shape, measured and cut at 180° once for the map, the totals, the files and the plan. */
export const drawingOf = weakMapMemoize((shape: Shape) => {
  const outline = measureShape(shape);
  const {line, fill} = outlineGeometry(outline);
  return {
    outline,
    line,
    fill,
    paths: partsOf(line) as LonLat[][],
    polygons: partsOf(fill) as LonLat[][][],
  };
});
