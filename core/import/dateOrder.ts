import { quoted } from './cellText';
import { readWallTime, type DateOrder } from './dates';
import { FileRefusal } from './refusal';

export type OrderFound = { readonly order: DateOrder } | { readonly unclearDate: string };

/** One date such as 31/01/2026 settles the order for the whole file. */
export function findDateOrder(dates: Iterable<string>): OrderFound {
  let onlyDayFirst: string | undefined;
  let onlyMonthFirst: string | undefined;
  let unclearDate: string | undefined;
  for (const date of dates) {
    if (!/^\D*\d\d?[/ -]\d/.test(date)) continue;
    const dayFirst = readWallTime(date, 'day-first');
    const monthFirst = readWallTime(date, 'month-first');
    if (dayFirst && !monthFirst) onlyDayFirst ??= date;
    else if (monthFirst && !dayFirst) onlyMonthFirst ??= date;
    else if (dayFirst?.wallMs !== monthFirst?.wallMs) unclearDate ??= date;
  }
  if (onlyDayFirst && onlyMonthFirst) {
    throw new FileRefusal(
      `The dates are written in two orders, as in ${quoted(onlyDayFirst)} and ${quoted(onlyMonthFirst)}. Export the file again.`,
    );
  }
  if (onlyMonthFirst) return { order: 'month-first' };
  return unclearDate && !onlyDayFirst ? { unclearDate } : { order: 'day-first' };
}
