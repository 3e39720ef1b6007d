import {weakMapMemoize} from 'reselect';
import type {Feature} from 'geojson';
import colors from '../../assets/colors/colors.json';
import type {Handle, Place, UnitChoice} from '../../models/measurement';
import type {SceneEntry} from '../../models/scene';
import {sumOf} from '../../utils/numbers';
import {RADIANS} from '../geometry/sphere';
import type {Edge} from '../measure/edge';
import {isPoor} from '../measure/gpsPoint';
import {pointNumber, type Outline} from '../measure/outline';
import {formatFigure} from '../measure/units';
import {dot, hasRole, inlineEntry, label, point} from './parts';

interface HandleInput {
  outline: Outline;
  handles: Handle[];
  selected: Place | null;
  metresPerPoint: number;
  units: UnitChoice;
}

/** A vertex is large enough for its number where a side this long leaves it. */
const NUMBERED_SIDE = 30;
/** In steradians: what rounding leaves of the area beside a straight line. */
const STRAIGHT = 1e-15;

const ifSelected = (value: unknown, otherwise: unknown) => [
  'case',
  ['get', 'isSelected'],
  value,
  otherwise,
];

const PARTS = [
  dot(hasRole('midpoint'), {
    radius: 3.5,
    color: colors.draft,
    ring: colors.navy,
    ringWidth: 1.5,
  }),
  label(hasRole('midpoint'), {
    'text-anchor': ['get', 'anchor'],
    'text-radial-offset': 0.7,
  }),
  dot(hasRole('vertex'), {
    radius: ['get', 'radius'],
    color: ifSelected(colors.teal, [
      'case',
      ['get', 'isPoor'],
      colors.poorFix,
      colors.white,
    ]),
    ring: ifSelected(colors.white, colors.navy),
    ringWidth: 2,
  }),
  {
    ...label(hasRole('vertex'), {'text-size': 11, 'text-allow-overlap': true}),
    paint: {'text-color': ifSelected(colors.white, colors.navy)},
  },
];

/** What puts a label left of a segment that runs north, north-east and so on. */
const ANCHORS = [
  'right',
  'bottom-right',
  'bottom',
  'bottom-left',
  'left',
  'top-left',
  'top',
  'top-right',
];

/** A label is wide, so only a nearly level segment can have one right above it. */
const anchorFor = (bearing: number): string => {
  const angle = bearing * RADIANS;
  const steepened = Math.atan2(Math.sin(angle), 3 * Math.cos(angle)) / RADIANS;
  return ANCHORS[Math.round((steepened + 360) / 45) % ANCHORS.length];
};

/** Labels go on the outside of the bend, where they have the most room. */
const bendsLeft = (edges: Edge[]): boolean => {
  const first = edges[0]?.start;
  return (
    sumOf(edges, ({start, end}) => {
      // Differences keep the digits that a small shape would lose.
      const x = start.x - first.x;
      const y = start.y - first.y;
      const z = start.z - first.z;
      const dx = end.x - start.x;
      const dy = end.y - start.y;
      const dz = end.z - start.z;
      return (
        first.x * (y * dz - z * dy) +
        first.y * (z * dx - x * dz) +
        first.z * (x * dy - y * dx)
      );
    }) > STRAIGHT
  );
};

export const handlesEntry = ({
  outline,
  handles,
  selected,
  metresPerPoint,
  units,
}: HandleInput): SceneEntry => {
  const labelTurnOf = weakMapMemoize((ring: number) =>
    bendsLeft(outline.parts[ring].edges) ? 180 : 0,
  );
  const featureOf = (handle: Handle): Feature => {
    const {ring, index, position} = handle;
    const {edges, vertices} = outline.parts[ring];
    if (handle.part === 'midpoint') {
      return point(position, {
        role: 'midpoint',
        label: formatFigure('length', edges[index].lengthM, units),
        anchor: anchorFor(edges[index].bearing + labelTurnOf(ring)),
      });
    }
    const isSelected = selected?.ring === ring && selected.index === index;
    const sideM = Math.max(
      edges[index - 1]?.lengthM ?? Infinity,
      edges[index]?.lengthM ?? 0,
    );
    const number =
      isSelected || sideM >= NUMBERED_SIDE * metresPerPoint
        ? String(pointNumber(outline, handle))
        : '';
    return point(position, {
      role: 'vertex',
      label: number,
      radius:
        (number ? Math.max(8, 3 + 3 * number.length) : 4) +
        (isSelected || isPoor(vertices[index]) ? 4 : 0),
      isSelected,
      isPoor: isPoor(vertices[index]),
    });
  };
  return inlineEntry('handles', handles.map(featureOf), PARTS);
};
