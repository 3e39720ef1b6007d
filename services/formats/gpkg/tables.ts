import type {SqlReader} from '../../../models/sql';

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
