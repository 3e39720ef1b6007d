import type {CloseUp} from '../../models/atlas';
import type {Layer} from '../../models/layer';
import type {Marker} from '../../models/marker';
import type {Measurement, UnitChoice} from '../../models/measurement';
import type {Scene} from '../../models/scene';
import type {TimeSpan} from '../../models/time';
import {clamp} from '../../utils/numbers';
import {drawnPath} from '../layers/layerFiles';
import {atlasEntry, onPaper} from './atlas/atlasEntries';
import {gridEntry} from './atlas/grid';
import {bundledUnder, type Basemap} from './basemaps';
import {featureEntry, type FeatureAccess} from './featureEntry';
import {markerEntry} from './markerEntry';
import {measurementEntry} from './measurementEntry';
import {measurementLabels} from './measurementLabels';
import {rasterEntry, vectorTileEntry, type TileAccess} from './tileEntries';

export interface SceneInput extends TileAccess, FeatureAccess {
  basemap: Basemap;
  /** An online basemap that is offline or failing. */
  isBasemapLost: boolean;
  /** Null where the basemap hides the atlas. */
  atlas: CloseUp | null;
  /** The layers to draw, bottom first. */
  layers: Layer[];
  measurements: Record<string, Measurement>;
  markers: Marker[];
  units: UnitChoice;
  heading: number;
  time: {layerId: string; window: TimeSpan} | null;
}

const entriesOf = (layer: Layer, input: SceneInput): Scene => {
  const {content, id} = layer;
  const {fileUrls, time} = input;
  switch (content.type) {
    case 'features':
      return content.bundles === 'made' || drawnPath(layer) in fileUrls
        ? [
            featureEntry(
              layer,
              content,
              time?.layerId === id ? time.window : null,
              input,
            ),
          ]
        : [];
    case 'raster':
      return [rasterEntry(layer, content, input)];
    case 'vectorTiles':
      return [vectorTileEntry(layer, content, input)];
    case 'measurement':
      return [measurementEntry(layer, input.measurements[id])];
    case 'model':
    case 'tileset':
      return [];
  }
};

const FIRST_DETAILED_ZOOM = 11;

/** Detailed tiles that a cache still holds are worth showing. A coarse one, enlarged, would only hide the atlas. */
const detailOf = ({content, ...basemap}: Basemap): Basemap => ({
  ...basemap,
  content: {
    ...content,
    minZoom: clamp(FIRST_DETAILED_ZOOM, content.minZoom, content.maxZoom),
  },
});

const basemapEntries = (input: SceneInput): Scene => {
  const {basemap, atlas, localOrigin, units} = input;
  const picture = ({id, content}: Basemap, revision = 0) =>
    rasterEntry({id, revision, extent: null, opacity: 1}, content, input);
  const bundled = bundledUnder(basemap);
  return [
    onPaper(picture(bundled), bundled),
    atlas && atlasEntry(bundled, localOrigin),
    atlas?.grid && gridEntry(atlas.grid, atlas.caption, units),
    basemap !== bundled &&
      (input.isBasemapLost ? picture(detailOf(basemap), 1) : picture(basemap)),
  ].filter(entry => !!entry);
};

export const buildScene = (input: SceneInput): Scene => [
  ...basemapEntries(input),
  ...input.layers
    .filter(({id}) => id !== input.basemap.id)
    .flatMap(layer => entriesOf(layer, input)),
  ...measurementLabels(input),
  ...(input.markers.length > 0 ? [markerEntry(input.markers)] : []),
];
