// The app imports only the type from here, which keeps zod out of its bundle.
import {z} from 'zod';
import type {Layer, LayerContent, LayerReload} from './layer';
import type {MapState} from './mapState';
import type {TileRecipe} from './tileRecipe';

/** What a share link holds: the view and the remote layers. */
export interface Snapshot {
  mapState: MapState;
  layers: Layer[];
  /** Where the time slider stood, if it was open. */
  time?: {layerId: string; moment: number};
}

const MAX_LAYERS = 200;
const MAX_JSON_DEPTH = 8;
const LAST_MOMENT = 8.64e15;

const id = z.string().regex(/^[\w-]{1,64}$/, 'Expected an id');
const fraction = z.number().min(0).max(1);
const latitude = z.number().min(-90).max(90);
const moment = z.number().min(-LAST_MOMENT).max(LAST_MOMENT);
const zoom = z.number().min(0).max(32);
const webAddress = z
  .string()
  .regex(/^https?:\/\/[^\s/\\]/i, 'Expected an http or https address');

const isShareableJson = (value: unknown, depth = 0): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth < MAX_JSON_DEPTH &&
    Object.entries(value).every(([key, member]) =>
      key === 'url'
        ? webAddress.safeParse(member).success
        : isShareableJson(member, depth + 1),
    ));

/** JSON whose members only the service that wrote it knows. */
const opaque = <Value>(shape: z.ZodRawShape) => {
  const known = z.object(shape);
  return z.custom<Value>(
    value => known.safeParse(value).success && isShareableJson(value),
    `Expected an object with http or https addresses, at most ${MAX_JSON_DEPTH} levels deep`,
  );
};

const mapState = z.object({
  basemapId: z.string().min(1).max(200),
  mode: z.enum(['2d', '3dSmooth', '3dTerrain']),
  camera: z.object({
    lon: z.number(),
    lat: latitude,
    height: z.number().positive(),
    heading: z.number(),
    pitch: z.number().min(-90).max(90),
  }),
  coordFormat: z.enum(['latlon', 'utm']),
  units: z.enum(['metric', 'imperial']),
  swipe: z.object({left: id.nullable(), right: id.nullable(), pos: fraction}),
});

const tiled = {
  minZoom: zoom,
  maxZoom: zoom,
  knownTile: z.object({z: zoom, x: z.int(), y: z.int()}).optional(),
  tiles: z.discriminatedUnion('via', [
    z.object({
      via: z.literal('template'),
      templates: z.array(webAddress).min(1),
      scheme: z.enum(['xyz', 'tms']),
    }),
    z.object({
      via: z.literal('service'),
      recipe: opaque<TileRecipe>({url: webAddress}),
    }),
  ]),
};

const content: z.ZodType<LayerContent> = z.discriminatedUnion('type', [
  // Strict, since icons are files on the device that shared the layer.
  z.strictObject({type: z.literal('features'), czml: webAddress.optional()}),
  z.object({type: z.literal('raster'), tileSize: z.int().positive(), ...tiled}),
  z.object({
    type: z.literal('vectorTiles'),
    sourceLayers: z.array(z.string()),
    ...tiled,
  }),
  z.object({
    type: z.literal('model'),
    address: webAddress,
    position: z.tuple([z.number(), latitude]),
    heightM: z.number(),
    scale: z.number(),
  }),
  z.object({type: z.literal('tileset'), address: webAddress}),
]);

const legendItem = z.object({
  label: z.string(),
  color: z.string().optional(),
  imageUrl: webAddress.or(z.string().startsWith('data:image/')).optional(),
});

const field = z.object({
  name: z.string(),
  type: z.enum(['number', 'text']),
  time: z
    .object({
      order: z.enum(['dayFirst', 'monthFirst', 'ambiguous']).optional(),
      unit: z
        .enum(['year', 'yyyymmdd', 'spreadsheetDay', 'second', 'ms'])
        .optional(),
      endField: z.string().optional(),
    })
    .optional(),
});

const layer = z.object({
  id,
  name: z.string(),
  kind: z.enum([
    'file',
    'esri',
    'wms',
    'wfs',
    'wcs',
    'wmts',
    'xyzRaster',
    'xyzVector',
    'czml',
    'model3d',
    'tiles3d',
  ]),
  source: webAddress,
  order: z.int(),
  visible: z.boolean(),
  opacity: fraction,
  style: z.object({color: z.string(), legend: z.array(legendItem)}),
  timeField: z.string().nullable(),
  extent: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
  featureCount: z.int().nonnegative().nullable(),
  status: z.enum(['loading', 'ready', 'error', 'offlineUnavailable']),
  error: z.string().nullable(),
  createdAt: z.string(),
  content,
  facts: z.object({
    format: z.string(),
    crs: z.string(),
    abstract: z.string().optional(),
    credit: z.string().optional(),
    fields: z.array(field),
    notes: z.array(z.string()),
  }),
  timing: z.object({
    range: z.tuple([z.number(), z.number()]).nullable(),
    step: z.enum(['hour', 'day', 'month', 'year']),
  }),
  revision: z.int(),
  reload: opaque<LayerReload>({
    resource: z.object({url: webAddress}),
  }).optional(),
});

export const snapshotSchema: z.ZodType<Snapshot> = z.object({
  mapState,
  time: z.object({layerId: id, moment}).optional(),
  layers: z
    .array(z.unknown())
    .max(MAX_LAYERS, `A link holds at most ${MAX_LAYERS} layers`)
    .pipe(z.array(layer))
    .refine(
      layers => new Set(layers.map(each => each.id)).size === layers.length,
      'Two layers have the same id',
    ),
});
