import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {IconName} from '../../assets/svgs';
import AppText from './AppText';
import Icon from './Icon';
import {shielded} from './TapShield';
import {colors, layout, pressable} from './theme';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  look?: 'main' | 'quiet' | 'danger';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const AppButton = ({
  label,
  icon,
  look = 'main',
  isDisabled,
  accessibilityLabel,
  style,
  onPress,
}: Props) => {
  const tone = look === 'quiet' ? 'tealText' : 'white';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={shielded(onPress)}
      style={pressable(
        [layout.row, styles.button, styles[look], style],
        isDisabled,
      )}>
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <AppText weight="medium" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 8,
  },
  main: {backgroundColor: colors.teal},
  quiet: {backgroundColor: colors.tealTint},
  danger: {backgroundColor: colors.danger},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default AppButton;
