import type {Extent} from '../../models/geo';
import type {Field, LegendItem} from '../../models/layer';
import type {IncomingFeature} from '../../models/layerDraft';
import type {TimeSpan} from '../../models/time';
import {assertFieldCount} from '../../utils/limits';
import {createColumn, observe} from './column';
import type {Column} from './column';
import {createExtentTracker} from '../geometry/extentTracker';
import {createLegendTracker} from './legend';
import {findTimeFields} from './timeFields';

interface FeatureSummary {
  featureCount: number;
  extent: Extent | null;
  fields: Field[];
  timeField: string | null;
  /** Null also while the time field's date order is ambiguous. */
  timeRange: TimeSpan | null;
  legend: LegendItem[];
}

/** Learns what a layer needs to know of its features, in one pass. */
export const createFeatureSummary = (): {
  add(feature: IncomingFeature): void;
  finish(): FeatureSummary;
} => {
  const columns = new Map<string, Column>();
  const extent = createExtentTracker();
  const legend = createLegendTracker();
  let featureCount = 0;

  const addColumn = (name: string): Column => {
    const column = createColumn(name);
    assertFieldCount(columns.set(name, column).size);
    return column;
  };

  return {
    add: feature => {
      const {geometry, properties} = feature;
      featureCount++;
      if (geometry) {
        extent.add(geometry);
      }
      legend.add(feature);
      for (const name in properties) {
        // A track's values for each vertex are stored, but are no table column.
        if (name !== 'coordinateProperties') {
          observe(columns.get(name) ?? addColumn(name), properties[name]);
        }
      }
    },
    finish: () => {
      const timeFields = findTimeFields([...columns.values()]);
      const fields = Array.from(
        columns.values(),
        ({name, numbers, texts}): Field => {
          const time = timeFields.find(field => field.name === name)?.time;
          const type = numbers > 0 && texts === 0 ? 'number' : 'text';
          return time ? {name, type, time} : {name, type};
        },
      );
      return {
        featureCount,
        extent: extent.finish(),
        fields,
        timeField: timeFields[0]?.name ?? null,
        timeRange: timeFields[0]?.range ?? null,
        legend: legend.finish(),
      };
    },
  };
};
