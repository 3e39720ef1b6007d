import type {Geometry, Position} from 'geojson';
import {combineGeometries} from '../../formats/geometry';
import {assertNesting} from '../../../utils/limits';
import {childElements, textOf, type Element} from '../../text/xml';
import {attributeOf, numbersIn, wordsIn} from '../ogc/elements';

const LINE = /^(LineString|Curve|CompositeCurve|LinearRing|Ring)$/;
const AREA = /^(Polygon|PolygonPatch|Triangle|Rectangle)$/;
const COMPOUND = /^(Multi\w+|\w*Surface|\w*Solid|OrientableCurve|Tin)$/;
const BOUNDARY = /^(exterior|interior|outerBoundaryIs|innerBoundaryIs)$/;

const nameOf = (element: Element): string => element.localName ?? '';

export const isGeometry = (element: Element): boolean =>
  /\/gml(\/[\d.]+)?$|:gml$/.test(element.namespaceURI ?? '') &&
  [/^Point$/, LINE, AREA, COMPOUND].some(kind => kind.test(nameOf(element)));

const dimensionOf = (element: Element, inherited: number): number => {
  const own = Number(attributeOf(element, 'srsDimension'));
  return own >= 2 ? own : inherited;
};

const tuples = (element: Element): Position[] => {
  const [decimal, comma, space] = ['decimal', 'cs', 'ts'].map(name =>
    element.getAttribute(name),
  );
  const text = textOf(element);
  const items = space?.trim()
    ? text.split(space)
    : wordsIn(text.replace(/,\s+/g, ','));
  return items.map(tuple =>
    tuple
      .trim()
      .split(comma || ',')
      .map(value => parseFloat(value.replace(decimal || '.', '.'))),
  );
};

const positionList = (element: Element, dimension: number): Position[] => {
  const numbers = numbersIn(element);
  return Array.from({length: Math.ceil(numbers.length / dimension)}, (_, at) =>
    numbers.slice(at * dimension, (at + 1) * dimension),
  );
};

/** Every position under an element, in order, however it is written. */
const positionsIn = (
  element: Element,
  inherited: number,
  depth: number,
): Position[] => {
  assertNesting(depth);
  const dimension = dimensionOf(element, inherited);
  switch (element.localName) {
    case 'pos':
      return [numbersIn(element)];
    case 'posList':
      return positionList(element, dimension);
    case 'coordinates':
      return tuples(element);
    case 'coord':
      return [childElements(element).flatMap(numbersIn)];
    default:
      return childElements(element).flatMap(child =>
        positionsIn(child, dimension, depth + 1),
      );
  }
};

/** All the points, lines and areas under GML 2 or 3 geometry elements. */
export const gmlGeometry = (elements: Element[]): Geometry | null => {
  const points: Position[] = [];
  const lines: Position[][] = [];
  const areas: Position[][][] = [];
  const visit = (element: Element, inherited: number, depth: number) => {
    assertNesting(depth);
    const name = nameOf(element);
    const dimension = dimensionOf(element, inherited);
    const positions = (part: Element) => positionsIn(part, dimension, depth);
    const parts = childElements(element);
    if (name === 'Point') {
      points.push(positions(element)[0] ?? []);
    } else if (LINE.test(name)) {
      lines.push(positions(element));
    } else if (AREA.test(name)) {
      areas.push(
        parts.filter(part => BOUNDARY.test(nameOf(part))).map(positions),
      );
    } else {
      parts.forEach(part => visit(part, dimension, depth + 1));
    }
  };
  elements.forEach(element => visit(element, 2, 0));

  const kinds = {Point: points, LineString: lines, Polygon: areas};
  return combineGeometries(
    Object.entries(kinds)
      .filter(([, parts]) => parts.length > 0)
      .map(
        ([type, parts]) =>
          (parts.length === 1
            ? {type, coordinates: parts[0]}
            : {type: `Multi${type}`, coordinates: parts}) as Geometry,
      ),
  );
};
