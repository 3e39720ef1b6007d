import {ServerError} from '../../../utils/http';
import {
  replyText,
  requestBytes,
  unexpectedReply,
  type RequestOptions,
} from '../request';

const OUTSIDE_THE_DATA =
  /TileOutOfRange|out of range|outside .{0,20}(bounding box|coverage)|not intersect|empty intersection/i;

const isText = (bytes: Uint8Array): boolean =>
  /^(\xef\xbb\xbf)?\s*(<[?!a-z][\t\n\r -~]{4}|\{\s*")/i.test(
    String.fromCharCode(...bytes.subarray(0, 64)),
  );

/** Text in place of the tile is an error, in the server's words if it has any. */
export const tileBytes = async (
  url: string,
  options?: RequestOptions,
): Promise<Uint8Array> => {
  const bytes = await requestBytes({...options, url});
  if (isText(bytes)) {
    await replyText(bytes);
    throw unexpectedReply('a tile');
  }
  return bytes;
};

export const isMissingTile = (error: unknown): boolean =>
  error instanceof ServerError &&
  (error.status === 404 || OUTSIDE_THE_DATA.test(error.message));

// Object stores such as S3 give a bare 403 for a file that is not there.
export const mayBeMissing = (error: unknown): boolean =>
  isMissingTile(error) ||
  (error instanceof ServerError && / 403( Forbidden)?\.$/.test(error.message));
