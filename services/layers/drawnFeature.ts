import type {Geometry, Position} from 'geojson';
import type {DrawnFeature, DrawnTimes} from '../../models/drawn';
import type {LonLat} from '../../models/geo';
import type {Attributes, IncomingFeature} from '../../models/layerDraft';
import type {Appearance, TimeSpan} from '../../models/time';
import {unmarked} from '../attributes/exactNumbers';
import {shadedLook} from '../attributes/shading';
import {cutLine} from '../geometry/dateLine';
import {wrapDegrees} from '../geometry/sphere';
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

/** The parts of a row that are at hand without parsing. */
type Known = Pick<IncomingFeature, 'properties'> & Partial<IncomingFeature>;

/** The simplestyle keys alone: the map needs no other attribute. */
const lookOf = (
  row: FeatureRow,
  {properties: attributes, extras}: Known,
): Attributes => {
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
  const {shade, regionShade = shade} = extras ?? extrasOf(row);
  return regionShade ? {...look, ...shadedLook(regionShade)} : look;
};

export const timesOf = (span: TimeSpan): DrawnTimes => ({
  start: span[0],
  end: lastMoment(span),
});

const reachesSpace = (geometry: Geometry): boolean =>
  geometry.type === 'Point'
    ? geometry.coordinates[2] > EDGE_OF_SPACE_M
    : geometry.type === 'LineString' &&
      geometry.coordinates.some(position => position[2] > EDGE_OF_SPACE_M);

/** To a centimetre and with no height, which halves the text of a computed position. */
const brief = (position: Position): LonLat => [
  Math.round(wrapDegrees(position[0]) * 1e7) / 1e7,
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

export const featureText = ({id, look, times, text}: DrawnFeature): string =>
  `{"type":"Feature","id":${id},"properties":${JSON.stringify(times ? {...look, ...times} : look)},"geometry":${text}}`;

/** What the map draws for a stored feature. */
export const drawnFeatures = (
  row: FeatureRow,
  known: Known,
  span?: TimeSpan | null,
): DrawnFeature[] => {
  const id = row.featureId;
  const look = lookOf(row, known);
  if (row.appearances === null) {
    const times = span ? timesOf(span) : undefined;
    return row.geometry === 'null'
      ? []
      : [{id, look, times, text: row.geometry, geometry: known.geometry}];
  }
  const appearances: Appearance[] =
    known.appearances ?? JSON.parse(row.appearances);
  return appearances.map((appearance, index) => {
    const previous = appearances[index - 1];
    const times = timesOf(appearance.span);
    if (follows(appearance, previous)) {
      times.previousEnd = lastMoment(previous.span);
    }
    const own = appearance.isPath
      ? {...look, stroke: look['marker-color'], 'stroke-width': 1}
      : look;
    const geometry = drawnGeometry(appearance);
    return {
      id,
      look: reachesSpace(appearance.geometry)
        ? {...own, inSpaceFrom: times.start}
        : own,
      times,
      text: JSON.stringify(geometry),
      geometry,
    };
  });
};
