import {openStorageEarly} from '../services/device/sqlite.web';

// This entry is small, so that storage and the font get ready while the app's script is read.
const [, sharedViewId] = /^\/s\/([\w-]+)/.exec(location.pathname) ?? [];
if (!sharedViewId) {
  openStorageEarly();
}

// The map draws its labels with this face, and keeps whichever it finds first.
const labelFont = document.fonts.load('1em Rubik-Medium').catch(() => {});

Promise.all([import('./app'), labelFont]).then(([{showApp}]) =>
  showApp(sharedViewId),
);
