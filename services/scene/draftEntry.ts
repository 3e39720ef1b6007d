import type {Feature} from 'geojson';
import colors from '../../assets/colors/colors.json';
import type {Place, Vertex} from '../../models/measurement';
import type {SceneEntry} from '../../models/scene';
import type {Outline} from '../measure/outline';
import {lineGeometry, outlineGeometry} from '../measure/outlineGeometry';
import {pathOf} from '../measure/path';
import {feature, fill, hasRole, inlineEntry, stroke} from './parts';

const LINE_PARTS = [
  stroke(hasRole('line'), colors.navy, 5.5),
  stroke(hasRole('line'), colors.draft, 3),
  stroke(hasRole('gap'), colors.white, 6),
  stroke(hasRole('gap'), colors.danger, 3, {'line-dasharray': [1.5, 1.5]}),
];

const DRAFT_PARTS = [
  fill(hasRole('fill'), colors.draft, 0.28),
  stroke(hasRole('segment'), colors.white, 13),
  ...LINE_PARTS,
  stroke(hasRole('segment'), colors.teal, 7),
];

/** The straight joins across which no fixes came. */
const gapsIn = (ring: Vertex[]): Feature[] => {
  const gaps = [];
  for (let at = 1; at < ring.length; at++) {
    if (ring[at].walked === 'gap') {
      gaps.push(
        feature(lineGeometry([ring[at - 1].position, ring[at].position]), {
          role: 'gap',
        }),
      );
    }
  }
  return gaps;
};

export const draftEntry = (
  outline: Outline,
  segment: Place | null,
): SceneEntry => {
  const {type, rings, parts} = outline;
  const features = rings.flatMap(gapsIn);
  if (parts.some(({edges}) => edges.length > 0)) {
    const shapes = outlineGeometry(outline);
    features.push(feature(shapes.line, {role: 'line'}));
    if (shapes.fill) {
      features.push(feature(shapes.fill, {role: 'fill'}));
    }
  }
  if (segment) {
    const edge = parts[segment.ring].edges[segment.index];
    features.push(
      feature(lineGeometry(pathOf([edge], type)), {role: 'segment'}),
    );
  }
  return inlineEntry('draft', features, DRAFT_PARTS);
};

/** A part of the walk that is being recorded. */
export const trailEntry = (id: string, vertices: Vertex[]): SceneEntry =>
  inlineEntry(
    id,
    vertices.length < 2
      ? []
      : [
          feature(lineGeometry(vertices.map(({position}) => position)), {
            role: 'line',
          }),
          ...gapsIn(vertices),
        ],
    LINE_PARTS,
  );
