import type {RasterContent} from '../../../models/layer';
import type {LayerDraft} from '../../../models/layerDraft';
import type {RequestContext} from '../../../models/service';
import {queryValue} from '../../../utils/url';
import {offerOf, splitNames, type Describe} from '../offer';
import {
  abstractOf,
  factsOf,
  groupedLayers,
  openArcgis,
  serviceExtent,
  type ArcgisService,
  type Description,
} from './arcgisService';
import {cachedContent, exportedContent, fetchLegend} from './drawing';

type MapLayer = Description['layers'][number];

interface Drawing {
  name: string;
  content: RasterContent;
  layerIds: Set<number>;
}

/** The ids of the matching layers and all under them. Parents are listed first. */
const withChildren = (
  layers: MapLayer[],
  matches: (layer: MapLayer) => boolean,
) => {
  const ids = new Set<number>();
  for (const layer of layers) {
    if (matches(layer) || ids.has(layer.parentLayerId ?? -1)) {
      ids.add(layer.id);
    }
  }
  return ids;
};

/** No groups, since showing a group shows its hidden members too. */
const shownByDefault = (layers: MapLayer[]): number[] => {
  const hidden = withChildren(layers, layer => !layer.defaultVisibility);
  return layers
    .filter(({id, subLayerIds}) => subLayerIds.length === 0 && !hidden.has(id))
    .map(({id}) => id);
};

const toDraft = async (
  service: ArcgisService,
  {name, content, layerIds}: Drawing,
  context: RequestContext,
): Promise<LayerDraft> => ({
  name,
  kind: 'esri',
  source: service.url,
  content,
  facts: factsOf('ArcGIS map service', service.description),
  extent: await serviceExtent(service.description),
  ...(await fetchLegend(service, id => layerIds.has(id), context)),
});

/** The checked sublayers become one layer, which the server draws as one map. */
export const describeMap: Describe = async (url, context, settings) => {
  const service = await openArcgis(url, ['Map'], context);
  const {title, layerId, description} = service;
  const {layers, tileInfo, capabilities} = description;
  const about = {title, abstract: abstractOf(description)};
  const shown = /^show:(.*)/.exec(queryValue(url, 'layers') ?? '')?.[1];
  const named = settings.layers ?? splitNames(layerId ?? shown);

  const cached = cachedContent(service);
  const hasOnlyTiles = /TilesOnly/i.test(capabilities);
  if (hasOnlyTiles && !cached) {
    throw new Error(
      `The service has only tiles, on a grid in ${tileInfo?.spatialReference ?? 'no named CRS'} that does not line up with the map's.`,
    );
  }
  if (cached && (hasOnlyTiles || named.length === 0)) {
    const drawing = {
      name: title,
      content: cached,
      layerIds: new Set(shownByDefault(layers)),
    };
    return offerOf({
      ...about,
      items: [{name: 'tiles', title}],
      wanted: [],
      toDrafts: async (_items, addContext) => [
        await toDraft(service, drawing, addContext),
      ],
    });
  }

  return offerOf({
    ...about,
    isOneMap: true,
    items: groupedLayers(description),
    wanted: named.length > 0 ? named : shownByDefault(layers).map(String),
    toDrafts: async (items, addContext) => {
      const ids = items.map(({id}) => id);
      const layerIds = withChildren(layers, ({id}) => ids.includes(id));
      const drawing = {
        name: items.length === 1 ? items[0].title : title,
        content: exportedContent(
          service,
          'export',
          {
            layers: `show:${ids.join()}`,
            format: 'png32',
            transparent: true,
          },
          layers.filter(
            ({id, subLayerIds}) => layerIds.has(id) && subLayerIds.length === 0,
          ),
        ),
        layerIds,
      };
      return [await toDraft(service, drawing, addContext)];
    },
  });
};
