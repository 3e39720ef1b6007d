import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from '../../utils/numbers';
import Icon from '../common/Icon';
import {TARGET, colors, layout} from '../common/theme';

interface Props {
  share: number;
  onDrag(share: number): void;
  onDrop(share: number): void;
}

const NUDGES = [{name: 'increment'}, {name: 'decrement'}];

const withinReach = (share: number): number => clamp(share, 0.06, 0.94);

const Divider = ({share, onDrag, onDrop}: Props) => {
  const {width} = useWindowDimensions();
  const settle = (wanted: number) => {
    onDrag(withinReach(wanted));
    onDrop(withinReach(wanted));
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({absoluteX}) => onDrag(withinReach(absoluteX / width)))
    .onEnd(({absoluteX}) => settle(absoluteX / width));
  return (
    <View
      style={[
        layout.centred,
        layout.passThrough,
        styles.column,
        {left: share * width - TARGET / 2},
      ]}>
      <View
        style={[layout.untouchable, layout.raised, styles.column, styles.line]}
      />
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label="Divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(share * 100)}
          accessibilityActions={NUDGES}
          onAccessibilityAction={event =>
            settle(
              share +
                (event.nativeEvent.actionName === 'increment' ? 0.1 : -0.1),
            )
          }
          style={[layout.target, layout.centred, layout.raised, styles.knob]}>
          <Icon name="slide" tone="deepBlue" />
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {position: 'absolute', top: 0, bottom: 0, width: TARGET},
  line: {width: 3, backgroundColor: colors.white},
  knob: {borderRadius: TARGET, backgroundColor: colors.white},
});

export default Divider;
