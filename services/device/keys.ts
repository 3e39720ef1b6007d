import type {Shortcut} from './types';

/** React Native hands an app no keys outside its text fields. */
export const watchShortcuts =
  (_onShortcut: (shortcut: Shortcut) => void): (() => void) =>
  () => {};
