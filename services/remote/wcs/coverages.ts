import type {Extent} from '../../../models/geo';
import {
  childElements,
  childNamed,
  descendantsNamed,
  textOf,
  type Element,
} from '../../text/xml';
import {
  attributeOf,
  childText,
  cornersExtent,
  cornersOf,
  wordsIn,
} from '../ogc/elements';

/** Capabilities give the first four members; DescribeCoverage gives all. */
export interface Coverage {
  name: string;
  title: string;
  abstract?: string;
  extent?: Extent;
  crs: string;
  /** In the coverage's own CRS and axis order. */
  corners: number[];
  axisLabels: string[];
  gridLabels: string[];
  offeredCrs: string[];
  formats: string[];
  noData: number[];
}

const ELEMENTS = [
  'CoverageOfferingBrief',
  'CoverageSummary',
  'CoverageOffering',
  'CoverageDescription',
];

export const textsUnder = (parent: Element, ...names: string[]): string[] =>
  names
    .flatMap(name => descendantsNamed(parent, name).map(textOf))
    .filter(Boolean);

const coverageOf = (element: Element): Coverage => {
  const name = childText(element, 'CoverageId', 'Identifier', 'name');
  // MapServer gives a box in degrees before the one in the coverage's own CRS.
  const envelope = ['Envelope', 'EnvelopeWithTimePeriod']
    .flatMap(kind => descendantsNamed(element, kind))
    .pop();
  const nullValues = descendantsNamed(element, 'nullValues').flatMap(
    childElements,
  );
  return {
    name,
    title: childText(element, 'Title', 'label') || name,
    abstract: childText(element, 'Abstract', 'description') || undefined,
    extent: cornersExtent(
      childNamed(element, 'lonLatEnvelope') ??
        childNamed(element, 'WGS84BoundingBox'),
    ),
    crs: attributeOf(envelope, 'srsName'),
    corners: cornersOf(envelope),
    axisLabels: wordsIn(attributeOf(envelope, 'axisLabels')).slice(0, 2),
    gridLabels: textsUnder(element, 'axisLabels').flatMap(wordsIn).slice(0, 2),
    offeredCrs: textsUnder(
      element,
      'requestResponseCRSs',
      'responseCRSs',
    ).flatMap(wordsIn),
    formats: textsUnder(element, 'formats', 'nativeFormat'),
    noData: [...nullValues.map(textOf), ...textsUnder(element, 'nilValue')]
      .map(parseFloat)
      .filter(Number.isFinite),
  };
};

export const coveragesOf = (root: Element): Coverage[] =>
  ELEMENTS.flatMap(name => descendantsNamed(root, name))
    .map(coverageOf)
    .filter(({name}) => name);
