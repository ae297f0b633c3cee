import type { Kit } from '../figure';
import { block, onTop, piece, rod, scenery, strand, type Ink, type Piece } from '../solids';
import { add, between, distance, type Vec } from '../vector';
import { weightStack } from './machines';
import { BOTH, locate, RIGHT, standing, together, type Spot } from './spots';

/** A line is painted at the depth of the end that is pulled, so that the limb beside it does not hide it. */
function line(ink: Ink, from: Vec, to: Vec, radius: number): Piece {
  return onTop(10, to, rod(ink, from, to, radius));
}

function stretched(ink: Ink, radius: number, from: Spot, to: Spot, sides = BOTH): Kit {
  return (body) => sides.map((side) => line(ink, locate(from, body, side), locate(to, body, side), radius));
}

function spanning(ink: Ink, radius: number, spot: Spot): Kit {
  return (body) => {
    const [right, left] = [locate(spot, body, 0), locate(spot, body, 1)];
    return [
      onTop(
        spot === 'back' || ink === 'cloth' ? -2 : 16,
        between(right, left),
        rod(ink, right, left, radius),
      ),
    ];
  };
}

export const band = (from: Spot, to: Spot = 'hand', sides = BOTH): Kit =>
  stretched('band', 1.5, from, to, sides);
/** A band from a spot on the right to the same spot on the left. */
export const bandAcross = (spot: Spot): Kit => spanning('band', 2, spot);
export const bandUnderFeet: Kit = band('sole');
/** Both ends come up from under the right foot. */
export const bandUnderFoot: Kit = (body) =>
  body.hands.map((hand) => line('band', locate('sole', body), hand, 1.5));
export const towelAcross: Kit = spanning('cloth', 3.6, 'hand');
export const towelUnderFoot: Kit = (body) =>
  body.hands.map((hand) => line('cloth', locate('sole', body), hand, 2.4));

/** A band tied to a door post. */
export function anchoredBand(anchor: Vec, to: Spot = 'hand', sides = BOTH): Kit {
  const height = Math.max(anchor[1] + 14, 70);
  const post = block('wall', [anchor[0], height / 2, anchor[2]], [4, height / 2, 7]);
  return together(
    standing(scenery(add(anchor, [0, 0, -10]), post, rod('band', anchor, anchor, 3.4))),
    (body) => sides.map((side) => line('band', anchor, locate(to, body, side), 1.5)),
  );
}

function handleAt(at: Vec): Piece {
  return piece(add(at, [0, 0, -1]), rod('steel', add(at, [0, -6, 0]), add(at, [0, 6, 0]), 2));
}

interface CableOptions {
  readonly to?: Spot;
  readonly sides?: typeof BOTH;
  /** Where the tower stands, if not right behind the pulley. */
  readonly towerX?: number;
}

export const ONE_HANDLE: CableOptions = { to: 'hand' };
export const TWO_HANDLES: CableOptions = { to: 'hand', sides: BOTH };

/** A cable tower. Its stack rises as the cable is pulled. With both sides there are two towers. */
export function cable(pulley: Vec, { to = 'hands', sides = RIGHT, towerX }: CableOptions = {}): Kit {
  return (body, start) =>
    sides.flatMap((side) => {
      const [wheel, end] = [locate(pulley, body, side), locate(to, body, side)];
      const sideways = Math.abs(wheel[2]) > Math.abs(wheel[0]);
      const x = towerX ?? wheel[0] + (sideways ? 0 : 17 * Math.sign(wheel[0]));
      const z = wheel[2] + (sideways ? 17 * Math.sign(wheel[2]) : 0);
      const pulled = distance(wheel, end) - distance(wheel, locate(to, start, side));
      const arm = rod('frame', [x, wheel[1], z], wheel, 2.6);
      return [
        scenery([x, 0, z - 30], arm, ...weightStack(x, z, Math.max(wheel[1] + 4, 150), 24 + pulled * 0.35)),
        piece(wheel, rod('steel', wheel, wheel, 4.5), rod('frame', wheel, wheel, 1.8)),
        strand('steel', wheel, end, 0.9),
        ...(to === 'hand' ? [handleAt(end)] : []),
        ...(to === 'ankle' ? [onTop(12, end, rod('weight', end, add(end, [0, 3, 0]), 4.6))] : []),
      ];
    });
}

/** A rope's two ends, from between the hands. */
export const rope: Kit = stretched('cloth', 1.8, 'hands', 'hand');
