import type {Catalog, Portal, PortalPage} from '../../models/catalog';
import {catalogTable} from '../../services/storage/tables';
import {newId} from '../../utils/ids';
import {unusedName} from '../../utils/unusedName';
import {selectCatalogs} from '../selectors/collections';
import {catalogRemoved, catalogsPut} from '../slices/catalogsSlice';
import type {AsyncThunk} from '../store/createStore';
import {confirm, reporting} from './notices';
import {requestContext, requireConnection} from './tasks';

/** Gives the catalog's id. One that is there already is not listed twice. */
export const addCatalog =
  (text: string, fileName: string): AsyncThunk<string> =>
  async (dispatch, getState, {db}) => {
    const {parseCatalog} =
      await import('../../services/remote/catalog/parseCatalog');
    const catalog = {...parseCatalog(text, fileName), id: newId()};
    const known = selectCatalogs(getState());
    const listing = JSON.stringify(catalog.entries);
    const same = known.find(({entries}) => JSON.stringify(entries) === listing);
    if (same) {
      return same.id;
    }
    const namesake = known.find(({name}) => name === catalog.name);
    if (namesake) {
      const question = confirm(
        `Replace ${namesake.name}?`,
        'A catalog of this name has other entries. Close this to keep both.',
        {label: 'Replace catalog', isDestructive: true},
      );
      if (await dispatch(question)) {
        catalog.id = namesake.id;
      } else {
        catalog.name = unusedName(catalog.name, known);
      }
    }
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
