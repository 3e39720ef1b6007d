import BottomSheet from '@gorhom/bottom-sheet';
import Slider from '@react-native-community/slider';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configureStore} from '@reduxjs/toolkit';
import {Camera, LineLayer, MapView, ShapeSource} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Ruler from 'lucide-static/icons/ruler.svg';
import {createRef} from 'react';
import {Text} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PieChart} from 'react-native-gifted-charts';
import LinearGradient from 'react-native-linear-gradient';
import {Modalize} from 'react-native-modalize';
import {WebView} from 'react-native-webview';
import {Provider} from 'react-redux';
import {modules} from '../doubles/mapbox';
import {viewCommand} from '../doubles/system';

const nativeView = name => screen.UNSAFE_getByType(name);

test("Mapbox's own components run over the native doubles", async () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [1, 0],
    ],
  };
  const [map, camera, onPress] = [createRef(), createRef(), jest.fn()];
  render(
    <MapView ref={map} testID="map" onPress={onPress}>
      <Camera ref={camera} />
      <ShapeSource id="path" shape={line}>
        <LineLayer id="stroke" />
      </ShapeSource>
    </MapView>,
  );
  // The native map mounts only after a layout.
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  expect(JSON.parse(nativeView('RNMBXShapeSource').props.shape)).toEqual(line);
  expect(nativeView('RNMBXLineLayer').props.sourceID).toBe('path');

  const tap = {type: 'Feature', geometry: {type: 'Point', coordinates: [3, 4]}};
  nativeView('RNMBXMapView').props.onPress({
    nativeEvent: {payload: JSON.stringify(tap)},
  });
  expect(onPress).toHaveBeenCalledWith(tap);

  camera.current.setCamera({zoomLevel: 7});
  expect(modules.RNMBXCameraModule.updateCameraStop).toHaveBeenCalledWith(
    expect.any(Number),
    expect.objectContaining({zoom: 7}),
  );
  modules.RNMBXMapViewModule.getCoordinateFromView.mockResolvedValueOnce({
    coordinateFromView: [5, 6],
  });
  expect(await map.current.getCoordinateFromView([10, 20])).toEqual([5, 6]);
  expect(await map.current.takeSnap(false)).toMatch(/^data:image\/png/);
});

test('the other view libraries render together', async () => {
  const Stack = createNativeStackNavigator();
  const [sheet, page] = [createRef(), createRef()];
  const Home = () => (
    <LinearGradient colors={['teal', 'navy']}>
      <Ruler />
      <Slider />
      <PieChart data={[{value: 1}]} />
      <WebView ref={page} source={{html: ''}} />
      <DraggableFlatList
        data={['Row']}
        keyExtractor={String}
        renderItem={({item}) => <Text>{item}</Text>}
      />
      <BottomSheet>
        <Text>Figures</Text>
      </BottomSheet>
      <Modalize ref={sheet}>
        <Text>Message</Text>
      </Modalize>
    </LinearGradient>
  );
  render(
    <Provider store={configureStore({reducer: () => null})}>
      <GestureHandlerRootView>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={Home} />
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    </Provider>,
  );
  await act(async () => sheet.current.open());
  expect(screen.getAllByText(/Row|Figures|Message/)).toHaveLength(3);
  page.current.postMessage('hello');
  expect(viewCommand.mock.lastCall.slice(1)).toEqual([
    'postMessage',
    ['hello'],
  ]);
});
