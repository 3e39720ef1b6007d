import {randomBytes} from 'node:crypto';
import {jest} from '@jest/globals';
import type {AppStateStatus} from 'react-native';
import type {NativeConfig} from 'react-native-config';
import {devDependencies} from '../../../package.json';
import {emit, emitter} from './runtime';

/** Read once, when the app first imports its configuration. */
export const buildConfig: NativeConfig = {MAPBOX_TOKEN: 'pk.test'};

export const system = {clipboard: '', keptAwake: false, online: true};

/** Commands sent to native views, such as a WebView's `postMessage`. */
export const viewCommand = jest.fn();

export const setAppState = (state: AppStateStatus): void =>
  emit('appStateDidChange', {app_state: state});

const connectionState = () => ({
  type: system.online ? 'wifi' : 'none',
  isConnected: system.online,
  details: null,
});

export const setOnline = (online: boolean): void => {
  system.online = online;
  emit('netInfo.networkStatusDidChange', connectionState());
};

const [major, minor, patch] = devDependencies['react-native']
  .split('.')
  .map(Number);
const display = {width: 390, height: 844, scale: 3, fontScale: 1};
const storage = new Map<string, string>();

export const modules = {
  AppState: {
    ...emitter,
    getConstants: () => ({initialAppState: 'active'}),
    getCurrentAppState: () => {},
  },
  DeviceInfo: {
    getConstants: () => ({Dimensions: {window: display, screen: display}}),
  },
  // Given the preset's version, modalize would call methods that are long gone.
  PlatformConstants: {
    getConstants: () => ({
      reactNativeVersion: {major, minor, patch},
      osVersion: '18.0',
      isTesting: true,
    }),
  },
  SourceCode: {
    getConstants: () => ({scriptURL: 'http://127.0.0.1:8081/index.bundle'}),
  },
  RNCConfigModule: {getConfig: () => ({config: buildConfig})},
  RNGetRandomValues: {
    getRandomBase64: (length: number) => randomBytes(length).toString('base64'),
  },
  RNCAsyncStorage: {
    multiGet: (
      keys: string[],
      done: (errors: null, pairs: unknown[]) => void,
    ) =>
      done(
        null,
        keys.map(key => [key, storage.get(key) ?? null]),
      ),
    multiSet: (pairs: [string, string][], done: (errors: null) => void) => {
      pairs.forEach(([key, value]) => storage.set(key, value));
      done(null);
    },
  },
  RNCClipboard: {
    ...emitter,
    setString: (text: string) => (system.clipboard = text),
  },
  RNCNetInfo: {
    ...emitter,
    configure: () => {},
    getCurrentState: async () => connectionState(),
  },
  KCKeepAwake: {
    activate: () => (system.keptAwake = true),
    deactivate: () => (system.keptAwake = false),
  },
  RNCWebViewModule: {shouldStartLoadWithLockIdentifier: jest.fn()},
};
