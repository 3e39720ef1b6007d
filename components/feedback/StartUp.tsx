import {StyleSheet} from 'react-native';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Gradient from '../common/Gradient';
import {layout} from '../common/theme';

interface Props {
  error?: string;
  onRetry(): void;
}

/** Shown until the saved map is open, or in its place if it cannot be. */
const StartUp = ({error, onRetry}: Props) => (
  <Gradient style={[layout.fill, layout.centred, layout.stack]}>
    <AppText size="headline" weight="bold" tone="white">
      FieldGlobe
    </AppText>
    {error ? (
      <Card style={styles.card}>
        <AppText role="alert">{error}</AppText>
        <AppButton label="Try again" onPress={onRetry} />
      </Card>
    ) : null}
  </Gradient>
);

const styles = StyleSheet.create({card: {width: '85%', maxWidth: 400}});

export default StartUp;
