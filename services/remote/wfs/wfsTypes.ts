import type {Extent} from '../../../models/geo';
import {
  childElements,
  childNamed,
  childrenNamed,
  descendantsNamed,
  textOf,
  type Element,
} from '../../text/xml';
import {crsCode, WGS84} from '../../crs/crsCode';
import {extentOf} from '../../geometry/extent';
import {
  attributeOf,
  childText,
  cornersExtent,
  edgesOf,
  operationOf,
} from '../ogc/elements';

export interface FeatureType {
  name: string;
  title: string;
  abstract?: string;
  /** The CRS that the server uses unless asked for another. */
  crs: string;
  /** The server's spelling of WGS84, where it offers that besides. */
  otherWgs84?: string;
  extent?: Extent;
  /** The server's name for GeoJSON. */
  jsonFormat?: string;
}

const GEOJSON =
  /^(application\/((vnd\.)?geo\+)?json(; ?subtype=geojson.*)?|(geo)?json)$/i;

const serviceFormats = (root: Element): string[] => {
  const operation = operationOf(root, 'GetFeature');
  const parameters = [operation, childNamed(root, 'OperationsMetadata')]
    .flatMap(parent => childrenNamed(parent, 'Parameter'))
    .filter(parameter =>
      /^outputFormat$/i.test(attributeOf(parameter, 'name')),
    );
  return [
    ...parameters.flatMap(each => descendantsNamed(each, 'Value')).map(textOf),
    ...childElements(childNamed(operation, 'ResultFormat')).map(
      ({localName}) => localName ?? '',
    ),
  ];
};

export const wfsTypes = (root: Element): FeatureType[] => {
  const sharedFormats = serviceFormats(root);
  return childrenNamed(childNamed(root, 'FeatureTypeList'), 'FeatureType')
    .map(type => {
      const own = childElements(childNamed(type, 'OutputFormats')).map(textOf);
      return {
        name: childText(type, 'Name'),
        title: childText(type, 'Title', 'Name'),
        abstract: childText(type, 'Abstract') || undefined,
        crs: childText(type, 'DefaultCRS', 'DefaultSRS', 'SRS') || 'EPSG:4326',
        otherWgs84: ['OtherCRS', 'OtherSRS']
          .flatMap(name => childrenNamed(type, name).map(textOf))
          .find(crs => crsCode(crs) === WGS84),
        extent:
          cornersExtent(childNamed(type, 'WGS84BoundingBox')) ??
          extentOf(edgesOf(childNamed(type, 'LatLongBoundingBox'))),
        jsonFormat: (own.length > 0 ? own : sharedFormats).find(format =>
          GEOJSON.test(format),
        ),
      };
    })
    .filter(({name}) => name);
};
