import type {Feature, Geometry} from 'geojson';
import type {Attributes} from '../../models/layerDraft';
import type {Shape} from '../../models/measurement';
import type {Plot} from '../../models/plot';
import {fixed} from '../../utils/numbers';
import type {Figures, Outline} from '../measure/outline';
import {segmentsOf} from '../measure/segments';
import {drawingOf} from '../plots/drawing';
import {BYTE_ORDER_MARK, csvText} from './csvText';

const rounded = (value: number | null = null): number | null =>
  value === null ? null : Number(fixed(value, 3));

/** To a ten-thousandth of a millimetre, and never with an exponent. */
export const degreesText = (degrees: number): string =>
  fixed(degrees, 12).replace(/\.?0+$/, '');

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

/** A file has no GPS fixes, so the margin that it states holds while its area is the stated one. */
export const withStatedMargin = (
  figures: Figures,
  {area_m2: area, area_margin_m2: margin}: Attributes,
): Figures =>
  typeof margin === 'number' &&
  Math.abs(Number(figures.areaM2) / Number(area) - 1) < 1e-4
    ? {...figures, areaMarginM2: margin}
    : figures;

/** An area that crosses itself is no valid polygon, so it leaves as its outline. */
export const measurementFeature = (
  name: string,
  shape: Shape,
): Feature<Geometry, Attributes> => {
  const {outline, line, fill} = drawingOf(shape);
  return {
    type: 'Feature',
    geometry: fill ?? line,
    properties: measurementAttributes(name, outline),
  };
};

export const measurementGeoJson = (plots: Plot[]): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: plots.map(plot =>
      measurementFeature(plot.name, plot.measurement),
    ),
  });

const LINE_COLUMNS =
  'name,vertex,latitude,longitude,to_vertex,segment_m,bearing_deg,total_m';
const AREA_COLUMNS = `${LINE_COLUMNS},ring,area_m2,area_margin_m2`;

const rowsOf = ({name, measurement}: Plot): unknown[][] => {
  const {outline} = drawingOf(measurement);
  const {isArea, areaM2, areaMarginM2} = outline;
  const segments = segmentsOf(outline);
  return outline.rings.flat().map(({position: [lon, lat]}, index) => {
    const {toPoint, edge, totalM, ring} = segments[index] ?? {};
    return [
      name,
      index + 1,
      fixed(lat, 9),
      fixed(lon, 9),
      ...[toPoint, edge?.lengthM, edge?.bearing, totalM].map(rounded),
      ...[isArea ? ring : null, areaM2, areaMarginM2].map(rounded),
    ];
  });
};

/** A row per vertex, with the segment that leaves it and the total at its end. */
export const measurementCsv = (plots: Plot[]): string => {
  const hasArea = plots.some(({measurement}) => measurement.type === 'area');
  const header = (hasArea ? AREA_COLUMNS : LINE_COLUMNS).split(',');
  const rows = plots.flatMap(rowsOf).map(row => row.slice(0, header.length));
  return BYTE_ORDER_MARK + csvText([header, ...rows]);
};
