import {gpx} from '@tmcw/togeojson';
import type {Position} from 'geojson';
import type {Attributes} from '../../models/layerDraft';
import {featureLayer} from './drafts';
import type {FeatureFlow} from './featureFlow';
import {assertTrackLength} from '../../utils/limits';
import {attributeOf, decimalOf, numberOrText} from './numbers';
import type {FormatReader} from './types';
import {createVertexValues} from './vertexValues';
import {streamXml} from './xml/streamXml';
import {forEachLeaf, nodesIn, toDocument, xmlNode} from './xml/xmlNode';
import type {XmlNode} from './xml/xmlNode';

// togeojson drops whatever has no place, and points are read here as they
// stream by, so it gets each item with a stand-in for them.
const ORIGIN = {lat: '0', lon: '0'};
const STAND_IN_POINT = xmlNode('rtept', [], ORIGIN);
const LINE_STYLE_LEAVES = ['color', 'opacity', 'width'];

const attributesOf = (item: XmlNode): Attributes => {
  const standIn =
    item.name === 'wpt'
      ? xmlNode('wpt', item.children, ORIGIN)
      : xmlNode('rte', [...item.children, STAND_IN_POINT, STAND_IN_POINT]);
  const properties = gpx(toDocument(standIn)).features[0].properties ?? {};
  delete properties._gpxType;
  // It leaves out elevation, accuracy and most extensions.
  const rest = nodesIn(item).filter(({name}) => name !== 'link');
  forEachLeaf(xmlNode('', rest), (name, text) => {
    if (!(properties.stroke && LINE_STYLE_LEAVES.includes(name))) {
      properties[name] ??= attributeOf(text);
    }
  });
  return properties;
};

// Loggers set to a European locale write decimal commas.
const measureOf = (text?: string): number => decimalOf(text?.replace(',', '.'));

const placeOf = ({attributes}: XmlNode): Position => [
  measureOf(attributes.lon),
  measureOf(attributes.lat),
];

/** Builds one track or route from its points. */
const createPath = (flow: FeatureFlow) => {
  const values = createVertexValues(flow.omit);
  const segments = new Map<XmlNode, Position[]>();
  let count = 0;
  return {
    addPoint: (point: XmlNode, segment: XmlNode) => {
      let position = placeOf(point);
      if (!(Math.abs(position[0]) <= 360 && Math.abs(position[1]) <= 90)) {
        const {lat = '', lon = ''} = point.attributes;
        flow.omit(
          'Points with bad coordinates were skipped',
          `lat="${lat}" lon="${lon}"`,
        );
        return;
      }
      forEachLeaf(point, (name, text) => {
        if (name === 'ele') {
          position = [position[0], position[1], measureOf(text)];
        } else if (name === 'time') {
          values.set('times', count, text);
        } else {
          values.set(name, count, numberOrText(text));
        }
      });
      const line = segments.get(segment) ?? [];
      segments.set(segment, line);
      line.push(position);
      assertTrackLength(++count);
    },
    finish: (item: XmlNode) => {
      const lines = [...segments.values()];
      flow.add(
        lines.length === 1
          ? {type: 'LineString', coordinates: lines[0]}
          : {type: 'MultiLineString', coordinates: lines},
        {
          ...attributesOf(item),
          ...values.toAttributes(count, 'time', 'endTime'),
        },
      );
    },
  };
};

export const readGpx: FormatReader = async (file, {signal}) =>
  featureLayer(file, 'GPX', signal, flow => {
    let path = createPath(flow);
    // Garmin lists the road's bends after a route point inside that point.
    const bends: XmlNode[] = [];
    return streamXml(file, {
      pause: flow.advance,
      take: (node, parent) => {
        switch (node.name) {
          case 'trkpt':
            path.addPoint(node, parent);
            return true;
          case 'rpt':
          case 'AutoroutePoint':
            assertTrackLength(bends.push(xmlNode('', [], node.attributes)));
            return true;
          case 'rtept':
            [node, ...bends.splice(0)].forEach(point =>
              path.addPoint(point, parent),
            );
            return true;
          case 'trk':
          case 'rte':
            path.finish(node);
            path = createPath(flow);
            return true;
          case 'wpt':
            flow.add(
              {type: 'Point', coordinates: placeOf(node)},
              attributesOf(node),
            );
            return true;
          default:
            return node.name === 'trkseg' || parent.name === 'gpx';
        }
      },
    });
  });
