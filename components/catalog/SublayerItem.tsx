import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {SublayerRow} from '../../services/remote/sublayerRows';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {colors, layout, pressable} from '../common/theme';
import {indentation} from './indentation';

interface Props {
  row: SublayerRow;
  fontScale: number;
  isTicked: boolean;
  onToggle(name: string): void;
}

const LINE_HEIGHT = 20;
const PADDING = 12;
const LETTERS_PER_LINE = 24;
const MOST_LINES = 5;

/** How many lines the title gets, and the reason why the row is unavailable. */
const linesOf = ({title, sublayer}: SublayerRow, fontScale: number) => {
  const [titleLines, reasonLines] = [title, sublayer?.unavailable ?? ''].map(
    text =>
      Math.min(
        MOST_LINES,
        Math.ceil((text.length * fontScale) / LETTERS_PER_LINE),
      ),
  );
  return [Math.max(titleLines, 2 - reasonLines), reasonLines];
};

/** Known before it is drawn, so that the list can open at any row. */
export const rowHeight = (row: SublayerRow, fontScale: number): number => {
  const [titleLines, reasonLines] = linesOf(row, fontScale);
  return PADDING + LINE_HEIGHT * fontScale * (titleLines + reasonLines);
};

const SublayerItem = ({row, fontScale, isTicked, onToggle}: Props) => {
  const {title, depth, sublayer} = row;
  const [lines, reasonLines] = linesOf(row, fontScale);
  const height = rowHeight(row, fontScale);
  const style = [
    layout.row,
    layout.ruled,
    styles.row,
    {height, paddingLeft: PADDING + indentation(depth)},
  ];
  if (!sublayer) {
    return (
      <View style={style}>
        <AppText
          role="heading"
          weight="bold"
          tone="navy"
          numberOfLines={lines}
          style={layout.fill}>
          {title}
        </AppText>
      </View>
    );
  }
  const {name, unavailable} = sublayer;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      disabled={Boolean(unavailable)}
      onPress={() => onToggle(name)}
      style={pressable([style, isTicked && styles.ticked])}>
      <Icon
        name={isTicked ? 'checked' : 'unchecked'}
        tone={unavailable ? 'muted' : 'teal'}
      />
      <View style={layout.fill}>
        <AppText tone={unavailable ? 'muted' : 'navy'} numberOfLines={lines}>
          {title}
        </AppText>
        {unavailable ? (
          <AppText size="small" tone="muted" numberOfLines={reasonLines}>
            {unavailable}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {gap: PADDING, paddingRight: PADDING, backgroundColor: colors.white},
  ticked: {backgroundColor: colors.tealTint},
});

export default memo(SublayerItem);
