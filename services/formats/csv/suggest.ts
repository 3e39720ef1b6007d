import type {CsvChoice, RegionType} from '../../../models/csvMapping';
import {isNoValue} from '../../attributes/noValue';
import {wordsOf} from '../../attributes/words';
import {coordinatePairs, REGION_NAMES} from './columnNames';
import {isNumberCell} from './columnTypes';
import {valuesAt} from './layout';
import type {Layout} from './layout';
import {byColumns} from './placers';
import {regionFinder} from './regions';
import {isShapeText} from './wholePlace';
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
const PLACE_NAME = /coord|position|location|geo|point|gps|lat ?l|l\w+ ?lat|utm/;
/** Under any other name, "48,1" and "3 4" are no positions. */
const PLAINLY_A_POSITION = /\d\.\d{3,}\D.*\d\.\d{3}|[NS]\b.*[EW]\b/;
/** Numbers that name, date or place a row, and measure nothing. */
const NOT_A_MEASURE =
  /\b(rank|id|geoid|no|index|code|fips|iso|zip|zcta|year|yr|month|day|date|time|column|phone|lat|lon|lng|long|latitude|longitude)\b/;

/** The columns that regions can be shaded by. */
export const numberColumnsOf = (layout: Layout): string[] =>
  layout.columns.filter((_, index) => {
    const values = valuesAt(layout, index).filter(cell => !isNoValue(cell));
    return values.filter(isNumberCell).length > values.length * LEAST_SHARE;
  });

const placeColumnsOf = (layout: Layout): string[] =>
  layout.columns.filter((name, index) =>
    valuesAt(layout, index).some(
      cell =>
        isShapeText(cell) ||
        (PLACE_NAME.test(wordsOf(name))
          ? !isNumberCell(cell)
          : PLAINLY_A_POSITION.test(cell.slice(0, 80))),
    ),
  );

/** The first of the pairs that places some of the sample. */
const firstToPlace = async (layout: Layout, pairs: string[][]) => {
  for (const [latCol, lonCol] of pairs) {
    const place = await byColumns(layout, latCol, lonCol, []);
    const {length: placed} = layout.sample.filter(
      ({cells}) => typeof place(cells) !== 'string',
    );
    const filled = valuesAt(layout, layout.columns.indexOf(latCol)).length;
    if (placed > (latCol === lonCol ? filled * LEAST_SHARE : 0)) {
      return {placed, choice: {...NO_CHOICE, latCol, lonCol}};
    }
  }
  return {placed: 0, choice: null};
};

/** Other countries have five-digit postcodes too. */
const namesOtherCountries = async (layout: Layout): Promise<boolean> => {
  const find = await regionFinder('country');
  return layout.columns.some((name, index) => {
    const values = /countr|^land$|^pa[yií]s$/i.test(name)
      ? valuesAt(layout, index)
      : [];
    return (
      values.filter(cell => find(cell) && find(cell) !== find('US')).length >
      values.length * LEAST_SHARE
    );
  });
};

/** The column whose values best match regions. */
const suggestRegion = async (layout: Layout): Promise<CsvChoice | null> => {
  let best = {score: LEAST_SHARE, choice: null as CsvChoice | null};
  for (const regionType of Object.keys(REGION_NAMES) as RegionType[]) {
    if (regionType === 'zip' && (await namesOtherCountries(layout))) {
      continue;
    }
    const find = regionType === 'zip' ? zipOf : await regionFinder(regionType);
    layout.columns.forEach((regionField, index) => {
      const words = wordsOf(regionField);
      const isNamed = REGION_NAMES[regionType].test(words);
      const values = valuesAt(layout, index);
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
  const {choice} = best;
  const shadeField = numberColumnsOf(layout).find(
    name => name !== choice?.regionField && !NOT_A_MEASURE.test(wordsOf(name)),
  );
  return choice && {...choice, shadeField: shadeField ?? null};
};

/** Coordinates if they place any row, or else regions. */
export const suggestChoice = async (layout: Layout): Promise<CsvChoice> => {
  const pairs = coordinatePairs(layout.columns);
  const two = await firstToPlace(layout, pairs);
  const one = await firstToPlace(
    layout,
    placeColumnsOf(layout).map(name => [name, name]),
  );
  // Columns that place nothing are still offered, so that their rows say why.
  const shapes = layout.columns.find((_, index) =>
    valuesAt(layout, index).some(isShapeText),
  );
  const [latCol = null, lonCol = null] = pairs.at(0) ?? [shapes, shapes];
  const isBlank =
    valuesAt(layout, layout.columns.indexOf(latCol ?? '')).length === 0;
  return (
    (one.placed > two.placed ? one : two).choice ??
    (isBlank ? await suggestRegion(layout) : null) ?? {
      ...NO_CHOICE,
      latCol,
      lonCol,
    }
  );
};
