import type {Portal, PortalPage} from '../../../models/catalog';
import type {RequestContext} from '../../../models/service';
import type {Search} from './search';

const PAGE_SIZE = 20;

const SEARCHES: Record<Portal['type'], () => Promise<Search>> = {
  ckan: async () => (await import('./ckan')).searchCkan,
  csw: async () => (await import('./csw')).searchCsw,
  socrata: async () => (await import('./socrata')).searchSocrata,
};

/** `start` is null, or the `next` of the page before. An empty query lists all. */
export const searchPortal = async (
  portal: Portal,
  query: string,
  start: number | null,
  context: RequestContext,
): Promise<PortalPage> => {
  const search = await SEARCHES[portal.type]();
  return search(portal, {text: query.trim(), start, count: PAGE_SIZE}, context);
};
