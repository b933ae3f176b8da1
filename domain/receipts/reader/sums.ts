import type { Entry } from './entries';
import { isPayment, isSum, isTax, isTotal } from './roles';

/** How many rows apart the parts of one calculation can stand. */
const REACH = 7;
const MAX_PARTIAL_SUMS = 32;
/** No country's VAT is as much as this share of the gross value. */
const MAX_TAX_SHARE = 0.22;

const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

/** What was handed over, less the change. */
export function paidLessChange(entries: readonly Entry[]): number[] {
  return entries.flatMap((change, index) => {
    if (change.role !== 'change') return [];
    const near = entries.slice(Math.max(0, index - REACH), index + 2);
    const given = [...new Set(near.filter(({ role }) => isPayment(role)).map(({ value }) => value))];
    const together = given.length > 1 ? [sumOf(given)] : [];
    return [...given, ...together].map((value) => value - change.value).filter((value) => value > 0);
  });
}

/** Totals that the rows below them settle: split over payments, or paid with change under an unknown label. */
export function settledTotals(entries: readonly Entry[]): number[] {
  return entries.flatMap((total, index) => {
    if (!isTotal(total.role) || total.value === 0) return [];
    const below = entries.slice(index + 1, index + 1 + REACH);
    const parts = below.filter(({ role, value }) => (isPayment(role) || role === 'voucher') && value < total.value);
    const isSplit = sumOf(parts.map(({ value }) => value)) === total.value;
    const hasChange = below.some((given, at) => {
      const next = below[at + 1];
      const isKnown = isPayment(given.role) || next?.role === 'change';
      return isKnown && given.value > total.value && given.value - total.value === next?.value;
    });
    return isSplit || hasChange ? [total.value] : [];
  });
}

/** The values at which the items add up. A stray figure or two may stand above the first item. */
export function itemSums(entries: readonly Entry[]): number[] {
  const sums: number[] = [];
  const running = [0];
  for (const { role, value, isNegative, isDoubtful, form } of entries) {
    const sum = running.at(-1) ?? 0;
    const start = running.slice(0, 3).indexOf(sum - value);
    if (start >= 0 && running.length - start > 2) sums.push(value);
    else if ((role === 'item' || role === 'discount' || isDoubtful) && form === 'clear' && value > 0) {
      running.push(sum + (isNegative || role === 'discount' ? -value : value));
    }
  }
  return sums;
}

/** Gross values by a tax table: a net value and its tax in one row or in two, and the sum of all rates. */
export function grossValues(entries: readonly Entry[]): number[] {
  const isTaxOf = (tax: number, gross: number): boolean => tax > 0 && tax < gross * MAX_TAX_SHARE;
  const grosses = entries.flatMap((entry, index) => {
    const values = entry.figures.filter(({ form }) => form === 'clear').map(({ value }) => value);
    const inRow = values.find((gross) => values.some((tax) => isTaxOf(tax, gross) && values.includes(gross - tax)));
    if (inRow) return [inRow];
    if (entry.role !== 'net') return [];
    const tax = [entries[index + 1], entries[index - 1]].find((other) => other && isTax(other.role));
    return tax && isTaxOf(tax.value, entry.value + tax.value) ? [entry.value + tax.value] : [];
  });
  return grosses.length > 1 ? [...grosses, sumOf(grosses)] : grosses;
}

/** A figure that follows from a sum above it. */
export interface Step {
  from: number;
  to: number;
  /** It is a sum or payment after a tip, discount or rounding, so the sum above is not what was paid. */
  isAdjusted: boolean;
}

/** How a row may change the sum above it. Tax may be included already, and a rounding's sign is often lost. */
function effectsOf({ role, value, isNegative }: Entry): number[] {
  if (role === 'rounding') return [value, -value];
  if (role === 'discount') return [-value];
  return isTax(role) || role === 'tip' || role === 'item' || role === 'amount' ? [isNegative ? -value : value] : [];
}

export function findSteps(entries: readonly Entry[]): Step[] {
  return entries.flatMap(({ role, value: from }, index) => {
    if (!isSum(role) || from === 0) return [];
    const steps: Step[] = [];
    // Each sum that the rows so far can make, and whether adjustments alone make it.
    const reachable = new Map([[from, true]]);
    for (const entry of entries.slice(index + 1, index + 1 + REACH)) {
      const to = entry.value;
      if (entry.role === 'change') break;
      if (to !== from && !isTax(entry.role) && reachable.has(to) && (isTotal(entry.role) || to * 2 > from) && to > 0) {
        const isPaid = isPayment(entry.role) || isTotal(entry.role) || entry.role === 'amount';
        steps.push({ from, to, isAdjusted: isPaid && reachable.get(to) === true });
      }
      // Some tills print the rounded sum, not the difference.
      if (entry.role === 'rounding' && to !== from && Math.abs(to - from) * 10 < from)
        steps.push({ from, to, isAdjusted: true });
      if (reachable.size > MAX_PARTIAL_SUMS) continue;
      const isAdjustment = ['tip', 'discount', 'rounding'].includes(entry.role);
      for (const [sum, isAdjusted] of [...reachable]) {
        for (const effect of effectsOf(entry)) {
          if (!reachable.has(sum + effect)) reachable.set(sum + effect, isAdjusted && isAdjustment);
        }
      }
    }
    return steps;
  });
}

/** Subtotals with tax right below them, each with the total that this would make. */
export function taxedSubtotals(entries: readonly Entry[]): { subtotal: number; total: number }[] {
  return entries.flatMap(({ role, value }, index) => {
    if (role !== 'subtotal') return [];
    const below = entries.slice(index + 1, index + 1 + REACH);
    const end = below.findIndex((entry) => entry.role !== 'tax' && entry.role !== 'tip');
    const added = sumOf(below.slice(0, end < 0 ? undefined : end).map((entry) => entry.value));
    return added > 0 && added < value / 2 ? [{ subtotal: value, total: value + added }] : [];
  });
}
