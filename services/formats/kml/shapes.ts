import type {Geometry, Position} from 'geojson';
import type {Attributes} from '../../../models/layerDraft';
import {combineGeometries} from '../geometry';
import {assertTrackLength} from '../../../utils/limits';
import {numberOrText} from '../numbers';
import type {Omissions} from '../omissions';
import {createVertexValues} from '../vertexValues';
import {nodesIn, textIn} from '../xml/xmlNode';
import type {XmlNode} from '../xml/xmlNode';
import {parseCoordinates, tupleOf} from './coordinates';

const SHAPE =
  /^(Point|LineString|LinearRing|Polygon|Model|Track|Multi[A-Z]\w+|GeometryCollection)$/;

interface ShapeReader {
  /** Takes the parts of a long track as they stream by. */
  takeTrackPart(node: XmlNode, parent: XmlNode): boolean;
  geometryOf(placemark: XmlNode): Geometry | null;
  trackAttributes(): Attributes;
}

const lineOf = (node: XmlNode): Position[] =>
  parseCoordinates(textIn(node, 'coordinates'));

const ringsOf = (polygon: XmlNode): Position[][] =>
  [
    ...nodesIn(polygon, 'outerBoundaryIs'),
    polygon,
    ...nodesIn(polygon, 'innerBoundaryIs'),
  ]
    .flatMap(boundary => nodesIn(boundary, 'LinearRing'))
    .map(lineOf);

/**
 * Reads the geometry of one placemark. togeojson would drop short or spaced
 * coordinates without a word, and needs a whole track as a DOM.
 */
export const createShapeReader = (omit: Omissions['add']): ShapeReader => {
  const tracks = new Map<XmlNode, Position[]>();
  const values = createVertexValues(omit);
  const counts = new Map<string, number>();
  let vertexCount = 0;

  const addValue = (series: string, value: string | number) => {
    const vertex = counts.get(series) ?? 0;
    assertTrackLength(vertex + 1);
    counts.set(series, vertex + 1);
    values.set(series, vertex, value);
  };

  const geometryOf = (node: XmlNode): Geometry | null => {
    switch (node.name) {
      case 'Point':
        return {type: 'Point', coordinates: lineOf(node)[0] ?? []};
      case 'LineString':
      case 'LinearRing':
        return {type: 'LineString', coordinates: lineOf(node)};
      case 'Polygon':
        return {type: 'Polygon', coordinates: ringsOf(node)};
      case 'Track':
        return {
          type: 'LineString',
          coordinates: tracks.get(node) ?? [],
        };
      case 'Model': {
        const [place] = nodesIn(node, 'Location');
        omit('Models are drawn as points', textIn(node, 'Link'));
        return {
          type: 'Point',
          coordinates: tupleOf([
            textIn(place, 'longitude'),
            textIn(place, 'latitude'),
          ]),
        };
      }
      default:
        return combineGeometries(
          nodesIn(node)
            .filter(({name}) => SHAPE.test(name))
            .map(geometryOf),
        );
    }
  };

  return {
    geometryOf,
    trackAttributes: () =>
      values.toAttributes(vertexCount, 'timestamp', 'endTimestamp'),
    takeTrackPart: (node, parent) => {
      if (parent.name === 'Track' && node.name === 'coord') {
        const line = tracks.get(parent) ?? [];
        tracks.set(parent, line);
        // An empty coord is a moment with no fix: the track stays where it was.
        const text = textIn(node);
        line.push(...(text ? [tupleOf(text.split(/[\s,]+/))] : line.slice(-1)));
        assertTrackLength(++vertexCount);
      } else if (parent.name === 'Track' && node.name === 'when') {
        addValue('times', textIn(node));
      } else if (parent.name === 'SimpleArrayData' || node.name === 'angles') {
        addValue(
          parent.attributes.name ?? node.name,
          numberOrText(textIn(node)),
        );
      } else {
        return false;
      }
      return true;
    },
  };
};
