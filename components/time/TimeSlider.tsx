import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TimeSpan, TimeStep} from '../../models/time';
import {changeLayers} from '../../redux/actions/layers';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {momentChosen} from '../../redux/slices/mapSlice';
import {
  FINEST_FIRST,
  TIME_STEPS,
  formatMoment,
  stepCount,
  stepNumber,
} from '../../services/time/steps';
import AppSlider from '../common/AppSlider';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Segmented from '../common/Segmented';
import {layout} from '../common/theme';

interface Props {
  layerId: string;
  moment: number;
  range: TimeSpan;
  step: TimeStep;
}

const FRAME_MS = 700;
const STEP_OPTIONS = FINEST_FIRST.map(value => ({
  value,
  label: TIME_STEPS[value].label,
}));

const TimeSlider = ({layerId, moment, range, step}: Props) => {
  const dispatch = useAppDispatch();
  const [isPlaying, setIsPlaying] = useState(false);
  const first = stepNumber(range[0], step);
  const count = stepCount(range, step);
  const position = stepNumber(moment, step) - first;
  const goTo = (target: number) =>
    dispatch(
      momentChosen({
        layerId,
        moment: Math.max(range[0], TIME_STEPS[step].startOf(first + target)),
      }),
    );

  const advance = useEffectEvent(() => goTo((position + 1) % count));
  useEffect(() => {
    if (isPlaying) {
      const timer = setInterval(() => advance(), FRAME_MS);
      return () => clearInterval(timer);
    }
  }, [isPlaying]);

  return (
    <Card style={styles.card}>
      <AppText testID="moment" weight="bold" tone="navy" isCompact>
        {formatMoment(moment, step)}
      </AppText>
      <AppText size="caption" tone="muted" isCompact>
        {formatMoment(range[0], step)} to {formatMoment(range[1], step)}
      </AppText>
      <View style={layout.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          tone="deepBlue"
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <AppSlider
          label="Time"
          value={position}
          maximumValue={count - 1}
          step={1}
          onValueChange={goTo}
        />
      </View>
      <Segmented
        label="Step"
        options={STEP_OPTIONS}
        value={step}
        onChange={chosen =>
          dispatch(changeLayers({id: layerId, timing: {range, step: chosen}}))
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 2, padding: 12}});

export default TimeSlider;
