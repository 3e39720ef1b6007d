import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../common/AppText';
import {colors, layout} from '../common/theme';

interface Props {
  title: string;
  /** Up to two. Those that are not text are left out. */
  lines: unknown[];
  /** Its buttons. */
  children: ReactNode;
}

/** Stands in for the second row of buttons while one thing is being done. */
const TaskBar = ({title, lines, children}: Props) => (
  <View style={[layout.bar, styles.bar]}>
    <View testID="task" style={styles.texts}>
      <AppText
        size="small"
        weight="bold"
        tone="navy"
        numberOfLines={1}
        isCompact>
        {title}
      </AppText>
      {lines.map(
        (line, at) =>
          typeof line === 'string' && (
            <AppText key={at} size="caption" numberOfLines={1} isCompact>
              {line}
            </AppText>
          ),
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: {minHeight: 48, borderRadius: 8, backgroundColor: colors.tealTint},
  texts: {flexGrow: 4, flexShrink: 1, paddingLeft: 10},
});

export default TaskBar;
