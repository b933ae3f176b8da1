import type { Entry } from './entries';
import { scoreLabels, trustIn, type Scores } from './labelScores';
import { isSum, isTax, isTotal } from './roles';
import { findSteps, grossValues, itemSums, paidLessChange, settledTotals, taxedSubtotals, type Step } from './sums';

/** What each calculation adds to the points of a value's labels. */
const POINTS = { payments: 4, step: 3, items: 2, taxTable: 2, onlyPrice: 2, unprinted: 2, largest: 1 };
/** A total's label is enough by itself. A subtotal's or a cash payment's needs more. */
const ENOUGH = 3;
/** Pairs of digits that worn print makes alike. */
const LOOKALIKES = ['06', '08', '09', '17', '38', '39', '56', '58', '68', '89'];

export interface RankedAmounts {
  /** In the currency's smallest unit, the likeliest first. A refund is negative. */
  values: number[];
  /** The points of the first, or 0 where it is too weak or too close to the second to be suggested. */
  confidence: number;
}

function support(scores: Scores, values: readonly number[], points: number): void {
  for (const value of new Set(values)) if (scores.has(value)) scores.set(value, (scores.get(value) ?? 0) + points);
}

function supportByPlace(scores: Scores, entries: readonly Entry[]): void {
  const prices = entries.filter(({ form, value, role }) => form === 'clear' && value > 0 && !isTax(role));
  const billed = prices.filter(({ role }) => isSum(role) || role === 'item' || role === 'card');
  support(scores, [Math.max(...billed.map(({ value }) => value))], POINTS.largest);
  // A ticket often prints its price and nothing else.
  const signed = billed.filter(({ currencies }) => currencies.length > 0).map(({ value }) => value);
  if (new Set(prices.map(({ value }) => value)).size === 1) support(scores, signed, POINTS.onlyPrice);
}

function isMisreadOf(printed: number, value: number): boolean {
  const [a, b] = [String(printed), String(value)];
  // A first digit can be taken for a currency sign, and the other way round.
  if (a.length !== b.length) return a === b.slice(1) || a.slice(1) === b;
  const differing = [...a].flatMap((digit, at) => (digit === b[at] ? [] : [[digit, b[at]].sort().join('')]));
  return LOOKALIKES.includes(differing.join());
}

/** A total that is printed once and fits no sum, one misread digit away from a value that does, is that value. */
function mendTotals(scores: Scores, entries: readonly Entry[], confirmed: readonly number[], steps: Step[]): void {
  const isBase = (value: number): boolean => steps.some(({ from }) => from === value);
  const candidates = [...new Set(confirmed)].filter((value) => scores.has(value) && !isBase(value)).slice(0, 10);
  for (const { role, value } of entries) {
    if (!isTotal(role) || confirmed.includes(value) || isBase(value)) continue;
    const meant = candidates.find((other) => isMisreadOf(value, other));
    if (meant === undefined || entries.filter((entry) => entry.value === value).length > 1) continue;
    support(scores, [meant], scores.get(value) ?? 0);
    scores.set(value, 0);
  }
}

/** Without a discount or voucher, nothing far below a subtotal or total was the amount paid. */
function doubtSmallValues(scores: Scores, entries: readonly Entry[], currency: string | null): void {
  const lowersBill = ({ role, value, isNegative }: Entry): boolean =>
    value > 0 && (role === 'discount' || role === 'voucher' || (isNegative && role === 'item'));
  if (entries.some(lowersBill)) return;
  const sums = entries.filter(
    (entry) => (isTotal(entry.role) || entry.role === 'subtotal') && trustIn(entry, entry, currency) === 1,
  );
  const largest = Math.max(0, ...sums.map(({ value }) => value));
  for (const [value, score] of scores) if (value * 2 < largest) scores.set(value, score / 2);
}

/** No row calls this value a total or a payment. */
const isOnlyInterim = (entries: readonly Entry[], amount: number): boolean =>
  entries.every(({ value, role }) => value !== amount || ['subtotal', 'net', 'item'].includes(role) || isTax(role));

/** Of two sums that follow from each other, the later one was paid. */
function preferLaterSums(scores: Scores, entries: readonly Entry[], steps: Step[]): void {
  for (const { from, to, isAdjusted } of steps) {
    const [earlier = 0, later = 0] = [scores.get(from), scores.get(to)];
    if (isAdjusted) scores.set(to, Math.max(later, earlier + 1));
    else if (later >= ENOUGH + POINTS.step || (earlier >= later && isOnlyInterim(entries, from))) {
      scores.set(from, Math.min(earlier, later - 1));
    }
  }
}

function isRefund(entries: readonly Entry[], amount: number): boolean {
  const totals = entries.filter(({ value, role }) => value === amount && isTotal(role));
  // One minus can be a speck or the end of a line of dashes.
  const minuses = entries.filter(({ isNegative }) => isNegative).length;
  return totals.length > 0 && totals.every(({ isNegative }) => isNegative) && minuses > 1;
}

/** Ranks the receipt's values as the amount paid, by their labels and by the sums that confirm them. */
export function rankAmounts(entries: readonly Entry[], currency: string | null): RankedAmounts {
  const scores = scoreLabels(entries, currency);
  const paid = [...paidLessChange(entries), ...settledTotals(entries)];
  const steps = findSteps(entries);
  const stepped = steps.map(({ to }) => to);
  const grosses = grossValues(entries);
  const taxed = taxedSubtotals(entries);

  support(scores, paid, POINTS.payments);
  support(scores, stepped, POINTS.step);
  support(scores, grosses, POINTS.taxTable);
  support(scores, itemSums(entries), POINTS.items);
  supportByPlace(scores, entries);
  mendTotals(scores, entries, [...paid, ...stepped, ...grosses], steps);
  doubtSmallValues(scores, entries, currency);
  preferLaterSums(scores, entries, steps);

  // Where the total is illegible, two calculations that agree stand in for it.
  const printed = new Set(scores.keys());
  for (const values of [paid, grosses, taxed.map(({ total }) => total)]) {
    for (const value of new Set(values))
      if (!printed.has(value)) scores.set(value, (scores.get(value) ?? 0) + POINTS.unprinted);
  }

  const ranked = [...scores].sort((a, b) => b[1] - a[1] || b[0] - a[0]);
  const [[best, first] = [0, 0], [, second] = [0, 0]] = ranked;
  const lacksTax =
    taxed.some(({ subtotal }) => subtotal === best) &&
    isOnlyInterim(entries, best) &&
    ![...paid, ...grosses].includes(best);
  return {
    values: ranked.map(([value], place) => (place === 0 && isRefund(entries, value) ? -value : value)),
    confidence: first >= ENOUGH && first > second && !lacksTax ? first : 0,
  };
}
