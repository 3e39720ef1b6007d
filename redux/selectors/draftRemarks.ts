import type {Vertex} from '../../models/measurement';
import {isPoor} from '../../services/measure/gpsPoint';
import {closureText} from '../../services/measure/summary';
import {counted, sumOf} from '../../utils/numbers';
import type {RootState} from '../store/createStore';
import {createLatestSelector} from './createLatestSelector';
import {
  selectDraft,
  selectEditedLayer,
  selectOutline,
  selectUnits,
} from './draft';

export const gapsText = (count: number): string | false =>
  count > 0 && `${counted(count, 'gap')} in GPS, joined straight`;

/** What the card says of the draft beneath its figures. */
export const selectDraftRemarks = createLatestSelector(
  selectDraft,
  selectOutline,
  selectEditedLayer,
  selectUnits,
  (state: RootState) => state.walk.phase,
  ({openRing, closure}, {rings}, edited, units, phase) => {
    const isPaused = phase === 'paused';
    const hint =
      phase === 'ready'
        ? 'then press Start, and keep the app open'
        : 'or aim the crosshair and press Add';
    const count = (test: (vertex: Vertex) => boolean) =>
      sumOf(rings, ring => ring.filter(test).length);
    const {length} = rings[openRing];
    const poor = count(isPoor);
    const cutOuts = openRing === 0 ? rings.length - 1 : 0;
    const points = length > 0 ? counted(length, 'point') : hint;
    return [
      (isPaused && 'Paused') ||
        (openRing > 0 && length < 3
          ? `Add ${counted(3 - length, length ? 'more point' : 'point')} round the part to leave out`
          : points),
      cutOuts > 0 && counted(cutOuts, 'cut-out'),
      closure && `Misclosure ${closureText(closure, units)}`,
      poor > 0 && !isPaused && counted(poor, 'poor GPS point'),
      gapsText(count(({walked}) => walked === 'gap')),
      edited && `Editing ${edited.name}`,
    ];
  },
);
