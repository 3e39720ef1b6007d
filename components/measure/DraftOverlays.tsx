import {useMemo} from 'react';
import {useOverlay} from '../../context/useOverlay';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectHandlesEntry,
  selectIsWalking,
  selectOutline,
} from '../../redux/selectors/draft';
import {
  selectRecentTrailEntry,
  selectSettledTrailEntry,
} from '../../redux/selectors/trail';
import {flawEntry, snapEntry} from '../../services/scene/liveEntries';
import {useHandleView} from './useHandleView';

/** Draws what lies over the draft's outline. */
const DraftOverlays = () => {
  const flaws = useAppSelector(state =>
    selectOutline(state).selfIntersects && !selectIsWalking(state)
      ? selectOutline(state).flaws
      : null,
  );
  const snapped = useAppSelector(state => state.draft.drag?.snapped);
  useHandleView();
  useOverlay(useAppSelector(selectSettledTrailEntry));
  useOverlay(useAppSelector(selectRecentTrailEntry));
  useOverlay(useAppSelector(selectHandlesEntry));
  useOverlay(useMemo(() => flaws && flawEntry(flaws), [flaws]));
  useOverlay(useMemo(() => (snapped ? snapEntry(snapped) : null), [snapped]));
  return null;
};

export default DraftOverlays;
