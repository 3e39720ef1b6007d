import {ServerError} from '../../../utils/http';
import {replyText, requestBytes, unexpectedReply} from '../request';

const OUTSIDE_THE_DATA =
  /TileOutOfRange|out of range|outside .{0,20}(bounding box|coverage)|not intersect|empty intersection/i;

const isText = (bytes: Uint8Array): boolean =>
  /^(\xef\xbb\xbf)?\s*(<[?!a-z][\t\n\r -~]{4}|\{\s*")/i.test(
    String.fromCharCode(...bytes.subarray(0, 64)),
  );

/** Text in place of the image is an error, in the server's words if it has any. */
export const imageBytes = async (
  url: string,
  signal?: AbortSignal,
): Promise<Uint8Array> => {
  const bytes = await requestBytes({url, signal});
  if (isText(bytes)) {
    await replyText(bytes);
    throw unexpectedReply('a tile');
  }
  return bytes;
};

/** Null where the server has nothing there. */
export const tileBytes = async (
  url: string,
  signal?: AbortSignal,
): Promise<Uint8Array | null> => {
  try {
    const bytes = await imageBytes(url, signal);
    return bytes.length > 0 ? bytes : null;
  } catch (error) {
    const isEmpty =
      error instanceof ServerError &&
      (error.status === 404 || OUTSIDE_THE_DATA.test(error.message));
    if (isEmpty) {
      return null;
    }
    throw error;
  }
};
