import { addDays } from '../dates';
import type { EntryDraft, Presence, PresenceDraft } from '../records';
import { dateAt, msAt, type Moment } from '../zone';
import { countedRun } from './editing';
import { sumSeconds } from './entries';
import { isOpen, LONGEST_SHIFT_SECONDS, presenceEnd, presenceStart, zoneOf } from './presence';
import { runOf } from './review';
import { presentSeconds } from './workingTime';

export interface LikelyEnd {
  reason: 'clockOut' | 'lastEntry' | 'target';
  at: number;
}

/** What else is known of the day on which a run began, and of the day after. */
export interface Surroundings {
  entries: readonly EntryDraft[];
  presences: readonly PresenceDraft[];
  targetSeconds: number;
}

const isPlausible = (start: number, at: number, latest: number): boolean =>
  at - start >= 60_000 && at <= Math.min(latest, start + LONGEST_SHIFT_SECONDS * 1000);

/** The plausible ones, each minute once, in the order given. */
const plausible = (ends: LikelyEnd[], start: number, latest: number): LikelyEnd[] =>
  ends
    .filter(({ at }) => isPlausible(start, at, latest))
    .filter(
      ({ at }, index, all) =>
        all.findIndex((other) => Math.floor(other.at / 60_000) === Math.floor(at / 60_000)) === index,
    );

const entryEnds = (entries: readonly EntryDraft[], zone: string): number[] =>
  entries
    .filter(({ startedAt, needsReview }) => startedAt === null && !needsReview)
    .flatMap((entry) => (entry.endTime ? msAt(entry.date, entry.endTime, zone) : (countedRun(entry, 0)?.to ?? [])));

/** How far a running timer's start can move back into unused time: to the last entry's end, or the clock-in. */
export function freeSince(
  entry: EntryDraft,
  { entries, presences }: Omit<Surroundings, 'targetSeconds'>,
  { zone }: Moment,
): { reason: 'lastEntry' | 'clockIn'; at: number } | null {
  const start = Date.parse(entry.startedAt ?? '');
  const ownLastStop = entry.seconds > 0 && entry.lastRun ? [Date.parse(entry.lastRun.to)] : [];
  const [latest] = [
    ...[...entryEnds(entries, zone), ...ownLastStop].map((at) => ({ reason: 'lastEntry' as const, at })),
    ...presences
      .filter(isOpen)
      .map((open) => ({ reason: 'clockIn' as const, at: presenceStart(open, zoneOf(open, zone)) })),
  ]
    .filter(({ at }) => at <= start && dateAt({ now: at, zone }) === entry.date)
    .sort((a, b) => b.at - a.at);
  return latest ?? null;
}

/** Each clock-out since the timer began, the last first, then the moment at which the day's target was met. */
export function likelyTimerEnds(entry: EntryDraft, around: Surroundings, moment: Moment): LikelyEnd[] {
  const run = runOf(entry);
  if (!run) return [];
  const goesOnNextDay = ({ date, to }: PresenceDraft): boolean =>
    to === '24:00' && around.presences.some((other) => other.date === addDays(date, 1) && other.from === '00:00');
  const clockOuts = around.presences
    .filter((presence) => !presence.needsReview && !goesOnNextDay(presence))
    .flatMap((presence) => presenceEnd(presence, zoneOf(presence, moment.zone)) ?? [])
    .sort((a, b) => b - a)
    .map((at): LikelyEnd => ({ reason: 'clockOut', at }));
  const booked =
    run.secondsBefore + sumSeconds(around.entries.filter(({ id, date }) => date === entry.date && id !== entry.id));
  const target: LikelyEnd = { reason: 'target', at: run.from + (around.targetSeconds - booked) * 1000 };
  return plausible([...clockOuts, target], run.from, run.to ?? moment.now);
}

/** The end of the shift's last entry, then the moment at which the day's target was met. */
export function likelyPresenceEnds(presence: PresenceDraft, around: Surroundings, moment: Moment): LikelyEnd[] {
  const zone = zoneOf(presence, moment.zone);
  const start = presenceStart(presence, zone);
  const ended = entryEnds(around.entries, zone).filter((at) => isPlausible(start, at, moment.now));
  const others = around.presences.filter(({ id, date }) => date === presence.date && id !== presence.id);
  const ends: LikelyEnd[] = [
    { reason: 'lastEntry', at: Math.max(...ended) },
    { reason: 'target', at: start + (around.targetSeconds - presentSeconds(others, zone)) * 1000 },
  ];
  return plausible(ends, start, moment.now);
}

/** A clock-out that was held to its first day leaves its moment only in the record's stamp. */
export function heldClockOut(presence: Presence, { now, zone }: Moment): number | null {
  if (presence.reviewReason !== 'end_unknown' || presence.to !== '24:00') return null;
  const at = Math.min(Date.parse(presence.updatedAt), now);
  return at - msAt(presence.date, presence.to, zoneOf(presence, zone)) >= 60_000 ? at : null;
}
