import {NativeModules} from 'react-native';
import Config from 'react-native-config';

/** A debug build finds the backend on the machine that serves its bundle. */
const developmentBackend = (): string => {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const host = /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(bundleUrl)?.[1];
  return `http://${host ?? 'localhost'}:8787`;
};

export const mapboxToken: string = Config.MAPBOX_TOKEN?.trim() ?? '';

export const backendUrl: string | null =
  Config.BACKEND_URL?.trim().replace(/\/$/, '') ||
  (__DEV__ ? developmentBackend() : null);
