// Declared here so that the compiler does not read 8 MB of JSON.
declare module 'epsg-index/all.json' {
  export interface EpsgEntry {
    wkt: string | null;
    proj4: string | null;
  }
  const entries: Record<number, EpsgEntry | undefined>;
  export default entries;
}
