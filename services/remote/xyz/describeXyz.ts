import type {LayerDraft} from '../../../models/layerDraft';
import type {RequestContext} from '../../../models/service';
import {isGzipped} from '../../../utils/gunzipped';
import {fileNameOf, hostOf} from '../../../utils/url';
import {TILE_SIZE} from '../../geometry/tiles';
import {soleOffer, type Describe} from '../offer';
import {unexpectedReply} from '../request';
import type {FoundTile} from '../tiles/firstTile';
import {locateTiles} from './locateTiles';
import {
  openTileSource,
  withNearbyTileJson,
  type TileSource,
} from './tileSource';

const USUAL_RASTER_ZOOM = 19;

const isPicture = (bytes: Uint8Array): boolean =>
  /^(\x89PNG|\xff\xd8|RIFF|GIF8)/.test(
    String.fromCharCode(...bytes.subarray(0, 4)),
  );

/** One host often has many sets, which their folders tell apart. */
const nameOf = (template: string): string => {
  const folder = fileNameOf(
    template.replace(/(\/(MapServer|tiles?|256|512))*\/[^/]*\{.*/i, ''),
  );
  return folder ? `${folder} (${hostOf(template)})` : hostOf(template);
};

const aboutSource = (source: TileSource, url: string, format: string) =>
  ({
    name: source.name ?? nameOf(source.tiles.templates[0]),
    source: url,
    facts: {
      format,
      crs: 'EPSG:3857',
      abstract: source.abstract,
      credit: source.credit,
    },
    extent: source.extent,
  }) satisfies Partial<LayerDraft>;

export const describeXyzRaster: Describe = async (url, context, settings) => {
  const source = await openTileSource(url, settings, context);
  const {tiles, maxZoom = USUAL_RASTER_ZOOM} = source;
  const {address, bytes, minZoom} = await locateTiles(source, context);
  if (!isPicture(bytes)) {
    throw unexpectedReply('a picture');
  }
  return soleOffer({
    ...aboutSource(source, url, 'XYZ raster tiles'),
    kind: 'xyzRaster',
    content: {
      type: 'raster',
      tiles,
      tileSize: TILE_SIZE,
      minZoom,
      maxZoom: Math.max(maxZoom, address.z),
      knownTile: address,
    },
    notes: [],
  });
};

/** `wanted` are the layers that a catalog names. */
const vectorLayers = async (
  {tiles, maxZoom, sourceLayers: listed = []}: TileSource,
  sample: FoundTile,
  wanted: string[] | undefined,
  context: RequestContext,
) => {
  if (
    wanted &&
    listed.length > 0 &&
    !wanted.some(name => listed.includes(name))
  ) {
    throw new Error(
      `The tiles have no layer ${wanted.join(' or ')}, only ${listed.join(', ')}.`,
    );
  }
  const named = wanted ?? listed;
  if (named.length > 0 && maxZoom !== undefined) {
    return {sourceLayers: named, maxZoom, notes: []};
  }
  const {surveyTiles} = await import('./surveyTiles');
  const found = await surveyTiles(tiles, sample, context);
  if (found.sourceLayers.length === 0) {
    throw unexpectedReply('a vector tile');
  }
  const note = `The server does not list its layers. Those found in sample tiles are drawn: ${found.sourceLayers.join(', ')}.`;
  return {
    sourceLayers: named.length > 0 ? named : found.sourceLayers,
    maxZoom: maxZoom ?? found.maxZoom,
    notes: named.length > 0 ? [] : [note],
  };
};

export const describeXyzVector: Describe = async (url, context, settings) => {
  const opened = await openTileSource(url, settings, context);
  const source = await withNearbyTileJson(opened, context);
  const sample = await locateTiles(source, context);
  if (isPicture(sample.bytes)) {
    throw unexpectedReply('a vector tile');
  }
  const {notes, ...layers} = await vectorLayers(
    source,
    sample,
    settings.layers,
    context,
  );
  const {templates, scheme} = source.tiles;
  return soleOffer({
    ...aboutSource(source, url, 'XYZ vector tiles'),
    kind: 'xyzVector',
    content: {
      type: 'vectorTiles',
      tiles: isGzipped(sample.bytes)
        ? {via: 'service', recipe: {kind: 'gzipped', url: templates[0], scheme}}
        : source.tiles,
      minZoom: sample.minZoom,
      knownTile: sample.address,
      ...layers,
    },
    notes,
  });
};
