import { yearOf } from '../dates';
import type { EntryDraft } from '../records';
import { sumSeconds } from '../time/entries';
import { isRunning, runSeconds } from '../time/timer';
import { wallClockAt, type ClockTime, type Moment } from '../zone';
import { figuresOf, toWholeMinute, type Figures } from './figures';
import { dayTarget } from './target';
import { yearFigures, type Ledger } from './year';

export interface TodayOutlook {
  today: Figures;
  /** A timer is running that counts to today. One that began on an earlier day belongs to that day. */
  isUnderWay: boolean;
  /** What remains of today's target, in whole minutes. A timer that counts to today is taken off. */
  left: number;
  /** When that is done by working on without a break, or null where nothing is left or the day ends first. */
  doneAt: ClockTime | null;
}

const todayFigures = ({ today, plan, currentEntries }: Ledger): Figures =>
  figuresOf(dayTarget(today, plan).seconds, sumSeconds(currentEntries.filter(({ date }) => date === today)));

/** The year's difference before today's target and entries. */
export function differenceThroughYesterday(ledger: Ledger): number {
  const [year, today] = [yearFigures(yearOf(ledger.today), ledger), todayFigures(ledger)];
  return figuresOf(year.target - today.target, year.actual - today.actual).difference;
}

/** `timers` must include the running entry, if there is one. */
export function todayOutlook(ledger: Ledger, timers: readonly EntryDraft[], moment: Moment): TodayOutlook {
  const today = todayFigures(ledger);
  const timer = timers.filter(({ date }) => date === ledger.today).find(isRunning);
  const runToday = timer ? runSeconds(timer, moment.now) : 0;
  const left = Math.max(0, -today.difference - toWholeMinute(runToday));
  const end = wallClockAt({ ...moment, now: moment.now + (today.target - today.actual - runToday) * 1000 });
  return {
    today,
    isUnderWay: timer !== undefined,
    left,
    doneAt: left > 0 && end.date === ledger.today ? end.time : null,
  };
}
