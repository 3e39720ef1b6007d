import {
  hostNameOf,
  hostOf,
  queryOf,
  resolveUrl,
  withoutParameters,
  withoutQuery,
  withQuery,
} from '../../../utils/url';

const ORIGIN = /^\w+:\/\/[^/?#]*/;

// What one request asks for, as against what names the service or narrows it.
const REQUEST_PARAMETERS = `service request version acceptVersions sections
  exceptions format transparent layer layers style styles crs srs bbox width
  height query_layers info_format tileMatrixSet tileMatrix tileRow tileCol
  typeName typeNames outputFormat srsName count maxFeatures startIndex
  resultType coverage coverageId identifier response_crs resX resY subset
  subsettingCrs outputCrs scaleSize`.split(/\s+/);

/** A pasted request without its own parameters. Any others are kept. */
export const serviceAddress = (url: string): string =>
  withoutParameters(url, REQUEST_PARAMETERS);

/** A saved capabilities document, whose address answers no other request. */
export const isDocument = (url: string): boolean =>
  /\.xml$/i.test(withoutQuery(url));

const isLoopback = (url: string): boolean =>
  /^(localhost|(127|0)\.[\d.]+)$/.test(hostNameOf(url));

const isPrivate = (url: string): boolean =>
  /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\.[\d.]+$|^[^.]*$/.test(
    hostNameOf(url),
  );

/**
 * A link in a reply that came from `from`. A server behind a proxy advertises
 * its inner address, or http for https, so the origin that answered replaces
 * those. The parameters of `from`, such as a key, go to that origin alone.
 */
export const reachableLink = (link: string, from: string): string => {
  const url = resolveUrl(link, from);
  const isSameName = hostNameOf(url) === hostNameOf(from);
  const isDowngrade = url.startsWith('http:') && from.startsWith('https:');
  const isOwn = isSameName
    ? hostOf(url) === hostOf(from) || isDowngrade
    : isLoopback(url) || (isPrivate(url) && !isPrivate(from));
  return isOwn
    ? withQuery(
        url.replace(ORIGIN, () => ORIGIN.exec(from)?.[0] ?? ''),
        queryOf(serviceAddress(from)),
      )
    : url;
};
