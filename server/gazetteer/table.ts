import {readFileSync} from 'node:fs';
import path from 'node:path';
import {brotliDecompressSync} from 'node:zlib';

export const TABLE_FILE = path.join(__dirname, 'places.json.br');

/** An area's code is its parent's and its own: "CA", "CA.08", "CA.08.3539". */
export type AreaRow = [code: string, name: string, keys: string[]];

export type TownRow = [
  name: string,
  key: string,
  kind: string,
  area: string,
  population: number,
  lon: number,
  lat: number,
];

/** What `scripts/gazetteer/build.ts` writes. Keys are those of `searchKey`. */
export interface Table {
  /** Provinces, then districts. */
  areas: AreaRow[];
  towns: TownRow[];
  /** Sorted. Each is a key and then the number of its town: " wien 4071". */
  otherNames: string[];
}

let table: Table | undefined;

export const readTable = (): Table =>
  (table ??= JSON.parse(
    brotliDecompressSync(readFileSync(TABLE_FILE)).toString(),
  ));
