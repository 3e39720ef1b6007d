import type {LonLat} from '../../models/geo';
import type {UnitChoice} from '../../models/measurement';
import type {Plot} from '../../models/plot';
import {element, xmlFile, type Markup} from '../../utils/markup';
import {pathOf} from '../measure/path';
import {resultText} from '../measure/summary';
import {drawingOf} from '../plots/drawing';
import {degreesText} from './measurementFiles';

/** GPX's longitudes stop short of 180. */
const pointOf = ([lon, lat]: LonLat): Markup =>
  element('trkpt', {
    lat: degreesText(lat),
    lon: degreesText(lon).replace(/^180$/, '-180'),
  });

/** GPX has no areas, so an outline and its cut-outs are closed segments of one track. */
const trackOf = ({name, measurement}: Plot, units: UnitChoice): Markup => {
  const {outline} = drawingOf(measurement);
  return element(
    'trk',
    {},
    element('name', {}, name),
    element('desc', {}, resultText(outline, units)),
    element('type', {}, outline.type),
    outline.parts.map(({edges}) =>
      element('trkseg', {}, pathOf(edges, outline.type).map(pointOf)),
    ),
  );
};

export const measurementGpx = (
  plots: Plot[],
  title: string,
  units: UnitChoice,
): string =>
  xmlFile(
    element(
      'gpx',
      {
        xmlns: 'http://www.topografix.com/GPX/1/1',
        version: '1.1',
        creator: 'FieldGlobe',
      },
      element('metadata', {}, element('name', {}, title)),
      plots.map(plot => ['\n', trackOf(plot, units)]),
    ),
  );
