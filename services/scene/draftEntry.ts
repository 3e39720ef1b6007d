import type {Feature} from 'geojson';
import {lruMemoize} from 'reselect';
import colors from '../../assets/colors/colors.json';
import type {
  DraftSelection,
  ShapeType,
  UnitChoice,
} from '../../models/measurement';
import type {SceneEntry} from '../../models/scene';
import {clamp} from '../../utils/numbers';
import {RADIANS, wrapDegrees} from '../geometry/sphere';
import type {Edge} from '../measure/edge';
import {handleZoom} from '../measure/nearest';
import type {Outline} from '../measure/outline';
import {lineGeometry, outlineGeometry} from '../measure/outlineGeometry';
import {midpointOf, pathOf} from '../measure/path';
import {formatFigure} from '../measure/units';
import {
  dot,
  feature,
  fill,
  hasRole,
  inlineEntry,
  label,
  point,
  stroke,
} from './parts';

/** A longer draft has handles and labels only around the selection, or its end. */
const MOST_HANDLES = 2000;

const isRoomy = [
  'all',
  hasRole('midpoint'),
  ['>=', ['zoom'], ['number', ['get', 'fromZoom'], 0]],
];

const HANDLE = {
  radius: 6,
  color: colors.white,
  ring: colors.navy,
  ringWidth: 2.5,
};

const PARTS = [
  fill(hasRole('fill'), colors.draft, 0.28),
  stroke(hasRole('segment'), colors.white, 13),
  stroke(hasRole('line'), colors.navy, 5.5),
  stroke(hasRole('line'), colors.draft, 3),
  stroke(hasRole('segment'), colors.teal, 7),
  dot(isRoomy, {
    radius: 3.5,
    color: colors.draft,
    ring: colors.navy,
    ringWidth: 1.5,
  }),
  dot(hasRole('vertices'), HANDLE),
  dot(hasRole('selected'), {
    radius: 10,
    color: colors.teal,
    ring: colors.white,
    ringWidth: 3,
  }),
  dot(hasRole('crossing'), {
    radius: 8,
    color: colors.danger,
    ring: colors.white,
    ringWidth: 3,
  }),
  label(isRoomy, {'text-anchor': ['get', 'anchor'], 'text-radial-offset': 0.7}),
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
const bendsLeft = (edges: Edge[]): boolean =>
  edges.reduce(
    (turn, edge, index) =>
      turn + wrapDegrees(edge.bearing - (edges[index - 1] ?? edge).bearing),
    0,
  ) < 0;

/** Each edge's feature is made once, for as long as the three settings stay. */
const midpointMaker = lruMemoize(
  (type: ShapeType, units: UnitChoice, isOnRight: boolean) => {
    const known = new WeakMap<Edge, Feature>();
    return (edge: Edge): Feature => {
      const midpoint =
        known.get(edge) ??
        point(midpointOf(edge, type), {
          role: 'midpoint',
          label: formatFigure('length', edge.lengthM, units),
          anchor: anchorFor(edge.bearing + (isOnRight ? 180 : 0)),
          fromZoom: handleZoom(edge),
        });
      known.set(edge, midpoint);
      return midpoint;
    };
  },
);

const selectionFeature = (
  {parts: [{edges, vertices}], type}: Outline,
  {part, index}: DraftSelection,
): Feature =>
  part === 'segment'
    ? feature(lineGeometry(pathOf([edges[index]], type)), {role: 'segment'})
    : point(vertices[index].position, {role: 'selected'});

export const draftEntry = (
  outline: Outline,
  selection: DraftSelection | null,
  units: UnitChoice,
): SceneEntry => {
  const {
    type,
    parts: [{vertices, edges, crossings}],
  } = outline;
  const focus = selection?.index ?? vertices.length;
  const first = clamp(
    focus - MOST_HANDLES / 2,
    0,
    Math.max(0, vertices.length - MOST_HANDLES),
  );
  const features = edges
    .slice(first, first + MOST_HANDLES)
    .map(midpointMaker(type, units, bendsLeft(edges)));
  if (vertices.length > 0) {
    const coordinates = vertices
      .slice(first, first + MOST_HANDLES)
      .map(({position}) => position);
    features.push(
      feature({type: 'MultiPoint', coordinates}, {role: 'vertices'}),
    );
  }
  if (edges.length > 0) {
    const shapes = outlineGeometry(outline);
    features.push(feature(shapes.line, {role: 'line'}));
    if (shapes.fill) {
      features.push(feature(shapes.fill, {role: 'fill'}));
    }
  }
  if (selection) {
    features.push(selectionFeature(outline, selection));
  }
  features.push(
    ...crossings.map(({position}) => point(position, {role: 'crossing'})),
  );
  return inlineEntry('draft', features, PARTS);
};
