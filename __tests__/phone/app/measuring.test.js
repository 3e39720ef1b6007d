import {act, screen} from '@testing-library/react-native';
import {sharedFiles} from '../doubles/documents';
import {sendFix} from '../doubles/location';
import {NitroSQLite} from '../doubles/sqlite';
import {system} from '../doubles/system';
import {describeApp, launch, pause, press, restart} from './phoneApp';

const expectHeadline = text =>
  expect(screen.getByTestId('headline')).toHaveTextContent(text);

const measuring = async () => {
  const map = await launch();
  await press('Measure');
  return map;
};

// One degree is 111,319.49 m along the equator and 110,574.39 m up from it.
describeApp(() => {
  test('a measured line is saved as a layer, and is there after a restart', async () => {
    await (await measuring()).tap([0, 0], [1, 0]);
    expectHeadline('111.3 km');
    await press('Copy result');
    expect(system.clipboard).toBe('Length 111.3 km');
    await press(/^Metric/);
    await press('Save');
    await press('Save layer');
    await press('Exit Measure');

    const line = (await restart()).drawn(/./, 'line');
    expect([line[0], line.at(-1)]).toEqual([
      [0, 0],
      [1, 0],
    ]);
    await press('Layers');
    expect(screen.getByTestId('layer')).toHaveTextContent(/Line 1.*69\.17 mi/);
    await press('Menu for Line 1');
    await press('Share as a file');
    await press(/GeoJSON/);
    await pause();
    expect(JSON.parse(sharedFiles.at(-1).bytes).features[0].properties).toEqual(
      {name: 'Line 1', length_m: 111319.491},
    );
  });

  test('a vertex is placed and moved under the crosshair, and one undo takes the move back', async () => {
    const map = await measuring();
    await press('Add at the crosshair');
    await map.panTo([1, 0]);
    await press('Add at the crosshair');
    await map.tap([1, 0]);
    await press('Move point');
    await map.panTo([0.5, 0.5]);
    await map.panTo([0, 1]);
    await press('Place at the crosshair');
    expectHeadline('110.6 km');
    expect(map.drawn('draft', 'vertices')).toEqual([
      [0, 0],
      [0, 1],
    ]);
    await press('Undo');
    expectHeadline('111.3 km');
    expect(map.drawn('draft', 'vertices')).toEqual([
      [0, 0],
      [1, 0],
    ]);
  });

  test('the draft and its history outlive the app', async () => {
    await (await measuring()).tap([0, 0], [1, 0], [1, 1], [0, 1]);
    await press('Area', 'radio');
    await press('Clear');
    await restart();
    await press('Undo');
    expectHeadline('12,364 km²');
  });

  test('panning under the crosshair renders only the live figures and writes nothing', async () => {
    const map = await measuring();
    await map.tap([0, 0], [1, 0]);
    await pause();
    const writes = jest.spyOn(NitroSQLite, 'executeBatchAsync');
    // Every button, card and row of the screen draws an icon or asks what is missing.
    const renders = [
      jest.spyOn(require('../../../services/measure/summary'), 'whatIsMissing'),
      jest.spyOn(require('../../../components/common/Icon'), 'default'),
    ];
    for (const lat of [0.25, 0.5, 1]) {
      await map.panTo([1, lat]);
    }
    await pause();
    expect(screen.getByTestId('aim')).toHaveTextContent(
      '+110.6 km at 0.0° · Total 221.9 km',
    );
    expect(map.drawn('band', 'band').at(-1)).toEqual([1, 1]);
    for (const spy of [writes, ...renders]) {
      expect(spy).not.toHaveBeenCalled();
      spy.mockRestore();
    }
  });

  test('a vertex is added at the GPS position, with its accuracy', async () => {
    const map = await measuring();
    await press('Add at my GPS position');
    await act(async () =>
      sendFix({longitude: 0.5, latitude: 0.25, accuracy: 3.2}),
    );
    expect(map.drawn('draft', 'vertices')).toEqual([[0.5, 0.25]]);
    expect(screen.getByText('±4 m')).toBeVisible();
  });
});
