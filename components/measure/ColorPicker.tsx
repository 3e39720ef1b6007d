import {Pressable, StyleSheet, View} from 'react-native';
import layerColors from '../../fixtures/layerColors.json';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {fieldStyles} from '../common/TextField';
import {TARGET, layout, pressable} from '../common/theme';

interface Props {
  value: string;
  onChange(color: string): void;
}

const ColorPicker = ({value, onChange}: Props) => (
  <View style={fieldStyles.field}>
    <AppText size="small" weight="medium">
      Colour
    </AppText>
    <View role="radiogroup" aria-label="Colour" style={styles.colors}>
      {layerColors.map(({name, color}) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={pressable([
            layout.centred,
            styles.disc,
            {backgroundColor: color},
          ])}>
          {color === value && <Icon name="check" tone="white" />}
        </Pressable>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  colors: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  disc: {borderRadius: TARGET},
});

export default ColorPicker;
