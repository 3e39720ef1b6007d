import type {LegendItem} from '../../../models/layer';
import type {RequestContext} from '../../../models/service';
import {
  hostOf,
  queryOf,
  withoutQuery,
  withQuery,
  type Query,
} from '../../../utils/url';
import {
  childNamed,
  descendantsNamed,
  parseXml,
  type Element,
} from '../../text/xml';
import {approved, fetchText, unexpectedReply} from '../request';
import {attributeOf, childText, hrefOf, operationOf} from './elements';
import {isDocument, reachableLink, serviceAddress} from './links';

export type OgcKind = 'WMS' | 'WMTS' | 'WFS' | 'WCS';

export interface OgcService {
  root: Element;
  version: string;
  title: string;
  abstract?: string;
  provider?: string;
  /** Where requests go, with the parameters that all of them keep. */
  endpoint: string;
  /** Makes a link in the capabilities one that can be reached. */
  link(href: string): string;
}

const MAIN_OPERATION: Record<OgcKind, string> = {
  WMS: 'GetMap',
  WMTS: 'GetTile',
  WFS: 'GetFeature',
  WCS: 'GetCoverage',
};

export const ogcKindOf = (root: Element): OgcKind | undefined => {
  const name = `${root.localName} ${root.namespaceURI}`;
  const patterns: [OgcKind, RegExp][] = [
    ['WMS', /^(WMS|WMT_MS)_Capabilities /],
    ['WFS', /^WFS_Capabilities /],
    ['WCS', /^(WCS_Capabilities |CoverageDescriptions? |Capabilities .*\/wcs)/],
    ['WMTS', /^Capabilities .*\/wmts/],
  ];
  return patterns.find(([, pattern]) => pattern.test(name))?.[0];
};

export const parseXmlReply = (text: string, expected: string): Element => {
  if (!/^\s*</.test(text) || /<html[\s>]/i.test(text.slice(0, 1000))) {
    throw unexpectedReply(expected);
  }
  return parseXml(text);
};

export const openService = async (
  kind: OgcKind,
  url: string,
  query: Query,
  context: RequestContext,
): Promise<OgcService> => {
  const address = serviceAddress(await approved(url, context));
  const expected = `a ${kind} capabilities document`;
  const request = isDocument(url)
    ? url
    : withQuery(address, {SERVICE: kind, REQUEST: 'GetCapabilities', ...query});
  const root = parseXmlReply(await fetchText(request, context), expected);
  const found = ogcKindOf(root);
  if (found !== kind) {
    throw found
      ? new Error(`This address is a ${found} service. Choose that type.`)
      : unexpectedReply(expected);
  }

  const gets = descendantsNamed(operationOf(root, MAIN_OPERATION[kind]), 'Get');
  const advertised = hrefOf(
    gets.find(get => get.textContent?.includes('KVP')) ?? gets[0],
  );
  // The address that answered is surer than the advertised one.
  const endpoint = serviceAddress(
    isDocument(url) && advertised
      ? reachableLink(advertised, url)
      : withQuery(
          withQuery(withoutQuery(address), queryOf(advertised)),
          queryOf(address),
        ),
  );
  const about =
    childNamed(root, 'Service') ?? childNamed(root, 'ServiceIdentification');
  const [contact] = descendantsNamed(about, 'ContactPersonPrimary');
  return {
    root,
    version: attributeOf(root, 'version'),
    title: childText(about, 'Title', 'label') || hostOf(url),
    abstract: childText(about, 'Abstract', 'description') || undefined,
    provider:
      childText(childNamed(root, 'ServiceProvider'), 'ProviderName') ||
      childText(contact, 'ContactOrganization') ||
      undefined,
    endpoint,
    link: href =>
      withoutQuery(href) === withoutQuery(advertised)
        ? withQuery(endpoint, queryOf(href))
        : reachableLink(href, url),
  };
};

export const legendOf = async (
  service: OgcService,
  layer: {title: string; legendUrl?: string},
  context: RequestContext,
): Promise<LegendItem[]> => {
  if (!layer.legendUrl) {
    return [];
  }
  // ArcGIS escapes the ampersands between a link's parameters.
  const href = layer.legendUrl.includes('&')
    ? layer.legendUrl
    : layer.legendUrl.replaceAll('%26', '&');
  // A legend that is declined, or has no proper address, costs only itself.
  return approved(service.link(href), context).then(
    imageUrl => [{label: layer.title, imageUrl}],
    () => [],
  );
};
