import type {LonLat} from '../../models/geo';
import {toLonLat} from '../geometry/sphere';
import type {Edge} from './edge';
import {edgeGroups} from './edgeGroups';
import {meetingPoint, reachingCircleOf} from './meetingPoint';

export interface Crossing {
  position: LonLat;
  edges: [Edge, Edge];
}

/** A scribble has millions, and the first few tell the story. */
const MOST_CROSSINGS = 100;
const FEW_SUSPECTS = 8;

/**
 * Where a ring crosses or touches itself on the sphere. Give `suspects` when
 * every crossing is known to involve one of them.
 */
export const findCrossings = (
  ring: Edge[],
  suspects?: Set<Edge>,
): Crossing[] => {
  const found = new Map<number, Crossing>();
  const check = (first: number, second: number): void => {
    const apart = second - first;
    if (apart > 1 && apart < ring.length - 1 && found.size < MOST_CROSSINGS) {
      const point = meetingPoint(ring[first], ring[second]);
      if (point) {
        found.set(first * ring.length + second, {
          position: toLonLat(point),
          edges: [ring[first], ring[second]],
        });
      }
    }
  };

  if (suspects && suspects.size <= FEW_SUSPECTS) {
    const places = Array.from(suspects, edge => ring.indexOf(edge));
    for (const suspect of places.filter(place => place >= 0)) {
      for (const other of reachingCircleOf(ring[suspect], ring)) {
        check(Math.min(suspect, other), Math.max(suspect, other));
      }
    }
  } else {
    for (const group of edgeGroups(ring)) {
      for (let a = 0; a < group.length && found.size < MOST_CROSSINGS; a++) {
        for (let b = a + 1; b < group.length; b++) {
          check(group[a], group[b]);
        }
      }
      if (found.size === MOST_CROSSINGS) {
        break;
      }
    }
  }
  return [...found].sort(([a], [b]) => a - b).map(([, crossing]) => crossing);
};
