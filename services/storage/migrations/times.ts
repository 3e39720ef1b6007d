import type {SqlStatement} from '../../../models/sql';

const SPANS = `SELECT value ->> '$.span[0]' AS first,
    max(value ->> '$.span[0]', (value ->> '$.span[1]') - 1) AS last
  FROM features, json_each(appearances) WHERE layerId = layers.id`;
const whereBounded = (column: string, otherwise: string): string =>
  `iif(abs(${column}) < 8e15, ${column}, ${otherwise})`;

/**
 * Version 1 took a date for its first instant, kept the slider within a CZML
 * clock, and drew no paths. A new revision has the layer drawn afresh.
 */
export const periodsAndPaths = async (): Promise<SqlStatement[]> =>
  [
    // The slider reads a field's times again when it next opens.
    `UPDATE layers SET timing = json_set(timing, '$.range', NULL)
     WHERE timeField IS NOT NULL`,
    `UPDATE layers SET revision = revision + 1,
       timing = json_set(timing, '$.range', (
         SELECT json_array(min(${whereBounded('first', 'NULL')}), max(${whereBounded('last', whereBounded('first', 'NULL'))}))
         FROM (${SPANS} UNION ALL SELECT timing ->> '$.range[0]',
           max(timing ->> '$.range[0]', (timing ->> '$.range[1]') - 1))) -> '$')
     WHERE kind = 'czml' AND timing ->> '$.range' IS NOT NULL`,
    `UPDATE features SET appearances = json_insert(appearances, '$[#]', json_object(
       'geometry', json_set(geometry, '$.type', 'LineString'),
       'span', json_array(appearances ->> '$[0].span[0]', appearances ->> '$[#-1].span[1]'),
       'isPath', json('true')))
     WHERE json_array_length(appearances) > 1 AND geometry ->> '$.type' = 'MultiPoint'`,
  ].map(sql => ({sql}));
