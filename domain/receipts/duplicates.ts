import type { Receipt } from '../records';
import { isSameAmount } from './money';

type Compared = Pick<Receipt, 'amount' | 'currency' | 'date'> & Partial<Pick<Receipt, 'id' | 'deleted'>>;

/** Two different receipts over the same sum on the same day. Titles are left out: two scans rarely read alike. */
export function isLikelyDuplicate(a: Compared, b: Compared): boolean {
  if (a.deleted || b.deleted || (a.id !== undefined && a.id === b.id)) return false;
  if (a.amount === null || b.amount === null || a.date === null) return false;
  return a.date === b.date && a.currency === b.currency && isSameAmount(a.amount, b.amount);
}
