import {StyleSheet} from 'react-native';
import {openOwnMap} from '../../services/device/ownMap';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Gradient from '../common/Gradient';
import {layout} from '../common/theme';

interface Props {
  error?: string;
  isSharedView: boolean;
  onRetry(): void;
}

/** Shown until the saved map is open, or in its place if it cannot be. */
const StartUp = ({error, isSharedView, onRetry}: Props) => (
  <Gradient style={[layout.fill, layout.centred, layout.stack]}>
    <AppText size="headline" weight="bold" tone="white">
      FieldGlobe
    </AppText>
    {error ? (
      <Card style={styles.card}>
        <AppText role="alert">{error}</AppText>
        {isSharedView && (
          <AppButton label="Open my own map" onPress={openOwnMap} />
        )}
        <AppButton
          label="Try again"
          look={isSharedView ? 'quiet' : 'main'}
          onPress={onRetry}
        />
      </Card>
    ) : null}
  </Gradient>
);

const styles = StyleSheet.create({card: {width: '85%', maxWidth: 400}});

export default StartUp;
