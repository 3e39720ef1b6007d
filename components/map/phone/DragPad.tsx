import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {ScreenPoint} from '../../../models/geo';
import {TARGET} from '../../common/theme';

interface Props {
  name: string;
  centre: ScreenPoint;
  /** Comes as the finger lands, and is always followed by `onLift`. */
  onTouch(point: ScreenPoint): void;
  onDrag(right: number, down: number): void;
  onLift(wasDragged: boolean): void;
}

/** A finger that moves further is dragging, and no longer tapping. */
export const TAP_SLACK = 8;

/** An unseen patch over the map, on which a drag does not move it. */
const DragPad = ({name, centre, onTouch, onDrag, onLift}: Props) => {
  const [left, top] = centre.map(middle => middle - TARGET / 2);
  const pan = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TAP_SLACK)
    .onBegin(({x, y}) => onTouch([left + x, top + y]))
    .onUpdate(({translationX, translationY}) =>
      onDrag(translationX, translationY),
    )
    .onFinalize((_event, wasDragged) => onLift(wasDragged));
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        testID={name}
        style={[styles.pad, {left, top}]}
      />
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  pad: {position: 'absolute', width: TARGET, height: TARGET},
});

export default DragPad;
