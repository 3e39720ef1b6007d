import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {readChart} from '../../../services/charts/chartData';
import {
  layerAsCsv,
  layerAsGeoJson,
} from '../../../services/download/tableFiles';
import {newLayer} from '../../../services/layers/newLayer';
import {readTablePage} from '../../../services/storage/attributeQueries';
import {
  forEachFeatureBatch,
  putFeatures,
  readFeature,
  toFeatureRow,
} from '../../../services/storage/features';
import {migrate} from '../../../services/storage/schema';
import {layerTable} from '../../../services/storage/tables';
import {load} from './harness';

const textOf = async file => {
  let whole = '';
  await file.write(async part => (whole += part));
  return whole;
};

/** Reads a file into a database, and gives what the screens would ask of it. */
export const store = async (name, content) => {
  const read = await load(name, content);
  const db = openNodeDatabase(':memory:');
  const layer = newLayer(read, []);
  const rows = read.features.map((feature, at) =>
    toFeatureRow(feature, at + 1),
  );
  const fieldOf = wanted => read.fields.find(field => field.name === wanted);
  const source = take => forEachFeatureBatch(db, layer.id, take);
  layer.facts.fields = read.fields;
  await migrate(db);
  await db.write([layerTable.put([layer]), ...putFeatures(layer.id, rows)]);
  return {
    ...read,
    storedRows: rows,
    fieldOf,
    tap: featureId => readFeature(db, layer.id, featureId),
    table: (by, isDescending = false, page = 0) =>
      readTablePage(
        db,
        layer.id,
        page,
        by ? {field: fieldOf(by), isDescending} : null,
      ),
    chart: async (by, type) =>
      (await readChart(db, layer, fieldOf(by), type)).items.map(
        ({label, figure}) => `${label}: ${figure}`,
      ),
    csv: async () => (await textOf(layerAsCsv(layer, source))).slice(1),
    geoJson: () => textOf(layerAsGeoJson(layer, source)),
  };
};
