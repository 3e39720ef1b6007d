import {Pressable, StyleSheet, View} from 'react-native';
import AppText from '../common/AppText';
import {colors, layout, pressable} from '../common/theme';

interface Props {
  /** In the order of `SEGMENT_COLUMNS`. */
  cells: string[];
  isSelected?: boolean;
  /** Absent for the heading row. */
  onPress?(): void;
}

export const SEGMENT_COLUMNS = ['Segment', 'Length', 'Bearing', 'Total'];

const SegmentRow = ({cells, isSelected, onPress}: Props) => {
  const texts = cells.map((cell, column) => (
    <AppText
      key={column}
      size={onPress ? 'small' : 'caption'}
      weight={onPress && column === 1 ? 'bold' : 'regular'}
      isCompact
      style={column === 0 ? styles.name : styles.figure}>
      {cell}
    </AppText>
  ));
  return onPress ? (
    <Pressable
      role="button"
      aria-label={cells
        .map((cell, column) => `${SEGMENT_COLUMNS[column]} ${cell}`)
        .join(', ')}
      onPress={onPress}
      style={pressable([
        layout.bar,
        layout.ruled,
        styles.row,
        isSelected && styles.selected,
      ])}>
      {texts}
    </Pressable>
  ) : (
    <View style={[layout.bar, styles.row]}>{texts}</View>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 6},
  selected: {backgroundColor: colors.tealTint},
  name: {flex: 2},
  figure: {flex: 3, textAlign: 'right'},
});

export default SegmentRow;
