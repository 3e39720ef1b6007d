/** Where a Helmert shift applies, and its `+towgs84` values. */
export type Shift = [
  west: number,
  south: number,
  east: number,
  north: number,
  values: string,
];

/** What scripts/crs/makeTable.ts writes. Systems share its lists by index. */
export interface CrsTable {
  source: string;
  projections: string[];
  shifts: Shift[];
  /** The best shift comes first. */
  datums: [ellipsoid: string, shifts: number[]][];
  systems: Record<
    string,
    [projection: number, datum: number, isNorthingFirst?: 1] | undefined
  >;
}

export interface KnownSystem {
  /** Options for proj4, as is `ellipsoid`. */
  projection: string;
  ellipsoid: string;
  shifts: Shift[];
  isNorthingFirst: boolean;
}

/** The table loads at the first call, which plain WGS84 data never makes. */
export const knownSystem = async (
  code: number | null,
): Promise<KnownSystem | undefined> => {
  const table: unknown = (await import('../../assets/crs/table.json')).default;
  const {systems, projections, shifts, datums} = table as CrsTable;
  const system = systems[String(code)];
  if (!system) {
    return undefined;
  }
  const [ellipsoid, shiftIndices] = datums[system[1]];
  return {
    projection: projections[system[0]],
    ellipsoid,
    shifts: shiftIndices.map(index => shifts[index]),
    isNorthingFirst: system[2] === 1,
  };
};
