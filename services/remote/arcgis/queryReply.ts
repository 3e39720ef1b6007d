import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {BBox, Polygon, Position} from 'geojson';
import {z} from 'zod';
import {listOf, numbersOf, recordOf} from '../../formats/json/values';
import type {RawFeature} from '../features/featureDraft';
import {loose, parseFeatures} from '../json';
import {SPATIAL_REFERENCE, type Description} from './arcgisService';

const MORE = z.object({exceededTransferLimit: loose(z.boolean())});

const FEATURE_SET = MORE.extend({
  features: z.array(z.unknown()),
  spatialReference: SPATIAL_REFERENCE,
  properties: loose(MORE),
}).describe('a set of features');

interface Ring {
  positions: Position[];
  /** Positive for a clockwise ring, which is an outline and not a hole. */
  area: number;
  bbox: BBox;
}

const ringOf = (value: unknown): Ring => {
  const positions = listOf(value).map(item =>
    numbersOf(listOf(item).slice(0, 2)),
  );
  const bbox: BBox = [Infinity, Infinity, -Infinity, -Infinity];
  let area = 0;
  positions.forEach(([x, y], index) => {
    const [nextX, nextY] = positions[(index + 1) % positions.length];
    area += (nextX - x) * (nextY + y);
    bbox[0] = Math.min(bbox[0], x);
    bbox[1] = Math.min(bbox[1], y);
    bbox[2] = Math.max(bbox[2], x);
    bbox[3] = Math.max(bbox[3], y);
  });
  return {positions, area, bbox};
};

/** Esri lists outlines and holes together. A hole joins the smallest round it. */
const polygonsOf = (rings: Ring[]): Position[][][] => {
  const outlines = rings
    .filter(({area}) => area > 0)
    .sort((a, b) => a.area - b.area);
  const shapes = outlines.map(({positions, bbox}): Polygon => ({
    type: 'Polygon',
    coordinates: [[...positions, positions[0]]],
    bbox,
  }));
  const polygons = outlines.map(({positions}) => [positions]);
  for (const {positions, area} of rings.filter(ring => !(ring.area > 0))) {
    const index = shapes.findIndex(
      shape =>
        area < 0 &&
        positions
          .slice(0, 2)
          .every(point => booleanPointInPolygon(point, shape)),
    );
    if (index >= 0) {
      polygons[index].push(positions);
    } else {
      polygons.push([positions]);
    }
  }
  return polygons;
};

const multi = (type: string, parts: unknown[]) =>
  parts.length === 1
    ? {type, coordinates: parts[0]}
    : {type: `Multi${type}`, coordinates: parts};

/** GeoJSON passes through. */
const toGeoJson = (geometry: unknown): unknown => {
  const {x, y, points, paths, rings} = recordOf(geometry);
  if (rings) {
    return multi('Polygon', polygonsOf(listOf(rings).map(ringOf)));
  }
  if (paths) {
    return multi('LineString', listOf(paths));
  }
  if (points) {
    return multi('Point', listOf(points));
  }
  if (x === undefined) {
    return geometry;
  }
  // An empty point has null or "NaN" here.
  return typeof x === 'number' ? {type: 'Point', coordinates: [x, y]} : null;
};

/** A query's reply in Esri JSON or GeoJSON, with its dates made ISO 8601. */
export const queryReply = (text: string, fields: Description['fields']) => {
  const reply = parseFeatures(text, FEATURE_SET);
  const dates = fields.filter(({type}) => type === 'esriFieldTypeDate');
  const features = reply.features.map(recordOf).map((feature): RawFeature => {
    const properties = recordOf(feature.attributes ?? feature.properties);
    for (const {name} of dates) {
      const value = properties[name];
      if (typeof value === 'number') {
        properties[name] = new Date(value).toJSON();
      }
    }
    return {geometry: toGeoJson(feature.geometry), properties};
  });
  return {
    features,
    crs: reply.spatialReference,
    hasMore: Boolean(
      reply.exceededTransferLimit || reply.properties?.exceededTransferLimit,
    ),
  };
};
