import {Text, type TextProps} from 'react-native';
import {colors, textSizes, textWeights, type Tone} from './theme';

interface Props extends TextProps {
  size?: 'caption' | 'small' | 'body' | 'title' | 'headline';
  weight?: keyof typeof textWeights;
  tone?: Tone;
  /** For controls over the map, where very large text would leave no map. */
  isCompact?: boolean;
}

const AppText = ({
  size = 'body',
  weight = 'regular',
  tone = 'slate',
  isCompact,
  style,
  ...rest
}: Props) => (
  <Text
    maxFontSizeMultiplier={isCompact ? 1.25 : undefined}
    {...rest}
    style={[textSizes[size], textWeights[weight], {color: colors[tone]}, style]}
  />
);

export default AppText;
