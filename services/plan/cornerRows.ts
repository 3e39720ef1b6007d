import colors from '../../assets/colors/colors.json';
import type {UnitChoice} from '../../models/measurement';
import type {Box} from '../../models/page';
import {grouped} from '../../utils/numbers';
import {formatLatLon, formatUtm} from '../coordinates/format';
import {pointCount, pointNumber, type Outline} from '../measure/outline';
import {
  formatAccuracy,
  formatExactBearing,
  formatExactLength,
} from '../measure/units';
import {TYPE} from '../page/marks';
import {gap, paragraph, table, type Column, type Row} from '../page/rows';

/** About twenty pages. */
export const MOST_CORNERS = 1000;

const CELL = {...TYPE.body, size: 8};
const RIGHT = {...CELL, align: 'end'} as const;
const COLUMNS: Column[] = [
  {title: 'Point', share: 64, style: {...TYPE.figure, size: 8}},
  {title: 'Latitude, longitude', share: 116, style: CELL},
  {title: 'UTM', share: 124, style: CELL},
  {title: 'To', share: 34, style: RIGHT},
  {title: 'Length', share: 78, style: {...TYPE.name, size: 8, align: 'end'}},
  {title: 'Bearing', share: 62, style: RIGHT},
];
const GPS_COLUMN: Column = {title: 'GPS', share: 45, style: RIGHT};

/** Each point, with the side that leaves it. */
export const cornerRows = (
  outline: Outline,
  body: Box,
  units: UnitChoice,
): Row[] => {
  const hasGps = outline.rings.flat().some(({accuracyM}) => accuracyM);
  const {heading, row} = table(
    body,
    hasGps ? [...COLUMNS, GPS_COLUMN] : COLUMNS,
    2.2,
  );
  const rows = outline.parts.flatMap(({vertices, edges}, ring) => {
    const first = pointNumber(outline, {ring, index: 0});
    const listed = vertices.slice(0, Math.max(0, MOST_CORNERS + 1 - first));
    const corners = listed.map(({position, accuracyM}, index) =>
      row([
        String(first + index),
        formatLatLon(position),
        formatUtm(position).replace('UTM ', ''),
        ...(edges[index]
          ? [
              String(first + ((index + 1) % vertices.length)),
              formatExactLength(edges[index].lengthM, units),
              formatExactBearing(edges[index].bearing),
            ]
          : ['', '', '']),
        ...(accuracyM ? [formatAccuracy(accuracyM, units)] : []),
      ]),
    );
    const title = row([`Cut-out ${ring}`], {
      style: TYPE.heading,
      fill: colors.page,
    });
    return ring > 0 && corners.length > 0
      ? [{...title, staysWithNext: true}, ...corners]
      : corners;
  });
  const count = pointCount(outline);
  const rest = `These are the first ${grouped(MOST_CORNERS)} of ${grouped(count)} points. The CSV file lists them all.`;
  return [
    heading,
    ...rows,
    ...(count > MOST_CORNERS ? [gap(6), paragraph(body, rest, CELL)] : []),
  ];
};
