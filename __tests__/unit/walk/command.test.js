import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import truths from '../../data/walks/truth.json';
import {readWalk} from './walks';

const WALK = path.join(__dirname, '../../data/walks/009.csv');
const folder = mkdtempSync(path.join(tmpdir(), 'measure-'));

afterAll(() => rmSync(folder, {recursive: true}));

const saved = (name, text) => {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
};

const measure = (...given) => {
  const {stdout, stderr, status} = spawnSync(
    'npm',
    ['run', '-s', 'measure', '--', ...given],
    {encoding: 'utf8'},
  );
  return {
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
    stderr,
    status,
  };
};

test('--walk gives a line for each file, the same for a CSV and its GPX', () => {
  const points = readWalk(WALK).map(
    ({position: [lon, lat], accuracyM, time}) =>
      `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(time).toISOString()}</time><extensions><x:accuracy>${accuracyM}</x:accuracy></extensions></trkpt>`,
  );
  const gpx = saved(
    'walk.gpx',
    `<gpx xmlns:x="urn:x"><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );
  const {lines, status} = measure(
    '--walk',
    WALK,
    saved('other.csv', 'a,b\n1,2'),
    gpx,
  );
  const [{ellipsoidAreaM2, areaMarginM2}] = lines;
  expect(lines.slice(1)).toEqual([
    {error: expect.stringMatching(/other.csv needs the columns/)},
    lines[0],
  ]);
  expect(
    Math.abs(ellipsoidAreaM2 - truths['009.csv'].ellipsoidAreaM2),
  ).toBeLessThan(areaMarginM2);
  expect(status).toBe(1);
});

test('a text file is read as the Type screen reads it', () => {
  expect(
    measure(saved('deed.txt', '45, -100\r\nN 100 m\r\nE 50\r\nS 100\r\nW 49.9'))
      .lines,
  ).toMatchObject([
    {
      ellipsoidAreaM2: expect.closeTo(5000, 2),
      vertexCount: 4,
      misclosureM: expect.closeTo(0.1, 6),
    },
  ]);
  expect(measure(saved('bad.txt', '45, -100\nN 45 E 660'))).toEqual({
    lines: [],
    stderr: expect.stringMatching(/^Line 2 .*needs its unit/),
    status: 1,
  });
});
