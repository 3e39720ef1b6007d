import RBush, {type BBox} from 'rbush';
import {RADIANS} from '../../services/geometry/sphere';
import {mercatorY} from '../../services/geometry/tiles';
import type {Name} from './names';

/** A name that has found no room by then is left to the map's own collision check. */
const LAST_ZOOM = 14;
const LETTER_WIDTH = 0.6;

/** Clear points round a name. Small names keep further off, so crowded lands stay calm. */
const marginOf = ({size}: Name, zoom: number): number =>
  zoom >= 11 ? 6 : size >= 14 ? 8 : size === 13 ? 12 : 18;

const boxOf = (
  {name, size, position: [lon, lat]}: Name,
  zoom: number,
  margin = 0,
): BBox => {
  const pointsPerRadian = (512 * 2 ** zoom) / (2 * Math.PI);
  const x = lon * RADIANS * pointsPerRadian;
  const y = mercatorY(lat) * pointsPerRadian;
  const across = (name.length * size * LETTER_WIDTH) / 2 + margin;
  const up = size + margin;
  return {minX: x - across, maxX: x + across, minY: y - up, maxY: y + up};
};

/**
 * Gives each waiting name the first zoom at which it is clear of all that rank
 * above it, shown or not. So a village never shows in place of its city.
 */
export const spaceNames = (ranked: Name[]): Name[] => {
  const zooms = new Map<Name, number>();
  for (let zoom = 0; zoom < LAST_ZOOM; zoom++) {
    const taken = new RBush<BBox>();
    for (const name of ranked.filter(
      ({zoom: first, until = Infinity}) => first <= zoom && zoom < until,
    )) {
      if (
        !zooms.has(name) &&
        (name.isFixed ||
          !taken.collides(boxOf(name, zoom, marginOf(name, zoom))))
      ) {
        zooms.set(name, zoom);
      }
      taken.insert(boxOf(name, zoom));
    }
  }
  return ranked
    .map(name => ({...name, zoom: zooms.get(name) ?? LAST_ZOOM}))
    .filter(({zoom, until = Infinity}) => zoom < until);
};
