import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {Viewpoint} from '../../models/mapState';
import type {Scene} from '../../models/scene';
import type {LiveValue} from '../../utils/liveValue';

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
  /** Shows a part of the view, and follows another map. */
  isFollower?: boolean;
  /** Where Mapbox's logo stays clear of the app's own controls. */
  logoOffset?: {bottom: number; right: number};
  onReady(map: MapHandle): void;
  onMove?(viewpoint: Viewpoint): void;
  onRest?(): void;
  onTap?(press: MapPress): void;
  onLongPress?(press: MapPress): void;
  onTileError?(): void;
}
