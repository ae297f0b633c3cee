import { add, between, cos, cross, offset, sin, squareTo, WORLD, type Axes, type Vec } from './vector';

/** What a shape is made of. The app gives each a colour. */
export type Ink =
  | 'limb'
  | 'leg'
  | 'edge'
  | 'trunk'
  | 'farLimb'
  | 'hair'
  | 'muscle'
  | 'farMuscle'
  | 'weight'
  | 'weightFace'
  | 'steel'
  | 'frame'
  | 'pad'
  | 'band'
  | 'wood'
  | 'cushion'
  | 'wall'
  | 'cloth'
  | 'floor';

export type Ball = readonly [centre: Vec, radius: number];

/** Everything is drawn as the skin stretched over a few balls. */
export interface Solid {
  readonly ink: Ink;
  readonly balls: readonly Ball[];
  /** Given for a patch on a surface, which is hidden when it faces away. A shorter vector shows further round. */
  readonly facing?: Vec;
}

/** Solids that are painted together and in order, at the depth of `at`. */
export interface Piece {
  readonly at: Vec;
  readonly solids: readonly Solid[];
  /** Furniture and frames, which the figure is in front of. */
  readonly scenery?: boolean;
  /** It is painted as if it were this much nearer, so that the limb that holds it does not hide it. */
  readonly nearerCm?: number;
}

export function rod(ink: Ink, from: Vec, to: Vec, radius: number, endRadius = radius): Solid {
  return {
    ink,
    balls: [
      [from, radius],
      [to, endRadius],
    ],
  };
}

/** A rounded box, given by its middle and half its size each way. */
export function block(ink: Ink, centre: Vec, half: Vec, axes: Axes = WORLD, round = 1.5): Solid {
  const ends = (size: number): number[] => [round - size, size - round];
  const corners = ends(half[0]).flatMap((x) =>
    ends(half[1]).flatMap((y) => ends(half[2]).map((z) => offset(centre, axes, [x, y, z]))),
  );
  return { ink, balls: corners.map((corner) => [corner, round]) };
}

const rimOf = (count: number): (readonly [number, number])[] =>
  Array.from({ length: count }, (_, index) => [cos((index * 360) / count), sin((index * 360) / count)]);
const [COARSE_RIM, FINE_RIM] = [rimOf(10), rimOf(24)];

/** A plate or a wheel about a unit axis. */
export function disc(ink: Ink, centre: Vec, axis: Vec, radius: number, halfThickness: number): Solid {
  const across = squareTo(axis, [0.6, 0.7, 0.1]);
  const other = cross(axis, across);
  const reach = radius - halfThickness;
  const rim = (radius > 10 ? FINE_RIM : COARSE_RIM).map(([x, y]): Ball => [
    add(add(centre, across, reach * x), other, reach * y),
    halfThickness,
  ]);
  return { ink, balls: rim };
}

export const piece = (at: Vec, ...solids: Solid[]): Piece => ({ at, solids });
export const onTop = (nearerCm: number, at: Vec, ...solids: Solid[]): Piece => ({ at, solids, nearerCm });
export const scenery = (at: Vec, ...solids: Solid[]): Piece => ({ at, solids, scenery: true });

/** A lone rod, at the depth of its middle. */
export function strand(ink: Ink, from: Vec, to: Vec, radius: number): Piece {
  return piece(between(from, to), rod(ink, from, to, radius));
}
