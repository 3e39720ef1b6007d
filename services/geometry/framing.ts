import type {Extent, Insets, LonLat, Size} from '../../models/geo';
import type {Viewpoint} from '../../models/mapState';
import {clamp} from '../../utils/numbers';
import {EYE_HEIGHTS, WORLD_POINTS} from './camera';
import {RADIANS, cross, dot, eastAt, toVector, wrapDegrees} from './sphere';
import {MAX_LATITUDE, latitudeAt, mercatorY} from './tiles';

const CLOSEST_FIT_ZOOM = 19;
const SINGLE_POINT_ZOOM = 13;
/** Between these the globe turns into a flat map. */
const [LAST_ROUND_ZOOM, FIRST_FLAT_ZOOM] = [5, 6];
/** Room for a dot or label on the extent's edge. */
const MARGIN_POINTS = 20;
/** How far out it is worth going to have the extent round the screen's own centre. */
const CENTRING_ZOOMS = 0.5;
const ROUND_POLE_DEGREES = 240;
const SHARES = [0, 0.25, 0.5, 0.75, 1];

interface Frame {
  size: Size;
  /** How much of each side lies under controls. */
  covered: Insets;
  isGlobe: boolean;
  minZoom?: number;
  maxZoom?: number;
}

/** The clear part of one axis, in points right of or above the screen's centre. */
interface Room {
  middle: number;
  reach: number;
}

const roomOf = (length: number, low: number, high: number): Room => {
  const clear = Math.max(MARGIN_POINTS, length - low - high);
  return {
    middle: (low - high) / 2,
    reach: clear / 2 - Math.min(MARGIN_POINTS, clear / 10),
  };
};

const centred = ({middle, reach}: Room): Room => ({
  middle: 0,
  reach: Math.max(0, reach - Math.abs(middle)),
});

const pointsPerRadian = (zoom: number): number =>
  (WORLD_POINTS / (2 * Math.PI)) * 2 ** zoom;

/** Where a globe shows a position, from the screen's centre. What is behind it counts as on its rim. */
const onGlobe = (position: LonLat, view: Viewpoint, size: Size): number[] => {
  const radius = pointsPerRadian(view.zoom) / Math.cos(view.lat * RADIANS);
  const eye = EYE_HEIGHTS * size.height;
  const [place, up] = [toVector(position), toVector([view.lon, view.lat])];
  const east = eastAt(view.lon);
  const angle = Math.atan2(dot(place, cross(up, east)), dot(place, east));
  const depth = clamp(dot(place, up), radius / (radius + eye), 1);
  const distance =
    (radius * Math.sqrt(1 - depth ** 2) * eye) / (eye + radius * (1 - depth));
  return [distance * Math.cos(angle), distance * Math.sin(angle)];
};

/** Looks straight down on an extent, so that it fills the clear part of the map. */
export const viewpointOver = (
  [west, south, east, north]: Extent,
  {size, covered, isGlobe, minZoom = -Infinity, maxZoom = Infinity}: Frame,
): Viewpoint => {
  const level = {heading: 0, pitch: 0};
  if (west === east && south === north) {
    const zoom = clamp(SINGLE_POINT_ZOOM, minZoom, maxZoom);
    return {lon: wrapDegrees(west), lat: south, zoom, ...level};
  }
  const middleY = mercatorY((north + south) / 2);
  const radians = [
    ((east - west) * RADIANS) / 2,
    Math.max(mercatorY(north) - middleY, middleY - mercatorY(south)),
  ];
  const flatZoomIn = (rooms: Room[]) =>
    Math.log2(
      Math.min(...rooms.map(({reach}, axis) => reach / radians[axis])) /
        pointsPerRadian(0),
    );
  const clear = [
    roomOf(size.width, covered.left, covered.right),
    roomOf(size.height, covered.bottom, covered.top),
  ];
  const rooms = clear.map((room, axis) =>
    flatZoomIn(
      clear.map((other, at) => (at === axis ? centred(room) : other)),
    ) >
    flatZoomIn(clear) - CENTRING_ZOOMS
      ? centred(room)
      : room,
  );
  const isRoundPole =
    isGlobe &&
    east - west > ROUND_POLE_DEGREES &&
    Math.abs(north + south) / 2 > 45;

  const viewAt = (zoom: number): Viewpoint => {
    if (isRoundPole) {
      const lat = Math.sign(north) * MAX_LATITUDE;
      return {lon: wrapDegrees((west + east) / 2), lat, zoom, ...level};
    }
    const [x, y] = rooms.map(({middle}) => middle / pointsPerRadian(zoom));
    const lon = wrapDegrees((west + east) / 2 - x / RADIANS);
    return {lon, lat: latitudeAt(middleY - y), zoom, ...level};
  };
  const fitsOnGlobe = (view: Viewpoint) =>
    SHARES.every(across =>
      SHARES.every(up =>
        onGlobe(
          [west + across * (east - west), south + up * (north - south)],
          view,
          size,
        ).every(
          (at, axis) => Math.abs(at - clear[axis].middle) <= clear[axis].reach,
        ),
      ),
    );

  let zoom = clamp(flatZoomIn(rooms), 0, CLOSEST_FIT_ZOOM);
  if (isGlobe && zoom < FIRST_FLAT_ZOOM) {
    zoom = Math.max(zoom, LAST_ROUND_ZOOM);
    // Away from the equator, the same globe has a lower zoom.
    const furthest = Math.log2(Math.cos(viewAt(zoom).lat * RADIANS));
    while (zoom > furthest && !fitsOnGlobe(viewAt(zoom))) {
      zoom -= 0.05;
    }
  }
  return viewAt(clamp(zoom, minZoom, maxZoom));
};
