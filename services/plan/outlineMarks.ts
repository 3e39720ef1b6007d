import colors from '../../assets/colors/colors.json';
import type {LonLat, ScreenPoint} from '../../models/geo';
import type {Plot} from '../../models/plot';
import type {Markup} from '../../utils/markup';
import {path, pen} from '../page/marks';
import {drawingOf} from '../plots/drawing';
import type {PlanFrame} from './planFrame';

/** No printer shows less. */
const FINEST_PT = 0.2;

export const traced = (line: LonLat[], {pointOf}: PlanFrame): ScreenPoint[] => {
  let kept: ScreenPoint = [Infinity, Infinity];
  return line.map(pointOf).filter((point, index) => {
    const isShown =
      index === line.length - 1 ||
      Math.hypot(point[0] - kept[0], point[1] - kept[1]) >= FINEST_PT;
    kept = isShown ? point : kept;
    return isShown;
  });
};

/** All the fills lie under all the lines, so that no field paints over its neighbour. */
export const outlineMarks = (plots: Plot[], frame: PlanFrame): Markup[] => {
  const drawn = plots.map(({color, measurement}) => {
    const {paths, polygons} = drawingOf(measurement);
    return {
      color,
      width: measurement.type === 'line' ? 2 : 1.2,
      rings: polygons.flat().map(ring => traced(ring, frame)),
      lines: paths.map(line => traced(line, frame)),
    };
  });
  const stroke = (lines: ScreenPoint[][], color: string, width: number) =>
    path(lines, {...pen(color, width), 'stroke-linecap': 'round'});
  return [
    ...drawn
      .filter(({rings}) => rings.length > 0)
      .map(({rings, color}) =>
        path(rings, {fill: color, 'fill-opacity': 0.2, 'fill-rule': 'evenodd'}),
      ),
    ...drawn.map(({lines, width}) => stroke(lines, colors.white, width + 1.4)),
    ...drawn.map(({lines, width, color}) => stroke(lines, color, width)),
  ];
};
