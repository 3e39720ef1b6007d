import {selectLayers} from '../selectors/layers';
import {viewChanged} from '../slices/mapSlice';
import type {AppThunk} from '../store/createStore';
import {tell} from './notices';

/** Choosing what the other side shows swaps the two, so they always differ. */
export const swipeWith =
  (side: 'left' | 'right', layerId: string | null): AppThunk =>
  (dispatch, getState) => {
    const {swipe} = getState().map.view;
    const other = side === 'left' ? 'right' : 'left';
    const opposite = swipe[other] === layerId ? swipe[side] : swipe[other];
    dispatch(
      viewChanged({
        tool: 'swipe',
        swipe: {...swipe, [side]: layerId, [other]: opposite},
      }),
    );
  };

/** Resumes the last comparison, or else compares the two top layers. */
export const startSwipe = (): AppThunk => (dispatch, getState) => {
  const {swipe} = getState().map.view;
  const [left, right = null] = selectLayers(getState())
    .map(({id}) => id)
    .reverse();
  if (left) {
    dispatch(
      viewChanged({
        tool: 'swipe',
        swipe: swipe.left === swipe.right ? {...swipe, left, right} : swipe,
      }),
    );
  } else {
    dispatch(
      tell(
        'Nothing to compare yet',
        'Add a layer first. Swipe compares two layers, or one with the basemap.',
      ),
    );
  }
};
