import type {CsvChoice, RegionType} from '../../../models/csvMapping';
import {wordsOf} from '../../attributes/words';
import {coordinateColumns, REGION_NAMES} from './columnNames';
import type {Layout} from './layout';
import {regionFinder} from './regions';
import {zipOf} from './zips';

const NO_CHOICE: CsvChoice = {
  latCol: null,
  lonCol: null,
  regionField: null,
  regionType: null,
};
const LEAST_SHARE = 0.5;
const NAME_BONUS = 0.3;
/** Codes join more surely than names do. */
const CODE_BONUS = 0.05;

/** Coordinate columns by name, or else the column whose values best match regions. */
export const suggestChoice = async ({
  columns,
  sample,
}: Layout): Promise<CsvChoice> => {
  const coordinates = coordinateColumns(columns);
  if (coordinates) {
    return {...NO_CHOICE, ...coordinates};
  }
  let best = {score: LEAST_SHARE, choice: NO_CHOICE};
  for (const regionType of Object.keys(REGION_NAMES) as RegionType[]) {
    const find = regionType === 'zip' ? zipOf : await regionFinder(regionType);
    columns.forEach((regionField, index) => {
      const words = wordsOf(regionField);
      const isNamed = REGION_NAMES[regionType].test(words);
      const values = sample.map(({cells}) => cells[index]).filter(Boolean);
      // Any small number is some region's code, so numbers need a telling name.
      const matches = values.filter(
        value => (isNamed || !/\d/.test(value)) && find(value),
      );
      const score =
        matches.length / values.length +
        (isNamed || words === 'code' ? NAME_BONUS : 0) +
        (matches.every(value => /^[A-Z]{2,3}$/i.test(value)) ? CODE_BONUS : 0);
      if (score > best.score) {
        best = {score, choice: {...NO_CHOICE, regionField, regionType}};
      }
    });
  }
  return best.choice;
};
