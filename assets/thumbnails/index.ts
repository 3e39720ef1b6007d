import type {ImageSourcePropType} from 'react-native';
import blueMarble from './blue-marble.jpg';
import etopo from './etopo.jpg';
import naturalEarth from './natural-earth.jpg';

export const THUMBNAILS: Record<string, ImageSourcePropType | undefined> = {
  'natural-earth': naturalEarth,
  'blue-marble': blueMarble,
  etopo,
};
