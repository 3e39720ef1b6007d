import type {Extent, Insets, Size} from '../../models/geo';
import type {Camera, Viewpoint} from '../../models/mapState';
import {clamp} from '../../utils/numbers';
import {RADIANS, SPHERE_RADIUS_M, wrapDegrees} from './sphere';
import {MAX_LATITUDE, latitudeAt, mercatorY} from './tiles';

export const MAX_PITCH = 85;
export const MAX_ZOOM = 22;
const WORLD_POINTS = 512;
const CLOSEST_FIT_ZOOM = 19;
const FILLED_SHARE = 0.76;
const SINGLE_POINT_ZOOM = 13;
/** Eye to screen on a typical phone. Fixed, so a height means one scale everywhere. */
const EYE_DISTANCE_POINTS = 1266;

/** Metres per layout point in Web Mercator. */
export const groundScale = (lat: number, zoom: number): number =>
  (2 *
    Math.PI *
    SPHERE_RADIUS_M *
    Math.cos(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) /
  (WORLD_POINTS * 2 ** zoom);

export const toCamera = ({zoom, ...rest}: Viewpoint): Camera => ({
  ...rest,
  height: groundScale(rest.lat, zoom) * EYE_DISTANCE_POINTS,
});

export const toViewpoint = ({height, ...rest}: Camera): Viewpoint => ({
  ...rest,
  zoom: Math.log2((groundScale(rest.lat, 0) * EYE_DISTANCE_POINTS) / height),
});

interface Frame {
  size: Size;
  /** Null centres the extent on the screen, with a margin for the usual controls. */
  covered: Insets | null;
  isGlobe: boolean;
}

/** Looks straight down on an extent, so that it fills the clear part of the map. */
export const viewpointOver = (
  [west, south, east, north]: Extent,
  {size: {width, height}, covered, isGlobe}: Frame,
): Viewpoint => {
  if (west === east && south === north) {
    return {
      lon: wrapDegrees(west),
      lat: south,
      zoom: SINGLE_POINT_ZOOM,
      heading: 0,
      pitch: 0,
    };
  }
  const {top, right, bottom, left} = covered ?? {
    top: height / 5,
    right: 0,
    bottom: height / 5,
    left: 0,
  };
  const middleY = mercatorY((north + south) / 2);
  const reachY = Math.max(
    mercatorY(north) - middleY,
    middleY - mercatorY(south),
  );
  const fitted =
    FILLED_SHARE *
    Math.min(
      (width - left - right) / ((east - west) * RADIANS),
      (height - top - bottom) / (2 * reachY),
    );
  // Once the whole globe is in view, going further out shows nothing more.
  const wholeGlobe =
    0.55 * Math.min(width, height) * Math.cos(latitudeAt(middleY) * RADIANS);
  const atZoom0 = WORLD_POINTS / (2 * Math.PI);
  const pointsPerRadian = clamp(
    fitted,
    isGlobe ? wholeGlobe : atZoom0,
    atZoom0 * 2 ** CLOSEST_FIT_ZOOM,
  );
  return {
    lon: wrapDegrees(
      (west + east + (right - left) / pointsPerRadian / RADIANS) / 2,
    ),
    lat: latitudeAt(middleY + (top - bottom) / 2 / pointsPerRadian),
    zoom: Math.log2(pointsPerRadian / atZoom0),
    heading: 0,
    pitch: 0,
  };
};
