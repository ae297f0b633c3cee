import type { Exercise, Guide, Guides } from '../model/exercise';
import type { Family } from './families';
import { BRACE_GUIDES } from './guides/brace';
import { BRIDGE_GUIDES } from './guides/bridge';
import { CALF_GUIDES } from './guides/calf';
import { CARRY_GUIDES } from './guides/carry';
import { CLEAN_GUIDES } from './guides/clean';
import { CLOSE_PRESS_GUIDES } from './guides/closePress';
import { CRUNCH_GUIDES } from './guides/crunch';
import { CURL_GUIDES } from './guides/curl';
import { DEADLIFT_GUIDES } from './guides/deadlift';
import { FLY_GUIDES } from './guides/fly';
import { GRIP_GUIDES } from './guides/grip';
import { HIP_GUIDES } from './guides/hip';
import { INCLINE_GUIDES } from './guides/incline';
import { LEG_CURL_GUIDES } from './guides/legCurl';
import { LEG_EXTENSION_GUIDES } from './guides/legExtension';
import { LUNGE_GUIDES } from './guides/lunge';
import { MARCH_GUIDES } from './guides/march';
import { OBLIQUE_GUIDES } from './guides/oblique';
import { OVERHEAD_GUIDES } from './guides/overhead';
import { PRESS_GUIDES } from './guides/press';
import { PULLDOWN_GUIDES } from './guides/pulldown';
import { RAISE_GUIDES } from './guides/raise';
import { REAR_DELT_GUIDES } from './guides/rearDelt';
import { ROMANIAN_GUIDES } from './guides/romanian';
import { ROW_GUIDES } from './guides/row';
import { SHRUG_GUIDES } from './guides/shrug';
import { SQUAT_GUIDES } from './guides/squat';
import { STRAIGHT_ARM_GUIDES } from './guides/straightArm';
import { TRICEPS_GUIDES } from './guides/triceps';

const BY_FAMILY: Readonly<Partial<Record<string, Guides>>> = {
  squat: SQUAT_GUIDES,
  leg_extension: LEG_EXTENSION_GUIDES,
  calf: CALF_GUIDES,
  deadlift: DEADLIFT_GUIDES,
  romanian: ROMANIAN_GUIDES,
  bridge: BRIDGE_GUIDES,
  clean: CLEAN_GUIDES,
  leg_curl: LEG_CURL_GUIDES,
  lunge: LUNGE_GUIDES,
  hip: HIP_GUIDES,
  press: PRESS_GUIDES,
  incline: INCLINE_GUIDES,
  close_press: CLOSE_PRESS_GUIDES,
  triceps: TRICEPS_GUIDES,
  fly: FLY_GUIDES,
  overhead: OVERHEAD_GUIDES,
  raise: RAISE_GUIDES,
  row: ROW_GUIDES,
  rear_delt: REAR_DELT_GUIDES,
  pulldown: PULLDOWN_GUIDES,
  curl: CURL_GUIDES,
  straight_arm: STRAIGHT_ARM_GUIDES,
  shrug: SHRUG_GUIDES,
  grip: GRIP_GUIDES,
  brace: BRACE_GUIDES,
  crunch: CRUNCH_GUIDES,
  oblique: OBLIQUE_GUIDES,
  march: MARCH_GUIDES,
  carry: CARRY_GUIDES,
} satisfies Record<Family, Guides>;

/**
 * How to do an exercise. A downloaded catalogue carries its own guides. The bundled ones are kept apart from the
 * exercises, so that a launch does not pay for them. The user's own exercise has no cues.
 */
export function guideFor({ id, family, cues, mistake }: Exercise): Guide {
  return (cues.length === 0 && BY_FAMILY[family]?.[id]) || { cues, mistake };
}
