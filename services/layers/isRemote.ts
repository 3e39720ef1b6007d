import type {Layer} from '../../models/layer';

export const isWebAddress = (address: string): boolean =>
  /^https?:\/\//i.test(address);

export const isRemote = (layer: Pick<Layer, 'source'>): boolean =>
  isWebAddress(layer.source);
