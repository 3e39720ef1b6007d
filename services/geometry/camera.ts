import type {Camera, Viewpoint} from '../../models/mapState';
import {clamp} from '../../utils/numbers';
import {RADIANS, SPHERE_RADIUS_M} from './sphere';
import {MAX_LATITUDE} from './tiles';

export const MAX_PITCH = 85;
export const MAX_ZOOM = 22;
export const WORLD_POINTS = 512;
/** Both map engines hold the eye one and a half screen heights from the screen. */
export const EYE_HEIGHTS = 1.5;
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
