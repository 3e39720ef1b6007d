import type {LonLat, ScreenPoint, Size} from './geo';
import type {Viewpoint} from './mapState';
import type {SceneHit} from './scene';

/** What the app can ask of a map, whichever engine draws it. */
export interface MapHandle {
  moveTo(viewpoint: Viewpoint, durationMs: number): void;
  positionAt(point: ScreenPoint): Promise<LonLat>;
  pointOf(position: LonLat): Promise<ScreenPoint>;
  /** Features of the user's layers within `reach` points, topmost first. */
  featuresAt(point: ScreenPoint, reach: number): Promise<SceneHit[]>;
  /** The URI of a PNG of the map alone. */
  snapshot(): Promise<string>;
}

export interface MapPress {
  position: LonLat;
  point: ScreenPoint;
}

/** The view as it was when the user chose Export. */
export interface MapPicture {
  size: Size;
  /** Metres per point at the centre. */
  scale: number;
  /** Bottom first. Each shows from `from`, a share of the width, to the right edge. */
  images: {uri: string; from: number}[];
  credits: string;
}
