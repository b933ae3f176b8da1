import type { RecognizedLine, ReceiptSuggestion } from '../receipts';

/** One pass of text recognition over a photo, and what it suggests. */
export interface Reading {
  lines: readonly RecognizedLine[];
  suggestion: ReceiptSuggestion;
}

const MOST_OTHERS = 3;

const timesPrinted = (amount: string, { lines }: Reading): number => {
  const printed = new RegExp(`(?:^|\\D)${amount.replace('.', '[.,]')}(?!\\d)`);
  return lines.filter(({ text }) => printed.test(text)).length;
};

/** The values that were suggested, the best supported first and the earlier pass on a tie. */
function ranked(values: (string | null)[], tieBreak: (value: string) => number = () => 0): string[] {
  const votes = (value: string): number => values.filter((other) => other === value).length;
  return [...new Set(values)]
    .filter((value) => value !== null)
    .sort((a, b) => votes(b) - votes(a) || tieBreak(b) - tieBreak(a));
}

/** What the passes agree on. A value that lost the vote stays on offer. */
export function combineReadings(readings: readonly Reading[]): ReceiptSuggestion {
  const all = readings.map(({ suggestion }) => suggestion);
  const of = (field: 'amount' | 'date' | 'currency' | 'title'): (string | null)[] => all.map((each) => each[field]);
  const amounts = ranked(of('amount'), (value) => readings.reduce((sum, each) => sum + timesPrinted(value, each), 0));
  const dates = ranked(of('date'));
  const others = ([best, ...outvoted]: string[], more: string[]): string[] =>
    [...new Set([...outvoted, ...ranked(more)])].filter((value) => value !== best).slice(0, MOST_OTHERS);
  return {
    amount: amounts[0] ?? null,
    date: dates[0] ?? null,
    currency: ranked(of('currency'))[0] ?? null,
    title: ranked(of('title'))[0] ?? null,
    otherAmounts: others(
      amounts,
      all.flatMap(({ otherAmounts }) => otherAmounts),
    ),
    otherDates: others(
      dates,
      all.flatMap(({ otherDates }) => otherDates),
    ),
  };
}

/** Whether another pass is not worth the wait: two agree on the total. */
export function isConvincing(readings: readonly Reading[]): boolean {
  const amounts = readings.flatMap(({ suggestion }) => suggestion.amount ?? []);
  return new Set(amounts).size < amounts.length;
}
