import {viewChanged} from '../slices/mapSlice';
import type {AsyncThunk} from '../store/createStore';

export const leaveMode = (): AsyncThunk => async dispatch => {
  dispatch(viewChanged({tool: 'browse'}));
};
