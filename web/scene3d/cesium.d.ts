/** Loaded by a script tag, from the build that ships in the app. */
declare const Cesium: typeof import('cesium');

interface Window {
  ReactNativeWebView?: {postMessage(message: string): void};
}
