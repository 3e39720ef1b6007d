import type {LonLat} from '../../models/geo';
import type {UnitChoice} from '../../models/measurement';
import type {Plot} from '../../models/plot';
import {element, xmlFile, type Content, type Markup} from '../../utils/markup';
import {resultText} from '../measure/summary';
import {drawingOf} from '../plots/drawing';
import {degreesText, measurementAttributes} from './measurementFiles';

const plain = (tag: string, ...content: Content[]) => element(tag, {}, content);

/** KML orders a colour as opacity, blue, green, red. */
const colorOf = (hex: string, opacity: string): Markup =>
  plain(
    'color',
    opacity + hex.toLowerCase().replace(/#(..)(..)(..)/, '$3$2$1'),
  );

const coordinatesOf = (path: LonLat[]): Markup =>
  plain('coordinates', path.map(at => at.map(degreesText).join()).join(' '));

const ON_THE_GROUND = plain('tessellate', '1');

const polygonOf = (rings: LonLat[][]): Markup =>
  plain(
    'Polygon',
    ON_THE_GROUND,
    rings.map((ring, index) =>
      plain(
        index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs',
        plain('LinearRing', coordinatesOf(ring)),
      ),
    ),
  );

const lineOf = (path: LonLat[]): Markup =>
  plain('LineString', ON_THE_GROUND, coordinatesOf(path));

const figuresOf = ({name, measurement}: Plot) =>
  Object.entries(
    measurementAttributes(name, drawingOf(measurement).outline),
  ).filter(([, value]) => typeof value === 'number');

const placemarkOf = (plot: Plot, units: UnitChoice): Markup => {
  const {outline, fill, polygons, paths} = drawingOf(plot.measurement);
  const parts = fill ? polygons.map(polygonOf) : paths.map(lineOf);
  const data = figuresOf(plot).map(([name, value]) =>
    element('SimpleData', {name}, String(value)),
  );
  return plain(
    'Placemark',
    plain('name', plot.name),
    plain('description', resultText(outline, units)),
    plain(
      'Style',
      plain('LineStyle', colorOf(plot.color, 'ff'), plain('width', '3')),
      fill && plain('PolyStyle', colorOf(plot.color, '4d')),
    ),
    plain('ExtendedData', element('SchemaData', {schemaUrl: '#figures'}, data)),
    parts.length > 1 ? plain('MultiGeometry', parts) : parts,
  );
};

export const measurementKml = (
  plots: Plot[],
  title: string,
  units: UnitChoice,
): string => {
  // Declared, so that GIS programs read the figures as numbers.
  const fields = [...new Map(plots.flatMap(figuresOf)).keys()].map(name =>
    element('SimpleField', {name, type: 'double'}),
  );
  return xmlFile(
    element(
      'kml',
      {xmlns: 'http://www.opengis.net/kml/2.2'},
      plain(
        'Document',
        plain('name', title),
        element('Schema', {id: 'figures', name: 'figures'}, fields),
        plots.map(plot => ['\n', placemarkOf(plot, units)]),
      ),
    ),
  );
};
