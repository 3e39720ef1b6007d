import type {SqlStatement} from '../../../models/sql';

/** Links that were made before have no key, and stay listed. */
export const addShareKeys = async (): Promise<SqlStatement[]> => [
  {sql: 'ALTER TABLE shares ADD COLUMN deleteKey TEXT'},
];
