import type { Muscle } from '../model/vocabulary';
import { bodyPieces } from './body';
import type { Figure } from './figure';
import { skeletonAt, type Moment } from './motion';
import type { Circle } from './outline';
import type { Ink, Piece } from './solids';
import { cos, cross, dot, sin, type Vec } from './vector';

/** Up to this far round, things are painted in order from the figure's left to its right. */
const SIDE_ON_DEG = 45;
/** Seen from the side, scenery at the figure's middle goes between its far leg and its trunk. */
const SCENERY_BEHIND_CM = 6;
/** A patch is hidden once it faces this far from the eye. */
const FACING_AWAY = -0.45;

export interface Shape {
  readonly ink: Ink;
  /** `groundY` is where the floor under the circle is. */
  readonly circles: readonly (Circle & { readonly groundY: number })[];
}

/** What the eye sees at one moment, farthest first. On the page y runs down, and the floor is near 0. */
export function sceneAt(figure: Figure, worked: readonly Muscle[], moment: Moment): Shape[] {
  const { roundDeg, upDeg } = figure.view;
  const toEye: Vec = [sin(roundDeg) * cos(upDeg), sin(upDeg), cos(roundDeg) * cos(upDeg)];
  const across: Vec = [cos(roundDeg), 0, -sin(roundDeg)];
  const down = cross(across, toEye);
  const sideOn = Math.abs(roundDeg) <= SIDE_ON_DEG;
  const nearness = ({ at, scenery, nearerCm = 0 }: Piece): number =>
    nearerCm + (sideOn ? at[2] - (scenery ? SCENERY_BEHIND_CM : 0) : dot(at, toEye) - (scenery ? 1000 : 0));

  const body = skeletonAt(figure, moment);
  const start = skeletonAt(figure, { progress: 0 });
  return [...bodyPieces(body, worked, sideOn), ...figure.kit.flatMap((kit) => kit(body, start))]
    .sort((a, b) => nearness(a) - nearness(b))
    .flatMap(({ solids }) => solids)
    .filter(({ facing }) => !facing || dot(facing, toEye) > FACING_AWAY)
    .map(({ ink, balls }) => ({
      ink,
      circles: balls.map(([centre, radius]) => ({
        x: dot(centre, across),
        y: dot(centre, down),
        groundY: dot([centre[0], 0, centre[2]], down),
        radius,
      })),
    }));
}
