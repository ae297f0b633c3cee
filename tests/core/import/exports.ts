// Small made-up exports, one for each layout, with the quirks that real ones have.
const file = (...lines) => lines.join('\n') + '\n';

export const NOW = new Date(2026, 11, 1).getTime();

export const STRONG_HEADINGS =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export const STRONG = file(
  STRONG_HEADINGS,
  '2026-01-14 06:20:31,"Before earlies",1h 10m,"Squat (Barbell)",1,135.00000000000003,6.0,0,0.0,"","",',
  '2026-01-14 06:20:31,"Before earlies",1h 10m,"Squat (Barbell)",Rest Timer,0,0.0,0,90.0,,,',
  '2026-01-14 06:20:31,"Before earlies",1h 10m,"Squat (Barbell)",2,137.5,5.0,0,0.0,,,',
  '2026-02-03 22:05:00,"Forgot to stop",300h 2m,"Bench Press (Dumbbell)",1,40.0,11.0,0,0.0,"","",',
  '2026-02-03 22:05:00,"Forgot to stop",300h 2m,"Tyre Flip",1,200.0,4.0,0,0.0,"",,9.5',
);

export const STRONG_NUMBERED = file(
  '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
  ...[
    '"Bench Press (Barbell)";"W";"20.0";"12";"";"";"";""',
    '"Bench Press (Barbell)";"1";"57.5";"7";"";"";"";""',
    '"Bench Press (Barbell)";"Rest Timer";"";"";"";"";"120.0";""',
    '"Bench Press (Barbell)";"D";"40.0";"9";"";"";"";""',
    '"Pull Up (Assisted)";"Note";"";"";"";"";"";"Pin 5; wide grip"',
    '"Pull Up (Assisted)";"1";"25.0";"8";"";"";"";""',
    '"Plank";"1";"";"";"";"";"45.0";""',
    '"Running (Treadmill)";"1";"";"";"";"9000.0";"4000.0";""',
  ].map((row) => `"7";"2026-03-20 15:45:10";"Top half";"2700";${row};""`),
);

export const STRONG_UNIT_COLUMN = file(
  'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes',
  '2026-04-22 04:50:00;"Lower";"Leg Press";1;720;lbs;8;;;;0;"";""',
  '2026-04-22 04:50:00;"Lower";"Leg Press";1;720;lbs;8;;;;0;;',
  '2026-04-22 04:50:00;"Lower";"Leg Press";2;720;lbs;8888;;;;0;;',
  '2026-04-22 04:50:00;"Lower";"Goblet Squat";1;24;kg;10;;;;0;"";',
  '2026-04-22 04:50:00;"Lower";"Push Up";1;;lbs;15;;;;0;"";',
);

export const STRONG_OLD = file(
  'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
  '2016-09-19 19:00:45,"A","Deadlift ",0,110.0,3,0.0,0,""',
  '2016-09-19 19:00:45,"A","Deadlift ",1,110.0,3,0.0,0,""',
).replaceAll('\n', '\r\n');

export const STRONG_GERMAN = file(
  'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
  '2026-05-18 17:30:00,"Rücken",1 Std. 15 Min.,"Lat Pulldown (Cable)",1,45.0,10,0,0,"","",',
  '2026-05-18 17:30:00,"Rücken",1 Std. 15 Min.,"Lat Pulldown (Cable)",Ruhezeit,0,0,0,60,,,',
  '2026-05-18 17:30:00,"Rücken",1 Std. 15 Min.,"Lat Pulldown (Cable)",2,45.0,9,0,0,,,',
);

const hevyHeadings = (weight, distance) =>
  `"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","${weight}","reps","${distance}","duration_seconds","rpe"`;

export const HEVY = file(
  hevyHeadings('weight_kg', 'distance_km'),
  '"Nights 🦉","21 Jun 2026, 23:40","22 Jun 2026, 00:30","","Leg Press (Machine)",0,"Seat 3\nFeet high",0,"normal",101.25,12,,,8',
  '"Nights 🦉","21 Jun 2026, 23:40","22 Jun 2026, 00:30","","Leg Press (Machine)",0,"",1,"dropset",60,150,,,',
  '"+Arms","2 Jun 2026, 08:00","2 Jun 2026, 08:30","","Bicep Curl (Barbell)",,"",0,"warmup",10,15,,,',
  '"+Arms","2 Jun 2026, 08:00","2 Jun 2026, 08:30","","Bicep Curl (Barbell)",,"",1,"failure",30,6,,,',
);

export const HEVY_US = file(
  hevyHeadings('weight_lbs', 'distance_miles'),
  '"Back","Jul 9, 2026, 2:15 PM","Jul 9, 2026, 3:00 PM","","Deadlift (Barbell)",,"",0,"normal",275,4,,,',
  '"Back","Jul 9, 2026, 2:15 PM","Jul 9, 2026, 3:00 PM","","Chin Up",,"",0,"normal",,6,,,',
);

export const FITNOTES = file(
  'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time',
  '2026-08-17,Barbell Squat,Legs,70.0,kgs,5,,,',
  '2026-08-17,Barbell Squat,Legs,70.0,kgs,5,,,',
  '2026-08-20,Raise (Leaning, Slow),Shoulders,4.0,kgs,15,,,',
  '2026-08-20,Plank,Abs,,,,,,0:01:25',
);

export const EXPORTS = {
  STRONG,
  STRONG_NUMBERED,
  STRONG_UNIT_COLUMN,
  STRONG_OLD,
  STRONG_GERMAN,
  HEVY,
  HEVY_US,
  FITNOTES,
};

/** A Strong file in which each row is `[date, exercise, weight, reps]`. */
export const strongFile = (rows) =>
  file(
    STRONG_HEADINGS,
    ...rows.map(
      ([date, exercise, weight, reps]) => `"${date}",Day,50m,"${exercise}",1,"${weight}","${reps}",0,0,,,`,
    ),
  );
