import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CoordFormat, UnitSystem} from '../../models/mapState';
import type {Quantity, UnitChoice} from '../../models/measurement';

interface Settings {
  coordFormat: CoordFormat;
  units: UnitChoice;
  snaps: boolean;
  isAtlasHintDismissed: boolean;
}

const NOTHING_PINNED = {length: null, area: null};

const initialState: Settings = {
  coordFormat: 'latlon',
  units: {system: 'metric', pinned: NOTHING_PINNED},
  snaps: true,
  isAtlasHintDismissed: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
    },
    unitSystemChosen: (state, {payload}: PayloadAction<UnitSystem>) => {
      state.units = {system: payload, pinned: NOTHING_PINNED};
    },
    unitPinned: (
      state,
      {payload}: PayloadAction<{quantity: Quantity; id: string | null}>,
    ) => {
      state.units.pinned[payload.quantity] = payload.id;
    },
  },
});

export const {settingsChanged, unitSystemChosen, unitPinned} =
  settingsSlice.actions;

export default settingsSlice.reducer;
