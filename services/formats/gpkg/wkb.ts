/* eslint-disable no-bitwise -- the header packs its flags into one byte */
import type {Geometry, Position} from 'geojson';
import {assertNesting} from '../../../utils/limits';
import {viewOf} from '../memoryFile';
import {arcsToLine} from './arc';

const MAGIC = 0x4750;
const HEADER_BYTES = 8;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];
const CURVES = [2, 8, 9];
const SURFACES = [3, 10, 17];

const pointsIn = (parts: Geometry[]): Position[] =>
  parts.flatMap(part =>
    part.type === 'Point' && part.coordinates.length > 0
      ? [part.coordinates]
      : [],
  );
const linesIn = (parts: Geometry[]): Position[][] =>
  parts.flatMap(part => (part.type === 'LineString' ? [part.coordinates] : []));
const polygonsIn = (parts: Geometry[]): Position[][][] =>
  parts.flatMap(part => (part.type === 'Polygon' ? [part.coordinates] : []));

/** Decodes a GeoPackage geometry, with curves as lines. Throws if it is damaged. */
export const decodeGeometry = (blob: Uint8Array): Geometry => {
  const view = viewOf(blob);
  let at = HEADER_BYTES + ENVELOPE_BYTES[(view.getUint8(3) >> 1) & 7];
  if (view.getUint16(0) !== MAGIC || Number.isNaN(at)) {
    throw new Error('Not a GeoPackage geometry');
  }
  const skip = (bytes: number) => (at += bytes) - bytes;

  const geometry = (depth: number, allowed?: number[]): Geometry => {
    assertNesting(depth);
    const littleEndian = view.getUint8(skip(1)) === 1;
    const integer = () => view.getUint32(skip(4), littleEndian);
    const real = () => view.getFloat64(skip(8), littleEndian);
    const code = integer();
    // The thousands say whether there is a height (1), a measure (2) or both.
    const extras = Math.floor(code / 1000);
    const type = extras <= 3 ? code % 1000 : code;
    if (allowed && !allowed.includes(type)) {
      throw new Error(`Geometry type ${code} is out of place`);
    }

    const position = (): Position => {
      const values = extras & 1 ? [real(), real(), real()] : [real(), real()];
      skip(extras & 2 ? 8 : 0);
      return values;
    };
    const many = <Item>(read: () => Item): Item[] => {
      const items = [];
      for (let left = integer(); left > 0; left--) {
        items.push(read());
      }
      return items;
    };
    const parts = (types?: number[]) => many(() => geometry(depth + 1, types));

    switch (type) {
      case 1: {
        const coordinates = position();
        return {
          type: 'Point',
          coordinates: Number.isNaN(coordinates[0]) ? [] : coordinates,
        };
      }
      case 2:
        return {type: 'LineString', coordinates: many(position)};
      case 3:
      case 17: // Triangle
        return {type: 'Polygon', coordinates: many(() => many(position))};
      case 4:
        return {type: 'MultiPoint', coordinates: pointsIn(parts([1]))};
      case 5:
      case 11: // MultiCurve
        return {
          type: 'MultiLineString',
          coordinates: linesIn(parts(type === 5 ? [2] : CURVES)),
        };
      case 6:
      case 12: // MultiSurface
      case 15: // PolyhedralSurface
      case 16: // TIN
        return {type: 'MultiPolygon', coordinates: polygonsIn(parts(SURFACES))};
      case 7:
        return {type: 'GeometryCollection', geometries: parts()};
      case 8: // CircularString
        return {type: 'LineString', coordinates: arcsToLine(many(position))};
      case 9: // CompoundCurve
        return {
          type: 'LineString',
          coordinates: linesIn(parts(CURVES)).flatMap((line, i) =>
            line.slice(i > 0 ? 1 : 0),
          ),
        };
      case 10: // CurvePolygon
        return {type: 'Polygon', coordinates: linesIn(parts(CURVES))};
      default:
        throw new Error(`Unknown geometry type ${code}`);
    }
  };
  return geometry(0);
};
