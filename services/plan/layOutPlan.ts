import colors from '../../assets/colors/colors.json';
import type {Size} from '../../models/geo';
import type {UnitChoice} from '../../models/measurement';
import type {Mark} from '../../models/page';
import type {Plot} from '../../models/plot';
import {sumOf} from '../../utils/numbers';
import {MAP_FOOT} from '../page/mapParts';
import {TYPE} from '../page/marks';
import {flow, paragraph} from '../page/rows';
import {bodyOf} from '../page/sheet';
import {drawingOf} from '../plots/drawing';
import {findOverlap} from '../plots/overlap';
import {totalWarnings, totalsOf, type Totals} from '../plots/totals';
import {cornerMarks, sideMarks} from './cornerMarks';
import {cornerRows} from './cornerRows';
import {createLabelRoom} from './labelRoom';
import {nameMarks} from './nameMarks';
import {outlineMarks} from './outlineMarks';
import {planFrame, type PlanFrame} from './planFrame';
import {detailRows, listPlots, summaryRows} from './summaryRows';

/** All of a plan that needs neither its title nor its basemap. */
export interface PlanLayout {
  paper: Size;
  units: UnitChoice;
  totals: Totals;
  frame: PlanFrame;
  onMap: Mark[];
  /** For each page. */
  tables: Mark[][];
  hasBearings: boolean;
}

export const layOutPlan = async (
  plots: Plot[],
  paper: Size,
  units: UnitChoice,
): Promise<PlanLayout> => {
  const body = bodyOf(paper);
  const totals = totalsOf(plots);
  const listed = listPlots(plots, units);
  const only = plots.length === 1 && drawingOf(plots[0].measurement).outline;
  const warnings = totalWarnings(
    totals,
    await findOverlap(totals.areas),
    units,
  );
  const rows = [
    ...summaryRows(listed, body, units),
    ...warnings.map(text =>
      paragraph(body, text, {...TYPE.body, color: colors.danger}),
    ),
    ...(only ? detailRows(plots[0], body, units) : []),
    ...(only ? cornerRows(only, body, units) : []),
  ];
  const frame = planFrame(
    plots,
    body,
    sumOf(rows, ({height}) => height),
  );
  const claim = createLabelRoom(frame.box);
  return {
    paper,
    units,
    totals,
    frame,
    onMap: [
      ...outlineMarks(listed, frame),
      ...(only ? cornerMarks(only, frame, claim) : []),
      ...nameMarks(listed, frame, claim),
      ...(only ? sideMarks(only, frame, claim, units) : []),
    ],
    tables: flow(rows, body, body.y + frame.box.height + MAP_FOOT),
    hasBearings: Boolean(only),
  };
};
