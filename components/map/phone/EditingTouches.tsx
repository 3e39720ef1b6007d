import {useCallback, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {ScreenPoint} from '../../../models/geo';
import {layout} from '../../common/theme';
import type {MapEditing} from '../mapCanvasProps';
import {TAP_SLACK} from './DragPad';
import HandlePads from './HandlePads';
import ZoomPad from './ZoomPad';

interface Props {
  editing?: MapEditing;
  /** The map. */
  children: ReactNode;
}

/** Takes the draft's taps and drags. Mapbox on Android would lose both of two quick taps. */
const EditingTouches = ({editing, children}: Props) => {
  const [tapped, setTapped] = useState<ScreenPoint | null>(null);
  const forgetTap = useCallback(() => setTapped(null), []);
  const fingers = useRef(1);
  const tap = Gesture.Tap()
    .withTestId('tap')
    .runOnJS(true)
    .enabled(editing !== undefined)
    .maxDistance(TAP_SLACK)
    .onTouchesDown(({numberOfTouches}) => {
      fingers.current = numberOfTouches;
    })
    .onEnd(({x, y}, isTap) => {
      if (isTap && fingers.current === 1) {
        editing?.onTap([x, y]);
        setTapped([x, y]);
      }
    });
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={layout.cover}>
        {children}
        {editing && <HandlePads {...editing} fingers={fingers} />}
        {editing && tapped && (
          <ZoomPad
            centre={tapped}
            onZoomStart={editing.onTapWithdrawn}
            onDone={forgetTap}
          />
        )}
      </View>
    </GestureDetector>
  );
};

export default EditingTouches;
