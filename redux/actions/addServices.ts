import type {Resource} from '../../models/catalog';
import type {ServiceOffer} from '../../models/service';
import type {AsyncThunk} from '../store/createStore';
import {addDrafts, addFile} from './addFiles';
import type {AddStep} from './addSteps';
import {runTask, type Task} from './tasks';

const WORDING = {
  label: 'Loading from the server',
  failure: 'Could not add the data',
};

interface Offered {
  offer: ServiceOffer;
  resource?: Resource;
}

const addOffered =
  (
    {offer, resource}: Offered,
    names: string[],
    task: Task,
  ): AsyncThunk<AddStep> =>
  async dispatch =>
    dispatch(
      addDrafts(await offer.toDrafts(names, task), task, resource, names),
    );

export const addSublayers = (
  offered: Offered,
  names: string[],
): AsyncThunk<AddStep | undefined> =>
  runTask(WORDING, task => addOffered(offered, names, task));

/** A typed service address, a catalog entry or a portal result. */
export const addResource = (
  resource: Resource,
): AsyncThunk<AddStep | undefined> =>
  runTask(WORDING, (task): AsyncThunk<AddStep> => async dispatch => {
    const {openResource} = await import('../../services/remote/openResource');
    const opened = await openResource(resource, task);
    if (opened.type === 'file') {
      return dispatch(addFile(opened.file, task, resource));
    }
    const offered = {offer: opened.offer, resource};
    return opened.offer.sublayers.length > 0
      ? {next: 'sublayers', ...offered}
      : dispatch(addOffered(offered, [], task));
  });
