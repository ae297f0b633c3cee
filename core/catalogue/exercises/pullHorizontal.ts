import type { Exercise } from '../../model/exercise';
import {
  ANYONE,
  band,
  barbell,
  body,
  cable,
  dumbbells,
  EXPERIENCED,
  family,
  chain,
  exercise,
  machine,
  NEW,
  SOME,
  SOME_AND_UP,
  SPARE,
  UP_TO_SOME,
} from '../authoring';

export const HORIZONTAL_PULLS: readonly Exercise[] = [
  ...family(
    'row',
    exercise('Barbell row', 3, barbell(20, 30, 45), SOME_AND_UP, [
      'Hinge forward with your back long and your knees soft.',
      'Pull the bar to your lower ribs without heaving.',
    ]),
    exercise('Seated cable row', 1, cable(15, 25, 40), ANYONE, [
      'Sit tall and let your shoulders reach forward.',
      'Pull the handle to your belly without leaning back.',
    ]),
    exercise('Machine row', 1, machine(15, 25, 40), ANYONE, [
      'Keep your chest on the pad.',
      'Draw your elbows back and pause.',
    ]),
    exercise('Chest-supported dumbbell row', 1, dumbbells(5, 9, 14, 'bench'), ANYONE, [
      'Lie face down on an inclined bench.',
      'Pull your elbows towards your hips, chest on the pad.',
    ]),
    chain(
      exercise('One-arm dumbbell row', 1, dumbbells(7, 12, 20), ANYONE, [
        'Brace one hand on a chair or bench, back flat.',
        'Pull the dumbbell to your hip. Do the reps on each arm.',
      ]),
      exercise('Bent-over dumbbell row', 2, dumbbells(5, 9, 15), ANYONE, [
        'Hinge forward with a dumbbell in each hand, back long.',
        'Pull both to your lower ribs without standing up.',
      ]),
      exercise('Paused dumbbell row', 3, dumbbells(4, 8, 13), SPARE, [
        'Hinge forward and row both dumbbells.',
        'Hold the top for two seconds and lower slowly.',
      ]),
    ),
    exercise('Pendlay row', 4, barbell(20, 30, 45), SPARE, [
      'Start each rep from the floor with your back nearly level.',
      'Pull fast to your lower chest, hips still.',
    ]),
    exercise('Inverted row', 2, body('barbell'), ANYONE, [
      'Lie under a bar set at waist height in the rack.',
      'Pull your chest to it with your body straight; bend your knees to ease it.',
    ]),
    exercise('One-arm cable row', 2, cable(7.5, 12.5, 20), ANYONE, [
      'Stand in a stride facing the pulley.',
      'Pull to your ribs without twisting. Do the reps on each arm.',
    ]),
    chain(
      exercise('Seated band row', 1, band(), NEW, [
        'Sit with the band looped securely around your feet.',
        'Pull to your lower ribs and pause.',
      ]),
      exercise('Bent-over band row', 2, band(), ANYONE, [
        'Stand on the band and hinge forward, back long.',
        'Pull your elbows past your ribs.',
      ]),
      exercise('One-arm band row', 3, band(), SOME_AND_UP, [
        'Anchor the band at waist height and hold both ends in one hand.',
        'Pull without twisting. Do the reps on each arm.',
      ]),
    ),
    chain(
      exercise('Door-frame row', 1, body(), NEW, [
        'Grip both sides of a door frame, toes close to it, and lean back.',
        'Pull your chest through with your body straight.',
      ]),
      exercise('One-arm door-frame row', 2, body(), SOME, [
        'Grip the frame with one hand and lean back, shoulders square.',
        'Pull yourself upright. Do the reps on each arm.',
      ]),
      exercise('Table row', 3, body(), EXPERIENCED, [
        'Lie under a heavy table and check that it cannot tip.',
        'Grip the edge and pull your chest to it, body straight.',
      ]),
      exercise('Feet-raised table row', 4, body(), SPARE, [
        'Lie under a heavy table that cannot tip, heels on a chair.',
        'Pull your chest to the edge with your hips up.',
      ]),
    ),
    exercise('Backpack row', 1, body(), ANYONE, [
      'Fill a backpack with books and hinge forward, back long.',
      'Pull it to your belly. Log its weight if you know it.',
    ]),
  ),
  ...family(
    'rear_delt',
    exercise('Face pull', 1, cable(7.5, 12.5, 17.5), ANYONE, [
      'Set the rope at eye level.',
      'Pull it apart towards your ears, elbows high.',
    ]),
    exercise('Machine reverse fly', 1, machine(7.5, 15, 25), ANYONE, [
      'Face the pad with the handles at shoulder height.',
      'Sweep your arms out without shrugging.',
    ]),
    exercise('Dumbbell reverse fly', 1, dumbbells(2, 3, 5), ANYONE, [
      'Hinge forward with your elbows slightly bent.',
      'Lift out to the sides without swinging.',
    ]),
    exercise('Band pull-apart', 1, band(), ANYONE, [
      'Hold the band in front of your shoulders, arms long.',
      'Pull it wide until it touches your chest.',
    ]),
    exercise('Band face pull', 1, band(), ANYONE, [
      'Anchor the band securely at eye level.',
      'Pull your hands to your ears, elbows high.',
    ]),
    chain(
      exercise('Prone T raise', 1, body(), UP_TO_SOME, [
        'Lie face down with your arms out and your thumbs up.',
        'Lift your arms and hold for two seconds.',
      ]),
      exercise('Reverse snow angel', 2, body(), EXPERIENCED, [
        'Lie face down with your hands just off the floor.',
        'Sweep them from your hips to overhead and back.',
      ]),
    ),
  ),
];
