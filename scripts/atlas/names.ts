import path from 'node:path';
import type {Point} from 'geojson';
import opentype from 'opentype.js';
import type {LonLat} from '../../models/geo';
import {towns, type Town} from '../../server/gazetteer/towns';
import {cultural, physical, type Shaper} from './sources';

export interface Name {
  name: string;
  kind: 'water' | 'country' | 'province' | 'town' | 'district';
  /** Of the text, in points. */
  size: number;
  /** It shows from this zoom, up to `until`. */
  zoom: number;
  until?: number;
  /** It does not wait for room: on the map, it steps aside. */
  isFixed?: boolean;
  position: LonLat;
}

/** A town's least weight for each text size, and for each first zoom. */
const SIZES = [
  [3e6, 15],
  [5e5, 14],
  [1e5, 13],
  [2e4, 12],
  [0, 11],
];
const ZOOMS = [
  [2e6, 3],
  [1e5, 4],
  [1e4, 5],
  [3e3, 6],
  [0, 7],
];
/** The seats of countries and provinces weigh more than their people. */
const SEATS: Record<string, number> = {PPLC: 6, PPLA: 2};
const DISTRICTS_FROM_ZOOM = 11;
/** Great cities and capitals rank above countries, and cities above provinces. */
const GREAT_CITY = 5e5;
const CITY = 1e5;

const SHORT_NAMES: Record<string, string> = {
  'Democratic Republic of the Congo': 'DR Congo',
  'United States of America': 'United States',
};

const FIELDS = '-filter-fields name,kind,size,zoom,until';

const COUNTRIES = `${cultural('admin_0_countries')}
  -filter 'TYPE != "Lease" && (TYPE != "Indeterminate" || POP_EST > 4000)'
  -each 'name = NAME.includes(".") ? NAME_EN : NAME, kind = "country",
         size = LABELRANK <= 2 ? 12 : 11, km2 = this.area / 1e6,
         least = km2 > 9e5 ? 1 : km2 < 200 && CONTINENT == "Europe" ? 8 : 2,
         zoom = NAME == "Antarctica" ? 1 : Math.max(least, Math.round(MIN_LABEL - 0.8)),
         until = Math.max(zoom + 2, Math.round(MAX_LABEL - 1))'
  -points x=LABEL_X y=LABEL_Y -sort 'zoom - POP_EST / 1e10' ${FIELDS}`;

const waters = (file: string, delay: number) => `${physical(file)}
  -filter 'Boolean(name)' -sort this.area descending -uniq name -points inner
  -each 'kind = "water", size = featurecla == "ocean" ? 13 : 11,
         name = name.replace(/\\B[A-Z]{2,}/g, word => word.toLowerCase()),
         zoom = Math.round(min_label + ${delay}), until = zoom + 5'
  ${FIELDS}`;

const PROVINCES = `${cultural('admin_1_states_provinces_lakes')}
  -filter 'Boolean(name) && this.area > 2e10'
  -each 'kind = "province", size = 10, zoom = this.area > 1.5e5 * 1e6 ? 4 : 5, until = zoom + 3'
  -sort this.area descending -points inner ${FIELDS}`;

const font = opentype.loadSync(
  path.join(__dirname, '../../assets/fonts/Rubik-Medium.ttf'),
);
const hasGlyph = (letter: string) => font.charToGlyphIndex(letter) > 0;

/** A phone draws only the font's own glyphs, so a letter that it lacks loses its accent. */
const drawable = (name: string): string =>
  [...name.normalize().replace(/[ʻʽʿ]/g, '‘').replace(/[ʼʾʹ]/g, '’')]
    .flatMap(letter =>
      hasGlyph(letter) ? letter : [...letter.normalize('NFKD')],
    )
    .filter(hasGlyph)
    .join('');

const stepFor = (weight: number, steps: number[][]): number =>
  steps.find(([least]) => weight >= least)![1];

const weightOf = ({population, kind}: Town): number =>
  population * (SEATS[kind] ?? 1);

const rankOf = (town: Town): number =>
  Math.max(weightOf(town), town.kind === 'PPLC' ? GREAT_CITY : 0);

const townsRanking = (least: number, below: number): Name[] =>
  towns
    .filter(town => rankOf(town) >= least && rankOf(town) < below)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map(town => ({
      name: town.name,
      position: town.position,
      ...(town.kind === 'PPLX'
        ? {kind: 'district', size: 11, zoom: DISTRICTS_FROM_ZOOM}
        : {
            kind: 'town',
            size: stepFor(weightOf(town), SIZES),
            zoom: stepFor(weightOf(town), ZOOMS),
          }),
    }));

/** Most important first. */
export const readNames = (shape: Shaper): Name[] => {
  const read = (commands: string) =>
    shape<Point, Name>(commands).map(({geometry, properties}): Name => ({
      ...properties,
      name: SHORT_NAMES[properties.name] ?? properties.name,
      // Over a pole, the globe's zoom falls below 1 while its size stays.
      zoom: properties.zoom > 1 ? properties.zoom : 0,
      position: geometry.coordinates as LonLat,
    }));
  return [
    ...townsRanking(GREAT_CITY, Infinity),
    ...[COUNTRIES, waters('geography_marine_polys', -0.4)]
      .flatMap(read)
      .map(entry => ({...entry, isFixed: true})),
    ...townsRanking(CITY, GREAT_CITY),
    ...[PROVINCES, waters('lakes', 0.6)].flatMap(read),
    ...townsRanking(0, CITY),
  ].map(entry => ({...entry, name: drawable(entry.name)}));
};
