import type {Catalog} from '../../models/catalog';
import type {CsvMapping} from '../../models/csvMapping';
import type {Layer} from '../../models/layer';
import type {Marker} from '../../models/marker';
import type {Measurement} from '../../models/measurement';
import type {SqlReader} from '../../models/sql';
import {defineTable} from './defineTable';

export const layerTable = defineTable<Layer>('layers', {
  id: 'plain',
  name: 'plain',
  kind: 'plain',
  source: 'plain',
  order: 'plain',
  visible: 'json',
  opacity: 'plain',
  style: 'json',
  timeField: 'plain',
  extent: 'json',
  featureCount: 'plain',
  status: 'plain',
  error: 'plain',
  createdAt: 'plain',
  content: 'json',
  facts: 'json',
  timing: 'json',
  revision: 'plain',
  reload: 'json',
  folder: 'plain',
});

export const readLayerFolders = (
  db: SqlReader,
): Promise<{id: string; folder: string}[]> =>
  db.all('SELECT id, coalesce(folder, id) AS folder FROM layers');

export const measurementTable = defineTable<Measurement>('measurements', {
  id: 'plain',
  type: 'plain',
  rings: 'json',
  lengthM: 'plain',
  areaM2: 'plain',
  areaMarginM2: 'plain',
  closure: 'json',
});

export const csvMappingTable = defineTable<CsvMapping>('csvMappings', {
  layerId: 'plain',
  latCol: 'plain',
  lonCol: 'plain',
  regionField: 'plain',
  regionType: 'plain',
  placed: 'plain',
  failed: 'plain',
});

export const markerTable = defineTable<Marker>('markers', {
  id: 'plain',
  lat: 'plain',
  lon: 'plain',
  name: 'plain',
  note: 'plain',
  createdAt: 'plain',
});

export const catalogTable = defineTable<Catalog>('catalogs', {
  id: 'plain',
  name: 'plain',
  entries: 'json',
  portals: 'json',
});
