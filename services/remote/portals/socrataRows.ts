import {z} from 'zod';
import type {RequestContext, ServiceOffer} from '../../../models/service';
import {resolveUrl, withQuery} from '../../../utils/url';
import {
  listOf,
  recordOf,
  stringOf,
  type JsonObject,
} from '../../formats/json/values';
import {attributeOf} from '../../formats/numbers';
import {
  featureDraft,
  type Pager,
  type RawFeature,
} from '../features/featureDraft';
import {fetchJson, looseList, looseText, parseReply} from '../json';
import {eachInTurn} from '../offer';
import {htmlToText} from '../../../utils/htmlToText';
import {fetchText} from '../request';

const VIEW = z
  .object({
    name: z.string(),
    description: looseText,
    attribution: looseText,
    childViews: looseList(z.string()),
    columns: looseList(
      z.object({fieldName: z.string(), dataTypeName: looseText}),
    ),
  })
  .describe('a Socrata dataset');

const ROWS = z.array(z.unknown()).describe('a list of rows');

type Column = z.infer<typeof VIEW>['columns'][number];

const pointAt = (lon: unknown, lat: unknown) =>
  lon === undefined || lat === undefined
    ? null
    : {type: 'Point', coordinates: [lon, lat]};

const wordsOf = (value: unknown): string =>
  Object.values(recordOf(value))
    .filter(part => stringOf(part)?.trim())
    .join(', ');

const addressIn = (json: unknown): string => {
  try {
    return wordsOf(JSON.parse(`${json}`));
  } catch {
    return wordsOf(json);
  }
};

/** A location, a point, a link or a phone number comes as an object. */
const cellValue = (value: unknown): unknown => {
  const {human_address, latitude, longitude, type, coordinates} =
    recordOf(value);
  if (coordinates) {
    return type === 'Point'
      ? listOf(coordinates).slice(0, 2).reverse().join(', ')
      : value;
  }
  return human_address || latitude
    ? addressIn(human_address) ||
        [latitude ?? [], longitude ?? []].flat().join(', ')
    : wordsOf(value) || value;
};

/** A place is a geometry column, an older "location" or two plain columns. */
const rowReader = (columns: Column[]): ((row: JsonObject) => RawFeature) => {
  const ofType = (pattern: RegExp) =>
    columns
      .filter(({dataTypeName}) => pattern.test(dataTypeName))
      .map(({fieldName}) => fieldName);
  const named = (pattern: RegExp) =>
    columns.find(({fieldName}) => pattern.test(fieldName))?.fieldName ?? '';
  const [shape = ''] = ofType(/^(multi)?(point|line|polygon)$/);
  const [location = ''] = ofType(/^location$/);
  const numbers = ofType(/^(number|double|money|percent)$/);
  const [lon, lat] = [named(/^(longitude|long?|lng)$/), named(/^lat(itude)?$/)];
  if (!shape && !location && !(lon && lat)) {
    throw new Error('This dataset has no column of places to put on the map.');
  }
  return row => {
    const {[shape]: geometry, ...properties} = row;
    for (const name of numbers) {
      const value = properties[name];
      if (typeof value === 'string') {
        properties[name] = attributeOf(value);
      }
    }
    const {longitude, latitude} = recordOf(properties[location]);
    return {
      geometry:
        geometry ?? pointAt(longitude, latitude) ?? pointAt(row[lon], row[lat]),
      properties: Object.fromEntries(
        Object.entries(properties).map(([name, value]) => [
          name,
          cellValue(value),
        ]),
      ),
    };
  };
};

const rowPager = (
  url: string,
  read: ReturnType<typeof rowReader>,
  context: RequestContext,
): Pager => {
  let $offset = 0;
  return async $limit => {
    // Without an order, pages may overlap.
    const text = await fetchText(
      withQuery(url, {$limit, $offset, $order: ':id'}),
      context,
    );
    const features = parseReply(text, ROWS).map(recordOf).map(read);
    $offset += features.length;
    return {features, size: text.length, isLast: features.length < $limit};
  };
};

export const describeRows = async (
  site: string,
  datasetId: string,
  context: RequestContext,
): Promise<ServiceOffer> => {
  const urlOf = (folder: string, id: string) =>
    resolveUrl(`/${folder}/${encodeURIComponent(id)}.json`, site);
  const view = await fetchJson(urlOf('api/views', datasetId), VIEW, context);
  const abstract = htmlToText(view.description) || undefined;
  const facts = {
    format: 'Socrata dataset',
    crs: 'EPSG:4326',
    abstract,
    credit: view.attribution || undefined,
  };

  const toDraft = async (id: string, addContext: RequestContext) => {
    const table =
      id === datasetId
        ? view
        : await fetchJson(urlOf('api/views', id), VIEW, addContext);
    const read = rowReader(table.columns);
    const name = view.childViews.length > 1 ? table.name : view.name;
    const source = urlOf('resource', id);
    return featureDraft({name, kind: 'file', source, facts}, () =>
      rowPager(source, read, addContext),
    );
  };
  // A map keeps its rows in child views.
  const ids = view.childViews.length > 0 ? view.childViews : [datasetId];
  return {
    title: view.name,
    abstract,
    sublayers: [],
    preselected: [],
    toDrafts: (_names, addContext) => eachInTurn(toDraft)(ids, addContext),
  };
};
