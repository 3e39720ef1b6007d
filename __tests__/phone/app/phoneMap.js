import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {modules} from '../doubles/mapbox';

const POINTS_PER_DEGREE = 100;
const CENTRE = [195, 422];
const layout = {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}}};

export const nativeViews = pattern =>
  screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && pattern.test(type),
  ).map(({props}) => props);

/** Plays the native map: a flat world of 100 points to the degree, and its events. */
export const mountMap = async () => {
  let centre = [0, 0];
  const pointOf = ([lon, lat]) => [
    CENTRE[0] + (lon - centre[0]) * POINTS_PER_DEGREE,
    CENTRE[1] - (lat - centre[1]) * POINTS_PER_DEGREE,
  ];
  const native = modules.RNMBXMapViewModule;
  native.getPointInView.mockImplementation(async (_view, position) => ({
    pointInView: pointOf(position),
  }));
  native.getCoordinateFromView.mockImplementation(async (_view, [x, y]) => ({
    coordinateFromView: [
      centre[0] + (x - CENTRE[0]) / POINTS_PER_DEGREE,
      centre[1] - (y - CENTRE[1]) / POINTS_PER_DEGREE,
    ],
  }));

  const send = (handler, payload, type) =>
    act(async () =>
      nativeViews(/RNMBXMapView/)[0][handler]({
        nativeEvent: {type, payload: JSON.stringify(payload)},
      }),
    );
  const change = name =>
    send('onMapChange', {}, modules.RNMBXModule.EventTypes[name]);
  const press =
    handler =>
    async (...positions) => {
      for (const coordinates of positions) {
        const [screenPointX, screenPointY] = pointOf(coordinates);
        await send(handler, {
          geometry: {type: 'Point', coordinates},
          properties: {screenPointX, screenPointY},
        });
      }
    };
  const map = {
    tap: press('onPress'),
    hold: press('onLongPress'),
    panTo: async position => {
      centre = position;
      await send('onCameraChanged', {
        properties: {center: centre, zoom: 6.1, heading: 0, pitch: 0},
      });
      await change('MapIdle');
    },
    /** The geometry that an inline source draws in a role. */
    drawn: (sourceId, role) =>
      nativeViews(/RNMBXShapeSource/)
        .filter(({id, shape}) => shape && id.match(sourceId))
        .flatMap(({shape}) => JSON.parse(shape).features)
        .find(({properties}) => properties.role === role)?.geometry.coordinates,
    lastCameraStop: () =>
      modules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1],
  };

  await waitFor(() => fireEvent(screen.getByTestId('map'), 'layout', layout));
  await change('DidFinishLoadingStyle');
  await map.panTo(centre);
  return map;
};
