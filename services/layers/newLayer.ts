import layerColors from '../../fixtures/layerColors.json';
import type {Layer, LayerReload} from '../../models/layer';
import type {LayerDraft} from '../../models/layerDraft';
import {newIdentity} from '../../utils/ids';

const MAX_LAYERS = 200;

export const assertRoomFor = (count: number, layers: Layer[]): void => {
  if (layers.length + count > MAX_LAYERS) {
    throw new Error(
      `A map holds up to ${MAX_LAYERS} layers. Remove some, or add fewer.`,
    );
  }
};

/** The colour that the fewest layers have. */
export const freshColor = (layers: Layer[]): string => {
  const uses = (color: string) =>
    layers.filter(({style}) => style.color === color).length;
  return layerColors
    .map(({color}) => color)
    .reduce((a, b) => (uses(b) < uses(a) ? b : a));
};

/** A layer that will draw above `layers`. */
export const newLayer = (
  draft: LayerDraft,
  layers: Layer[],
  reload?: LayerReload,
): Layer => ({
  ...newIdentity(),
  name: draft.name,
  kind: draft.kind,
  source:
    reload?.resource.type === 'download' ? reload.resource.url : draft.source,
  order: Math.max(-1, ...layers.map(({order}) => order)) + 1,
  visible: true,
  opacity: 1,
  style: {color: freshColor(layers), legend: draft.legend ?? []},
  timeField: null,
  extent: draft.extent ?? null,
  featureCount: null,
  status: 'ready',
  error: null,
  content: draft.content,
  facts: {...draft.facts, fields: [], notes: draft.notes},
  timing: {range: null, step: 'day'},
  revision: 1,
  reload:
    draft.readFeatures && reload?.resource.type !== 'inline'
      ? reload
      : undefined,
});
