import type {DrawnFeature} from '../../models/drawn';
import type {TimeSpan} from '../../models/time';
import {shadedLook} from '../attributes/shading';
import {attributesOf, extrasOf, type FeatureRow} from '../storage/features';
import {ALL_TIME, lastMoment} from '../time/spans';
import type {Draw} from './drawLayer';
import {drawnFeatures, timesOf} from './drawnFeature';

/** The row that a region shows while the slider is in `span`. */
interface Period {
  featureId: number;
  shade?: string;
  span: TimeSpan;
}

interface Region {
  first: FeatureRow;
  periods: Period[];
}

/** No slider reaches this, so it hides a region's overall picture. */
const NEVER: TimeSpan = [ALL_TIME[1] - 1, ALL_TIME[1]];

/** In order of time and with no overlaps. */
const inSequence = (periods: Period[]): Period[] => {
  const sequence: Period[] = [];
  for (const period of periods.sort((a, b) => a.span[0] - b.span[0])) {
    const last = sequence.at(-1);
    const [start, end] = period.span;
    if (!last) {
      sequence.push(period);
    } else if (lastMoment(period.span) > lastMoment(last.span)) {
      sequence.push({...period, span: [Math.max(start, last.span[1]), end]});
    }
  }
  return sequence;
};

const picturesOf = ({first, periods}: Region): DrawnFeature[] =>
  drawnFeatures(
    first,
    {properties: attributesOf(first)},
    periods.length > 0 ? NEVER : null,
  ).flatMap(overall => [
    overall,
    ...inSequence(periods).map(({featureId, shade, span}, index, sequence) => ({
      ...overall,
      id: featureId,
      look: {...overall.look, ...(shade && shadedLook(shade))},
      times: {
        ...timesOf(span),
        // Even the first has one, which hides it while the slider is closed.
        previousEnd:
          index > 0 ? lastMoment(sequence[index - 1].span) : ALL_TIME[0],
      },
    })),
  ]);

interface RegionRows {
  /** False for a row that is not joined to a region. */
  take(row: FeatureRow, span?: TimeSpan | null): boolean;
  draw(draw: Draw): Promise<void>;
}

/** Draws a region once, however many rows it has: overall, or as at the slider's time. */
export const createRegionRows = (): RegionRows => {
  const regions = new Map<number, Region>();
  return {
    take: (row, span) => {
      const {regionRow, shade} = extrasOf(row);
      if (regionRow === row.featureId) {
        regions.set(regionRow, {first: row, periods: []});
      }
      if (regionRow && span) {
        regions
          .get(regionRow)
          ?.periods.push({featureId: row.featureId, shade, span});
      }
      return regionRow !== undefined;
    },
    draw: async draw => {
      for (const region of regions.values()) {
        await draw(picturesOf(region));
      }
    },
  };
};
