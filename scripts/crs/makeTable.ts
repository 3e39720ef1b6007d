// python3 scripts/crs/listSystems.py | npx tsx scripts/crs/makeTable.ts
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Geodesic} from 'geographiclib-geodesic';
import type {CrsTable, KnownSystem} from '../../services/crs/crsTable';
import {unproject} from '../../services/crs/conversions';

interface ListedSystem extends KnownSystem {
  /** Points all over the system's area: x, y and PROJ's degrees for them. */
  checks: number[][];
}

const TABLE = path.join(__dirname, '../../assets/crs/table.json');
const TOLERANCE_M = 2;

const agreesWithProj = ({
  ellipsoid,
  projection,
  checks,
}: ListedSystem): boolean => {
  try {
    const toDegrees = unproject(`${ellipsoid} ${projection}`).forward;
    const misses = checks.map(([x, y, lon, lat]) => {
      const [ourLon, ourLat] = toDegrees([x, y]);
      return Geodesic.WGS84.Inverse(lat, lon, ourLat, ourLon).s12 ?? NaN;
    });
    return misses.length > 0 && Math.max(...misses) <= TOLERANCE_M;
  } catch {
    return false;
  }
};

const listing: {source: string; systems: Record<string, ListedSystem>} =
  JSON.parse(readFileSync(0, 'utf8'));
const table: CrsTable = {
  source: listing.source,
  projections: [],
  shifts: [],
  datums: [],
  systems: {},
};
const indices = new Map<string, number>();
const refused: string[] = [];

const indexIn = <Item>(list: Item[], item: Item): number => {
  const key = JSON.stringify(item);
  const index = indices.get(key) ?? list.push(item) - 1;
  indices.set(key, index);
  return index;
};

for (const [code, system] of Object.entries(listing.systems)) {
  if (agreesWithProj(system)) {
    const shifts = system.shifts.map(shift => indexIn(table.shifts, shift));
    const parts: [number, number] = [
      indexIn(table.projections, system.projection),
      indexIn(table.datums, [system.ellipsoid, shifts]),
    ];
    table.systems[code] = system.isNorthingFirst ? [...parts, 1] : parts;
  } else {
    refused.push(code);
  }
}

writeFileSync(TABLE, `${JSON.stringify(table)}\n`);
console.log(
  `Wrote ${Object.keys(table.systems).length} systems. proj4 would misplace these, so they are left out: ${refused.join(' ')}`,
);
