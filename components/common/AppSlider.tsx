import Slider, {type SliderProps} from '@react-native-community/slider';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {TARGET, colors} from './theme';

interface Props extends Pick<
  SliderProps,
  'value' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
  maximumValue: number;
  step: number;
}

/** The library builds a list of every stop on each render. */
const MOST_STOPS = 10_000;

const AppSlider = ({
  label,
  value,
  maximumValue,
  step,
  onValueChange,
  onSlidingComplete,
}: Props) => {
  const isHeld = useRef(false);
  const complete = (chosen: number) => {
    isHeld.current = false;
    onSlidingComplete?.(chosen);
  };
  const change = (chosen: number) => {
    onValueChange?.(chosen);
    // A screen reader changes the value with no touch to end.
    if (!isHeld.current) {
      complete(chosen);
    }
  };
  return (
    <Slider
      // Only React Native's own components translate aria-label.
      accessibilityLabel={label}
      value={value}
      maximumValue={maximumValue}
      step={step * Math.max(1, Math.ceil(maximumValue / step / MOST_STOPS))}
      onSlidingStart={() => (isHeld.current = true)}
      onValueChange={change}
      onSlidingComplete={complete}
      tapToSeek
      minimumTrackTintColor={colors.teal}
      maximumTrackTintColor={colors.grey}
      thumbTintColor={colors.teal}
      style={styles.slider}
    />
  );
};

const styles = StyleSheet.create({slider: {flex: 1, height: TARGET}});

export default AppSlider;
