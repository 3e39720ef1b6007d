import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {ScreenPoint} from '../../../models/geo';
import {TARGET} from '../../common/theme';

interface Props {
  name: string;
  centre: ScreenPoint;
  /** Comes as the finger lands, and is always followed by `onLift`. */
  onTouch(point: ScreenPoint): void;
  /** From where the finger landed. */
  onDrag(right: number, down: number): void;
  onLift(wasDragged: boolean): void;
}

/** A finger that moves further is dragging, and no longer tapping. */
export const TAP_SLACK = 8;

/** An unseen patch over the map, on which a drag does not move it. */
const DragPad = ({name, centre, ...listeners}: Props) => {
  const [left, top] = centre.map(middle => middle - TARGET / 2);
  const latest = useRef(listeners);
  latest.current = listeners;
  // The library's own translation leaves out the way gone before the drag began.
  const landed = useRef<ScreenPoint>(null);

  // The library says no more of a gesture once its view has gone.
  useEffect(
    () => () => {
      if (landed.current) {
        latest.current.onLift(false);
      }
    },
    [],
  );

  // Each render of a detector is a native call, and a drag renders every pad.
  return useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId(name)
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(TAP_SLACK)
      .onBegin(({x, y, absoluteX, absoluteY}) => {
        landed.current = [absoluteX, absoluteY];
        latest.current.onTouch([left + x, top + y]);
      })
      .onUpdate(({absoluteX, absoluteY}) => {
        const [x, y] = landed.current ?? [absoluteX, absoluteY];
        latest.current.onDrag(absoluteX - x, absoluteY - y);
      })
      .onFinalize((_event, wasDragged) => {
        landed.current = null;
        latest.current.onLift(wasDragged);
      });
    return (
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          testID={name}
          style={[styles.pad, {left, top}]}
        />
      </GestureDetector>
    );
  }, [name, left, top]);
};

const styles = StyleSheet.create({
  pad: {position: 'absolute', width: TARGET, height: TARGET},
});

export default DragPad;
