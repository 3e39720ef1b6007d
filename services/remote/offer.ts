import type {LayerDraft} from '../../models/layerDraft';
import type {
  RequestContext,
  ServiceOffer,
  Sublayer,
} from '../../models/service';
import type {ServiceSettings} from '../../models/serviceType';

export type Describe = (
  url: string,
  context: RequestContext,
  settings: ServiceSettings,
) => Promise<ServiceOffer>;

type Usable<Item> = Exclude<Item, {unavailable: string}>;

interface Listing<Item> {
  title: string;
  abstract?: string;
  isOneMap?: boolean;
  items: Item[];
  /** The layers that the URL or a catalog names. */
  wanted: string[];
  toDrafts(
    items: Usable<Item>[],
    context: RequestContext,
  ): Promise<LayerDraft[]>;
}

const NOT_LISTED = 'The server does not list this layer.';

export const splitNames = (list = ''): string[] =>
  list
    .split(',')
    .map(name => name.trim())
    .filter(Boolean);

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Catalogs also name a layer by its title, or without its workspace. */
export const findSublayer = <Item extends Sublayer>(
  items: Item[],
  wanted: string,
): Item | undefined =>
  items.find(({name}) => name === wanted) ??
  items.find(
    ({name, title}) =>
      title === wanted ||
      localName(name) === wanted ||
      name === localName(wanted),
  );

export const offerOf = <Item extends Sublayer>({
  items,
  wanted,
  toDrafts,
  ...about
}: Listing<Item>): ServiceOffer => {
  if (items.length === 0) {
    throw new Error('The service lists no layers.');
  }
  const found = wanted.map(name => findSublayer(items, name));
  const missing = wanted.filter((_name, index) => !found[index]);
  const suggested = wanted.length === 0 && items.length === 1 ? items : found;
  const byName = new Map(items.map(item => [item.name, item]));
  const usable = (name: string) => {
    const item = byName.get(name);
    if (!item || item.unavailable) {
      throw new Error(`${name}: ${item?.unavailable ?? NOT_LISTED}`);
    }
    return item as Usable<Item>;
  };
  return {
    ...about,
    sublayers: [
      ...missing.map(name => ({name, title: name, unavailable: NOT_LISTED})),
      ...byName.values(),
    ].map(({name, title, groups, unavailable}: Sublayer) => ({
      name,
      title,
      groups: groups?.length ? groups : undefined,
      unavailable,
    })),
    preselected: [...new Set(suggested)].flatMap(item =>
      item && !item.unavailable ? [item.name] : [],
    ),
    toDrafts: async (names, context) =>
      names.length > 0 ? toDrafts(names.map(usable), context) : [],
  };
};

/** One at a time, so that the user is asked one question at a time. */
export const eachInTurn =
  <Item, Result>(
    work: (item: Item, context: RequestContext) => Promise<Result> | Result,
  ) =>
  async (items: Item[], context: RequestContext): Promise<Result[]> => {
    const results = [];
    for (const item of items) {
      results.push(await work(item, context));
    }
    return results;
  };

/** For a service with nothing to choose. */
export const soleOffer = (draft: LayerDraft): ServiceOffer => ({
  title: draft.name,
  abstract: draft.facts.abstract,
  sublayers: [],
  preselected: [],
  toDrafts: async () => [draft],
});
