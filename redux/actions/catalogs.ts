import type {Catalog, Portal, PortalPage} from '../../models/catalog';
import {catalogTable} from '../../services/storage/tables';
import {newId} from '../../utils/ids';
import {catalogRemoved, catalogsPut} from '../slices/catalogsSlice';
import type {AsyncThunk} from '../store/createStore';
import {confirm, reporting} from './notices';
import {requestContext, requireConnection} from './tasks';

/** Gives the new catalog's id. */
export const addCatalog =
  (text: string, fileName: string): AsyncThunk<string> =>
  async (dispatch, _getState, {db}) => {
    const {parseCatalog} =
      await import('../../services/remote/catalog/parseCatalog');
    const catalog = {...parseCatalog(text, fileName), id: newId()};
    await db.write([catalogTable.put([catalog])]);
    dispatch(catalogsPut([catalog]));
    return catalog.id;
  };

export const removeCatalog = ({id, name}: Catalog): AsyncThunk =>
  reporting(
    'Could not remove the catalog',
    async (dispatch, _getState, {db}) => {
      const action = {label: 'Remove catalog', isDestructive: true};
      if (
        await dispatch(
          confirm(
            `Remove ${name}?`,
            'Layers that came from it stay on the map.',
            action,
          ),
        )
      ) {
        await db.write([catalogTable.remove([id])]);
        dispatch(catalogRemoved(id));
      }
    },
  );

export const findDatasets =
  (
    portal: Portal,
    query: string,
    start: number | null,
    signal: AbortSignal,
  ): AsyncThunk<PortalPage> =>
  async dispatch => {
    dispatch(requireConnection());
    const {searchPortal} =
      await import('../../services/remote/portals/searchPortal');
    return searchPortal(portal, query, start, dispatch(requestContext(signal)));
  };
