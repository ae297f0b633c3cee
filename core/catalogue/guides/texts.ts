export const TEXTS: Readonly<Partial<Record<string, string[]>>> = {
  back_squat: [
    'Set the safety bars, then rest the bar on your upper back.',
    'Sit down between your heels, knees following your toes.',
    'Stand up with your whole foot on the floor.',
  ],
  front_squat: [
    'Rest the bar on the front of your shoulders, elbows high.',
    'Stay tall on the way down and lead with your elbows on the way up.',
  ],
  leg_press: [
    'Feet shoulder-width apart, hips against the seat.',
    'Lower until your hips are about to lift, then press without snapping your knees straight.',
  ],
  hack_squat: [
    'Keep your back flat on the pad.',
    'Sink as deep as your heels stay down, then push the platform away.',
  ],
  smith_machine_squat: [
    'Set the stops and stand with your feet just ahead of the bar.',
    'Lower until your thighs are about level.',
  ],
  dumbbell_box_squat: [
    'Hold one dumbbell at your chest, with a firm chair behind you.',
    'Touch the seat lightly and stand without rocking.',
  ],
  goblet_squat: [
    'Hold one dumbbell upright against your chest.',
    'Sit down until your elbows pass inside your knees, heels down.',
  ],
  dumbbell_front_squat: [
    'Rest a dumbbell on each shoulder, elbows forward.',
    'Keep your chest up and squat as deep as you can control.',
  ],
  paused_dumbbell_front_squat: [
    'Squat with a dumbbell on each shoulder.',
    'Hold the bottom for two seconds, still braced, then stand.',
  ],
  cable_squat: [
    'Hold the low handle at your chest and step back.',
    'Sit straight down, letting the cable balance you.',
  ],
  band_squat: [
    'Stand on the band and hold its ends at your shoulders.',
    'Squat with your heels down and stand up fully.',
  ],
  band_one_and_a_half_squat: [
    'Stand on the band with its ends at your shoulders.',
    'Go down, rise halfway, go down again and stand: that is one rep.',
  ],
  chair_squat: [
    'Stand in front of a firm chair, arms forward.',
    'Sit lightly, then stand without using your hands.',
  ],
  bodyweight_squat: [
    'Feet shoulder-width apart, toes turned slightly out.',
    'Sit as low as your heels stay down, then stand tall.',
  ],
  paused_squat: ['Take three seconds to lower.', 'Hold the bottom for two seconds, then stand.'],
  single_leg_chair_squat: [
    'Lower to a firm chair on one leg, the other held out in front.',
    'Stand without rocking. Do the reps on each leg.',
  ],
  assisted_pistol_squat: [
    'Hold a door frame and squat deep on one leg.',
    'Pull with your hands as little as you can. Do the reps on each leg.',
  ],
  pistol_squat: [
    'Reach your arms and one leg forward.',
    'Lower slowly with your heel down. Do the reps on each leg.',
  ],
  leg_extension: [
    'Line your knees up with the pivot of the machine.',
    'Straighten fully, pause, and lower slowly.',
  ],
  band_leg_extension: [
    'Sit with the band looped from a back chair leg to your ankle.',
    'Straighten your knee and pause. Do the reps on each leg.',
  ],
  wall_slide_squat: [
    'Lean your back on a wall, feet a long step out.',
    'Slide down to level thighs, hold two seconds and slide up.',
  ],
  kneeling_lean_back: [
    'Kneel on something soft, straight from knees to head.',
    'Lean back only as far as your thighs can bring you up again.',
  ],
  machine_calf_raise: [
    'Let your heels sink below the step, knees straight.',
    'Rise as high as you can without bouncing.',
  ],
  seated_calf_raise: ['Set the pad just above your knees.', 'Pause in the stretch and again at the top.'],
  dumbbell_calf_raise: [
    'Stand tall with a dumbbell in each hand.',
    'Rise over your big toes and lower slowly.',
  ],
  single_leg_dumbbell_calf_raise: [
    'Hold one dumbbell and steady yourself with the other hand.',
    'Use the full range. Do the reps on each leg.',
  ],
  calf_raise: [
    'Stand on the edge of a step and hold the rail.',
    'Lower your heels, then rise as high as you can.',
  ],
  single_leg_calf_raise: [
    'Stand on one foot on a step and hold the rail.',
    'Pause at the top. Do the reps on each leg.',
  ],
  deadlift: [
    'Start with the bar over the middle of your feet.',
    'Brace, keep your back long and push the floor away.',
    'Set the bar down and brace again for each rep.',
  ],
  sumo_deadlift: [
    'Stand wide with your toes out and grip inside your knees.',
    'Push your knees out and keep the bar against your legs.',
  ],
  rack_pull: [
    'Set the bar on the safety bars just below your knees.',
    'Drive your hips through and finish tall, without leaning back.',
  ],
  dumbbell_deadlift: [
    'Hold the dumbbells at your sides.',
    'Bend hips and knees until they reach mid-shin, back long, and stand.',
  ],
  romanian_deadlift: [
    'Start standing, knees soft, the bar against your thighs.',
    'Push your hips back until your hamstrings are tight.',
    'Keep your back long and the bar close.',
  ],
  dumbbell_romanian_deadlift: [
    'Soften your knees and push your hips back.',
    'Slide the dumbbells down your legs until your hamstrings are tight, then stand.',
  ],
  staggered_dumbbell_romanian_deadlift: [
    'Set one foot half a step back, on its toes.',
    'Hinge over the front leg. Do the reps on each leg.',
  ],
  single_leg_dumbbell_romanian_deadlift: [
    'Reach one leg behind you as the dumbbells go down.',
    'Keep your hips level. Do the reps on each leg.',
  ],
  cable_pull_through: [
    'Face away from the low pulley with the rope between your legs.',
    'Let your hips travel back, then squeeze them forward.',
  ],
  back_extension: [
    'Set the pad just below your hip bones.',
    'Fold at the hips and rise until your body is straight, no further.',
  ],
  barbell_good_morning: [
    'Hold the bar on your upper back, knees soft.',
    'Push your hips back and stop well before your back rounds.',
  ],
  band_romanian_deadlift: [
    'Stand on the band and grip it low enough to feel it pull.',
    'Push your hips back, then stand tall against it.',
  ],
  staggered_band_romanian_deadlift: [
    'Stand on the band with your front foot, the other on its toes behind.',
    'Hinge over the front leg. Do the reps on each leg.',
  ],
  hip_hinge: [
    'Stand a short step in front of a wall, hands on your chest.',
    'Push your hips back to touch it, back long, and stand.',
  ],
  single_leg_hip_hinge: [
    'Tip forward on one leg as the other reaches back.',
    'Keep your hips level. Do the reps on each leg.',
  ],
  barbell_hip_thrust: [
    'Rest your shoulder blades on the bench and pad the bar.',
    'Lift your hips until your shins are upright, chin tucked.',
  ],
  machine_hip_thrust: [
    'Fasten the pad across your hips.',
    'Push through your heels and pause at the top, ribs down.',
  ],
  dumbbell_glute_bridge: [
    'Lie on the floor and hold one dumbbell across your hips.',
    'Lift until knees, hips and shoulders are in line.',
  ],
  dumbbell_hip_thrust: [
    'Lean your upper back on a sofa or bench, one dumbbell on your hips.',
    'Drive up through your heels and pause.',
  ],
  single_leg_dumbbell_hip_thrust: [
    'Lean on a sofa or bench with one dumbbell over the working hip.',
    'Keep your hips level. Do the reps on each leg.',
  ],
  barbell_glute_bridge: [
    'Lie on the floor with the padded bar across your hips.',
    'Push through your heels without arching your lower back.',
  ],
  band_glute_bridge: [
    'Lay the band over your hips and pin its ends to the floor.',
    'Lift your hips into it and pause.',
  ],
  glute_bridge: [
    'Lie on your back with your heels close to your hips.',
    'Squeeze your glutes to lift, and pause at the top.',
  ],
  single_leg_glute_bridge: [
    'Hold one knee to your chest and bridge on the other leg.',
    'Keep your hips level. Do the reps on each leg.',
  ],
  single_leg_hip_thrust: [
    'Rest your upper back on a sofa, one foot on the floor.',
    'Lift until your body is level. Do the reps on each leg.',
  ],
  seated_leg_curl: [
    'Line your knees up with the pivot and lower the thigh pad.',
    'Pull your heels under you and return slowly.',
  ],
  lying_leg_curl: [
    'Keep your hips pressed into the pad.',
    'Curl your heels up and take two seconds to lower.',
  ],
  cable_leg_curl: [
    'Strap the low cable to your ankle and hold the frame.',
    'Curl your heel up with your thigh still. Do the reps on each leg.',
  ],
  band_leg_curl: [
    'Lie face down with the band anchored low behind your feet.',
    'Pull your heels in with your hips on the floor.',
  ],
  dumbbell_leg_curl: [
    'Lie face down and squeeze one dumbbell between your feet.',
    'Curl until your shins are nearly upright and lower slowly.',
  ],
  hamstring_walkout: [
    'Lift your hips into a bridge.',
    'Walk your heels out and back in small steps: that is one rep.',
  ],
  sliding_leg_curl: [
    'Bridge with your heels on a towel on a smooth floor.',
    'Slide out and pull back in with your hips up.',
  ],
  single_leg_sliding_leg_curl: [
    'Bridge with one heel on a towel and the other leg lifted.',
    'Slide out slowly and pull back. Do the reps on each leg.',
  ],
  dumbbell_split_squat: [
    'Stand in a long stride with a dumbbell in each hand.',
    'Lower your back knee straight down. Do the reps on each leg.',
  ],
  dumbbell_reverse_lunge: [
    'Step back and lower your knee close to the floor.',
    'Come up through the front foot. Do the reps on each leg.',
  ],
  dumbbell_bulgarian_split_squat: [
    'Rest your back foot on a bench or a firm chair.',
    'Sink over the front foot. Do the reps on each leg.',
  ],
  dumbbell_step_up: [
    'Put your whole foot on the bench.',
    'Stand up without pushing off the floor. Do the reps on each leg.',
  ],
  dumbbell_walking_lunge: [
    'Take long steps with your feet hip-width apart.',
    'A step with each leg is one rep.',
  ],
  dumbbell_side_lunge: [
    'Hold one dumbbell at your chest and step wide.',
    'Sit into that hip with the other leg straight. Do the reps on each leg.',
  ],
  barbell_reverse_lunge: [
    'Hold the bar on your upper back and step straight back.',
    'Drive up through the front foot. Do the reps on each leg.',
  ],
  barbell_split_squat: [
    'Take a long stride inside the rack, safety bars set.',
    'Lower straight down. Do the reps on each leg.',
  ],
  single_leg_press: [
    'Place one foot on the platform, in line with your hip.',
    'Keep your knee over your toes. Do the reps on each leg.',
  ],
  cable_reverse_lunge: [
    'Face the low pulley and hold the handle at your chest.',
    'Step back, lower and return. Do the reps on each leg.',
  ],
  band_split_squat: [
    'Put your front foot on the band, its ends at your shoulders.',
    'Lower your back knee. Do the reps on each leg.',
  ],
  supported_split_squat: [
    'Stand in a long stride with a hand on a wall.',
    'Lower as far as is comfortable. Do the reps on each leg.',
  ],
  split_squat: [
    'Stand in a long stride, feet hip-width apart.',
    'Lower your back knee straight down. Do the reps on each leg.',
  ],
  reverse_lunge: [
    'Step back and lower your knee close to the floor.',
    'Come up through the front foot. Do the reps on each leg.',
  ],
  bulgarian_split_squat: [
    'Rest your back foot on a sofa or a firm chair.',
    'Sink over the front foot. Do the reps on each leg.',
  ],
  skater_squat: [
    'Stand on one leg and lower the other knee to a cushion behind you.',
    'Reach forward for balance. Do the reps on each leg.',
  ],
  step_up: [
    'Put your whole foot on the bench and stand up on it.',
    'Step down slowly. Do the reps on each leg.',
  ],
  side_lunge: ['Step wide and sit back into that hip.', 'Keep both feet flat. Do the reps on each leg.'],
  machine_hip_abduction: [
    'Sit with the pads against the outside of your knees.',
    'Press out, pause and return slowly.',
  ],
  machine_hip_adduction: [
    'Start only as wide as is comfortable.',
    'Squeeze the pads together and return slowly.',
  ],
  cable_hip_abduction: [
    'Strap the low cable to your outer ankle and hold the frame.',
    'Lift that leg sideways without leaning. Do the reps on each leg.',
  ],
  band_side_step: [
    'Loop the band above your knees and bend them a little.',
    'A wide step each way is one rep.',
  ],
  side_lying_leg_raise: [
    'Lie on your side with your hips stacked.',
    'Lift the top leg, heel leading. Do the reps on each leg.',
  ],
  barbell_bench_press: [
    'Set the safety bars or ask someone to spot you.',
    'Pull your shoulder blades together and plant your feet.',
    'Touch your lower chest, then press up over your shoulders.',
  ],
  flat_bench_dumbbell_press: [
    'Lie back on the bench with the dumbbells over your chest.',
    'Lower them beside your chest, forearms upright, and press.',
  ],
  machine_chest_press: [
    'Set the seat so that the handles are at mid-chest.',
    'Press without letting your shoulders roll forward.',
  ],
  dumbbell_bench_press: [
    'No bench needed: lie on the floor with your knees bent.',
    'Lower until your upper arms touch down, then press over your chest.',
  ],
  paused_dumbbell_floor_press: [
    'Lie on the floor and take three seconds to lower.',
    'Wait two seconds with your arms just touching, then press.',
  ],
  barbell_floor_press: [
    'Lie on the floor with the bar on low hooks above you.',
    'Let your upper arms touch down gently, then press.',
  ],
  smith_machine_bench_press: [
    'Set the stops just above your chest.',
    'Place the bench so that the bar meets your lower chest.',
  ],
  cable_chest_press: [
    'Stand in a stride with the handles at chest height.',
    'Press forward with your ribs down.',
  ],
  band_chest_press: [
    'Pass the band behind your upper back and hold its ends.',
    'Press straight out and return slowly.',
  ],
  band_push_up: [
    'Stretch the band over your back and pin it under your hands.',
    'Stay straight from head to heels and press all the way up.',
  ],
  wall_push_up: [
    'Stand a long step from a wall, hands at chest height.',
    'Lean in with your body straight and press away.',
  ],
  incline_push_up: [
    'Put your hands on a worktop or a sturdy table.',
    'Bring your chest to the edge with your body straight.',
  ],
  knee_push_up: [
    'Make a straight line from knees to head.',
    'Lower your chest to the floor, elbows angled back.',
  ],
  push_up: [
    'Hands just wider than your shoulders, glutes tight.',
    'Lower your chest to a fist above the floor and press.',
  ],
  decline_push_up: ['Put your feet on a sofa or a firm chair.', 'Keep your hips from sagging as you lower.'],
  archer_push_up: [
    'Set your hands very wide.',
    'Lower towards one hand with the other arm straight. Each side is one rep.',
  ],
  incline_dumbbell_press: [
    'Set the bench to about 30 degrees.',
    'Lower the dumbbells beside your upper chest and press.',
  ],
  incline_barbell_press: [
    'Set the bench to about 30 degrees, with safety bars or a spotter.',
    'Touch just below your collarbones and press.',
  ],
  incline_machine_press: [
    'Set the seat so that the handles are at your upper chest.',
    'Keep your shoulder blades on the pad.',
  ],
  low_to_high_cable_press: [
    'Stand in a stride with the pulleys low behind you.',
    'Press up and forward to eye level.',
  ],
  band_incline_press: [
    'Anchor the band low behind you and stand in a stride.',
    'Press up and forward to eye level.',
  ],
  close_grip_bench_press: [
    'Set the safety bars and grip at shoulder width.',
    'Keep your elbows near your ribs.',
  ],
  dip: [
    'Hold yourself tall on the dip bars, shoulders down.',
    'Lean forward a little and lower until your upper arms are level.',
  ],
  dumbbell_squeeze_press: [
    'Lie down and press the dumbbells against each other.',
    'Keep squeezing as you lower them to your chest and push up.',
  ],
  close_grip_incline_push_up: [
    'Put your hands on a worktop, no wider than your shoulders.',
    'Brush your ribs with your elbows as you lower.',
  ],
  close_grip_push_up: [
    'Put your hands right under your shoulders.',
    'Keep your elbows in and your body straight.',
  ],
  diamond_push_up: [
    'Bring your hands together under your chest.',
    'Lower to your hands with your elbows pointing back.',
  ],
  cable_triceps_pushdown: ['Pin your elbows to your sides.', 'Straighten your arms fully and return slowly.'],
  overhead_cable_triceps_extension: [
    'Face away from the pulley with the rope behind your head.',
    'Straighten your arms with your elbows still.',
  ],
  lying_dumbbell_triceps_extension: [
    'Lie down with the dumbbells over your shoulders.',
    'Bend only your elbows, lowering the weights beside your ears.',
  ],
  overhead_dumbbell_triceps_extension: [
    'Hold one dumbbell overhead in both hands.',
    'Lower it behind your head with your ribs down.',
  ],
  dumbbell_kickback: [
    'Lean forward with your upper arms along your sides.',
    'Straighten your elbows and pause.',
  ],
  machine_triceps_extension: ['Line your elbows up with the pivot.', 'Press until your arms are straight.'],
  barbell_skull_crusher: [
    'Lie back with the bar over your shoulders.',
    'Bend your elbows to lower it slowly behind your head.',
  ],
  band_triceps_pushdown: [
    'Anchor the band high and pin your elbows to your sides.',
    'Straighten your arms and pause.',
  ],
  band_overhead_triceps_extension: [
    'Stand on one end and hold the other behind your head.',
    'Reach up with your elbows pointing forward.',
  ],
  wall_triceps_extension: [
    'Lean on a wall on your forearms.',
    'Press through your palms until your arms are straight.',
  ],
  worktop_triceps_extension: [
    'Hold the edge of a worktop and step back.',
    'Bend your elbows to bring your head to your hands, then press out.',
  ],
  cable_fly: [
    'Stand in a stride with your elbows slightly bent.',
    'Sweep your hands together in front of your chest.',
  ],
  machine_fly: ['Set the handles at chest height.', 'Bring them together and open only to a gentle stretch.'],
  dumbbell_fly: [
    'Lie on the bench with your elbows slightly bent.',
    'Open until your arms are level, then bring them back together.',
  ],
  dumbbell_floor_fly: [
    'Lie on the floor with your elbows slightly bent.',
    'Open until your upper arms touch down.',
  ],
  band_fly: ['Anchor the band behind you at chest height.', 'Sweep your hands together and pause.'],
  door_frame_chest_squeeze: [
    'Put your forearms on each side of a doorway and lean through.',
    'Press them into the frame to bring yourself upright.',
  ],
  kneeling_sliding_fly: [
    'Kneel on a smooth floor with a towel under each hand.',
    'Slide your hands apart a little way and pull them back.',
  ],
  overhead_press: [
    'Start with the bar on your collarbones, glutes tight.',
    'Press straight up and bring your head under the bar.',
  ],
  seated_dumbbell_shoulder_press: [
    'Sit tall on a chair or bench, dumbbells at your shoulders.',
    'Press overhead without arching your back.',
  ],
  dumbbell_shoulder_press: [
    'Stand with your glutes tight and your ribs down.',
    'Press until your arms are beside your ears.',
  ],
  arnold_press: [
    'Start with your palms facing you at chin height.',
    'Turn them forward as you press, and back as you lower.',
  ],
  machine_shoulder_press: [
    'Set the seat so that the handles start at your shoulders.',
    'Press up with your back on the pad.',
  ],
  half_kneeling_dumbbell_press: [
    'Kneel on one knee with a dumbbell on that side.',
    'Press without leaning. Do the reps on each arm.',
  ],
  push_press: [
    'Dip a few inches with your chest upright.',
    'Drive with your legs and finish with your arms.',
  ],
  cable_shoulder_press: [
    'Start with the low handles at your shoulders.',
    'Press overhead with your ribs down.',
  ],
  band_shoulder_press: [
    'Stand on the band with its ends at your shoulders.',
    'Press overhead without leaning back.',
  ],
  paused_band_shoulder_press: [
    'Stand on the band and press overhead.',
    'Hold for two seconds, then take three to lower.',
  ],
  incline_pike_push_up: [
    'Put your hands on a sturdy table and push your hips back.',
    'Bend your elbows to bring your head towards the edge.',
  ],
  kneeling_pike_push_up: [
    'Kneel on the edge of a sofa with your hands on the floor, hips high.',
    'Lower your head gently ahead of your hands.',
  ],
  pike_push_up: [
    'From a push-up, walk your feet in and lift your hips.',
    'Lower your head gently ahead of your hands and press back.',
  ],
  feet_raised_pike_push_up: [
    'Put your feet on a firm chair, hips over your shoulders.',
    'Lower slowly and keep your weight off your head.',
  ],
  dumbbell_lateral_raise: [
    'Lift out to the sides with soft elbows.',
    'Stop at shoulder height and lower slowly.',
  ],
  cable_lateral_raise: [
    'Stand side-on to the low pulley, the handle in your far hand.',
    'Lift to shoulder height. Do the reps on each arm.',
  ],
  machine_lateral_raise: [
    'Line your shoulders up with the pivots.',
    'Lead with your elbows, without shrugging.',
  ],
  dumbbell_front_raise: ['Lift forward to eye level, thumbs up.', 'Keep your body still.'],
  band_lateral_raise: ['Stand on a light band with an end in each hand.', 'Lift out to shoulder height.'],
  bottle_lateral_raise: [
    'Hold a full water bottle or a shopping bag in each hand.',
    'Lift out to shoulder height and hold for two seconds.',
  ],
  wall_angel: [
    'Stand with your back and forearms against a wall.',
    'Slide your arms overhead without arching.',
  ],
  barbell_row: [
    'Hinge forward with your back long and your knees soft.',
    'Pull the bar to your lower ribs without heaving.',
  ],
  seated_cable_row: [
    'Sit tall and let your shoulders reach forward.',
    'Pull the handle to your belly without leaning back.',
  ],
  machine_row: ['Keep your chest on the pad.', 'Draw your elbows back and pause.'],
  chest_supported_dumbbell_row: [
    'Lie face down on an inclined bench.',
    'Pull your elbows towards your hips, chest on the pad.',
  ],
  one_arm_dumbbell_row: [
    'Brace one hand on a chair or bench, back flat.',
    'Pull the dumbbell to your hip. Do the reps on each arm.',
  ],
  bent_over_dumbbell_row: [
    'Hinge forward with a dumbbell in each hand, back long.',
    'Pull both to your lower ribs without standing up.',
  ],
  paused_dumbbell_row: [
    'Hinge forward and row both dumbbells.',
    'Hold the top for two seconds and lower slowly.',
  ],
  pendlay_row: [
    'Start each rep from the floor with your back nearly level.',
    'Pull fast to your lower chest, hips still.',
  ],
  inverted_row: [
    'Lie under a bar set at waist height in the rack.',
    'Pull your chest to it with your body straight; bend your knees to ease it.',
  ],
  one_arm_cable_row: [
    'Stand in a stride facing the pulley.',
    'Pull to your ribs without twisting. Do the reps on each arm.',
  ],
  seated_band_row: [
    'Sit with the band looped securely around your feet.',
    'Pull to your lower ribs and pause.',
  ],
  bent_over_band_row: ['Stand on the band and hinge forward, back long.', 'Pull your elbows past your ribs.'],
  one_arm_band_row: [
    'Anchor the band at waist height and hold both ends in one hand.',
    'Pull without twisting. Do the reps on each arm.',
  ],
  door_frame_row: [
    'Grip both sides of a door frame, toes close to it, and lean back.',
    'Pull your chest through with your body straight.',
  ],
  one_arm_door_frame_row: [
    'Grip the frame with one hand and lean back, shoulders square.',
    'Pull yourself upright. Do the reps on each arm.',
  ],
  table_row: [
    'Lie under a heavy table and check that it cannot tip.',
    'Grip the edge and pull your chest to it, body straight.',
  ],
  feet_raised_table_row: [
    'Lie under a heavy table that cannot tip, heels on a chair.',
    'Pull your chest to the edge with your hips up.',
  ],
  backpack_row: [
    'Fill a backpack with books and hinge forward, back long.',
    'Pull it to your belly. Log its weight if you know it.',
  ],
  face_pull: ['Set the rope at eye level.', 'Pull it apart towards your ears, elbows high.'],
  machine_reverse_fly: [
    'Face the pad with the handles at shoulder height.',
    'Sweep your arms out without shrugging.',
  ],
  dumbbell_reverse_fly: [
    'Hinge forward with your elbows slightly bent.',
    'Lift out to the sides without swinging.',
  ],
  band_pull_apart: [
    'Hold the band in front of your shoulders, arms long.',
    'Pull it wide until it touches your chest.',
  ],
  band_face_pull: ['Anchor the band securely at eye level.', 'Pull your hands to your ears, elbows high.'],
  prone_t_raise: [
    'Lie face down with your arms out and your thumbs up.',
    'Lift your arms and hold for two seconds.',
  ],
  reverse_snow_angel: [
    'Lie face down with your hands just off the floor.',
    'Sweep them from your hips to overhead and back.',
  ],
  chin_up: ['Hang with your palms facing you.', 'Pull your chin over the bar and lower all the way.'],
  pull_up: [
    'Hang with your palms forward, a little wider than your shoulders.',
    'Drive your elbows down until your chin clears the bar.',
  ],
  chest_to_bar_pull_up: ['Lean back a little as you pull.', 'Touch your chest to the bar without kicking.'],
  lat_pulldown: ['Grip a little wider than your shoulders.', 'Pull the bar to your collarbones, chest up.'],
  close_grip_pulldown: [
    'Use the narrow handle and reach all the way up.',
    'Pull your elbows down to your ribs.',
  ],
  machine_pulldown: ['Fix your thighs under the pads.', 'Pull your elbows down and let them rise slowly.'],
  foot_assisted_pull_up: [
    'Hold the bar with both feet on a firm chair under it.',
    'Pull your chin over the bar, helping with your legs only as needed.',
  ],
  one_foot_assisted_pull_up: [
    'Hold the bar with the toes of one foot on a firm chair.',
    'Help yourself up, then lower with your arms alone.',
  ],
  band_pulldown: ['Anchor the band high and kneel under it.', 'Pull your elbows down to your ribs.'],
  one_arm_band_pulldown: [
    'Anchor the band high and hold both ends in one hand.',
    'Pull your elbow to your hip. Do the reps on each arm.',
  ],
  dumbbell_pullover: [
    'Lie down and hold one dumbbell over your chest in both hands.',
    'Lower it behind your head with your ribs down, and pull it back.',
  ],
  prone_towel_pulldown: [
    'Lie face down and pull a towel tight between your hands, overhead.',
    'Keep it taut as you draw it to your chest.',
  ],
  sliding_floor_pulldown: [
    'Lie face down on a towel on a smooth floor, arms overhead.',
    'Press your palms down and pull your body up to them.',
  ],
  dumbbell_curl: [
    'Keep your elbows at your sides, palms up.',
    'Curl without swinging and lower all the way.',
  ],
  hammer_curl: ['Hold the dumbbells with your thumbs up.', 'Curl with your upper arms still.'],
  incline_dumbbell_curl: [
    'Lean back on the bench and let your arms hang.',
    'Curl without bringing your elbows forward.',
  ],
  concentration_curl: [
    'Sit and brace your elbow inside your thigh.',
    'Curl slowly. Do the reps on each arm.',
  ],
  cable_curl: ['Face the low pulley with your elbows at your sides.', 'Curl up and resist on the way down.'],
  machine_preacher_curl: [
    'Rest your upper arms flat on the pad.',
    'Lower slowly, stopping just short of straight.',
  ],
  barbell_curl: ['Grip at shoulder width, palms up.', 'Curl without leaning back.'],
  band_curl: ['Stand on the band with your palms up.', 'Curl to your shoulders and lower slowly.'],
  band_hammer_curl: ['Stand on the band with your thumbs up.', 'Keep your elbows at your sides.'],
  backpack_curl: ['Hold a filled backpack by its straps.', 'Curl it slowly. Log its weight if you know it.'],
  towel_curl: [
    'Sit, loop a towel under one foot and hold both ends.',
    'Curl while your leg pushes back enough to make it slow.',
  ],
  straight_arm_cable_pulldown: [
    'Lean forward a little with your arms long.',
    'Sweep the bar down to your thighs.',
  ],
  straight_arm_band_pulldown: [
    'Anchor the band high and step back.',
    'Sweep your hands to your hips with your arms long.',
  ],
  scapular_pull_up: [
    'Hang from the bar with straight arms.',
    'Draw your shoulders down, hold, and let them rise.',
  ],
  prone_y_raise: [
    'Lie face down with your arms overhead in a Y.',
    'Lift them with your thumbs up and hold for two seconds.',
  ],
  dumbbell_shrug: ['Let the dumbbells hang at your sides.', 'Lift your shoulders straight up and pause.'],
  barbell_shrug: [
    'Hold the bar in front of your thighs.',
    'Shrug straight up, without rolling your shoulders.',
  ],
  band_shrug: ['Stand on the band and grip it low.', 'Lift your shoulders and hold for a second.'],
  backpack_shrug: [
    'Hold a filled backpack or a bag in each hand.',
    'Lift your shoulders straight up and hold for two seconds.',
  ],
  dead_bug: [
    'Lie on your back with your arms and knees up, lower back pressed down.',
    'Reach one arm and the opposite leg away. Both sides make one rep.',
  ],
  plank_shoulder_tap: [
    'Hold a high plank with your feet wide.',
    'Tap each shoulder with your hips still: that is one rep.',
  ],
  plank_walkout: ['From a high plank, walk your hands forward.', 'Walk back before your lower back sags.'],
  sliding_rollout: [
    'Kneel on a smooth floor with your hands on a towel.',
    'Slide out with your hips tucked and pull back.',
  ],
  bird_dog: [
    'From hands and knees, reach one arm and the opposite leg.',
    'Pause with your hips level. Both sides make one rep.',
  ],
  dumbbell_dead_bug: [
    'Lie on your back and hold the dumbbells over your chest.',
    'Lower one leg at a time, back flat. Both sides make one rep.',
  ],
  dumbbell_plank_drag: [
    'Hold a high plank with one dumbbell beside your chest.',
    'Drag it across under you and back: that is one rep.',
  ],
  barbell_rollout: [
    'Kneel behind a bar with a round plate on each end.',
    'Roll out with your hips tucked and pull back.',
  ],
  cable_crunch: ['Kneel with the rope beside your head.', 'Curl your ribs towards your hips, hips still.'],
  machine_crunch: ['Set the pad at your chest.', 'Curl forward as you breathe out.'],
  hanging_knee_raise: [
    'Hang still with your shoulders drawn down.',
    'Lift your knees above your hips and lower without swinging.',
  ],
  hanging_leg_raise: ['Hang still with your legs straight.', 'Lift them at least level and lower slowly.'],
  dumbbell_crunch: [
    'Lie with your knees bent and one dumbbell on your chest.',
    'Curl your shoulder blades off the floor.',
  ],
  band_kneeling_crunch: [
    'Anchor the band high and hold it beside your head.',
    'Curl your ribs towards your hips.',
  ],
  crunch: [
    'Lie with your knees bent and your hands on your chest.',
    'Breathe out and lift your shoulder blades.',
  ],
  reverse_crunch: ['Lie with your knees over your hips.', 'Curl your hips off the floor and lower slowly.'],
  lying_leg_raise: [
    'Press your lower back into the floor.',
    'Lower your straight legs only as far as it stays there.',
  ],
  v_up: ['Lie long with your arms overhead.', 'Lift arms and legs to meet, then lower with control.'],
  pallof_press: [
    'Stand side-on to the pulley with the handle at your chest.',
    'Press out without turning. Do the reps on each side.',
  ],
  cable_woodchop: [
    'Pull the high handle down across your body.',
    'Turn your hips with it. Do the reps on each side.',
  ],
  band_pallof_press: [
    'Stand side-on to the anchor with the band at your chest.',
    'Press out without turning. Do the reps on each side.',
  ],
  dumbbell_side_bend: [
    'Hold one dumbbell at your side.',
    'Lean straight towards it and come back. Do the reps on each side.',
  ],
  kneeling_side_plank_lift: [
    'Lie on your side on your forearm, knees bent.',
    'Lift your hips and pause. Do the reps on each side.',
  ],
  side_plank_lift: [
    'Hold a side plank on your forearm, legs straight.',
    'Dip your hip and lift it. Do the reps on each side.',
  ],
  farmer_march: [
    'Stand tall with a dumbbell in each hand.',
    'March slowly on the spot. Both knees make one rep.',
  ],
  suitcase_march: [
    'Hold one dumbbell and march without leaning.',
    'Both knees make one rep. Do the reps on each side.',
  ],
  front_rack_march: [
    'Rest a dumbbell on each shoulder, ribs down.',
    'March slowly. Both knees make one rep.',
  ],
  overhead_march: [
    'Hold the dumbbells overhead with straight arms.',
    'March without arching. Both knees make one rep.',
  ],
  cable_suitcase_march: [
    'Stand side-on to the low pulley and march without leaning.',
    'Both knees make one rep. Do the reps on each side.',
  ],
  barbell_march: [
    'Stand in the rack with the bar on your upper back.',
    'March slowly. Both knees make one rep.',
  ],
  band_resisted_march: [
    'Loop a short band around both feet and stand tall.',
    'Lift each knee to hip height. Both knees make one rep.',
  ],
  standing_march: [
    'Stand tall and lift each knee to hip height.',
    'Pause at the top. Both knees make one rep.',
  ],
  backpack_march: ['Hug a filled backpack to your chest.', 'March slowly. Both knees make one rep.'],
  bear_crawl_march: [
    'From all fours, lift your knees just off the floor.',
    'Lift one hand and the opposite foot. Both sides make one rep.',
  ],
};
