import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { bodyPieces } from '@/core/figure/body';
import { FIGURES } from '@/core/figure/figures';
import { loopSec, momentAt, skeletonAt } from '@/core/figure/motion';
import { FRAMES_PER_SEC } from '@/core/figure/picture';
import { BONES, pair } from '@/core/figure/pose';
import { ballOf, skeletonOf } from '@/core/figure/skeleton';
import { cross, distance, dot, minus, unit } from '@/core/figure/vector';

/** Every distinct frame that the app plays. */
const played = Object.entries(FIGURES).map(([id, figure]) => {
  const moments = Array.from({ length: Math.round(loopSec(figure) * FRAMES_PER_SEC) }, (_, index) =>
    momentAt(figure, index / FRAMES_PER_SEC),
  ).filter((moment, index, all) => moment.progress !== all[index - 1]?.progress);
  return { id, figure, frames: moments.map((moment) => ({ ...moment, body: skeletonAt(figure, moment) })) };
});

/** The figures whose worst frame measures over the limit, each with that measure. */
function over(limit, measure) {
  return played.flatMap(({ id, figure, frames }) => {
    const measures = frames.map((frame, index) => Math.max(...measure(frame, figure, frames[index - 1])));
    const worst = Math.max(...measures);
    return worst <= limit
      ? []
      : [`${id}: ${worst.toFixed(1)} at ${frames[measures.indexOf(worst)]?.progress.toFixed(2)}`];
  });
}

const limbsOf = (body) => [...body.arms, ...body.legs];
const upper = ({ root, joint }) => unit(minus(joint, root));
const lower = ({ joint, end }) => unit(minus(end, joint));
const bendDeg = (limb) => (Math.acos(Math.min(1, dot(upper(limb), lower(limb)))) * 180) / Math.PI;

test('every exercise in the catalogue has a figure, and every figure an exercise', () => {
  expect(Object.keys(FIGURES).sort()).toEqual(BUNDLED_CATALOGUE.exercises.map(({ id }) => id).sort());
});

test('limbs keep their length', () => {
  const stretch = ({ root, joint, end }, first, second) =>
    Math.abs(distance(root, joint) - first) + Math.abs(distance(joint, end) - second);
  expect(
    over(0.01, ({ body }) => [
      ...body.arms.map((arm) => stretch(arm, BONES.upperArm, BONES.forearm)),
      ...body.legs.map((leg) => stretch(leg, BONES.thigh, BONES.shin)),
    ]),
  ).toEqual([]);
});

test('knees fold backwards, and no knee or elbow folds further than it can', () => {
  const foldsForwards = (leg, body) => dot(cross(upper(leg), lower(leg)), body.pelvis.right);
  expect(over(0.001, ({ body }) => body.legs.map((leg) => foldsForwards(leg, body)))).toEqual([]);
  expect(over(155, ({ body }) => limbsOf(body).map(bendDeg))).toEqual([]);
});

test('an elbow never points up above both the shoulder and a raised hand, as one bent backwards would', () => {
  const height = (point, body) => dot(point, body.chest.up);
  const peak = (arm, body) =>
    height(arm.end, body) < height(arm.root, body) + 5 || dot(minus(arm.end, arm.root), body.chest.front) < 5
      ? 0
      : height(arm.joint, body) - height(arm.end, body);
  expect(over(1, ({ body }) => body.arms.map((arm) => peak(arm, body)))).toEqual([]);
});

test('no elbow or knee flips over between two frames', () => {
  const jumps = ({ body, otherSide, progress }, _figure, before) =>
    before?.otherSide === otherSide && Math.abs(before.progress - progress) < 0.5
      ? limbsOf(body).map((limb, index) => distance(limb.joint, limbsOf(before.body)[index].joint))
      : [0];
  expect(over(12, jumps)).toEqual([]);
});

test('hands and feet reach what they touch', () => {
  expect(over(1, ({ body }) => limbsOf(body).map(({ end, target }) => distance(end, target)))).toEqual([]);
});

test('a hand or foot that is in one place in every pose stays there', () => {
  const drift = ({ body, otherSide }, figure) =>
    ['arms', 'legs'].flatMap((part) =>
      [0, 1].map((side) => {
        const [first, ...rest] = figure.poses.map((pose) => pair(pose[part])[side]);
        const planted =
          ['fixed', 'ball'].includes(first.kind) &&
          rest.every(({ kind, at }) => kind === first.kind && distance(at, first.at) === 0);
        if (!planted || otherSide) return 0;
        const limb = body[part][side];
        return distance(first.kind === 'ball' ? ballOf(limb) : limb.end, [
          first.at[0],
          first.at[1],
          first.at[2] * limb.side,
        ]);
      }),
    );
  expect(over(1, drift)).toEqual([]);
});

test('nothing passes through the floor', () => {
  const depth = ({ body }, figure) => {
    const start = skeletonOf(figure.poses[0]);
    let deepest = 0;
    for (const { solids } of [
      ...bodyPieces(body, [], true),
      ...figure.kit.flatMap((kit) => kit(body, start)),
    ])
      for (const { balls } of solids)
        for (const [centre, radius] of balls) if (radius - centre[1] > deepest) deepest = radius - centre[1];
    return [deepest];
  };
  expect(over(1.5, depth)).toEqual([]);
});
