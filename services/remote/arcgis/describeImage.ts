import {soleOffer, type Describe} from '../offer';
import {factsOf, openArcgis, serviceExtent} from './arcgisService';
import {cachedContent, exportedContent, fetchLegend} from './drawing';

export const describeImage: Describe = async (url, context) => {
  const service = await openArcgis(url, ['Image'], context);
  const {description} = service;
  return soleOffer({
    name: description.name || service.title,
    kind: 'esri',
    source: service.url,
    content:
      cachedContent(service) ??
      // JPEG, but PNG for a tile with transparent pixels.
      exportedContent(service, 'exportImage', {format: 'jpgpng'}, [
        description,
      ]),
    facts: factsOf('ArcGIS image service', description),
    extent: await serviceExtent(description),
    ...(await fetchLegend(service, () => true, context)),
  });
};
