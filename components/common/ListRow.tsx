import {Pressable, StyleSheet, View, type PressableProps} from 'react-native';
import type {IconName} from '../../assets/svgs';
import type {NoticeOption} from '../../models/notice';
import AppText from './AppText';
import Icon from './Icon';
import {shielded} from './TapShield';
import {layout, pressable} from './theme';

interface Props
  extends NoticeOption, Pick<PressableProps, 'role' | 'aria-checked'> {
  endIcon?: IconName;
  onPress(): void;
}

const ListRow = ({
  label,
  detail,
  icon,
  endIcon,
  isSelected,
  isDisabled,
  isDestructive,
  onPress,
  ...rest
}: Props) => {
  const end = isSelected ? 'check' : endIcon;
  const tone = (isDisabled && 'muted') || (isDestructive && 'danger');
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      aria-selected={isSelected}
      {...rest}
      onPress={shielded(onPress)}
      style={pressable([layout.row, styles.row])}>
      {icon && <Icon name={icon} tone={tone || 'teal'} />}
      <View style={layout.fill}>
        <AppText
          weight={isDisabled ? 'regular' : 'medium'}
          tone={tone || 'navy'}>
          {label}
        </AppText>
        {detail ? (
          <AppText size="small" tone="muted" numberOfLines={4}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {end && <Icon name={end} tone="teal" />}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 52, gap: 12, paddingHorizontal: 12, paddingVertical: 6},
});

export default ListRow;
