import type {Feature, Geometry} from 'geojson';
import type {Attributes} from '../../models/layerDraft';
import {fixed} from '../../utils/numbers';
import type {Outline} from '../measure/outline';
import {outlineGeometry} from '../measure/outlineGeometry';
import {segmentsOf} from '../measure/segments';
import {BYTE_ORDER_MARK, csvText} from './csvText';

const rounded = (value: number | null = null): number | null =>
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
        ...(outline.areaMarginM2 !== null && {
          area_margin_m2: rounded(outline.areaMarginM2),
        }),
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
  const {isArea, areaM2, areaMarginM2} = outline;
  const segments = segmentsOf(outline);
  const header = `name,vertex,latitude,longitude,to_vertex,segment_m,bearing_deg,total_m${isArea ? ',ring,area_m2,area_margin_m2' : ''}`;
  const rows = outline.rings.flat().map(({position: [lon, lat]}, index) => {
    const {toPoint, edge, totalM, ring} = segments[index] ?? {};
    return [
      name,
      index + 1,
      fixed(lat, 9),
      fixed(lon, 9),
      ...[
        toPoint,
        edge?.lengthM,
        edge?.bearing,
        totalM,
        ...(isArea ? [ring, areaM2, areaMarginM2] : []),
      ].map(rounded),
    ];
  });
  return BYTE_ORDER_MARK + csvText([header.split(','), ...rows]);
};
