import {createRoot} from 'react-dom/client';
import {BackHandler} from 'react-native';
import App from '../App';

// A browser has no Back key, and react-native-web logs an error at each listener.
BackHandler.addEventListener = () => ({remove: () => {}});

const [, sharedViewId] = /^\/s\/([\w-]+)/.exec(location.pathname) ?? [];

// The map draws its labels with this face, and keeps whichever it finds first.
document.fonts
  .load('1em Rubik-Medium')
  .finally(() =>
    createRoot(document.getElementById('app') as HTMLElement).render(
      <App sharedViewId={sharedViewId} />,
    ),
  );
