import {byteLength} from 'base64-js';
import mime from 'mime/lite';
import RNFS from 'react-native-fs';
import {decodeUrlPart, withoutQuery} from '../../../utils/url';
import {staysInside} from '../storageRules';
import {readBundled} from './bundled';
import {absolutePath} from './disk';
import {encodeGlyphRange} from './glyphRange';
import {bytesReply, type HttpHandler, type HttpReply} from './http';

const CHUNK_BYTES = 384 * 1024;

const fileHead = (path: string, length: number) => ({
  status: '200 OK',
  contentType: mime.getType(path) ?? 'application/octet-stream',
  length,
});

const bundledReply = async (path: string): Promise<HttpReply | null> => {
  const base64 = await readBundled(path);
  if (base64 !== null) {
    return {
      ...fileHead(path, byteLength(base64)),
      sendBody: write => write(base64),
    };
  }
  // The map holds back a whole tile until each glyph range that it needs has come.
  const glyphs = /^glyphs\/([^/]+)\/(\d+-\d+)\.pbf$/.exec(path);
  return (
    glyphs &&
    bytesReply({
      bytes: encodeGlyphRange(glyphs[1], glyphs[2], []),
      contentType: 'application/x-protobuf',
    })
  );
};

const storedReply = async (path: string): Promise<HttpReply | null> => {
  const absolute = absolutePath(path);
  const file = await RNFS.stat(absolute).catch(() => null);
  if (!file?.isFile()) {
    return null;
  }
  return {
    ...fileHead(path, file.size),
    sendBody: async write => {
      for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
        await write(await RNFS.read(absolute, CHUNK_BYTES, offset, 'base64'));
      }
    },
  };
};

/** Answers `/assets/…` and `/files/…`, and passes any other address on. */
export const withFileRoutes =
  (next: HttpHandler): HttpHandler =>
  async url => {
    const match = /^\/(assets|files)\/(.*)/.exec(withoutQuery(url));
    if (!match) {
      return next(url);
    }
    const path = decodeUrlPart(match[2]);
    if (!staysInside(path)) {
      return null;
    }
    return match[1] === 'assets' ? bundledReply(path) : storedReply(path);
  };
