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

export const showApp = (sharedViewId?: string): void =>
  createRoot(document.getElementById('app') as HTMLElement).render(
    <App sharedViewId={sharedViewId} />,
  );
