import type { Kit } from '../figure';
import { block, onTop, piece, rod, scenery, strand, type Solid } from '../solids';
import { add, between, distance, offset, tip, WORLD, type Vec } from '../vector';
import { plate } from './barbells';
import { BOTH, locate, standing, together, type Spot } from './spots';

/** A tower with a stack of plates, the top ones lifted by `liftCm`. */
export function weightStack(x: number, z: number, height: number, liftCm: number): Solid[] {
  const plateAt = (y: number): Solid => block('weight', [x, y, z], [10, 2.8, 6], undefined, 1.2);
  const lifted = Math.max(0, liftCm);
  return [
    block('wall', [x, height / 2, z], [13, height / 2, 11], undefined, 3),
    rod('frame', [x, 6, z], [x, height - 6, z], 1.2),
    ...[8, 16, 24].map(plateAt),
    ...[32, 40, 48].map((y) => plateAt(y + lifted)),
  ];
}

/** A machine's stack at `x`, on a base that runs to the seat. It rises as `driver` moves. */
export function stack(x: number, driver: Spot = 'hand', height = 140, z = -24): Kit {
  return (body, start) => {
    const moved = distance(locate(driver, body), locate(driver, start));
    const base = rod('frame', [x, 2.5, z], [0, 2.5, 0], 2.5);
    return [scenery([x, 0, -60], base, ...weightStack(x, z, height, moved * 0.5))];
  };
}

/** Arms that swing from a hinge to the hands, or to a pad at some other spot. */
export function levers(hinge: Vec, to: Spot = 'hand', sides = BOTH): Kit {
  return (body) =>
    sides.flatMap((side) => {
      const [from, end] = [locate(hinge, body, side), locate(to, body, side)];
      const grip =
        to === 'hand'
          ? rod('steel', add(end, [0, -7, 0]), add(end, [0, 7, 0]), 2.2)
          : rod('weight', end, end, 7);
      return [
        piece(add(end, [-30, 0, -8]), rod('pad', from, end, 2.4), rod('steel', from, from, 3.6)),
        onTop(to === 'hand' ? 0 : 16, end, grip),
      ];
    });
}

/** A padded roller on the front (1) or back (-1) of the ankles, on an arm that turns at the knee. */
export function ankleRoller(face: 1 | -1, sides = BOTH): Kit {
  return ({ legs: [leg] }) => {
    const at = offset(leg.end, leg.sole, [10 * face, 6, 0]);
    const far: Vec = [at[0], at[1], sides.length > 1 ? -14 : 4];
    const near: Vec = [at[0], at[1], 17];
    const hinge: Vec = [leg.joint[0], leg.joint[1], 17];
    return [
      piece(near, rod('weight', far, near, 6), rod('pad', hinge, near, 1.8), rod('steel', hinge, hinge, 3)),
    ];
  };
}

/** A round pad that lies across the body. */
export function roller(x: number, y: number): Kit {
  return standing(piece([x, y, 12], rod('pad', [x, y, -14], [x, y, 14], 6)));
}

export function beam(from: Vec, to: Vec): Kit {
  return standing(scenery([from[0], from[1], -40], rod('frame', from, to, 2.8)));
}

const SLED_AXES = tip(WORLD, -135);

/** A leg press's plate under the ball of the right foot, with the weights that it carries. */
export const sled: Kit = (body) => {
  const [x, y] = locate('ball', body);
  const centre = offset([x, y, 0], SLED_AXES, [-7, -6, 0]);
  const load = offset(centre, SLED_AXES, [-8, -22, 0]);
  return [
    scenery(
      centre,
      rod('frame', centre, load, 4),
      rod('frame', load, offset(centre, SLED_AXES, [-52, -22, 0]), 4),
      block('pad', centre, [25, 3, 24], SLED_AXES),
    ),
    plate(add(load, [0, 0, 20]), 15),
  ];
};

/** A hack squat's back pad, shoulder pads and weights, which slide with the lifter. */
export const trunkSled: Kit = (body) => {
  const at = (point: Vec): Vec => offset(body.hips, body.pelvis, point);
  return [
    scenery(at([0, 0, 0]), block('pad', at([-14.5, 34, 0]), [3.5, 42, 15], body.pelvis, 3)),
    piece(at([0, 60, 14]), rod('pad', at([-12, 60, 14]), at([6, 60, 14]), 5)),
    plate(at([-32, 30, 20]), 15),
  ];
};

/** The two upright rails of a Smith machine, with the bar's carriages on them. */
export const smithRails =
  (top: number): Kit =>
  (body, start) => {
    const [x] = locate('hands', start);
    const y = locate('hands', body)[1];
    const rails = [46, -46].map((z) =>
      piece(
        [x, y, z],
        rod('pad', [x - 28, 2.5, z], [x + 28, 2.5, z], 2.5),
        rod('pad', [x, 3, z], [x, top, z], 2.2),
        rod('steel', [x, y - 7, z], [x, y + 7, z], 3.4),
      ),
    );
    return [...rails, strand('pad', [x, top, -46], [x, top, 46], 2.5)];
  };

/** A seated calf raise's pad on the knees, with its plate out in front. */
export const kneeLoad: Kit = (body) => {
  const [x, y] = locate('knee', body);
  const top: Vec = [x - 4, y + 11, 0];
  const load: Vec = [x + 42, y - 14, 0];
  return [
    scenery(load, rod('frame', top, load, 2.6), rod('frame', load, [x + 42, 3, 0], 2.6)),
    piece([x, y, 12], rod('pad', add(top, [0, 0, -14]), add(top, [0, 0, 14]), 6)),
    plate(add(load, [0, 0, 8]), 14),
  ];
};

/** Pads outside (1) or inside (-1) the knees. */
export function kneePads(way: 1 | -1): Kit {
  return ({ legs }) =>
    legs.map(({ joint, side }) => {
      const centre = add(joint, [0, -3, 9 * way * side]);
      return onTop(30, centre, rod('weight', add(centre, [0, 7, 0]), add(centre, [0, -9, 0]), 4));
    });
}

/** Levers that carry a plate each, `share` of the way from the hinge to the hand. */
export function loadedLevers(hinge: Vec, share: number): Kit {
  return together(levers(hinge), (body) =>
    BOTH.flatMap((side) => {
      const hand = locate('hand', body, side);
      const load = add(between(locate(hinge, body, side), hand, share), [16, 0, 0]);
      return [strand('pad', hand, load, 2.4), plate(load, 14)];
    }),
  );
}
