// By path, since the app's bundler would ship all of date-fns for its index.
import { addYears } from 'date-fns/addYears';
import { getISOWeek } from 'date-fns/getISOWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day, `YYYY-MM-DD`. Text order is date order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** A moment in UTC as `Date.toISOString` writes it. Text order is time order. */
export type Instant = string;

export const DAY_MS = 86_400_000;

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

/** Noon in the engine's zone, for date-fns and pickers: no clock change moves noon to another day. */
export const toNoon = (date: IsoDate): Date =>
  new Date(yearOf(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);

export const fromNoon = (noon: Date): IsoDate => lightFormat(noon, 'yyyy-MM-dd');

export const yearOf = (date: IsoDate | IsoMonth): number => Number(date.slice(0, 4));

export const monthOf = (date: IsoDate | Instant): IsoMonth => date.slice(0, 7);

// Day steps use UTC arithmetic, not date-fns, because they run in loops over years.
export const addDays = (date: IsoDate, days: number): IsoDate =>
  toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: IsoDate, to: IsoDate): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const yearsAfter = (date: IsoDate, years: number): IsoDate => fromNoon(addYears(toNoon(date), years));

/** Monday is 0, Sunday 6. */
export const weekdayOf = (date: IsoDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const mondayOf = (date: IsoDate): IsoDate => fromNoon(startOfISOWeek(toNoon(date)));

export const weekNumberOf = (date: IsoDate): number => getISOWeek(toNoon(date));

/** Every day from `first` through `last`. */
export const eachDay = (first: IsoDate, last: IsoDate): IsoDate[] =>
  Array.from({ length: Math.max(0, daysBetween(first, last) + 1) }, (_, index) => addDays(first, index));

/** The days from `first` through `last`. */
export interface Period {
  first: IsoDate;
  last: IsoDate;
}

export const yearPeriod = (year: number): Period => ({ first: `${year}-01-01`, last: `${year}-12-31` });

export const monthPeriod = (month: IsoMonth): Period => ({
  first: `${month}-01`,
  last: toInstant(Date.UTC(yearOf(month), Number(month.slice(5, 7)), 0)).slice(0, 10),
});

export const monthsOfYear = (year: number): IsoMonth[] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);

/** The days that both periods hold, or null where there are none. */
export function overlapOf(a: Period, b: Period): Period | null {
  const first = a.first > b.first ? a.first : b.first;
  const last = a.last < b.last ? a.last : b.last;
  return first <= last ? { first, last } : null;
}

/** The part of a period up to and including `today`, or null where all of it is still to come. */
export const periodToDate = (period: Period, today: IsoDate): Period | null =>
  overlapOf(period, { first: period.first, last: today });
