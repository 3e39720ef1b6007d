const {expect, test} = require('../support/browser/fixtures');
const {box, feature} = require('../support/testFiles');

const SIDE = 230;
const STEP = 0.0005;
const [WEST, SOUTH] = [10, 0];
const COLORS = ['#ff0000', '#0000ff'];
const CENTRE = [195, 422];
/** At zoom 16, where the world is 512 × 2¹⁶ points wide. */
const PARCEL_POINTS = (STEP / 360) * 512 * 2 ** 16;

const edge = (start, steps) => Number((start + steps * STEP).toFixed(4));
const colorOf = (column, row) => COLORS[(column + row) % 2];

const chessboard = () => ({
  name: 'parcels.geojson',
  content: JSON.stringify({
    type: 'FeatureCollection',
    features: Array.from({length: SIDE * SIDE}, (_, at) => {
      const [column, row] = [at % SIDE, Math.floor(at / SIDE)];
      const ring = box(
        edge(WEST, column),
        edge(SOUTH, row),
        edge(WEST, column + 1),
        edge(SOUTH, row + 1),
      );
      return feature('Polygon', [ring], {
        plot: `C${column}R${row}`,
        fill: colorOf(column, row),
        'fill-opacity': 1,
      });
    }),
  }),
});

test('of 52,900 parcels, each in view is drawn after a restart, and can be tapped and snapped to', async ({
  app,
}) => {
  /** From the corner at 0.05° N, 10.05° E, which is that of column and row 100. */
  const pointOf = (column, row) => [
    CENTRE[0] + (column - 100) * PARCEL_POINTS,
    CENTRE[1] - (row - 100) * PARCEL_POINTS,
  ];
  await app.addFile(chessboard());
  await expect(app.layers).toContainText(['52,900 features']);
  await app.toGlobe();
  await app.goTo('0.05, 10.05');
  await app.map.zoomBy(3);
  await app.restart();

  const picture = await app.map.picture();
  for (let row = 96; row < 104; row++) {
    for (let column = 97; column < 102; column++) {
      expect(picture.colorAt(...pointOf(column + 0.3, row + 0.3))).toBe(
        colorOf(column, row),
      );
    }
  }

  await app.map.tap(pointOf(98.5, 102.5));
  await expect(app.sheet).toContainText('C98R102');
  await app.choose('Close');

  await app.press('Measure');
  const beside = ([x, y]) => [x + 5, y - 4];
  await app.map.tap(beside(pointOf(97, 101)), beside(pointOf(101, 101)));
  // 0.002° of the equator, whose degree is 111,319.49 m.
  await expect(app.headline).toHaveText('222.6 m');
});
