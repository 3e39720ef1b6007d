import {z} from 'zod';
import type {Extent} from '../../../models/geo';
import type {RequestContext} from '../../../models/service';
import type {MapCentre, ServiceSettings} from '../../../models/serviceType';
import {resolveUrl} from '../../../utils/url';
import {extentOf} from '../../geometry/extent';
import {fetchJson, loose, looseList, looseText, parseReply} from '../json';
import {eachInTurn} from '../offer';
import {htmlToText} from '../../../utils/htmlToText';
import {approved, optional, unexpectedReply} from '../request';
import {tileTemplate, type TileTemplate} from './tileTemplate';

export interface TileSource extends TileTemplate {
  name?: string;
  abstract?: string;
  credit?: string;
  extent?: Extent;
  centre?: MapCentre;
  minZoom?: number;
  maxZoom?: number;
  sourceLayers?: string[];
}

const EXPECTED = 'TileJSON, and the address has no {z}, {x} and {y}';

// The metadata.json of tippecanoe and GDAL holds these values as text.
const ZOOM = loose(
  z
    .union([z.number(), z.string()])
    .transform(Number)
    .pipe(z.int().min(0).max(30)),
);
const NUMBERS = z
  .union([
    z.array(z.number()),
    z.string().transform(text => text.split(',').map(Number)),
  ])
  .catch([]);
const LAYERS = z.object({vector_layers: looseList(z.object({id: z.string()}))});

const TILE_JSON = LAYERS.extend({
  tiles: looseList(z.string()),
  scheme: looseText,
  name: looseText,
  description: looseText,
  attribution: looseText,
  minzoom: ZOOM,
  maxzoom: ZOOM,
  bounds: NUMBERS,
  center: NUMBERS,
  json: looseText,
}).describe(EXPECTED);

const fetchTileJson = async (url: string, context: RequestContext) => {
  const json = await fetchJson(url, TILE_JSON, context);
  const layers = json.json ? parseReply(json.json, LAYERS) : json;
  const [lon, lat, zoom = json.minzoom ?? 0] = json.center;
  return {
    templates: json.tiles.map(template => resolveUrl(template, url)),
    isTms: json.scheme === 'tms',
    facts: {
      name: json.name || undefined,
      abstract: htmlToText(json.description) || undefined,
      credit: htmlToText(json.attribution) || undefined,
      extent: extentOf(json.bounds),
      minZoom: json.minzoom,
      maxZoom: json.maxzoom,
      sourceLayers: layers.vector_layers.map(({id}) => id),
      centre: Number.isFinite(lon + lat + zoom) ? {lon, lat, zoom} : undefined,
    },
  };
};

const fromTileJson = async (
  url: string,
  context: RequestContext,
): Promise<TileSource> => {
  const {templates, isTms, facts} = await fetchTileJson(url, context);
  const usable = templates.flatMap(
    each => tileTemplate(each)?.tiles.templates ?? [],
  );
  if (usable.length === 0) {
    throw unexpectedReply(EXPECTED);
  }
  return {
    ...facts,
    start: {z: 0, x: 0, y: 0},
    tiles: {via: 'template', templates: usable, scheme: isTms ? 'tms' : 'xyz'},
  };
};

/** `url` is a template, the address of one tile, or that of a TileJSON. */
export const openTileSource = async (
  url: string,
  {subdomains, extent}: ServiceSettings,
  context: RequestContext,
): Promise<TileSource> => {
  const source: TileSource =
    tileTemplate(url, subdomains) ?? (await fromTileJson(url, context));
  await eachInTurn(approved)(source.tiles.templates, context);
  return {...source, extent: source.extent ?? extent};
};

/** Adds what tile servers and cutters usually leave beside vector tiles. */
export const withNearbyTileJson = async (
  source: TileSource,
  context: RequestContext,
): Promise<TileSource> => {
  const [, folder, query = ''] =
    /^(\w+:\/\/[^?{]+)\/\{z\}[^?]*(\?[^{]*)?$/.exec(
      source.tiles.templates[0],
    ) ?? [];
  // After a bare host name, ".json" would name another host.
  const hasPath = /\/\/.*\//.test(folder);
  const endings = ['/metadata.json', ...(hasPath ? ['.json', ''] : [])];
  for (const ending of folder && !source.sourceLayers ? endings : []) {
    const found = await optional(
      fetchTileJson(folder + ending + query, context),
    );
    if (found?.facts.sourceLayers.length) {
      return {...source, ...found.facts};
    }
  }
  return source;
};
