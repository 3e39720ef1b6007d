import type {Layer} from '../../models/layer';
import type {Item3d} from '../../models/scene3d';
import {isWebAddress} from '../layers/isRemote';
import {layerPath} from '../layers/layerFiles';

/** What Cesium draws for a layer, if anything. */
export const itemOf3d = ({id, opacity, content}: Layer): Item3d | null => {
  const located = (address: string) =>
    isWebAddress(address) ? address : layerPath({id}, address);
  if ('address' in content) {
    return {...content, id, opacity, address: located(content.address)};
  }
  return content.type === 'features' && content.czml
    ? {type: 'czml', id, opacity, address: located(content.czml)}
    : null;
};
