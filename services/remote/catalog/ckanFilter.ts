import {queryOf} from '../../../utils/url';
import {recordOf, stringOf} from '../../formats/json/values';

// In brackets, a clause that only excludes matches nothing.
const bracketed = (clause: string): string =>
  clause.startsWith('-') ? `(*:* ${clause})` : `(${clause})`;

const clausesOf = (search: unknown): string[] => {
  const {q, fq} =
    typeof search === 'string' ? queryOf(`?${search}`) : recordOf(search);
  return [q, fq].flat().flatMap(clause => stringOf(clause)?.trim() || []);
};

/** A `filterQuery` lists searches whose results are joined: one Solr filter. */
export const ckanFilter = (filterQuery: unknown): string | undefined => {
  const searches = [filterQuery]
    .flat()
    .map(search => clausesOf(search).map(bracketed).join(' AND '))
    .filter(Boolean);
  return searches.length > 0
    ? `+(${searches.map(bracketed).join(' OR ')})`
    : undefined;
};
