import type {Attributes} from '../../../models/layerDraft';
import {htmlToText} from '../../../utils/htmlToText';
import {isRecord, numbersOf, recordOf} from '../json/values';
import type {JsonObject} from '../json/values';
import {asList} from './intervals';

const first = (property: unknown): JsonObject => recordOf(asList(property)[0]);

const unwrapped = (value: unknown): unknown =>
  isRecord(value)
    ? (value.value ?? value.string ?? value.number ?? value.boolean ?? value)
    : value;

const colorOf = (color: unknown, name: string): Attributes => {
  const {rgba, rgbaf} = first(color);
  const channels = rgba
    ? numbersOf(rgba)
    : numbersOf(rgbaf).map(share => share * 255);
  if (
    channels.length !== 4 ||
    channels.some(channel => channel < 0 || channel > 255)
  ) {
    return {};
  }
  const hex = channels
    .slice(0, 3)
    .map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return name === 'marker-color'
    ? {[name]: `#${hex.join('')}`}
    : {
        [name]: `#${hex.join('')}`,
        [`${name}-opacity`]: Number((channels[3] / 255).toFixed(2)),
      };
};

/** A material has one member, named for its kind, and most kinds have a colour. */
const materialColor = (graphic: unknown): unknown =>
  first(Object.values(first(first(graphic).material)).find(isRecord)).color;

/** An entity's name, description, custom properties and colours. */
export const entityAttributes = (entity: JsonObject): Attributes => {
  const {id, name, point, polyline, polygon, rectangle} = entity;
  const description = unwrapped(asList(entity.description)[0]);
  const attributes: Attributes = {
    ...(id !== undefined && {id}),
    ...(name !== undefined && {name}),
    ...(typeof description === 'string' && {
      description: htmlToText(description, {withAddresses: true}),
    }),
  };
  for (const [key, value] of Object.entries(recordOf(entity.properties))) {
    attributes[key in attributes ? `${key} (property)` : key] =
      unwrapped(value);
  }
  return Object.assign(
    attributes,
    point && colorOf(first(point).color, 'marker-color'),
    polyline && colorOf(materialColor(polyline), 'stroke'),
    (polygon ?? rectangle) &&
      colorOf(materialColor(polygon ?? rectangle), 'fill'),
  );
};
