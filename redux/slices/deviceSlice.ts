import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface DeviceState {
  isOnline: boolean;
  /** Goes up when the network or the basemap's server comes back. */
  reconnections: number;
  /** Empty until the tile server listens. */
  localOrigin: string;
  basemapFault: {id: string; message: string} | null;
}

const initialState: DeviceState = {
  isOnline: true,
  reconnections: 0,
  localOrigin: '',
  basemapFault: null,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectionChanged: (state, {payload: isOnline}: PayloadAction<boolean>) => {
      state.reconnections += isOnline && !state.isOnline ? 1 : 0;
      state.isOnline = isOnline;
    },
    basemapChecked: (
      state,
      {payload}: PayloadAction<DeviceState['basemapFault']>,
    ) => {
      state.reconnections += state.basemapFault && !payload ? 1 : 0;
      state.basemapFault = payload;
    },
    localServerBound: (state, {payload}: PayloadAction<string>) => {
      state.localOrigin = payload;
    },
  },
});

export const {connectionChanged, basemapChecked, localServerBound} =
  deviceSlice.actions;

export default deviceSlice.reducer;
