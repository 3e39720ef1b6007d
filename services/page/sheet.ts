import colors from '../../assets/colors/colors.json';
import type {Size} from '../../models/geo';
import type {Box, Mark, PrintedPage} from '../../models/page';
import {TYPE, linesFrom, rect, textAt} from './marks';
import {LINE_HEIGHT, fitted} from './textFit';

export interface Heading {
  title: string;
  subtitle?: string;
  /** Milliseconds since 1970. */
  time: number;
}

const MARGIN = 36;
const TITLE_BAND = {bottom: 58, height: 36};
const BODY_TOP = 80;
const FOOT_BAND = 60;
const DATE_WIDTH = 100;

/** What is left between the heading and the foot. */
export const bodyOf = ({width, height}: Size): Box => ({
  x: MARGIN,
  y: BODY_TOP,
  width: width - 2 * MARGIN,
  height: height - BODY_TOP - FOOT_BAND,
});

const headingMarks = (
  {x, width}: Box,
  {title, subtitle = '', time}: Heading,
): Mark[] => {
  const {bottom, height} = TITLE_BAND;
  const main = fitted(title, {width, height}, TYPE.title);
  const top = bottom - main.lines.length * main.style.size * LINE_HEIGHT;
  const room = {width: width - DATE_WIDTH, height: 11};
  const minor = fitted(subtitle, room, TYPE.body);
  const date = new Date(time).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return [
    ...linesFrom([x, top], main.lines, main.style),
    textAt([x, bottom + 9], minor.lines.join(' '), minor.style),
    textAt([x + width, bottom + 9], date, {...TYPE.body, align: 'end'}),
  ];
};

export const sheet = (
  size: Size,
  heading: Heading,
  content: Mark[],
): PrintedPage => {
  const marks = [
    rect({x: 0, y: 0, ...size}, {fill: colors.white}),
    ...headingMarks(bodyOf(size), heading),
    ...content,
  ];
  return {
    size,
    shapes: marks.filter(mark => 'tag' in mark),
    texts: marks.filter(mark => 'text' in mark).filter(({text}) => text),
  };
};
