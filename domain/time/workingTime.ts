import { addDays, type IsoDate } from '../dates';
import type { EntryDraft, PresenceDraft } from '../records';
import { msAt, type Moment } from '../zone';
import { countedRun } from './editing';
import { endPresence, isOpen, presenceEnd, presenceStart, zoneOf } from './presence';
import { elapsedSeconds } from './timer';

export interface Shift<T> {
  presence: T;
  seconds: number;
  /** The part of `seconds` that an earlier presence covers already. */
  overlap: number;
  /** The pause since all earlier presences ended. */
  breakBefore: number;
}

/** One day's closed presences in order. One that names no zone takes that of the others, else `zone`. */
export function shiftsOf<T extends PresenceDraft>(presences: readonly T[], zone = 'UTC'): Shift<T>[] {
  const kept = presences.filter(({ deleted }) => !deleted);
  const sharedZone = kept.find(({ timeZone }) => timeZone !== null)?.timeZone ?? zone;
  const spans = kept
    .flatMap((presence) => {
      const own = zoneOf(presence, sharedZone);
      const [start, end] = [presenceStart(presence, own), presenceEnd(presence, own)];
      return end === null ? [] : [{ presence, start: start / 1000, end: Math.max(start, end) / 1000 }];
    })
    .sort((a, b) => a.start - b.start || a.end - b.end);
  let coveredUntil = spans[0]?.start ?? 0;
  return spans.map(({ presence, start, end }) => {
    const overlap = Math.max(0, Math.min(end, coveredUntil) - start);
    const breakBefore = Math.max(0, start - coveredUntil);
    coveredUntil = Math.max(coveredUntil, end);
    return { presence, seconds: end - start, overlap, breakBefore };
  });
}

/** The time that closed presences cover. Overlaps count once. */
export const presentSeconds = (presences: readonly PresenceDraft[], zone?: string): number =>
  shiftsOf(presences, zone).reduce((sum, { seconds, overlap }) => sum + seconds - overlap, 0);

/** The presences of `date` as they would be after clocking out now, so that an open one counts so far. */
export const presencesSoFar = (date: IsoDate, presences: readonly PresenceDraft[], moment: Moment): PresenceDraft[] =>
  presences
    .filter(({ deleted }) => !deleted)
    .flatMap((presence) =>
      isOpen(presence) ? endPresence(presence, moment.now, zoneOf(presence, moment.zone)) : presence,
    )
    .filter((presence) => presence.date === date)
    // A clock-in's first minute leaves nothing when closed, but it is there while open.
    .map((presence) => ({ ...presence, deleted: false }));

/** The entries of `date`, with a running timer's time so far. */
export const daySeconds = (date: IsoDate, entries: readonly EntryDraft[], now: number): number =>
  entries.reduce((sum, entry) => (entry.date === date && !entry.deleted ? sum + elapsedSeconds(entry, now) : sum), 0);

/** What the timers of `date` counted after its midnight. */
function secondsPastMidnight(date: IsoDate, entries: readonly EntryDraft[], { now, zone }: Moment): number {
  const midnight = msAt(date, '24:00', zone);
  return entries.reduce((sum, entry) => {
    const run = entry.date === date && !entry.deleted ? countedRun(entry, now) : null;
    return run && run.from < midnight ? sum + Math.max(0, Math.round((run.to - midnight) / 1000)) : sum;
  }, 0);
}

/**
 * Time present but in no entry, in whole minutes. `entries` must include those of the day before:
 * a timer stays on its start date while a shift is split, and the night must not be offered twice.
 */
export function unbookedSeconds(
  date: IsoDate,
  presences: readonly PresenceDraft[],
  entries: readonly EntryDraft[],
  moment: Moment,
): number {
  const booked =
    daySeconds(date, entries, moment.now) -
    secondsPastMidnight(date, entries, moment) +
    secondsPastMidnight(addDays(date, -1), entries, moment);
  // Rounded as it is shown, so that present, booked and unbooked add up on the screen.
  return Math.max(
    0,
    presentSeconds(presencesSoFar(date, presences, moment), moment.zone) - Math.round(booked / 60) * 60,
  );
}
