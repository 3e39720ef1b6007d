import {useRef} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import {useCamera} from '../../context/CameraContext';

/** The room between a tool's bars, and the controls in its two top corners. */
type Part = 'middle' | 'corner' | 'buttons';

const NOTHING: LayoutRectangle = {x: 0, y: 0, width: 0, height: 0};

/** Gives each part its `onLayout`, from which `camera.covered` is kept. */
export const useCoveredInsets = (): ((
  part: Part,
) => (event: LayoutChangeEvent) => void) => {
  const {covered} = useCamera();
  const window = useWindowDimensions();
  const parts = useRef({middle: NOTHING, corner: NOTHING, buttons: NOTHING});

  return part =>
    ({nativeEvent: {layout}}) => {
      parts.current[part] = layout;
      const {middle, corner, buttons} = parts.current;
      // Under another screen, a browser gives the map no size.
      if (middle.width > 0) {
        const areAcross = buttons.width > buttons.height;
        covered.set({
          top:
            middle.y + Math.max(corner.height, areAcross ? buttons.height : 0),
          left: middle.x,
          right:
            window.width -
            (middle.x + middle.width) +
            (areAcross ? 0 : buttons.width),
          bottom: window.height - (middle.y + middle.height),
        });
      }
    };
};
