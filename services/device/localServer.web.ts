import {addProtocol, AJAXError, removeProtocol} from 'maplibre-gl';
import type {LocalRoute} from './types';

const SCHEME = 'local';
const ORIGIN = `${SCHEME}://app`;

export const serveLocally = (
  route: LocalRoute,
  onOrigin: (origin: string) => void,
): (() => void) => {
  addProtocol(SCHEME, async ({url}) => {
    const reply = await route(url.slice(ORIGIN.length));
    if (!reply) {
      // MapLibre takes a 404 as an empty tile, and reports no error.
      throw new AJAXError(404, 'Not Found', url, new Blob());
    }
    // A copy, since MapLibre hands the buffer over to its worker.
    return {data: reply.bytes.slice().buffer};
  });
  onOrigin(ORIGIN);
  return () => removeProtocol(SCHEME);
};
