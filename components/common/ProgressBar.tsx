import {StyleSheet, View} from 'react-native';
import {colors} from './theme';

interface Props {
  fraction: number;
}

const ProgressBar = ({fraction}: Props) => (
  <View
    role="progressbar"
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(fraction * 100)}
    style={styles.track}>
    <View style={[styles.done, {width: `${fraction * 100}%`}]} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.tealTint,
  },
  done: {height: 6, backgroundColor: colors.teal},
});

export default ProgressBar;
