import {
  monthOf,
  monthPeriod,
  monthsOfYear,
  periodToDate,
  yearOf,
  yearPeriod,
  type IsoDate,
  type IsoMonth,
} from '../dates';
import type { Adjustment, EntryDraft } from '../records';
import { sumSeconds } from '../time/entries';
import { figuresOf, roundingGap, sumFigures, toWholeMinute, type Figures } from './figures';
import { targetSeconds, type TargetPlan } from './target';

/** All that a balance rests on. It holds no history beyond one number a month. */
export interface Ledger {
  today: IsoDate;
  plan: TargetPlan;
  /** The seconds of each month's entries. */
  monthSums: Readonly<Record<IsoMonth, number>>;
  /** The entries of today's month, which counts only to date. */
  currentEntries: readonly Pick<EntryDraft, 'date' | 'seconds' | 'deleted'>[];
}

/** The figures are to date, so a later month has none. */
export interface MonthBalance extends Figures {
  month: IsoMonth;
  phase: 'past' | 'current' | 'later';
  wholeTarget: number;
}

export interface YearBalance extends Figures {
  year: number;
  months: MonthBalance[];
}

/** Lines that add up to `difference`, each in whole minutes. */
export interface RunningTotal {
  years: { year: number; difference: number }[];
  adjustments: (Adjustment & { difference: number })[];
  rounding: number;
  difference: number;
}

function actualToDate(month: IsoMonth, { today, monthSums, currentEntries }: Ledger): number {
  if (month !== monthOf(today)) return month < today ? (monthSums[month] ?? 0) : 0;
  return sumSeconds(currentEntries.filter(({ date }) => date <= today && monthOf(date) === month));
}

export function monthBalance(month: IsoMonth, ledger: Ledger): MonthBalance {
  const whole = monthPeriod(month);
  const wholeTarget = targetSeconds(whole, ledger.plan);
  const toDate = periodToDate(whole, ledger.today);
  if (!toDate) return { month, phase: 'later', wholeTarget, ...figuresOf(0, 0) };
  const phase = month === monthOf(ledger.today) ? 'current' : 'past';
  const target = phase === 'past' ? wholeTarget : targetSeconds(toDate, ledger.plan);
  return { month, phase, wholeTarget, ...figuresOf(target, actualToDate(month, ledger)) };
}

/** A year's three figures to date. */
export function yearFigures(year: number, ledger: Ledger): Figures {
  const toDate = periodToDate(yearPeriod(year), ledger.today);
  const actual = monthsOfYear(year).reduce((sum, month) => sum + actualToDate(month, ledger), 0);
  return figuresOf(toDate ? targetSeconds(toDate, ledger.plan) : 0, actual);
}

export const yearBalance = (year: number, ledger: Ledger): YearBalance => ({
  year,
  ...yearFigures(year, ledger),
  months: monthsOfYear(year).map((month) => monthBalance(month, ledger)),
});

/** The earliest year that has a contract or booked time. */
export function firstBalanceYear({ today, plan, monthSums }: Ledger): number {
  const bookedMonths = Object.keys(monthSums).filter((month) => monthSums[month] !== 0);
  return Math.min(...[today, plan.calendar.start ?? today, ...bookedMonths].map(yearOf));
}

/** Every year from the first contract through `lastYear`, to date, with the office's adjustments. */
export function runningTotal(lastYear: number, adjustments: readonly Adjustment[], ledger: Ledger): RunningTotal {
  const { start } = ledger.plan.calendar;
  const years: (Figures & { year: number })[] = [];
  for (let year = Math.min(start ? yearOf(start) : lastYear, lastYear); year <= lastYear; year++) {
    years.push({ year, ...yearFigures(year, ledger) });
  }
  const counted = adjustments
    .filter(({ date }) => date <= ledger.today && yearOf(date) <= lastYear)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
    .map((each) => ({ ...each, difference: Math.sign(each.seconds) * toWholeMinute(Math.abs(each.seconds)) }));
  const total = sumFigures([...years, ...counted.map(({ seconds }) => figuresOf(0, seconds))]);
  return {
    years: years.map(({ year, difference }) => ({ year, difference })),
    adjustments: counted,
    rounding: roundingGap(total, [...years, ...counted]),
    difference: total.difference,
  };
}
