import colors from '../../assets/colors/colors.json';
import type {Size} from '../../models/geo';
import type {MapPicture} from '../../models/mapHandle';
import type {UnitChoice} from '../../models/measurement';
import type {Box, Mark, PrintedPage} from '../../models/page';
import {clamp} from '../../utils/numbers';
import {mapFurniture, mapImages} from './mapParts';
import {TYPE, pen, rect, tag, tagSize, type TagLine} from './marks';
import {bodyOf, sheet} from './sheet';
import {wrapped} from './textFit';

const GAP = 6;
const UNDER_NORTH_ARROW = 48;

const swipeMarks = (frame: Box, {swipe}: MapPicture): Mark[] => {
  if (!swipe) {
    return [];
  }
  const x = frame.x + swipe.at * frame.width;
  const names = swipe.names.map(name =>
    wrapped(name, frame.width / 2 - 3 * GAP, TYPE.name).map((line): TagLine => [
      line,
      TYPE.name,
    ]),
  );
  const [left, right] = names.map(tagSize);
  // Beside a divider near the edge, both names move over to stay on the map.
  const between = clamp(
    x,
    frame.x + left.width + 2 * GAP,
    frame.x + frame.width - right.width - 2 * GAP,
  );
  const top = frame.y + UNDER_NORTH_ARROW;
  return [
    rect(
      {...frame, x: x - 1.25, width: 2.5},
      {fill: colors.white, ...pen(colors.slate, 0.4)},
    ),
    ...tag([between - GAP - left.width / 2, top + left.height / 2], names[0]),
    ...tag([between + GAP + right.width / 2, top + right.height / 2], names[1]),
  ];
};

/** All that was on view, as large as the paper allows. A wide view turns the paper. */
export const viewPage = (
  picture: MapPicture,
  paper: Size,
  title: string,
  units: UnitChoice,
): PrintedPage => {
  const {width, height} = picture.size;
  const size =
    width > height ? {width: paper.height, height: paper.width} : paper;
  const body = bodyOf(size);
  const enlargement = Math.min(body.width / width, body.height / height);
  const frame = {
    x: (size.width - width * enlargement) / 2,
    y: body.y,
    width: width * enlargement,
    height: height * enlargement,
  };
  return sheet(size, {title, time: picture.time}, [
    rect(frame, {fill: colors.navy}),
    ...mapImages(frame, picture),
    ...swipeMarks(frame, picture),
    ...mapFurniture(frame, body, picture, units),
  ]);
};
