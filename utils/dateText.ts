// The app's words are English, so its dates are too, in the one order that reads the same everywhere.
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

/** "5 Jan". All of these read the instant in the device's zone. */
export function shortDateText(instant: number): string {
  return `${new Date(instant).getDate()} ${monthName(instant).slice(0, 3)}`;
}

/** "5 Jan 2026". */
export function dateText(instant: number): string {
  return `${shortDateText(instant)} ${new Date(instant).getFullYear()}`;
}

/** "Mon". */
export function weekdayText(instant: number): string {
  return WEEKDAYS[new Date(instant).getDay()]!;
}

/** "Mon 5 Jan". */
export function dayText(instant: number): string {
  return `${weekdayText(instant)} ${shortDateText(instant)}`;
}

/** "Mon 5 Jan 2026". */
export function fullDayText(instant: number): string {
  return `${dayText(instant)} ${new Date(instant).getFullYear()}`;
}

/** "January". */
export function monthName(instant: number): string {
  return MONTHS[new Date(instant).getMonth()]!;
}

/** "January 2026". */
export function monthText(instant: number): string {
  return `${monthName(instant)} ${new Date(instant).getFullYear()}`;
}

/** "03:05". */
export function timeText(instant: number): string {
  return new Date(instant).toTimeString().slice(0, 5);
}
