import type {Cartesian3, Matrix4} from 'cesium';

/** A tile of a tileset.json that Cesium has accepted. */
export interface Tile {
  boundingVolume: {region?: number[]; box?: number[]; sphere?: number[]};
  content?: Partial<Pick<Tile, 'boundingVolume'>>;
  transform?: number[];
  children?: Tile[];
}

/** A volume whose floor is outside these heights says nothing of the ground. */
const [LOWEST_LAND_M, HIGHEST_LAND_M] = [-500, 9000];
const UPRIGHT_COSINE = 0.999;

/** The bottom of a volume that stands upright. Any other reaches far below its content, so gives its middle. */
const floorOf = (
  {region, box, sphere}: Tile['boundingVolume'],
  transform: Matrix4,
): number => {
  if (region) {
    return region[4];
  }
  const {Cartesian3: Vector, Matrix4: Matrix} = Cesium;
  const heightOf = (point: Cartesian3) =>
    Cesium.Cartographic.fromCartesian(point)?.height ?? NaN;
  const [local, ...halves] = Vector.unpackArray(
    box ?? sphere?.slice(0, 3) ?? [0, 0, 0],
  );
  const centre = Matrix.multiplyByPoint(transform, local, local);
  const isUpright = halves
    .map(half => Matrix.multiplyByPointAsVector(transform, half, half))
    .some(
      half =>
        Math.abs(Vector.dot(half, centre)) >
        UPRIGHT_COSINE * Vector.magnitude(half) * Vector.magnitude(centre),
    );
  const corners = (isUpright ? halves : []).reduce(
    (points, half) =>
      points.flatMap(point => [
        Vector.add(point, half, new Vector()),
        Vector.subtract(point, half, new Vector()),
      ]),
    [centre],
  );
  return Math.min(...corners.map(heightOf));
};

/** Of the finest tiles, whose volumes fit best. Infinity if none tells. */
const lowestFloor = (tile: Tile, above: Matrix4): number => {
  const transform = tile.transform
    ? Cesium.Matrix4.multiply(
        above,
        Cesium.Matrix4.unpack(tile.transform),
        new Cesium.Matrix4(),
      )
    : above;
  if (tile.children?.length) {
    return tile.children.reduce(
      (lowest, child) => Math.min(lowest, lowestFloor(child, transform)),
      Infinity,
    );
  }
  const floor = floorOf(
    tile.content?.boundingVolume ?? tile.boundingVolume,
    transform,
  );
  return floor > LOWEST_LAND_M && floor < HIGHEST_LAND_M ? floor : Infinity;
};

/** How far above the ellipsoid, on which the map lies, a tileset's lowest ground is. */
export const groundHeight = (root: Tile): number => {
  const height = lowestFloor(root, Cesium.Matrix4.IDENTITY);
  return Number.isFinite(height) ? height : 0;
};
