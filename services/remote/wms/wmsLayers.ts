import type {Extent} from '../../../models/geo';
import {crsCode, isCrs84, isWebMercator, WGS84} from '../../crs/crsCode';
import {childNamed, childrenNamed, textOf, type Element} from '../../text/xml';
import {assertNesting} from '../../../utils/limits';
import {extentOf} from '../../geometry/extent';
import {
  attributeOf,
  childText,
  edgesOf,
  hrefOf,
  wordsIn,
} from '../ogc/elements';
import {NO_LIMITS, widestLimits, type ScaleLimits} from '../tiles/drawnContent';

/** What a layer takes from its parents. CRS codes are as the server spells them. */
interface Inherited {
  mercatorCrs?: string;
  geographicCrs?: string;
  firstCrs?: string;
  extent?: Extent;
  credit?: string;
  scales: ScaleLimits;
}

export interface WmsLayer extends Inherited {
  name: string;
  title: string;
  groups: string[];
  abstract?: string;
  styles: {name: string; legendUrl: string}[];
}

const GEOGRAPHIC_EDGES = [
  'westBoundLongitude',
  'southBoundLatitude',
  'eastBoundLongitude',
  'northBoundLatitude',
];

/** Only 1.3.0 follows the axis order that EPSG:4326 defines. */
export const isLatitudeFirst = (version: string, crs: string): boolean =>
  version >= '1.3' && !isCrs84(crs);

const isWgs84 = (crs: string): boolean => crsCode(crs) === WGS84;

const boxCrs = (box?: Element): string =>
  attributeOf(box, 'CRS') || attributeOf(box, 'SRS');

const boxExtent = (box: Element | undefined, latitudeFirst: boolean) => {
  const [a, b, c, d] = edgesOf(box);
  // A box that is impossible with latitude first was written longitude first.
  return (latitudeFirst && extentOf([b, a, d, c])) || extentOf([a, b, c, d]);
};

const ownExtent = (layer: Element, version: string): Extent | undefined => {
  const edges = childNamed(layer, 'EX_GeographicBoundingBox');
  const box = childrenNamed(layer, 'BoundingBox').find(each =>
    isWgs84(boxCrs(each)),
  );
  return (
    extentOf(
      GEOGRAPHIC_EDGES.map(edge => parseFloat(childText(edges, edge))),
    ) ??
    boxExtent(childNamed(layer, 'LatLonBoundingBox'), false) ??
    boxExtent(box, isLatitudeFirst(version, boxCrs(box)))
  );
};

// A 1.1.1 ScaleHint is the diagonal, in metres, of a pixel of 0.28 mm.
const SCALE_PER_HINT = 1 / (Math.SQRT2 * 0.00028);

const scaleOf = (text: string): number | undefined => {
  const scale = parseFloat(text);
  return scale >= 0 ? scale : undefined;
};

const scalesOf = (layer: Element, inherited: ScaleLimits): ScaleLimits => {
  const hint = childNamed(layer, 'ScaleHint');
  const [min, max] = ['min', 'max'].map(end => scaleOf(attributeOf(hint, end)));
  // GeoServer writes denominators there, which unlike diagonals are round numbers.
  const hinted = (value?: number) =>
    value && (value % 100 === 0 ? value : value * SCALE_PER_HINT);
  return {
    furthest:
      scaleOf(childText(layer, 'MaxScaleDenominator')) ??
      hinted(max) ??
      inherited.furthest,
    closest:
      scaleOf(childText(layer, 'MinScaleDenominator')) ??
      hinted(min) ??
      inherited.closest,
  };
};

const inherit = (
  layer: Element,
  parent: Inherited,
  version: string,
): Inherited => {
  const codes = ['CRS', 'SRS']
    .flatMap(name => childrenNamed(layer, name))
    .flatMap(element => wordsIn(textOf(element)));
  const choose = (best: string, fits: typeof isWgs84, inherited?: string) =>
    codes.includes(best) ? best : (inherited ?? codes.find(fits));
  return {
    mercatorCrs: choose('EPSG:3857', isWebMercator, parent.mercatorCrs),
    geographicCrs: choose('CRS:84', isWgs84, parent.geographicCrs),
    firstCrs: codes[0] ?? parent.firstCrs,
    extent: ownExtent(layer, version) ?? parent.extent,
    credit:
      childText(childNamed(layer, 'Attribution'), 'Title') || parent.credit,
    scales: scalesOf(layer, parent.scales),
  };
};

/** The layers that have a name, at any depth, in document order. */
export const wmsLayers = (root: Element): WmsLayer[] => {
  const version = attributeOf(root, 'version');
  const tops = childrenNamed(childNamed(root, 'Capability'), 'Layer');
  /** The layer, then all under it. */
  const family = (
    layer: Element,
    parent: Inherited,
    groups: string[],
  ): WmsLayer[] => {
    assertNesting(groups.length);
    const inherited = inherit(layer, parent, version);
    const name = childText(layer, 'Name');
    const title = childText(layer, 'Title') || name;
    const isWholeService = !name && tops.length === 1 && layer === tops[0];
    const children = childrenNamed(layer, 'Layer').map(child =>
      family(child, inherited, isWholeService ? [] : [...groups, title]),
    );
    const own = {
      ...inherited,
      name,
      title,
      groups,
      abstract: childText(layer, 'Abstract') || undefined,
      styles: childrenNamed(layer, 'Style').map(style => ({
        name: childText(style, 'Name'),
        legendUrl: hrefOf(childNamed(style, 'LegendURL')),
      })),
      ...(children.length > 0 && {
        scales: widestLimits(children.map(([child]) => child.scales)),
      }),
    };
    return [own, ...children.flat()];
  };
  return tops
    .flatMap(top => family(top, {scales: NO_LIMITS}, []))
    .filter(({name}) => name);
};
