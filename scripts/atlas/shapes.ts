import {cultural, gshhg, physical} from './sources';

/** GSHHG has these two as they were before they dried. */
const IS_ARAL_OR_CHAD = `area > 5000 && [[59.9, 45], [14.1, 13.3]].some(
  ([x, y]) => Math.hypot(this.centroidX - x, this.centroidY - y) < 1)`;

/**
 * The mapshaper commands for each layer of lines or areas. A feature is left
 * out of the tiles above its `zoom`. Natural Earth counts zooms in 256-pixel tiles.
 */
export const SHAPES: Record<string, string[]> = {
  sea: ['-rectangle bbox=-180,-90,180,90'],
  // Nested, so that drawn faintly they make a cap with a soft edge.
  poles: [83.6, 83.8, 84, 84.2, 84.4, 84.6, 84.8, 84.9].flatMap(lat => [
    `-rectangle bbox=-180,${lat},180,90 -each 'isNorth = true'`,
    `-rectangle bbox=-180,-90,180,${-lat} -each 'isNorth = false'`,
  ]),
  land: [
    `${gshhg('f', 1)} no-topology -filter 'area > 0.02' -drop fields=*
     -simplify dp interval=60 keep-shapes no-repair`,
    `${gshhg('h', 5)} -drop fields=*`,
  ],
  cover: [
    `${cultural('urban_areas')} -simplify interval=300 -clip ${gshhg('h', 1)}
     -each 'kind = "built", zoom = area_sqkm > 300 ? 5 : area_sqkm > 60 ? 6 : 7'
     -filter-fields kind,zoom`,
    `${physical('glaciated_areas')} -filter 'this.centroidY > -60' -clip ${gshhg('h', 1)}
     -each 'kind = "ice"' -filter-fields kind`,
    `${gshhg('h', 5)} -each 'kind = "ice"' -filter-fields kind`,
  ],
  lakes: [
    `${gshhg('f', 2)} -filter '!(${IS_ARAL_OR_CHAD})' -erase ${gshhg('f', 3)}
     -simplify dp interval=80 keep-shapes -drop fields=*`,
    `${physical('lakes')} -filter '/Aral Sea|Lake Chad/.test(name)' -drop fields=*`,
  ],
  rivers: [
    `${physical('rivers_lake_centerlines')}
     -each 'zoom = Math.min(6, Math.floor(min_zoom - 1))' -filter-fields zoom`,
  ],
  roads: [
    `${cultural('roads')} -filter '!/Ferry|Track/.test(type)'
     -each 'isMajor = type == "Major Highway" || min_zoom <= 4,
            zoom = min_zoom <= 4 ? 5 : min_zoom <= 6.1 ? 6 : 7'
     -dissolve isMajor,zoom -simplify dp interval=60 no-repair`,
  ],
  provinces: [
    `${cultural('admin_1_states_provinces_lakes')}
     -lines each=zoom=A.adm0_a3==B?.adm0_a3?A.min_zoom:0 -filter 'zoom > 0'
     -each 'zoom = Math.max(3, Math.min(7, Math.floor(zoom - 1)))'
     -filter-fields zoom -simplify dp interval=100`,
  ],
  borders: [
    `${cultural('admin_0_boundary_lines_land')} -filter '!/limit/.test(FEATURECLA)'
     -each 'isAgreed = /^International/.test(FEATURECLA), zoom = 0'
     -filter-fields isAgreed,zoom`,
  ],
};
