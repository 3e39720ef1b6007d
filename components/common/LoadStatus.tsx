import {ActivityIndicator, View} from 'react-native';
import type {Loaded} from '../../redux/hooks/useLoaded';
import AppButton from './AppButton';
import AppText from './AppText';
import {colors, layout} from './theme';

interface Props {
  of: Loaded<unknown>;
}

/** A spinner, or the error with a way to try again, or nothing. */
const LoadStatus = ({of: {isLoading, error, retry}}: Props) => {
  if (isLoading) {
    return <ActivityIndicator aria-label="Loading" color={colors.teal} />;
  }
  return error ? (
    <View style={layout.stack}>
      <AppText role="alert" tone="danger">
        {error}
      </AppText>
      <AppButton label="Try again" look="quiet" onPress={retry} />
    </View>
  ) : null;
};

export default LoadStatus;
