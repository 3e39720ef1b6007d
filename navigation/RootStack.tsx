import {
  DefaultTheme,
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import {colors} from '../components/common/theme';
import AddDataScreen from '../screens/AddDataScreen';
import BasemapsScreen from '../screens/BasemapsScreen';
import CatalogScreen from '../screens/CatalogScreen';
import ChartScreen from '../screens/ChartScreen';
import CsvMappingScreen from '../screens/CsvMappingScreen';
import EditMarkerScreen from '../screens/EditMarkerScreen';
import ExportScreen from '../screens/ExportScreen';
import GlobeScreen from '../screens/GlobeScreen';
import LayersScreen from '../screens/LayersScreen';
import MarkersScreen from '../screens/MarkersScreen';
import MetadataScreen from '../screens/MetadataScreen';
import PlaceModelScreen from '../screens/PlaceModelScreen';
import PlanScreen from '../screens/PlanScreen';
import PortalScreen from '../screens/PortalScreen';
import RenameLayerScreen from '../screens/RenameLayerScreen';
import SaveMeasurementScreen from '../screens/SaveMeasurementScreen';
import SearchScreen from '../screens/SearchScreen';
import ShareScreen from '../screens/ShareScreen';
import SublayersScreen from '../screens/SublayersScreen';
import TableScreen from '../screens/TableScreen';
import TypeCoordinatesScreen from '../screens/TypeCoordinatesScreen';
import {HEADINGS} from './headings';
import OpenedFiles from './OpenedFiles';
import {Route, type RouteParams} from '../models/routes';
import StackHeader from './StackHeader';

const Stack = createNativeStackNavigator<RouteParams>();

export const navigation = createNavigationContainerRef<RouteParams>();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

const header = ({route, navigation: {goBack}}: NativeStackHeaderProps) => (
  <StackHeader
    heading={HEADINGS[route.name as keyof typeof HEADINGS]}
    onBack={goBack}
  />
);

const RootStack = () => (
  <NavigationContainer
    ref={navigation}
    theme={theme}
    documentTitle={{enabled: false}}>
    <Stack.Navigator screenOptions={{header}}>
      <Stack.Screen
        name={Route.Globe}
        component={GlobeScreen}
        options={{headerShown: false}}
      />
      <Stack.Screen name={Route.Layers} component={LayersScreen} />
      <Stack.Screen name={Route.RenameLayer} component={RenameLayerScreen} />
      <Stack.Screen name={Route.AddData} component={AddDataScreen} />
      <Stack.Screen name={Route.CsvMapping} component={CsvMappingScreen} />
      <Stack.Screen name={Route.Sublayers} component={SublayersScreen} />
      <Stack.Screen name={Route.PlaceModel} component={PlaceModelScreen} />
      <Stack.Screen name={Route.Catalog} component={CatalogScreen} />
      <Stack.Screen name={Route.Portal} component={PortalScreen} />
      <Stack.Screen name={Route.Basemaps} component={BasemapsScreen} />
      <Stack.Screen name={Route.Search} component={SearchScreen} />
      <Stack.Screen
        name={Route.TypeCoordinates}
        component={TypeCoordinatesScreen}
      />
      <Stack.Screen
        name={Route.SaveMeasurement}
        component={SaveMeasurementScreen}
      />
      <Stack.Screen name={Route.Table} component={TableScreen} />
      <Stack.Screen name={Route.Chart} component={ChartScreen} />
      <Stack.Screen name={Route.Metadata} component={MetadataScreen} />
      <Stack.Screen name={Route.Markers} component={MarkersScreen} />
      <Stack.Screen name={Route.EditMarker} component={EditMarkerScreen} />
      <Stack.Screen name={Route.Export} component={ExportScreen} />
      <Stack.Screen name={Route.Plan} component={PlanScreen} />
      <Stack.Screen name={Route.Share} component={ShareScreen} />
    </Stack.Navigator>
    <OpenedFiles navigation={navigation} />
  </NavigationContainer>
);

export default RootStack;
