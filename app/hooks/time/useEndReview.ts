import {
  addDays,
  countedRun,
  endPresenceAt,
  endRunAt,
  heldClockOut,
  isOpen,
  likelyPresenceEnds,
  likelyTimerEnds,
  LONGEST_RUN_DAYS,
  presenceEnd,
  presenceStart,
  presentSeconds,
  runOf,
  zoneOf,
  type IsoDate,
  type LikelyEnd,
  type Presence,
  type TimeEntry,
} from '../../../domain';
import { settleEntry, settlePresence } from '../../services/timeActions';
import type { Action } from '../useAction';
import { useDay, useNow } from '../useClock';
import { useDayTargets } from '../useDayTargets';
import { useDayRecords } from './useDayRecords';

export interface DayShare {
  date: IsoDate;
  seconds: number;
}

export interface EndOption {
  reason: LikelyEnd['reason'] | 'now' | 'stopped' | 'recorded' | 'keep';
  at: number | null;
}

/** The same question for a timer and for the clock. */
export interface EndReview {
  start: number | null;
  /** The zone in which its times are shown and typed. */
  zone: string;
  options: EndOption[];
  /** What it holds as it stands. */
  kept: DayShare;
  /** What ending it at `end` would put on each day. Throws where a rule refuses that end. */
  sharesFor: (end: number) => DayShare[];
  /** Without `end`, it stays as it is. */
  settle: (end?: number) => Action;
}

export function useEndReview(record: TimeEntry | Presence): EndReview | undefined {
  const { date } = record;
  const moment = { now: useNow(), zone: useDay().zone };
  const records = useDayRecords(date, addDays(date, LONGEST_RUN_DAYS));
  const [target] = useDayTargets([date]) ?? [];
  if (!records || !target) return undefined;
  const around = { ...records, targetSeconds: target.seconds };

  if ('from' in record) {
    const zone = zoneOf(record, moment.zone);
    const last: EndOption = isOpen(record)
      ? { reason: 'now', at: moment.now }
      : { reason: 'keep', at: presenceEnd(record, zone) };
    const held = heldClockOut(record, moment);
    const recorded: EndOption[] = held === null ? [] : [{ reason: 'recorded', at: held }];
    return {
      start: presenceStart(record, zone),
      zone,
      options: [...likelyPresenceEnds(record, around, moment), ...recorded, last],
      kept: { date, seconds: presentSeconds([record], zone) },
      sharesFor: (end) =>
        endPresenceAt(record, end, moment).map((part) => ({ date: part.date, seconds: presentSeconds([part], zone) })),
      settle: (end) => settlePresence(record, end),
    };
  }

  const run = runOf(record);
  // Another device's clock may put the stop a little ahead of this one's.
  const stop = run?.to ? Math.min(run.to, moment.now) : null;
  // Where the day could not hold the run, keeping it would drop time, so its real stop is offered instead.
  const wasHeld = run !== null && stop !== null && stop > run.from && !countedRun(record, moment.now);
  const last: EndOption = record.startedAt
    ? { reason: 'now', at: moment.now }
    : { reason: wasHeld ? 'stopped' : 'keep', at: stop };
  return {
    start: run?.from ?? null,
    zone: moment.zone,
    options: [...likelyTimerEnds(record, around, moment), last],
    kept: record,
    sharesFor: (end) => endRunAt(record, end, records.entries, moment).filter(({ deleted }) => !deleted),
    settle: (end) => settleEntry(record, end),
  };
}
