import type {Extent} from '../../../models/geo';
import type {CoverageRecipe} from '../../../models/tileRecipe';
import {withQuery} from '../../../utils/url';
import {isNorthingFirst, isWebMercator} from '../../crs';
import {crsCode, WGS84} from '../../crs/crsCode';
import {projectedExtent} from '../../crs/projectedExtent';
import type {OgcService} from '../ogc/openService';
import {textsUnder, type Coverage} from './coverages';

type Pair = [string, string];

const xFirst = ([a = 'x', b = 'y']: string[]): Pair =>
  /^(y|n|j|lat.*|north.*)$/i.test(a) ? [b, a] : [a, b];

/**
 * Most servers name the axes after the coverage's own CRS. GeoServer, whose
 * grid axes have names of their own, wants those of the CRS of the request.
 */
const axesOf = (coverage: Coverage, code: number): CoverageRecipe['axes'] => {
  const own = xFirst(coverage.axisLabels);
  const scale = xFirst(coverage.gridLabels);
  if (scale[0] !== 'i') {
    return {subset: own, scale: own};
  }
  const ofRequest: Pair = code === WGS84 ? ['Long', 'Lat'] : ['X', 'Y'];
  return {subset: crsCode(coverage.crs) === code ? own : ofRequest, scale};
};

const extentOf = async (coverage: Coverage): Promise<Extent> => {
  const [a, b, c, d] = coverage.corners;
  const extent =
    coverage.extent ??
    (await projectedExtent(
      (await isNorthingFirst(coverage.crs)) ? [b, a, d, c] : [a, b, c, d],
      coverage.crs,
    ));
  if (!extent) {
    throw new Error(`The server does not say where ${coverage.title} lies.`);
  }
  return extent;
};

/** GeoTIFF comes first, since a server stretches each PNG by itself. */
const formatOf = (formats: string[]): string => {
  const [format] = [/^(image\/)?(geo|g)?tiff/i, /png/i].flatMap(pattern =>
    formats.filter(each => pattern.test(each)),
  );
  if (!format) {
    throw new Error(
      `The coverage comes as ${formats.join(', ') || 'no named format'}, not as GeoTIFF or PNG.`,
    );
  }
  return format;
};

export const coverageRecipe = async (
  {root, version, endpoint}: OgcService,
  coverage: Coverage,
): Promise<CoverageRecipe> => {
  const offered = [
    ...(coverage.offeredCrs.length > 0 ? coverage.offeredCrs : [coverage.crs]),
    ...textsUnder(root, 'crsSupported'),
  ];
  // Degrees are also tried where neither is listed: most servers still oblige.
  const isMercator =
    offered.some(isWebMercator) && !offered.some(crs => crsCode(crs) === WGS84);
  const code = isMercator ? 3857 : WGS84;
  const crsUrl =
    crsCode(coverage.crs) === code
      ? undefined
      : `http://www.opengis.net/def/crs/EPSG/0/${code}`;
  const isVersion2 = version >= '2';
  return {
    kind: 'coverage',
    url: withQuery(endpoint, {
      SERVICE: 'WCS',
      VERSION: version,
      REQUEST: 'GetCoverage',
      FORMAT: formatOf([
        ...textsUnder(root, 'formatSupported'),
        ...coverage.formats,
      ]),
      ...(isVersion2
        ? {COVERAGEID: coverage.name, SUBSETTINGCRS: crsUrl, OUTPUTCRS: crsUrl}
        : {
            COVERAGE: coverage.name,
            CRS: `EPSG:${code}`,
            RESPONSE_CRS: `EPSG:${code}`,
          }),
    }),
    plane: isMercator ? 'mercator' : 'geographic',
    extent: await extentOf(coverage),
    axes: isVersion2 ? axesOf(coverage, code) : undefined,
    noData: coverage.noData,
  };
};
