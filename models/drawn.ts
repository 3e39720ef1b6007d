import type {Geometry} from 'geojson';
import type {Attributes} from './layerDraft';

export interface DrawnTimes {
  start: number;
  /** The last moment at which it shows. */
  end: number;
  /** Lets the time filter show a shape once, as it is when the step begins. */
  previousEnd?: number;
}

/** One picture of a stored feature. */
export interface DrawnFeature {
  id: number;
  /** What the map's style reads. */
  look: Attributes;
  times?: DrawnTimes;
  /** GeoJSON. */
  text: string;
  /** The same, where it is at hand without parsing. */
  geometry?: Geometry | null;
}
