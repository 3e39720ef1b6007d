import {Geodesic} from 'geographiclib-geodesic';
import colors from '../../assets/colors/colors.json';
import type {LonLat} from '../../models/geo';
import type {ShapeType} from '../../models/measurement';
import type {SceneEntry} from '../../models/scene';
import type {Fix} from '../device/types';
import type {Edge} from '../measure/edge';
import type {Flaw} from '../measure/outline';
import {fillGeometry, lineGeometry} from '../measure/outlineGeometry';
import {pathOf} from '../measure/path';
import {dot, feature, fill, hasRole, inlineEntry, point, stroke} from './parts';

/** The overlays that must not be hidden, bottom first. Any other lies beneath them. */
export const TOP_OVERLAYS = ['handles', 'position', 'snap', 'flaws'];

const CIRCLE_STEP_DEGREES = 6;

/** Some browsers claim an accuracy of 0. */
const SMALLEST_CIRCLE_M = 0.1;

const BAND_PARTS = [
  stroke(hasRole('band'), colors.white, 4, {'line-opacity': 0.7}),
  stroke(hasRole('band'), colors.navy, 2, {'line-dasharray': [2, 2]}),
];

const SNAP_PARTS = [
  dot(hasRole('snap'), {
    radius: 13,
    color: 'rgba(0, 0, 0, 0)',
    ring: colors.snap,
    ringWidth: 4,
  }),
];

const FLAW_PARTS = [
  dot(hasRole('flaw'), {
    radius: 8,
    color: colors.danger,
    ring: colors.white,
    ringWidth: 3,
  }),
];

const POSITION_PARTS = [
  fill(hasRole('accuracy'), ['get', 'color'], 0.18),
  dot(hasRole('fix'), {
    radius: 7,
    color: ['get', 'color'],
    ring: colors.white,
    ringWidth: 3,
  }),
];

/** The rubber band to the crosshair. */
export const bandEntry = (legs: Edge[], type: ShapeType): SceneEntry =>
  inlineEntry(
    'band',
    legs.map(leg => feature(lineGeometry(pathOf([leg], type)), {role: 'band'})),
    BAND_PARTS,
  );

/** A ring round the vertex that was snapped to. */
export const snapEntry = (position: LonLat | null): SceneEntry =>
  inlineEntry(
    'snap',
    position ? [point(position, {role: 'snap'})] : [],
    SNAP_PARTS,
  );

export const flawEntry = (flaws: Flaw[]): SceneEntry =>
  inlineEntry(
    'flaws',
    flaws.map(({position}) => point(position, {role: 'flaw'})),
    FLAW_PARTS,
  );

export const positionEntry = (
  {lon, lat, accuracyM}: Fix,
  isFresh: boolean,
): SceneEntry => {
  const color = isFresh ? colors.position : colors.muted;
  const circle = Array.from(
    {length: 360 / CIRCLE_STEP_DEGREES + 1},
    (_, step): LonLat => {
      const bearing = (step * CIRCLE_STEP_DEGREES) % 360;
      const {lon2 = 0, lat2 = 0} = Geodesic.WGS84.Direct(
        lat,
        lon,
        bearing,
        Math.max(accuracyM, SMALLEST_CIRCLE_M),
      );
      return [lon2, lat2];
    },
  );
  return inlineEntry(
    'position',
    [
      feature(fillGeometry([circle]), {role: 'accuracy', color}),
      point([lon, lat], {role: 'fix', color}),
    ],
    POSITION_PARTS,
  );
};
