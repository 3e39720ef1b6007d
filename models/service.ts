import type {LayerDraft} from './layerDraft';

export interface RequestContext {
  signal: AbortSignal;
  /** Asked before an http:// URL is requested or stored. A no cancels the work. */
  allowHttp(host: string): Promise<boolean>;
}

export interface Sublayer {
  name: string;
  title: string;
  /** Why it cannot be added. */
  unavailable?: string;
}

export interface ServiceOffer {
  title: string;
  abstract?: string;
  /** Empty where there is nothing to choose: call `toDrafts([])` at once. */
  sublayers: Sublayer[];
  preselected: string[];
  toDrafts(names: string[], context: RequestContext): Promise<LayerDraft[]>;
}
