import {z} from 'zod';
import type {LegendItem, RasterContent} from '../../../models/layer';
import type {RequestContext} from '../../../models/service';
import {withPath, withQuery, type Query} from '../../../utils/url';
import {isWebMercator} from '../../crs';
import {fetchJson, looseText} from '../json';
import {optional} from '../request';
import {TILE_SIZE} from '../../geometry/tiles';
import {boxTemplate, drawnContent, widestLimits} from '../tiles/drawnContent';
import {gridContent} from '../tiles/gridContent';
import type {ArcgisService} from './arcgisService';

export const LEGEND = z.object({
  layers: z.array(
    z.object({
      layerId: z.number(),
      layerName: looseText,
      legend: z.array(z.object({label: looseText, imageData: looseText})),
    }),
  ),
});

/** The service's ready-made tiles, where they are pictures on the XYZ grid. */
export const cachedContent = (service: ArcgisService): RasterContent | null => {
  const {tileInfo} = service.description;
  if (
    !tileInfo ||
    !isWebMercator(tileInfo.spatialReference ?? '') ||
    !/png|jpe?g|mixed/i.test(tileInfo.format)
  ) {
    return null;
  }
  return gridContent(
    [withPath(service.url, 'tile/{z}/{y}/{x}')],
    tileInfo.lods.map(({level, resolution}) => ({
      id: String(level),
      metresPerPixel: resolution,
      corner: [tileInfo.origin.x, tileInfo.origin.y],
      tileSize: tileInfo.cols,
    })),
  );
};

export const exportedContent = (
  service: ArcgisService,
  operation: 'export' | 'exportImage',
  query: Query,
  shown: {minScale: number; maxScale: number}[],
): RasterContent =>
  drawnContent(
    boxTemplate(
      withQuery(withPath(service.url, operation), {
        ...query,
        bboxSR: 3857,
        imageSR: 3857,
        size: `${TILE_SIZE},${TILE_SIZE}`,
        f: 'image',
      }),
    ),
    widestLimits(
      shown.map(({minScale, maxScale}) => ({
        furthest: minScale,
        closest: maxScale,
      })),
    ),
  );

export const fetchLegend = async (
  service: ArcgisService,
  isShown: (layerId: number) => boolean,
  context: RequestContext,
): Promise<{legend: LegendItem[]; notes: string[]}> => {
  const url = withQuery(withPath(service.url, 'legend'), {f: 'json'});
  const reply = await optional(fetchJson(url, LEGEND, context));
  return {
    notes: reply ? [] : ['The server gave no legend.'],
    legend: (reply?.layers ?? [])
      .filter(({layerId}) => isShown(layerId))
      .flatMap(({layerName, legend}) =>
        legend.map(({label, imageData}) => ({
          label: label || layerName,
          imageUrl: `data:image/png;base64,${imageData}`,
        })),
      ),
  };
};
