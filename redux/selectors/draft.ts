import {createSelector, createStructuredSelector, lruMemoize} from 'reselect';
import type {Layer} from '../../models/layer';
import type {Draft, UnitChoice} from '../../models/measurement';
import {freshColor} from '../../services/layers/newLayer';
import {measureShape, type Outline} from '../../services/measure/outline';
import {draftEntry} from '../../services/scene/draftEntry';
import {unusedName} from '../../utils/unusedName';
import type {RootState} from '../store/createStore';
import {selectLayer} from './layers';

export const selectDraft = (state: RootState): Draft =>
  state.draft.history.draft;

export const selectUnits = (state: RootState): UnitChoice =>
  state.settings.units;

/** The index of the vertex that follows the crosshair, if one does. */
export const selectMovingVertex = ({
  draft: {selection},
}: RootState): number | null =>
  selection?.part === 'moving' ? selection.index : null;

let lastOutline: Outline | undefined;

const outlineOf = lruMemoize(
  (draft: Draft) => (lastOutline = measureShape(draft, lastOutline)),
);

export const selectOutline = (state: RootState): Outline =>
  outlineOf(selectDraft(state));

export const selectDraftEntry = createSelector(
  selectOutline,
  (state: RootState) => state.draft.selection,
  selectUnits,
  draftEntry,
);

/** The saved measurement that the draft was opened from, if it still exists. */
export const selectEditedLayer = (state: RootState): Layer | undefined =>
  selectLayer(state, selectDraft(state).layerId);

export const selectDraftName = (state: RootState): string =>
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
