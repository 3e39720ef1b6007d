import type {Notice, NoticeOption} from '../../models/notice';
import {copyText} from '../../services/device/clipboard';
import {CancelledError, messageOf} from '../../utils/errors';
import {newId} from '../../utils/ids';
import {noticeClosed, noticeRaised, toastShown} from '../slices/feedbackSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';

export interface MenuItem extends NoticeOption {
  run(): unknown;
}

/** Opens the app-wide sheet. Gives the index of what was chosen, or null. */
const raise =
  (notice: Notice): AsyncThunk<number | null> =>
  (dispatch, _getState, {awaitedAnswers}) =>
    new Promise(resolve => {
      const id = newId();
      awaitedAnswers.set(id, resolve);
      dispatch(noticeRaised({...notice, id}));
    });

export const answerNotice =
  (id: string, index: number | null): AppThunk =>
  (dispatch, _getState, {awaitedAnswers}) => {
    dispatch(noticeClosed(id));
    awaitedAnswers.get(id)?.(index);
    awaitedAnswers.delete(id);
  };

export const tell = (title: string, body: string): AsyncThunk<unknown> =>
  raise({title, body});

export const confirm =
  (title: string, body: string, action: NoticeOption): AsyncThunk<boolean> =>
  async dispatch =>
    (await dispatch(raise({title, body, action}))) !== null;

export const showMenu =
  (title: string, items: (MenuItem | false)[], body?: string): AsyncThunk =>
  async dispatch => {
    const offered = items.filter(item => item !== false);
    const options = offered.map(({run: _run, ...option}) => option);
    const index = await dispatch(raise({title, body, options}));
    if (index !== null) {
      await offered[index].run();
    }
  };

export const reportError =
  (title: string, error: unknown): AppThunk =>
  dispatch => {
    if (!(error instanceof CancelledError)) {
      dispatch(tell(title, messageOf(error)));
    }
  };

/** A failure is shown to the user under `title`, and gives undefined. */
export const reporting =
  <Result>(
    title: string,
    work: AsyncThunk<Result>,
  ): AsyncThunk<Result | undefined> =>
  dispatch =>
    dispatch(work).catch(error => {
      dispatch(reportError(title, error));
      return undefined;
    });

export const copy = (text: string): AsyncThunk =>
  reporting('Could not copy', async dispatch => {
    await copyText(text);
    dispatch(toastShown('Copied'));
  });
