import type {ByteSource} from '../../models/bytes';
import type {LayerDraft} from '../../models/layerDraft';
import {
  NeedsConversion,
  otherFormatError,
} from '../../services/formats/otherFormats';
import {forUpload} from '../../services/device/picker';
import {withFileContents} from '../../services/layers/withFileContents';
import type {AsyncThunk} from '../store/createStore';
import {requireConnection, type Task} from './tasks';

const LABELS = {
  uploading: 'Uploading',
  queued: 'Queued',
  converting: 'Converting',
  done: 'Done. Adding the layer',
  failed: 'Failed',
};

/** Has the backend read `file`. The draft describes the upload, not the GeoJSON. */
export const convertToDrafts =
  (file: ByteSource, task: Task): AsyncThunk<LayerDraft[]> =>
  async (dispatch, _getState, {backend}) => {
    const {readHead} = await import('../../services/formats/fileHead');
    const refusal = otherFormatError(file.name, await readHead(file));
    if (refusal && !(refusal instanceof NeedsConversion)) {
      throw refusal;
    }
    dispatch(requireConnection());
    const {convertFile} = await backend();
    const upload = await forUpload(file);
    const result = await convertFile(
      upload,
      ({status, uploaded}) =>
        task.onProgress(
          status === 'uploading' ? uploaded : null,
          LABELS[status],
        ),
      task.signal,
    ).finally(upload.release);

    // The result is in memory, so its drafts outlive the reader.
    return withFileContents(result, task.signal, async contents =>
      (contents.type === 'layers' ? contents.drafts : []).map(draft => {
        draft.notes.push(...result.notes);
        return {
          ...draft,
          source: file.name,
          facts: {...draft.facts, ...result.origin},
        };
      }),
    );
  };
