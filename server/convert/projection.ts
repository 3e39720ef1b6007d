import type {Crs, SourceLayer} from './gdal';
import {UnfitFile} from './task';

const fitsDegrees = (extent: number[]): boolean =>
  extent.every(
    (value, index) => Math.abs(value) < (index % 2 ? 90.01 : 180.01),
  );

export const projectionOptions = (
  layer: SourceLayer,
  notes: string[],
): string[] => {
  const [geometry, ...others] = layer.geometryFields;
  if (others.length > 0) {
    notes.push(
      `"${layer.name}" has several geometry columns. Only the first was read.`,
    );
  }
  if (geometry?.coordinateSystem) {
    return ['-t_srs', 'EPSG:4326'];
  }
  if (geometry?.extent) {
    if (!fitsDegrees(geometry.extent)) {
      throw new UnfitFile(
        `"${layer.name}" names no coordinate system, and its coordinates are not degrees. Save it with one (for a shapefile, the .prj file).`,
      );
    }
    notes.push(
      `"${layer.name}" names no coordinate system, so it was read as WGS 84.`,
    );
  }
  return [];
};

const unlessUnnamed = (name?: string) =>
  /^(unnamed|unknown)$/i.test(name ?? '') ? undefined : name;

/** MapInfo's systems have no name, so their datum and projection stand for it. */
const nameOf = (crs: Crs): string => {
  const {id, name, datum, conversion} = crs;
  const inner = crs.source_crs ?? crs.base_crs;
  return id
    ? `${id.authority}:${id.code}`
    : (unlessUnnamed(name) ??
        [
          inner ? nameOf(inner) : datum?.name,
          unlessUnnamed(conversion?.name) ?? conversion?.method.name,
        ]
          .filter(Boolean)
          .join(' / '));
};

export const crsNameOf = ({geometryFields}: SourceLayer): string => {
  const crs = geometryFields[0]?.coordinateSystem?.projjson;
  return crs ? nameOf(crs) : 'EPSG:4326';
};
