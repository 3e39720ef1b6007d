import {distance} from '../../geometry/localPlane';
import {
  courseOf,
  stationsNear,
  type Course,
  type Span,
  type Station,
} from './course';
import {areaOf, lengthOf, movedTo, partWay, type Spot} from './spots';

const MOST_LAPS = 6;
const KINDS_OF_LAP = 40;
/** Enough to prefer a lap without the way in from the road, too little to cut a corner. */
const COST_OF_LENGTH = 0.3;
/** Cosines between two passes. A strip's long sides are opposed. */
const OPPOSED = -0.3;
const PARALLEL = 0.8;
/** Of the lap's area, the most that the rest of the walk may enclose. */
const LOBE_SHARE = 0.02;
const TAILS_SHARE = 0.25;

const agreement = (a: Station, b: Station): number =>
  Math.cos(a.heading - b.heading);

/** The parts of the walk that end where they began, the tightest first. */
const lapsOf = (course: Course, [latestStart, earliestEnd]: Span): Span[] => {
  const {stations, stepM, reachM} = course;
  const last = stations.length - 1;
  const shortest = Math.ceil(Math.max(last / MOST_LAPS, (4 * reachM) / stepM));
  // Laps of much the same length are one lap, cut at different places.
  const best = new Map<number, {lap: Span; cost: number}>();
  for (let start = 0; start <= latestStart; start++) {
    const ends: Span = [Math.max(start + shortest, earliestEnd), last];
    for (const end of stationsNear(course, stations[start], ends)) {
      const kind = Math.round((KINDS_OF_LAP * (end - start)) / last);
      const cost =
        distance(stations[start], stations[end]) +
        COST_OF_LENGTH * (end - start) * stepM;
      if (
        agreement(stations[start], stations[end]) > OPPOSED &&
        cost < (best.get(kind)?.cost ?? Infinity)
      ) {
        best.set(kind, {lap: [start, end], cost});
      }
    }
  }
  return [...best.values()].sort((a, b) => a.cost - b.cost).map(({lap}) => lap);
};

/** Whether the rest of the walk only retraces the lap, or leads to it and away. */
const isWholeWalk = (course: Course, lap: Span): boolean => {
  const {stations} = course;
  const rest = [...stations.slice(lap[1]), ...stations.slice(0, lap[0] + 1)];
  const away = rest.filter(
    station => stationsNear(course, station, lap).length === 0,
  );
  const endsMeet =
    distance(stations[0], stations[stations.length - 1]) <
    (away.length * course.stepM) / 4;
  const awayM2 = areaOf(away);
  const lapM2 = areaOf(stations.slice(lap[0], lap[1] + 1));
  const lapCount = lap[1] - lap[0];
  // A way in and out is narrow, and unlike a strip's own end, narrower than the lap.
  const isPath =
    awayM2 / away.length <
    Math.min(course.stepM * course.reachM, lapM2 / lapCount) / 4;
  return (
    away.length < lapCount &&
    awayM2 <= lapM2 * (endsMeet && !isPath ? LOBE_SHARE : TAILS_SHARE)
  );
};

/** The shortest span that holds every tapped, typed and single GPS point. */
const placedSpan = (spots: Spot[], {stations}: Course): Span => {
  const placed = spots.flatMap(({walked}, at) => (walked ? [] : at));
  const countUpTo = (spot: number) =>
    stations.filter(({next}) => next <= spot).length;
  return [
    countUpTo(placed[0] ?? Infinity) - 1,
    Math.min(stations.length - 1, countUpTo(placed.pop() ?? -1)),
  ];
};

/** Where a place was passed twice, neither pass is the better: takes their middle. */
const betweenPasses = (
  spot: Spot,
  own: Station,
  course: Course,
  [start, end]: Span,
): Spot => {
  const {stations, stepM} = course;
  const other = [
    ...stationsNear(course, spot, [0, start - 1]),
    ...stationsNear(course, spot, [end + 1, stations.length - 1]),
  ]
    .map(at => stations[at])
    .find(
      station =>
        agreement(own, station) > PARALLEL &&
        Math.abs(
          (spot.x - station.x) * Math.cos(own.heading) +
            (spot.y - station.y) * Math.sin(own.heading),
        ) <=
          stepM / 2,
    );
  return other && spot.walked ? movedTo(spot, partWay(spot, other, 0.5)) : spot;
};

const spotsOfLap = (spots: Spot[], course: Course, lap: Span): Spot[] => {
  const {stations} = course;
  const [start, end] = lap.map(at => stations[at]);
  const first = Math.max(0, start.next - 1);
  const kept = spots.slice(first, end.next + 1);
  if (lap[0] > 0) {
    kept[0] = {...movedTo(kept[0], start), walked: 'start'};
  }
  if (lap[1] < stations.length - 1) {
    kept[kept.length - 1] = movedTo(spots[end.next], end);
  }
  let own = lap[0];
  return kept.map((spot, at) => {
    while (own < lap[1] && stations[own].next <= first + at) {
      own++;
    }
    return betweenPasses(spot, stations[own], course, lap);
  });
};

/**
 * One lap of a walk round an area: without the way there and back, and the
 * overlap past the start. A lap that closes was walked along its closing side too.
 */
export const oneLap = (spots: Spot[], blurM: number): Spot[] => {
  if (lengthOf(spots) < blurM) {
    return spots;
  }
  const course = courseOf(spots, blurM);
  const lap = lapsOf(course, placedSpan(spots, course)).find(each =>
    isWholeWalk(course, each),
  );
  const [first, ...rest] = lap ? spotsOfLap(spots, course, lap) : spots;
  const last = rest[rest.length - 1];
  const isClosed =
    first.walked &&
    last.walked &&
    (lap || distance(first, last) <= course.reachM);
  return [isClosed ? {...first, walked: 'along'} : first, ...rest];
};
