import {Pressable, StyleSheet, View} from 'react-native';
import AppText from './AppText';
import {layout, pressable} from './theme';

interface Props {
  label: string;
  value: string;
  onPress?(): void;
}

const FactRow = ({label, value, onPress}: Props) => {
  const cells = (
    <>
      <AppText size="small" style={styles.label}>
        {label}
      </AppText>
      <AppText
        size="small"
        weight="bold"
        tone={onPress ? 'tealText' : 'navy'}
        selectable={!onPress}
        style={styles.value}>
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} style={pressable(layout.row)}>
      {cells}
    </Pressable>
  ) : (
    <View style={styles.row}>{cells}</View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 16},
  label: {flex: 1},
  value: {maxWidth: '68%', textAlign: 'right'},
});

export default FactRow;
