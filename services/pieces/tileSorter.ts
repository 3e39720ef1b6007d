import type {TileAddress} from '../../models/geo';
import type {TimeSpan} from '../../models/time';
import {clamp} from '../../utils/numbers';
import type {Bundle} from '../storage/bundles';
import {ALL_TIME} from '../time/spans';
import {createDots} from './dots';
import {Kind} from './part';
import {
  BOTTOM,
  KIND,
  LEFT,
  LOOK,
  RECORD,
  RIGHT,
  SPECK_PIXELS,
  TOP,
} from './piece';
import {createSpecks} from './specks';
import {
  boxWithMargin,
  DEEPEST_ZOOM,
  ownBox,
  pixelSpan,
  TILE_PIXELS,
} from './world';

// Where the outlines of small shapes would ink a patch solid, they are specks too.
const SMALL_PIXELS = 16;
const PATCH_PIXELS = 32;
const PATCHES = TILE_PIXELS / PATCH_PIXELS;

interface Outline {
  records: Int32Array;
  at: number;
  look: string;
  /** In pixels. */
  size: number;
  patch: number;
}

/** Sorts the pieces that a tile shows into dots, specks, and shapes to be outlined. */
export const createTileSorter = (
  tile: TileAddress,
  window: TimeSpan | null,
) => {
  const [own, wider] = [ownBox(tile), boxWithMargin(tile)];
  const [start, end] = window ?? ALL_TIME;
  const pixel = pixelSpan(tile.z);
  const isMerged = tile.z < DEEPEST_ZOOM;
  const dots = createDots(tile);
  const specks = createSpecks(tile);
  const ink = new Float64Array(PATCHES * PATCHES);
  /** By bundle. */
  const outlines = new Map<number, Outline[]>();

  /** How many more of the shapes near a speck's size are below it than above. */
  let speckLead = 0;

  const patchAt = (offset: number) =>
    clamp(Math.floor(offset / pixel / PATCH_PIXELS), 0, PATCHES - 1);

  const add = ({id, isClipped, records, times, looks}: Bundle): void => {
    const lookLines = looks.split('\n');
    const shapes: Outline[] = [];
    for (let at = 0, time = 0; at < records.length; at += RECORD, time += 3) {
      const isPoint = records[at + KIND] === Kind.Point;
      const reach = isPoint || isClipped ? own : wider;
      const left = records[at + LEFT];
      const top = records[at + TOP];
      if (
        left > reach[2] ||
        top > reach[3] ||
        records[at + RIGHT] < reach[0] ||
        records[at + BOTTOM] < reach[1] ||
        (times &&
          (times[time] >= end ||
            times[time + 1] < start ||
            times[time + 2] >= start))
      ) {
        continue;
      }
      const look = lookLines[records[at + LOOK]];
      const width = (records[at + RIGHT] - left) / pixel;
      const height = (records[at + BOTTOM] - top) / pixel;
      const size = !isMerged ? Infinity : width > height ? width : height;
      if (isPoint) {
        dots.add(records, at, look);
        continue;
      }
      const patch = patchAt(top - own[1]) * PATCHES + patchAt(left - own[0]);
      // Shapes in the margin would count twice in the patches along the edge.
      if (
        size <= SMALL_PIXELS &&
        left >= own[0] &&
        top >= own[1] &&
        left <= own[2] &&
        top <= own[3]
      ) {
        ink[patch] += width + height;
      }
      speckLead += size <= SPECK_PIXELS ? 1 : size <= 2 * SPECK_PIXELS ? -1 : 0;
      if (size <= SPECK_PIXELS / 2) {
        specks.add(records, at, look);
      } else {
        shapes.push({records, at, look, size, patch});
      }
    }
    outlines.set(id, shapes);
  };

  // Neighbours of about one size go the same way, or the picture would be mottled.
  const isSeen = ({size, patch}: Outline) => {
    const inked = ink[patch] / PATCH_PIXELS ** 2;
    return inked > 1
      ? size > SMALL_PIXELS
      : speckLead < 0 || size > (inked > 0.2 ? 2 : 1) * SPECK_PIXELS;
  };

  const finish = async (pace: () => Promise<void>) => {
    for (const [id, shapes] of outlines) {
      for (const shape of shapes) {
        isSeen(shape) || specks.add(shape.records, shape.at, shape.look);
      }
      const seen = shapes.filter(isSeen);
      seen.length > 0 ? outlines.set(id, seen) : outlines.delete(id);
      await pace();
    }
    const features = (await specks.features(pace)).concat(dots.features());
    await pace();
    return {features, outlines};
  };

  return {add, finish};
};
