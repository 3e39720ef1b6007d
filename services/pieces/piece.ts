import type {DrawnTimes} from '../../models/drawn';
import type {Level} from './levels';
import type {Kind} from './part';

/** One level of one part of a drawn feature. */
export interface Piece {
  id: number;
  kind: Kind;
  /** JSON. */
  look: string;
  times: DrawnTimes | undefined;
  level: Level;
  /** Set where the feature is too long to load for a snap. */
  isOfHuge: boolean;
}

/** Where a piece's numbers are within its record. */
export const LEFT = 0;
export const TOP = 1;
export const RIGHT = 2;
export const BOTTOM = 3;
export const ID = 4;
export const KIND = 5;
export const LOOK = 6;
export const TEXT = 7;
export const RECORD = 8;

/** A shape of up to this size is a speck: it is drawn as the cells that it covers. */
export const SPECK_PIXELS = 4;
export const SPECK_CELL_PIXELS = 2;
/** Any dot in a cell of this size covers the others' centres. */
export const DOT_CELL_PIXELS = 4;
