import {Pressable, StyleSheet} from 'react-native';
import type {IconName} from '../../assets/svgs';
import AppText from './AppText';
import Icon from './Icon';
import {shielded} from './TapShield';
import {colors, layout, pressable} from './theme';

interface Props {
  icon: IconName;
  caption: string;
  label?: string;
  onPress(): void;
}

/** A screen's one main action. */
const RoundAction = ({icon, caption, label, onPress}: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={shielded(onPress)}
    style={pressable([layout.centred, layout.raised, styles.disc])}>
    <Icon name={icon} tone="white" size={26} />
    <AppText size="caption" weight="bold" tone="white" isCompact>
      {caption}
    </AppText>
  </Pressable>
);

const styles = StyleSheet.create({
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    backgroundColor: colors.deepBlue,
  },
});

export default RoundAction;
