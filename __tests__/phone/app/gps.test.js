import {act, screen} from '@testing-library/react-native';
import colors from '../../../assets/colors/colors.json';
import {hasRealWalks, realLoop} from '../../support/walks';
import {device, sendFix} from '../doubles/location';
import {setAppState, system} from '../doubles/system';
import {describeApp, launch, pause, press, restart} from './phoneApp';

const GPS = 'Add at my GPS position';
const fix = (longitude, latitude, accuracy, ageS = 0) =>
  act(async () =>
    sendFix({longitude, latitude, accuracy}, Date.now() - 1000 * ageS),
  );
const task = () => screen.queryByTestId('task');
const status = () => screen.getByTestId('aim');

describeApp(() => {
  test('GPS waits for a fix that is fresh and good, and can be cancelled', async () => {
    const map = await launch();
    const dotColor = () => map.features('position', 'fix')[0].properties.color;
    await press('Measure');
    await press(GPS);
    await fix(-1, 0, 4, 3600);
    expect(task()).toHaveTextContent(/^Waiting for GPS/);
    expect(dotColor()).toBe(colors.muted);
    await fix(0, 0, 3.2);
    expect(screen.getByText('Point at your position, ±4 m')).toBeVisible();
    expect(dotColor()).toBe(colors.position);
    await map.panTo([0, 0.001], false);
    expect(status()).toHaveTextContent('1 point');
    expect(screen.getByRole('button', {name: GPS})).toHaveTextContent('GPS');

    await fix(0.5, 0, 4, 9.95);
    await pause(60);
    expect(dotColor()).toBe(colors.muted);
    await press(GPS);
    await fix(1, 0, 500);
    expect(task()).toHaveTextContent(/better GPS.*±500 m/);
    await press('Use it at ±500 m');
    expect(status()).toHaveTextContent('2 points · 1 poor GPS point');

    await map.tap([1, 0]);
    await press('Move point');
    await press(GPS);
    await press('Cancel');
    // GeodSolve: the point is 43 m from here, at 45°.
    await fix(1 - 0.00027314, -0.00027498, 4);
    expect(map.vertices()).toEqual([
      [0, 0],
      [1, 0],
    ]);
    await map.tap([1, 0]);
    expect(task()).toHaveTextContent(
      'Point 2, ±500 m0.000000, 1.00000043 m NE of you',
    );
    await press('My location');
    expect(map.vertices()).toHaveLength(2);
  });

  (hasRealWalks ? test : test.skip)(
    'a real walk outlives a pause, the background and a kill (needs ../shared/walks)',
    async () => {
      const {fixes, referenceAreaM2} = realLoop('loop-7.csv');
      const start = Date.now() + 60_000;
      const walk = (from, to) =>
        act(async () =>
          fixes
            .slice(from, to)
            .forEach(({coords, afterMs}) => sendFix(coords, start + afterMs)),
        );
      await launch();
      await press('Measure');
      await press('Area', 'radio');
      await press('Walk');
      await press('Start');
      await walk(0, 50);
      expect(status()).toHaveTextContent('Recording');
      expect(task()).toHaveTextContent(
        /^GPS ±\d+ mThe start is \d+ m [NESW]+ of you$/,
      );
      expect(system.keptAwake).toBe(true);
      await press('Pause');
      await press('Resume');
      await walk(50, 90);
      await act(async () => setAppState('background'));
      expect(device.locating).toBe(false);
      await act(async () => setAppState('active'));
      await walk(92, 130);
      expect(status()).toHaveTextContent(/1 gap in GPS, joined straight/);

      const map = await restart();
      await pause();
      await walk(130);
      await press('Finish');
      expect(system.keptAwake).toBe(false);
      expect(map.features('draft', 'gap')).toHaveLength(2);
      await press('Copy result');
      const [, area] = /^Area ([\d,]+) m² ± [\d,]+,/.exec(system.clipboard);
      expect(
        Math.abs(area.replace(',', '') / referenceAreaM2 - 1),
      ).toBeLessThan(0.04);
      expect(map.drawn('draft', 'line').length).toBeLessThan(30);
      await press('Undo');
      expect(map.drawn('draft', 'line').length).toBeGreaterThan(50);
      await press('Undo');
      expect(screen.getByText('Tap the map to start')).toBeVisible();
    },
  );
});
