// npx tsx scripts/gazetteer/build.ts ne_10m_admin_1_states_provinces_lakes.shp
import {writeFileSync} from 'node:fs';
import {brotliCompressSync, constants} from 'node:zlib';
import {searchKey} from '../../server/gazetteer/searchKey';
import {TABLE_FILE, type Table} from '../../server/gazetteer/table';
import {areaNames, mergedTowns, readProvinces} from './sources';

const provinces = readProvinces(process.argv[2]);
const table: Table = {areas: [], towns: [], otherNames: []};
const usedAreas = new Set<string>();

mergedTowns.forEach((town, index) => {
  const {name, featureCode, population, loc, codes, keys} = town;
  const within = [codes.slice(0, 2), codes].map(parts => parts.join('.'));
  const areas = areaNames.has(within[0])
    ? within.filter(code => areaNames.has(code))
    : [];
  areas.forEach(code => usedAreas.add(code));
  const key = searchKey(name);
  const area = areas.at(-1) ?? town.country;
  table.towns.push([
    name,
    key,
    featureCode,
    area,
    population,
    ...loc.coordinates,
  ]);
  for (const other of new Set(keys)) {
    if (other !== key && other.trim()) {
      table.otherNames.push(other + index);
    }
  }
});
table.otherNames.sort();

for (const [code, name] of areaNames) {
  if (usedAreas.has(code)) {
    const key = searchKey(name);
    const parent = code.slice(0, code.lastIndexOf('.'));
    // By name, since many of the GeoNames codes that it gives are out of date.
    const {keys = []} =
      provinces.find(
        each => each.country === parent && each.keys.includes(key),
      ) ?? {};
    table.areas.push([code, name, [...new Set([key, ...keys])]]);
  }
}

writeFileSync(
  TABLE_FILE,
  brotliCompressSync(JSON.stringify(table), {
    params: {[constants.BROTLI_PARAM_QUALITY]: 9},
  }),
);
