import type {Position} from 'geojson';
import {decimalOf} from '../numbers';

const TUPLE = /^[^,]+,[^,]+(,[^,]*){0,2}$/;

/** An empty or unreadable altitude is left out. */
export const tupleOf = (parts: string[]): Position => {
  const height = decimalOf(parts[2]);
  return Number.isNaN(height)
    ? [decimalOf(parts[0]), decimalOf(parts[1])]
    : [decimalOf(parts[0]), decimalOf(parts[1]), height];
};

/** Tuples that only commas separate; a last comma shows empty altitudes. */
const splitRun = (run: string): Position[] => {
  const parts = run.split(',').filter(Boolean);
  const inPairs =
    parts.length % 2 === 0 && (parts.length % 3 > 0 || run.endsWith(','));
  const size = inPairs ? 2 : 3;
  return Array.from({length: Math.ceil(parts.length / size)}, (_, i) =>
    tupleOf(parts.slice(i * size, (i + 1) * size)),
  );
};

/** Reads `lon,lat[,alt]` tuples, also with stray spaces round the commas. */
export const parseCoordinates = (text: string): Position[] => {
  const words = text.match(/\S+/g) ?? [];
  if (words.length > 1 && words.every(word => TUPLE.test(word))) {
    return words.map(word => tupleOf(word.split(',')));
  }
  const runs = text
    .replace(/[ \t]+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .match(/\S+/g);
  return runs?.flatMap(splitRun) ?? [];
};
