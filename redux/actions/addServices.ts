import type {Resource} from '../../models/catalog';
import type {Layer} from '../../models/layer';
import type {ServiceOffer} from '../../models/service';
import {assertRoomFor} from '../../services/layers/newLayer';
import {CancelledError, messageOf, throwIfCancelled} from '../../utils/errors';
import type {AsyncThunk} from '../store/createStore';
import {addDrafts, addFile} from './addFiles';
import {presentLayers, putLayers} from './addLayers';
import type {AddStep} from './addSteps';
import {runTask} from './tasks';

const WORDING = {
  label: 'Loading from the server',
  failure: 'Could not add the data',
};

interface Offered {
  offer: ServiceOffer;
  resource?: Resource;
}

/** Each sublayer is added by itself, so that one that fails costs no other. */
export const addSublayers = (
  {offer, resource}: Offered,
  names: string[],
): AsyncThunk<AddStep | undefined> =>
  runTask(WORDING, task => async (dispatch, getState) => {
    const parts = offer.isOneMap ? [names] : names.map(name => [name]);
    assertRoomFor(parts.length, getState().layers.items);
    const added: Layer[] = [];
    const failures: string[] = [];
    for (const part of parts) {
      const [sublayer] = part;
      const title =
        (!offer.isOneMap &&
          offer.sublayers.find(({name}) => name === sublayer)?.title) ||
        offer.title;
      try {
        throwIfCancelled(task.signal);
        task.onProgress(null, `Loading ${title}`);
        const reload = resource && {resource, sublayer};
        const drafts = await offer.toDrafts(part, task);
        added.push(
          ...(await dispatch(
            putLayers(
              drafts.map(draft => ({draft, reload})),
              task,
            ),
          )),
        );
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          failures.push(`${title}: ${messageOf(error)}`);
        }
      }
    }
    if (added.length === 0) {
      throw failures.length > 0
        ? new Error(failures.join('\n\n'))
        : new CancelledError();
    }
    return dispatch(presentLayers(added, failures));
  });

/** A typed service address, or a catalog entry or portal result with its `name`. */
export const addResource = (
  resource: Resource,
  name?: string,
): AsyncThunk<AddStep | undefined> =>
  runTask(WORDING, (task): AsyncThunk<AddStep> => async dispatch => {
    const {openResource} = await import('../../services/remote/openResource');
    const opened = await openResource(resource, task);
    if (opened.type === 'file') {
      return dispatch(addFile(opened.file, task, resource));
    }
    const {offer} = opened;
    if (offer.sublayers.length > 0) {
      return {next: 'sublayers', offer, resource};
    }
    const drafts = await offer.toDrafts([], task);
    if (name && drafts.length === 1) {
      drafts[0].name = name;
    }
    return dispatch(addDrafts(drafts, task, resource));
  });
