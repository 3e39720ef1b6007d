import type {ViewProps} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {colors} from './theme';

const Gradient = (props: ViewProps) => (
  <LinearGradient colors={[colors.teal, colors.deepBlue]} {...props} />
);

export default Gradient;
