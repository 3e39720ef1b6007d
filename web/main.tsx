import {createRoot} from 'react-dom/client';
import App from '../App';
import {navigation} from '../navigation/RootStack';
import {catchBrowserBack} from '../services/device/backButton.web';

// React Navigation listens to BackHandler only on phones.
const hasEarlierScreen = () => navigation.isReady() && navigation.canGoBack();
const expectBack = catchBrowserBack(() => {
  const canGoBack = hasEarlierScreen();
  if (canGoBack) {
    navigation.goBack();
  }
  return canGoBack;
});
navigation.addListener('state', () => hasEarlierScreen() && expectBack());

const [, sharedViewId] = /^\/s\/([\w-]+)/.exec(location.pathname) ?? [];

// The map draws its labels with this face, and keeps whichever it finds first.
document.fonts
  .load('1em Rubik-Medium')
  .finally(() =>
    createRoot(document.getElementById('app') as HTMLElement).render(
      <App sharedViewId={sharedViewId} />,
    ),
  );
