import {weakMapMemoize} from 'reselect';
import colors from '../../assets/colors/colors.json';
import type {Place} from '../../models/backend';
import type {SceneEntry} from '../../models/scene';
import {dot, hasRole, inlineEntry, label, point} from './parts';

const PARTS = [
  dot(hasRole('found'), {
    radius: 8,
    color: colors.danger,
    ring: colors.white,
    ringWidth: 3,
  }),
  label(hasRole('found'), {
    'text-size': 16,
    'text-anchor': 'bottom',
    'text-radial-offset': 0.9,
    'text-allow-overlap': true,
  }),
];

/** Without its province and country. Typed coordinates stay whole. */
const shortName = (name: string): string => name.replace(/, \D+$/, '');

/** The pin on a search result. */
export const foundEntry = weakMapMemoize(
  ({name, lon, lat}: Place): SceneEntry =>
    inlineEntry(
      'found',
      [point([lon, lat], {role: 'found', label: shortName(name)})],
      PARTS,
    ),
);
