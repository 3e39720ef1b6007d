import {
  geoArea,
  geoBounds,
  geoCentroid,
  geoContains,
  geoDistance,
} from 'd3-geo';
import type {Feature, MultiPolygon, Polygon} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import type {Place} from '../../models/backend';
import type {LonLat} from '../../models/geo';
import {placeIn} from './place';

export type Outline = Feature<Polygon | MultiPolygon, {name: string}>;

// Smaller parts stay out of the frame, or France would span the Atlantic.
const MAIN_PART_SHARE = 0.2;
const MARGIN_DEGREES = 0.02;

export const outlinesOf = (atlas: Topology, name: string): Outline[] =>
  feature(atlas, atlas.objects[name] as GeometryCollection)
    .features as Outline[];

const mainParts = (outlines: Outline[]): MultiPolygon => {
  const parts = outlines.flatMap(({geometry}) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
  const areas = parts.map(coordinates =>
    geoArea({type: 'Polygon', coordinates}),
  );
  const least = Math.max(...areas) * MAIN_PART_SHARE;
  return {
    type: 'MultiPolygon',
    coordinates: parts.filter((_part, index) => areas[index] >= least),
  };
};

/** A region that is too small for the atlas is framed by its towns. */
export const regionPlace = (
  name: string,
  outlines: Outline[],
  towns: LonLat[],
): Place => {
  const shape =
    outlines.length > 0
      ? mainParts(outlines)
      : {type: 'MultiPoint' as const, coordinates: towns};
  const centroid = geoCentroid(shape);
  // The centroid of Croatia is in Bosnia, and that of Indonesia is at sea.
  const centre =
    towns.length === 0 || geoContains(shape, centroid)
      ? centroid
      : towns.reduce((best, town) =>
          geoDistance(town, centroid) < geoDistance(best, centroid)
            ? town
            : best,
        );
  const [[west, south], [east, north]] = geoBounds(shape);
  const margin = outlines.length > 0 ? 0 : MARGIN_DEGREES;
  // A flat map has no room at the pole, where Antarctica has its centroid.
  const pin: LonLat = east - west === 360 ? [0, (south + north) / 2] : centre;
  return placeIn(name, pin, [
    west - margin,
    south - margin,
    east + margin + (east < west ? 360 : 0),
    north + margin,
  ]);
};
