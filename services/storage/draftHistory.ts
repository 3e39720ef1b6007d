import type {DraftHistory} from '../../models/measurement';
import type {SqlReader, SqlStatement} from '../../models/sql';
import {replay} from '../measure/history';
import {putAppState, readAppState} from './appState';

export const readDraftHistory = async (
  db: SqlReader,
): Promise<DraftHistory> => {
  const [rows, applied = 0] = await Promise.all([
    db.all<{edit: string}>('SELECT edit FROM draftEdits ORDER BY step'),
    readAppState(db, 'appliedDraftEdits'),
  ]);
  return replay(
    rows.map(row => JSON.parse(row.edit)),
    applied,
  );
};

/** Writes only the steps that `stored` lacks, so an edit costs the same at any size. */
export const putDraftHistory = (
  {edits, applied}: DraftHistory,
  stored: DraftHistory,
): SqlStatement[] => {
  const firstNew = edits.findIndex((edit, step) => edit !== stored.edits[step]);
  const kept = firstNew < 0 ? edits.length : firstNew;
  return [
    {sql: 'DELETE FROM draftEdits WHERE step >= ?', rows: [[kept]]},
    {
      sql: 'INSERT INTO draftEdits VALUES (?, ?)',
      rows: edits
        .slice(kept)
        .map((edit, at) => [kept + at, JSON.stringify(edit)]),
    },
    putAppState('appliedDraftEdits', applied),
  ];
};
