import type {Extent} from '../../../models/geo';
import {
  childNamed,
  childrenNamed,
  descendantsNamed,
  textOf,
  type Element,
} from '../../text/xml';
import {
  attributeOf,
  childText,
  cornersExtent,
  hrefOf,
  numbersIn,
} from '../ogc/elements';
import type {Matrix} from '../tiles/gridContent';

export interface MatrixSet {
  id: string;
  crs: string;
  matrices: Matrix[];
}

export interface WmtsLayer {
  name: string;
  title: string;
  abstract?: string;
  extent?: Extent;
  /** The default style comes first. */
  styles: {name: string; legendUrl: string}[];
  formats: string[];
  templates: {format: string; url: string}[];
  /** The default value of each dimension, such as Time. */
  dimensions: Record<string, string>;
  matrixSets: MatrixSet[];
}

// WMTS states scales for a pixel of 0.28 mm.
const PIXEL_M = 0.00028;

const matrixOf = (matrix: Element): Matrix => {
  const number = (name: string) => Number(childText(matrix, name));
  const isSquare = number('TileWidth') === number('TileHeight');
  return {
    id: childText(matrix, 'Identifier'),
    metresPerPixel: number('ScaleDenominator') * PIXEL_M,
    corner: numbersIn(childNamed(matrix, 'TopLeftCorner')),
    tileSize: isSquare ? number('TileWidth') : NaN,
    columns: number('MatrixWidth'),
    rows: number('MatrixHeight'),
  };
};

/** A link with limits holds only the levels that they name. */
const linkedSets = (link: Element, sets: MatrixSet[]): MatrixSet[] => {
  const limited = descendantsNamed(link, 'TileMatrix').map(textOf);
  const setId = childText(link, 'TileMatrixSet');
  return sets
    .filter(set => set.id === setId)
    .map(set => {
      const matrices = set.matrices.filter(({id}) => limited.includes(id));
      return matrices.length > 0 ? {...set, matrices} : set;
    });
};

const isDefault = (style: Element): number =>
  Number(attributeOf(style, 'isDefault') === 'true');

const layerOf = (layer: Element, sets: MatrixSet[]): WmtsLayer => ({
  name: childText(layer, 'Identifier'),
  title: childText(layer, 'Title', 'Identifier'),
  abstract: childText(layer, 'Abstract') || undefined,
  extent: cornersExtent(childNamed(layer, 'WGS84BoundingBox')),
  styles: childrenNamed(layer, 'Style')
    .sort((a, b) => isDefault(b) - isDefault(a))
    .map(style => ({
      name: childText(style, 'Identifier'),
      legendUrl: hrefOf(childNamed(style, 'LegendURL')),
    })),
  formats: childrenNamed(layer, 'Format').map(textOf),
  templates: childrenNamed(layer, 'ResourceURL')
    .filter(resource => attributeOf(resource, 'resourceType') === 'tile')
    .map(resource => ({
      format: attributeOf(resource, 'format'),
      url: attributeOf(resource, 'template'),
    })),
  dimensions: Object.fromEntries(
    childrenNamed(layer, 'Dimension').map(dimension => [
      childText(dimension, 'Identifier'),
      childText(dimension, 'Default', 'Value'),
    ]),
  ),
  matrixSets: childrenNamed(layer, 'TileMatrixSetLink').flatMap(link =>
    linkedSets(link, sets),
  ),
});

export const wmtsLayers = (root: Element): WmtsLayer[] => {
  const contents = childNamed(root, 'Contents');
  const sets = childrenNamed(contents, 'TileMatrixSet').map(set => ({
    id: childText(set, 'Identifier'),
    crs: childText(set, 'SupportedCRS'),
    matrices: childrenNamed(set, 'TileMatrix').map(matrixOf),
  }));
  return childrenNamed(contents, 'Layer')
    .map(layer => layerOf(layer, sets))
    .filter(({name}) => name);
};
