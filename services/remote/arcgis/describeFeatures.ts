import {withPath} from '../../../utils/url';
import {featureDraft} from '../features/featureDraft';
import {eachInTurn, offerOf, splitNames, type Describe} from '../offer';
import {
  abstractOf,
  factsOf,
  fetchDescription,
  groupedLayers,
  openArcgis,
} from './arcgisService';
import {queryPager} from './queryPager';

export const describeFeatures: Describe = async (url, context, settings) => {
  // A map service answers the same queries for its feature layers.
  const service = await openArcgis(url, ['Feature', 'Map'], context);
  const {description} = service;
  return offerOf({
    title: service.title,
    abstract: abstractOf(description),
    items: groupedLayers(description)
      .filter(({subLayerIds}) => subLayerIds.length === 0)
      .map(({type, ...layer}) => ({
        ...layer,
        unavailable:
          type === 'Raster Layer'
            ? 'It is a picture, and has no features.'
            : undefined,
      })),
    wanted: settings.layers ?? splitNames(service.layerId),
    toDrafts: eachInTurn(async ({name, title}, addContext) => {
      const source = withPath(service.url, name);
      const layer = await fetchDescription(source, addContext);
      const facts = factsOf('ArcGIS feature service', {
        ...layer,
        serviceDescription: description.serviceDescription,
        copyrightText: layer.copyrightText || description.copyrightText,
      });
      return featureDraft(
        {name: layer.name || title, kind: 'esri', source, facts},
        ({notes}) => queryPager(source, layer, notes, addContext),
      );
    }),
  });
};
