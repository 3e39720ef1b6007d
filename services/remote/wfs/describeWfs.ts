import {queryValue, withQuery} from '../../../utils/url';
import {featureDraft} from '../features/featureDraft';
import {eachInTurn, offerOf, splitNames, type Describe} from '../offer';
import {openService} from '../ogc/openService';
import {wfsPager} from './wfsPager';
import {wfsTypes} from './wfsTypes';

export const describeWfs: Describe = async (url, context, settings) => {
  const VERSION = queryValue(url, 'version');
  const opened = await openService('WFS', url, {VERSION}, context);
  // In a pasted GetFeature request the box is a filter, so it stays.
  const endpoint = withQuery(opened.endpoint, {BBOX: queryValue(url, 'bbox')});
  const service = {...opened, endpoint};
  const named = queryValue(url, 'typeNames') ?? queryValue(url, 'typeName');
  return offerOf({
    title: service.title,
    abstract: service.abstract,
    items: wfsTypes(service.root),
    wanted: settings.layers ?? splitNames(named),
    toDrafts: eachInTurn((type, addContext) =>
      featureDraft(
        {
          name: type.title,
          kind: 'wfs',
          source: withQuery(endpoint, {VERSION, TYPENAME: type.name}),
          facts: {
            format: `WFS ${service.version}`,
            crs: type.crs,
            abstract: type.abstract ?? service.abstract,
            credit: service.provider,
          },
        },
        ({notes}) => wfsPager(service, type, notes, addContext),
      ),
    ),
  });
};
