import type { Kit } from '../figure';
import { onSide } from '../limb';
import { ballOf, type Skeleton } from '../skeleton';
import type { Piece } from '../solids';
import { between, offset, type Vec } from '../vector';

/** 0 is the figure's right, and 1 its left. */
export type Side = 0 | 1;
export const RIGHT: readonly Side[] = [0];
export const BOTH: readonly Side[] = [0, 1];

const SPOTS = {
  hand: (body, side) => body.hands[side]!,
  hands: (body) => between(body.hands[0]!, body.hands[1]!),
  elbow: (body, side) => body.arms[side].joint,
  knee: (body, side) => body.legs[side].joint,
  ankle: (body, side) => body.legs[side].end,
  ankles: (body) => between(body.legs[0].end, body.legs[1].end),
  sole: ({ legs }, side) => offset(legs[side].end, legs[side].sole, [7, -5.5, 0]),
  ball: (body, side) => ballOf(body.legs[side]),
  lap: (body, side) => offset(body.hips, body.pelvis, [12, 0, side ? -10 : 10]),
  chest: (body) => offset(body.collar, body.chest, [17, -9, 12]),
  back: (body, side) => offset(body.collar, body.chest, [-11, -10, side ? -12 : 12]),
  shoulder: (body, side) => offset(body.collar, body.chest, [0, 11, side ? -15 : 15]),
} satisfies Record<string, (body: Skeleton, side: Side) => Vec>;

/** A place on the body, or a place in the room whose z points away from the middle. */
export type Spot = keyof typeof SPOTS | Vec;

export function locate(spot: Spot, body: Skeleton, side: Side = 0): Vec {
  return typeof spot === 'string' ? SPOTS[spot](body, side) : onSide(spot, side ? -1 : 1);
}

/** Kit that stands still. */
export function standing(...pieces: Piece[]): Kit {
  return () => pieces;
}

export function together(...kits: Kit[]): Kit {
  return (body, start) => kits.flatMap((kit) => kit(body, start));
}
