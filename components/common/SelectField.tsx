import {Pressable, View, type StyleProp, type ViewStyle} from 'react-native';
import {showMenu} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import AppText from './AppText';
import Icon from './Icon';
import type {Choice} from './Segmented';
import {fieldStyles} from './TextField';
import {layout, pressable} from './theme';

interface Props<Value> extends Choice<Value> {
  style?: StyleProp<ViewStyle>;
}

/** Offers its options in the app-wide sheet. */
const SelectField = <Value,>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) => {
  const dispatch = useAppDispatch();
  const shown =
    options.find(option => option.value === value)?.label ?? 'Choose';
  const items = options.map(option => ({
    label: option.label,
    isSelected: option.value === value,
    run: () => onChange(option.value),
  }));
  return (
    <View style={[fieldStyles.field, style]}>
      <AppText size="small" weight="medium">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => dispatch(showMenu(label, items))}
        style={pressable([layout.row, fieldStyles.box])}>
        <AppText tone="navy" numberOfLines={1} style={layout.fill}>
          {shown}
        </AppText>
        <Icon name="down" size={18} />
      </Pressable>
    </View>
  );
};

export default SelectField;
