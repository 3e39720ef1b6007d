import {z} from 'zod';
import {hostNameOf, resolveUrl, withQuery} from '../../../utils/url';
import {fetchJson, loose, looseText} from '../json';
import {nextOffset, UNTITLED} from './results';
import type {Search} from './search';

// The Discovery API refuses an offset and limit that add up to more.
const MAX_RESULTS = 10000;

const REPLY = z
  .object({
    resultSetSize: z.number(),
    results: z.array(
      z.object({
        resource: z.object({
          id: z.string(),
          name: looseText,
          attribution: looseText,
        }),
        owner: loose(z.object({display_name: looseText})),
      }),
    ),
  })
  .describe('a Socrata search result');

export const searchSocrata: Search = async (
  {url},
  {text, start, count},
  context,
) => {
  const search = withQuery(resolveUrl('/api/catalog/v1', url), {
    q: text || undefined,
    domains: hostNameOf(url),
    search_context: hostNameOf(url),
    only: 'dataset',
    limit: Math.min(count, MAX_RESULTS - (start ?? 0)),
    offset: start ?? 0,
  });
  const {results, resultSetSize} = await fetchJson(search, REPLY, context);
  return {
    results: results.map(({resource, owner}) => ({
      id: resource.id,
      title: resource.name || UNTITLED,
      publisher: resource.attribution || (owner?.display_name ?? ''),
      format: 'Socrata dataset',
      resource: {type: 'socrataRows', url, datasetId: resource.id},
    })),
    total: resultSetSize,
    next: nextOffset(
      start,
      results.length,
      Math.min(resultSetSize, MAX_RESULTS),
    ),
  };
};
