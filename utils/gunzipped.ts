import {gunzipSync} from 'fflate';
import {assertFeatureSize} from './limits';

export const isGzipped = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Other bytes are given back as they are. */
export const gunzipped = (bytes: Uint8Array): Uint8Array => {
  if (!isGzipped(bytes)) {
    return bytes;
  }
  const size = new DataView(bytes.buffer, bytes.byteOffset).getUint32(
    bytes.length - 4,
    true,
  );
  assertFeatureSize(size);
  return gunzipSync(bytes, {out: new Uint8Array(size)});
};
