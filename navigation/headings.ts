import type {IconName} from '../assets/svgs';
import {Route} from '../models/routes';

export type Heading = [icon: IconName, title: string, description: string];

export const HEADINGS: Record<Exclude<Route, Route.Globe>, Heading> = {
  [Route.Layers]: ['layers', 'Layers', 'The top of the list draws on top'],
  [Route.AddData]: ['addData', 'Add data', 'Your files, services and catalogs'],
  [Route.CsvMapping]: ['table', 'CSV mapping', 'Say where each row belongs'],
  [Route.Sublayers]: [
    'link',
    'Sublayers',
    'Tick what to add from this service',
  ],
  [Route.PlaceModel]: ['model', 'Place model', 'Say where the model stands'],
  [Route.Catalog]: ['catalog', 'Catalog', 'Browse it, and add what you need'],
  [Route.Portal]: ['search', 'Open data', 'Search the datasets of a portal'],
  [Route.Basemaps]: ['basemaps', 'Basemaps', 'The map under your layers'],
  [Route.Search]: ['search', 'Search', 'Find a place, or type coordinates'],
  [Route.TypeCoordinates]: [
    'keyboard',
    'Type coordinates',
    'Add points to the measurement',
  ],
  [Route.SaveMeasurement]: [
    'save',
    'Save as a layer',
    'Keep this measurement on the map',
  ],
  [Route.Table]: ['table', 'Table', 'Tap a column to sort by it'],
  [Route.Chart]: ['chart', 'Chart', 'One field at a glance'],
  [Route.Metadata]: ['info', 'Metadata', 'What this layer is and holds'],
  [Route.RenameLayer]: ['edit', 'Rename layer', 'Give it a name of your own'],
  [Route.Markers]: ['pin', 'Markers', 'Places that you have marked'],
  [Route.EditMarker]: ['edit', 'Edit marker', 'Give it a name and a note'],
  [Route.Export]: ['export', 'Export', 'This view as a PNG or PDF page'],
  [Route.Plan]: ['export', 'Plan', 'A map and a table, as a PDF'],
  [Route.Share]: ['share', 'Share', 'A link to this view, and embed code'],
};
