import {StyleSheet} from 'react-native';
import AppText from '../common/AppText';
import type {Tone} from '../common/theme';

interface Props {
  /** Those that are not text are left out. */
  parts: unknown[];
  tone?: Tone;
}

/** The last line of the card. */
const StatusLine = ({parts, tone}: Props) => (
  <AppText
    testID="aim"
    size="small"
    weight={tone ? 'medium' : 'regular'}
    tone={tone ?? 'muted'}
    numberOfLines={2}
    isCompact
    style={styles.line}>
    {parts.filter(part => typeof part === 'string').join(' · ')}
  </AppText>
);

const styles = StyleSheet.create({
  line: {paddingHorizontal: 12, paddingBottom: 8},
});

export default StatusLine;
