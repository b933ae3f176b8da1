import type { IsoDate } from '../dates';
import { RuleError } from '../faults';
import { msAt, wallClockAt, type ClockTime } from '../zone';
import { DAY_SECONDS, HOUR_SECONDS, twoDigits } from './format';

/** No duration or time is longer, and the patterns below never see more. */
export const LONGEST_TEXT = 60;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const HOURS = String.raw`(?:h|hrs?|hours?|std?|stunden?)\.?`;
const MINUTES = String.raw`(?:m|mins?|minutes?|minuten)\.?`;
const SECONDS = String.raw`(?:s|secs?|seconds?|sek|sekunden?)\.?`;

const BARE_HOURS = new RegExp(`^${NUMBER}$`);
const WITH_COLONS = new RegExp(String.raw`^(\d*) ?: ?(\d*)(?::(\d+))? ?(?:${HOURS})?$`);
const HOURS_THEN_BARE_MINUTES = new RegExp(String.raw`^(\d+) ?${HOURS} ?(\d+)$`);
const WITH_UNITS = new RegExp(`^(?:${NUMBER} ?${HOURS} ?)?(?:${NUMBER} ?${MINUTES} ?)?(?:${NUMBER} ?${SECONDS})?$`);
const CLOCK_TIME = /^(\d{1,2})(?: ?[:.,h]? ?(\d{2})(?::[0-5]\d)?|[:.,])? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h)?$/;

/** Evens out what keyboards and pasting add: wide digits, odd spaces, invisible marks and capitals. */
const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const toNumber = (digits = ''): number => Number(digits.replace(',', '.'));

function typedSeconds(text: string): number {
  const counted = WITH_COLONS.exec(text) ?? HOURS_THEN_BARE_MINUTES.exec(text);
  const match = counted ?? BARE_HOURS.exec(text) ?? WITH_UNITS.exec(text);
  if (!match || !/\d/.test(text)) throw new RuleError('duration_unreadable', 'seconds');
  const [hours, minutes, seconds] = [toNumber(match[1]), toNumber(match[2]), toNumber(match[3])];
  if (counted && ((hours > 0 && minutes > 59) || seconds > 59))
    throw new RuleError('duration_minutes_too_high', 'seconds');
  return Math.round(hours * HOUR_SECONDS + minutes * 60 + seconds);
}

/** The seconds of any amount of time as people type it, such as a week's hours or a negative balance. */
export function readSeconds(typed: string): number {
  const text = tidy(typed);
  if (text === '') throw new RuleError('duration_required', 'seconds');
  if (text.length > LONGEST_TEXT) throw new RuleError('duration_unreadable', 'seconds');
  const seconds = typedSeconds(text.replace(/^[-−–+] ?/, ''));
  return /^[-−–]/.test(text) ? 0 - seconds : seconds;
}

/** An entry's seconds; a bare number is hours. Throws the cause where they cannot be saved. */
export function readDuration(typed: string): number {
  const seconds = readSeconds(typed);
  if (seconds <= 0) throw new RuleError('duration_not_positive', 'seconds');
  if (seconds <= DAY_SECONDS) return seconds;
  throw new RuleError(BARE_HOURS.test(tidy(typed)) ? 'duration_bare_too_long' : 'duration_too_long', 'seconds');
}

/** What `read` returns, or the rule that it finds broken. */
export function orFault<T>(read: () => T): T | RuleError {
  try {
    return read();
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

/** As `readDuration`, with null for whatever cannot be saved. */
export function parseDuration(text: string): number | null {
  const seconds = orFault(() => readDuration(text));
  return seconds instanceof RuleError ? null : seconds;
}

/** A time of day as people type it. Midnight is `00:00`, however it is written. */
export function readClockTime(typed: string, field: string): ClockTime {
  const text = tidy(typed);
  if (text === '') throw new RuleError('time_required', field);
  const [, typedHours, typedMinutes, half] = (text.length <= LONGEST_TEXT && CLOCK_TIME.exec(text)) || [];
  const [hours, minutes] = [toNumber(typedHours), toNumber(typedMinutes)];
  const isOnClock = half ? hours >= 1 && hours <= 12 : hours * 60 + minutes <= 24 * 60;
  if (!typedHours || !isOnClock || minutes > 59) throw new RuleError('time_unreadable', field);
  return `${twoDigits(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours % 24)}:${twoDigits(minutes)}`;
}

/** As `readClockTime`, where midnight ends the day. */
export function readEndTime(typed: string, field: string): ClockTime {
  const time = readClockTime(typed, field);
  return time === '00:00' ? '24:00' : time;
}

/** The moment of a typed time. Throws for one that a clock change leaves out, rather than move it by an hour. */
export function typedMoment(date: IsoDate, time: ClockTime, zone: string, field: string, fold = false): number {
  const ms = msAt(date, time, zone, fold);
  const isDayEdge = time === '00:00' || time === '24:00';
  if (!isDayEdge && wallClockAt({ now: ms, zone }).time !== time) throw new RuleError('time_skipped', field);
  return ms;
}
