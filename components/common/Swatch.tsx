import {StyleSheet, View} from 'react-native';
import {colors} from './theme';

interface Props {
  color: string;
}

const Swatch = ({color}: Props) => (
  <View style={[styles.swatch, {backgroundColor: color}]} />
);

const styles = StyleSheet.create({
  swatch: {
    width: 16,
    height: 16,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.rule,
  },
});

export default Swatch;
