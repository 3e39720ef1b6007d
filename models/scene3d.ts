import type {ModelContent, TilesetContent} from './layer';
import type {Viewpoint} from './mapState';

/** A local `address` is a path among the stored files. */
export type Item3d = (
  ModelContent | TilesetContent | {type: 'czml'; address: string}
) & {
  id: string;
  opacity: number;
};

/** Where the page gets stored files: below one URL, or each at its own. */
export interface FileAccess3d {
  root: string;
  urls?: Record<string, string>;
}

/** From the app to the 3D page. */
export type Command3d =
  | {type: 'show'; items: Item3d[]; files: FileAccess3d}
  | {type: 'look'; viewpoint: Viewpoint; metresPerPoint: number}
  | {type: 'time'; moments: Record<string, number>}
  | {type: 'snapshot'};

/** From the 3D page to the app. After a fault nothing is drawn; with a gap the rest is. */
export type Report3d =
  | {type: 'ready'}
  | {type: 'fault'; ids: string[]; message: string}
  | {type: 'gap'; id: string; message: string | null}
  | {type: 'snapshot'; uri: string};
