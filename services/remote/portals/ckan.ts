import {z} from 'zod';
import type {PortalResult} from '../../../models/catalog';
import {withPath, withQuery} from '../../../utils/url';
import {fetchJson, loose, looseList, looseText} from '../json';
import {linkResource, nextOffset, nothingToAdd, UNTITLED} from './results';
import type {Search} from './search';

/** Portals in several languages give a text for each. */
const NAME = z
  .union([
    z
      .record(z.string(), looseText)
      .transform(texts => texts.en || Object.values(texts).find(Boolean) || ''),
    looseText,
  ])
  .catch('');

const DATASET = z.object({
  id: looseText,
  name: looseText,
  title: NAME,
  author: looseText,
  organization: loose(z.object({title: NAME})),
  resources: looseList(
    z.object({
      name: NAME,
      url: looseText,
      format: looseText,
      wms_layer: looseText,
    }),
  ),
});

const REPLY = z
  .object({result: z.object({count: z.number(), results: z.array(DATASET)})})
  .describe('a CKAN search result');

const resultsOf = (dataset: z.infer<typeof DATASET>): PortalResult[] => {
  const {id, resources} = dataset;
  const title = dataset.title || dataset.name || UNTITLED;
  const publisher = dataset.organization?.title || dataset.author;
  const usable = resources.filter(link => linkResource(link, title));
  if (usable.length === 0) {
    return [
      {
        id,
        title,
        publisher,
        ...nothingToAdd(resources.map(({format}) => format)),
      },
    ];
  }
  return usable.flatMap((link, index) => {
    const isPart = usable.length > 1 && link.name && link.name !== title;
    const full = isPart ? `${title}: ${link.name}` : title;
    const opened = linkResource({...link, layer: link.wms_layer}, full);
    return opened
      ? {id: `${id}/${index}`, title: full, publisher, ...opened}
      : [];
  });
};

/** CKAN hands `q` to Solr, to which these characters are syntax. */
const asWords = (text: string): string =>
  text.replace(/[+\-&|!(){}[\]^"~*?:\\/]/g, '\\$&');

export const searchCkan: Search = async (
  portal,
  {text, start, count},
  context,
) => {
  const site = portal.url.replace(
    /\/api(\/3)?(\/action(\/\w*)?)?\/?(?=\?|$)/,
    '',
  );
  const url = withQuery(withPath(site, 'api/3/action/package_search'), {
    q: asWords(text) || undefined,
    ...(portal.filter && {fq: portal.filter}),
    rows: count,
    start: start ?? 0,
  });
  const {result} = await fetchJson(url, REPLY, context);
  return {
    results: result.results.flatMap(resultsOf),
    total: result.count,
    next: nextOffset(start, result.results.length, result.count),
  };
};
