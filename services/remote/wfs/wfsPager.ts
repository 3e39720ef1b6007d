import type {RequestContext} from '../../../models/service';
import {ServerError} from '../../../utils/http';
import {grouped} from '../../../utils/numbers';
import {withQuery, type Query} from '../../../utils/url';
import {
  MAX_SERVICE_FEATURES,
  type FeaturePage,
  type Pager,
} from '../features/featureDraft';
import type {OgcService} from '../ogc/openService';
import {DOWNLOAD, fetchText, optional} from '../request';
import {featureReply} from './featureReply';
import {placementOf} from './placement';
import type {FeatureType} from './wfsTypes';

const ARCS_NOTE = 'Arcs are drawn as straight lines between their points.';

/**
 * Only 2.0 defines `startIndex`, but most servers take it in every version, and
 * some that advertise it cannot page a given layer. So it is tried, and a server
 * that refuses or ignores it is asked for everything at once.
 */
export const wfsPager = (
  {endpoint, version}: OgcService,
  type: FeatureType,
  notes: string[],
  context: RequestContext,
): Pager => {
  const isVersion2 = version >= '2';
  const countName = isVersion2 ? 'COUNT' : 'MAXFEATURES';
  const url = withQuery(endpoint, {
    SERVICE: 'WFS',
    VERSION: version,
    REQUEST: 'GetFeature',
    [isVersion2 ? 'TYPENAMES' : 'TYPENAME']: type.name,
    SRSNAME: type.otherWgs84,
    OUTPUTFORMAT: type.jsonFormat,
  });
  const asked = {
    version,
    crs: type.otherWgs84 ?? type.crs,
    extent: type.extent,
  };
  let toLonLat: FeaturePage['toLonLat'];
  let offset = 0;
  let firstFeature: string | undefined;

  const getFeatures = async (query: Query, config?: typeof DOWNLOAD) => {
    const text = await fetchText(withQuery(url, query), context, config);
    const reply = featureReply(text);
    toLonLat ??= await placementOf(reply, asked, notes);
    if (reply.hasArcs && !notes.includes(ARCS_NOTE)) {
      notes.push(ARCS_NOTE);
    }
    const {features, matched} = reply;
    return {features, toLonLat, size: text.length, total: matched};
  };

  const theRest = async (): Promise<FeaturePage> => {
    const all = {[countName]: MAX_SERVICE_FEATURES + 1};
    const page = await getFeatures(all, DOWNLOAD);
    if (page.total === undefined && version >= '1.1') {
      const hits = {RESULTTYPE: 'hits', OUTPUTFORMAT: undefined};
      page.total = (await optional(getFeatures(hits)))?.total;
    }
    if (page.total === undefined && page.features.length > 0) {
      notes.push(
        `The server sent ${grouped(page.features.length)} features in one reply, and does not say whether it has more.`,
      );
    }
    return {...page, features: page.features.slice(offset), isLast: true};
  };

  return async count => {
    const page = await getFeatures({
      [countName]: count,
      STARTINDEX: offset,
    }).catch((error: unknown) => {
      if (offset === 0 && error instanceof ServerError) {
        return null;
      }
      throw error;
    });
    const first = JSON.stringify(page?.features[0]);
    if (!page || (offset > 0 && first === firstFeature)) {
      return theRest();
    }
    firstFeature ??= first;
    const received = page.features.length;
    offset += received;
    // Some servers count only the page, so a count equal to it proves nothing.
    const isCounted = page.total === offset && received < offset;
    return {...page, isLast: received === 0 || isCounted};
  };
};
