import type {ScreenPoint, Size} from '../../models/geo';
import type {Box} from '../../models/page';
import {moved} from '../page/marks';

/** Takes the room for a label and gives true, unless some of it is taken or off the map. */
export type Claim = (
  centre: ScreenPoint,
  size: Size,
  angle?: number,
) => boolean;

const around = ([x, y]: ScreenPoint, {width, height}: Size): Box => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

/** A turned label counts as a chain of squares. */
const boxesOf = (centre: ScreenPoint, size: Size, angle: number): Box[] => {
  const {width, height} = size;
  const count = Math.ceil(width / height);
  return angle === 0
    ? [around(centre, size)]
    : Array.from({length: count}, (_, index) =>
        around(
          moved(centre, [((index + 0.5) / count - 0.5) * width, 0], angle),
          {width: height, height},
        ),
      );
};

const meet = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

const holds = (outer: Box, {x, y, width, height}: Box): boolean =>
  x >= outer.x &&
  y >= outer.y &&
  x + width <= outer.x + outer.width &&
  y + height <= outer.y + outer.height;

export const createLabelRoom = (map: Box): Claim => {
  const taken: Box[] = [];
  return (centre, size, angle = 0) => {
    const boxes = boxesOf(centre, size, angle);
    const isFree = boxes.every(
      box => holds(map, box) && !taken.some(other => meet(box, other)),
    );
    if (isFree) {
      taken.push(...boxes);
    }
    return isFree;
  };
};

/** Whether any of the lines runs through an upright label. */
export const isCrossed = (
  [x, y]: ScreenPoint,
  {width, height}: Size,
  lines: ScreenPoint[][],
): boolean =>
  lines.some(line =>
    line.slice(1).some(([toX, toY], index) => {
      const [fromX, fromY] = line[index];
      const [dx, dy] = [toX - fromX, toY - fromY];
      const [offX, offY] = [fromX + toX - 2 * x, fromY + toY - 2 * y];
      // They meet unless one of three directions parts them: across, down, or square to the side.
      return (
        Math.abs(offX) < width + Math.abs(dx) &&
        Math.abs(offY) < height + Math.abs(dy) &&
        Math.abs(offX * dy - offY * dx) <=
          width * Math.abs(dy) + height * Math.abs(dx)
      );
    }),
  );
