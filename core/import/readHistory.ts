import type { Units } from '../model/vocabulary';
import { readNumber, readSeconds } from './amounts';
import { quoted } from './cellText';
import { findDateOrder } from './dateOrder';
import { atNoonIfUntimed, instantOf, readWallTime, type DateOrder, type WallTime } from './dates';
import { gatherRows, type FileLift, type Gathered, type LeftOut, type SessionRows } from './gather';
import { FileRefusal } from './refusal';
import { findTable } from './table';

const DAY_MS = 86_400_000;
/** A longer session was left running, so its length is unknown. */
const MAX_SESSION_SEC = 8 * 3600;
const EARLIEST = Date.UTC(1980, 0);

export interface FileSession {
  readonly name: string;
  /** The start as the file spells it, which no change of time zone moves. See `WallTime`. */
  readonly wallMs: number;
  readonly startedAt: number;
  readonly durationSec?: number;
  readonly lifts: readonly Readonly<FileLift>[];
}

/** What the user can say where the file does not. */
export interface Answers {
  readonly units?: Units;
  readonly dateOrder?: DateOrder;
}

export interface FileHistory extends Pick<Gathered, 'leftOut' | 'unitless'> {
  /** Oldest first. */
  readonly sessions: readonly FileSession[];
  /** A date that reads both ways, when no other settles the order. */
  readonly unclearDate?: string;
}

function dated(rows: SessionRows, order: DateOrder, hasTimes: boolean, now: number): FileSession | string {
  const cell = rows.firstRow;
  const read = (text: string): WallTime | undefined => {
    const time = readWallTime(text, order);
    const offsetMin = cell('offset') === '' ? NaN : readNumber(cell('offset'));
    return time && Math.abs(offsetMin) < 24 * 60 ? { ...time, offsetMin } : time;
  };
  const [written, end] = [read(cell('start')), cell('end') && read(cell('end'))];
  if (!written || written.wallMs < EARLIEST) return `${quoted(cell('start'))} is not a date.`;
  if (instantOf(written) > now + DAY_MS) return `${quoted(cell('start'))} is in the future.`;
  const start = hasTimes ? written : atNoonIfUntimed(written);
  const durationSec = end ? (instantOf(end) - instantOf(start)) / 1000 : readSeconds(cell('duration'));
  return {
    name: rows.name,
    wallMs: start.wallMs,
    startedAt: Math.min(Math.round(instantOf(start)), now),
    ...(durationSec > 0 && durationSec <= MAX_SESSION_SEC && { durationSec }),
    lifts: [...rows.lifts.values()],
  };
}

/**
 * Reads a CSV export of Strong, Hevy, FitNotes or this app, or throws a `FileRefusal`. Where an answer is missing
 * the sessions are provisional, and `isSettled` says so.
 */
export function readHistory(text: string, answers: Answers, now: number): FileHistory {
  const table = findTable(text);
  // Pounds leave out the fewest rows while the unit is unknown.
  const gathered = gatherRows(table, answers.units ?? 'lb');
  const found = findDateOrder(gathered.sessions.map((rows) => rows.firstRow('start')));
  const order = 'order' in found ? found.order : (answers.dateOrder ?? 'day-first');
  const unclearDate = 'order' in found ? undefined : found.unclearDate;
  const sessions: FileSession[] = [];
  const leftOut: LeftOut[] = [...gathered.leftOut];
  for (const rows of gathered.sessions) {
    const session = dated(rows, order, table.columns.sessionName !== undefined, now);
    if (typeof session === 'string') rows.lines.forEach((line) => leftOut.push({ line, reason: session }));
    else sessions.push(session);
  }
  leftOut.sort((a, b) => a.line - b.line);
  // A wrong answer can leave out every row, and the user must be able to change it.
  if (sessions.length === 0 && !unclearDate && !(gathered.unitless && answers.units)) {
    const [first] = leftOut;
    throw new FileRefusal(
      first ? `No set could be read. Line ${first.line}: ${first.reason}` : 'This file holds no sets.',
    );
  }
  sessions.sort((a, b) => a.startedAt - b.startedAt);
  return { sessions, leftOut, unitless: gathered.unitless, unclearDate };
}

export function isSettled({ unitless, unclearDate }: FileHistory, answers: Answers): boolean {
  return (!unitless || !!answers.units) && (!unclearDate || !!answers.dateOrder);
}
