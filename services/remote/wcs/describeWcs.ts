import type {LegendItem} from '../../../models/layer';
import type {LayerDraft} from '../../../models/layerDraft';
import type {RequestContext} from '../../../models/service';
import type {CoverageRecipe} from '../../../models/tileRecipe';
import {ServerError} from '../../../utils/http';
import {queryValue, withQuery} from '../../../utils/url';
import {eachInTurn, offerOf, splitNames, type Describe} from '../offer';
import {openService, parseXmlReply, type OgcService} from '../ogc/openService';
import {fetchText, unexpectedReply} from '../request';
import {extentBox, TILE_SIZE} from '../../geometry/tiles';
import {drawnContent} from '../tiles/drawnContent';
import {isPng} from '../tiles/picture';
import {tileBytes} from '../tiles/tileBytes';
import {coverageRecipe} from './coverageRecipe';
import {coveragesOf, type Coverage} from './coverages';
import {coverageUrl} from './coverageTile';
import {readGeoTiff, stretchOf} from './geoTiff';

const isSupported = ({version}: OgcService) => /^(1\.0|2)\./.test(version);

/** 1.0 comes first unless the URL says 2, since servers agree on it best. */
const openWcs = async (url: string, context: RequestContext) => {
  const open = (VERSION: string) =>
    openService('WCS', url, {VERSION, ACCEPTVERSIONS: VERSION}, context);
  const [first, second] = queryValue(url, 'version')?.startsWith('2')
    ? ['2.0.1', '1.0.0']
    : ['1.0.0', '2.0.1'];
  return open(first).then(
    service => (isSupported(service) ? service : open(second)),
    (error: unknown) =>
      error instanceof ServerError ? open(second) : Promise.reject(error),
  );
};

const describeCoverage = async (
  {endpoint, version}: OgcService,
  brief: Coverage,
  context: RequestContext,
): Promise<Coverage> => {
  const url = withQuery(endpoint, {
    SERVICE: 'WCS',
    VERSION: version,
    REQUEST: 'DescribeCoverage',
    [version >= '2' ? 'COVERAGEID' : 'COVERAGE']: brief.name,
  });
  const expected = 'a coverage description';
  const [full] = coveragesOf(
    parseXmlReply(await fetchText(url, context), expected),
  );
  if (!full) {
    throw unexpectedReply(expected);
  }
  return {
    ...full,
    name: brief.name,
    title: brief.title,
    abstract: brief.abstract ?? full.abstract,
    extent: full.extent ?? brief.extent,
  };
};

/** One overview sets the stretch, so that all tiles share it. */
const measureStretch = async (
  recipe: CoverageRecipe,
  context: RequestContext,
) => {
  const box = extentBox(recipe.extent, recipe.plane);
  const url = coverageUrl(recipe, box, {width: TILE_SIZE, height: TILE_SIZE});
  const bytes = await tileBytes(url, context);
  return isPng(bytes)
    ? undefined
    : stretchOf(await readGeoTiff(bytes, recipe, box));
};

const legendItem = (value: number, end: number): LegendItem => ({
  label: String(Number(value.toPrecision(6))),
  color: end === 0 ? '#000000' : '#ffffff',
});

const toDraft = async (
  service: OgcService,
  brief: Coverage,
  context: RequestContext,
): Promise<LayerDraft> => {
  const coverage = await describeCoverage(service, brief, context);
  const recipe = await coverageRecipe(service, coverage);
  const stretch = await measureStretch(recipe, context);
  return {
    name: coverage.title,
    kind: 'wcs',
    source: service.endpoint,
    content: drawnContent({via: 'service', recipe: {...recipe, stretch}}),
    facts: {
      format: `WCS ${service.version}`,
      crs: coverage.crs,
      abstract: coverage.abstract ?? service.abstract,
      credit: service.provider,
    },
    notes: [],
    extent: recipe.extent,
    legend: stretch?.map(legendItem),
  };
};

export const describeWcs: Describe = async (url, context, settings) => {
  const service = await openWcs(url, context);
  const unavailable = isSupported(service)
    ? undefined
    : `The server speaks only WCS ${service.version}, and not 1.0 or 2.0.`;
  const named = queryValue(url, 'coverageId') ?? queryValue(url, 'coverage');
  return offerOf({
    title: service.title,
    abstract: service.abstract,
    items: coveragesOf(service.root).map(brief => ({...brief, unavailable})),
    wanted: settings.layers ?? splitNames(named),
    toDrafts: eachInTurn((brief, addContext) =>
      toDraft(service, brief, addContext),
    ),
  });
};
