import {z} from 'zod';
import type {Attributes} from '../../../models/layerDraft';
import {recordOf} from '../../formats/json/values';
import {assertNesting} from '../../../utils/limits';
import {childElements, textOf, type Element} from '../../text/xml';
import type {RawFeature} from '../features/featureDraft';
import {attributeOf as typedValue} from '../../formats/numbers';
import {loose, parseFeatures} from '../json';
import {attributeOf, hrefOf} from '../ogc/elements';
import {parseXmlReply} from '../ogc/openService';
import {unexpectedReply} from '../request';
import {gmlGeometry, isGeometry} from './gmlGeometry';

export interface FeatureReply {
  features: RawFeature[];
  isGml: boolean;
  crs?: string;
  /** Of the whole layer, where the server says. */
  matched?: number;
  hasArcs: boolean;
}

const EXPECTED = 'a collection of features';

const GEOJSON = z
  .object({
    features: z.array(z.unknown()),
    crs: loose(z.object({properties: z.object({name: z.string()})})),
    numberMatched: loose(z.number()),
    totalFeatures: loose(z.number()),
  })
  .describe(EXPECTED);

const gmlFeature = (feature: Element): RawFeature => {
  const values = new Map<string, string>();
  const shapes: Element[] = [];
  const visit = (element: Element, path: string[]) => {
    assertNesting(path.length);
    const children = childElements(element);
    if (path.length > 1 && isGeometry(element)) {
      shapes.push(element);
    } else if (children.length > 0) {
      children
        .filter(({localName}) => localName !== 'boundedBy')
        .forEach(child => visit(child, [...path, child.localName ?? '']));
    } else if (path.length > 0) {
      const name = path.join('.');
      const text = textOf(element) || hrefOf(element);
      const earlier = values.get(name);
      values.set(
        name,
        earlier && earlier !== text ? `${earlier}, ${text}` : text,
      );
    }
  };
  visit(feature, []);
  const properties: Attributes = Object.fromEntries(
    Array.from(values, ([name, text]) => [
      name,
      text ? typedValue(text) : null,
    ]),
  );
  return {geometry: gmlGeometry(shapes), properties};
};

const gmlReply = (text: string): FeatureReply => {
  const root = parseXmlReply(text, EXPECTED);
  if (!root.localName?.endsWith('FeatureCollection')) {
    throw unexpectedReply(EXPECTED);
  }
  const features = childElements(root)
    .filter(({localName}) => /^(member|featureMembers?)$/.test(localName ?? ''))
    .flatMap(childElements)
    .map(gmlFeature);
  // In 1.1, only a reply without features, as to a count, counts the layer.
  const count =
    attributeOf(root, 'numberMatched') ||
    (features.length === 0 && attributeOf(root, 'numberOfFeatures'));
  // A bounding box may be in another CRS than the shapes.
  const crs =
    /<(?!(?:\w+:)?(?:Envelope|Box)\b)[^<>]*\ssrsName=["']([^"']+)/.exec(text) ??
    /\ssrsName=["']([^"']+)/.exec(text);
  return {
    features,
    isGml: true,
    crs: crs?.[1],
    matched: Number(count) || undefined,
    hasArcs: /<gml\w*:(Arc|Circle)/.test(text),
  };
};

/** A GetFeature reply, in GML or GeoJSON. */
export const featureReply = (text: string): FeatureReply => {
  if (!/^\s*\{/.test(text)) {
    return gmlReply(text);
  }
  const reply = parseFeatures(text, GEOJSON);
  return {
    features: reply.features.map(recordOf).map(({geometry, properties}) => ({
      geometry,
      properties: recordOf(properties),
    })),
    isGml: false,
    crs: reply.crs?.properties.name,
    matched: reply.numberMatched ?? reply.totalFeatures,
    hasArcs: false,
  };
};
