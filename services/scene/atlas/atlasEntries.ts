import {atlas} from '../../../fixtures/basemaps.json';
import type {SceneEntry} from '../../../models/scene';
import type {Basemap} from '../basemaps';
import {numbered} from '../parts';
import {NAME_PARTS} from './nameParts';
import {INK} from './palette';
import {polarCaps, shapeParts} from './shapeParts';

/** The deepest zoom at which a town still shows among its roads and neighbours. */
export const ATLAS_READABLE_ZOOM = 10.1;

const HAND_OVER_ZOOMS = 0.6;

/**
 * A bundled picture, which ends where its pixels reach two points. Under it
 * lies plain paper: that is what shows until a tile comes, and closest in.
 */
export const onPaper = (
  picture: SceneEntry,
  {content}: Basemap,
): SceneEntry => ({
  ...picture,
  layers: [
    {
      id: `${picture.id}-paper`,
      type: 'background',
      minzoom: content.maxZoom,
      paint: {'background-color': INK.paper},
    },
    ...picture.layers.map(layer => ({...layer, maxzoom: content.maxZoom})),
  ],
});

/** Borders and names over a bundled picture, and the ground that takes its place. */
export const atlasEntry = (
  {content: {maxZoom}, poleColors = []}: Basemap,
  localOrigin: string,
): SceneEntry => {
  const id = `${atlas.id}-${maxZoom}`;
  return {
    id,
    source: {
      type: 'vector',
      tiles: [`${localOrigin}/${atlas.id}/{z}/{x}/{y}`],
      scheme: 'xyz',
      minzoom: 0,
      maxzoom: atlas.maxZoom,
    },
    layers: numbered(id, [
      polarCaps(poleColors, maxZoom),
      ...shapeParts([maxZoom - HAND_OVER_ZOOMS, maxZoom]),
      ...NAME_PARTS,
    ]),
  };
};
