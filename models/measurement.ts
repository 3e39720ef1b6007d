import type {LonLat} from './geo';
import type {UnitSystem} from './mapState';

export type ShapeType = 'line' | 'area';

export interface Vertex {
  position: LonLat;
  /** From GPS: the radius that the device gave, which holds about 68% of its errors. */
  accuracyM?: number;
  /** From GPS: milliseconds since 1970. */
  time?: number;
  /**
   * Set where a walk recorded it, and says how the side that ends here came
   * about: walked along, or joined straight at a start or across a gap in fixes.
   */
  walked?: 'along' | 'start' | 'gap';
}

/** An area's last vertex joins its first; it is not repeated. */
export interface Shape {
  type: ShapeType;
  vertices: LonLat[];
}

/** Has the id of its layer. An area's `lengthM` is its perimeter. */
export interface Measurement extends Shape {
  id: string;
  lengthM: number;
  areaM2: number | null;
}

export interface DraftSettings {
  type: ShapeType;
  /** The saved measurement that the draft was opened from. */
  layerId: string | null;
}

export interface Draft extends Shape, DraftSettings {}

/** One undoable step: a splice of the vertices, with the settings around it. */
export interface DraftEdit {
  at: number;
  removed: LonLat[];
  inserted: LonLat[];
  before: DraftSettings;
  after: DraftSettings;
}

/** `draft` is what the first `applied` edits make of an empty draft. */
export interface DraftHistory {
  draft: Draft;
  edits: DraftEdit[];
  applied: number;
}

/** A `moving` vertex follows the crosshair until it is placed. */
export interface DraftSelection {
  part: 'vertex' | 'moving' | 'segment';
  index: number;
}

export type Quantity = 'length' | 'area';

export interface UnitChoice {
  system: UnitSystem;
  /** A unit's id, or null to scale with the figure. */
  pinned: Record<Quantity, string | null>;
}
