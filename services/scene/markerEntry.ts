import {weakMapMemoize} from 'reselect';
import colors from '../../assets/colors/colors.json';
import type {Marker} from '../../models/marker';
import type {SceneEntry} from '../../models/scene';
import {dot, hasRole, inlineEntry, label, point} from './parts';

const PARTS = [
  dot(hasRole('marker'), {
    radius: 9,
    color: colors.deepBlue,
    ring: colors.white,
    ringWidth: 2.5,
  }),
  dot(hasRole('marker'), {
    radius: 3,
    color: colors.white,
    ring: colors.white,
    ringWidth: 0,
  }),
  label(hasRole('marker'), {'text-anchor': 'top', 'text-radial-offset': 1.1}),
];

export const markerEntry = weakMapMemoize((markers: Marker[]): SceneEntry =>
  inlineEntry(
    'markers',
    markers.map(({lon, lat, name}) =>
      point([lon, lat], {role: 'marker', label: name}),
    ),
    PARTS,
  ),
);
