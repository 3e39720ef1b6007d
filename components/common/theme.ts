import {
  Platform,
  StyleSheet,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import EStyleSheet from 'react-native-extended-stylesheet';
import colors from '../../assets/colors/colors.json';

export {colors};

export type Tone = keyof typeof colors;

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
export const GUTTER = 12;
export const WIDEST_CONTENT = 560;

EStyleSheet.build({$rem: 16});

export const textSizes = EStyleSheet.create({
  caption: {fontSize: '0.75rem'},
  small: {fontSize: '0.875rem'},
  body: {fontSize: '1rem'},
  title: {fontSize: '1.3rem'},
  headline: {fontSize: '1.9rem'},
});

export const textWeights = StyleSheet.create({
  regular: {fontFamily: 'Rubik-Regular'},
  medium: {fontFamily: 'Rubik-Medium'},
  bold: {fontFamily: 'Rubik-Bold'},
});

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  bar: {flexDirection: 'row', alignItems: 'center'},
  stack: {gap: GUTTER},
  centred: {alignItems: 'center', justifyContent: 'center'},
  target: {minWidth: TARGET, minHeight: TARGET},
  /** Lets touches beside its children reach the map. */
  passThrough: {pointerEvents: 'box-none'},
  /** On Android, gesture-handler reaches the map through a view with no background. */
  solid: {backgroundColor: '#00000001'},
  untouchable: {pointerEvents: 'none'},
  cover: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  column: {width: '100%', maxWidth: WIDEST_CONTENT, alignSelf: 'center'},
  raised: {boxShadow: '0 2px 10px rgba(7, 25, 82, 0.16)'},
  ruled: {borderTopWidth: 1, borderTopColor: colors.rule},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.38},
});

/** The style of anything that can be pressed. */
export const pressable =
  (style: StyleProp<ViewStyle>, isDisabled = false) =>
  ({pressed}: PressableStateCallbackType): StyleProp<ViewStyle> => [
    layout.target,
    Platform.OS === 'android' && layout.solid,
    style,
    pressed && layout.pressed,
    isDisabled && layout.disabled,
  ];
