import type {ShapeType, Vertex} from '../../../models/measurement';
import {localPlane} from '../../geometry/localPlane';
import type {Edge} from '../edge';
import {oneLap} from './lap';
import {cutSmallLoops} from './loops';
import {withStraightSides} from './sides';
import {blurOf, toSpots, toVertices} from './spots';
import {withoutStrays} from './strays';

const UNASKED = {largestShare: 0.02, keepsPlaced: true};
const ASKED = {largestShare: 0.05, keepsPlaced: false};

/** What Finish does to a ring. Vertices that were not walked stay exactly. */
export const cleanWalk = (ring: Vertex[], type: ShapeType): Vertex[] => {
  if (ring.length < 3 || !ring.some(({walked}) => walked === 'along')) {
    return ring;
  }
  const plane = localPlane(ring[Math.floor(ring.length / 2)].position);
  const blurM = blurOf(ring);
  const spots = withoutStrays(toSpots(ring, plane));
  if (type === 'line') {
    return toVertices(withStraightSides(spots, blurM, false), plane);
  }
  const lap = oneLap(spots, blurM);
  const outlineAt = (detailM: number) =>
    cutSmallLoops(
      toVertices(withStraightSides(lap, detailM, true), plane),
      UNASKED,
    );
  const fine = outlineAt(blurM);
  // Drift can pinch a narrow strip shut, and straighter sides open it again.
  const coarse = fine.isCrossed ? outlineAt(3 * blurM) : fine;
  const outline = coarse.isCrossed ? fine.ring : coarse.ring;
  return outline.length < 3 ? ring : outline;
};

/**
 * Null where the ring does not cross itself, or would still do so. `edges`, the
 * ring's own, only save work.
 */
export const withoutSmallLoops = (
  ring: Vertex[],
  edges?: Edge[],
): Vertex[] | null => {
  const cut = ring.length > 3 ? cutSmallLoops(ring, ASKED, edges) : null;
  return cut && !cut.isCrossed && cut.ring !== ring ? cut.ring : null;
};
