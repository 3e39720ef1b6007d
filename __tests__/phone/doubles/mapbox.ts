// The library's own stubs give its constants; what the app calls is filled in here.
import '@rnmapbox/maps/setup-jest';
import {jest} from '@jest/globals';
import type {FeatureCollection, Position} from 'geojson';
import {NativeModules} from 'react-native';
import {picture} from './documents';
import {onAndroid} from './runtime';

let accessToken = '';

const noFeatures = async () => {
  const data: FeatureCollection = {type: 'FeatureCollection', features: []};
  return {data: onAndroid() ? JSON.stringify(data) : data};
};

export const modules = {
  RNMBXModule: {
    ...NativeModules.RNMBXModule,
    EventTypes: {
      ...NativeModules.RNMBXModule.EventTypes,
      CameraChanged: 'camerachanged',
      MapLoadingError: 'maploadingerror',
    },
    // Typed and stubbed by the library, but implemented on neither platform.
    setConnected: undefined,
    setAccessToken: jest.fn(async (token: string) => {
      await Promise.resolve();
      return (accessToken = token);
    }),
    setTelemetryEnabled: jest.fn(() => {
      if (!accessToken) {
        throw new Error('MapboxConfigurationException: no access token');
      }
    }),
  },
  RNMBXCameraModule: {
    updateCameraStop: jest.fn(async (_view: number, _stop: object) => {}),
  },
  RNMBXMapViewModule: {
    ...NativeModules.RNMBXMapViewModule,
    getCoordinateFromView: jest.fn(async (_view: number, _point: Position) => ({
      coordinateFromView: [0, 0],
    })),
    getPointInView: jest.fn(async (_view: number, _place: Position) => ({
      pointInView: [0, 0],
    })),
    queryRenderedFeaturesAtPoint: jest.fn(noFeatures),
    queryRenderedFeaturesInRect: jest.fn(noFeatures),
    takeSnap: jest.fn(async (_view: number, writeToDisk: boolean) => ({
      uri: picture(writeToDisk ? 'tmpfile' : 'data-uri'),
    })),
  },
};
