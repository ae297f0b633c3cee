/** Centimetres: x is the way the figure faces, y is up from the floor, and z is to the figure's right. */
export type Vec = readonly [x: number, y: number, z: number];

/** Three unit vectors at right angles, carried by a part of the body. */
export interface Axes {
  readonly front: Vec;
  readonly up: Vec;
  readonly right: Vec;
}

export const WORLD: Axes = { front: [1, 0, 0], up: [0, 1, 0], right: [0, 0, 1] };

export const sin = (deg: number): number => Math.sin((deg * Math.PI) / 180);
export const cos = (deg: number): number => Math.cos((deg * Math.PI) / 180);
export const mix = (a: number, b: number, share: number): number => a + (b - a) * share;

export const scale = (v: Vec, by: number): Vec => [v[0] * by, v[1] * by, v[2] * by];
export const add = (a: Vec, b: Vec, times = 1): Vec => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
export const minus = (a: Vec, b: Vec): Vec => add(a, b, -1);
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const length = (v: Vec): number => dot(v, v) ** 0.5;
export const distance = (a: Vec, b: Vec): number => length(minus(a, b));
export const unit = (v: Vec): Vec => scale(v, 1 / (length(v) || 1));
export const between = (a: Vec, b: Vec, share = 0.5): Vec => add(a, minus(b, a), share);
export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** The direction of `v` once its part along the unit vector `axis` is taken away. */
export const squareTo = (axis: Vec, v: Vec): Vec => unit(add(v, axis, -dot(v, axis)));

/** Turns two directions at right angles together, the first towards the second. */
export function rotate(from: Vec, towards: Vec, deg: number): readonly [Vec, Vec] {
  if (deg === 0) return [from, towards];
  const [kept, turned] = [cos(deg), sin(deg)];
  return [add(scale(from, kept), towards, turned), add(scale(towards, kept), from, -turned)];
}

/** Tips axes forward, then to the right, then turns them to the right. */
export function tip(axes: Axes, forwardDeg: number, sidewaysDeg = 0, turnDeg = 0): Axes {
  const [leaning, facing] = rotate(axes.up, axes.front, forwardDeg);
  const [up, across] = rotate(leaning, axes.right, sidewaysDeg);
  const [front, right] = rotate(facing, across, turnDeg);
  return { front, up, right };
}

/** The point that lies so far to the front, up and right of an origin. */
export function offset(origin: Vec, axes: Axes, [front, up, right]: Vec): Vec {
  return add(add(add(origin, axes.front, front), axes.up, up), axes.right, right);
}
