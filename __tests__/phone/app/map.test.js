import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PNG} from 'pngjs';
import App from '../../../App';
import {TOWNS, mbtilesFile, squareFile} from '../../support/testFiles';
import {modules} from '../doubles/mapbox';
import {setOnline, system} from '../doubles/system';
import {addFile, describeApp, launch, press, restart} from './phoneApp';
import {fetchTile, nativeViews} from './phoneMap';

const drawnFile = ({url}) =>
  JSON.parse(readFileSync(fileURLToPath(url), 'utf8'));

/** The fill colours from the bottom up, as the style's anchors order them. */
const fillsInOrder = () => {
  const anchors = JSON.parse(
    nativeViews(/RNMBXMapView/)[0].styleURL,
  ).layers.map(({id}) => id);
  return nativeViews(/RNMBXFillLayer/)
    .filter(({sourceLayerID}) => !sourceLayerID)
    .sort(
      (a, b) =>
        anchors.indexOf(a.belowLayerID) - anchors.indexOf(b.belowLayerID),
    )
    .map(layer =>
      nativeViews(/RNMBXShapeSource/).find(({id}) => id === layer.sourceID),
    )
    .map(source => drawnFile(source).features[0].properties.fill);
};

describeApp(os => {
  test('with no token the app explains, and builds no map', async () => {
    const token = jest.replaceProperty(
      require('../../../services/device/config'),
      'mapboxToken',
      '',
    );
    render(<App />);
    expect(await screen.findByText(/needs a Mapbox token/)).toBeVisible();
    expect(screen.queryByTestId('map')).toBeNull();
    expect(modules.RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    token.restore();
  });

  test('the mode toggle sets the projection', async () => {
    await launch();
    expect(nativeViews(/RNMBXMapView/)[0].projection).toBe('globe');
    await press('2D', 'radio');
    expect(nativeViews(/RNMBXMapView/)[0].projection).toBe('mercator');
  });

  test('the bundled basemap and an MBTiles file come from the loopback server', async () => {
    await launch();
    await addFile(mbtilesFile('survey', [[9, 8, 7]]));
    const [bundled, satellite, survey] = nativeViews(/RNMBXRasterSource/).map(
      source => source.tileUrlTemplates[0],
    );
    expect(satellite).toContain('mapbox.satellite');
    expect([bundled, survey]).toEqual(
      Array(2).fill(expect.stringMatching(/^http:\/\/127\.0\.0\.1:/)),
    );
    expect(
      (await fetchTile(bundled, '0/0/0')).bytes.toString('latin1'),
    ).toMatch(/^\xff\xd8/);
    expect([
      ...PNG.sync
        .read((await fetchTile(survey, '0/0/0')).bytes)
        .data.subarray(0, 3),
    ]).toEqual([9, 8, 7]);
    expect((await fetchTile(survey, '1/0/0')).status).toBe(404);
  });

  test('offline, the atlas is drawn under Mapbox, from the loopback server', async () => {
    await launch();
    await act(async () => setOnline(false));
    const [{tileUrlTemplates}] = nativeViews(/RNMBXVectorSource/);
    const {bytes} = await fetchTile(tileUrlTemplates[0], '8/134/87');
    expect(bytes.toString()).toContain('Heidelberg');
    expect(
      nativeViews(/RNMBXLineLayer/).find(
        ({sourceLayerID}) => sourceLayerID === 'roads',
      ).maxZoomLevel,
    ).toBe(12.3);
    await act(async () => setOnline(true));
  });

  test('an XYZ source has no tms prop, which iOS reads as true even when false', async () => {
    await launch();
    expect(nativeViews(/RNMBXRasterSource/).map(({tms}) => tms)).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('a reordered layer moves between anchors, and stays there after a restart', async () => {
    await launch();
    await addFile(squareFile('red', '#ff0000'));
    await addFile(squareFile('blue', '#0000ff'));
    expect(fillsInOrder()).toEqual(['#ff0000', '#0000ff']);
    fireEvent(
      screen.getByRole('button', {name: 'Drag red'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'raise'}},
    );
    expect(fillsInOrder()).toEqual(['#0000ff', '#ff0000']);
    await restart();
    expect(fillsInOrder()).toEqual(['#0000ff', '#ff0000']);
  });

  test('the camera goes to an import, and a tap shows the stored feature', async () => {
    const map = await launch();
    await addFile(TOWNS);
    expect(
      JSON.parse(map.lastCameraStop().centerCoordinate).geometry.coordinates,
    ).toEqual([11, expect.closeTo(51)]);
    await press('Back');
    // The native map gives ids as text.
    const data = {
      features: [
        {...drawnFile(nativeViews(/RNMBXShapeSource/)[0]).features[1], id: '2'},
      ],
    };
    const reply = {data: os === 'android' ? JSON.stringify(data) : data};
    modules.RNMBXMapViewModule.queryRenderedFeaturesInRect
      .mockResolvedValueOnce(reply)
      .mockResolvedValueOnce(reply);
    await map.tap([11, 51]);
    expect(await screen.findByText('Birch')).toBeOnTheScreen();
  });

  test('a long press drops a marker, whose position can be copied', async () => {
    const map = await launch();
    await map.hold([1.25, -0.5]);
    await press('Drop marker');
    await press('Tools');
    await press('Markers');
    await press('Copy Marker 1');
    expect(system.clipboard).toBe('-0.500000, 1.250000');
    expect(map.drawn('markers', 'marker')).toEqual([1.25, -0.5]);
    await press('Fly to Marker 1');
    expect(map.lastCameraStop().duration).toBe(0);
  });
});
