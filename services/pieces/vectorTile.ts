import type {Position} from 'geojson';
import {PbfWriter} from 'pbf';
import {createNumbering} from './numbering';
import {Kind} from './part';
import {SOURCE_LAYER} from './source';

/** A tile's width in its own units: the finest that the map engines draw. */
export const EXTENT = 8192;

const [MOVE_TO, LINE_TO, CLOSE_PATH] = [1, 2, 7];
const PACE_NUMBERS = 20_000;

export interface TileFeature {
  id: number;
  kind: Kind;
  /** JSON. */
  look: string;
  commands: number[];
}

const command = (name: number, count: number): number => count * 8 + name;
const zigzag = (step: number): number => (step < 0 ? -2 * step - 1 : 2 * step);

/** Takes whole tile units. A ring does not repeat its first vertex. */
export const commandsOf = (kind: Kind, paths: Position[][]): number[] => {
  const commands = [];
  let x = 0;
  let y = 0;
  for (const path of paths) {
    for (let at = 0; at < path.length; at++) {
      if (at < 2) {
        commands.push(
          at ? command(LINE_TO, path.length - 1) : command(MOVE_TO, 1),
        );
      }
      commands.push(zigzag(path[at][0] - x), zigzag(path[at][1] - y));
      x = path[at][0];
      y = path[at][1];
    }
    if (kind === Kind.Area) {
      commands.push(command(CLOSE_PATH, 1));
    }
  }
  return commands;
};

const writeValue = (value: unknown, pbf: PbfWriter): void =>
  typeof value === 'number'
    ? pbf.writeDoubleField(3, value)
    : pbf.writeStringField(1, String(value));

/** A Mapbox Vector Tile, written in turns: the libraries for it hold the thread to the end. */
export const writeTile = async (
  features: TileFeature[],
  pace: () => Promise<void>,
): Promise<Uint8Array> => {
  const [keys, values] = [createNumbering(), createNumbering()];
  const tagsByLook = new Map<string, number[]>();
  const writeFeature = (feature: TileFeature, pbf: PbfWriter) => {
    const tags =
      tagsByLook.get(feature.look) ??
      Object.entries(JSON.parse(feature.look)).flatMap(([key, value]) => [
        keys.numberOf(key),
        values.numberOf(JSON.stringify(value)),
      ]);
    tagsByLook.set(feature.look, tags);
    pbf.writeVarintField(1, feature.id);
    pbf.writePackedVarint(2, tags);
    pbf.writeVarintField(3, feature.kind);
    pbf.writePackedVarint(4, feature.commands);
  };

  const layer = new PbfWriter();
  layer.writeVarintField(15, 2);
  layer.writeStringField(1, SOURCE_LAYER);
  layer.writeVarintField(5, EXTENT);
  // Later features draw on top. Sorting numbers needs no call for each comparison.
  const order = Float64Array.from(
    features,
    ({id}, index) => id * features.length + index,
  ).sort();
  let unpaced = 0;
  for (let at = 0; at < order.length; at++) {
    const feature = features[order[at] % features.length];
    layer.writeMessage(2, writeFeature, feature);
    if ((unpaced += feature.commands.length + 20) > PACE_NUMBERS) {
      unpaced = 0;
      await pace();
    }
  }
  keys.texts().forEach(key => layer.writeStringField(3, key));
  values
    .texts()
    .forEach(value => layer.writeMessage(4, writeValue, JSON.parse(value)));

  const tile = new PbfWriter();
  tile.writeBytesField(3, layer.finish());
  return tile.finish();
};
