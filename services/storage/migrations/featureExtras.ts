import type {SqlStatement} from '../../../models/sql';

/** Makes room for what the app knows of a feature besides the file's attributes. */
export const addFeatureExtras = async (): Promise<SqlStatement[]> => [
  {sql: 'ALTER TABLE features ADD COLUMN extras TEXT'},
];
