export type ViewMode = '2d' | '3dSmooth' | '3dTerrain';
export type CoordFormat = 'latlon' | 'utm';
export type UnitSystem = 'metric' | 'imperial';

/** Looks at `lon`, `lat` from `height` metres away. Pitch 0 is straight down. */
export interface Camera {
  lon: number;
  lat: number;
  height: number;
  heading: number;
  pitch: number;
}

/** A camera as the map engines take it, with 512-pixel zoom levels. */
export interface Viewpoint extends Omit<Camera, 'height'> {
  zoom: number;
}

/** A null side shows the basemap. `pos` runs from 0 to 1. */
export interface Swipe {
  left: string | null;
  right: string | null;
  pos: number;
}

export interface MapState {
  basemapId: string;
  mode: ViewMode;
  camera: Camera;
  coordFormat: CoordFormat;
  units: UnitSystem;
  swipe: Swipe;
}

/** What the Globe route is being used for. */
export type Tool = 'browse' | 'measure' | 'sensor' | 'swipe' | 'time';

/** The part of the map state that the database keeps. */
export interface MapView extends Omit<MapState, 'coordFormat' | 'units'> {
  tool: Tool;
}
