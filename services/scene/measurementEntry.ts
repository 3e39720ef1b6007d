import {weakMapMemoize} from 'reselect';
import colors from '../../assets/colors/colors.json';
import type {LonLat} from '../../models/geo';
import type {Layer} from '../../models/layer';
import type {Measurement, UnitChoice} from '../../models/measurement';
import type {SceneEntry} from '../../models/scene';
import {measureShape, type Outline} from '../measure/outline';
import {outlineGeometry} from '../measure/outlineGeometry';
import {midpointOf} from '../measure/path';
import {headlineOf} from '../measure/summary';
import {
  feature,
  fill,
  hasRole,
  inlineSource,
  label,
  numbered,
  point,
  stroke,
} from './parts';

/** On the outline, since the middle of a concave area may lie outside it. */
const labelPosition = ({parts: [{edges}], type}: Outline): LonLat =>
  midpointOf(
    edges.reduce((a, b) => (b.lengthM > a.lengthM ? b : a)),
    type,
  );

const shapesOf = weakMapMemoize((measurement: Measurement) => {
  const outline = measureShape(measurement);
  return {...outlineGeometry(outline), anchor: labelPosition(outline)};
});

// Kept, so that a change of opacity or order does not send the shape again.
const sourceOf = weakMapMemoize(
  (measurement: Measurement, units: UnitChoice) => {
    const shapes = shapesOf(measurement);
    const features = [
      ...(shapes.fill ? [feature(shapes.fill, {role: 'fill'})] : []),
      feature(shapes.line, {role: 'line'}),
      point(shapes.anchor, {
        role: 'label',
        label: headlineOf(measurement, units),
      }),
    ];
    return inlineSource(features);
  },
);

export const measurementEntry = (
  {id, style, opacity}: Layer,
  measurement: Measurement,
  units: UnitChoice,
): SceneEntry => ({
  id,
  layerId: id,
  source: sourceOf(measurement, units),
  layers: numbered(id, [
    fill(hasRole('fill'), style.color, 0.3 * opacity),
    stroke(hasRole('line'), colors.white, 5.5, {'line-opacity': opacity}),
    stroke(hasRole('line'), style.color, 3, {'line-opacity': opacity}),
    label(hasRole('label'), {}, opacity),
  ]),
});
