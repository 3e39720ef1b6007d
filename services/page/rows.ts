import colors from '../../assets/colors/colors.json';
import type {Box, Mark, TextStyle} from '../../models/page';
import {sumOf} from '../../utils/numbers';
import {TYPE, linesFrom, rect, rule} from './marks';
import {LINE_HEIGHT, wrapped} from './textFit';

/** A strip across the page, which no page break divides. */
export interface Row {
  height: number;
  draw(top: number): Mark[];
  /** Repeated where the row opens a page. */
  heading?: Row;
  staysWithNext?: boolean;
}

export interface Column {
  title: string;
  /** Of the table's width, against the other columns' shares. */
  share: number;
  style: TextStyle;
}

interface RowLook {
  style?: Partial<TextStyle>;
  fill?: string;
  /** A colour to show before the first cell. */
  swatch?: string;
}

const INSET = 6;

export const gap = (height: number): Row => ({height, draw: () => []});

export const paragraph = (body: Box, text: string, style: TextStyle): Row => {
  const lines = wrapped(text, body.width - 2 * INSET, style);
  return {
    height: lines.length * style.size * LINE_HEIGHT + 4,
    draw: top => linesFrom([body.x + INSET, top], lines, style),
  };
};

/** Gives a table's heading, and the way to make its rows. */
export const table = ({x, width}: Box, columns: Column[], padding = 3) => {
  const unit = width / sumOf(columns, ({share}) => share);
  const rowOf = (cells: string[], {fill, swatch, ...look}: RowLook): Row => {
    const placed = cells.map((cell, index) => {
      const style = {...columns[index].style, ...look.style};
      const room = columns[index].share * unit - 2 * INSET;
      const before = sumOf(columns.slice(0, index), ({share}) => share) * unit;
      const left = x + before + INSET + (style.align === 'end' ? room : 0);
      return {left, style, lines: wrapped(cell, room, style)};
    });
    const ems = placed.map(({lines, style}) => lines.length * style.size);
    const height = Math.max(...ems) * LINE_HEIGHT + 2 * padding;
    const draw = (y: number) => [
      fill
        ? rect({x, y, width, height}, {fill})
        : rule(x, y + height, width, colors.rule),
      ...(swatch
        ? [
            rect(
              {x: x + INSET, y: y + padding + 1.4, width: 8, height: 8},
              {rx: 2, fill: swatch},
            ),
          ]
        : []),
      ...placed.flatMap(({left, lines, style}) =>
        linesFrom([left, y + padding], lines, style),
      ),
    ];
    return {height, draw};
  };
  const heading: Row = {
    ...rowOf(
      columns.map(({title}) => title),
      {style: TYPE.heading, fill: colors.tealTint},
    ),
    staysWithNext: true,
  };
  return {
    heading,
    row: (cells: string[], look: RowLook = {}): Row => ({
      ...rowOf(cells, look),
      heading,
    }),
  };
};

/** The marks of each page, for rows that start at `firstTop` and run on as they need. */
export const flow = (rows: Row[], body: Box, firstTop: number): Mark[][] => {
  const pages: Mark[][] = [[]];
  let top = firstTop;
  const add = (row: Row) => {
    pages[pages.length - 1].push(...row.draw(top));
    top += row.height;
  };
  const needed = (index: number): number =>
    rows[index].height + (rows[index].staysWithNext ? needed(index + 1) : 0);
  rows.forEach((row, index) => {
    if (Math.floor(top + needed(index)) > body.y + body.height) {
      pages.push([]);
      top = body.y;
      if (row.heading) {
        add(row.heading);
      }
    }
    add(row);
  });
  return pages.filter((marks, index) => index === 0 || marks.length > 0);
};
