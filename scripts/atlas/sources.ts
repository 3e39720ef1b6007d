import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Feature, Geometry} from 'geojson';

const DATA_PACKAGE = 'cartopy_offlinedata=0.25.0';
const MAPSHAPER = 'mapshaper@0.8.14';

export const gshhg = (resolution: 'f' | 'h', level: number): string =>
  `gshhs/${resolution}/GSHHS_${resolution}_L${level}.shp`;

export const cultural = (name: string): string =>
  `natural_earth/cultural/ne_10m_${name}.shp`;

export const physical = (name: string): string =>
  `natural_earth/physical/ne_10m_${name}.shp`;

/** Gives the features that mapshaper's commands make of the shapefiles. */
export type Shaper = <Shape extends Geometry, Properties>(
  commands: string,
) => Feature<Shape, Properties>[];

/** Downloads into `folder` what is not there yet, and keeps each result there too. */
export const openSources = (folder: string): Shaper => {
  const data = path.join(folder, 'cartopy');
  const mapshaper = path.join(folder, 'node_modules/mapshaper/bin/mapshaper');
  const make = (target: string, [program, ...args]: string[], cwd = folder) =>
    existsSync(target) || execFileSync(program, args, {cwd, stdio: 'inherit'});

  make(data, [
    ...'micromamba create -y --no-deps -c conda-forge -p'.split(' '),
    data,
    DATA_PACKAGE,
  ]);
  make(mapshaper, ['npm', 'install', '--prefix', folder, MAPSHAPER]);

  return commands => {
    const words =
      `${commands} -o precision=0.00001 geojson-type=FeatureCollection`
        .match(/'[^']*'|\S+/g)!
        .map(word => word.replaceAll("'", ''));
    const name = createHash('sha1').update(words.join(' ')).digest('hex');
    const result = path.join(folder, `${name}.geojson`);
    make(
      result,
      ['node', '--max-old-space-size=8000', mapshaper, ...words, result],
      path.join(data, 'share/cartopy/shapefiles'),
    );
    return JSON.parse(readFileSync(result, 'utf8')).features.filter(
      ({geometry}: Feature) => geometry,
    );
  };
};
