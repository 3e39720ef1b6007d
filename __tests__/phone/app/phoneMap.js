import {get} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {modules} from '../doubles/mapbox';

const POINTS_PER_DEGREE = 100;
const CENTRE = [195, 422];
const TOUCHES_DOWN = 1;
const layout = {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}}};

export const nativeViews = pattern =>
  screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && pattern.test(type),
  ).map(({props}) => props);

export const fetchTile = (template, address) =>
  new Promise(resolve =>
    get(template.replace('{z}/{x}/{y}', address), {agent: false}, async reply =>
      resolve({status: reply.statusCode, bytes: await buffer(reply)}),
    ),
  );

/** The whole degrees at which the one large layer has points in a tile. */
export const placesInTile = async (z, x, y) => {
  const [template] = await waitFor(
    () =>
      nativeViews(/RNMBXVectorSource/).find(({id}) => !id.startsWith('atlas'))
        .tileUrlTemplates,
  );
  const {bytes} = await fetchTile(template, `${z}/${x}/${y}`);
  const layer = new VectorTile(new PbfReader(bytes)).layers.features;
  const places = Array.from({length: layer.length}, (_, at) =>
    layer.feature(at).toGeoJSON(x, y, z).geometry.coordinates.map(Math.round),
  );
  return [...new Set(places.map(String))].sort();
};

const gestureEvents = testID => {
  const {handlerTag} = getByGestureTestId(testID);
  return (name, event) =>
    act(async () =>
      DeviceEventEmitter.emit(`onGestureHandler${name}`, {
        handlerTag,
        ...event,
      }),
    );
};

/** Plays the native map: a flat world of 100 points to the degree, and its events. */
export const mountMap = async (testID = 'map') => {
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
      nativeViews(/RNMBXMapView/)
        .at(testID === 'map' ? 0 : -1)
        [handler]({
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
    /** Mapbox reports a tap only where no other follows at once. */
    tap: async (...positions) => {
      await act(async () =>
        positions
          .map(pointOf)
          .forEach(([x, y]) =>
            fireGestureHandler(getByGestureTestId('tap'), [{x, y}]),
          ),
      );
      if (positions.length === 1) {
        await press('onPress')(...positions);
      }
    },
    /** Puts a finger on the topmost pad at a position. Gives the ways to move and lift it. */
    touch: async (position, pads = /^handle-/) => {
      const [x, y] = pointOf(position);
      const {
        testID: padId,
        left,
        top,
      } = await waitFor(() => {
        const under = screen
          .getAllByTestId(pads)
          .map(({props}) => ({...props, ...StyleSheet.flatten(props.style)}))
          .filter(
            pad =>
              Math.max(
                Math.abs(pad.left + 22 - x),
                Math.abs(pad.top + 22 - y),
              ) <= 22,
          );
        expect(under).not.toEqual([]);
        return under.at(-1);
      });
      const emit = gestureEvents(padId);
      await map.setFingers(1);
      await emit('StateChange', {
        oldState: State.UNDETERMINED,
        state: State.BEGAN,
        x: x - left,
        y: y - top,
        absoluteX: x,
        absoluteY: y,
      });
      await emit('StateChange', {oldState: State.BEGAN, state: State.ACTIVE});
      return {
        moveTo: goal =>
          emit('Event', {
            state: State.ACTIVE,
            absoluteX: pointOf(goal)[0],
            absoluteY: pointOf(goal)[1],
          }),
        lift: (state = 'END') =>
          emit('StateChange', {oldState: State.ACTIVE, state: State[state]}),
      };
    },
    setFingers: numberOfTouches =>
      gestureEvents('tap')('Event', {eventType: TOUCHES_DOWN, numberOfTouches}),
    hold: press('onLongPress'),
    moveTo: async (position, isGestureActive = true) => {
      centre = position;
      await send('onCameraChanged', {
        properties: {center: centre, zoom: 6.1, heading: 0, pitch: 0},
        gestures: {isGestureActive},
      });
    },
    rest: () => change('MapIdle'),
    panTo: (...move) => map.moveTo(...move).then(map.rest),
    /** The features that an inline source draws in a role. */
    features: (sourceId, role) =>
      nativeViews(/RNMBXShapeSource/)
        .filter(({id, shape}) => shape && id.match(sourceId))
        .flatMap(({shape}) => JSON.parse(shape).features)
        .filter(({properties}) => properties.role === role),
    drawn: (sourceId, role) =>
      map.features(sourceId, role)[0]?.geometry.coordinates,
    /** In the order of their numbers. */
    vertices: () =>
      map
        .features('handles', 'vertex')
        .sort((a, b) => a.properties.label - b.properties.label)
        .map(({geometry}) => geometry.coordinates),
    lastCameraStop: () =>
      modules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1],
  };

  await waitFor(() =>
    fireEvent(
      screen.getByTestId(testID, {includeHiddenElements: true}),
      'layout',
      layout,
    ),
  );
  await change('DidFinishLoadingStyle');
  await map.panTo(centre, false);
  return map;
};
