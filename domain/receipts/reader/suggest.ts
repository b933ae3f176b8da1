import type { IsoDate } from '../../dates';
import { dateSchema } from '../../records';
import { currenciesMeantBy } from '../currencies';
import { buildRows, type RecognizedLine } from './rows';

export interface ReceiptSuggestion {
  amount: string | null;
  date: IsoDate | null;
  currency: string | null;
  title: string | null;
  /** Runners-up, the likeliest first. They can be there when the field itself is null. */
  otherAmounts: string[];
  otherDates: IsoDate[];
}

/** Suggests a receipt's fields from its recognised text. A field is null where the evidence is too thin. */
export function suggestReceiptFields(
  lines: readonly RecognizedLine[],
  { today }: { locale: string; today: IsoDate },
): ReceiptSuggestion {
  const rows = buildRows(lines);
  const text = rows.join('\n');
  const amountsIn = (part: string): string[] =>
    [...part.matchAll(/\b(\d{1,6})[.,](\d\d)(?![.,]?\d)/g)].map(([, whole, cents]) => `${Number(whole)}.${cents}`);
  const [amount = null] = amountsIn(rows.filter((row) => /\b(total|summe|totale|totaal)\b/i.test(row)).join('\n'));
  const [date = null, ...otherDates] = [...text.matchAll(/\b(\d\d)\.(\d\d)\.(\d{4})\b/g)]
    .map(([, day, month, year]) => `${year}-${month}-${day}`)
    .filter((found) => found <= today && dateSchema.safeParse(found).success);
  return {
    amount,
    date,
    currency: currenciesMeantBy(/\b(?:EUR|CHF|USD|GBP)\b|[€£]/.exec(text)?.[0] ?? '')[0] ?? null,
    title: rows.find((row) => /[a-z]{3}/i.test(row))?.slice(0, 60) ?? null,
    otherAmounts: [...new Set(amountsIn(text))].filter((other) => other !== amount).slice(-3),
    otherDates: otherDates.slice(0, 3),
  };
}
