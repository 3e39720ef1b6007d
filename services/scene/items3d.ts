import type {Layer} from '../../models/layer';
import type {Item3d} from '../../models/scene3d';
import type {TimeSpan} from '../../models/time';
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

/** Cesium draws one moment: the start of the slider's step, or of the layer's own times. */
export const momentOf3d = (
  {timing}: Layer,
  timeWindow: TimeSpan | null,
): number => Math.max(timing.range?.[0] ?? 0, timeWindow?.[0] ?? -Infinity);
