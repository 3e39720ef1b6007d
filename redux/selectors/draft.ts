import {createStructuredSelector} from 'reselect';
import type {Layer} from '../../models/layer';
import type {Draft, Place, UnitChoice} from '../../models/measurement';
import {freshColor} from '../../services/layers/newLayer';
import {handlesIn} from '../../services/measure/handles';
import {applyEdit} from '../../services/measure/history';
import {measureShape, type Outline} from '../../services/measure/outline';
import {walkFigures} from '../../services/measure/trail';
import {draftEntry} from '../../services/scene/draftEntry';
import {handlesEntry} from '../../services/scene/draftHandles';
import {unusedName} from '../../utils/unusedName';
import type {RootState} from '../store/createStore';
import {createLatestSelector} from './createLatestSelector';
import {selectLayer} from './layers';

export const selectDraft = (state: RootState): Draft =>
  state.draft.history.draft;

export const selectUnits = (state: RootState): UnitChoice =>
  state.settings.units;

export const selectIsRecording = (state: RootState): boolean =>
  state.walk.phase === 'recording';

/** Between Start and Finish. */
export const selectIsWalking = (state: RootState): boolean =>
  selectIsRecording(state) || state.walk.phase === 'paused';

export const selectFollowsWalker = (state: RootState): boolean =>
  selectIsRecording(state) || state.walk.phase === 'ready';

/** The vertex that follows the crosshair, if one does. */
export const selectMovingVertex = ({
  draft: {selection},
}: RootState): Place | null =>
  selection?.part === 'moving' ? selection : null;

export const selectSelectedVertex = ({
  draft: {selection, drag},
}: RootState): Place | null =>
  drag?.place ?? (selection?.part === 'segment' ? null : selection);

let lastOutline: Outline | undefined;

/** Follows a drag, before it is an edit. */
export const selectOutline = createLatestSelector(
  selectDraft,
  (state: RootState) => state.draft.drag?.edit,
  (draft, dragged) =>
    (lastOutline = measureShape(
      dragged ? applyEdit(draft, dragged) : draft,
      lastOutline,
    )),
);

export const selectDraftEntry = createLatestSelector(
  selectOutline,
  ({draft: {selection}}: RootState) =>
    selection?.part === 'segment' ? selection : null,
  (state: RootState) =>
    selectIsRecording(state) && selectDraft(state).openRing === 0,
  // The trail goes on from the outline's end, so that is not drawn closed.
  (outline, segment, isOpen) =>
    draftEntry(
      isOpen
        ? measureShape({rings: outline.rings, type: 'line'}, outline)
        : outline,
      segment,
    ),
);

export const selectHandles = createLatestSelector(
  selectOutline,
  (state: RootState) =>
    selectIsRecording(state) ? null : state.draft.handleView,
  selectSelectedVertex,
  handlesIn,
);

export const selectHandlesEntry = createLatestSelector(
  selectOutline,
  selectHandles,
  selectSelectedVertex,
  (state: RootState) => state.draft.handleView?.metresPerPoint ?? 0,
  selectUnits,
  (outline, handles, selected, metresPerPoint, units) =>
    handlesEntry({outline, handles, selected, metresPerPoint, units}),
);

export const selectWalkFigures = createLatestSelector(
  selectOutline,
  (state: RootState) => selectDraft(state).openRing,
  (state: RootState) => state.walk.trail,
  walkFigures,
);

/** The saved measurement that the draft was opened from, if it still exists. */
export const selectEditedLayer = (state: RootState): Layer | undefined =>
  selectLayer(state, selectDraft(state).layerId);

const selectDraftName = (state: RootState): string =>
  selectEditedLayer(state)?.name ??
  unusedName(
    selectDraft(state).type === 'line' ? 'Line' : 'Area',
    state.layers.items,
  );

export const selectSaveSuggestion = createStructuredSelector({
  edited: selectEditedLayer,
  name: selectDraftName,
  color: (state: RootState) =>
    selectEditedLayer(state)?.style.color ?? freshColor(state.layers.items),
  outline: selectOutline,
});
