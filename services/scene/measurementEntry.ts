import {weakMapMemoize} from 'reselect';
import colors from '../../assets/colors/colors.json';
import type {Layer} from '../../models/layer';
import type {Measurement} from '../../models/measurement';
import type {SceneEntry} from '../../models/scene';
import {drawingOf} from '../plots/drawing';
import {feature, fill, hasRole, inlineSource, numbered, stroke} from './parts';

// Kept, so that a change of opacity or order does not send the shape again.
const sourceOf = weakMapMemoize((measurement: Measurement) => {
  const drawing = drawingOf(measurement);
  return inlineSource([
    ...(drawing.fill ? [feature(drawing.fill, {role: 'fill'})] : []),
    feature(drawing.line, {role: 'line'}),
  ]);
});

export const measurementEntry = (
  {id, style, opacity}: Layer,
  measurement: Measurement,
): SceneEntry => ({
  id,
  layerId: id,
  source: sourceOf(measurement),
  layers: numbered(id, [
    fill(hasRole('fill'), style.color, 0.3 * opacity),
    stroke(hasRole('line'), colors.white, 5.5, {'line-opacity': opacity}),
    stroke(hasRole('line'), style.color, 3, {'line-opacity': opacity}),
  ]),
});
