import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribe = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

export const useIsForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
