import type {Geometry} from 'geojson';
import type {LegendItem} from '../../../models/layer';
import type {FeatureExtras} from '../../../models/layerDraft';
import {grouped} from '../../../utils/numbers';
import {shadingOf} from '../../attributes/shading';

interface Total {
  /** The featureId that the region's first row will get. */
  regionRow: number;
  rows: number;
  values: number;
  sum: number;
}

export interface JoinedRegions {
  legend: LegendItem[] | undefined;
  /** Takes the same rows again, in the same order. */
  extrasOf(region: Geometry, value: number): FeatureExtras;
}

interface RegionTotals {
  /** The rows of a region share one geometry. `value` is NaN where there is none. */
  add(region: Geometry, value: number): void;
  finish(): JoinedRegions;
}

const meanOf = ({sum, values}: Total): number => sum / values;

const shortened = (mean: number): string =>
  grouped(
    Math.abs(mean) < 1e4 ? Number(mean.toPrecision(4)) : Math.round(mean),
  );

/** Counts each region's rows, and shades it by their mean in `shadeField`. */
export const createRegionTotals = (
  shadeField?: string | null,
): RegionTotals => {
  const totals = new Map<Geometry, Total>();
  let added = 0;
  let given = 0;

  const totalOf = (region: Geometry): Total => {
    const total = totals.get(region) ?? {
      regionRow: added,
      rows: 0,
      values: 0,
      sum: 0,
    };
    totals.set(region, total);
    return total;
  };

  const remarkOn = (total: Total): string =>
    `This region has ${grouped(total.rows)} rows${total.values > 0 ? `, whose mean ${shadeField} is ${shortened(meanOf(total))}` : ''}. One is shown here, and the table has them all.`;

  return {
    add: (region, value) => {
      added++;
      const total = totalOf(region);
      total.rows++;
      total.values += Number(Number.isFinite(value));
      total.sum += value || 0;
    },
    finish: () => {
      const all = [...totals.values()];
      const shading = shadeField
        ? shadingOf(all.map(meanOf), shadeField)
        : null;
      const title = all.some(({values}) => values > 1) ? 'Mean ' : '';
      return {
        legend: shading
          ? [{label: `${title}${shadeField}:`}, ...shading.legend]
          : undefined,
        extrasOf: (region, value) => {
          const total = totalOf(region);
          const isFirstOfMany = ++given === total.regionRow && total.rows > 1;
          return {
            regionRow: total.regionRow,
            shade: shading?.colorOf(value),
            ...(isFirstOfMany && {
              regionShade: shading?.colorOf(meanOf(total)),
              remark: remarkOn(total),
            }),
          };
        },
      };
    },
  };
};
