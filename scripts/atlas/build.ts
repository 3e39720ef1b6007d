// Rewrites the bundled atlas: see "Building the atlas" in docs/basemaps.md.
import {mkdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {atlas} from '../../fixtures/basemaps.json';
import {point} from '../../services/scene/parts';
import {readNames} from './names';
import {SHAPES} from './shapes';
import {openSources} from './sources';
import {spaceNames} from './spaceNames';
import {writeTiles} from './writeTiles';

const folder = path.resolve(
  process.argv[2] ?? path.join(tmpdir(), 'fieldglobe-atlas'),
);
mkdirSync(folder, {recursive: true});
const shape = openSources(folder);

writeTiles(path.join(__dirname, `../../assets/basemaps/${atlas.id}.mbtiles`), {
  ...Object.fromEntries(
    Object.entries(SHAPES).map(([id, recipes]) => [
      id,
      recipes.flatMap(commands => shape(commands)),
    ]),
  ),
  names: spaceNames(readNames(shape)).map(
    ({position, isFixed: _isFixed, ...properties}) =>
      point(position, properties),
  ),
});
