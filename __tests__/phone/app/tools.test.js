import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {SHIFTS, squareFile} from '../../support/testFiles';
import {savedFiles} from '../doubles/documents';
import {
  device,
  modules as location,
  sendFix,
  sendRotation,
} from '../doubles/location';
import {setAppState, system, viewCommand} from '../doubles/system';
import {addFile, describeApp, launch, pause, press, restart} from './phoneApp';
import {nativeViews} from './phoneMap';

const inState = async state => {
  await act(async () => setAppState(state));
  await pause();
};

describeApp(os => {
  beforeEach(() => Object.assign(device, {permissions: {}, answer: 'granted'}));

  test('blocked location is explained, links to the settings and is checked again on return', async () => {
    device.answer = 'blocked';
    await launch();
    await press('My location');
    await press('Open settings');
    expect(location.RNPermissions.openSettings).toHaveBeenCalled();
    await inState('background');
    Object.keys(device.permissions).forEach(
      name => (device.permissions[name] = 'granted'),
    );
    await inState('active');
    expect(device.locating).toBe(true);
  });

  test('the sensor view steers the camera, and rests in the background and after exit', async () => {
    const running = () => [
      device.sensing,
      system.keptAwake,
      nativeViews(/VisionCamera/).length > 0,
    ];
    const map = await launch();
    await press('Sensor view');
    await press('Camera', 'switch');
    await pause();
    await act(async () => {
      sendFix({longitude: 2, latitude: 48});
      // Tipped up by 60° about the phone's own x axis.
      sendRotation({qx: 0.5, qy: 0, qz: 0, qw: Math.sqrt(0.75)});
    });
    expect(map.lastCameraStop().pitch).toBeCloseTo(60);
    expect(
      JSON.parse(map.lastCameraStop().centerCoordinate).geometry.coordinates,
    ).toEqual([2, 48]);
    expect(running()).toEqual([true, true, true]);
    await inState('background');
    expect([...running(), device.locating]).toEqual([
      false,
      false,
      false,
      false,
    ]);
    await inState('active');
    expect(running()).toEqual([true, true, true]);
    await press('Exit Sensor view');
    expect([...running(), device.locating]).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });

  test('the sensor view says why it has no position, and gives the view back', async () => {
    const centreOf = stop =>
      JSON.parse(stop.centerCoordinate).geometry.coordinates;
    const lookAround = async () => {
      await act(async () => sendFix({longitude: 2, latitude: 48}));
      await map.panTo([2, 48]);
    };
    const map = await launch();
    await map.panTo([30, 10]);
    await press('Sensor view');
    await inState('background');
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    await act(async () => setAppState('active'));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    jest.useRealTimers();
    expect(screen.getByText(/getting no position/)).toBeOnTheScreen();
    expect(screen.queryByText('Waiting')).toBeNull();
    await lookAround();
    expect(screen.queryByText(/getting no position/)).toBeNull();

    await press('Exit Sensor view');
    expect(centreOf(map.lastCameraStop())).toEqual([30, 10]);
    expect(map.lastCameraStop()).toMatchObject({
      pitch: 0,
      zoom: expect.closeTo(6.1),
    });

    await press('Sensor view');
    await lookAround();
    await inState('background');
    await restart();
    await inState('active');
    expect(centreOf(nativeViews(/RNMBXCamera/)[0].defaultStop)).toEqual([
      30, 10,
    ]);
  });

  test('a swipe adds a second map that can be clipped', async () => {
    await launch();
    await addFile(squareFile('red', '#ff0000'));
    await press('Menu for red');
    await press('Set as swipe layer');
    const second = await screen.findByTestId('swipe-map', {
      includeHiddenElements: true,
    });
    await act(async () =>
      second.props.onLayout({nativeEvent: {layout: {width: 390, height: 844}}}),
    );
    expect(
      nativeViews(/RNMBXMapView/).map(({surfaceView}) => surfaceView),
    ).toEqual([true, false]);
    expect(nativeViews(/RNMBXShapeSource/).filter(({url}) => url)).toHaveLength(
      1,
    );
  });

  test.each([
    ['PNG', /^\x89PNG/],
    ['PDF', /^%PDF/],
  ])('the map is exported as %s', async (format, signature) => {
    const map = await launch();
    await map.moveTo([1, 1]);
    await press('Tools');
    await press('Export');
    await screen.findByText('Waiting for the map');
    await map.rest();
    fireEvent.changeText(await screen.findByLabelText('Title'), `Plot ${os}`);
    await press(format, 'radio');
    await press('Save');
    await waitFor(() =>
      expect(savedFiles.at(-1).name).toBe(`Plot ${os}.${format.toLowerCase()}`),
    );
    expect(savedFiles.at(-1).bytes.toString('latin1')).toMatch(signature);
  });

  test('3D content loads from loopback in a WebView, which is gone in 2D', async () => {
    await launch();
    expect(nativeViews(/RNCWebView/)).toEqual([]);
    await addFile(SHIFTS);
    await press('Back');
    const [page] = nativeViews(/RNCWebView/);
    expect(page.accessibilityLabel).toBe('3D content');
    const [, origin] =
      /^(http:\/\/127\.0\.0\.1:.*)\/assets\/scene3d\/index\.html$/.exec(
        page.newSource.uri,
      );
    await act(async () =>
      page.onMessage({nativeEvent: {data: '{"type":"ready"}'}}),
    );
    const commands = viewCommand.mock.calls
      .filter(call => call[1] === 'postMessage')
      .map(call => JSON.parse(call[2][0]));
    const [{id}] = commands.findLast(({type}) => type === 'show').items;
    expect(commands).toEqual(
      expect.arrayContaining([
        {type: 'time', moments: {[id]: Date.parse('2024-05-01')}},
        {
          type: 'show',
          files: {root: `${origin}/files/`},
          items: [expect.objectContaining({type: 'czml'})],
        },
      ]),
    );
    await press('2D', 'radio');
    expect(nativeViews(/RNCWebView/)).toEqual([]);
  });
});
