import type {Layer, LayerContent, LegendItem} from '../../models/layer';
import type {MapState} from '../../models/mapState';
import type {Snapshot} from '../../models/snapshot';
import {isRemote, isWebAddress} from '../layers/isRemote';
import {mayHoldKey, scrubSecrets} from './scrubSecrets';

const FALLBACK_BASEMAP_ID = 'natural-earth';

export interface SnapshotDraft {
  snapshot: Snapshot;
  leftOut: {name: string; reason: string}[];
  /** Names of layers that may not load for others, having lost a credential. */
  keysRemoved: string[];
}

/** Null where drawing needs a file of this device. */
const remoteContent = (content: LayerContent): LayerContent | null => {
  switch (content.type) {
    case 'features':
      // Icons and a stored CZML document come back with the visitor's download.
      return content.czml && isWebAddress(content.czml)
        ? {type: 'features', czml: content.czml}
        : {type: 'features'};
    case 'raster':
    case 'vectorTiles':
      return 'path' in content.tiles ? null : content;
    case 'model':
    case 'tileset':
      return isWebAddress(content.address) ? content : null;
    case 'measurement':
      return null;
  }
};

const remoteLegendItem = ({imageUrl = '', ...item}: LegendItem): LegendItem =>
  isWebAddress(imageUrl) || imageUrl.startsWith('data:image/')
    ? {...item, imageUrl}
    : item;

const reasonToLeaveOut = ({kind}: Layer): string =>
  kind === 'measurement'
    ? 'Measurements stay on this device.'
    : 'Files stay on this device.';

export const buildSnapshot = (
  mapState: MapState,
  layers: Layer[],
): SnapshotDraft => {
  const shared: Layer[] = [];
  const withheld: (Layer & {reason: string})[] = [];
  const keysRemoved: string[] = [];

  for (const layer of layers) {
    const content = isRemote(layer) && remoteContent(layer.content);
    if (!content) {
      withheld.push({...layer, reason: reasonToLeaveOut(layer)});
      continue;
    }
    const {clean, hadSecrets} = scrubSecrets<Layer>({
      ...layer,
      content,
      style: {...layer.style, legend: layer.style.legend.map(remoteLegendItem)},
      // How the layer fares here says nothing of how it will for a visitor.
      status: 'ready',
      error: null,
    });
    if (mayHoldKey([clean.source, clean.content, clean.reload, clean.style])) {
      withheld.push({...layer, reason: 'Its address seems to hold a key.'});
      continue;
    }
    shared.push(clean);
    if (hadSecrets) {
      keysRemoved.push(layer.name);
    }
  }

  const unlessWithheld = (id: string | null) =>
    withheld.some(layer => layer.id === id) ? null : id;
  const {basemapId, swipe} = mapState;
  return {
    snapshot: {
      mapState: {
        ...mapState,
        basemapId: unlessWithheld(basemapId) ?? FALLBACK_BASEMAP_ID,
        swipe: {
          ...swipe,
          left: unlessWithheld(swipe.left),
          right: unlessWithheld(swipe.right),
        },
      },
      layers: shared,
    },
    leftOut: withheld.map(({name, reason}) => ({name, reason})),
    keysRemoved,
  };
};
