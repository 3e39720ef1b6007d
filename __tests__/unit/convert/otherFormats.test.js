import {NeedsConversion} from '../../../services/formats/otherFormats';
import {topoJson} from '../../support/backend/fixtures';
import {load, zipOf} from '../formats/harness';

const binary = start => Buffer.from(start.padEnd(32, '\0'), 'latin1');
const failureOf = (name, content) => load(name, content).catch(error => error);

test.each([
  ['roads.zip', zipOf({'read me.csv': 'x', 'data/a.SHP': 'x'})],
  ['roads.gdb.zip', zipOf({'roads.gdb/a00000001.gdbtable': 'x'})],
  ['paths.json', topoJson],
  ['query.json', '{"geometryType":"esriGeometryPoint","features":[]}'],
  [
    'wfs.xml',
    '<FeatureCollection xmlns:gml="http://www.opengis.net/gml/3.2"/>',
  ],
  ['map', '<?xml version="1.0"?><osm version="0.6"/>'],
  ['download', binary('fgb\x03fgb')],
  ['mast.MIF', 'Version 300\nDelimiter ","\n'],
  ['plan.dxf', '999\nPlan, level 1\n0\nSECTION\n'],
])('%s is offered to Convert', async (name, content) => {
  expect(await failureOf(name, content)).toBeInstanceOf(NeedsConversion);
});

test.each([
  ['sites.xlsx', 'Save it as CSV', zipOf({'xl/workbook.xml': 'x'})],
  ['sites.ods', 'Save it as CSV', zipOf({'content.xml': 'x'})],
  ['sites.xls', 'Save it as CSV', binary('\xd0\xcf\x11\xe0')],
  ['sites.zip', 'Unzip sites.zip, and open a.csv', zipOf({'a.csv': 'x,y'})],
  ['photos.zip', 'Unzip it', zipOf({'a.jpg': 'x'})],
  ['ortho.tif', 'GeoPackage or MBTiles', binary('II*\0')],
  ['ortho', 'GeoPackage or MBTiles', binary('MM\0*')],
  ['ride.fit', 'Export it as GPX', binary('\x0e\x10\0\0\0\0\0\0.FIT')],
  ['ride.xml', 'Export it as GPX', '<TrainingCenterDatabase/>'],
  ['roads.shp', 'Zip the .shp', binary("\0\0'\n")],
  ['roads.tab', 'Zip it with', '!table\n!version 300\n'],
  ['roads.7z', 'Unpack it', binary('7z')],
  ['page.html', 'Save it as GeoJSON', '<html><body>a,b</body></html>'],
  ['file.dat', 'Save it as GeoJSON', binary('')],
])('%s is not, and gets "%s"', async (name, advice, content) => {
  const {message} = await failureOf(name, content);
  expect(message).toContain(advice);
  expect(message).not.toMatch(/convert/i);
});

test.each([
  [
    'wfs.gml',
    '{"type":"Feature","geometry":{"type":"Point","coordinates":[1,2]},"properties":{"type":"Topology"}}',
  ],
  ['export.xls', 'lat\tlon\n1\t2\n'],
])('%s opens as what it holds', async (name, content) => {
  expect(await failureOf(name, content)).not.toBeInstanceOf(Error);
});
