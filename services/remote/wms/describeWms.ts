import type {TileOrigin} from '../../../models/layer';
import {queryValue, withQuery} from '../../../utils/url';
import {childrenNamed, textOf} from '../../text/xml';
import {eachInTurn, findSublayer, offerOf, splitNames} from '../offer';
import type {Describe} from '../offer';
import {operationOf} from '../ogc/elements';
import {legendOf, openService, type OgcService} from '../ogc/openService';
import {approved} from '../request';
import {TILE_SIZE} from '../../geometry/tiles';
import {boxTemplate, drawnContent} from '../tiles/drawnContent';
import {isLatitudeFirst, wmsLayers, type WmsLayer} from './wmsLayers';

const imageFormat = ({root}: OgcService): string => {
  const formats = childrenNamed(operationOf(root, 'GetMap'), 'Format').map(
    textOf,
  );
  const [best] = [/^image\/png$/, /^image\/png/, /^image\/jpeg/].flatMap(
    pattern => formats.filter(format => pattern.test(format)),
  );
  return best ?? 'image/png';
};

const tilesOf = (
  service: OgcService,
  layer: WmsLayer & {crs: string; style: string},
): TileOrigin => {
  const {endpoint, version} = service;
  const url = withQuery(endpoint, {
    SERVICE: 'WMS',
    VERSION: version,
    REQUEST: 'GetMap',
    LAYERS: layer.name,
    STYLES: layer.style,
    FORMAT: imageFormat(service),
    TRANSPARENT: 'TRUE',
    [version >= '1.3' ? 'CRS' : 'SRS']: layer.crs,
    WIDTH: TILE_SIZE,
    HEIGHT: TILE_SIZE,
  });
  const latitudeFirst = isLatitudeFirst(version, layer.crs);
  return layer.mercatorCrs
    ? boxTemplate(url)
    : {via: 'service', recipe: {kind: 'geographicWms', url, latitudeFirst}};
};

export const describeWms: Describe = async (url, context, settings) => {
  const VERSION = queryValue(url, 'version') || '1.3.0';
  const service = await openService('WMS', url, {VERSION}, context);
  const layers = wmsLayers(service.root);
  const wanted = settings.layers ?? splitNames(queryValue(url, 'layers'));
  const wantedLayers = wanted.map(name => findSublayer(layers, name));
  const wantedStyles = queryValue(url, 'styles')?.split(',') ?? [];
  const canRedraw = imageFormat(service).startsWith('image/png');

  const items = layers.map(layer => {
    const crs = layer.mercatorCrs ?? ((canRedraw && layer.geographicCrs) || '');
    const style = wantedStyles[wantedLayers.indexOf(layer)] ?? '';
    return {
      ...layer,
      crs,
      style,
      // The first style is the default. Another style's legend would mislead.
      legendUrl: layer.styles.find(({name}) => !style || name === style)
        ?.legendUrl,
      unavailable: crs
        ? undefined
        : `It comes in ${layer.firstCrs ?? 'no named CRS'} and not in Web Mercator.`,
    };
  });
  return offerOf({
    title: service.title,
    abstract: service.abstract,
    items,
    wanted,
    toDrafts: eachInTurn(async (layer, addContext) => ({
      name: layer.title,
      kind: 'wms',
      source: await approved(service.endpoint, addContext),
      content: drawnContent(tilesOf(service, layer), layer.scales),
      facts: {
        format: `WMS ${service.version}`,
        crs: layer.crs,
        abstract: layer.abstract ?? service.abstract,
        credit: layer.credit ?? service.provider,
      },
      notes: [],
      extent: layer.extent,
      legend: await legendOf(service, layer, addContext),
    })),
  });
};
