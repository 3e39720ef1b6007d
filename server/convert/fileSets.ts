import path from 'node:path';

interface FileSet {
  title: string;
  /** The first is the one that GDAL opens. */
  needed: string[];
  attributes: string;
  optional: string[];
}

const FILE_SETS: FileSet[] = [
  {
    title: 'shapefile',
    needed: ['shp', 'shx'],
    attributes: 'dbf',
    optional: ['prj'],
  },
  {
    title: 'MapInfo table',
    needed: ['tab', 'map', 'id', 'dat'],
    attributes: 'dat',
    optional: [],
  },
  {title: 'MapInfo export', needed: ['mif'], attributes: 'mid', optional: []},
];

/** GDAL reads these by way of the main file, whose name they share. */
const SIDECAR =
  /\.(shx|dbf|prj|cpg|cst|sb[nx]|qix|qpj|qmd|shp\.xml|dat|map|id|ind|mid|xsd|gfs|csvt)$/i;

export interface Dataset {
  file: string;
  /** Why it cannot be read. */
  fault?: string;
  note?: string;
}

const stemOf = (file: string): string =>
  file.replace(SIDECAR.test(file) ? SIDECAR : /\.\w+$/, '');

const endingOf = (file: string): string =>
  path.extname(file).slice(1).toLowerCase();

const partsOf = ({needed, attributes, optional}: FileSet): string[] => [
  ...new Set([...needed, attributes, ...optional]),
];

const checked = (file: string, endings: string[]): Dataset => {
  const set = FILE_SETS.find(each => partsOf(each).includes(endingOf(file)));
  if (!set) {
    return {file};
  }
  const name = path.basename(stemOf(file));
  const [main, ...others] = partsOf(set).map(ending => `.${ending}`);
  const missing = set.needed
    .filter(ending => !endings.includes(ending))
    .map(ending => `${name}.${ending}`);
  if (missing.length > 0) {
    const list = new Intl.ListFormat('en-GB');
    const fault = `The ${set.title} "${name}" lacks ${list.format(missing)}. Zip the ${main} with its ${list.format(others)}, and convert the zip.`;
    return {file, fault};
  }
  const note = `"${name}" has no attributes, since ${name}.${set.attributes} is missing.`;
  return endings.includes(set.attributes) ? {file} : {file, note};
};

/** One dataset for each set of files that belong together, with what it lacks. */
export const datasetsAmong = (files: string[]): Dataset[] => {
  const byStem = new Map<string, string[]>();
  for (const file of files) {
    byStem.set(stemOf(file), [...(byStem.get(stemOf(file)) ?? []), file]);
  }
  return [...byStem.values()].flatMap(group => {
    const endings = group.map(endingOf);
    const datasets = group.map(file => checked(file, endings));
    const mains = datasets.filter(({file}) => !SIDECAR.test(file));
    return mains.length > 0
      ? mains
      : (datasets.find(({fault}) => fault) ?? datasets[0]);
  });
};
