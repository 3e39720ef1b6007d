import type {LayerDraft} from './layerDraft';
import type {MapCentre} from './serviceType';

export interface RequestContext {
  signal: AbortSignal;
  /** Asked before an http:// URL is requested or stored. A no cancels the work. */
  allowHttp(host: string): Promise<boolean>;
  /** Where the user is looking, which is where tiles of a region may be. */
  view?: MapCentre;
}

export interface Sublayer {
  name: string;
  title: string;
  /** The titles of the groups that it lies in, outermost first. */
  groups?: string[];
  /** Why it cannot be added. */
  unavailable?: string;
}

export interface ServiceOffer {
  title: string;
  abstract?: string;
  /** Empty where there is nothing to choose: call `toDrafts([])` at once. */
  sublayers: Sublayer[];
  preselected: string[];
  /** The server draws the chosen sublayers together, as one layer. */
  isOneMap?: boolean;
  toDrafts(names: string[], context: RequestContext): Promise<LayerDraft[]>;
}
