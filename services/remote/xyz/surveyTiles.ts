import type {TileAddress} from '../../../models/geo';
import type {RequestContext} from '../../../models/service';
import {vectorLayerNames} from '../../formats/vectorTile';
import {fetchTile} from '../fetchTile';
import {optional} from '../request';
import type {FoundTile} from '../tiles/firstTile';
import type {TemplateTiles} from './templateUrl';

// Vector tile sets rarely go deeper: the map enlarges their last level.
const DEEPEST_ZOOM = 14;

const childrenOf = ({z, x, y}: TileAddress): TileAddress[] =>
  [0, 1].flatMap(right =>
    [0, 1].map(down => ({z: z + 1, x: 2 * x + right, y: 2 * y + down})),
  );

/**
 * The layer names and last level of a server that describes neither. Layers
 * appear as one zooms in, so this follows the fullest tile of each level down.
 */
export const surveyTiles = async (
  tiles: TemplateTiles,
  start: FoundTile,
  context: RequestContext,
): Promise<{sourceLayers: string[]; maxZoom: number}> => {
  const names = new Set(vectorLayerNames(start.bytes));
  let deepest = start.address;
  while (deepest.z < DEEPEST_ZOOM) {
    const children = childrenOf(deepest);
    const replies = await Promise.all(
      children.map(child => optional(fetchTile(tiles, child, context))),
    );
    const sizes = replies.map(bytes => bytes?.length ?? 0);
    if (Math.max(...sizes) === 0) {
      break;
    }
    for (const bytes of replies.filter(reply => reply !== null)) {
      vectorLayerNames(bytes).forEach(name => names.add(name));
    }
    deepest = children[sizes.indexOf(Math.max(...sizes))];
  }
  return {sourceLayers: [...names], maxZoom: deepest.z};
};
