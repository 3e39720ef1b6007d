import type {WalkPhase} from '../../models/measurement';
import type {SqlReader, SqlStatement} from '../../models/sql';
import {extendTrail, trailVertices, type Trail} from '../measure/trail';
import {putAppState, readAppState} from './appState';

interface StoredWalk {
  phase: WalkPhase;
  trail: Trail | null;
}

export const readWalk = async (db: SqlReader): Promise<StoredWalk> => {
  const [rows, phase = 'off'] = await Promise.all([
    db.all<{vertex: string}>('SELECT vertex FROM walkedVertices ORDER BY step'),
    readAppState(db, 'walkPhase'),
  ]);
  return {
    phase,
    trail: extendTrail(
      null,
      rows.map(row => JSON.parse(row.vertex)),
    ),
  };
};

/** Writes only the vertices that `stored` lacks. */
export const putWalk = (
  {phase, trail}: StoredWalk,
  stored: Trail | null,
): SqlStatement[] => {
  const kept = stored && stored.first === trail?.first ? stored.count : 0;
  return [
    {sql: 'DELETE FROM walkedVertices WHERE step >= ?', rows: [[kept]]},
    {
      sql: 'INSERT INTO walkedVertices VALUES (?, ?)',
      rows: trailVertices(trail, kept).map((vertex, at) => [
        kept + at,
        JSON.stringify(vertex),
      ]),
    },
    putAppState('walkPhase', phase),
  ];
};
