import {zipSync} from 'fflate';
import {withDiskFile} from '../../../scripts/inspect/diskFile';
import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {createFeatureSummary} from '../../../services/attributes';
import {exactJson, parseCells} from '../../../services/attributes/exactNumbers';
import {openArchive} from '../../../services/device/archive.web';
import {memoryFile} from '../../../services/formats/memoryFile';
import {readFile} from '../../../services/formats/readFile';
import {samplePath} from '../../support/samples';

export const tools = {signal: {aborted: false}, lookUpZips: async () => []};

export const fileOf = (name, content) =>
  memoryFile(
    name,
    Buffer.from(
      typeof content === 'string' || ArrayBuffer.isView(content)
        ? content
        : JSON.stringify(content),
    ),
  );

export const zipOf = files =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [
        path,
        new Uint8Array(Buffer.from(content)),
      ]),
    ),
  );

export const contextOf = (signal = {aborted: false}) => ({
  openArchive,
  // better-sqlite3 opens a buffer as a database in memory.
  openDatabase: async file => openNodeDatabase(await file.read(0, file.size)),
  signal,
});

export const open = (name, content, signal) =>
  readFile(fileOf(name, content), contextOf(signal));

/** A draft with its features and their summary, as an import leaves it. */
export const drain = async draft => {
  const summary = createFeatureSummary();
  const batches = [];
  await draft.readFeatures?.(async batch => batches.push(batch));
  const features = batches.flat();
  features.forEach(summary.add);
  return {
    ...summary.finish(),
    ...draft,
    features,
    batchCount: batches.length,
    geometries: features.map(({geometry}) => geometry),
    rows: features.map(({properties}) => parseCells(exactJson(properties))),
  };
};

export const layersOf = ({drafts = [], table}) =>
  Promise.all(
    (table ? [table.toDraft(table.suggested, tools)] : drafts).map(drain),
  );

export const load = async (name, content) =>
  (await layersOf(await open(name, content)))[0];

export const withSample = (path, check) =>
  withDiskFile(samplePath(path), async (file, context) =>
    check(await readFile(file, context), () => context.openDatabase(file)),
  );

/** Matches numbers, or nested lists of them, to 0.0001. */
export const near = value =>
  Array.isArray(value)
    ? value.map(near)
    : value === null
      ? null
      : expect.closeTo(value, 3.7);
