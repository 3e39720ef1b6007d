import colors from '../../assets/colors/colors.json';
import type {Mark} from '../../models/page';
import {
  TYPE,
  disc,
  moved,
  path,
  pen,
  tag,
  tagSize,
  type TagLine,
} from '../page/marks';
import {wrapped} from '../page/textFit';
import {drawingOf} from '../plots/drawing';
import {labelSpot, uprightAngle} from '../plots/labelSpot';
import {isCrossed, type Claim} from './labelRoom';
import {traced} from './outlineMarks';
import type {PlanFrame} from './planFrame';
import type {ListedPlot} from './summaryRows';

const SIZES = [9, 8, 7, 6];
const WIDTHS_EM = [18, 12, 9, 7];
const MOST_NAME_LINES = 3;
const BESIDE_LINE = 10;

/** Eight directions at each of eight distances, nearest first. */
const ASIDE = Array.from({length: 64}, (_, index) =>
  moved([0, 0], [16 + 12 * Math.floor(index / 8), 0], 45 * index - 45),
);

const titleOf = ({number, name}: ListedPlot) =>
  (number ? `${number}. ${name}` : name).replace(/\s+/g, ' ');

/** From the fullest wording to the shortest. */
const areaTags = (plot: ListedPlot): TagLine[][] => {
  const withFigure = (lines: string[], size: number): TagLine[] => [
    ...lines.map((line): TagLine => [line, {...TYPE.name, size}]),
    [plot.figure, {...TYPE.body, size}],
  ];
  const title = titleOf(plot);
  const named = SIZES.flatMap(size =>
    WIDTHS_EM.map(ems => wrapped(title, ems * size, {...TYPE.name, size}))
      .filter(lines => lines.length <= MOST_NAME_LINES)
      // No word is broken.
      .filter(lines => lines.join(' ') === title)
      .map(lines => withFigure(lines, size)),
  );
  const numbered = plot.number ? SIZES.slice(1) : [];
  return [...named, ...numbered.map(size => withFigure([plot.number], size))];
};

const inPlace = (
  plot: ListedPlot,
  frame: PlanFrame,
  claim: Claim,
): Mark[] | undefined => {
  const {position, bearing} = labelSpot(plot.measurement);
  const at = frame.pointOf(position);
  const lines = drawingOf(plot.measurement).paths.map(line =>
    traced(line, frame),
  );
  if (bearing === null) {
    const fitting = areaTags(plot).find(wording => {
      const size = tagSize(wording);
      const roomy = {width: size.width + 3, height: size.height + 3};
      return !isCrossed(at, roomy, lines) && claim(at, size);
    });
    return fitting && tag(at, fitting);
  }
  const wording: TagLine[] = [
    [`${titleOf(plot)} · ${plot.figure}`, {...TYPE.name, size: 8}],
  ];
  const size = tagSize(wording);
  const angle = uprightAngle(bearing);
  const isLongEnough = lines
    .flat()
    .some(([x, y]) => Math.hypot(x - at[0], y - at[1]) > size.width / 2);
  const beside = (isLongEnough ? [-BESIDE_LINE, BESIDE_LINE] : [])
    .map(down => moved(at, [0, down], angle))
    .find(centre => claim(centre, size, angle));
  return beside && tag(beside, wording, angle);
};

/** The number alone, on its shape or at the end of a pointer. */
const numberMarks = (
  plot: ListedPlot,
  frame: PlanFrame,
  claim: Claim,
): Mark[] => {
  const at = frame.pointOf(labelSpot(plot.measurement).position);
  const wording: TagLine[] = [[plot.number, {...TYPE.name, size: 7}]];
  const size = tagSize(wording);
  const outgrowsIt = drawingOf(plot.measurement)
    .paths.flat()
    .map(frame.pointOf)
    .some(([x, y]) => Math.hypot(x - at[0], y - at[1]) > size.width * 0.7);
  if (outgrowsIt && claim(at, size)) {
    return tag(at, wording);
  }
  const aside = ASIDE.map(step => moved(at, step)).find(centre =>
    claim(centre, size),
  );
  return aside
    ? [
        path([[at, aside]], pen(colors.navy, 0.5)),
        disc(at, 1, {fill: colors.navy}),
        ...tag(aside, wording),
      ]
    : [];
};

/** Each shape's name and figure where they fit, or else its number in the table. */
export const nameMarks = (
  plots: ListedPlot[],
  frame: PlanFrame,
  claim: Claim,
): Mark[] =>
  plots
    .map(plot => inPlace(plot, frame, claim))
    .flatMap(
      (marks, index) =>
        marks ??
        (plots[index].number ? numberMarks(plots[index], frame, claim) : []),
    );
