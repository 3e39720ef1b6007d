import type {ShareRecord} from '../../models/backend';
import {defineTable} from './defineTable';

export const shareTable = defineTable<ShareRecord>('shares', {
  id: 'plain',
  url: 'plain',
  createdAt: 'plain',
  snapshot: 'json',
  deleteKey: 'plain',
});
