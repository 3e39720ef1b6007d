import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const ANIMATED =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)|@gorhom\/bottom-sheet)\/.*\.js$/;
const HAS_WORKLETS = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./;

/** These libraries count on Metro to run the worklets plugin over them. */
export const workletsPlugin = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {id: ANIMATED, code: HAS_WORKLETS},
    handler: async (source, filename) => {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code;
    },
  },
});
