import path from 'node:path';
import type {IncomingFeature} from '../models/layerDraft';
import {readFile} from '../services/formats/readFile';
import {measureGeometry} from '../services/measure/geometryFigures';
import {messageOf} from '../utils/errors';
import {withDiskFile} from './inspect/diskFile';

const lineFor = ({geometry}: IncomingFeature): string => {
  const figures = geometry && measureGeometry(geometry);
  return JSON.stringify({
    lengthM: figures?.lengthM ?? null,
    areaM2: figures?.areaM2 ?? null,
    ellipsoidAreaM2: figures?.ellipsoidAreaM2 ?? null,
    selfIntersects: figures?.selfIntersects ?? false,
  });
};

const measureFile = (location: string): Promise<void> =>
  withDiskFile(location, async (file, context) => {
    const contents = await readFile(file, context);
    const drafts = contents.type === 'layers' ? contents.drafts : [];
    if (!drafts.some(draft => draft.readFeatures)) {
      throw new Error(`${file.name} holds no lines or polygons.`);
    }
    for (const draft of drafts) {
      await draft.readFeatures?.(async batch =>
        batch.forEach(feature => console.log(lineFor(feature))),
      );
      draft.notes.forEach(note => console.error(note));
    }
  });

if (process.argv.length === 3) {
  // npm runs scripts from the project's root, not from where it was called.
  measureFile(path.resolve(process.env.INIT_CWD ?? '', process.argv[2])).catch(
    error => {
      console.error(messageOf(error));
      process.exitCode = 1;
    },
  );
} else {
  console.error('Usage: npm run -s measure -- FILE.geojson');
  process.exitCode = 2;
}
