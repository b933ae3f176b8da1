import type { AmountLabel } from './vocabulary';

/** What a row of the bill is. `final` is a total that says it is the last; `item` has no known label. */
export type Role =
  | 'final'
  | 'total'
  | 'amount'
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'includedTax'
  | 'tip'
  | 'discount'
  | 'rounding'
  | 'cash'
  | 'card'
  | 'paid'
  | 'voucher'
  | 'change'
  | 'aside'
  | 'item';

/** The first of these that a label holds decides its role: "total discount" is a discount. */
const DECISIVE = ['change', 'voucher', 'discount', 'tax', 'tip', 'rounding', 'subtotal', 'final', 'net'] as const;
const PAYMENTS = ['card', 'cash', 'paid'] as const;
const SUM_WORDS: AmountLabel[] = ['final', 'total', 'subtotal', 'amount', 'gross'];

export function roleOf(tags: readonly AmountLabel[]): Role {
  if (tags.length === 0) return 'item';
  const has = (tag: AmountLabel): boolean => tags.includes(tag);
  if (has('suggested') || (has('aside') && !has('final'))) return 'aside';
  const sumAt = tags.findIndex((tag) => SUM_WORDS.includes(tag));
  const isSum = sumAt >= 0;
  if (isSum && has('excluding')) return 'net';
  // "Total incl. VAT" is the total; "VAT included in total" is not.
  if (isSum && tags.indexOf('including') > sumAt && tags[0] !== 'tax') {
    return has('subtotal') ? 'subtotal' : has('final') || has('total') ? 'final' : 'amount';
  }
  const decisive = DECISIVE.find(has);
  if (decisive) return decisive === 'tax' && has('including') ? 'includedTax' : decisive;
  // "Total 3 items" may be the total, or only that of the goods.
  if (has('count')) return has('total') ? 'amount' : 'item';
  if (has('total') && has('gross')) return 'final';
  return PAYMENTS.find(has) ?? (has('total') ? 'total' : isSum ? 'amount' : 'item');
}

export const isTotal = (role: Role): boolean => role === 'final' || role === 'total';
export const isSum = (role: Role): boolean =>
  isTotal(role) || role === 'amount' || role === 'subtotal' || role === 'net';
export const isTax = (role: Role): boolean => role === 'tax' || role === 'includedTax';
export const isPayment = (role: Role): boolean => role === 'cash' || role === 'card' || role === 'paid';
