import {isNoValue} from '../../attributes/noValue';
import {coordinatePairs} from './columnNames';
import {regionFinder} from './regions';
import type {Row} from './rows';

const ROWS_COMPARED = 20;
const PLAINLY_DATA =
  /^-?\d+[.,]\d\d+°? ?[NSEW]?$|^\d{5}$|^\d+°\s*\d|^[A-Z ]+\(+-?\d[\d.]* -?\d/;
const PLAINLY_A_NAME = /^(name|id|code|site|region|state|country|zip)$/i;

/**
 * A header may hold numbers, as `state,0.25,0.75` does. So the first row is
 * data only if it looks like data and is of a kind with the rows below.
 */
export const isHeader = async (
  first: string[],
  below: Row[],
): Promise<boolean> => {
  if (
    coordinatePairs(first).length > 0 ||
    first.some(cell => cell !== 'ID' && PLAINLY_A_NAME.test(cell))
  ) {
    return true;
  }
  const finders = [await regionFinder('country'), await regionFinder('state')];
  const kindOf = (cell = '') => {
    if (/^[-+(]?\d/.test(cell)) {
      return 'number';
    }
    return cell.length < 60 && finders.some(find => find(cell))
      ? 'region'
      : 'text';
  };
  const rows = below.slice(0, ROWS_COMPARED);
  const isMostly = (kind: string, index: number) =>
    rows.filter(({cells}) => kindOf(cells[index]) === kind).length >
    rows.length * 0.6;
  const looksLikeData = (cell: string, index: number) =>
    PLAINLY_DATA.test(cell) ||
    (kindOf(cell) === 'region' && cell !== 'ID' && isMostly('region', index));
  const standsOut = (cell: string, index: number) =>
    cell !== '' &&
    !isNoValue(cell) &&
    ['number', 'region'].some(
      kind => kindOf(cell) !== kind && isMostly(kind, index),
    );
  return !first.some(looksLikeData) || first.some(standsOut);
};
