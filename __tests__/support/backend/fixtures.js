exports.mapState = {
  basemapId: 'blue-marble',
  mode: '3dSmooth',
  camera: {lon: 8.5, lat: 47.4, height: 120000, heading: 30, pitch: 45},
  coordFormat: 'utm',
  units: 'imperial',
  swipe: {left: null, right: null, pos: 0.5},
};

exports.rasterContent = tiles => ({
  type: 'raster',
  tileSize: 256,
  minZoom: 0,
  maxZoom: 18,
  tiles,
});

exports.templateContent = template =>
  exports.rasterContent({
    via: 'template',
    templates: [template],
    scheme: 'xyz',
  });

exports.layer = (changes = {}) => ({
  id: 'roads',
  name: 'Roads',
  kind: 'xyzRaster',
  source: 'https://tiles.example/{z}/{x}/{y}.png',
  order: 0,
  visible: true,
  opacity: 0.8,
  style: {color: '#028391', legend: []},
  timeField: null,
  extent: [170, -20, 190, -10],
  featureCount: null,
  status: 'ready',
  error: null,
  createdAt: '2026-03-01T10:00:00.000Z',
  content: exports.templateContent('https://tiles.example/{z}/{x}/{y}.png'),
  facts: {format: 'XYZ', crs: 'EPSG:3857', fields: [], notes: []},
  timing: {range: null, step: 'day'},
  revision: 0,
  ...changes,
});

exports.topoJson = JSON.stringify({
  type: 'Topology',
  arcs: [
    [
      [8, 47],
      [9, 48],
    ],
  ],
  objects: {
    paths: {
      type: 'GeometryCollection',
      geometries: [
        {type: 'LineString', arcs: [0], properties: {name: 'Zürich'}},
      ],
    },
  },
});

/** As the file picker gives it. */
exports.pickedFile = (name, content) => {
  const formPart = new File([content], name);
  return {name, size: formPart.size, formPart};
};

exports.featuresIn = async file =>
  JSON.parse(Buffer.from(await file.read(0, file.size))).features;
