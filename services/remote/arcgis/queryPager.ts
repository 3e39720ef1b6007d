import {z} from 'zod';
import type {RequestContext} from '../../../models/service';
import {queryValue, withPath, withQuery, type Query} from '../../../utils/url';
import {toWgs84} from '../../crs';
import type {Pager} from '../features/featureDraft';
import {fetchJson, looseList} from '../json';
import {fetchText, optional} from '../request';
import type {Description} from './arcgisService';
import {queryReply} from './queryReply';

const COUNT = z.object({count: z.number()});
const IDS = z
  .object({objectIdFieldName: z.string(), objectIds: looseList(z.number())})
  .describe('a list of feature ids');

export const queryPager = async (
  layerUrl: string,
  layer: Description,
  notes: string[],
  context: RequestContext,
): Promise<Pager> => {
  const where = queryValue(layerUrl, 'where') || '1=1';
  const url = withQuery(withPath(layerUrl, 'query'), {where, f: 'json'});
  const featuresUrl = withQuery(url, {
    outFields: '*',
    outSR: 4326,
    f: /geojson/i.test(layer.supportedQueryFormats) ? 'geojson' : 'json',
  });

  const getPage = async (query: Query) => {
    const text = await fetchText(withQuery(featuresUrl, query), context);
    const {features, crs, hasMore} = queryReply(text, layer.fields);
    const toLonLat = crs ? await toWgs84(crs, notes) : undefined;
    return {features, toLonLat, size: text.length, isLast: !hasMore};
  };

  const byOffset = async (): Promise<Pager> => {
    const countUrl = withQuery(url, {returnCountOnly: true});
    const total = (await optional(fetchJson(countUrl, COUNT, context)))?.count;
    const idField = layer.fields.find(
      ({type}) => type === 'esriFieldTypeOID',
    )?.name;
    const seen = new Set<string>();
    let resultOffset = 0;
    let firstFeature: string | undefined;
    return async count => {
      const resultRecordCount = Math.min(count, layer.maxRecordCount);
      const page = await getPage({
        resultOffset,
        resultRecordCount,
        orderByFields: idField,
      });
      const isFull = page.features.length >= resultRecordCount;
      const opening = JSON.stringify(page.features[0]);
      if (opening && opening === firstFeature && seen.size === 0) {
        // The server ignores the offset.
        return {...page, features: [], total, isLast: true};
      }
      firstFeature ??= opening;
      // A short page was either cut off or filtered. Stepping by what came
      // misses nothing in either case, but its features may come again.
      resultOffset += page.features.length || resultRecordCount;
      const features = page.features.filter(
        feature => seen.size === 0 || !seen.has(JSON.stringify(feature)),
      );
      if (!isFull && !page.isLast) {
        features.forEach(feature => seen.add(JSON.stringify(feature)));
      }
      // Some servers, such as Koop, do not flag a GeoJSON page that is cut off.
      const hasMore =
        total === undefined
          ? isFull
          : page.features.length > 0 && resultOffset < total;
      return {...page, features, total, isLast: page.isLast && !hasMore};
    };
  };

  // A server that cannot page still lists every id, whatever its limit.
  const byIds = async (): Promise<Pager> => {
    const idsUrl = withQuery(url, {returnIdsOnly: true});
    const {objectIdFieldName: id, objectIds} = await fetchJson(
      idsUrl,
      IDS,
      context,
    );
    const total = objectIds.sort((a, b) => a - b).length;
    let start = 0;
    return async count => {
      const end = Math.min(
        total,
        start + Math.min(count, layer.maxRecordCount),
      );
      const range = `${id} >= ${objectIds[start]} AND ${id} <= ${objectIds[end - 1]}`;
      const page = await getPage(
        total > 0 ? {where: `(${where}) AND ${range}`} : {},
      );
      start = end;
      return {...page, total, isLast: end === total};
    };
  };

  return layer.advancedQueryCapabilities?.supportsPagination
    ? byOffset()
    : byIds();
};
