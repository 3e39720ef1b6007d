import type {ServiceSettings, ServiceType} from './serviceType';

export interface Portal {
  type: 'ckan' | 'csw' | 'socrata';
  url: string;
  /** The Solr filter to which the catalog narrows a CKAN portal. */
  filter?: string;
}

/** The ending of a `fileName` tells the file's format. */
export type Resource =
  | ({type: 'service'; service: ServiceType; url: string} & ServiceSettings)
  | {type: 'download'; url: string; fileName: string}
  | {type: 'inline'; text: string; fileName: string}
  | {type: 'socrataRows'; url: string; datasetId: string};

export type CatalogEntry = {
  /** Unique in its catalog. */
  id: string;
  name: string;
  description?: string;
  /** Why it cannot be opened. */
  unavailable?: string;
} & (
  | {type: 'group'; children: CatalogEntry[]}
  | {type: 'portal'; portal: Portal}
  /** The resource is null where the entry is unavailable. */
  | {type: 'item'; resource: Resource | null}
);

export interface Catalog {
  id: string;
  name: string;
  entries: CatalogEntry[];
  portals: Portal[];
}

export interface PortalResult {
  id: string;
  title: string;
  /** Empty where the portal names none. */
  publisher: string;
  format: string;
  resource: Resource | null;
  /** Why the resource is null. */
  unavailable?: string;
}

export interface PortalPage {
  results: PortalResult[];
  /** Counts datasets. A CKAN dataset gives a result for each file that opens. */
  total: number;
  /** The `start` of the next page, or null at the end. */
  next: number | null;
}
