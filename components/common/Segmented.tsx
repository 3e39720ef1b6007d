import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import AppText from './AppText';
import {colors, layout, pressable} from './theme';

export interface Choice<Value> {
  label: string;
  /** An option with an `unavailable` note is shown and cannot be chosen. */
  options: readonly {value: Value; label: string; unavailable?: string}[];
  value: Value;
  onChange(value: Value): void;
}

interface Props<Value> extends Choice<Value> {
  /** Wraps into rows of this many. */
  columns?: number;
  style?: StyleProp<ViewStyle>;
}

const Segmented = <Value,>({
  label,
  options,
  value,
  onChange,
  columns,
  style,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
    {options.map(option => {
      const isChosen = option.value === value;
      const restingTone = option.unavailable ? 'muted' : 'tealText';
      return (
        <Pressable
          key={option.label}
          role="radio"
          aria-checked={isChosen}
          disabled={Boolean(option.unavailable)}
          onPress={() => onChange(option.value)}
          style={pressable([
            layout.centred,
            styles.segment,
            isChosen && styles.chosen,
            columns !== undefined && {flexBasis: `${99 / columns}%`},
          ])}>
          <AppText
            size="small"
            weight={option.unavailable ? 'regular' : 'medium'}
            tone={isChosen ? 'white' : restingTone}
            isCompact
            style={styles.label}>
            {option.label}
          </AppText>
          {option.unavailable && (
            <AppText size="caption" tone="muted" isCompact>
              {option.unavailable}
            </AppText>
          )}
        </Pressable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 8,
    backgroundColor: colors.tealTint,
  },
  segment: {flexGrow: 1, paddingHorizontal: 7, borderRadius: 8},
  label: {textAlign: 'center'},
  chosen: {backgroundColor: colors.teal},
});

export default Segmented;
