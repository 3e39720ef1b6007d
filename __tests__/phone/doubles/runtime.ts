// Looked up on each call, since a test may have reset the modules.
const reactNative = (): typeof import('react-native') =>
  require('react-native');

let running = true;

/** Sockets go on closing after a test file has ended. */
export const stopEvents = (): void => {
  running = false;
};

export const emit = (event: string, body: unknown): void => {
  if (running) {
    reactNative().DeviceEventEmitter.emit(event, body);
  }
};

export const onAndroid = (): boolean => reactNative().Platform.OS === 'android';

/** What React Native expects of a module that sends events. */
export const emitter = {addListener: () => {}, removeListeners: () => {}};
