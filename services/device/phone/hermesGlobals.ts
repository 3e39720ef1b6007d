import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// pbf and geotiff use it without asking whether it is there.
Object.assign(globalThis, {TextDecoder});
