import { figure, FRONT, STEPPING, type Figure, type Figures } from '../figure';
import { seatWithBack } from '../kit/benches';
import { bandAcross, cable } from '../kit/lines';
import { kneePads, stack } from '../kit/machines';
import { foot, free, grip, type Limb, type Pose } from '../pose';
import { legWork, ON_HIPS, SEATED, STANDING } from '../stances';

const IN_MACHINE: Pose = { ...SEATED, at: [0, 60, 0], lean: -8, arms: grip(0, 54, 27) };
const knees = (outDeg: number): Limb => free(82, 88, outDeg);
const HIP_MACHINE = [stack(-40, 'knee', 140, -50), seatWithBack];
const FROM_ABOVE: Partial<Figure> = { view: { roundDeg: 80, upDeg: 16 } };

const crouched = (z: number, right: Limb): Pose => ({
  at: [-14, 79, z],
  lean: 22,
  nod: -12,
  arms: ON_HIPS,
  legs: [right, foot(0, 0, 14)],
});
const ON_SIDE: Pose = {
  at: [0, 18, 0],
  tilt: 80,
  arms: [grip(36, 4, 84, [0, 2, -1]), ON_HIPS],
  legs: free(0),
};
const lowerLeg = free(0, 4, -9);

export const HIPS: Figures = {
  machine_hip_abduction: figure(
    legWork(IN_MACHINE, knees(2), knees(40)),
    [...HIP_MACHINE, kneePads(1)],
    FROM_ABOVE,
  ),
  machine_hip_adduction: figure(legWork(IN_MACHINE, knees(40), knees(5)), [...HIP_MACHINE, kneePads(-1)], {
    ...FROM_ABOVE,
    knownByStart: true,
  }),
  cable_hip_abduction: figure(
    legWork(
      { ...STANDING, arms: [ON_HIPS, grip(6, 122, 60)] },
      [{ ...free(6, 8, 2), pointDeg: 0 }, foot(0)],
      [free(6, 4, 38), foot(0)],
    ),
    [cable([8, 12, -54], { to: 'ankle' })],
    { view: FRONT },
  ),
  band_side_step: figure(
    [crouched(0, foot(0, 0, 14)), crouched(8, foot(0, 7, 34)), crouched(20, foot(0, 0, 54))],
    [bandAcross('knee')],
    { view: FRONT, tempo: STEPPING, alternates: true },
  ),
  side_lying_leg_raise: figure(legWork(ON_SIDE, [lowerLeg, free(0, 4, -2)], [lowerLeg, free(0, 4, 45)]), [], {
    view: FRONT,
  }),
  cable_glute_kickback: figure(
    legWork(
      { ...STANDING, at: [-4, 91, 0], lean: 42, arms: grip(68, 112, 14) },
      [{ ...free(62, 55), pointDeg: -10 }, foot(0)],
      [{ ...free(-8, 8), pointDeg: -10 }, foot(0)],
    ),
    [cable([64, 12, 0], { to: 'ankle' })],
  ),
};
