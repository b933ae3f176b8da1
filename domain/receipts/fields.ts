import { yearOf, yearsAfter, type IsoDate } from '../dates';
import { RuleError } from '../faults';
import { parseOrRefuse } from '../faults/parse';
import { dateSchema, titleSchema, type Receipt } from '../records';
import { parseCurrency, regionOf } from './currencies';
import { parseAmount } from './money';
import { suggestReceiptFields } from './reader/suggest';

export type ReceiptFields = Pick<Receipt, 'title' | 'date' | 'amount' | 'currency'>;
export type TypedReceipt = Record<keyof ReceiptFields, string>;

/** Who reads a receipt, and when. */
export interface Reader {
  locale: string;
  today: IsoDate;
}

const YEAR_FIRST = /^(?=\d{8}$|\d{4}\D)(\d{4})([-./ ]?)(\d{1,2})\2(\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2}) ?([-./, ]) ?(\d{1,2})(?: ?[-./, ] ?(\d\d|\d{4})?)?$/;
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const toDate = (year: number, month: string, day: string): IsoDate | undefined =>
  dateSchema.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;

/** Read as on paper, where a date always has its year. */
function readWithMonthName(typed: string, reader: Reader): IsoDate | null | undefined {
  const asPrinted = (text: string): IsoDate | null => suggestReceiptFields([{ text }], reader).date;
  if (!/^\D*\d\d?\D*$/.test(typed)) return asPrinted(typed);
  const inYears = [0, 1].map((back) => asPrinted(`${typed} ${yearOf(reader.today) - back}`));
  return inYears.find((date) => date && date <= reader.today);
}

function readDate(typed: string, { locale, today }: Reader): IsoDate | null | undefined {
  const [, isoYear, , isoMonth = '', isoDay = ''] = YEAR_FIRST.exec(typed) ?? [];
  if (isoYear) return toDate(Number(isoYear), isoMonth, isoDay);
  const [, first, separator, second = '', year] = YEAR_LAST.exec(typed) ?? [];
  if (!first) return /[a-z]/i.test(typed) ? readWithMonthName(typed, { locale, today }) : null;

  const isMonthFirst = separator !== '.' && MONTH_FIRST_REGIONS.includes(regionOf(locale) ?? '');
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  const inYear = (wanted: number): IsoDate | undefined =>
    toDate(wanted, month, day) ?? (isMonthFirst ? toDate(wanted, day, month) : undefined);
  if (year) return inYear(Number(year) + (year.length === 2 ? 2000 : 0));
  return [inYear(yearOf(today)), inYear(yearOf(today) - 1)].find((date) => date && date <= today);
}

/** Reads a receipt's date as people type it. Without a year it is the latest such day. */
function parseReceiptDate(text: string, reader: Reader): IsoDate {
  const date = readDate(text.normalize('NFKC').trim(), reader);
  if (!date) throw new RuleError('date_unreadable', 'date', { example: reader.today });
  if (date > yearsAfter(reader.today, 1)) throw new RuleError('date_too_far', 'date');
  return date;
}

/** Reads the form. Each field that cannot be read has its refusal, and is left empty. */
export function readReceiptForm(
  typed: TypedReceipt,
  reader: Reader,
): { fields: ReceiptFields; refusals: Partial<Record<keyof ReceiptFields, RuleError>> } {
  const refusals: Partial<Record<keyof ReceiptFields, RuleError>> = {};
  const read = (field: keyof ReceiptFields, parse: (text: string) => string): string | null => {
    try {
      return typed[field].trim() || field === 'currency' ? parse(typed[field]) : null;
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      refusals[field] = error;
      return null;
    }
  };
  const currency = read('currency', parseCurrency);
  const fields = {
    title: read('title', (text) => parseOrRefuse(titleSchema, text)) ?? '',
    date: read('date', (text) => parseReceiptDate(text, reader)),
    amount: currency && read('amount', (text) => parseAmount(text, { locale: reader.locale, currency })),
    currency: currency ?? '',
  };
  return { fields, refusals };
}
