import type {Position} from 'geojson';
import type {TileAddress} from '../../models/geo';
import {clipPaths, Kind, parsePaths} from './part';
import {commandsOf, EXTENT} from './vectorTile';
import {boxWithMargin, ownBox, tileSpan, worldX, worldY} from './world';

const isClockwise = (ring: Position[]): boolean => {
  let twiceArea = 0;
  for (let at = 0, before = ring.length - 1; at < ring.length; before = at++) {
    twiceArea += ring[before][0] * ring[at][1] - ring[at][0] * ring[before][1];
  }
  return twiceArea > 0;
};

/** Gives the commands that draw a piece's text in a tile: none where it passes by. */
export const createOutliner = (
  tile: TileAddress,
): ((kind: Kind, text: string, isInside: boolean) => number[]) => {
  const [originX, originY] = ownBox(tile);
  const margin = boxWithMargin(tile);
  const unit = tileSpan(tile.z) / EXTENT;

  const inTileUnits = (path: Position[]): Position[] => {
    const kept: Position[] = [];
    let last: Position | undefined;
    for (let at = 0; at < path.length; at++) {
      const x = Math.round((path[at][0] - originX) / unit);
      const y = Math.round((path[at][1] - originY) / unit);
      if (!last || x !== last[0] || y !== last[1]) {
        kept.push((last = [x, y]));
      }
    }
    return kept;
  };

  return (kind, text, isInside) => {
    const paths = parsePaths(text);
    for (const path of paths) {
      for (let at = 0; at < path.length; at++) {
        path[at][0] = worldX(path[at][0]);
        path[at][1] = worldY(path[at][1]);
      }
    }
    const drawn: Position[][] = [];
    for (const exact of isInside ? paths : clipPaths({kind, paths}, margin)) {
      const path = inTileUnits(exact);
      if (kind === Kind.Line) {
        path.length > 1 && drawn.push(path);
      } else if (path.length > 3) {
        path.pop();
        // A tile tells an outline from a hole by the way it turns.
        const isOutline = drawn.length === 0;
        drawn.push(isClockwise(path) === isOutline ? path : path.reverse());
      } else if (drawn.length === 0) {
        break;
      }
    }
    return commandsOf(kind, drawn);
  };
};
