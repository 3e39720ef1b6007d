import type {Box} from '../../models/tileRecipe';
import {sumOf} from '../../utils/numbers';
import type {NewBundle} from '../storage/bundles';
import {ALL_TIME} from '../time/spans';
import {createCrowding} from './crowding';
import {createNumbering} from './numbering';
import {ID, KIND, LOOK, RECORD, TEXT, type Piece} from './piece';

const MOST_PIECES = 512;
const MOST_CHARACTERS = 64_000;
const PACE_PIECES = 2048;

const pack = (pieces: Piece[], neededZoom: number): NewBundle => {
  const [{id, isOfHuge, level}] = pieces;
  const [looks, texts] = [createNumbering(), createNumbering()];
  const records = new Int32Array(pieces.length * RECORD);
  const times = pieces.some(piece => piece.times)
    ? new Float64Array(pieces.length * 3)
    : null;
  const box: Box = [...level.box];
  let [start, end] = [Infinity, -Infinity];
  pieces.forEach((piece, index) => {
    const at = index * RECORD;
    for (let side = 0; side < 4; side++) {
      const edge = piece.level.box[side];
      records[at + side] = edge;
      if (side < 2 ? edge < box[side] : edge > box[side]) {
        box[side] = edge;
      }
    }
    records[at + ID] = piece.id;
    records[at + KIND] = piece.kind;
    records[at + LOOK] = looks.numberOf(piece.look);
    records[at + TEXT] = texts.numberOf(piece.level.text);
    if (times) {
      times[3 * index] = piece.times?.start ?? ALL_TIME[0];
      times[3 * index + 1] = piece.times?.end ?? ALL_TIME[1];
      times[3 * index + 2] = piece.times?.previousEnd ?? -Infinity;
      start = Math.min(start, times[3 * index]);
      end = Math.max(end, times[3 * index + 1]);
    }
  });
  return {
    ...level,
    box,
    neededZoom,
    span: times ? [start, end] : ALL_TIME,
    hugeId: isOfHuge ? id : null,
    records,
    times,
    looks: looks.texts().join('\n'),
    texts: texts.texts().join('\n'),
  };
};

/** Halves pieces by whichever edge of their boxes differs most, which also parts long from short. */
const halve = (pieces: Piece[]): Piece[][] => {
  const stride = Math.ceil(pieces.length / 31);
  const sample = Array.from(
    {length: Math.ceil(pieces.length / stride)},
    // Uneven steps, since rows of a grid repeat.
    (_, at) =>
      pieces[(at * stride + ((at * at * 7919) % stride)) % pieces.length],
  );
  const [{side, middle}] = [0, 1, 2, 3]
    .map(edge => {
      const values = sample
        .map(({level}) => level.box[edge])
        .sort((a, b) => a - b);
      return {
        side: edge,
        middle: values[Math.floor(values.length / 2)],
        spread: values[values.length - 1] - values[0],
      };
    })
    .sort((a, b) => b.spread - a.spread);
  const low: Piece[] = [];
  const high: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const edge = pieces[at].level.box[side];
    const isLow = edge === middle ? 2 * at < pieces.length - 1 : edge < middle;
    (isLow ? low : high).push(pieces[at]);
  }
  return low.length > 0 && high.length > 0
    ? [low, high]
    : [pieces.slice(0, pieces.length / 2), pieces.slice(pieces.length / 2)];
};

const fitsOneBundle = (pieces: Piece[]): boolean =>
  pieces.length <= MOST_PIECES &&
  (sumOf(pieces, ({level}) => level.text.length) <= MOST_CHARACTERS ||
    pieces.every(({level}) => level.text === pieces[0].level.text));

/** Packs pieces with their neighbours that the same zooms need. */
export const bundlePieces = async (
  pieces: Piece[],
  pace: () => Promise<void>,
): Promise<NewBundle[]> => {
  const neededZoomOf = createCrowding();
  const groups = new Map<number, {neededZoom: number; members: Piece[]}>();
  for (let at = pieces.length - 1; at >= 0; at--) {
    const piece = pieces[at];
    const {fromZoom, toZoom, isClipped} = piece.level;
    const neededZoom = neededZoomOf(piece);
    const owner = 2 * (piece.isOfHuge ? piece.id : 0) + Number(isClipped);
    const key = ((owner * 32 + neededZoom) * 32 + fromZoom) * 32 + toZoom;
    const group = groups.get(key);
    if (group) {
      group.members.push(piece);
    } else {
      groups.set(key, {neededZoom, members: [piece]});
    }
    if (at % PACE_PIECES === 0) {
      await pace();
    }
  }

  const bundles: NewBundle[] = [];
  for (const {neededZoom, members} of groups.values()) {
    const stack = [members];
    for (let next = stack.pop(); next; next = stack.pop()) {
      if (fitsOneBundle(next)) {
        bundles.push(pack(next, neededZoom));
      } else {
        stack.push(...halve(next));
      }
      await pace();
    }
  }
  return bundles;
};
