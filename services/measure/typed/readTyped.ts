import type {LonLat} from '../../../models/geo';
import {parsePositions} from '../../coordinates/parse';

export interface Typed {
  positions: LonLat[];
  cutOuts: LonLat[][];
  isClosed: boolean;
  closure: {misclosureM: number; traverseM: number} | null;
}

export const readTyped = (text: string, _start: LonLat | null): Typed => ({
  positions: parsePositions(text),
  cutOuts: [],
  isClosed: false,
  closure: null,
});
