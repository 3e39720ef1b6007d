import type {Feature, GeoJsonProperties, Geometry} from 'geojson';
import colors from '../../assets/colors/colors.json';
import type {LonLat} from '../../models/geo';
import type {
  Expression,
  GeoJsonSource,
  SceneEntry,
  SceneLayer,
} from '../../models/scene';
import {MAX_ZOOM} from '../geometry/camera';

type Part = Omit<SceneLayer, 'id'>;

export const feature = (
  geometry: Geometry,
  properties: GeoJsonProperties = {},
): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const point = (
  coordinates: LonLat,
  properties?: GeoJsonProperties,
): Feature => feature({type: 'Point', coordinates}, properties);

export const hasRole = (role: string): Expression => [
  '==',
  ['get', 'role'],
  role,
];

export const fill = (
  filter: Expression,
  color: unknown,
  opacity: unknown,
): Part => ({
  type: 'fill',
  filter,
  // Smoothing would show the cut at 180° as a hairline.
  paint: {
    'fill-color': color,
    'fill-opacity': opacity,
    'fill-antialias': false,
  },
});

export const stroke = (
  filter: Expression,
  color: unknown,
  width: unknown,
  paint?: SceneLayer['paint'],
): Part => ({
  type: 'line',
  filter,
  layout: {'line-join': 'round'},
  paint: {'line-color': color, 'line-width': width, ...paint},
});

interface Dot {
  radius: unknown;
  color: unknown;
  ring: unknown;
  ringWidth: number;
  opacity?: number;
}

export const dot = (
  filter: Expression,
  {radius, color, ring, ringWidth, opacity = 1}: Dot,
): Part => ({
  type: 'circle',
  filter,
  paint: {
    'circle-radius': radius,
    'circle-color': color,
    'circle-opacity': opacity,
    'circle-stroke-color': ring,
    'circle-stroke-width': ringWidth,
    'circle-stroke-opacity': opacity,
  },
});

/** Dark text in a white halo reads on any basemap. Labels that would collide are dropped. */
export const label = (
  filter: Expression,
  layout?: SceneLayer['layout'],
  opacity = 1,
): Part => ({
  type: 'symbol',
  filter,
  layout: {
    'text-field': ['get', 'label'],
    'text-font': ['Rubik-Medium'],
    'text-size': 13,
    'text-padding': 4,
    ...layout,
  },
  paint: {
    'text-color': colors.navy,
    'text-halo-color': colors.white,
    'text-halo-width': 2,
    'text-opacity': opacity,
  },
});

export const numbered = (id: string, parts: Part[]): SceneLayer[] =>
  parts.map((part, index) => ({...part, id: `${id}-${index}`}));

export const inlineSource = (features: Feature[]): GeoJsonSource => ({
  type: 'geojson',
  data: {type: 'FeatureCollection', features},
  maxzoom: MAX_ZOOM,
});

export const inlineEntry = (
  id: string,
  features: Feature[],
  parts: Part[],
): SceneEntry => ({
  id,
  source: inlineSource(features),
  layers: numbered(id, parts),
});
