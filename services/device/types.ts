import type {Archive, ByteSource} from '../../models/bytes';

export type Append = (data: string | Uint8Array) => Promise<void>;

export interface FileWriter {
  append: Append;
  close(): Promise<void>;
}

export interface PickedFile extends ByteSource {
  /** What `FormData.append` takes on this platform. */
  formPart: Blob | {uri: string; name: string; type: string};
  /** Removes the app's working copy. */
  release(): Promise<void>;
}

/** A file that was picked, dropped or opened from another app. */
export interface OfferedFile {
  name: string;
  /** Makes the app's working copy. */
  take(): Promise<PickedFile>;
}

export interface OpenArchive extends Archive {
  /** Entries that were opened cannot be read afterwards. */
  close(): Promise<void>;
}

export interface LocalReply {
  bytes: Uint8Array;
  contentType: string;
}

/** Null answers 404, and a rejection answers 502 with its message. */
export type LocalRoute = (path: string) => Promise<LocalReply | null>;

export interface Outgoing {
  name: string;
  mimeType: string;
  write(append: Append): Promise<void>;
}

export type AccessKind = 'location' | 'camera';

/**
 * `denied` can still be asked for; `blocked` changes only in the settings;
 * `off` is switched off for the whole device, or absent from it.
 */
export type Access = 'granted' | 'denied' | 'blocked' | 'off';

export interface Fix {
  lon: number;
  lat: number;
  accuracyM: number;
  altitudeM: number | null;
  /** When the receiver made it, in milliseconds since 1970. */
  time: number;
  /** By the device's clock. Later, it no longer says where the user is. */
  freshUntil: number;
}

export type PositionProblem = 'denied' | 'off' | 'noFix';

export type Shortcut = 'undo' | 'redo' | 'delete' | 'escape';
