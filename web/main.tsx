import {createRoot} from 'react-dom/client';
import App from '../App';

const [, sharedViewId] = /^\/s\/([\w-]+)/.exec(location.pathname) ?? [];

// The map draws its labels with this face, and keeps whichever it finds first.
document.fonts
  .load('1em Rubik-Medium')
  .finally(() =>
    createRoot(document.getElementById('app') as HTMLElement).render(
      <App sharedViewId={sharedViewId} />,
    ),
  );
