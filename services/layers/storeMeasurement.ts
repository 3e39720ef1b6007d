import type {Layer} from '../../models/layer';
import type {Measurement} from '../../models/measurement';
import type {SqlDatabase} from '../../models/sql';
import {measurementAttributes} from '../download/measurementFiles';
import type {Outline} from '../measure/outline';
import {outlineExtent} from '../measure/outlineGeometry';
import {layerTable, measurementTable} from '../storage/tables';
import {assertRoomFor, newLayer} from './newLayer';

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

export const storeMeasurement = async (
  db: SqlDatabase,
  outline: Outline,
  {name, color, layerId}: SaveChoice,
  layers: Layer[],
): Promise<{layer: Layer; measurement: Measurement}> => {
  const base = layers.find(({id}) => id === layerId) ?? blankLayer(layers);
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
    closure: null,
  };
  await db.write([
    layerTable.put([layer]),
    measurementTable.put([measurement]),
  ]);
  return {layer, measurement};
};
