import type {Position} from 'geojson';
import type {DrawnFeature} from '../../models/drawn';
import type {Box} from '../../models/tileRecipe';
import {sumOf} from '../../utils/numbers';
import {FEW_VERTICES, forEachLevel, type Level} from './levels';
import {Kind, partsOf, type Part} from './part';
import type {Piece} from './piece';
import {boxAround, DEEPEST_ZOOM, WORLD, worldX, worldY} from './world';

/** Of a feature's GeoJSON. */
const HUGE_CHARACTERS = 100_000;
const PACE_PARTS = 512;

const onMap = (edge: number): number =>
  edge < 0 ? 0 : edge > WORLD - 1 ? WORLD - 1 : Math.round(edge);

const turned = (paths: Position[][], turn: number): Position[][] =>
  paths.map(path => path.map(([lon, lat]) => [lon + turn, lat]));

/** A part that runs past 180° is on the map twice, once at each side. */
const placesOf = ({kind, paths}: Part): (Part & {box: Box})[] => {
  const places = [];
  const extent = boxAround(paths[0] ?? []);
  for (let turn = -360; turn <= 360; turn += 360) {
    const west = extent[0] + turn;
    const east = extent[2] + turn;
    if (west < 180 && (east > -180 || west === -180)) {
      const box: Box = [
        onMap(worldX(west)),
        onMap(worldY(extent[3])),
        onMap(worldX(east)),
        onMap(worldY(extent[1])),
      ];
      places.push({kind, box, paths: turn ? turned(paths, turn) : paths});
    }
  }
  return places;
};

const lengthOf = ({length}: unknown[]): number => length;

/** Gives each piece of each feature to `take`, bottom first. */
export const cutFeatures = async (
  features: DrawnFeature[],
  take: (piece: Piece) => void,
  pace: () => Promise<void>,
): Promise<void> => {
  let pieces: Piece[] = [];
  let previousText = '';
  let count = 0;
  for (const feature of features) {
    const {id, times, text} = feature;
    // A region has the same shape at each of its times.
    const isRepeated =
      times?.previousEnd !== undefined && text === previousText;
    const isOfHuge = !isRepeated && text.length > HUGE_CHARACTERS;
    const look = JSON.stringify(
      isOfHuge ? {...feature.look, isHuge: true} : feature.look,
    );
    if (isRepeated) {
      pieces.forEach(({kind, level}) =>
        take({id, kind, look, times, level, isOfHuge}),
      );
      await pace();
      continue;
    }
    pieces = [];
    previousText = text;
    const geometry = feature.geometry ?? JSON.parse(text);
    for (const part of partsOf(geometry)) {
      const {kind} = part;
      const vertices = sumOf(part.paths, lengthOf);
      const takeLevel = (level: Level) => {
        const piece = {id, kind, look, times, level, isOfHuge};
        pieces.push(piece);
        take(piece);
      };
      for (const place of placesOf(part)) {
        const {box, paths} = place;
        if (vertices > FEW_VERTICES) {
          await forEachLevel(place, box, takeLevel, pace);
          continue;
        }
        const isWhole =
          geometry.coordinates === (kind === Kind.Area ? paths : paths[0]);
        takeLevel({
          box,
          isClipped: false,
          fromZoom: 0,
          toZoom: DEEPEST_ZOOM,
          // A point's box is all that drawing needs.
          text:
            kind === Kind.Point && !isOfHuge
              ? ''
              : isWhole
                ? text
                : JSON.stringify(paths),
        });
      }
      if (++count % PACE_PARTS === 0) {
        await pace();
      }
    }
  }
};
