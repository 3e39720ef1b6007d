export const DEGREE = Math.PI / 180;

export type Vector = [x: number, y: number, z: number];

/** Of unit length; turns the device's axes into the world's. */
export interface Quaternion {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
}

/** From 0 up to, but never, 360. */
export const compassDegrees = (degrees: number): number =>
  ((degrees % 360) + 360) % 360;

export const rotate = (
  {qx, qy, qz, qw}: Quaternion,
  [x, y, z]: Vector,
): Vector => {
  const tx = 2 * (qy * z - qz * y);
  const ty = 2 * (qz * x - qx * z);
  const tz = 2 * (qx * y - qy * x);
  return [
    x + qw * tx + qy * tz - qz * ty,
    y + qw * ty + qz * tx - qx * tz,
    z + qw * tz + qx * ty - qy * tx,
  ];
};

/** A browser's angles: degrees about z, then the new x, then the new y. */
export const quaternionFromEuler = ({
  alpha,
  beta,
  gamma,
}: Record<'alpha' | 'beta' | 'gamma', number>): Quaternion => {
  const halves = [beta, gamma, alpha].map(angle => (angle * DEGREE) / 2);
  const [cx, cy, cz] = halves.map(Math.cos);
  const [sx, sy, sz] = halves.map(Math.sin);
  return {
    qx: sx * cy * cz - cx * sy * sz,
    qy: cx * sy * cz + sx * cy * sz,
    qz: cx * cy * sz + sx * sy * cz,
    qw: cx * cy * cz - sx * sy * sz,
  };
};
