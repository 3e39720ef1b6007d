export const MARKER_NAME_LIMIT = 80;
export const MARKER_NOTE_LIMIT = 500;

export interface Marker {
  id: string;
  lat: number;
  lon: number;
  name: string;
  note: string;
  createdAt: string;
}
