import type {PortalResult, Resource} from '../../../models/catalog';
import {queryValue} from '../../../utils/url';
import {
  childElements,
  childNamed,
  childrenNamed,
  textOf,
  type Element,
} from '../../text/xml';
import {splitNames} from '../offer';
import {attributeOf, childText, wordsIn} from '../ogc/elements';
import {serviceAddress} from '../ogc/links';
import {parseXmlReply} from '../ogc/openService';
import {fetchText, unexpectedReply} from '../request';
import {
  linkResource,
  nothingToAdd,
  UNTITLED,
  VAGUE_FORMATS,
  type Link,
} from './results';
import type {PortalQuery, Search} from './search';

const EXPECTED = 'a CSW search result';

/** pycsw ignores `escapeChar`, so the marks are ones that need no escaping. */
const containing = (word: string): string => {
  const [any, one, escape] = ['%*~§', '_?#¤', '\\!^¬'].map(
    marks => [...marks].find(mark => !word.includes(mark)) ?? marks[0],
  );
  const literal = word.replace(/[<>&]/g, mark => `&#${mark.charCodeAt(0)};`);
  return `<ogc:PropertyIsLike wildCard="${any}" singleChar="${one}" escapeChar="${escape}">
    <ogc:PropertyName>csw:AnyText</ogc:PropertyName>
    <ogc:Literal>${any}${literal}${any}</ogc:Literal>
  </ogc:PropertyIsLike>`;
};

const constraintOf = (text: string): string => {
  const tests = wordsIn(text).map(containing);
  const filter =
    tests.length > 1 ? `<ogc:And>${tests.join('')}</ogc:And>` : tests[0];
  return filter
    ? `<csw:Constraint version="1.1.0"><ogc:Filter>${filter}</ogc:Filter></csw:Constraint>`
    : '';
};

const getRecords = ({text, start, count}: PortalQuery): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
  <csw:GetRecords xmlns:csw="http://www.opengis.net/cat/csw/2.0.2"
    xmlns:ogc="http://www.opengis.net/ogc" service="CSW" version="2.0.2"
    resultType="results" startPosition="${start ?? 1}" maxRecords="${count}"
    outputSchema="http://www.opengis.net/cat/csw/2.0.2">
    <csw:Query typeNames="csw:Record">
      <csw:ElementSetName>full</csw:ElementSetName>${constraintOf(text)}
    </csw:Query>
  </csw:GetRecords>`;

const linkOf = (element: Element): Link => {
  const format =
    attributeOf(element, 'protocol') || attributeOf(element, 'scheme');
  // On a link to capabilities, the name is a label and not a layer.
  const namesLayer = /^OGC:/i.test(format) && !/capabilities/i.test(format);
  return {
    url: textOf(element),
    format,
    layer: namesLayer ? attributeOf(element, 'name') : undefined,
  };
};

/** Adds the layers that a record's other links name on the same service. */
const withAllLayers = (chosen: Resource, all: Resource[]): Resource => {
  if (chosen.type !== 'service') {
    return chosen;
  }
  const layers = all.flatMap(link =>
    link.type === 'service' &&
    link.service === chosen.service &&
    serviceAddress(link.url) === serviceAddress(chosen.url)
      ? (link.layers ??
        splitNames(
          queryValue(link.url, 'layers') ?? queryValue(link.url, 'typeName'),
        ))
      : [],
  );
  return layers.length > 0 ? {...chosen, layers: [...new Set(layers)]} : chosen;
};

const resultOf = (record: Element, position: number): PortalResult => {
  const title = childText(record, 'title') || UNTITLED;
  const usable = ['URI', 'references']
    .flatMap(name => childrenNamed(record, name))
    .flatMap(link => linkResource(linkOf(link), title) ?? []);
  // A record's links are one dataset in several forms, of which WMS is surest.
  const best =
    usable.find(({format}) => format === 'WMS') ??
    usable.find(({format}) => !VAGUE_FORMATS.includes(format)) ??
    usable.at(0);
  return {
    id: childText(record, 'identifier') || String(position),
    title,
    publisher: childText(record, 'publisher', 'creator'),
    ...(best
      ? {
          ...best,
          resource: withAllLayers(
            best.resource,
            usable.map(({resource}) => resource),
          ),
        }
      : nothingToAdd(childrenNamed(record, 'format').map(textOf))),
  };
};

export const searchCsw: Search = async (portal, query, context) => {
  const text = await fetchText(serviceAddress(portal.url), context, {
    method: 'post',
    data: getRecords(query),
    headers: {'Content-Type': 'application/xml'},
  });
  const page = childNamed(parseXmlReply(text, EXPECTED), 'SearchResults');
  if (!page) {
    throw unexpectedReply(EXPECTED);
  }
  const start = query.start ?? 1;
  const results = childElements(page).map((record, index) =>
    resultOf(record, start + index),
  );
  const total = parseInt(attributeOf(page, 'numberOfRecordsMatched'), 10) || 0;
  const next = Number(attributeOf(page, 'nextRecord'));
  const hasMore = results.length > 0 && next > start && next <= total;
  return {results, total, next: hasMore ? next : null};
};
