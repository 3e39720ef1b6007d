import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import {layout} from './theme';

interface Props {
  title: string;
  hint: string;
  children?: ReactNode;
}

const EmptyState = ({title, hint, children}: Props) => (
  <View style={[layout.stack, styles.block]}>
    <AppText size="headline" weight="bold">
      {title}
    </AppText>
    <AppText tone="muted">{hint}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  block: {paddingVertical: 32, paddingHorizontal: 8},
});

export default EmptyState;
