const {readFileSync} = require('node:fs');
const {samplePath} = require('../samples');
const {json, serve, solidPng} = require('./serve');

const ARCGIS_COLOR = [0, 0, 255];
const MAX_RECORD_COUNT = 1000;

/** Layer 0 pages through these. Layer 1 has them too, but cannot page. */
const VEHICLES = Array.from({length: 2345}, (_vehicle, index) => ({
  attributes: {
    objectid: 3 * index + 1,
    installdate: Date.UTC(2020, 0, 1 + index),
  },
  geometry: {x: -117 + index / 1000, y: 34},
}));

const sample = name =>
  JSON.parse(readFileSync(samplePath(`arcgis/${name}.json`), 'utf8'));

const refusal = (message, code = 400) =>
  json({error: {code, message, details: []}});

const layerDescription = id => ({
  ...sample('featureserver-layer'),
  ...(id !== '0' && {supportedQueryFormats: 'JSON'}),
  ...(id === '1' && {advancedQueryCapabilities: {supportsPagination: false}}),
});

const asGeoJson = ({attributes, geometry: {x, y}}) => ({
  type: 'Feature',
  properties: attributes,
  geometry: {type: 'Point', coordinates: [x, y]},
});

const queryVehicles = (query, isModern) => {
  if (!query.where) {
    return refusal('Unable to complete operation.');
  }
  if (!isModern && (query.resultoffset || query.resultrecordcount)) {
    return refusal('Pagination is not supported.');
  }
  if (query.f === 'geojson' && !isModern) {
    return refusal('Invalid or missing input parameters.');
  }
  const low = Number(/objectid >= (\d+)(?!.*>=)/.exec(query.where)?.[1] ?? 0);
  const high = Number(
    /objectid <= (\d+)(?!.*<=)/.exec(query.where)?.[1] ?? Infinity,
  );
  const matches = VEHICLES.filter(
    ({attributes: {objectid}}) => objectid >= low && objectid <= high,
  );
  if (query.returncountonly === 'true') {
    return json({count: matches.length});
  }
  if (query.returnidsonly === 'true') {
    const objectIds = matches
      .map(({attributes}) => attributes.objectid)
      .reverse();
    return json({objectIdFieldName: 'objectid', objectIds});
  }
  const start = Number(query.resultoffset ?? 0);
  const end =
    start + Math.min(MAX_RECORD_COUNT, query.resultrecordcount ?? Infinity);
  const features = matches
    .slice(start, end)
    .map(each => (query.outfields === '*' ? each : {...each, attributes: {}}));
  const more = end < matches.length ? {exceededTransferLimit: true} : {};
  return json(
    query.f === 'geojson'
      ? {
          type: 'FeatureCollection',
          features: features.map(asGeoJson),
          properties: more,
        }
      : {spatialReference: {wkid: 4326}, features, ...more},
  );
};

const exportPicture = ({
  bbox = '',
  size = '400,400',
  format = 'png',
  layers,
  f,
}) => {
  const box = bbox.split(',').map(parseFloat);
  const isValid =
    f === 'image' &&
    box[0] < box[2] &&
    box[1] < box[3] &&
    /^\d+,\d+$/.test(size) &&
    /^(png(8|24|32)?|jpg|jpgpng)$/.test(format) &&
    (!layers || /^(show|hide|include|exclude):\d+(,\d+)*$/.test(layers));
  return isValid
    ? solidPng(ARCGIS_COLOR, ...size.split(',').map(Number))
    : refusal('Invalid or missing input parameters.');
};

const answer = ({path, query}) => {
  const resource = path.replace('/arcgis/rest/services/', '');
  if (
    /^(Hydro\/MapServer\/export|Climate\/ImageServer\/exportImage)$/.test(
      resource,
    )
  ) {
    return exportPicture(query);
  }
  if (!/^(p|geo)?json$/.test(query.f)) {
    return {
      type: 'text/html',
      body: '<html>ArcGIS REST Services Directory</html>',
    };
  }
  const [, id, operation] =
    /^Vehicles\/FeatureServer\/(0|1|123)(\/query)?$/.exec(resource) ?? [];
  if (id && !operation) {
    return json(layerDescription(id));
  }
  if (id) {
    return id === '123'
      ? json(sample('query-polygons-3857'))
      : queryVehicles(query, id === '0');
  }
  const name = {
    'Hydro/MapServer': 'mapserver',
    'Hydro/MapServer/legend': 'mapserver-legend',
    'Vehicles/FeatureServer': 'featureserver',
    'Climate/ImageServer': 'imageserver',
  }[resource];
  return name ? json(sample(name)) : refusal('Service not found', 404);
};

/** Replays the ArcGIS samples, and refuses what the REST API would refuse. */
const startArcgis = async () => {
  const server = await serve(answer);
  const root = `${server.url}/arcgis/rest/services`;
  return {
    ...server,
    mapUrl: `${root}/Hydro/MapServer`,
    featureUrl: `${root}/Vehicles/FeatureServer`,
    imageUrl: `${root}/Climate/ImageServer`,
  };
};

module.exports = {ARCGIS_COLOR, startArcgis, VEHICLES};
