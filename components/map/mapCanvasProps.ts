import type {ScreenPoint} from '../../models/geo';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {Viewpoint} from '../../models/mapState';
import type {Handle} from '../../models/measurement';
import type {Scene} from '../../models/scene';
import type {LiveValue} from '../../utils/liveValue';

export interface HandleDrag {
  moveTo(point: ScreenPoint): void;
  end(isKept: boolean): void;
}

export interface MapEditing {
  handles: Handle[];
  onTap(point: ScreenPoint): void;
  /** The last tap proved to be the start of a zoom with one finger. */
  onTapWithdrawn(): void;
  onGrab(handle: Handle): HandleDrag;
  /** Null once the mouse has left the map, or moves it. */
  onHover(press: MapPress | null): void;
}

/** What the phone's map and the browser's both take. */
export interface MapCanvasProps {
  scene: Scene;
  overlays: LiveValue<Scene>;
  projection: 'globe' | 'mercator';
  /** Read once. */
  start: Viewpoint;
  localOrigin: string;
  /** Quick taps must all count, so a double tap does not zoom. */
  wantsEveryTap?: boolean;
  /** Set while the draft is edited. It then takes the taps. */
  editing?: MapEditing;
  /** Shows a part of the view, and follows another map. */
  isFollower?: boolean;
  /** Where Mapbox's logo stays clear of the app's own controls. */
  logoOffset?: {bottom: number; right: number};
  onReady(map: MapHandle): void;
  onMove?(viewpoint: Viewpoint, isByHand: boolean): void;
  onRest?(): void;
  /** False once there is more to draw, and true when every tile has come or failed. */
  onDrawn?(isDrawn: boolean): void;
  onTap?(press: MapPress): void;
  onLongPress?(press: MapPress): void;
  onTileError?(): void;
}
