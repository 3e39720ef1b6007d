import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {IconName} from '../../assets/svgs';
import AppText from './AppText';
import Icon from './Icon';
import {shielded} from './TapShield';
import {TARGET, colors, layout, pressable, type Tone} from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  /** Shown under the icon. Captioned buttons share out their row. */
  caption?: string;
  tone?: Tone;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  isFloating?: boolean;
  /** Pressed quickly again on purpose, as Undo is. */
  isRepeatable?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

const IconButton = ({
  icon,
  label,
  caption,
  tone,
  isOn,
  isDisabled,
  isFloating,
  style,
  isRepeatable,
  onPress,
  ...rest
}: Props) => {
  const shownTone = tone ?? (isOn ? 'tealText' : 'slate');
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      {...rest}
      onPress={onPress && (isRepeatable ? onPress : shielded(onPress))}
      style={pressable(
        [
          layout.centred,
          isFloating && [layout.raised, styles.floating],
          caption !== undefined && [styles.captioned, isOn && styles.on],
          style,
        ],
        isDisabled,
      )}>
      <Icon name={icon} tone={shownTone} />
      {caption !== undefined && (
        <AppText size="caption" tone={shownTone} numberOfLines={1} isCompact>
          {caption}
        </AppText>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  floating: {borderRadius: TARGET, backgroundColor: colors.white},
  captioned: {flexGrow: 1, gap: 2, minHeight: 48, borderRadius: 8},
  on: {backgroundColor: colors.tealTint},
});

export default IconButton;
