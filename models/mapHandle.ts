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

/** A map as it goes on a page. */
export interface MapPicture {
  size: Size;
  /** Metres per point at the centre. */
  scale: number;
  /** Bottom first. Each shows from `from`, a share of the width, to the right edge. */
  images: {uri: string; from: number}[];
  heading: number;
  /** The divider, as a share of the width, and what lies left and right of it. */
  swipe?: {at: number; names: string[]};
  credits: string;
  hasLogo: boolean;
  /** What should be on the map, and did not load. */
  missing: string[];
  /** Milliseconds since 1970. */
  time: number;
}
