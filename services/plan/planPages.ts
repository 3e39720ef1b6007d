import colors from '../../assets/colors/colors.json';
import type {FromTown} from '../../models/atlas';
import type {MapPicture} from '../../models/mapHandle';
import type {Mark, PrintedPage} from '../../models/page';
import {grouped} from '../../utils/numbers';
import {clipped, mapFurniture, mapImages} from '../page/mapParts';
import {TYPE, linesFrom, path, pen, rule, textAt} from '../page/marks';
import {bodyOf, sheet} from '../page/sheet';
import {wrapped} from '../page/textFit';
import {totalFigures} from '../plots/totals';
import {gridAt, gridLines, gridText, townText} from '../scene/atlas/grid';
import type {PlanLayout} from './layOutPlan';

interface Plan extends PlanLayout {
  /** What lies under the shapes. */
  picture: MapPicture;
  town: FromTown | null;
}

const joined = (parts: unknown[], separator: string): string =>
  parts.filter(Boolean).join(separator);

const mapMarks = ({frame, onMap, units, picture}: Plan): Mark[] => {
  const {box, ratio, pointOf, viewpoint} = frame;
  const grid = gridAt(viewpoint);
  const squares = (grid ? gridLines(grid) : []).map(line => line.map(pointOf));
  const gridPen = {...pen(colors.teal, 0.4), 'stroke-opacity': 0.3};
  const scale = joined(
    [`Scale 1:${grouped(ratio)}`, grid && gridText(grid)],
    ' · ',
  );
  return [
    ...mapImages(box, picture),
    ...(grid ? [clipped('grid', box, path(squares, gridPen))] : []),
    ...onMap,
    ...mapFurniture(box, box, picture, units),
    textAt([box.x, box.y + box.height + 31], scale, TYPE.small),
  ];
};

const footnote = ({totals, hasBearings}: PlanLayout): string =>
  joined(
    [
      'Measured with FieldGlobe, at sea level. Lengths are geodesics on the WGS84 ellipsoid.',
      totals.areas.length > 0 &&
        'Areas are on a sphere of radius 6,371,008.8 m.',
      totals.areas.some(({measurement}) => measurement.rings.length > 1) &&
        'Cut-outs are taken off the area and add to the perimeter.',
      hasBearings && 'Positions are WGS84, and bearings are from true north.',
      totals.areaMarginM2 && '± after an area is its 95% margin from GPS.',
    ],
    ' ',
  );

export const planPages = (plan: Plan, title: string): PrintedPage[] => {
  const {paper, units, totals, tables, frame, town} = plan;
  const {x, y, width, height} = bodyOf(paper);
  const foot = y + height + 10;
  const figures = totalFigures(totals, units).map(
    ({label, value}) => `${label}, ${value}`,
  );
  const place = gridAt(frame.viewpoint) && town && townText(town, units);
  const heading = {
    title,
    subtitle: joined([...figures, place], ' · '),
    time: plan.picture.time,
  };
  const note = wrapped(footnote(plan), width - 60, TYPE.small);
  return tables.map((rows, index) =>
    sheet(paper, heading, [
      ...(index === 0 ? mapMarks(plan) : []),
      ...rows,
      rule(x, foot - 4, width, colors.grey),
      ...linesFrom([x, foot], note, TYPE.small),
      ...linesFrom(
        [x + width, foot],
        [`Page ${index + 1} of ${tables.length}`],
        {...TYPE.small, align: 'end'},
      ),
    ]),
  );
};
