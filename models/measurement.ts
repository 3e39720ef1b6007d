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

/**
 * The first ring is the line or the outline, and the others are cut-outs. In an
 * area each ring's last vertex joins its first; it is not repeated.
 */
export interface Shape {
  type: ShapeType;
  rings: Vertex[][];
}

/** How far from its start a deed's traverse of `traverseM` ended. */
export interface Closure {
  misclosureM: number;
  traverseM: number;
}

/** Has the id of its layer. An area's `lengthM` is its perimeter. */
export interface Measurement extends Shape {
  id: string;
  lengthM: number;
  areaM2: number | null;
  areaMarginM2: number | null;
  closure: Closure | null;
}

export interface DraftSettings {
  type: ShapeType;
  /** The saved measurement that the draft was opened from. */
  layerId: string | null;
  /** Takes new vertices. No other cut-out has fewer than three. */
  openRing: number;
  /** Kept until the outline is changed. */
  closure: Closure | null;
}

export interface Draft extends Shape, DraftSettings {}

export interface Splice {
  ring: number;
  at: number;
  removed: Vertex[];
  inserted: Vertex[];
}

/** One undoable step: a splice of each ring that changed, with the settings around it. */
export interface DraftEdit {
  splices: Splice[];
  before: DraftSettings;
  after: DraftSettings;
  /** The stretches of one walk, between its pauses, make one step. */
  isWalk?: true;
}

/** `draft` is what the first `applied` edits make of an empty draft. */
export interface DraftHistory {
  draft: Draft;
  edits: DraftEdit[];
  applied: number;
}

/** A vertex, or the segment that leaves it. */
export interface Place {
  ring: number;
  index: number;
}

/** A `moving` vertex follows the crosshair until it is placed. */
export interface DraftSelection extends Place {
  part: 'vertex' | 'moving' | 'segment';
}

export type Quantity = 'length' | 'area';

export interface UnitChoice {
  system: UnitSystem;
  /** A unit's id, or null to scale with the figure. */
  pinned: Record<Quantity, string | null>;
}

/** Something on the draft that can be tapped or dragged. */
export interface Handle extends Place {
  part: 'vertex' | 'midpoint';
  position: LonLat;
}

export type WalkPhase = 'off' | 'ready' | 'recording' | 'paused';
