import type {Extent} from '../../../models/geo';
import {
  childElements,
  childNamed,
  childrenNamed,
  descendantsNamed,
  textOf,
  type Element,
} from '../../text/xml';
import {extentOf} from '../../geometry/extent';

type Parent = Element | undefined;

/** The first text under any of the names, which differ between versions. */
export const childText = (parent: Parent, ...names: string[]): string =>
  names.map(name => textOf(childNamed(parent, name))).find(Boolean) ?? '';

export const wordsIn = (text: string): string[] =>
  text.split(/\s+/).filter(Boolean);

export const numbersIn = (element: Parent): number[] =>
  wordsIn(textOf(element)).map(Number);

export const attributeOf = (element: Parent, name: string): string =>
  element?.getAttribute(name)?.trim() ?? '';

/** The link on an element or on its OnlineResource, whatever its prefix. */
export const hrefOf = (element: Parent): string => {
  const holder = childNamed(element, 'OnlineResource') ?? element;
  const link = Array.from(holder?.attributes ?? []).find(({name}) =>
    /(^|:)(href|onlineResource)$/.test(name),
  );
  return link?.value.trim() ?? '';
};

export const edgesOf = (box: Parent): number[] =>
  ['minx', 'miny', 'maxx', 'maxy'].map(edge =>
    parseFloat(attributeOf(box, edge)),
  );

/** From an element whose first two children are the corners. */
export const cornersOf = (box: Parent): number[] =>
  childElements(box)
    .slice(0, 2)
    .flatMap(corner => numbersIn(corner).slice(0, 2));

export const cornersExtent = (box: Parent): Extent | undefined =>
  extentOf(cornersOf(box));

export const operationOf = (root: Element, name: string): Parent =>
  childrenNamed(childNamed(root, 'OperationsMetadata'), 'Operation').find(
    operation => attributeOf(operation, 'name') === name,
  ) ?? descendantsNamed(childNamed(root, 'Capability'), name)[0];
