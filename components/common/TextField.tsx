import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import AppText from './AppText';
import {colors, textSizes, textWeights} from './theme';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

const TextField = ({label, error, ...input}: Props) => (
  <View style={fieldStyles.field}>
    <AppText size="small" weight="medium">
      {label}
    </AppText>
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...input}
      style={[
        textSizes.body,
        textWeights.regular,
        fieldStyles.box,
        styles.text,
        input.multiline && styles.lines,
        Boolean(error) && styles.invalid,
      ]}
    />
    {error ? (
      <AppText role="alert" size="small" tone="danger">
        {error}
      </AppText>
    ) : null}
  </View>
);

export const fieldStyles = StyleSheet.create({
  field: {gap: 6},
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.grey,
    borderRadius: 8,
    backgroundColor: colors.white,
  },
});

const styles = StyleSheet.create({
  text: {color: colors.navy},
  lines: {height: 132, paddingVertical: 12, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
});

export default TextField;
