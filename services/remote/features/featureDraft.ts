import type {Position} from 'geojson';
import type {
  Attributes,
  FeatureSink,
  LayerDraft,
} from '../../../models/layerDraft';
import {grouped} from '../../../utils/numbers';
import {createPacer} from '../../../utils/pacer';
import {checkGeometry} from '../../formats/geometry';
import {MAX_FILE_BYTES} from '../../../utils/limits';

export interface RawFeature {
  /** GeoJSON in the server's coordinates, not yet checked. */
  geometry: unknown;
  properties: Attributes;
}

export interface FeaturePage {
  features: RawFeature[];
  /** Absent where the coordinates are longitude and latitude already. */
  toLonLat?: (position: Position) => Position;
  /** The length of the reply's text. */
  size: number;
  /** Of the whole layer, where the server says. */
  total?: number;
  isLast: boolean;
}

/** Gives the next page at each call. `count` is a wish. */
export type Pager = (count: number) => Promise<FeaturePage>;

export const MAX_SERVICE_FEATURES = 200000;

const FIRST_PAGE = 100;
const LARGEST_PAGE = 5000;
// Features run from one point to a coastline, so pages are sized by their text.
const PAGE_TEXT = 1024 * 1024;
const MAX_EMPTY_PAGES = 100;

const nextCount = ({features, size}: FeaturePage): number =>
  features.length > 0
    ? Math.min(LARGEST_PAGE, Math.ceil((PAGE_TEXT * features.length) / size))
    : LARGEST_PAGE;

const readPages = async (nextPage: Pager, sink: FeatureSink) => {
  const pace = createPacer();
  const tally = {read: 0, size: 0, unusable: 0, emptyPages: 0, total: 0};
  let count = FIRST_PAGE;
  let cutShortBy: string | undefined;
  for (let isLast = false; !isLast && !cutShortBy;) {
    const page = await nextPage(count);
    const room = MAX_SERVICE_FEATURES - tally.read;
    const batch = page.features.slice(0, room).map(feature => {
      const geometry = checkGeometry(feature.geometry, page.toLonLat);
      tally.unusable += Number(geometry === 'bad');
      return {
        geometry: geometry === 'bad' ? null : geometry,
        properties: feature.properties,
      };
    });
    tally.read += batch.length;
    tally.size += page.size;
    tally.total = page.total ?? tally.total;
    tally.emptyPages = batch.length > 0 ? 0 : tally.emptyPages + 1;
    if (batch.length > 0) {
      const progress = Math.min(1, tally.read / tally.total);
      await sink(batch, tally.total > 0 ? progress : undefined);
    }
    await pace();

    count = nextCount(page);
    isLast = page.isLast;
    if (page.features.length > room) {
      cutShortBy = 'that is the limit for a service';
    } else if (!isLast && tally.size > MAX_FILE_BYTES) {
      cutShortBy = 'the download reached its size limit';
    } else if (
      tally.emptyPages > MAX_EMPTY_PAGES ||
      (isLast && tally.read < tally.total)
    ) {
      cutShortBy = 'the server sends no more';
    }
  }
  return {...tally, cutShortBy};
};

/** `openPager` may add to the draft's notes and facts. */
export const featureDraft = (
  about: Pick<LayerDraft, 'name' | 'kind' | 'source' | 'facts'>,
  openPager: (draft: LayerDraft) => Pager | Promise<Pager>,
): LayerDraft => {
  const draft: LayerDraft = {...about, content: {type: 'features'}, notes: []};
  draft.readFeatures = async sink => {
    const pager = await openPager(draft);
    const {read, total, unusable, cutShortBy} = await readPages(pager, sink);
    if (cutShortBy) {
      const ofTotal = total > read ? ` of ${grouped(total)}` : '';
      draft.notes.push(
        `Only the first ${grouped(read)}${ofTotal} features were loaded: ${cutShortBy}.`,
      );
    }
    if (unusable > 0) {
      draft.notes.push(
        `Features with invalid coordinates are listed but not drawn (${grouped(unusable)}).`,
      );
    }
  };
  return draft;
};
