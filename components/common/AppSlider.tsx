import Slider, {type SliderProps} from '@react-native-community/slider';
import {StyleSheet} from 'react-native';
import {TARGET, colors} from './theme';

interface Props extends Pick<
  SliderProps,
  'value' | 'maximumValue' | 'step' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
}

const AppSlider = ({label, ...slider}: Props) => (
  <Slider
    aria-label={label}
    tapToSeek
    minimumTrackTintColor={colors.teal}
    maximumTrackTintColor={colors.grey}
    thumbTintColor={colors.teal}
    style={styles.slider}
    {...slider}
  />
);

const styles = StyleSheet.create({slider: {flex: 1, height: TARGET}});

export default AppSlider;
