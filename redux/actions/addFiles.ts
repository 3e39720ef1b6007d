import type {ByteSource} from '../../models/bytes';
import type {Resource} from '../../models/catalog';
import type {LonLat} from '../../models/geo';
import type {LayerDraft} from '../../models/layerDraft';
import {NeedsConversion} from '../../services/formats/otherFormats';
import {pickFile} from '../../services/device/picker';
import type {OfferedFile} from '../../services/device/types';
import {placedModel} from '../../services/layers/placedModel';
import {withFileContents} from '../../services/layers/withFileContents';
import {CancelledError} from '../../utils/errors';
import type {AsyncThunk} from '../store/createStore';
import {addLayers} from './addLayers';
import type {AddStep} from './addSteps';
import {addCatalog} from './catalogs';
import {convertToDrafts} from './convert';
import {confirm, reporting} from './notices';
import {runTask, type Task} from './tasks';

/** `sublayers` names the part of `resource` that each draft came from. */
export const addDrafts =
  (
    drafts: LayerDraft[],
    task: Task,
    resource?: Resource,
    sublayers?: string[],
  ): AsyncThunk<AddStep> =>
  async dispatch => {
    const unplaced = drafts.find(
      ({content}) => content.type === 'model' && !content.position,
    );
    const arrivals = drafts.map((draft, index) => ({
      draft,
      reload: resource && {resource, sublayer: sublayers?.[index]},
    }));
    return unplaced
      ? {next: 'placeModel', draft: unplaced}
      : dispatch(addLayers(arrivals, task));
  };

const addReadable =
  (file: ByteSource, task: Task, resource?: Resource): AsyncThunk<AddStep> =>
  dispatch =>
    withFileContents(file, task.signal, async (contents): Promise<AddStep> => {
      switch (contents.type) {
        case 'table':
          return {next: 'csvMapping', table: contents.table, resource};
        case 'catalog':
          return {
            next: 'catalog',
            catalogId: await dispatch(addCatalog(contents.text, file.name)),
          };
        case 'layers':
          return dispatch(addDrafts(contents.drafts, task, resource));
      }
    });

const addConverted =
  (file: ByteSource, task: Task, resource?: Resource): AsyncThunk<AddStep> =>
  async dispatch =>
    dispatch(
      addDrafts(await dispatch(convertToDrafts(file, task)), task, resource),
    );

/** A file that only Convert reads leaves the device once the user has agreed. */
export const addFile =
  (file: ByteSource, task: Task, resource?: Resource): AsyncThunk<AddStep> =>
  dispatch =>
    dispatch(addReadable(file, task, resource)).catch(async error => {
      if (!(error instanceof NeedsConversion)) {
        throw error;
      }
      const question = confirm(
        `Convert ${file.name}?`,
        'This format is read by the FieldGlobe server. The file is uploaded, and comes back as a layer.',
        {label: 'Convert'},
      );
      if (!(await dispatch(question))) {
        throw new CancelledError();
      }
      return dispatch(addConverted(file, task, resource));
    });

const WAYS = {open: addFile, convert: addConverted};

export const addOfferedFile = (
  {name, take}: OfferedFile,
  verb: keyof typeof WAYS = 'open',
): AsyncThunk<AddStep | undefined> =>
  runTask(
    {label: `Reading ${name}`, failure: `Could not ${verb} ${name}`},
    task => async dispatch => {
      const file = await take();
      const step = await dispatch(WAYS[verb](file, task)).catch(async error => {
        await file.release();
        throw error;
      });
      if (step.next === 'csvMapping' || step.next === 'placeModel') {
        return {...step, release: file.release};
      }
      await file.release();
      return step;
    },
  );

export const addPickedFile = (
  verb: keyof typeof WAYS = 'open',
): AsyncThunk<AddStep | undefined> =>
  reporting(`Could not ${verb} the file`, async dispatch => {
    // The readers load while the user chooses.
    const [file] = await Promise.all([
      pickFile(),
      import('../../services/formats/readFile'),
    ]);
    return file ? dispatch(addOfferedFile(file, verb)) : undefined;
  });

export const placeModel = (
  draft: LayerDraft,
  position: LonLat,
): AsyncThunk<AddStep | undefined> =>
  runTask(
    {label: `Adding ${draft.name}`, failure: 'Could not add the model'},
    task => addDrafts([placedModel(draft, position)], task),
  );
