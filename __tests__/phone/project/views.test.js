import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import DragPad from '../../../components/map/phone/DragPad';
import {kill, launch, press, restart} from '../app/phoneApp';
import {nativeViews} from '../app/phoneMap';
import {modules} from '../doubles/mapbox';
import {read} from './projectFiles';

const MAPBOX = 'node_modules/@rnmapbox/maps';

const isSolid = view =>
  view !== null &&
  (typeof view.type !== 'string'
    ? isSolid(view.parent)
    : StyleSheet.flatten(view.props.style)?.pointerEvents !== 'box-none' &&
      ('backgroundColor' in {...StyleSheet.flatten(view.props.style)} ||
        isSolid(view.parent)));

describe('in Measure on Android', () => {
  beforeEach(async () => {
    Platform.OS = 'android';
    await launch();
    if (screen.queryByRole('button', {name: 'Measure'})) {
      await press('Measure');
    }
  });
  afterEach(kill);

  test('telemetry is switched off once, however many maps are built', async () => {
    await restart();
    expect(modules.RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([
      [false],
    ]);
  });

  test('no button over the map lets a tap through to it', () => {
    const leaking = [
      /^Centre/,
      'Face north',
      'My location',
      'Exit Measure',
    ].filter(name => !isSolid(screen.getByRole('button', {name})));
    expect(leaking).toEqual([]);
  });

  test("the map library's native code knows each style property that it is sent", () => {
    const sent = new Set(
      nativeViews(/RNMBX\w+Layer/).flatMap(({reactStyle}) =>
        Object.keys(reactStyle),
      ),
    );
    expect(sent.size).toBeGreaterThan(25);
    for (const file of [
      'ios/RNMBX/RNMBXStyle.swift',
      'android/src/main/java/com/rnmapbox/rnmbx/components/styles/RNMBXStyleFactory.kt',
    ]) {
      const source = read(`${MAPBOX}/${file}`);
      expect([...sent].filter(name => !source.includes(`"${name}"`))).toEqual(
        [],
      );
    }
  });
});

test('a pad that goes while it is held calls its drag off', () => {
  const onLift = jest.fn();
  render(
    <GestureHandlerRootView>
      <DragPad
        name="pad"
        centre={[50, 50]}
        onTouch={() => {}}
        onLift={onLift}
      />
    </GestureHandlerRootView>,
  );
  act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag: getByGestureTestId('pad').handlerTag,
      oldState: State.UNDETERMINED,
      state: State.BEGAN,
    }),
  );
  screen.unmount();
  expect(onLift.mock.calls).toEqual([[false]]);
});
