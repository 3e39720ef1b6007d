import type {Layer} from '../../models/layer';
import type {Draft, Measurement} from '../../models/measurement';
import type {SqlDatabase} from '../../models/sql';
import {unusedName} from '../../utils/unusedName';
import {measurementAttributes} from '../download/measurementFiles';
import {measureShape, wholeRings} from '../measure/outline';
import {outlineExtent} from '../measure/outlineGeometry';
import {layerTable, measurementTable} from '../storage/tables';
import {assertRoomFor, freshColor, newLayer} from './newLayer';

export interface SaveChoice {
  name: string;
  color: string;
  /** The layer to save over; null saves a new one. */
  layerId: string | null;
}

const blankLayer = (layers: Layer[]): Layer => {
  assertRoomFor(1, layers);
  return newLayer(
    {
      name: '',
      kind: 'measurement',
      source: 'Measured on this device',
      content: {type: 'measurement'},
      facts: {format: 'Measurement', crs: 'EPSG:4326'},
      notes: [],
    },
    layers,
  );
};

/** A new layer takes no other's name, nor the colour of the one that it copies. */
const distinct = (
  choice: SaveChoice,
  layers: Layer[],
  copiedId: string | null,
): SaveChoice => {
  const isFree = (name: string) => layers.every(layer => layer.name !== name);
  const copy = `${choice.name} copy`;
  const copied = layers.find(({id}) => id === copiedId);
  return {
    ...choice,
    name: [choice.name, copy].find(isFree) ?? unusedName(copy, layers, 2),
    color:
      choice.color === copied?.style.color
        ? freshColor([...layers, copied])
        : choice.color,
  };
};

export const storeMeasurement = async (
  db: SqlDatabase,
  draft: Draft,
  choice: SaveChoice,
  layers: Layer[],
): Promise<{layer: Layer; measurement: Measurement}> => {
  const outline = measureShape({...draft, rings: wholeRings(draft.rings)});
  const replaced = layers.find(({id}) => id === choice.layerId);
  const base = replaced ?? blankLayer(layers);
  const {name, color} = replaced
    ? choice
    : distinct(choice, layers, draft.layerId);
  const attributes = measurementAttributes(name, outline);
  const layer: Layer = {
    ...base,
    name,
    visible: true,
    featureCount: 1,
    extent: outlineExtent(outline),
    style: {color, legend: []},
    facts: {
      ...base.facts,
      fields: Object.keys(attributes).map(key => ({
        name: key,
        type: key === 'name' ? 'text' : 'number',
      })),
    },
  };
  const {type, rings, lengthM, areaM2, areaMarginM2} = outline;
  const measurement = {
    id: layer.id,
    type,
    rings,
    lengthM,
    areaM2,
    areaMarginM2,
    closure: draft.closure,
  };
  await db.write([
    layerTable.put([layer]),
    measurementTable.put([measurement]),
  ]);
  return {layer, measurement};
};
