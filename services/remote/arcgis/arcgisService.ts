import {z} from 'zod';
import type {Extent} from '../../../models/geo';
import type {LayerDraft} from '../../../models/layerDraft';
import type {RequestContext} from '../../../models/service';
import {assertNesting} from '../../../utils/limits';
import {decodeUrlPart, withoutParameters, withQuery} from '../../../utils/url';
import {projectedExtent} from '../../crs/projectedExtent';
import {fetchJson, loose, looseList, looseText} from '../json';
import {htmlToText} from '../../../utils/htmlToText';
import {approved, optional} from '../request';

export const SPATIAL_REFERENCE = loose(
  z.object({
    wkid: loose(z.number()),
    latestWkid: loose(z.number()),
    wkt: looseText,
  }),
).transform(reference => {
  const code = reference?.latestWkid ?? reference?.wkid;
  return code ? `EPSG:${code}` : reference?.wkt || undefined;
});

const FIELDS = looseList(z.object({name: z.string(), type: looseText}));

const ENVELOPE = z.object({
  xmin: z.number(),
  ymin: z.number(),
  xmax: z.number(),
  ymax: z.number(),
  spatialReference: SPATIAL_REFERENCE,
});

const TILE_INFO = z.object({
  cols: z.number(),
  format: looseText,
  origin: z.object({x: z.number(), y: z.number()}),
  spatialReference: SPATIAL_REFERENCE,
  lods: z.array(z.object({level: z.number(), resolution: z.number()})),
});

const SCALE = z.number().min(0).catch(0);
const SCALES = {minScale: SCALE, maxScale: SCALE};

/** What a service, or one of its layers, says of itself. */
export const DESCRIPTION = z
  .object({
    name: looseText,
    description: looseText,
    serviceDescription: looseText,
    copyrightText: looseText,
    layers: looseList(
      z.object({
        id: z.number(),
        name: looseText,
        type: looseText,
        parentLayerId: loose(z.number()),
        defaultVisibility: z.boolean().catch(true),
        subLayerIds: looseList(z.number()),
        ...SCALES,
      }),
    ),
    ...SCALES,
    fullExtent: loose(ENVELOPE),
    extent: loose(ENVELOPE),
    tileInfo: loose(TILE_INFO),
    capabilities: looseText,
    fields: FIELDS,
    maxRecordCount: z.number().int().positive().catch(1000),
    supportedQueryFormats: looseText,
    advancedQueryCapabilities: loose(
      z.object({supportsPagination: z.boolean()}),
    ),
  })
  .refine(({layers, fields, fullExtent, extent}) =>
    Boolean(layers.length || fields.length || fullExtent || extent),
  )
  .describe('the description of an ArcGIS service');

export type Description = z.infer<typeof DESCRIPTION>;

export interface ArcgisService {
  /** The service's root, with the parameters that all requests keep. */
  url: string;
  /** The layer in which the pasted URL ends, if any. */
  layerId?: string;
  title: string;
  description: Description;
}

const SERVICE_URL =
  /^([^?#]*\/([^/?#]+)\/(Map|Feature|Image)Server)(?:\/(\d+))?(?:\/[^?#]*)?(\?[^#]*)?(#.*)?$/i;

const REQUEST_PARAMETERS = `f bbox bboxSR imageSR size format transparent layers
  dpi callback outFields outSR returnGeometry returnCountOnly returnIdsOnly
  orderByFields resultOffset resultRecordCount`.split(/\s+/);

export const fetchDescription = (url: string, context: RequestContext) =>
  fetchJson(withQuery(url, {f: 'json'}), DESCRIPTION, context);

/** `kinds` are the words before "Server" that the caller can use. */
export const openArcgis = async (
  pasted: string,
  kinds: string[],
  context: RequestContext,
): Promise<ArcgisService> => {
  await approved(pasted, context);
  const [, root, name, kind, layerId, query = ''] =
    SERVICE_URL.exec(pasted) ?? [];
  if (!kinds.some(each => each.toLowerCase() === kind?.toLowerCase())) {
    throw new Error(
      kind
        ? `This address is an ArcGIS ${kind.toLowerCase()} service. Choose that type.`
        : `The address of this kind of ArcGIS service ends in /${kinds[0]}Server.`,
    );
  }
  const url = withoutParameters(root + query, REQUEST_PARAMETERS);
  return {
    url,
    layerId,
    title: decodeUrlPart(name).replaceAll('_', ' '),
    description: await fetchDescription(url, context),
  };
};

export const factsOf = (
  format: string,
  about: Description,
): LayerDraft['facts'] => {
  const crs = (about.fullExtent ?? about.extent)?.spatialReference ?? '';
  return {
    format,
    crs: /"([^"]+)"/.exec(crs)?.[1] ?? crs,
    abstract: abstractOf(about),
    credit: htmlToText(about.copyrightText) || undefined,
  };
};

export const abstractOf = (about: Description): string | undefined =>
  htmlToText(about.description || about.serviceDescription) || undefined;

/** An unknown CRS costs only the extent: the server reprojects what it draws. */
export const serviceExtent = async (
  about: Description,
): Promise<Extent | undefined> => {
  const envelope = about.fullExtent ?? about.extent;
  if (!envelope?.spatialReference) {
    return undefined;
  }
  const {xmin, ymin, xmax, ymax, spatialReference} = envelope;
  const extent = projectedExtent([xmin, ymin, xmax, ymax], spatialReference);
  return (await optional(extent)) ?? undefined;
};

/** Each layer with the titles of the groups round it. Parents are listed first. */
export const groupedLayers = ({layers}: Description) => {
  const paths = new Map<number | undefined, string[]>();
  return layers.map(layer => {
    const groups = paths.get(layer.parentLayerId) ?? [];
    assertNesting(groups.length);
    paths.set(layer.id, [...groups, layer.name]);
    return {...layer, name: `${layer.id}`, title: layer.name, groups};
  });
};
