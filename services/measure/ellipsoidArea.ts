import {Geodesic} from 'geographiclib-geodesic';
import {weakMapMemoize} from 'reselect';
import type {Vertex} from '../../models/measurement';

export const WGS84_AREA_M2 = 510065621724088.44;

/** The smaller side of a ring. It costs more than all other figures, so is found only when asked for. */
export const ellipsoidArea = weakMapMemoize((ring: Vertex[]): number => {
  const polygon = Geodesic.WGS84.Polygon(false);
  ring.forEach(({position}) => polygon.AddPoint(position[1], position[0]));
  return Math.abs(polygon.Compute(false, true).area ?? 0);
});
