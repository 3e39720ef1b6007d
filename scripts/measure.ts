import path from 'node:path';
import type {ByteSource} from '../models/bytes';
import type {ReadContext} from '../services/formats/types';
import {readWholeText} from '../services/formats/wholeText';
import {measureGeometry} from '../services/measure/geometryFigures';
import {
  measureShape,
  pointCount,
  type Figures,
} from '../services/measure/outline';
import {readTyped} from '../services/measure/typed/readTyped';
import {vertexAt, withoutRepeats} from '../services/measure/vertices';
import {walkTrack} from '../services/measure/walk/track';
import {messageOf} from '../utils/errors';
import {withDiskFile} from './inspect/diskFile';
import {forEachFeature} from './measure/features';
import {pointsOfWalk} from './measure/walkFile';

type Job = (file: ByteSource, context: ReadContext) => Promise<void>;

const USAGE = `Usage: npm run -s measure -- FILE.geojson
       npm run -s measure -- FILE.txt
       npm run -s measure -- --walk FILE...`;

const print = (figures: Figures | null, more?: object): void =>
  console.log(
    JSON.stringify({
      lengthM: figures?.lengthM ?? null,
      areaM2: figures?.areaM2 ?? null,
      ellipsoidAreaM2: figures?.ellipsoidAreaM2 ?? null,
      selfIntersects: figures?.selfIntersects ?? false,
      ...more,
    }),
  );

const measureFeatures: Job = (file, context) =>
  forEachFeature(file, context, ({geometry}) =>
    print(geometry && measureGeometry(geometry)),
  );

const measureText: Job = async file => {
  const {positions, cutOuts, closure} = readTyped(
    await readWholeText(file),
    null,
  );
  const rings = [positions, ...cutOuts].map(ring =>
    withoutRepeats(ring.map(vertexAt)),
  );
  const outline = measureShape({type: 'area', rings});
  print(outline, {
    vertexCount: pointCount(outline),
    misclosureM: closure?.misclosureM,
  });
};

const measureWalk: Job = async (file, context) => {
  const ring = walkTrack(await pointsOfWalk(file, context), 'area');
  if (ring.length === 0) {
    throw new Error(`${file.name} holds no track with usable fixes.`);
  }
  const outline = measureShape({type: 'area', rings: [ring]});
  print(outline, {
    vertexCount: ring.length,
    areaMarginM2: outline.areaMarginM2,
  });
};

const run = async (job: Job, names: string[]): Promise<void> => {
  for (const name of names) {
    // npm runs scripts from the project's root, not from where it was called.
    await withDiskFile(
      path.resolve(process.env.INIT_CWD ?? '', name),
      job,
    ).catch(error => {
      console.error(messageOf(error));
      process.exitCode = 1;
      if (job === measureWalk) {
        // Keeps each line beside its file.
        console.log(JSON.stringify({error: messageOf(error)}));
      }
    });
  }
};

const given = process.argv.slice(2);
const names = given.filter(argument => argument !== '--walk');
if (names.length > 0 && names.length < given.length) {
  run(measureWalk, names);
} else if (names.length === 1 && !names[0].startsWith('-')) {
  run(/\.(txt|csv)$/i.test(names[0]) ? measureText : measureFeatures, names);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
