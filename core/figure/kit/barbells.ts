import type { Kit } from '../figure';
import type { Skeleton } from '../skeleton';
import { disc, piece, rod, strand, type Piece } from '../solids';
import { add, dot, minus, unit, WORLD, type Vec } from '../vector';
import { locate, type Spot } from './spots';

const BAR_RADIUS = 1.6;
const PLATES_OUT = 58;
/** A full-size plate, which holds the bar at the height that lifts from the floor start at. */
export const BIG_PLATE = 21;

export function plate(centre: Vec, radius: number, axis: Vec = WORLD.right): Piece {
  const face = add(centre, axis, 2.5);
  return piece(
    centre,
    disc('weight', centre, axis, radius, 3),
    disc('weightFace', face, axis, radius - 3, 0.5),
    rod('steel', face, add(centre, axis, 10), 2.2),
  );
}

/** The shaft between the hands is painted over the body when it is in front of the chest. */
function shaft(body: Skeleton, [x, y]: Vec, halfLength: number, kink = 0): Piece[] {
  const at = (z: number, rise = 0): Vec => [x, y + rise, z];
  const inFront = dot(minus(at(0), body.collar), body.chest.front) > -4;
  const middle = [at(-22), at(-11, kink), at(0, -kink), at(11, kink), at(22)];
  const rods = middle.slice(1).map((to, index) => rod('steel', middle[index]!, to, BAR_RADIUS));
  return [
    piece(at(inFront ? 14 : -4), ...rods),
    ...[1, -1].map((side) => strand('steel', at(22 * side), at(halfLength * side), BAR_RADIUS)),
  ];
}

function loaded(spot: Spot, plateRadius: number, out: number, kink?: number): Kit {
  return (body) => {
    const [x, y] = locate(spot, body);
    return [
      ...shaft(body, [x, y, 0], out, kink),
      plate([x, y, out], plateRadius),
      plate([x, y, -out], plateRadius),
    ];
  };
}

export const barbell = (plateRadius = 15, spot: Spot = 'hands'): Kit => loaded(spot, plateRadius, PLATES_OUT);
export const shortBar: Kit = loaded('hands', 11, 44);
export const ezBar: Kit = loaded('hands', 11, 44, 3);

/** A bar with no plates, as on a cable. */
export function handBar(halfLength: number): Kit {
  return (body) => shaft(body, locate('hands', body), halfLength);
}

export const trapBar: Kit = (body) => {
  const [x, y] = locate('hands', body);
  return [1, -1].flatMap((side) => [
    ...[30, -30].flatMap((ahead) => [
      strand('steel', [x, y, 46 * side], [x + ahead, y, 22 * side], BAR_RADIUS),
      strand('steel', [x + ahead, y, 22 * side], [x + ahead, y, ahead > 0 ? 0 : -side], BAR_RADIUS),
    ]),
    strand('steel', [x, y, 46 * side], [x, y, PLATES_OUT * side], BAR_RADIUS),
    plate([x, y, PLATES_OUT * side], BIG_PLATE),
  ]);
};

/** A bar with one end on the floor at `x`, and plates on the end past the hands. */
export function landmine(x: number): Kit {
  return (body) => {
    const hinge: Vec = [x, 3, 0];
    const along = unit(minus(locate('hands', body), hinge));
    const end = add(locate('hands', body), along, 20);
    return [strand('steel', hinge, end, 2), plate(end, 14, along)];
  };
}

export const abWheel: Kit = (body) => {
  const [x, y] = locate('hands', body);
  return [strand('steel', [x, y, -14], [x, y, 14], BAR_RADIUS), plate([x, y, 1], y)];
};
