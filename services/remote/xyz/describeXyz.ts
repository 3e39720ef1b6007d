import type {LayerDraft} from '../../../models/layerDraft';
import type {RequestContext} from '../../../models/service';
import {hostOf} from '../../../utils/url';
import {fetchTile} from '../fetchTile';
import {soleOffer, type Describe} from '../offer';
import {unexpectedReply} from '../request';
import {TILE_SIZE} from '../../geometry/tiles';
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

const missingTile = ({start: {z, x, y}}: TileSource): string =>
  `The server has no tile ${z}/${x}/${y}.`;

const aboutSource = (source: TileSource, url: string, format: string) =>
  ({
    name: source.name ?? hostOf(source.tiles.templates[0]),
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
  const source = await openTileSource(url, settings.subdomains, context);
  const {tiles, start, minZoom = 0, maxZoom = USUAL_RASTER_ZOOM} = source;
  const tile = await fetchTile(tiles, start, context.signal);
  if (tile && !isPicture(tile)) {
    throw unexpectedReply('a picture');
  }
  // Only a TileJSON vouches for a set whose first tile is missing.
  if (!tile && !source.extent) {
    throw new Error(
      `${missingTile(source)} Check the address. If the tiles cover only a region, paste the address of one tile that exists.`,
    );
  }
  return soleOffer({
    ...aboutSource(source, url, 'XYZ raster tiles'),
    kind: 'xyzRaster',
    content: {
      type: 'raster',
      tiles,
      tileSize: TILE_SIZE,
      minZoom,
      maxZoom: Math.max(maxZoom, start.z),
    },
    notes: [],
  });
};

const vectorLayers = async (source: TileSource, context: RequestContext) => {
  const {sourceLayers = [], maxZoom} = source;
  const tile = await fetchTile(source.tiles, source.start, context.signal);
  if (tile && isPicture(tile)) {
    throw unexpectedReply('a vector tile');
  }
  const {DEEPEST_ZOOM, surveyTiles} = await import('./surveyTiles');
  if (sourceLayers.length > 0) {
    return {sourceLayers, maxZoom: maxZoom ?? DEEPEST_ZOOM, notes: []};
  }
  const found = tile && (await surveyTiles(source, tile, context));
  if (!found?.sourceLayers.length) {
    throw new Error(
      `${missingTile(source)} Paste the address of its TileJSON, or of one tile that has data.`,
    );
  }
  return {
    sourceLayers: found.sourceLayers,
    maxZoom: maxZoom ?? found.maxZoom,
    notes: [
      `The server does not list its layers. Those found in sample tiles are drawn: ${found.sourceLayers.join(', ')}.`,
    ],
  };
};

export const describeXyzVector: Describe = async (url, context, settings) => {
  const opened = await openTileSource(url, settings.subdomains, context);
  const source = await withNearbyTileJson(opened, context);
  const sourceLayers = settings.layers ?? source.sourceLayers;
  const {notes, ...layers} = await vectorLayers(
    {...source, sourceLayers},
    context,
  );
  const {tiles, minZoom = 0} = source;
  return soleOffer({
    ...aboutSource(source, url, 'XYZ vector tiles'),
    kind: 'xyzVector',
    content: {type: 'vectorTiles', tiles, minZoom, ...layers},
    notes,
  });
};
