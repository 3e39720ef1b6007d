import {weakMapMemoize} from 'reselect';
import type {Caption, FromTown, Grid} from '../../../models/atlas';
import type {LonLat} from '../../../models/geo';
import type {Viewpoint} from '../../../models/mapState';
import type {UnitChoice} from '../../../models/measurement';
import type {SceneEntry} from '../../../models/scene';
import {roundStepBelow} from '../../../utils/numbers';
import {fromUtm, toUtm} from '../../coordinates/utm';
import {groundScale} from '../../geometry/camera';
import {wrapDegrees} from '../../geometry/sphere';
import {unitFor} from '../../measure/units';
import {feature, hasRole, inlineEntry, label, point, stroke} from '../parts';
import {INK, byZoom} from './palette';

const FROM_ZOOM = 10;
const WIDEST_SQUARE_POINTS = 150;
/** Lines on each side of the middle one. */
const REACH = 40;
/** The middle moves this many squares at a time, so a small pan redraws nothing. */
const STRIDE = 10;
/** Where a line has vertices, in squares from the middle: it bends a little on the map. */
const BENDS = [-REACH, -STRIDE, 0, STRIDE, REACH];

const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** A town's position is no more exact than this. */
const NEAR_M = 1700;

/** Null too far out, and beyond the ends of UTM. */
export const gridAt = ({lon, lat, zoom}: Viewpoint): Grid | null => {
  const utm = zoom >= FROM_ZOOM ? toUtm([lon, lat]) : null;
  const spacingM = roundStepBelow(
    Math.max(1, groundScale(lat, zoom) * WIDEST_SQUARE_POINTS),
  );
  const rounded = (metres: number) =>
    Math.round(metres / spacingM / STRIDE) * spacingM * STRIDE;
  return (
    utm && {
      ...utm,
      easting: rounded(utm.easting),
      northing: rounded(utm.northing),
      spacingM,
    }
  );
};

export const gridLines = (grid: Grid): LonLat[][] => {
  const [middleLon] = fromUtm(grid);
  const crossing = (east: number, north: number): LonLat => {
    const [lon, lat] = fromUtm({
      ...grid,
      easting: grid.easting + east * grid.spacingM,
      northing: grid.northing + north * grid.spacingM,
    });
    return [middleLon + wrapDegrees(lon - middleLon), lat];
  };
  return Array.from({length: 2 * REACH + 1}, (_, index) => [
    BENDS.map(along => crossing(index - REACH, along)),
    BENDS.map(along => crossing(along, index - REACH)),
  ]).flat();
};

const linesOf = weakMapMemoize((grid: Grid) =>
  feature(
    {type: 'MultiLineString', coordinates: gridLines(grid)},
    {role: 'lines'},
  ),
);

export const townText = (
  {name, lengthM, bearing}: FromTown,
  choice: UnitChoice,
): string => {
  const {size, symbol} = unitFor('length', lengthM, {
    ...choice,
    pinned: {length: null, area: null},
  });
  const direction = DIRECTIONS[Math.round(bearing / 45) % 8];
  return lengthM < NEAR_M
    ? `Near ${name}`
    : `${Math.round(lengthM / size)} ${symbol} ${direction} of ${name}`;
};

export const gridText = ({zone, isSouth, spacingM}: Grid): string =>
  `${spacingM < 1000 ? `${spacingM} m` : `${spacingM / 1000} km`} grid · UTM ${zone}${isSouth ? 'S' : 'N'}`;

const PARTS = [
  stroke(hasRole('lines'), INK.grid, 1, {
    'line-opacity': byZoom(FROM_ZOOM, 0.07, 14, 0.22),
  }),
  {
    ...label(hasRole('caption'), {
      'text-anchor': 'bottom-left',
      'text-justify': 'left',
      'text-max-width': 20,
      'text-allow-overlap': true,
    }),
    paint: {
      'text-color': INK.waterText,
      'text-halo-color': INK.paper,
      'text-halo-width': 2,
    },
  },
];

export const gridEntry = weakMapMemoize(
  (grid: Grid, caption: Caption | null, units: UnitChoice): SceneEntry => {
    const words = [
      caption?.town && townText(caption.town, units),
      gridText(grid),
    ];
    const properties = {
      role: 'caption',
      label: words.filter(Boolean).join('\n'),
    };
    return inlineEntry(
      'grid',
      [
        linesOf(grid),
        ...(caption ? [point(caption.position, properties)] : []),
      ],
      PARTS,
    );
  },
);
