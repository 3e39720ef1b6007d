import iconv from 'iconv-lite';
import {timeSpanOf} from '../../../services/attributes';
import {pngOf} from './databases';
import {load, zipOf} from './harness';

const kml = body => `<kml><Document>${body}</Document></kml>`;
const placemark = (body = '') =>
  `<Placemark>${body}<Point><coordinates>1,2</coordinates></Point></Placemark>`;
const line = text =>
  kml(
    `<Placemark><LineString><coordinates>${text}</coordinates></LineString></Placemark>`,
  );
const link = href =>
  `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`;
const clean = kml(placemark('<name>Café &amp; bar</name>'));

test.each([
  ['a prefix on every tag', clean.replace(/<(\/?)/g, '<$1k:')],
  ['a byte order mark', `\ufeff\r\n<?xml version="1.0"?>${clean}`],
  [
    'an undeclared prefix',
    clean.replace('<Document', '$& xsi:schemaLocation="a b"'),
  ],
  ['a bare ampersand', clean.replace('&amp;', '&')],
  ['a placemark in a comment', `<!-- ${placemark()} -->${clean}`],
  ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le')],
])('reads KML with %s like the clean file', async (_, content) => {
  expect((await load('a.xml', content)).features).toEqual([
    {
      geometry: {type: 'Point', coordinates: [1, 2]},
      properties: {name: 'Café & bar'},
    },
  ]);
});

test.each([
  '1,2 3,4 5,6',
  '1, 2, 0 3, 4, 0 5, 6, 0',
  '1 , 2  3 , 4  5 , 6',
  '1,2, 3,4, 5,6,',
  '1, 2,\n3, 4,\n5, 6,',
  '1, 2, 3, 4, 5, 6,',
  '1,2, 0 3,4, 0 5,6, 0',
  '1,2,0,3,4,0,5,6,0',
])('reads the coordinates %j', async text => {
  const [{coordinates}] = (await load('a.kml', line(text))).geometries;
  expect(coordinates.map(position => position.slice(0, 2)).join(' ')).toBe(
    '1,2 3,4 5,6',
  );
});

test('draws a line across the date line the short way', async () => {
  const layer = await load('a.kml', line('179,0 -179,0'));
  expect(layer.geometries[0].coordinates.join(' ')).toBe('179,0 181,0');
});

test('names overlays and links, and draws neither', async () => {
  const layer = await load(
    'a.kml',
    kml(
      `<GroundOverlay><name>Etna</name></GroundOverlay>${link('https://maps.example/a.kml')}`,
    ),
  );
  expect(layer.featureCount).toBe(0);
  expect(layer.notes).toEqual([
    expect.stringContaining('Etna'),
    expect.stringContaining('https://maps.example/a.kml'),
  ]);
});

test('takes colours from styles that come later, with inline ones on top', async () => {
  const layer = await load(
    'a.kml',
    kml(`${placemark('<styleUrl>#map</styleUrl><Style><LineStyle><width>5</width></LineStyle></Style>')}
      ${' '.repeat(70000)}
      <StyleMap id="map">
        <Pair><key>highlight</key><styleUrl>#other</styleUrl></Pair>
        <Pair><key>normal</key><styleUrl>#red</styleUrl></Pair>
      </StyleMap>
      <Style id="red">
        <IconStyle><color>ff00ff00</color></IconStyle>
        <LineStyle><color>ff0000ff</color><width>1</width></LineStyle>
      </Style>`),
  );
  expect(layer.rows).toEqual([
    {
      stroke: '#ff0000',
      'stroke-opacity': 1,
      'stroke-width': 5,
      'marker-color': '#00ff00',
    },
  ]);
});

test('gives descriptions as text, and keeps all the data', async () => {
  const data = (name, value) =>
    `<Data name="${name}"><value>${value}</value></Data>`;
  const layer = await load(
    'a.kml',
    kml(
      placemark(`<name>A</name>
      <description><![CDATA[<script>x()</script><b>Deep</b> well<br><a href="https://a.example">Log</a>]]></description>
      <ExtendedData>${data('name', 'B')}${data('zip', '02110')}${data('depth', '-1.5')}<my:owner>Ann</my:owner></ExtendedData>`),
    ),
  );
  expect(layer.rows).toEqual([
    {
      name: 'A',
      description: 'Deep well\nLog (https://a.example)',
      'name (data)': 'B',
      zip: '02110',
      depth: -1.5,
      owner: 'Ann',
    },
  ]);
});

test('puts time stamps and open time spans on one time field', async () => {
  const {rows, fields, timeField} = await load(
    'a.kml',
    kml(
      placemark('<TimeStamp><when>2020-05</when></TimeStamp>') +
        placemark('<TimeSpan><begin>2021</begin></TimeSpan>') +
        placemark(),
    ),
  );
  const field = fields.find(({name}) => name === timeField);
  expect(rows.map(row => timeSpanOf(row, field))).toEqual([
    [Date.UTC(2020, 4), Date.UTC(2020, 5)],
    [Date.UTC(2021, 0), 8.64e15],
    null,
  ]);
});

test('follows links inside a KMZ once each, and keeps its icons', async () => {
  const icon =
    '<Style><IconStyle><Icon><href>..\\Img\\my%20pin.png</href></Icon></IconStyle></Style>';
  const layer = await load(
    'a.kmz',
    zipOf({
      'doc.kml': kml(link('more/b.kml')),
      'more/b.kml': kml(placemark(icon) + link('../doc.kml')),
      'spare.kml': clean,
      'img/my pin.png': pngOf(3, 5),
    }),
  );
  expect(layer.featureCount).toBe(1);
  const {path, ...size} = layer.content.icons[layer.rows[0].icon];
  expect(size).toEqual({width: 3, height: 5});
  expect([...layer.files.keys()]).toEqual([path]);
  expect(layer.notes).toEqual([expect.stringContaining('spare.kml')]);
});

const named = (name, declaration = '') =>
  `${declaration}<kml><Placemark><name>${name}</name><Point><coordinates>1,2</coordinates></Point></Placemark></kml>`;

test.each([
  ['windows-1250', 'Łódź'],
  ['ISO-8859-2', 'Žďár'],
  ['windows-1251', 'Уфа'],
  ['Shift_JIS', '東京'],
])('honours a declaration of %s', async (encoding, name) => {
  const bytes = iconv.encode(
    named(name, `<?xml version="1.0" encoding="${encoding}"?>`),
    encoding,
  );
  for (const content of [bytes, zipOf({'doc.kml': bytes})]) {
    expect(await load('a', content)).toMatchObject({rows: [{name}], notes: []});
  }
});

test.each([
  ['a.kml', iconv.encode(named('Café de la Gare'), 'latin1')],
  [
    'a.kmz',
    zipOf({'doc.kml': iconv.encode(named('Café de la Gare'), 'latin1')}),
  ],
  ['a.csv', iconv.encode('lat,lon,name\n1,2,Café de la Gare', 'latin1')],
])('names the encoding that it guessed for %s', async (name, content) => {
  expect((await load(name, content)).notes).toEqual([
    expect.stringMatching(/read as (windows|ISO)-[\d-]+, which is a guess/),
  ]);
});

test('says that a placemark with only an address is not drawn', async () => {
  const layer = await load(
    'a.kml',
    '<kml><Placemark><address>1 High St</address></Placemark></kml>',
  );
  expect(layer.rows).toEqual([{address: '1 High St'}]);
  expect(layer.notes).toEqual([
    expect.stringMatching(/address but no coordinates.*1 High St/),
  ]);
});
