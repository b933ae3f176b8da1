import type { Figure } from './amounts';
import type { Entry } from './entries';
import type { Role } from './roles';

/** Points by value, in the currency's smallest unit. */
export type Scores = Map<number, number>;

/** How much a label says for its figure being the amount paid. */
const LABEL_POINTS: Partial<Record<Role, number>> = {
  final: 6,
  total: 5,
  card: 4,
  paid: 3,
  amount: 3,
  subtotal: 1.5,
  cash: 1.5,
  net: 1,
};
const REPEATED_POINTS = 1;
/** What is left of a label's points under each doubt. */
const SHARE = {
  clear: 1,
  mended: 0.6,
  possible: 0.3,
  doubtfulLabel: 0.6,
  otherCurrency: 0.3,
  largestOfRow: 0.5,
  restOfRow: 0.2,
};

/** 1 where nothing speaks against the label meaning this figure. */
export function trustIn(entry: Entry, figure: Figure, currency: string | null): number {
  let trust = SHARE[figure.form];
  if (entry.isDoubtful) trust *= SHARE.doubtfulLabel;
  if (currency && figure.currencies.length > 0 && !figure.currencies.includes(currency)) trust *= SHARE.otherCurrency;
  // The sum row of a tax table holds several figures, and only the largest can be the total.
  const others = entry.figures.filter(({ form, value }) => form === 'clear' && value > 0 && value !== figure.value);
  if (figure.form !== 'clear' || others.length === 0) return trust;
  return trust * (others.some(({ value }) => value > figure.value) ? SHARE.restOfRow : SHARE.largestOfRow);
}

/** Scores each printed value by its labels. Every further mention counts half as much as the one before. */
export function scoreLabels(entries: readonly Entry[], currency: string | null): Scores {
  const mentions = new Map<number, Map<string, number>>();
  entries.forEach((entry, index) => {
    for (const figure of entry.figures) {
      const label = LABEL_POINTS[entry.role];
      const points = label ? label * trustIn(entry, figure, currency) : 0;
      if (figure.value === 0 || (points === 0 && figure.form === 'possible')) continue;
      const ofValue = mentions.get(figure.value) ?? new Map<string, number>();
      // A product with a label in its name, bought twice, is no better a total.
      mentions.set(figure.value, ofValue.set(entry.isDoubtful ? entry.role : String(index), points));
    }
  });
  return new Map(
    [...mentions].map(([value, ofValue]) => {
      const [best = 0, second = 0, third = 0] = [...ofValue.values()].sort((a, b) => b - a);
      return [value, best + second / 2 + third / 4 + (ofValue.size > 1 ? REPEATED_POINTS : 0)];
    }),
  );
}
