import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const BRACE_GUIDES: Guides = {
  dead_bug: {
    cues: [
      'Lie on your back, arms up and knees bent over your hips.',
      'Lower one arm and the opposite leg almost to the floor, then bring them back.',
      CUE.bothSides,
    ],
    mistake: MISTAKE.backLifts,
  },
  plank_shoulder_tap: {
    cues: [
      'Start on your hands and toes, body straight and feet wide.',
      'Lift one hand to tap the opposite shoulder, then put it back.',
      CUE.bothSides,
      CUE.kneesDown,
    ],
    mistake: 'Rocking your hips. Set your feet wider and slow down.',
  },
  plank_walkout: {
    cues: [
      'Start on your hands and toes, body straight.',
      'Walk your hands forward as far as you can stay straight, then walk them back.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.rollingTooFar,
  },
  sliding_rollout: {
    cues: [
      'Kneel on a smooth floor with your hands on a towel.',
      'Tighten your belly, slide forward as far as your back stays flat, then pull back.',
      'If you get stuck, lie down on your front.',
    ],
    mistake: MISTAKE.rollingTooFar,
  },
  bird_dog: {
    cues: [
      'Start on your hands and knees, back flat.',
      'Reach one arm and the opposite leg out until they are level, pause and return.',
      CUE.bothSides,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  dumbbell_dead_bug: {
    cues: [
      'Lie on your back, dumbbells over your chest and knees bent over your hips.',
      'Lower one leg almost to the floor, then bring it back.',
      CUE.bothSides,
    ],
    mistake: MISTAKE.backLifts,
  },
  dumbbell_plank_drag: {
    cues: [
      'Start on your hands and toes, feet wide, with one dumbbell beside your chest.',
      'Reach under with the far hand and drag it across, then back with the other. That is one rep.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  barbell_rollout: {
    cues: [
      'Kneel holding a bar with a round plate clipped on each end.',
      'Tighten your belly, roll forward as far as your back stays flat, then pull back.',
      'If you get stuck, lie down on your front.',
    ],
    mistake: MISTAKE.rollingTooFar,
  },
  knee_plank: {
    cues: [
      'Rest on your forearms and knees, elbows under your shoulders.',
      'Make a straight line from knees to head and hold it, breathing steadily.',
    ],
    mistake: 'Leaving your hips in the air. Lower them into line.',
  },
  plank: {
    cues: [
      'Rest on your forearms and toes, elbows under your shoulders.',
      'Make a straight line from heels to head and hold it, breathing steadily.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.hipsSag,
  },
  long_plank: {
    cues: [
      'Rest on your forearms and toes, elbows a hand’s length ahead of your shoulders.',
      'Make a straight line from heels to head and hold it, breathing steadily.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.hipsSag,
  },
  hollow_hold: {
    cues: [
      'Lie on your back and press your lower back into the floor.',
      'Lift your shoulders, arms and straight legs a little, and hold.',
      'To stop, hug your knees.',
    ],
    mistake: 'Letting your lower back lift. Raise your legs higher or bend your knees.',
  },
  ab_wheel_rollout: {
    cues: [
      'Kneel on something soft, holding the wheel under your shoulders.',
      'Tighten your belly, roll forward as far as your back stays flat, then pull back.',
      'If you get stuck, lie down on your front.',
    ],
    mistake: MISTAKE.rollingTooFar,
  },
};
