const {writeArrayBuffer} = require('geotiff');
const {solidPng, xml} = require('../../support/servers/serve');
const {wmsException} = require('../../support/servers/wms');
const {addLayer, closeTo, pixelAt, scriptedServer} = require('./helpers');

const server = scriptedServer();

/** A server of only WCS 2.0, with one coverage in UTM, described as by GeoServer. */
const addCoverage = (format, coverage) => {
  server.answer = ({query}) =>
    query.version !== '2.0.1'
      ? wmsException('Unsupported version', 400)
      : {
          GetCapabilities:
            xml(`<Capabilities xmlns="http://www.opengis.net/wcs/2.0" version="2.0.1">
            <formatSupported>${format}</formatSupported>
            <CoverageSummary><CoverageId>a</CoverageId></CoverageSummary></Capabilities>`),
          DescribeCoverage:
            xml(`<CoverageDescriptions><CoverageDescription><CoverageId>a</CoverageId>
            <Envelope srsName="http://www.opengis.net/def/crs/EPSG/0/32631" axisLabels="E N">
              <lowerCorner>500000 0</lowerCorner><upperCorner>611280 110530</upperCorner>
            </Envelope><axisLabels>i j</axisLabels></CoverageDescription></CoverageDescriptions>`),
          GetCoverage: coverage,
        }[query.request];
  return addLayer('wcs', server.url);
};

const geoTiff = keys => ({
  body: Buffer.from(
    writeArrayBuffer([10, 20], {
      width: 2,
      height: 1,
      ModelPixelScale: [0.25, 1, 0],
      ModelTiepoint: [0, 0, 0, 3, 1, 0],
      ...keys,
    }),
  ),
});

test('a coverage that comes only as PNG fills its extent and no more', async () => {
  const draft = await addCoverage('image/png', solidPng([9, 8, 7]));
  expect(draft.extent).toEqual(closeTo([3, 0, 4, 1], 3));
  expect(await pixelAt(draft, [4, 1], 5, [-2, 2])).toEqual([9, 8, 7, 255]);
  expect(await pixelAt(draft, [4, 1], 5, [2, 2])).toEqual([0, 0, 0, 0]);
  expect(server.requests.at(-1).search).toMatch(
    /SUBSET=Long\(.*SUBSET=Lat\(.*SCALESIZE=i\(23\),j\(23\)/,
  );
});

test('a GeoTIFF is drawn where it says it lies, not where it was asked for', async () => {
  const draft = await addCoverage(
    'image/tiff',
    geoTiff({GeographicTypeGeoKey: 4326}),
  );
  expect(await pixelAt(draft, [3.4, 0.5], 7)).toEqual([255, 255, 255, 255]);
  expect(await pixelAt(draft, [3.6, 0.5], 7)).toEqual([0, 0, 0, 0]);
});

test.each([
  ['EPSG:32631', 'image/tiff', geoTiff({ProjectedCSTypeGeoKey: 32631})],
  ['not a readable GeoTIFF', 'image/tiff', {body: 'II*'}],
  ['Too much data', 'image/tiff', wmsException('Too much data')],
  ['comes as application/netcdf', 'application/netcdf', null],
])('a coverage is refused with "%s"', async (message, format, reply) => {
  await expect(addCoverage(format, reply)).rejects.toThrow(message);
});
