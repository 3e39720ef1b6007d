import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, layout} from './theme';

interface Props extends ViewProps {
  /** For rows that bring their own spacing. */
  isTight?: boolean;
}

const Card = ({isTight, style, ...rest}: Props) => (
  <View
    {...rest}
    style={[layout.raised, styles.card, !isTight && styles.roomy, style]}
  />
);

const styles = StyleSheet.create({
  card: {borderRadius: 12, padding: 4, backgroundColor: colors.white},
  roomy: {padding: 16, gap: 12},
});

export default Card;
