import {z} from 'zod';
import {fileNameOf, hostOf, resolveUrl} from '../../utils/url';
import {tilesetExtent} from '../formats/tileset';
import {fetchJson, parseReply} from './json';
import {soleOffer, type Describe} from './offer';
import {DOWNLOAD, fetchBytes, replyText} from './request';

const ASSET = z.looseObject({version: z.string()});
const TILESET = z
  .looseObject({asset: ASSET, root: z.looseObject({})})
  .describe('a 3D Tiles tileset');
const GLTF = z
  .object({asset: ASSET, meshes: z.array(z.unknown())})
  .describe('a glTF 2 model');

export const describeTileset: Describe = async (url, context) => {
  const tileset = await fetchJson(url, TILESET, context);
  return soleOffer({
    // The file is nearly always "tileset.json", so its folder says more.
    name: fileNameOf(resolveUrl('./', url)) || hostOf(url),
    kind: 'tiles3d',
    source: url,
    content: {type: 'tileset', address: url},
    facts: {format: `3D Tiles ${tileset.asset.version}`, crs: 'EPSG:4978'},
    notes: [],
    extent: (await tilesetExtent(tileset)) ?? undefined,
  });
};

export const describeModel: Describe = async (url, context, settings) => {
  const {origin, scale = 1} = settings;
  const bytes = await fetchBytes(url, context, DOWNLOAD);
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== 'glTF') {
    parseReply(await replyText(bytes), GLTF);
  }
  return soleOffer({
    name: fileNameOf(url).replace(/\.gl(b|tf)$/i, '') || hostOf(url),
    kind: 'model3d',
    source: url,
    content: {
      type: 'model',
      address: url,
      position: origin ? [origin.lon, origin.lat] : null,
      heightM: origin?.heightM ?? 0,
      scale,
    },
    facts: {format: 'glTF', crs: 'Local metres'},
    notes: [],
    extent: origin && [origin.lon, origin.lat, origin.lon, origin.lat],
  });
};
