import type {Geometry, Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import type {Attributes} from '../../models/layerDraft';
import type {Appearance, TimeSpan} from '../../models/time';
import {unmarked} from '../attributes/exactNumbers';
import {shadedLook} from '../attributes/shading';
import {cutLine} from '../geometry/dateLine';
import {extrasOf, type FeatureRow} from '../storage/features';
import {lastMoment} from '../time/spans';

const COLOR_KEYS = ['marker-color', 'stroke', 'fill'];
const OTHER_KEYS = [
  'marker-size',
  'stroke-width',
  'stroke-opacity',
  'fill-opacity',
  'icon',
];
const BARE_HEX = /^([\da-f]{3}){1,2}$/i;
const EDGE_OF_SPACE_M = 100_000;

/** The simplestyle keys alone: the map needs no other attribute. */
const lookOf = (row: FeatureRow, attributes: Attributes): Attributes => {
  const look: Attributes = {};
  for (const key of COLOR_KEYS) {
    const color = attributes[key];
    if (typeof color === 'string') {
      look[key] = BARE_HEX.test(color) ? `#${color}` : color;
    }
  }
  for (const key of OTHER_KEYS) {
    if ((attributes[key] ?? '') !== '') {
      look[key] = unmarked(attributes[key]);
    }
  }
  const {shade, regionShade = shade} = extrasOf(row);
  return regionShade ? {...look, ...shadedLook(regionShade)} : look;
};

const timesOf = (span: TimeSpan) => ({start: span[0], end: lastMoment(span)});

const reachesSpace = (geometry: Geometry): boolean =>
  geometry.type === 'Point'
    ? geometry.coordinates[2] > EDGE_OF_SPACE_M
    : geometry.type === 'LineString' &&
      geometry.coordinates.some(position => position[2] > EDGE_OF_SPACE_M);

/** To a centimetre and with no height, which halves the text of a computed position. */
const brief = (position: Position): LonLat => [
  Math.round(position[0] * 1e7) / 1e7,
  Math.round(position[1] * 1e7) / 1e7,
];

/** An orbit crosses 180° time and again. */
const drawnGeometry = ({geometry, isPath}: Appearance): Geometry =>
  isPath && geometry.type === 'LineString'
    ? {
        type: 'MultiLineString',
        coordinates: cutLine(geometry.coordinates.map(brief)),
      }
    : geometry;

/** The pictures of one shape are listed together, in order of time. */
const follows = (next: Appearance, previous?: Appearance): boolean =>
  previous?.geometry.type === next.geometry.type &&
  !previous.isPath &&
  !next.isPath &&
  previous.span[1] <= next.span[0];

const featureText = (id: number, look: Attributes, geometry: string): string =>
  `{"type":"Feature","id":${id},"properties":${JSON.stringify(look)},"geometry":${geometry}}`;

/** What the map draws for a stored feature: comma-separated GeoJSON, or nothing. */
export const drawnFeatureText = (
  row: FeatureRow,
  attributes: Attributes,
  span?: TimeSpan | null,
  more?: Attributes,
): string => {
  const look = lookOf(row, attributes);
  if (row.appearances === null) {
    return row.geometry === 'null'
      ? ''
      : featureText(
          row.featureId,
          span ? {...look, ...timesOf(span), ...more} : look,
          row.geometry,
        );
  }
  const appearances: Appearance[] = JSON.parse(row.appearances);
  return appearances
    .map((appearance, index) => {
      const {geometry, isPath} = appearance;
      const previous = appearances[index - 1];
      const properties = {
        ...look,
        ...timesOf(appearance.span),
        ...(isPath && {stroke: look['marker-color'], 'stroke-width': 1}),
        // Lets the time filter show a shape once, as it is when the step begins.
        ...(follows(appearance, previous) && {
          previousEnd: lastMoment(previous.span),
        }),
        ...(reachesSpace(geometry) && {inSpace: true}),
      };
      return featureText(
        row.featureId,
        properties,
        JSON.stringify(drawnGeometry(appearance)),
      );
    })
    .join(',');
};
