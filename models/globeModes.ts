import type {Tool} from './mapState';

export interface GlobeMode {
  /** Opens again after a restart. Sensors and playback wait to be asked for. */
  isResumed?: true;
  /** The draft is drawn, and taps and drags edit it. */
  editsDraft?: true;
  /** The map seldom rests, so its camera is stored only with an edit or on leaving. */
  isRestless?: true;
  comparesLayers?: true;
  filtersByTime?: true;
}

export const GLOBE_MODES: Record<Tool, GlobeMode> = {
  browse: {},
  measure: {isResumed: true, editsDraft: true, isRestless: true},
  sensor: {isRestless: true},
  swipe: {isResumed: true, comparesLayers: true},
  time: {filtersByTime: true},
};
