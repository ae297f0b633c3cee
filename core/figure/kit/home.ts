import type { Kit } from '../figure';
import { block, rod, scenery, type Ink, type Solid } from '../solids';
import type { Vec } from '../vector';
import { BOTH, locate, standing, type Spot } from './spots';

export const CHAIR_TOP = 44;
export const TABLE_TOP = 76;
export const WORKTOP = 90;

function slab(
  ink: Ink,
  fromX: number,
  toX: number,
  fromY: number,
  toY: number,
  halfWidth: number,
  round = 1.5,
): Solid {
  const half: Vec = [Math.abs(toX - fromX) / 2, (toY - fromY) / 2, halfWidth];
  return block(ink, [(fromX + toX) / 2, (fromY + toY) / 2, 0], half, undefined, round);
}

function onLegs(fromX: number, toX: number, top: number, halfWidth: number): Solid[] {
  const inset = 3 * Math.sign(toX - fromX);
  const legs = [fromX + inset, toX - inset].flatMap((x) =>
    [halfWidth - 3, 3 - halfWidth].map((z) => rod('wood', [x, 2, z], [x, top - 3, z], 2)),
  );
  return [...legs, slab('wood', fromX, toX, top - 4, top, halfWidth)];
}

const furniture = (...solids: Solid[]): Kit => standing(scenery([0, 0, -20], ...solids));

/** Each is placed by its front edge at `x`, and runs forward (1) or back (-1) from there. */
export function chair(x: number, way: 1 | -1 = -1): Kit {
  const backX = x + 40 * way;
  const uprights = [16, -16].map((z) => rod('wood', [backX, CHAIR_TOP, z], [backX, 86, z], 2));
  const back = slab('wood', backX - 2, backX + 2, 68, 88, 18);
  return furniture(...onLegs(x, backX + 3 * way, CHAIR_TOP, 19), ...uprights, back);
}

export function sofa(x: number): Kit {
  return furniture(
    slab('wood', x - 76, x - 56, 0, 80, 40, 7),
    slab('wood', x - 70, x, 0, 26, 40, 4),
    slab('cushion', x - 56, x, 26, 42, 38, 6),
  );
}

export const table = (x: number, way: 1 | -1 = 1): Kit =>
  furniture(...onLegs(x, x + 80 * way, TABLE_TOP, 36));

export function worktop(x: number): Kit {
  return furniture(
    slab('wall', x + 4, x + 46, 0, WORKTOP - 4, 36),
    slab('wood', x, x + 48, WORKTOP - 5, WORKTOP, 38),
  );
}

/** A wall whose face is at `x`. */
export function wall(x: number, way: 1 | -1 = 1, halfWidth = 36): Kit {
  return furniture(slab('wall', x, x + 7 * way, 0, 200, halfWidth));
}

/** A wall that runs along beside the figure. */
export const sideWall = (z: number): Kit =>
  standing(scenery([0, 0, z], block('wall', [5, 92, z - 3], [55, 92, 3])));

export function doorFrame(x: number, out = 36): Kit {
  const posts = [out, -out].map((z) => block('wood', [x, 100, z], [4, 100, 3]));
  return furniture(...posts, slab('wood', x - 4, x + 4, 196, 203, out + 3));
}

export const step = (x: number, top: number): Kit => furniture(slab('pad', x, x + 34, 0, top, 26));
export const cushion = (x: number): Kit => furniture(slab('cushion', x - 18, x + 18, 0, 9, 20, 4));

/** A towel that slides on the floor under a spot. */
export function towel(spot: Spot, sides = BOTH, halfLength = 14): Kit {
  return (body) =>
    sides.map((side) => {
      const [x, , z] = locate(spot, body, side);
      return scenery([x, 0, -40], block('cloth', [x, 0.5, z], [halfLength, 1.5, 12], undefined, 1.4));
    });
}
