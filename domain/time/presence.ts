import { addDays, daysBetween, type IsoDate } from '../dates';
import { RuleError } from '../faults';
import { SETTLED, type PresenceDraft } from '../records';
import { msAt, wallClockAt, type Moment } from '../zone';
import { checkDateInReach } from './entries';
import { HOUR_SECONDS } from './format';
import { CLOCK_SKEW_SECONDS } from './timer';

/** A clock-out later than this asks for the real end. */
export const LONGEST_SHIFT_SECONDS = 16 * HOUR_SECONDS;

export const isOpen = (presence: PresenceDraft): boolean => presence.to === null && !presence.deleted;

/** A presence from a client that names no zone is plain clock arithmetic. */
export const zoneOf = (presence: PresenceDraft, otherwise = 'UTC'): string => presence.timeZone ?? otherwise;

export const presenceStart = (presence: PresenceDraft, zone = zoneOf(presence)): number =>
  msAt(presence.date, presence.from, zone, presence.fromFold);

export const presenceEnd = (presence: PresenceDraft, zone = zoneOf(presence)): number | null =>
  presence.to === null ? null : msAt(presence.date, presence.to, zone, presence.toFold);

export function checkPresence(presence: PresenceDraft, today: IsoDate): void {
  checkDateInReach(presence.date, today);
  const end = presenceEnd(presence);
  if (end === null) return;
  const start = presenceStart(presence);
  if (end < start || (end === start && !presence.needsReview)) throw new RuleError('end_before_start', 'to');
}

export function clockIn(
  owner: Pick<PresenceDraft, 'id' | 'userId' | 'source'>,
  presences: readonly PresenceDraft[],
  moment: Moment,
): PresenceDraft {
  if (presences.some(isOpen)) throw new RuleError('already_clocked_in');
  const { date, time, fold } = wallClockAt(moment);
  const times = { date, from: time, fromFold: fold, to: null, toFold: false };
  return { ...owner, ...times, timeZone: moment.zone, deleted: false, ...SETTLED };
}

/** Ends a presence at `end`, in one part for each day. Ending it in its first minute leaves nothing. */
export function closePresence(presence: PresenceDraft, end: number, zone = zoneOf(presence)): PresenceDraft[] {
  const last = wallClockAt({ now: end, zone });
  if (end - presenceStart(presence, zone) < 60_000) {
    return [{ ...presence, ...SETTLED, to: presence.from, toFold: presence.fromFold, deleted: true }];
  }
  const days = Array.from({ length: daysBetween(presence.date, last.date) + 1 }, (_, n) => addDays(presence.date, n));
  return days
    .map((date): PresenceDraft => {
      // Two devices that split the same shift must arrive at the same ids.
      const start =
        date === presence.date ? {} : { id: `${presence.id.slice(-89)}-${date}`, date, from: '00:00', fromFold: false };
      const finish = date === last.date ? { to: last.time, toFold: last.fold } : { to: '24:00', toFold: false };
      return { ...presence, ...SETTLED, ...start, ...finish };
    })
    .filter((part) => presenceEnd(part, zone) !== presenceStart(part, zone));
}

/** Never refuses. An implausible shift is held within its first day and marked, so that the app asks. */
export function endPresence(presence: PresenceDraft, end: number, zone = zoneOf(presence)): PresenceDraft[] {
  const seconds = (end - presenceStart(presence, zone)) / 1000;
  if (seconds >= -CLOCK_SKEW_SECONDS && seconds <= LONGEST_SHIFT_SECONDS) return closePresence(presence, end, zone);
  const heldEnd = Math.min(end, msAt(presence.date, '24:00', zone));
  const [held = presence] = closePresence(presence, heldEnd, zone);
  return [{ ...held, deleted: false, needsReview: true, reviewReason: 'end_unknown' }];
}

export function clockOut(presences: readonly PresenceDraft[], moment: Moment): PresenceDraft[] {
  const open = presences.filter(isOpen);
  if (open.length === 0) throw new RuleError('not_clocked_in');
  return open.flatMap((presence) => endPresence(presence, moment.now, zoneOf(presence, moment.zone)));
}
