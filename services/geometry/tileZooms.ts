import type {Extent} from '../../models/geo';
import type {Layer, LayerContent, TiledContent} from '../../models/layer';
import {tileBox} from './tiles';

/** A phone's screen holds about so many tiles along its length. */
const TILES_IN_VIEW = 4;

/** The map's zoom counts in 512-pixel tiles, so smaller ones run ahead of it. */
const levelsAhead = (content: TiledContent): number =>
  content.type === 'raster' ? Math.log2(512 / content.tileSize) : 0;

/** The level of tiles that the map wants at a zoom. */
export const levelAt = (content: TiledContent, zoom: number): number =>
  content.type === 'raster'
    ? Math.round(zoom + levelsAhead(content))
    : // A zoom that was stored as a height comes back a hair short.
      Math.floor(zoom + 1e-9);

export const isTooFarOut = (content: LayerContent, zoom: number): boolean =>
  'tiles' in content && Math.max(0, levelAt(content, zoom)) < content.minZoom;

export const isDrawnOnRequest = ({tiles}: TiledContent): boolean =>
  tiles.via === 'template'
    ? tiles.templates[0].includes('{bbox')
    : tiles.via === 'service' && tiles.recipe.kind === 'geographicWms';

/** Where the camera finds a layer, and the furthest zoom to look from. */
export const whereToLook = ({
  content,
  extent,
}: Layer): {extent: Extent; minZoom: number} | null => {
  // A scale limit tells nothing of where in the extent there is something to see.
  if (!('tiles' in content) || isDrawnOnRequest(content)) {
    return extent && {extent, minZoom: 0};
  }
  const {knownTile} = content;
  const minZoom = content.minZoom - levelsAhead(content);
  const fitsInView =
    extent &&
    extent[2] - extent[0] <= (TILES_IN_VIEW * 360) / 2 ** content.minZoom;
  return knownTile?.z && !fitsInView
    ? {extent: tileBox(knownTile, 'geographic'), minZoom}
    : extent && {extent, minZoom};
};
