import type {Append} from '../device/types';

export type AddFeatures = (featureTexts: string[]) => Promise<void>;

/** Writes a FeatureCollection around the features that `fill` adds. */
export const writeCollection = async (
  append: Append,
  fill: (add: AddFeatures) => Promise<void>,
): Promise<void> => {
  let separator = '';
  await append('{"type":"FeatureCollection","features":[\n');
  await fill(async featureTexts => {
    const text = featureTexts.filter(Boolean).join(',\n');
    if (text) {
      const piece = separator + text;
      separator = ',\n';
      await append(piece);
    }
  });
  await append('\n]}\n');
};
