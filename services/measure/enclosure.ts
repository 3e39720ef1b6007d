import type {IncomingFeature} from '../../models/layerDraft';
import {measureShape, type Outline} from './outline';
import {nearlyCloses, trackPoints, walkTrack} from './walk/track';

/** The area inside a track that nearly closes, cleaned as a walk is. */
export const enclosureOf = (feature: IncomingFeature): Outline | null => {
  const points = trackPoints(feature);
  if (!points || !nearlyCloses(points.map(({position}) => position))) {
    return null;
  }
  const outline = measureShape({
    type: 'area',
    rings: [walkTrack(points, 'area')],
  });
  return outline.areaM2 === null ? null : outline;
};
