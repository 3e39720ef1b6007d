import {loadSync} from 'opentype.js';
import {FONTS} from '../../../models/page';
import {viewPage} from '../../../services/page/viewPage';
import {layOutPlan} from '../../../services/plan/layOutPlan';
import {planPages} from '../../../services/plan/planPages';
import {box} from '../measure/shapes';
import {METRIC, areaPlot, gpsPlot, linePlot, plotBox, roundish} from './plots';

const A4 = {width: 595, height: 842};
const PICTURE = {
  size: {width: 390, height: 844},
  scale: 1,
  images: [{uri: 'map', from: 0}],
  heading: 0,
  credits: 'Natural Earth',
  missing: [],
  time: new Date(2027, 0, 7).getTime(),
};
const FACES = Object.fromEntries(
  FONTS.map(font => [font, loadSync(`assets/fonts/${font}.ttf`)]),
);

const pagesOf = async (plots, title = 'Farm', units = METRIC) =>
  planPages(
    {...(await layOutPlan(plots, A4, units)), picture: PICTURE, town: null},
    title,
  );
const wordsOf = pages =>
  pages.flatMap(({texts}) => texts.map(({text}) => text));

/** By the widths in the font files. */
const offThePage = pages =>
  pages.flatMap(({texts}) =>
    texts.filter(({text, font, size, x, y, align = 'start', angle = 0}) => {
      const width =
        FACES[font].getAdvanceWidth(text, size) *
        Math.cos((angle * Math.PI) / 180);
      const left = x - width * {start: 0, middle: 0.5, end: 1}[align];
      return !(left >= 35 && left + width <= 560 && y > 20 && y < 822);
    }),
  );

test('a long table runs on under its heading, with every row once', async () => {
  const plots = Array.from({length: 90}, (_, index) => {
    const [east, north] = [(index % 10) * 100, Math.floor(index / 10) * 100];
    return areaPlot(
      `Field ${index}`,
      plotBox(east, north, east + 100, north + 100),
    );
  });
  const pages = await pagesOf(plots);
  const words = wordsOf(pages);
  expect(words.filter(text => text.startsWith('Field '))).toEqual(
    plots.map(({name}) => name),
  );
  expect(words.filter(text => text === 'Perimeter')).toHaveLength(pages.length);
  expect(wordsOf(pages.slice(-1))).toEqual(
    expect.arrayContaining(['Total', 'Page 4 of 4', '7 January 2027']),
  );
  expect(offThePage(pages)).toEqual([]);
});

test("one measurement lists each corner, its margin, and the user's units", async () => {
  const words = wordsOf(
    await pagesOf([gpsPlot('Copse', roundish(150, 200), 4)], 'Copse', {
      ...METRIC,
      system: 'imperial',
    }),
  );
  expect(
    words.filter(text => /^48\.\d{6}, 11\.\d{6}$/.test(text)),
  ).toHaveLength(150);
  expect(words).toContainEqual(
    expect.stringMatching(/^31\.\d+ acres ± 0\.\d+$/),
  );
  expect(words.filter(text => /\d (m|ha)$/.test(text))).toEqual([]);
});

test.each([
  'W'.repeat(80),
  'Mmm '.repeat(20).trim(),
  'Щедрый Южный Ключ, '.repeat(4).trim(),
])('a long title and name are whole, and on the page: %s', async text => {
  const plots = [
    areaPlot(text, plotBox(0, 0, 90, 90)),
    linePlot(text, plotBox(0, 0, 900, 900)),
  ];
  for (const pages of [
    await pagesOf(plots, text),
    [viewPage(PICTURE, A4, text, METRIC)],
  ]) {
    expect(wordsOf(pages).join('').replaceAll(' ', '')).toContain(
      text.replaceAll(' ', ''),
    );
    expect(offThePage(pages)).toEqual([]);
  }
});

test.each([
  ['a shed', plotBox(0, 0, 2, 3)],
  ['an island on 180°', box(179.9, -16.9, -179.9, -16.7)],
  ['a continent', box(-20, -35, 50, 37)],
])('%s is framed whole', async (name, ring) => {
  const {frame} = await layOutPlan([areaPlot(name, ring)], A4, METRIC);
  const {x, y, width, height} = frame.box;
  const isInside = ([right, down]) =>
    right > x && right < x + width && down > y && down < y + height;
  expect(ring.map(frame.pointOf).filter(isInside)).toHaveLength(4);
});

test('the stated scale is the one on paper', async () => {
  const ends = [
    [0, 60],
    [0.01, 60],
  ];
  const {frame} = await layOutPlan([linePlot('Fence', ends)], A4, METRIC);
  const [[left], [right]] = ends.map(frame.pointOf);
  // GeodSolve gives 558.00 m.
  expect((((right - left) / 72) * 0.0254 * frame.ratio) / 558).toBeCloseTo(
    1,
    2,
  );
});

test('on a map turned to face east, the arrow points left', () => {
  const [up, turned] = [0, 90].map(heading =>
    viewPage({...PICTURE, heading}, A4, '', METRIC).texts.find(
      ({text}) => text === 'N',
    ),
  );
  expect(turned.x - up.x).toBeLessThan(-5);
  expect(turned.y - up.y).toBeCloseTo(up.x - turned.x);
});
