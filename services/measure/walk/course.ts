import {distance, type Point} from '../../geometry/localPlane';
import {lengthOf, partWay, type Spot} from './spots';

export interface Station extends Point {
  /** The index of the spot that ends its side. */
  next: number;
  /** In radians. */
  heading: number;
}

/** A walk as evenly spaced stations, whatever its speed and its rate of fixes. */
export interface Course {
  stations: Station[];
  stepM: number;
  /** How far apart two passes over one place can seem. */
  reachM: number;
}

export type Span = [firstStation: number, lastStation: number];

const MOST_STATIONS = 1500;
const STATIONS_IN_REACH = 10;

export const courseOf = (spots: Spot[], blurM: number): Course => {
  const lengthM = lengthOf(spots);
  const nearM = Math.min(3 + 3 * blurM, lengthM / 10);
  const last = Math.min(
    MOST_STATIONS,
    Math.ceil((STATIONS_IN_REACH * lengthM) / nearM),
  );
  const stepM = lengthM / last;
  const stations: Station[] = [
    {x: spots[0].x, y: spots[0].y, next: 0, heading: 0},
  ];
  let walkedM = 0;
  for (let next = 1; next < spots.length; next++) {
    const sideM = distance(spots[next - 1], spots[next]);
    while (stations.length * stepM <= walkedM + sideM + 1e-6) {
      const {x, y} = partWay(
        spots[next - 1],
        spots[next],
        (stations.length * stepM - walkedM) / sideM,
      );
      stations.push({x, y, next, heading: 0});
    }
    walkedM += sideM;
  }
  const around = Math.ceil(nearM / stepM / 4);
  stations.forEach((station, at) => {
    const behind = stations[Math.max(0, at - around)];
    const ahead = stations[Math.min(last, at + around)];
    station.heading = Math.atan2(ahead.y - behind.y, ahead.x - behind.x);
  });
  return {stations, stepM, reachM: Math.max(nearM, stepM)};
};

/** A station 100 m away rules out the next 100 m of the walk, so few are looked at. */
export const stationsNear = (
  {stations, stepM, reachM}: Course,
  point: Point,
  [from, to]: Span,
): number[] => {
  const near = [];
  for (let at = from; at <= to;) {
    const beyondM = distance(point, stations[at]) - reachM;
    if (beyondM <= 0) {
      near.push(at);
    }
    at += beyondM > stepM ? Math.floor(beyondM / stepM) : 1;
  }
  return near;
};
