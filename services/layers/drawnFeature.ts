import type {Attributes, IncomingFeature} from '../../models/layerDraft';
import type {TimeSpan} from '../../models/time';
import type {FeatureRow} from '../storage/features';

const COLOR_KEYS = ['marker-color', 'stroke', 'fill'];
const OTHER_KEYS = [
  'marker-size',
  'stroke-width',
  'stroke-opacity',
  'fill-opacity',
  'icon',
];
const BARE_HEX = /^([\da-f]{3}){1,2}$/i;

/** The simplestyle keys alone: the map needs no other attribute. */
const lookOf = (attributes: Attributes): Attributes => {
  const look: Attributes = {};
  for (const key of COLOR_KEYS) {
    const color = attributes[key];
    if (typeof color === 'string') {
      look[key] = BARE_HEX.test(color) ? `#${color}` : color;
    }
  }
  for (const key of OTHER_KEYS) {
    if ((attributes[key] ?? '') !== '') {
      look[key] = attributes[key];
    }
  }
  return look;
};

/** A span ends just before its last moment, so that its successor replaces it. */
const timesOf = ([start, end]: TimeSpan) => ({
  start,
  end: Math.max(start, end - 1),
});

const featureText = (id: number, look: Attributes, geometry: string): string =>
  `{"type":"Feature","id":${id},"properties":${JSON.stringify(look)},"geometry":${geometry}}`;

/** What the map draws for a stored feature: comma-separated GeoJSON, or nothing. */
export const drawnFeatureText = (
  row: FeatureRow,
  attributes: Attributes,
  span?: TimeSpan | null,
): string => {
  const look = lookOf(attributes);
  if (row.appearances === null) {
    return row.geometry === 'null'
      ? ''
      : featureText(
          row.featureId,
          span ? {...look, ...timesOf(span)} : look,
          row.geometry,
        );
  }
  const appearances: IncomingFeature['appearances'] = JSON.parse(
    row.appearances,
  );
  // Lets the time filter show a moving point once, where the range begins.
  let previousEnd: number | undefined;
  return (appearances ?? [])
    .map(({geometry, span: shown}) => {
      const times = timesOf(shown);
      const isPoint = geometry.type === 'Point';
      const timed = {...look, ...times, ...(isPoint && {previousEnd})};
      previousEnd = isPoint ? times.end : previousEnd;
      return featureText(row.featureId, timed, JSON.stringify(geometry));
    })
    .join(',');
};
