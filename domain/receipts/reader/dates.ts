import { daysBetween, toInstant, yearOf, type IsoDate } from '../../dates';
import { regionOf } from '../currencies';
import { findPrintedDates, type PrintedDate } from './dateForms';
import type { Row } from './rows';
import { findDateLabels } from './vocabulary';

export interface DateContext {
  today: IsoDate;
  locale: string;
  country: string | undefined;
  currency: string | null;
}

export interface RankedDates {
  dates: IsoDate[];
  isFirstSure: boolean;
}

/** How to read `04/03/27`. A guess comes from the phone, and gives way to a date of the last days. */
interface Order {
  isMonthFirst: boolean;
  isGuess: boolean;
}

const LABEL_POINTS = { issued: 2, ended: 1, began: -1, unrelated: -5 };
const POINTS = { wellFormed: 3, besideTime: 2, repeated: 1.5, recent: 1, fullYear: 0.5, besidePrice: -1 };
const ENOUGH = 2;
const LABEL_LENGTH = 32;
const CLOCK_TIME = /\d[:h]\d\d/;
const JUST_NOW_DAYS = 3;
const RECENT_DAYS = 60;
const FIRST_YEAR = 1980;
const MAX_DATES = 40;

function findOrder(printed: PrintedDate[], rows: readonly Row[], { country, currency, locale }: DateContext): Order {
  // One date such as 25/03 settles the order of the others.
  const open = printed.filter(
    ({ order, isDoubtful, day, month }) => order === 'open' && !isDoubtful && Math.max(day, month) <= 31,
  );
  const showsDayFirst = open.some(({ day, month }) => day > 12 && month <= 12);
  const showsMonthFirst = open.some(({ day, month }) => month > 12 && day <= 12);
  if (showsDayFirst !== showsMonthFirst) return { isMonthFirst: showsMonthFirst, isGuess: false };
  // Canadian tills print both orders.
  if (country) return { isMonthFirst: country === 'US' || country === 'CA', isGuess: country === 'CA' };
  if (currency) return { isMonthFirst: ['USD', 'CAD', 'PHP'].includes(currency), isGuess: currency === 'CAD' };
  const region = regionOf(locale) ?? '';
  const hasForeignTax = region === 'US' && rows.some(({ text }) => /\bVAT\b|GST.*\d[.,]\d\d/i.test(text));
  return { isMonthFirst: ['US', 'CA', 'PH'].includes(region) && !hasForeignTax, isGuess: true };
}

/** The day, if it exists and has come. A till abroad can be one day ahead of the phone. */
function toDate(year: string, month: number, day: number, today: IsoDate): IsoDate | undefined {
  const inCentury = 2000 + Number(year);
  const full = year.length > 2 ? Number(year) : inCentury > yearOf(today) + 1 ? inCentury - 100 : inCentury;
  const date = toInstant(Date.UTC(full, month - 1, day)).slice(0, 10);
  const exists = Number(date.slice(5, 7)) === month && Number(date.slice(8)) === day;
  return exists && full >= FIRST_YEAR && daysBetween(today, date) <= 1 ? date : undefined;
}

/** The days that a printed date can mean, the likelier first. */
function meaningsOf(
  { year, month, day, order }: PrintedDate,
  { isMonthFirst, isGuess }: Order,
  today: IsoDate,
): IsoDate[] {
  const dayFirst = toDate(year, month, day, today);
  if (order === 'fixed' || (order === 'dots' && month <= 12)) return dayFirst ? [dayFirst] : [];
  const monthFirst = toDate(year, day, month, today);
  const meanings = (isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst]).filter(
    (date) => date !== undefined,
  );
  const isWithin = (days: number) => (date: IsoDate) => daysBetween(date, today) <= days;
  const justNow = isGuess ? meanings.filter(isWithin(JUST_NOW_DAYS)) : [];
  // Swedish, Canadian and Asian tills also print 27-03-04.
  const yearFirst = year.length === 2 ? toDate(String(day), month, Number(year), today) : undefined;
  const isYearFirst = yearFirst && isWithin(RECENT_DAYS)(yearFirst) && !meanings.some(isWithin(365));
  return isYearFirst ? [yearFirst, ...meanings] : [...justNow, ...meanings];
}

/** A label stands before its date, or alone in the row above. */
function labelPoints(label: string, above: string): number {
  const isLabelled = /[a-z]{2}/.test(label);
  const { tags, unknownLetters } = findDateLabels(isLabelled ? label.slice(-LABEL_LENGTH) : above);
  if (tags.length === 0 || (!isLabelled && (unknownLetters > 12 || /\d/.test(above)))) return 0;
  return Math.min(...tags.map((tag) => LABEL_POINTS[tag]));
}

/** Ranks the receipt's dates as the day of payment. Days to come are left out. */
export function rankDates(rows: readonly Row[], context: DateContext): RankedDates {
  const textOf = (row: number): string => rows[row]?.text ?? '';
  const all = rows.flatMap(({ text }, row) => findPrintedDates(text).map((date) => ({ ...date, row })));
  const printed = all.length > MAX_DATES ? [...all.slice(0, MAX_DATES / 2), ...all.slice(-MAX_DATES / 2)] : all;
  const order = findOrder(printed, rows, context);
  const mentions = new Map<IsoDate, number[]>();
  const secondMeanings: IsoDate[] = [];
  for (const date of printed) {
    const [meaning, ...others] = meaningsOf(date, order, context.today);
    if (!meaning) continue;
    secondMeanings.push(...others);
    const hasTime = (offset: number): boolean => CLOCK_TIME.test(textOf(date.row + offset));
    const points =
      labelPoints(date.label, textOf(date.row - 1)) +
      (date.isDoubtful ? 0 : POINTS.wellFormed) +
      POINTS.besideTime * (hasTime(0) ? 1 : hasTime(1) || hasTime(-1) ? 0.5 : 0) +
      (daysBetween(meaning, context.today) <= RECENT_DAYS ? POINTS.recent : 0) +
      (date.year.length === 4 ? POINTS.fullYear : 0) +
      // A hotel bill dates each night's charge.
      (/ \d+[.,]\d\d(?: ?[€A-Z]{0,3})$/.test(textOf(date.row)) ? POINTS.besidePrice : 0);
    mentions.set(meaning, [...(mentions.get(meaning) ?? []), points]);
  }
  const ranked = [...mentions]
    .map(([date, points]) => {
      const isRepeated = points.filter((one) => one >= ENOUGH).length > 1;
      return { date, score: Math.max(...points) + (isRepeated ? POINTS.repeated : 0) };
    })
    .sort((a, b) => b.score - a.score);
  return {
    dates: [...new Set([...ranked.map(({ date }) => date), ...secondMeanings])],
    isFirstSure: (ranked[0]?.score ?? 0) >= ENOUGH,
  };
}
