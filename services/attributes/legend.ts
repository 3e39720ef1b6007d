import type {LegendItem} from '../../models/layer';
import type {IncomingFeature} from '../../models/layerDraft';

/** More colours than this are a ramp, which swatches would not explain. */
const MOST_COLORS = 12;
const HEX_COLOR = /^#?([\da-f]{3}|[\da-f]{6})$/i;

const colorOf = ({geometry, properties}: IncomingFeature): unknown => {
  switch (geometry?.type) {
    case undefined:
      return undefined;
    case 'Point':
    case 'MultiPoint':
      return properties['marker-color'];
    case 'LineString':
    case 'MultiLineString':
      return properties.stroke;
    default:
      return properties.fill ?? properties.stroke;
  }
};

interface LegendTracker {
  add(feature: IncomingFeature): void;
  finish(): LegendItem[];
}

export const createLegendTracker = (): LegendTracker => {
  const uses = new Map<string, {count: number; name: unknown}>();
  return {
    add: feature => {
      const given = uses.size > MOST_COLORS ? undefined : colorOf(feature);
      if (typeof given === 'string' && HEX_COLOR.test(given)) {
        const color = given.toLowerCase().replace(/^#?/, '#');
        const {name, title} = feature.properties;
        const use = uses.get(color) ?? {count: 0, name: name ?? title};
        use.count++;
        uses.set(color, use);
      }
    },
    finish: () =>
      Array.from(
        uses.size > MOST_COLORS ? [] : uses,
        ([color, {count, name}]) => {
          if (typeof name !== 'string' || name === '') {
            return {
              color,
              label: count > 1 ? `${count} features` : '1 feature',
            };
          }
          return {
            color,
            label: count > 1 ? `${name} and ${count - 1} more` : name,
          };
        },
      ),
  };
};
