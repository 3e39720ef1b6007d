import type {Geometry, Position} from 'geojson';
import type {TimeSpan} from '../../../models/time';
import {DEGREES_PER_RADIAN} from '../../crs/earthCentred';
import {shortWay} from '../../geometry/dateLine';
import {listOf, numbersOf, recordOf} from '../json/values';
import type {JsonObject} from '../json/values';
import {asList, overlap, partsWithin, shownSpans, spanOf} from './intervals';
import {fixedPositions, timedPositions} from './positions';
import type {Timed} from './positions';

/** The position of the entity that a reference such as "ISS#position" names. */
export type Resolver = (reference: unknown) => Timed<Position>[];

/** One thing that an entity draws, through time. */
export interface Shape {
  pieces: Timed<Geometry>[];
  shown: TimeSpan[];
  /** For the entity's own point, whose path is drawn too. */
  track?: Timed<Position>[];
}

const POINT_GRAPHICS = ['point', 'billboard', 'model', 'label'];
const LINE_GRAPHICS = ['polyline', 'corridor', 'wall', 'polylineVolume'];

export const recordsOf = (property: unknown): JsonObject[] =>
  asList(property).map(recordOf);

const graphicsOf = (entity: JsonObject, names: string[]): JsonObject[] =>
  names.filter(name => entity[name]).flatMap(name => recordsOf(entity[name]));

export const referencesOf = (entity: JsonObject): unknown[] => [
  ...recordsOf(entity.position).flatMap(({reference}) => reference ?? []),
  ...graphicsOf(entity, [...LINE_GRAPHICS, 'polygon'])
    .flatMap(({positions}) => recordsOf(positions))
    .flatMap(({references}) => listOf(references)),
];

export const positionOf = (
  entity: JsonObject,
  resolve: Resolver,
): Timed<Position>[] => {
  const values = recordsOf(entity.position);
  const borrowed = values.flatMap(({reference, interval}) =>
    (reference ? resolve(reference) : []).map(piece => ({
      ...piece,
      span: overlap(piece.span, spanOf(interval)),
    })),
  );
  return [...timedPositions(values), ...borrowed];
};

/** Vertices that are given, or that follow other entities. */
const verticesOf = (
  value: JsonObject,
  resolve: Resolver,
): Timed<Position[]> => {
  const span = spanOf(value.interval);
  if (!value.references) {
    const line = shortWay(fixedPositions(value));
    return {span, times: [], at: () => line};
  }
  const tracks = listOf(value.references)
    .map(resolve)
    .filter(track => track.length > 0);
  return {
    span: tracks
      .map((track): TimeSpan => [
        track[0].span[0],
        track[track.length - 1].span[1],
      ])
      .reduce(overlap, span),
    times: tracks.flat().find(({times}) => times.length > 0)?.times ?? [],
    at: time =>
      shortWay(
        tracks.map(track =>
          (track.find(piece => time <= piece.span[1]) ?? track[0]).at(time),
        ),
      ),
  };
};

const holesOf = (holes: unknown): Position[][] =>
  Object.entries(recordsOf(holes)[0] ?? {}).flatMap(([kind, rings]) =>
    listOf(rings).map(ring => shortWay(fixedPositions({[kind]: ring}))),
  );

const rectangleOf = ({
  wsen,
  wsenDegrees,
  interval,
}: JsonObject): Timed<Geometry> => {
  const given = wsen
    ? numbersOf(wsen).map(r => r * DEGREES_PER_RADIAN)
    : numbersOf(wsenDegrees);
  const [west, south, edge, north] = given.slice(-4);
  const east = edge < west ? edge + 360 : edge;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return {
    span: spanOf(interval),
    times: [],
    at: () => ({type: 'Polygon', coordinates: [ring]}),
  };
};

const drawn = <Value>(
  pieces: Timed<Value>[],
  draw: (value: Value) => Geometry,
): Timed<Geometry>[] =>
  pieces.map(piece => ({...piece, at: time => draw(piece.at(time))}));

export const shapesOf = (entity: JsonObject, resolve: Resolver): Shape[] => {
  const vertices = ({positions}: JsonObject) =>
    recordsOf(positions).map(value => verticesOf(value, resolve));
  const graphics = (
    names: string[],
    read: (graphic: JsonObject) => Timed<Geometry>[],
  ): Shape[] =>
    graphicsOf(entity, names).map(graphic => ({
      pieces: read(graphic),
      shown: partsWithin(shownSpans(graphic.show), spanOf(graphic.interval)),
    }));
  const [marker] = graphicsOf(entity, POINT_GRAPHICS).sort(
    (a, b) => Number(a.show === false) - Number(b.show === false),
  );
  const track = positionOf(entity, resolve);
  return [
    {
      track,
      pieces: drawn(track, coordinates => ({
        type: 'Point',
        coordinates,
      })),
      shown: shownSpans(marker?.show),
    },
    ...graphics(LINE_GRAPHICS, line =>
      drawn(vertices(line), coordinates => ({type: 'LineString', coordinates})),
    ),
    ...graphics(['polygon'], polygon =>
      drawn(vertices(polygon), ring => ({
        type: 'Polygon',
        coordinates: [ring, ...holesOf(polygon.holes)],
      })),
    ),
    ...graphics(['rectangle'], ({coordinates}) =>
      recordsOf(coordinates).map(rectangleOf),
    ),
  ];
};
