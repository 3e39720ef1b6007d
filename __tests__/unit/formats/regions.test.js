import {featureFilter} from '@mapbox/mapbox-gl-style-spec';
import {timeSpanOf} from '../../../services/attributes';
import {shadingOf} from '../../../services/attributes/shading';
import {
  drawnFeatures,
  featureText,
} from '../../../services/layers/drawnFeature';
import {createRegionRows} from '../../../services/layers/regionRows';
import {featureEntry} from '../../../services/scene/featureEntry';
import {attributesOf} from '../../../services/storage/features';
import {store} from './stored';

const DEATHS = `rank,country,year,deaths
1,Chile,2003,100
2,Peru,2001,"1,000"
3,CHL,2001,2000.0
4,Chile,2003,NA
5,Fiji,2001,
6,Nepal,,7
7,Chile,2004,0`;

const colorsOf = ({legend}) =>
  Object.fromEntries(legend.map(({color, label}) => [color, label]));

const described = (layer, features) =>
  features.map(
    ({id, properties}) => `${id} ${colorsOf(layer)[properties.fill]}`,
  );

test('a region is stored and drawn once, shaded by the mean of its rows', async () => {
  const layer = await store('a.csv', DEATHS);
  const drawn = layer.storedRows
    .flatMap(row => drawnFeatures(row, {properties: attributesOf(row)}))
    .map(picture => JSON.parse(featureText(picture)));
  expect(layer.legend[0]).toEqual({label: 'Mean deaths:'});
  expect(described(layer, drawn)).toEqual([
    '1 700 to under 1,000',
    '2 1,000 or more',
    '5 No value',
    '6 Under 700',
  ]);
});

test('each row keeps its place in the table and the download, and a tap counts them', async () => {
  const layer = await store('a.csv', DEATHS);
  expect(await layer.table()).toHaveLength(7);
  expect(
    JSON.parse(await layer.geoJson()).features.map(({geometry}) => geometry),
  ).toEqual(JSON.parse(JSON.stringify(layer.geometries)));
  expect(await layer.tap(3)).toMatchObject({
    geometry: layer.geometries[0],
    properties: {country: 'CHL'},
    extras: {remark: expect.stringMatching(/has 4 rows.*deaths is 700\./)},
  });
  expect((await layer.tap(2)).extras.remark).toBeUndefined();
});

test.each([
  [
    null,
    ['1 700 to under 1,000', '2 1,000 or more', '5 No value', '6 Under 700'],
  ],
  [
    ['2001', '2002'],
    ['3 1,000 or more', '2 1,000 or more', '5 No value', '6 Under 700'],
  ],
  [['2002', '2003'], ['6 Under 700']],
  [
    ['2003', '2005'],
    ['1 Under 700', '6 Under 700'],
  ],
])(
  'with the slider at %j, the map shows the rows %j',
  async (years, wanted) => {
    const layer = await store('a.csv', DEATHS);
    const regions = createRegionRows();
    const features = [];
    layer.storedRows.forEach(row =>
      regions.take(row, timeSpanOf(attributesOf(row), layer.fieldOf('year'))),
    );
    await regions.draw(async drawn =>
      features.push(...JSON.parse(`[${drawn.map(featureText)}]`)),
    );
    const {layers} = featureEntry(
      {...layer, id: 'a', style: {}, timing: {range: layer.timeRange}},
      layer.content,
      years && years.map(Date.parse),
      {fileUrls: {}},
    );
    const {filter} = featureFilter(layers[0].filter);
    expect(
      described(
        layer,
        features.filter(({properties}) =>
          filter({zoom: 0}, {type: 'Polygon', properties}),
        ),
      ),
    ).toEqual(wanted);
  },
);

test.each([
  [[5, 5], '5'],
  [[0, 0, 0, 0, 1], 'Under 1|1 or more'],
  [
    [-2.5, -0.31, 0.12, 0.18],
    'Under -1|-1 to under 0|0 to under 0.18|0.18 or more',
  ],
  [
    [1787, 1850, 1959, NaN],
    'Under 1800|1800 to under 1900|1900 or more|No value',
  ],
  [[NaN], 'No value'],
])('the values %j get the ranges %s', (values, labels) => {
  const {legend, colorOf} = shadingOf(values, 'v');
  expect(legend.map(({label}) => label).join('|')).toBe(labels);
  expect([...new Set(values.map(colorOf))]).toEqual(
    legend.map(({color}) => color),
  );
});
