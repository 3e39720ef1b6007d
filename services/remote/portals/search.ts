import type {Portal, PortalPage} from '../../../models/catalog';
import type {RequestContext} from '../../../models/service';

export interface PortalQuery {
  text: string;
  /** In the portal's own counting; null for the first page. */
  start: number | null;
  count: number;
}

export type Search = (
  portal: Portal,
  query: PortalQuery,
  context: RequestContext,
) => Promise<PortalPage>;
