import type {LonLat} from '../../models/geo';
import type {LayerDraft} from '../../models/layerDraft';

/** About 15 m each way, so that zooming to the model comes close enough to see it. */
const MARGIN_DEGREES = 0.00015;

export const placedModel = (
  draft: LayerDraft,
  position: LonLat,
): LayerDraft => {
  const [lon, lat] = position;
  return {
    ...draft,
    content:
      draft.content.type === 'model'
        ? {...draft.content, position}
        : draft.content,
    extent: [
      lon - MARGIN_DEGREES,
      lat - MARGIN_DEGREES,
      lon + MARGIN_DEGREES,
      lat + MARGIN_DEGREES,
    ],
  };
};
