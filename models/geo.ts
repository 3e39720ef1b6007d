export type LonLat = [lon: number, lat: number];

/** WGS84 degrees. `east` passes 180 where the extent crosses the date line. */
export type Extent = [west: number, south: number, east: number, north: number];

export interface Reach {
  position: LonLat;
  reachM: number;
}

/** XYZ: row 0 is in the north. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Layout units from the top left corner of the map. */
export type ScreenPoint = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}
