import texts from '../../fixtures/accessTexts.json';
import {
  checkAccess,
  openAccessSettings,
  requestAccess,
} from '../../services/device/permissions';
import type {Access, AccessKind} from '../../services/device/types';
import type {AsyncThunk} from '../store/createStore';
import {confirm, reporting, tell} from './notices';

export const accessText = (
  kind: AccessKind,
  access: Access,
): {title: string; body: string} =>
  texts[kind][access === 'off' ? 'off' : 'refused'];

export const openSettings = (access: Access): AsyncThunk =>
  reporting('Could not open the settings', async dispatch => {
    if (!(await openAccessSettings(access))) {
      dispatch(tell('Site settings', texts.inBrowser));
    }
  });

export const explainAccess =
  (kind: AccessKind, access: Access): AsyncThunk =>
  async dispatch => {
    const {title, body} = accessText(kind, access);
    if (
      await dispatch(
        confirm(title, body, {label: 'Open settings', icon: 'settings'}),
      )
    ) {
      await dispatch(openSettings(access));
    }
  };

/** Shows the system's prompt where it still can. */
export const obtainAccess = async (kind: AccessKind): Promise<Access> => {
  const access = await checkAccess(kind);
  return access === 'denied' ? requestAccess(kind) : access;
};
