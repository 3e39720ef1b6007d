import type {Layer} from '../../models/layer';
import type {LayerDraft} from '../../models/layerDraft';
import type {Snapshot} from '../../models/snapshot';
import {NeedsConversion} from '../../services/formats/otherFormats';
import {withFileContents} from '../../services/layers/withFileContents';
import {openResource} from '../../services/remote/openResource';
import type {AsyncThunk} from '../store/createStore';
import {putLayers} from './addLayers';
import {csvTools} from './addTables';
import {convertToDrafts} from './convert';
import {runTask, type Task} from './tasks';
import {resumeTimeSlider} from './time';

const download =
  (
    {reload, id, name, order, visible, opacity, style}: Layer,
    task: Task,
  ): AsyncThunk =>
  async dispatch => {
    const put = async (drafts: LayerDraft[]) => {
      const draft =
        drafts.find(candidate => candidate.name === name) ?? drafts[0];
      if (!draft) {
        throw new Error('The server no longer has this data.');
      }
      await dispatch(
        putLayers(
          [{draft, reload, preset: {id, name, order, visible, opacity, style}}],
          task,
        ),
      );
    };
    if (!reload) {
      throw new Error('The link does not say how to load this layer.');
    }
    const {resource, sublayer, csv} = reload;
    const opened = await openResource(resource, task);
    if (opened.type === 'offer') {
      return put(await opened.offer.toDrafts(sublayer ? [sublayer] : [], task));
    }
    return withFileContents(opened.file, task.signal, contents =>
      contents.type === 'table' && csv
        ? put([contents.table.toDraft(csv, dispatch(csvTools(task.signal)))])
        : put(contents.type === 'layers' ? contents.drafts : []),
    ).catch(async error => {
      if (!(error instanceof NeedsConversion)) {
        throw error;
      }
      await put(await dispatch(convertToDrafts(opened.file, task)));
    });
  };

/** A link holds no features, so the visitor fetches them from their source. */
export const downloadSharedLayers =
  (layers: Layer[], time: Snapshot['time']): AsyncThunk =>
  async dispatch => {
    for (const layer of layers) {
      const wording = {
        label: `Loading ${layer.name}`,
        failure: `Could not load ${layer.name}`,
      };
      await dispatch(runTask(wording, task => download(layer, task)));
    }
    const timed = layers.find(({id}) => id === time?.layerId);
    if (timed && time) {
      await dispatch(resumeTimeSlider(timed, time.moment));
    }
  };
