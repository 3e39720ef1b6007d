import type {Geometry} from 'geojson';
import type {IncomingFeature} from '../../../models/layerDraft';
import {isBounded} from '../../time/spans';
import {checkGeometry, cleanGeometry, combineGeometries} from '../geometry';
import {recordOf, stringOf} from '../json/values';
import type {JsonObject} from '../json/values';
import type {Omissions} from '../omissions';
import {isRelative} from '../paths';
import {appearancesOf} from './appearances';
import {entityAttributes} from './attributes';
import {asList, joinSpans, spanOf} from './intervals';
import type {Timed} from './positions';
import {shapesOf} from './shapes';
import type {Resolver} from './shapes';

const SOLIDS = ['ellipse', 'ellipsoid', 'box', 'cylinder'];

interface EntityContext {
  resolve: Resolver;
  /** How many positions a moving entity may get between its samples. */
  steps: number;
  omit: Omissions['add'];
}

const isoOf = (time: number): string | null =>
  isBounded(time) ? new Date(time).toISOString() : null;

/** For the extent and downloads: every sample of a point, or a shape as it starts. */
const overview = ({span, times, at}: Timed<Geometry>): Geometry => {
  const start = at(span[0]);
  if (start.type !== 'Point' || times.length < 2) {
    return start;
  }
  const points = times.map(at).filter(sample => sample.type === 'Point');
  return {
    type: 'MultiPoint',
    coordinates: points.map(point => point.coordinates),
  };
};

export const entityFeature = (
  entity: JsonObject,
  {resolve, steps, omit}: EntityContext,
): IncomingFeature => {
  const label = stringOf(entity.name) ?? stringOf(entity.id) ?? 'unnamed';
  for (const resource of [
    recordOf(entity.model).gltf,
    recordOf(entity.billboard).image,
  ]) {
    const uri = stringOf(recordOf(resource).uri ?? resource);
    if (uri && isRelative(uri)) {
      omit('Models and images in other files are not drawn', uri);
    }
  }
  if (SOLIDS.some(name => entity[name])) {
    omit('Ellipses and solids are points on the 2D map', label);
  }

  const shapes = shapesOf(entity, resolve);
  const parts = shapes.flatMap(({pieces}) =>
    pieces.map(piece => checkGeometry(overview(piece))),
  );
  if (parts.includes('bad')) {
    omit('Shapes with bad coordinates are not drawn', label);
  }
  const geometry = combineGeometries(parts.filter(part => part !== 'bad'));

  const properties = entityAttributes(entity);
  const availability = joinSpans(
    asList(entity.availability ?? null).map(spanOf),
  );
  if (entity.availability && availability.length > 0) {
    const [first, last] = availability[availability.length - 1];
    properties.availableFrom = isoOf(availability[0][0]);
    properties.availableUntil = isoOf(last > first ? last + 1 : last);
  }

  const appearances = shapes
    .flatMap(shape => appearancesOf(shape, availability, steps))
    .flatMap(appearance => {
      const valid = cleanGeometry(appearance.geometry);
      return valid ? {...appearance, geometry: valid} : [];
    });
  const isTimeless =
    appearances.length === parts.length &&
    !appearances.some(({span}) => span.some(isBounded));
  return isTimeless
    ? {geometry, properties}
    : {geometry, properties, appearances};
};
