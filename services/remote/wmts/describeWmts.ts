import type {RasterContent} from '../../../models/layer';
import type {RequestContext} from '../../../models/service';
import {CancelledError, ConnectionError} from '../../../utils/errors';
import {queryValue, withPath, withQuery} from '../../../utils/url';
import {isWebMercator} from '../../crs';
import {textOf} from '../../text/xml';
import {eachInTurn, offerOf, splitNames, type Describe} from '../offer';
import {operationOf} from '../ogc/elements';
import {isDocument} from '../ogc/links';
import {legendOf, openService, type OgcService} from '../ogc/openService';
import {approved, optional} from '../request';
import {gridContent} from '../tiles/gridContent';
import {wmtsLayers, type WmtsLayer} from './wmtsLayers';

type Wmts = OgcService & {answersQueries: boolean};

const openWmts = async (
  url: string,
  context: RequestContext,
): Promise<Wmts> => {
  try {
    const service = await openService('WMTS', url, {VERSION: '1.0.0'}, context);
    const offersKvp = textOf(operationOf(service.root, 'GetTile')).includes(
      'KVP',
    );
    return {...service, answersQueries: offersKvp && !isDocument(url)};
  } catch (error) {
    // A REST-only service keeps its capabilities at a path that WMTS fixes.
    const mayBeRest =
      !isDocument(url) &&
      !(error instanceof CancelledError || error instanceof ConnectionError);
    const document = withPath(url, '1.0.0/WMTSCapabilities.xml');
    const service = mayBeRest && (await optional(openWmts(document, context)));
    if (!service) {
      throw error;
    }
    return service;
  }
};

interface Choice {
  Style: string;
  Format: string;
  TileMatrixSet: string;
}

const templatesOf = (service: Wmts, layer: WmtsLayer, choice: Choice) => {
  const values: Record<string, string> = {Layer: layer.name, ...choice};
  for (const [name, value] of Object.entries(layer.dimensions)) {
    values[name] = queryValue(service.endpoint, name) ?? value;
  }
  const rest = layer.templates.filter(({format}) => format === choice.Format);
  if (service.answersQueries || rest.length === 0) {
    const request = {SERVICE: 'WMTS', VERSION: '1.0.0', REQUEST: 'GetTile'};
    const url = withQuery(service.endpoint, {...request, ...values});
    return [`${url}&TileMatrix={z}&TileRow={y}&TileCol={x}`];
  }
  const parts = new Map([
    ['tilematrix', '{z}'],
    ['tilerow', '{y}'],
    ['tilecol', '{x}'],
  ]);
  for (const [name, value] of Object.entries(values)) {
    parts.set(name.toLowerCase(), encodeURI(value));
  }
  return rest.map(({url}) =>
    service
      .link(url)
      .replace(
        /(?:\{|%7B)(\w+)(?:\}|%7D)/gi,
        (all, name) => parts.get(name.toLowerCase()) ?? all,
      ),
  );
};

/** The content from the first set that fits, or why there is none. */
const contentOf = (
  service: Wmts,
  layer: WmtsLayer,
  Style: string,
): RasterContent | string => {
  const [Format] = [/^image\/png/, /^image\/(jpe?g|webp)|png/].flatMap(
    pattern => layer.formats.filter(format => pattern.test(format)),
  );
  if (!Format) {
    return `Its tiles are ${layer.formats.join(', ') || 'of no named format'}, not PNG or JPEG.`;
  }
  const [content] = layer.matrixSets
    .filter(({crs}) => isWebMercator(crs))
    .flatMap(({id, matrices}) => {
      const choice = {Style, Format, TileMatrixSet: id};
      return gridContent(templatesOf(service, layer, choice), matrices) ?? [];
    });
  const grids = [...new Set(layer.matrixSets.map(({crs}) => crs))].join(', ');
  return (
    content ??
    `Its tile grid (${grids || 'no named CRS'}) does not line up with the map's Web Mercator tiles.`
  );
};

const urlsOf = ({tiles}: RasterContent): string[] => [
  ...(tiles.via === 'template' ? tiles.templates : []),
  ...(tiles.via === 'service' ? [tiles.recipe.url] : []),
];

export const describeWmts: Describe = async (url, context, settings) => {
  const service = await openWmts(url, context);
  const wantedStyle = queryValue(url, 'style');
  const items = wmtsLayers(service.root).map(layer => {
    const style =
      layer.styles.find(({name}) => name === wantedStyle) ?? layer.styles.at(0);
    const content = contentOf(service, layer, style?.name ?? 'default');
    return typeof content === 'string'
      ? {...layer, unavailable: content}
      : {...layer, content, legendUrl: style?.legendUrl};
  });
  return offerOf({
    title: service.title,
    abstract: service.abstract,
    items,
    wanted: settings.layers ?? splitNames(queryValue(url, 'layer')),
    toDrafts: eachInTurn(async (layer, addContext) => {
      await eachInTurn(approved)(urlsOf(layer.content), addContext);
      return {
        name: layer.title,
        kind: 'wmts',
        source: url,
        content: layer.content,
        facts: {
          format: `WMTS ${service.version}`,
          crs: 'EPSG:3857',
          abstract: layer.abstract ?? service.abstract,
          credit: service.provider,
        },
        notes: [],
        extent: layer.extent,
        legend: await legendOf(service, layer, addContext),
      };
    }),
  });
};
