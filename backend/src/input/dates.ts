import { isValid, parse } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { dateSchema, fromNoon, type IsoDate } from '../../../domain';
import { InputError } from './InputError';

type DateOrder = 'day-first' | 'month-first';

const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m|Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const WITH_MONTH_NAME = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];

function dateOf(text: string, pattern: string, locale = enUS): IsoDate | undefined {
  // Two-digit years fall within 50 years of this reference.
  const date = parse(text, pattern, new Date(2020, 0), { locale });
  return isValid(date) ? dateSchema.safeParse(fromNoon(date)).data : undefined;
}

/** What the text means in each order of day and month. Only slashes and dashes leave that open. */
function meanings(typed: string): Record<DateOrder, IsoDate | undefined> {
  const text = typed.trim().replace(TIME_OF_DAY, '');
  const either = (date?: IsoDate) => ({ 'day-first': date, 'month-first': date });
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return either(dateOf(yearFirst.slice(1).filter(Boolean).join(' '), 'yyyy M d'));

  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    const read = (order: string) => dateOf(`${first} ${second} ${year}`, `${order} ${'y'.repeat(year.length)}`);
    return separator === '.' ? either(read('d M')) : { 'day-first': read('d M'), 'month-first': read('M d') };
  }
  const words = text.replace(/(?<=\d)(st|nd|rd|th)\b/, '').replace(/[\s.,/-]+/g, ' ');
  if (!/\p{L}{3}/u.test(words)) return either();
  const named = [enUS, de].flatMap((locale) => WITH_MONTH_NAME.map((pattern) => dateOf(words, pattern, locale)));
  return either(named.find(Boolean));
}

/** The order that a column of dates proves, as 13/02/2027 does. */
export function provenOrder(texts: readonly string[]): DateOrder | undefined {
  const read = texts.map(meanings);
  const dayFirst = read.some((each) => each['day-first'] && !each['month-first']);
  const monthFirst = read.some((each) => each['month-first'] && !each['day-first']);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'day-first' : 'month-first';
}

export function readDate(text: string, order?: DateOrder): IsoDate {
  if (!text.trim()) throw new InputError('Enter a date.');
  const meant = meanings(text);
  const [date, other] = new Set((order ? [meant[order]] : Object.values(meant)).filter(Boolean));
  if (!date) throw new InputError(`"${text}" is not a date. Write it like 2027-03-31 or 31.03.2027.`);
  if (other) throw new InputError(`"${text}" can be read in two ways. Write ${date} or ${other}.`);
  return date;
}
