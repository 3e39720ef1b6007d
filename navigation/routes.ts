import type {Portal} from '../models/catalog';
import type {Plot} from '../models/plot';

export enum Route {
  Globe = 'Globe',
  Layers = 'Layers',
  AddData = 'AddData',
  CsvMapping = 'CsvMapping',
  Sublayers = 'Sublayers',
  PlaceModel = 'PlaceModel',
  Catalog = 'Catalog',
  Portal = 'Portal',
  Basemaps = 'Basemaps',
  Search = 'Search',
  TypeCoordinates = 'TypeCoordinates',
  SaveMeasurement = 'SaveMeasurement',
  Table = 'Table',
  Chart = 'Chart',
  Metadata = 'Metadata',
  RenameLayer = 'RenameLayer',
  Markers = 'Markers',
  EditMarker = 'EditMarker',
  Export = 'Export',
  Plan = 'Plan',
  Share = 'Share',
}

export type RouteParams = {
  Globe: undefined;
  Layers: undefined;
  AddData: {tab: 'service' | 'tiles'} | undefined;
  CsvMapping: undefined;
  Sublayers: undefined;
  PlaceModel: undefined;
  Catalog: {catalogId: string};
  Portal: {name: string; portal: Portal};
  Basemaps: undefined;
  Search: undefined;
  TypeCoordinates: undefined;
  SaveMeasurement: undefined;
  Table: {layerId: string};
  Chart: {layerId: string};
  Metadata: {layerId: string};
  RenameLayer: {layerId: string};
  Markers: undefined;
  EditMarker: {markerId: string};
  Export: undefined;
  Plan: {title: string; plots: Plot[]};
  Share: undefined;
};

// Type-checks `useNavigation` in the layers below, which may not import from here.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
