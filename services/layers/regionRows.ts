import type {TimeSpan} from '../../models/time';
import {sumOf} from '../../utils/numbers';
import {shadedLook} from '../attributes/shading';
import {attributesOf, extrasOf, type FeatureRow} from '../storage/features';
import {ALL_TIME, lastMoment} from '../time/spans';
import {drawnFeatureText} from './drawnFeature';
import {thinGeometry, thinningFor} from './thinning';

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
const NEVER: TimeSpan = [ALL_TIME[1], ALL_TIME[1]];

/** In order of time and with no overlaps; `join` also merges neighbours of one shade. */
const inSequence = (periods: Period[], join: boolean): Period[] => {
  const sequence: Period[] = [];
  for (const period of periods.sort((a, b) => a.span[0] - b.span[0])) {
    const last = sequence.at(-1);
    const [start, end] = period.span;
    if (!last) {
      sequence.push(period);
    } else if (join && start <= last.span[1] && period.shade === last.shade) {
      last.span = [last.span[0], Math.max(end, last.span[1])];
    } else if (lastMoment(period.span) > lastMoment(last.span)) {
      sequence.push({...period, span: [Math.max(start, last.span[1]), end]});
    }
  }
  return sequence;
};

const thinningOf = (regions: Region[], join: boolean) => {
  regions.forEach(
    region => (region.periods = inSequence(region.periods, join)),
  );
  const characters = sumOf(
    regions,
    ({first, periods}) => first.geometry.length * periods.length,
  );
  return thinningFor({
    features: sumOf(regions, ({periods}) => periods.length),
    characters,
    shapeCharacters: characters,
  });
};

const textsOf = ({first, periods}: Region, vertexStep: number): string[] => {
  const attributes = attributesOf(first);
  const geometry = JSON.stringify(
    thinGeometry(JSON.parse(first.geometry), vertexStep),
  );
  return [
    drawnFeatureText(first, attributes, periods.length > 0 ? NEVER : null),
    ...periods.map(({featureId, shade, span}, index) =>
      drawnFeatureText({...first, featureId, geometry}, attributes, span, {
        ...(shade && shadedLook(shade)),
        onlyOnSlider: true,
        previousEnd:
          index > 0 ? lastMoment(periods[index - 1].span) : undefined,
      }),
    ),
  ];
};

interface RegionRows {
  /** False for a row that is not joined to a region. */
  take(row: FeatureRow, span?: TimeSpan | null): boolean;
  draw(add: (featureTexts: string[]) => Promise<void>): Promise<void>;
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
    draw: async add => {
      const all = [...regions.values()];
      // Joined periods open their first row on a tap, so they join only to fit.
      const thinning = thinningOf(all, false) && thinningOf(all, true);
      for (const region of all) {
        await add(textsOf(region, thinning?.vertexStep ?? 1));
      }
    },
  };
};
