import { DAY_MS, toInstant, type IsoDate } from './dates';

/** `HH:mm`. An end may be `24:00`. */
export type ClockTime = string;

/** The time and zone at which an action happens. Rules never read either themselves. */
export interface Moment {
  now: number;
  zone: string;
}

export interface WallClock {
  date: IsoDate;
  time: ClockTime;
  /** True in the second pass through an hour that a clock change repeats. */
  fold: boolean;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatters.set(key, formatter);
  return formatter;
}

export function isTimeZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

// Hermes caches the engine's own offset across a change of zone, so the zone is always named.
function offsetAt(ms: number, zone: string): number {
  const parts = formatterFor(zone).formatToParts(ms);
  const part = (type: string): number => Number(parts.find((each) => each.type === type)?.value);
  const wall = Date.UTC(
    part('year'),
    part('month') - 1,
    part('day'),
    part('hour') % 24,
    part('minute'),
    part('second'),
  );
  return wall - Math.floor(ms / 1000) * 1000;
}

export const minutesOf = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const dateAt = ({ now, zone }: Moment): IsoDate => toInstant(now + offsetAt(now, zone)).slice(0, 10);

export function wallClockAt({ now, zone }: Moment): WallClock {
  const wall = toInstant(now + offsetAt(now, zone));
  const date = wall.slice(0, 10);
  const time = wall.slice(11, 16);
  return { date, time, fold: now - msAt(date, time, zone) >= 60_000 };
}

/** A repeated time is its first pass unless `fold` is set; a skipped time counts from before the jump. */
export function msAt(date: IsoDate, time: ClockTime, zone: string, fold = false): number {
  const wall = Date.parse(date) + minutesOf(time) * 60_000;
  const byOldOffset = wall - offsetAt(wall - DAY_MS, zone);
  const byNewOffset = wall - offsetAt(wall + DAY_MS, zone);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const [first = byOldOffset, second = first] = [byOldOffset, byNewOffset].filter(
    (ms) => ms + offsetAt(ms, zone) === wall,
  );
  return fold ? second : first;
}
