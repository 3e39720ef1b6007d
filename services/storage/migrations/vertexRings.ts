import type {LonLat} from '../../../models/geo';
import type {SqlReader, SqlStatement} from '../../../models/sql';

const verticesAt = (positions: LonLat[]) =>
  positions.map(position => ({position}));

const editOf = (text: string): string => {
  const {at, removed, inserted, before, after} = JSON.parse(text);
  const added = {openRing: 0, closure: null};
  return JSON.stringify({
    splices: [
      {
        ring: 0,
        at,
        removed: verticesAt(removed),
        inserted: verticesAt(inserted),
      },
    ],
    before: {...before, ...added},
    after: {...after, ...added},
  });
};

/** Version 1 held one list of bare positions, and each measurement again as a feature. */
export const vertexRings = async (db: SqlReader): Promise<SqlStatement[]> => {
  const [measurements, edits] = await Promise.all([
    db.all<{id: string; vertices: string}>(
      'SELECT id, vertices FROM measurements',
    ),
    db.all<{step: number; edit: string}>('SELECT step, edit FROM draftEdits'),
  ]);
  return [
    {
      sql: 'DELETE FROM features WHERE layerId IN (SELECT id FROM measurements)',
    },
    {sql: 'ALTER TABLE measurements RENAME COLUMN vertices TO rings'},
    {sql: 'ALTER TABLE measurements ADD COLUMN areaMarginM2 REAL'},
    {sql: "ALTER TABLE measurements ADD COLUMN closure TEXT DEFAULT 'null'"},
    {
      sql: 'UPDATE measurements SET rings = ? WHERE id = ?',
      rows: measurements.map(({id, vertices}) => [
        JSON.stringify([verticesAt(JSON.parse(vertices))]),
        id,
      ]),
    },
    {
      sql: 'UPDATE draftEdits SET edit = ? WHERE step = ?',
      rows: edits.map(({step, edit}) => [editOf(edit), step]),
    },
  ];
};
