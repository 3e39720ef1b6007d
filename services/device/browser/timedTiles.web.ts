import {
  addProtocol,
  AJAXError,
  type RequestTransformFunction,
} from 'maplibre-gl';

const SCHEME = 'timed';
const SLOWEST_TILE_MS = 30_000;

addProtocol(SCHEME, async (request, {signal}) => {
  const url = request.url.slice(`${SCHEME}://`.length);
  const reply = await fetch(url, {
    signal: AbortSignal.any([signal, AbortSignal.timeout(SLOWEST_TILE_MS)]),
  });
  if (!reply.ok) {
    throw new AJAXError(
      reply.status,
      reply.statusText,
      url,
      await reply.blob(),
    );
  }
  return {data: await reply.arrayBuffer()};
});

/**
 * MapLibre waits for a tile for ever. A browser gives a host six connections, so six
 * that hang would keep the server out of reach after it has recovered.
 */
export const withTileTimeout: RequestTransformFunction = (url, type) => ({
  url: type === 'Tile' && /^https?:/.test(url) ? `${SCHEME}://${url}` : url,
});
