import builtIn from '../../fixtures/basemaps.json';
import type {Credit} from '../../models/credit';
import type {Layer, RasterContent} from '../../models/layer';
import {templateUrl} from '../remote/xyz/templateUrl';

export interface Basemap {
  id: string;
  name: string;
  credits: Credit[];
  isBundled?: boolean;
  isMapbox?: boolean;
  /** North, then south. */
  poleColors?: string[];
  content: RasterContent;
}

const BUNDLED = builtIn.bundled.map(
  ({maxZoom, credit, ...basemap}): Basemap => ({
    ...basemap,
    credits: [{label: credit}],
    isBundled: true,
    content: {
      type: 'raster',
      tiles: {via: 'mbtiles', path: `${basemap.id}.mbtiles`},
      tileSize: 256,
      minZoom: 0,
      maxZoom,
    },
  }),
);

const fromMapbox = (token: string): Basemap[] =>
  builtIn.mapbox.map(({template, tileSize, credits, ...basemap}) => ({
    ...basemap,
    credits: [...builtIn.mapboxCredits, ...credits],
    isMapbox: true,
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
    ? [{id, name, credits: [{label: facts.credit ?? name}], content}]
    : [];

/** The first is the default. */
export const listBasemaps = (token: string, layers: Layer[]): Basemap[] => [
  ...(token ? fromMapbox(token) : []),
  ...BUNDLED,
  ...layers.flatMap(fromLayer),
];

/** An online basemap lies over a bundled one, so that the globe is never blank. */
export const bundledUnder = (basemap: Basemap): Basemap =>
  basemap.isBundled ? basemap : BUNDLED[0];

export const ATLAS_CREDITS: Credit[] = builtIn.atlas.credits.map(({label}) => ({
  label,
}));

/** A tile that an online basemap is known to have. */
export const sampleTileUrl = ({
  content: {tiles, knownTile},
}: Basemap): string | undefined =>
  tiles.via === 'template'
    ? templateUrl(tiles, knownTile ?? {z: 0, x: 0, y: 0})
    : undefined;
