import type {RequestContext} from '../../models/service';
import type {TaskControls} from '../../models/task';
import {toViewpoint} from '../../services/geometry/camera';
import {ConnectionError} from '../../utils/errors';
import {taskProgressed} from '../slices/feedbackSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {confirm, reporting} from './notices';

export type Task = TaskControls & RequestContext;

export const requestContext =
  (signal: AbortSignal): AppThunk<RequestContext> =>
  (dispatch, getState, {confirmedHttpHosts}) => {
    // A yes lasts until the app ends, and a no until this work does.
    const answers = new Map<string, Promise<boolean>>();
    const ask = async (host: string) => {
      const question = confirm(
        'Connect without encryption?',
        `${host} uses http, so others on the network can read or change what it sends.`,
        {label: 'Use http'},
      );
      if (!confirmedHttpHosts.has(host) && (await dispatch(question))) {
        confirmedHttpHosts.add(host);
      }
      return confirmedHttpHosts.has(host);
    };
    return {
      signal,
      view: toViewpoint(getState().map.view.camera),
      allowHttp: host => {
        const answer = answers.get(host) ?? ask(host);
        answers.set(host, answer);
        return answer;
      },
    };
  };

export const requireConnection = (): AppThunk => (_dispatch, getState) => {
  if (!getState().device.isOnline) {
    throw new ConnectionError('Needs connection. This device is offline.');
  }
};

/** Runs long work behind the progress card, which has the Cancel button. */
export const runTask = <Result>(
  wording: {label: string; failure: string},
  work: (task: Task) => AsyncThunk<Result>,
): AsyncThunk<Result | undefined> =>
  reporting(wording.failure, async (dispatch, getState, resources) => {
    const controller = new AbortController();
    const onProgress: Task['onProgress'] = (exact, newLabel) => {
      const shown = getState().feedback.task;
      const label = newLabel ?? shown?.label ?? wording.label;
      const fraction = exact === null ? null : Math.floor(exact * 20) / 20;
      if (
        resources.task === controller &&
        (shown?.label !== label || shown.fraction !== fraction)
      ) {
        dispatch(taskProgressed({label, fraction}));
      }
    };
    resources.task = controller;
    onProgress(null);
    try {
      return await dispatch(
        work({...dispatch(requestContext(controller.signal)), onProgress}),
      );
    } finally {
      resources.task = null;
      dispatch(taskProgressed(null));
    }
  });

export const cancelTask =
  (): AppThunk =>
  (_dispatch, _getState, {task}) =>
    task?.abort();
