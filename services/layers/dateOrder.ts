import type {Field} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import {timeSpanOf} from '../attributes/timeSpanOf';
import {attributesOf, forEachFeatureBatch} from '../storage/features';

const reads = (value: unknown, field: Field): boolean =>
  timeSpanOf({[field.name]: value}, field) !== null;

/** Refuses an order of day and month that would only turn dates, such as 25/04/2020, into none. */
export const assertOrderCanChange = async (
  db: SqlReader,
  layerId: string,
  from: Field,
  to: Field,
): Promise<void> => {
  let lost: unknown;
  let isAnyGained = false;
  await forEachFeatureBatch(db, layerId, async rows => {
    for (const attributes of rows.map(attributesOf)) {
      for (const name of [to.name].concat(to.time?.endField ?? [])) {
        const value = attributes[name];
        const [before, after] = [reads(value, from), reads(value, to)];
        lost ??= before && !after ? value : undefined;
        isAnyGained ||= after && !before;
      }
    }
  });
  if (lost && !isAnyGained) {
    throw new Error(`The layer has ${lost}, which is no date in that order.`);
  }
};
