import {weakMapMemoize} from 'reselect';
import type {LonLat} from '../../models/geo';
import {clamp} from '../../utils/numbers';
import {
  angleBetween,
  cross,
  dot,
  minus,
  toLonLat,
  type Vector,
} from '../geometry/sphere';
import {alongGreatCircle, hasLength, type Edge} from './edge';
import {edgeGroups} from './edgeGroups';
import {liesOn, meetingPoint} from './meetingPoint';
import type {MeasuredRing} from './ring';

const MOST_MEETINGS = 50;
const PROBE_M = 0.01;

/** The angles sum to half the area of the ring's side that is without the point. */
const encloses = (ring: Edge[], point: Vector): boolean => {
  let turned = 0;
  for (const {start, end} of ring) {
    const from = minus(start, point);
    const to = minus(end, point);
    turned += Math.atan2(dot(point, cross(from, to)), dot(from, to));
  }
  return Math.abs(turned) > Math.PI;
};

const edgesNear = (ring: Edge[], others: Edge[]): Edge[] => {
  const centre = ring[0].start;
  const reach = ring.reduce(
    (most, {start}) => Math.max(most, angleBetween(centre, start)),
    0,
  );
  return others.filter(
    edge => angleBetween(centre, edge.start) <= reach + 2 * edge.angle,
  );
};

/** Points of a ring just before and after each place where it meets the others. */
const probesAtMeetings = (ring: Edge[], others: Edge[]): Vector[] => {
  const edges = ring.concat(others);
  const probes: Vector[] = [];
  for (const group of others.length > 0 ? edgeGroups(edges) : []) {
    const theirs = group.filter(index => index >= ring.length);
    for (const own of group.filter(index => index < ring.length)) {
      const edge = edges[own];
      for (const other of theirs) {
        const point = meetingPoint(edge, edges[other]);
        if (point && probes.length < 2 * MOST_MEETINGS) {
          const share = angleBetween(edge.start, point) / edge.angle;
          for (const stepM of [-PROBE_M, PROBE_M]) {
            probes.push(
              alongGreatCircle(edge, clamp(share + stepM / edge.lengthM, 0, 1)),
            );
          }
        }
      }
    }
  }
  return probes;
};

/** Where a ring runs on the wrong side of another. To touch it is no fault. */
export const straysFrom = weakMapMemoize(
  (
    part: MeasuredRing,
    other: MeasuredRing,
    side: 'inside' | 'outside',
  ): LonLat[] => {
    const ring = part.edges.filter(hasLength);
    const near = edgesNear(ring, other.edges.filter(hasLength));
    const isApart = (point: Vector) => !near.some(edge => liesOn(edge, point));
    const met = probesAtMeetings(ring, near).filter(isApart);
    const apart = ring.find(edge => isApart(edge.start));
    if (met.length === 0 && !apart) {
      return [ring[0].from];
    }
    return (apart && met.length === 0 ? [apart.start] : met)
      .filter(point => encloses(other.edges, point) !== (side === 'inside'))
      .map(toLonLat);
  },
);
