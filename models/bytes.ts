/** A file that is read a part at a time, wherever it lives. */
export interface ByteSource {
  name: string;
  size: number;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Archive {
  /** Files in archive order, with the unpacked sizes that the headers claim. */
  entries: {path: string; size: number}[];
  /** Rejects an entry that unpacks to more than it claimed. */
  open(path: string): Promise<ByteSource>;
}
