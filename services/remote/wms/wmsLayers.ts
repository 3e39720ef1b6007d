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

/** What a layer takes from its parents. CRS codes are as the server spells them. */
interface Inherited {
  mercatorCrs?: string;
  geographicCrs?: string;
  firstCrs?: string;
  extent?: Extent;
  credit?: string;
}

export interface WmsLayer extends Inherited {
  name: string;
  title: string;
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
  };
};

/** The layers that have a name, at any depth, in document order. */
export const wmsLayers = (root: Element): WmsLayer[] => {
  const version = attributeOf(root, 'version');
  const layers: WmsLayer[] = [];
  const visit = (parent: Element | undefined, from: Inherited, depth = 0) => {
    assertNesting(depth);
    for (const layer of childrenNamed(parent, 'Layer')) {
      const inherited = inherit(layer, from, version);
      const name = childText(layer, 'Name');
      if (name) {
        layers.push({
          ...inherited,
          name,
          title: childText(layer, 'Title') || name,
          abstract: childText(layer, 'Abstract') || undefined,
          styles: childrenNamed(layer, 'Style').map(style => ({
            name: childText(style, 'Name'),
            legendUrl: hrefOf(childNamed(style, 'LegendURL')),
          })),
        });
      }
      visit(layer, inherited, depth + 1);
    }
  };
  visit(childNamed(root, 'Capability'), {});
  return layers;
};
