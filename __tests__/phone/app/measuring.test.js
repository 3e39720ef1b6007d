import {screen, waitFor} from '@testing-library/react-native';
import {sharedFiles} from '../doubles/documents';
import {NitroSQLite} from '../doubles/sqlite';
import {system} from '../doubles/system';
import {describeApp, launch, pause, press, restart} from './phoneApp';
import {mountMap} from './phoneMap';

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
    await press('Share as a plan or file');
    await press(/GeoJSON/);
    await pause();
    expect(JSON.parse(sharedFiles.at(-1).bytes).features[0].properties).toEqual(
      {name: 'Line 1', length_m: 111319.491},
    );

    await press('Menu for Line 1');
    await press('Share as a plan or file');
    await press(/PDF plan/);
    await mountMap('swipe-map');
    await screen.findByLabelText('Preview of the page');
    await press('Share');
    await waitFor(() => expect(sharedFiles.at(-1).name).toBe('Line 1.pdf'));
    for (const printed of [
      'data:image/png',
      '>0.000000, 1.000000<',
      '>365,221.43 ft<',
    ]) {
      expect(String(sharedFiles.at(-1).bytes)).toContain(printed);
    }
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
    expect(map.vertices()).toEqual([
      [0, 0],
      [0, 1],
    ]);
    await press('Undo');
    expectHeadline('111.3 km');
    expect(map.vertices()).toEqual([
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

  // Planimeter gives 15,454.7 and 18,545.9 km² on the sphere.
  test('a corner and a midpoint are dragged, with live figures, as one step each', async () => {
    const map = await measuring();
    await press('Area', 'radio');
    await map.tap([0, 0], [1, 0], [1, 1], [0, 1]);
    const corner = await map.touch([1.1, 1]);
    await corner.moveTo([1.1, 1.2]);
    await corner.moveTo([1.1, 1.5]);
    expectHeadline('15,455 km²');
    await corner.lift();
    const midpoint = await map.touch([0.5, 0]);
    await midpoint.moveTo([0.5, -0.5]);
    await midpoint.lift();
    const interrupted = await map.touch([0, 0]);
    await interrupted.moveTo([-1, 0]);
    await interrupted.lift('CANCELLED');
    const pinching = await map.touch([0, 0]);
    await map.setFingers(2);
    await pinching.moveTo([-1, 0]);
    await pinching.lift();
    expectHeadline('18,546 km²');
    await press('Undo');
    expectHeadline('15,455 km²');
    await press('Undo');
    expectHeadline('12,364 km²');
  });

  test('zooming with one finger leaves no vertex', async () => {
    const map = await measuring();
    await map.tap([0, 0], [1, 0]);
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    await map.tap([1, 1]);
    jest.useRealTimers();
    const finger = await map.touch([1, 1], /^zoom$/);
    await finger.moveTo([1, 0]);
    await finger.lift();
    expect(map.lastCameraStop().zoom).toBeCloseTo(7.1);
    expect(map.vertices()).toHaveLength(2);
    expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
  });
});
