// React Native's own URL class is incomplete, and a standard one would escape
// the braces of a tile template.
import Url from 'url-parse';

export type Query = Record<string, string | number | boolean | undefined>;

// The empty location keeps url-parse from resolving against the browser's page.
const parse = (url: string) => new Url(url, {});

/** With its port, if any; empty where `url` is not absolute. */
export const hostOf = (url: string): string => parse(url).host;

export const hostNameOf = (url: string): string => parse(url).hostname;

export const resolveUrl = (url: string, base: string): string =>
  new Url(url, base).toString();

export const decodeUrlPart = (part: string): string => {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
};

export const fileNameOf = (url: string): string =>
  decodeUrlPart(parse(url).pathname.split('/').filter(Boolean).pop() ?? '');

export const withoutQuery = (url: string): string => url.split(/[?#]/)[0];

const pairsOf = (url: string): string[] =>
  parse(url).query.slice(1).split('&').filter(Boolean);

const nameOf = (pair: string): string =>
  decodeUrlPart(pair.split('=')[0]).toLowerCase();

const valueOf = (pair: string): string =>
  decodeUrlPart(pair.replace(/^[^=]*=?/, '').replaceAll('+', ' '));

/** Names match in any case, as they do for OGC and ArcGIS servers. */
export const queryValue = (url: string, name: string): string | undefined => {
  const pair = pairsOf(url).find(each => nameOf(each) === name.toLowerCase());
  return pair && valueOf(pair);
};

export const queryOf = (url: string): Query =>
  Object.fromEntries(
    pairsOf(url).map(pair => [
      decodeUrlPart(pair.split('=')[0]),
      valueOf(pair),
    ]),
  );

/** Adds to the path, and keeps the query. */
export const withPath = (url: string, path: string): string =>
  `${withoutQuery(url).replace(/\/$/, '')}/${path}${parse(url).query}`;

// Some map servers split lists and CRS codes before they unescape them.
const encodeValue = (value: string): string =>
  encodeURIComponent(value).replace(/%(2C|3A|2F|24)/g, decodeURIComponent);

/** Sets parameters, or removes those given as undefined. The rest are kept. */
export const withQuery = (url: string, query: Query): string => {
  const replaced = Object.keys(query).map(name => name.toLowerCase());
  const pairs = [
    ...pairsOf(url).filter(pair => !replaced.includes(nameOf(pair))),
    ...Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(pair => pair.map(String).map(encodeValue).join('=')),
  ];
  return withoutQuery(url) + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
};

export const withoutParameters = (url: string, names: string[]): string =>
  withQuery(url, Object.fromEntries(names.map(name => [name, undefined])));

const SECRET_NAME =
  /(key|keyid|keypairid|token|secret|password|passwd|signature|credentials?|accessid|sessionid|connectid)$|^(auth|authorization|appid|appcode|api|jwt|hmac|pass|pwd|pw|policy|sig|ticket|tk|user|username)$/;

const isSecret = (pair: string): boolean =>
  pair.includes('=') && SECRET_NAME.test(nameOf(pair).replace(/[^a-z]/g, ''));

const withoutEscapedSecrets = (pair: string): string =>
  pair.replace(/https?%3A.*/i, escaped => {
    const url = decodeUrlPart(escaped);
    const clean = withoutSecrets(url);
    return clean === url ? escaped : encodeURIComponent(clean);
  });

/** A proxy's query may hold a whole URL, escaped or not, with its own secrets. */
const withoutSecretPairs = (_part: string, mark: string, pairs: string) => {
  const kept = pairs
    .replace(/https?:\/\/.*/i, url => withoutSecrets(url))
    .split('&')
    .map(withoutEscapedSecrets)
    .filter(pair => !isSecret(pair));
  return kept.length > 0 ? mark + kept.join('&') : '';
};

/** For URLs and tile templates that others will see. */
export const withoutSecrets = (url: string): string =>
  url
    .replace(/^([a-z][a-z\d+.-]*:\/\/)[^/?#]*@/i, '$1')
    .replace(/;([\w-]+=[^;/?#&]*)/g, (part, pair) =>
      isSecret(pair) ? '' : part,
    )
    .replace(/([?#])([^#]*)/g, withoutSecretPairs);
