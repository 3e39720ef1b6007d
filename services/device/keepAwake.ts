import KeepAwake from 'react-native-keep-awake';

export const keepAwake = (): (() => void) => {
  KeepAwake.activate();
  return () => KeepAwake.deactivate();
};
