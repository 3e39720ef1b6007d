import type {Shortcut} from './types';

const SHORTCUTS: Record<string, Shortcut> = {
  'command z': 'undo',
  'command shift z': 'redo',
  'command y': 'redo',
  delete: 'delete',
  backspace: 'delete',
  escape: 'escape',
};

export const watchShortcuts = (
  onShortcut: (shortcut: Shortcut) => void,
): (() => void) => {
  const listen = (event: KeyboardEvent) => {
    const keys = [
      (event.ctrlKey || event.metaKey) && 'command',
      event.shiftKey && 'shift',
      event.key.toLowerCase(),
    ];
    const shortcut = SHORTCUTS[keys.filter(Boolean).join(' ')];
    if (shortcut) {
      event.preventDefault();
      onShortcut(shortcut);
    }
  };
  window.addEventListener('keydown', listen, true);
  return () => window.removeEventListener('keydown', listen, true);
};
