import type { IsoDate } from '../../dates';
import { currencyDigits } from '../currencies';
import { fromMinorUnits } from '../money';
import { printsDecimals } from './amounts';
import { findCurrency } from './currency';
import { rankDates } from './dates';
import { readEntries } from './entries';
import { findCountry } from './origin';
import { rowLayouts, type RecognizedLine, type Row } from './rows';
import { findTitle } from './title';
import { rankAmounts, type RankedAmounts } from './totals';

export interface ReceiptSuggestion {
  amount: string | null;
  date: IsoDate | null;
  currency: string | null;
  title: string | null;
  /** Runners-up, the likeliest first. They can be there when the field itself is null. */
  otherAmounts: string[];
  otherDates: IsoDate[];
}

const MAX_OTHERS = 3;
/** The points of a total that a sum confirms. A layout that yields them is the right one. */
const CONFIRMED = 9;
/** How much better a less likely slope must read the bill before it is believed. */
const LAYOUT_MARGIN = 3;

interface Bill extends RankedAmounts {
  rows: Row[];
  text: string;
  country: string | undefined;
  currency: string | null;
  digits: number;
}

/** On curled paper the frames alone can pair labels with the wrong values, so the sums choose among the layouts. */
function readBill(lines: readonly RecognizedLine[], locale: string): Bill {
  const layouts = rowLayouts(lines);
  const rows: Row[] = layouts.next().value;
  const text = rows.map((row) => row.text).join('\n');
  const country = findCountry(text, locale);
  const hasDecimals = rows.some((row) => printsDecimals(row.text));
  const currency = findCurrency(text, country, locale, hasDecimals);
  const style = { digits: currency ? currencyDigits(currency) : 2, hasDecimals };
  const rank = (layout: Row[]): RankedAmounts => rankAmounts(readEntries(layout, style), currency);

  let best = rank(rows);
  const needed = best.confidence + LAYOUT_MARGIN;
  for (const layout of best.confidence < CONFIRMED ? layouts : []) {
    const other = rank(layout);
    if (other.confidence >= Math.max(needed, CONFIRMED) && other.confidence > best.confidence) best = other;
  }
  return { ...best, rows, text, country, currency, digits: style.digits };
}

/** Suggests a receipt's fields from its recognised text. A field is null where the evidence is too thin. */
export function suggestReceiptFields(
  lines: readonly RecognizedLine[],
  { locale, today }: { locale: string; today: IsoDate },
): ReceiptSuggestion {
  const { rows, text, country, currency, digits, values, confidence } = readBill(lines, locale);
  const amounts = values.slice(0, MAX_OTHERS + 1).map((value) => fromMinorUnits(value, digits));
  const { dates, isFirstSure } = rankDates(rows, { today, locale, country, currency });
  return {
    amount: confidence > 0 ? (amounts.shift() ?? null) : null,
    date: isFirstSure ? (dates.shift() ?? null) : null,
    currency,
    title: findTitle(rows, text),
    otherAmounts: amounts.slice(0, MAX_OTHERS),
    otherDates: dates.slice(0, MAX_OTHERS),
  };
}
