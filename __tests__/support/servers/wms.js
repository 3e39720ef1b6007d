const {serve, solidPng, xml} = require('./serve');

const WMS_LAYERS = [
  {name: 'forests', title: 'Forests', color: [0, 200, 0]},
  {name: 'fires', title: 'Fires', color: [255, 0, 0]},
];

const link = href => `<OnlineResource xlink:href="${href}"/>`;

const layerXml = ({name, title}, origin) => `<Layer>
  <Name>${name}</Name><Title>${title}</Title>
  <Abstract>${title} of the test region</Abstract>
  <Style><Name>default</Name><LegendURL width="20" height="20">
    ${link(`${origin}/wms?REQUEST=GetLegendGraphic&amp;LAYER=${name}`)}
  </LegendURL></Style>
</Layer>`;

const capabilities = origin => `<WMS_Capabilities version="1.3.0"
  xmlns="http://www.opengis.net/wms" xmlns:xlink="http://www.w3.org/1999/xlink">
  <Service><Title>Test WMS</Title><Abstract>Two solid layers</Abstract></Service>
  <Capability>
    <Request><GetMap><Format>image/png</Format>
      <DCPType><HTTP><Get>${link(`${origin}/wms?`)}</Get></HTTP></DCPType>
    </GetMap></Request>
    <Layer><Title>All</Title><CRS>EPSG:3857</CRS>
      <EX_GeographicBoundingBox>
        <westBoundLongitude>-40</westBoundLongitude>
        <eastBoundLongitude>40</eastBoundLongitude>
        <southBoundLatitude>-30</southBoundLatitude>
        <northBoundLatitude>30</northBoundLatitude>
      </EX_GeographicBoundingBox>
      ${WMS_LAYERS.map(layer => layerXml(layer, origin)).join('')}
    </Layer>
  </Capability>
</WMS_Capabilities>`;

const wmsException = (message, status) =>
  xml(
    `<ServiceExceptionReport><ServiceException>${message}</ServiceException></ServiceExceptionReport>`,
    status,
  );

/** `refuseTiles(message)` makes GetMap answer 403, until it is given null. */
const startWms = async () => {
  let refusal = null;
  const server = await serve(({origin, path, query}) => {
    if (path !== '/wms') {
      return undefined;
    }
    if (query.request === 'GetCapabilities') {
      return xml(capabilities(origin));
    }
    const layer = WMS_LAYERS.find(
      ({name}) => name === (query.layers ?? query.layer),
    );
    if (!layer) {
      return wmsException('No such layer');
    }
    if (query.request === 'GetLegendGraphic') {
      return solidPng(layer.color, 20);
    }
    return refusal ? wmsException(refusal, 403) : solidPng(layer.color);
  });
  return {
    ...server,
    url: `${server.url}/wms`,
    refuseTiles: message => {
      refusal = message;
    },
  };
};

module.exports = {startWms, WMS_LAYERS, wmsException};
