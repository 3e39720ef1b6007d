import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Notice} from '../../models/notice';

interface FeedbackState {
  /** The sheet shows the first; the rest wait their turn. */
  notices: (Notice & {id: string})[];
  toast: {text: string} | null;
  task: {label: string; fraction: number | null} | null;
}

const initialState: FeedbackState = {notices: [], toast: null, task: null};

const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    noticeRaised: (state, {payload}: PayloadAction<Notice & {id: string}>) => {
      state.notices.push(payload);
    },
    noticeClosed: (state, {payload}: PayloadAction<string>) => {
      state.notices = state.notices.filter(({id}) => id !== payload);
    },
    toastShown: (state, {payload}: PayloadAction<string | null>) => {
      state.toast = payload === null ? null : {text: payload};
    },
    taskProgressed: (
      state,
      {payload}: PayloadAction<FeedbackState['task']>,
    ) => {
      state.task = payload;
    },
  },
});

export const {noticeRaised, noticeClosed, toastShown, taskProgressed} =
  feedbackSlice.actions;

export default feedbackSlice.reducer;
