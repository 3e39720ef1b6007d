import builtIn from '../../fixtures/basemaps.json';
import type {Layer, RasterContent} from '../../models/layer';

export interface Basemap {
  id: string;
  name: string;
  credit: string;
  isBundled: boolean;
  content: RasterContent;
}

const BUNDLED = builtIn.bundled.map(({maxZoom, ...basemap}): Basemap => ({
  ...basemap,
  isBundled: true,
  content: {
    type: 'raster',
    tiles: {via: 'mbtiles', path: `${basemap.id}.mbtiles`},
    tileSize: 256,
    minZoom: 0,
    maxZoom,
  },
}));

const fromMapbox = (token: string): Basemap[] =>
  builtIn.mapbox.map(({template, tileSize, ...basemap}) => ({
    ...basemap,
    isBundled: false,
    content: {
      type: 'raster',
      tiles: {
        via: 'template',
        templates: [`${template}?access_token=${token}`],
        scheme: 'xyz',
      },
      tileSize,
      minZoom: 0,
      maxZoom: 21,
    },
  }));

const fromLayer = ({id, name, kind, facts, content}: Layer): Basemap[] =>
  kind === 'xyzRaster' && content.type === 'raster'
    ? [{id, name, credit: facts.credit ?? name, isBundled: false, content}]
    : [];

/** The first is the default. */
export const listBasemaps = (token: string, layers: Layer[]): Basemap[] => [
  ...(token ? fromMapbox(token) : []),
  ...BUNDLED,
  ...layers.flatMap(fromLayer),
];

/** An online basemap lies over a bundled one, so that the globe is never blank. */
export const basemapStack = (basemap: Basemap): Basemap[] =>
  basemap.isBundled ? [basemap] : [BUNDLED[0], basemap];

/** An online basemap's picture of the whole world. */
export const sampleTileUrl = ({
  content: {tiles},
}: Basemap): string | undefined =>
  tiles.via === 'template'
    ? tiles.templates[0].replace(/\{[zxy]\}/g, '0')
    : undefined;
