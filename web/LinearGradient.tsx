import {View, type ViewProps, type ViewStyle} from 'react-native';

interface Props extends ViewProps {
  colors: string[];
}

/** Stands in for react-native-linear-gradient, which has no browser side. */
export const LinearGradient = ({colors, style, children}: Props) => (
  <View
    style={[
      style,
      {backgroundImage: `linear-gradient(${colors})`} as ViewStyle,
    ]}>
    {children}
  </View>
);

export default LinearGradient;
