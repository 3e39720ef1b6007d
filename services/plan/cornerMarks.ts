import colors from '../../assets/colors/colors.json';
import type {ScreenPoint} from '../../models/geo';
import type {UnitChoice} from '../../models/measurement';
import type {Mark} from '../../models/page';
import {sumOf} from '../../utils/numbers';
import {RADIANS, wrapDegrees} from '../geometry/sphere';
import {pointNumber, type Outline} from '../measure/outline';
import {midpointOf} from '../measure/path';
import {formatExactLength} from '../measure/units';
import {
  TYPE,
  disc,
  moved,
  pen,
  tag,
  tagSize,
  type TagLine,
} from '../page/marks';
import {uprightAngle} from '../plots/labelSpot';
import {MOST_CORNERS} from './cornerRows';
import type {Claim} from './labelRoom';
import type {PlanFrame} from './planFrame';

const NUMBER = {...TYPE.figure, size: 8};
const LENGTH = {...TYPE.body, size: 7};
const SHORTEST_LABELLED_SIDE = 30;

const bearingOf = (from: ScreenPoint, to: ScreenPoint): number =>
  Math.atan2(to[0] - from[0], from[1] - to[1]) / RADIANS;

/** Each ring on the page. `outward` is the turn from the way it runs to its outside. */
const ringsOf = ({parts}: Outline, {pointOf}: PlanFrame) =>
  parts.map(part => {
    const points = part.vertices.map(({position}) => pointOf(position));
    const turning = sumOf([...points.keys()], index => {
      const [[x, y], [toX, toY]] = [
        points[index],
        points[(index + 1) % points.length],
      ];
      return x * toY - toX * y;
    });
    return {...part, points, outward: turning > 0 ? -90 : 90};
  });

const cornersOf = (outline: Outline, frame: PlanFrame) =>
  ringsOf(outline, frame).flatMap(({points, isClosed, outward}, ring) =>
    points.map((at, index) => {
      const neighbour = (step: number) =>
        isClosed
          ? points.at((index + step) % points.length)
          : points[index + step];
      const [before, after] = [neighbour(-1), neighbour(1)];
      const arriving = bearingOf(before ?? at, before ? at : (after ?? at));
      const bend = after ? wrapDegrees(bearingOf(at, after) - arriving) : 0;
      const number = pointNumber(outline, {ring, index});
      const isEnd = index === 0 || !after;
      return {
        at,
        number,
        away: arriving + bend / 2 + outward,
        rank: isEnd
          ? -1
          : [100, 10, 5, 1].findIndex(step => number % step === 0),
      };
    }),
  );

/** Where corners crowd, the ends and the round numbers are the ones that are marked. */
export const cornerMarks = (
  outline: Outline,
  frame: PlanFrame,
  claim: Claim,
): Mark[] =>
  cornersOf(outline, frame)
    .slice(0, MOST_CORNERS)
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({at, number, away}) => {
      const wording: TagLine[] = [[String(number), NUMBER]];
      const {width, height} = tagSize(wording);
      const [right, down] = moved([0, 0], [0, -1], away);
      const centre = moved(at, [
        right * (width / 2 + 5),
        down * (height / 2 + 5),
      ]);
      return claim(centre, {width: width + 2, height: height + 2})
        ? [
            disc(at, 2, {fill: colors.white, ...pen(colors.navy, 0.9)}),
            ...tag(centre, wording),
          ]
        : [disc(at, 0.7, {fill: colors.navy})];
    });

/** The length of each side that has room for it. */
export const sideMarks = (
  outline: Outline,
  frame: PlanFrame,
  claim: Claim,
  units: UnitChoice,
): Mark[] =>
  ringsOf(outline, frame).flatMap(({points, edges, outward}) =>
    edges.slice(0, MOST_CORNERS).flatMap((edge, index) => {
      const [from, to] = [points[index], points[(index + 1) % points.length]];
      const room = Math.hypot(to[0] - from[0], to[1] - from[1]);
      if (room < SHORTEST_LABELLED_SIDE) {
        return [];
      }
      const wording: TagLine[] = [
        [formatExactLength(edge.lengthM, units), LENGTH],
      ];
      const size = tagSize(wording);
      const bearing = bearingOf(from, to);
      const angle = uprightAngle(bearing);
      const middle = frame.pointOf(midpointOf(edge, outline.type));
      const centre = [outward, -outward]
        .map(turn => moved(middle, [0, -7.5], bearing + turn))
        .find(beside => size.width + 4 < room && claim(beside, size, angle));
      return centre ? tag(centre, wording, angle) : [];
    }),
  );
