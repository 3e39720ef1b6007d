import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CloseUp} from '../../models/atlas';

const initialState: CloseUp = {grid: null, caption: null};

const atlasSlice = createSlice({
  name: 'atlas',
  initialState,
  reducers: {
    closeUpChanged: (state, {payload}: PayloadAction<Partial<CloseUp>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {closeUpChanged} = atlasSlice.actions;

export default atlasSlice.reducer;
