import type {LonLat} from '../../../models/geo';
import {messageOf} from '../../../utils/errors';
import {OPENING, entriesOf, type Entry} from './entries';
import {readLeg} from './leg';
import {positionInOpening, withoutTitle} from './opening';
import {createPlot, type Typed} from './plot';
import {NOTHING_READ, readEntry} from './readEntry';
import {readHeader, readRow, type Row, type Table} from './table';

export type {Typed};

const LONGEST_ENTRY = 2000;
const REMARK = /^\s*(?:#(?!\d)|\/\/|CONTAINING\b|TO THE\b\D*$)/i;
const TO_BEGINNING =
  /\b(?:TO|AT|BEING|FOR|AND) (?:THE |A )?(?:TRUE )?(?:(?:(?:POINT|PLACE) OF )?BEGINNING(?! OF A)|P\.?O\.?B)\b/i;
const STRAIGHT_BACK =
  /^\s*(?:BACK )?TO THE (?:(?:POINT|PLACE) OF )?BEGINNING\W*(?:CONTAINING.*)?$/i;

const faultIn = ({line, text}: Entry, clause: string): Error =>
  new Error(`Line ${line} ("${text.trim().slice(0, 40)}"): ${clause}.`);

/**
 * Positions, a table of them, or a deed's legs, which run from `start` unless a
 * position comes first. An error names its line.
 */
export const readTyped = (text: string, start: LonLat | null): Typed => {
  const plot = createPlot(start);
  let table: Table | null = null;
  let unitM: number | undefined;

  const add = (row: Row): void => {
    const {length, [length - 1]: last} = plot.positions();
    const read = row.isLeg
      ? readLeg(row.text, unitM)
      : readEntry(row.text, {
          last,
          unitM,
          isLonFirst: row.isLonFirst,
          numbers: [1, length, length + 1],
        });
    if (!read) {
      throw new Error(
        "expected a bearing and a distance, such as N 45°30' E 660 ft",
      );
    }
    if (Array.isArray(read)) {
      plot.addPosition(read, row.measurement);
    } else {
      unitM = read.unitM;
      plot.addLeg(read);
      if (TO_BEGINNING.test(row.text)) {
        plot.reachBeginning();
      }
    }
  };

  const take = ({text: line, isCall}: Entry): void => {
    const header = isCall ? null : readHeader(line);
    if (isCall && STRAIGHT_BACK.test(line)) {
      plot.close();
    } else if (isCall) {
      add({text: line, isLeg: true});
    } else if (header) {
      table = header;
      unitM = header.unitM ?? unitM;
    } else if (!table && OPENING.test(line)) {
      if (plot.positions().length > 1) {
        throw new Error('a second parcel begins here: enter one at a time');
      }
      const position = positionInOpening(line);
      if (position) {
        plot.addPosition(position);
      }
    } else {
      const row = table ? readRow(line, table) : {text: line};
      if (!REMARK.test(row.text)) {
        add(row);
      }
    }
  };

  const entries = entriesOf(text.replace(/^\uFEFF/, ''));
  const overlong = entries.find(entry => entry.text.length > LONGEST_ENTRY);
  if (overlong) {
    throw faultIn(
      overlong,
      'it is too long: put each position on a line of its own',
    );
  }
  for (const entry of withoutTitle(entries)) {
    try {
      take(entry);
    } catch (error) {
      throw faultIn(entry, messageOf(error));
    }
  }
  if (plot.positions().length === 0) {
    throw entries.length > 0 && !table
      ? faultIn(entries[0], NOTHING_READ)
      : new Error('Type or paste at least one position.');
  }
  return plot.finish();
};
