import type {Draft, Vertex} from '../../models/measurement';
import type {Fix} from '../device/types';
import {createEdge} from './edge';
import type {WalkFix} from './walk/step';

/** A phone under open sky claims 3 to 10 m. */
const POOR_ABOVE_M = 15;
const WIDEST_CORNER_M = 10;

export const isPoor = ({accuracyM = 0}: Pick<Vertex, 'accuracyM'>): boolean =>
  accuracyM > POOR_ABOVE_M;

export const vertexOfFix = ({lon, lat, accuracyM, time}: Fix): WalkFix => ({
  position: [lon, lat],
  accuracyM,
  time,
});

/** The index of the open ring's last or first corner, if the fix cannot be told from it. */
export const cornerAt = (
  {rings, openRing}: Draft,
  fix: WalkFix,
): number | undefined => {
  const ring = rings[openRing];
  const distanceTo = (index: number) =>
    createEdge(ring[index].position, fix.position).lengthM;
  return (ring.length > 0 ? [ring.length - 1, 0] : [])
    .sort((a, b) => distanceTo(a) - distanceTo(b))
    .find(
      index => distanceTo(index) <= Math.min(fix.accuracyM, WIDEST_CORNER_M),
    );
};
