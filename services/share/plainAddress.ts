import protocolParameters from '../../fixtures/protocolParameters.json';
import type {LayerKind} from '../../models/layer';
import {decodeUrlPart, queryValue} from '../../utils/url';

const ADDRESS = /^\w+:\/\/([^/?#]*)([^?#]*)\??([^#]*)#?([^]*)$/;
/** Tile placeholders, CRS codes, dates, versions and file endings. */
const STANDARD =
  /\{[\w-]+\}|EPSG\W?\d{4,6}|\d{4}-\d\d-\d\d|^\d\.\d\.\d$|(@\dx)?\.([a-z]{3,4}|(geo|topo)json|mbtiles)$/gi;
/** "roads", "ROADS", "MainRoads" or "WMTSCapabilities", and perhaps a small number. */
const WORDS =
  /^(\p{Lu}+|(\p{Ll}{3,}|(WM|WF|WC)T?S)?(\p{Lu}\p{Ll}{2,}){0,4})\d{0,4}$/u;
/** A small number or an abbreviation: "2020", "v2", "wms". */
const TAG = /^([a-z\d]{1,4}|[A-Z\d]{1,4}|[A-Z][a-z])$/;
const MOST_TAGS = 3;

const ONE_SOUND = /s?ch|[gpstw]h|ck|n[dg]|s[cpt]|ts|([flmnprst])\1/gi;
const UNSPEAKABLE =
  /[b-df-hj-np-tv-xz]{4}|^[b-df-hj-np-tv-xz]*$|q[^u]|j[^aeiou]/i;
const LONGEST_WORD = 15;

const isWord = (word: string): boolean =>
  word.length <= LONGEST_WORD &&
  !UNSPEAKABLE.test(word.replace(ONE_SOUND, 's'));

const isWords = (run: string): boolean =>
  WORDS.test(run) &&
  Boolean(run.match(/\p{Lu}?\p{Ll}+|^\p{Lu}{3,}(?!\p{L})/gu)?.every(isWord));

/** For one label of a host, or one step of a path. */
const isPlain = (part: string): boolean => {
  const others = decodeUrlPart(part)
    .replace(STANDARD, ' ')
    .split(/[ _.,:()-]/)
    .filter(run => run && !isWords(run));
  return others.length <= MOST_TAGS && others.every(run => TAG.test(run));
};

const ownParameters = (url: string, kind: LayerKind): string[] => {
  // An XYZ template or a download may be a request in one of the protocols.
  const protocols = [kind, queryValue(url, 'service')?.toLowerCase()];
  return Object.entries(protocolParameters).flatMap(([protocol, names]) =>
    protocols.includes(protocol) ? names.split(' ') : [],
  );
};

/** All that is not a plain word, a small number or a parameter of the protocol. */
export const unplainParts = (url: string, kind: LayerKind): string[] => {
  const [, host = url, path = '', query = '', fragment = ''] =
    ADDRESS.exec(url) ?? [];
  const own = ownParameters(url, kind);
  const isOwn = (pair: string) => {
    const [name, ...values] = pair.split('=');
    return own.includes(name.toLowerCase()) && values.length <= 1;
  };
  return [
    ...[...host.replace(/:\d+$/, '').split('.'), ...path.split('/')].filter(
      part => !isPlain(part),
    ),
    ...query.split('&').filter(pair => !isOwn(pair)),
    fragment,
  ].filter(Boolean);
};
