import type {Feature, Geometry} from 'geojson';
import type {Attributes} from '../../models/layerDraft';
import {fixed} from '../../utils/numbers';
import type {Outline} from '../measure/outline';
import {outlineGeometry} from '../measure/outlineGeometry';
import {runningTotals} from '../measure/summary';
import {BYTE_ORDER_MARK, csvText} from './csvText';

const rounded = (value: number | null): number | null =>
  value === null ? null : Number(fixed(value, 3));

export const measurementAttributes = (
  name: string,
  outline: Outline,
): Attributes =>
  outline.type === 'line'
    ? {name, length_m: rounded(outline.lengthM)}
    : {
        name,
        perimeter_m: rounded(outline.lengthM),
        area_m2: rounded(outline.areaM2),
        ellipsoid_area_m2: rounded(outline.ellipsoidAreaM2),
      };

/** An area that crosses itself is no valid polygon, so it leaves as its outline. */
export const measurementFeature = (
  name: string,
  outline: Outline,
): Feature<Geometry, Attributes> => {
  const {line, fill} = outlineGeometry(outline);
  return {
    type: 'Feature',
    geometry: fill ?? line,
    properties: measurementAttributes(name, outline),
  };
};

export const measurementGeoJson = (name: string, outline: Outline): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [measurementFeature(name, outline)],
  });

/** A row per vertex, with the segment that leaves it and the total at its end. */
export const measurementCsv = (name: string, outline: Outline): string => {
  const {vertices, edges} = outline.parts[0];
  const totals = runningTotals(outline.parts[0]);
  const segmentCells = (index: number): unknown[] =>
    index < edges.length
      ? [
          ((index + 1) % vertices.length) + 1,
          ...[edges[index].lengthM, edges[index].bearing, totals[index]].map(
            rounded,
          ),
        ]
      : ['', '', '', ''];
  const header =
    'name,vertex,latitude,longitude,to_vertex,segment_m,bearing_deg,total_m';
  const rows = vertices.map(({position: [lon, lat]}, index) => [
    name,
    index + 1,
    fixed(lat, 9),
    fixed(lon, 9),
    ...segmentCells(index),
  ]);
  return BYTE_ORDER_MARK + csvText([header.split(','), ...rows]);
};
