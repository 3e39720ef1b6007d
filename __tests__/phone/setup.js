// Libraries run their own JavaScript here, over doubles of their native modules.
import 'react-native-gesture-handler/jestSetup';
import '../support/loopbackOnly';
import {NativeModules} from 'react-native';
import {RNFSManager, removeSandbox} from './doubles/fs';
import * as documents from './doubles/documents';
import * as location from './doubles/location';
import * as mapbox from './doubles/mapbox';
import {stopEvents} from './doubles/runtime';
import {NitroSQLite} from './doubles/sqlite';
import * as system from './doubles/system';
import {closeAllSockets, TcpSockets} from './doubles/tcp';
import {RNZipArchive} from './doubles/zip';

Object.assign(
  NativeModules,
  documents.modules,
  location.modules,
  mapbox.modules,
  system.modules,
  {RNFSManager, RNZipArchive, TcpSockets},
);

// The same doubles serve after jest.resetModules(), which stands for a restart.
const nativeModules = {__esModule: true, default: NativeModules};
jest.doMock(
  'react-native/Libraries/BatchedBridge/NativeModules',
  () => nativeModules,
);
jest.dontMock('react-native/Libraries/AppState/AppState');

jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: name => ({NitroSQLite})[name]},
}));

// The test renderer has no native tags, and libraries refuse to work without one.
jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual(
    'react-native/Libraries/ReactNative/RendererImplementation',
  ),
  findNodeHandle: view => (view ? (view._nativeTag ?? 1) : null),
  dispatchCommand: system.viewCommand,
}));

// The three below draw nothing without native layout or a native camera.
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.doMock('react-native-vision-camera', () => ({
  Camera: 'VisionCamera',
  useCameraDevice: position => ({id: position, position}),
}));

// Node has these, and Hermes does not.
for (const name of ['structuredClone', 'TextDecoder', 'WebAssembly']) {
  delete global[name];
}
require('../../services/device/phone/hermesGlobals');

// react-native-draggable-flatlist draws these, many times over.
const HARMLESS =
  /outdated JSX transform|Dependencies should only be used on the web|InteractionManager/;
const {warn} = console;
console.warn = (...parts) => HARMLESS.test(parts[0]) || warn(...parts);

afterAll(() => {
  stopEvents();
  closeAllSockets();
  removeSandbox();
});
