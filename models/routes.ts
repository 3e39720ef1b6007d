import type {Portal} from './catalog';
import type {Plot} from './plot';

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
  [Route.Globe]: undefined;
  [Route.Layers]: undefined;
  [Route.AddData]: {tab: 'service' | 'tiles'} | undefined;
  [Route.CsvMapping]: undefined;
  [Route.Sublayers]: undefined;
  [Route.PlaceModel]: undefined;
  [Route.Catalog]: {catalogId: string};
  [Route.Portal]: {name: string; portal: Portal};
  [Route.Basemaps]: undefined;
  [Route.Search]: undefined;
  [Route.TypeCoordinates]: undefined;
  [Route.SaveMeasurement]: undefined;
  [Route.Table]: {layerId: string};
  [Route.Chart]: {layerId: string};
  [Route.Metadata]: {layerId: string};
  [Route.RenameLayer]: {layerId: string};
  [Route.Markers]: undefined;
  [Route.EditMarker]: {markerId: string};
  [Route.Export]: undefined;
  [Route.Plan]: {title: string; plots: Plot[]};
  [Route.Share]: undefined;
};

// Type-checks `useNavigation`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
