import {decodeUrlPart, withoutSecrets} from '../../utils/url';
import {isWebAddress} from '../layers/isRemote';

const URL_IN_TEXT = /\b(?:https?|ftp):\/\/[^\s"<>]+/gi;
/** A name that was cut from an address: "wms?key=abc". */
const QUERY_IN_TEXT = /[?&][^\s"<>]+/g;
const VALUE_OR_PASSWORD = /:\/\/[^/:@\s]*:([^/\s]+)@|=([^&#;\s]+)/g;

const mapStrings = <Json>(json: Json, change: (text: string) => string): Json =>
  JSON.parse(JSON.stringify(json), (_key, value) =>
    typeof value === 'string' ? change(value) : value,
  );

const cleanQuery = (query: string): string =>
  withoutSecrets(`?${query.slice(1)}`).replace(/^\?/, query[0]);

// An address is cleaned whole first, since its query may hold spaces.
const cleanText = (text: string): string =>
  (isWebAddress(text) ? withoutSecrets(text) : text)
    .replace(URL_IN_TEXT, withoutSecrets)
    .replace(QUERY_IN_TEXT, cleanQuery);

const valuesIn = (text: string): string[] =>
  Array.from(text.matchAll(VALUE_OR_PASSWORD), match => match[1] ?? match[2]);

/** A plain word, such as the user "geoserver", may also be a path or a title. */
const isDistinctive = (value: string): boolean =>
  value.length >= 16 ||
  (value.length >= 6 && /\d/.test(value) && /[a-z]/i.test(value));

/**
 * Copies JSON without the credentials that its addresses hold. A server may
 * repeat a key in a tile path or a message, so it is blanked there too.
 */
export const scrubSecrets = <Json>(
  json: Json,
): {clean: Json; hadSecrets: boolean} => {
  const secrets = new Set<string>();
  let hadSecrets = false;
  const cleaned = mapStrings(json, text => {
    const clean = cleanText(text);
    if (clean !== text) {
      hadSecrets = true;
      const kept = valuesIn(clean);
      valuesIn(text)
        .filter(value => !kept.includes(value) && isDistinctive(value))
        .forEach(value => secrets.add(value).add(decodeUrlPart(value)));
    }
    return clean;
  });
  const blank = (text: string) =>
    [...secrets].reduce(
      (rest, secret) => rest.replaceAll(secret, 'REMOVED'),
      text,
    );
  return {clean: mapStrings(cleaned, blank), hadSecrets};
};

const PORTAL_ID = /\/(datasets?|resource|items)\/[\w-]+/g;

/** Names seldom switch between letters and digits as often as random text does. */
const looksRandom = (word: string): boolean =>
  (word.match(/[a-z](?=\d)|\d(?=[a-z])/gi)?.length ?? 0) >= 4;

/** Some servers take their key in the path, or under a name that does not give it away. */
export const mayHoldKey = (json: unknown): boolean =>
  (JSON.stringify(json).match(URL_IN_TEXT) ?? []).some(url =>
    url
      .replace(PORTAL_ID, '')
      .match(/[\w-]{20,}/g)
      ?.some(looksRandom),
  );
