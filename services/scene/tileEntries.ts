import type {Extent} from '../../models/geo';
import type {
  Layer,
  RasterContent,
  TiledContent,
  VectorTileContent,
} from '../../models/layer';
import type {SceneEntry, TileSource} from '../../models/scene';
import {numbered} from './parts';
import {vectorParts} from './vectorParts';

export interface TileAccess {
  /** Where the tile route answers. */
  localOrigin: string;
  /** Goes up when the network returns, so that failed tiles are asked for again. */
  reconnections: number;
}

type Tiled = Pick<Layer, 'id' | 'revision' | 'extent' | 'opacity'>;

/** The engines take no bounds across the date line. */
const boundsOf = (extent: Extent | null) =>
  extent &&
  extent[0] >= -180 &&
  extent[2] <= 180 &&
  extent[0] < extent[2] && {bounds: extent};

const tileSource = (
  {id, revision, extent}: Tiled,
  {tiles, minZoom, maxZoom, hasSurroundings}: TiledContent,
  {localOrigin, reconnections}: TileAccess,
): {id: string; source: Omit<TileSource, 'type'>} => ({
  id: `${id}-${revision}-${'path' in tiles ? 0 : reconnections}`,
  source: {
    ...(tiles.via === 'template'
      ? {tiles: tiles.templates, scheme: tiles.scheme}
      : {tiles: [`${localOrigin}/${id}/{z}/{x}/{y}`], scheme: 'xyz'}),
    minzoom: minZoom,
    maxzoom: maxZoom,
    ...(!hasSurroundings && boundsOf(extent)),
  },
});

export const rasterEntry = (
  layer: Tiled,
  content: RasterContent,
  access: TileAccess,
): SceneEntry => {
  const {id, source} = tileSource(layer, content, access);
  return {
    id,
    source: {...source, type: 'raster', tileSize: content.tileSize},
    layers: numbered(id, [
      {
        type: 'raster',
        paint: {'raster-opacity': layer.opacity, 'raster-fade-duration': 0},
      },
    ]),
  };
};

export const vectorTileEntry = (
  layer: Layer,
  content: VectorTileContent,
  access: TileAccess,
): SceneEntry => {
  const {id, source} = tileSource(layer, content, access);
  const parts = vectorParts(layer).flatMap(part =>
    content.sourceLayers.map(name => ({...part, 'source-layer': name})),
  );
  return {
    id,
    layerId: layer.id,
    source: {...source, type: 'vector'},
    layers: numbered(id, parts),
  };
};
