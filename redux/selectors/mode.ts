import {GLOBE_MODES, type GlobeMode} from '../../models/globeModes';
import type {Tool} from '../../models/mapState';
import type {RootState} from '../store/createStore';

export const selectTool = (state: RootState): Tool => state.map.view.tool;

export const selectMode = (state: RootState): GlobeMode =>
  GLOBE_MODES[selectTool(state)];
