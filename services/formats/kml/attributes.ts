import {kml} from '@tmcw/togeojson';
import type {Attributes} from '../../../models/layerDraft';
import {htmlToText} from '../../../utils/htmlToText';
import {isRecord} from '../json/values';
import {attributeOf} from '../numbers';
import {
  forEachLeaf,
  nodesIn,
  textIn,
  toDocument,
  xmlNode,
} from '../xml/xmlNode';
import type {XmlNode} from '../xml/xmlNode';

const CONVERTED = /^(Style|StyleMap|ExtendedData|TimeStamp|TimeSpan)$/;
const TEXTS = ['name', 'description', 'address', 'phoneNumber'];
/** Style details that the map has no use for. */
const UNUSED = /^(label-(color|opacity|scale)|icon-(opacity|scale|heading))$/;

/** What togeojson makes of a placemark's styles, times and data. */
export const convert = (nodes: XmlNode[]): Attributes => {
  if (nodes.length === 0) {
    return {};
  }
  const [{properties}] = kml(toDocument(xmlNode('Placemark', nodes))).features;
  const attributes: Attributes = {};
  for (const [name, value] of Object.entries(properties ?? {})) {
    if (name === 'timespan' && isRecord(value)) {
      attributes.timestamp = value.begin || null;
      attributes.endTimestamp = value.end || null;
    } else if (name === 'icon-color') {
      // White tints nothing, so it is no colour for a marker.
      Object.assign(
        attributes,
        /^#f+$/i.test(value) || {'marker-color': value},
      );
    } else if (!UNUSED.test(name)) {
      attributes[name] = value;
    }
  }
  return attributes;
};

/** Fields in `textFields` stay text even where they look like numbers. */
export const placemarkAttributes = (
  placemark: XmlNode,
  textFields: Set<string>,
): Attributes => {
  const attributes: Attributes = {};
  for (const name of TEXTS) {
    const text = textIn(placemark, name);
    if (text) {
      attributes[name] =
        name === 'description' ? htmlToText(text, {withAddresses: true}) : text;
    }
  }
  const add = (name: string, value: unknown) => {
    const isText =
      typeof value !== 'string' ||
      textFields.has(name) ||
      /timestamp$/i.test(name);
    if (attributes[name] !== value) {
      attributes[name in attributes ? `${name} (data)` : name] = isText
        ? value
        : attributeOf(value);
    }
  };
  const converted = convert(
    nodesIn(placemark).filter(({name}) => CONVERTED.test(name)),
  );
  Object.entries(converted).forEach(([name, value]) => add(name, value));
  // Elements in an author's own namespace, which togeojson skips.
  const [data] = nodesIn(placemark, 'ExtendedData');
  const custom = nodesIn(data).filter(
    ({name}) => !/^(Schema)?Data$/.test(name),
  );
  forEachLeaf(xmlNode('', custom), add);
  return attributes;
};
