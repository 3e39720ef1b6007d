import type {SqlReader} from '../../../models/sql';
import {toWgs84} from '../../crs';
import {isWkt} from '../../crs/crsCode';

export interface SpatialSystem {
  /** As in "EPSG:4326". */
  code: string;
  name: string;
  definition: string;
}

export const quoted = (name: string): string =>
  `"${name.replaceAll('"', '""')}"`;

export const spatialSystem = async (
  db: SqlReader,
  id: number,
): Promise<SpatialSystem> => {
  const [system] = await db.all<SpatialSystem>(
    `SELECT ifnull(upper(organization) || ':' || organization_coordsys_id, '') AS code,
       ifnull(srs_name, '') || '' AS name, ifnull(definition, '') || '' AS definition
     FROM gpkg_spatial_ref_sys WHERE srs_id = ?`,
    [id],
  );
  return system ?? {code: `EPSG:${id}`, name: 'unnamed', definition: ''};
};

/** Its code, or else the definition in the file; null if neither can be converted. */
export const knownCrs = ({
  code,
  definition,
}: SpatialSystem): Promise<string | null> => {
  const tried = (crs: string) => toWgs84(crs).then(() => crs);
  return tried(code)
    .catch(() => (isWkt(definition) ? tried(definition) : null))
    .catch(() => null);
};
