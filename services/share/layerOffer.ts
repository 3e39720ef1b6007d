import type {Layer, LayerContent, LegendItem} from '../../models/layer';
import {isRemote, isWebAddress} from '../layers/isRemote';
import {unplainParts} from './plainAddress';
import {withoutLogins} from './withoutLogins';

/** A layer that a link can hold, for the user to tick. */
export interface LayerOffer {
  /** As the link would hold it. */
  layer: Layer;
  /** Its source, and each other address of it that would give more away. */
  addresses: string[];
  hadLogin: boolean;
  startsTicked: boolean;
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

const addressesIn = (json: unknown): string[] => {
  if (typeof json === 'string') {
    return isWebAddress(json) ? [json] : [];
  }
  return Object.values(json ?? {}).flatMap(addressesIn);
};

/** Null for a layer that exists only on this device. */
export const layerOffer = (own: Layer): LayerOffer | null => {
  const content = isRemote(own) && remoteContent(own.content);
  if (!content) {
    return null;
  }
  const remote: Layer = {
    ...own,
    content,
    style: {...own.style, legend: own.style.legend.map(remoteLegendItem)},
    // How the layer fares here says nothing of how it will for a visitor.
    status: 'ready',
    error: null,
  };
  const layer = withoutLogins(remote);
  const hadLogin = JSON.stringify(layer) !== JSON.stringify(remote);

  const {source, kind, reload, style} = layer;
  const addresses = [source];
  const unplain = new Set(unplainParts(source, kind));
  for (const address of addressesIn([layer.content, reload, style])) {
    const parts = unplainParts(address, kind);
    if (parts.some(part => !unplain.has(part))) {
      addresses.push(address);
      parts.forEach(part => unplain.add(part));
    }
  }
  return {
    layer,
    addresses,
    hadLogin,
    startsTicked: unplain.size === 0 && !hadLogin,
  };
};
