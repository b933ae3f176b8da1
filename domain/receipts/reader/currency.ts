import { currencyDigits, currencyOfRegion, defaultCurrency } from '../currencies';
import { currenciesOfSign } from './amounts';
import { isSum, roleOf } from './roles';
import { findAmountLabels } from './vocabulary';

const SYMBOL = String.raw`(?:\b(?:US|CA|AU?|NZ|S|HK|NT|R))?[$€£¥円₹₩₺₪฿]`;
const COMMON_CODE = String.raw`(?:(?<![A-Z])EURO?S?|CHF|USD|GBP|\b[Ee]uros?)(?![A-Za-z])`;
const CODE = String.raw`(?<![A-Za-z])(?:[A-Z]{3}|S?Fr\.|RM|Rs|Rp|[Kk]r|z[łl]|K[čc]|Ft)(?![A-Za-zÀ-ž])`;
const SIGN = new RegExp(`(${SYMBOL})|(${COMMON_CODE})|${CODE}`, 'g');
const PRICE = String.raw`(?:\d[.,] ?(?:\d\d|-)|\d[., ]\d{3})`;
const PRICE_FOLLOWS = new RegExp(String.raw`^[ :.)-]{0,6}(?:\d[\d', ]{0,7})?${PRICE}`);
const PRICE_PRECEDES = new RegExp(`${PRICE} {0,2}$`);
const MAX_SIGNS = 400;

/** A sign counts most beside a price. Elsewhere a symbol may be a speck, and three capitals are just a word. */
const VOTES = { country: 2.5, besidePrice: 2, besideSum: 1, commonCode: 1, symbolAtNumber: 1 };

function votesFor(text: string, { 0: sign, 1: symbol, 2: commonCode, index }: RegExpExecArray): number {
  const before = text.slice(Math.max(0, index - 8), index);
  const after = text.slice(index + sign.length, index + sign.length + 18);
  if (PRICE_FOLLOWS.test(after) || PRICE_PRECEDES.test(before)) return VOTES.besidePrice + (commonCode ? 1 : 0);
  if (commonCode) return VOTES.commonCode;
  return symbol && (/^[ .]?\d/.test(after) || /\d ?$/.test(before)) ? VOTES.symbolAtNumber : 0;
}

const isInSumRow = (text: string, index: number): boolean =>
  isSum(roleOf(findAmountLabels(text.slice(text.lastIndexOf('\n', index) + 1, index)).tags));

/** The currency that the receipt prints most, or else that of its country. */
export function findCurrency(
  text: string,
  country: string | undefined,
  locale: string,
  hasDecimals: boolean,
): string | null {
  const local = currencyOfRegion(country);
  // Of the many dollars and crowns, that of the receipt's country comes first, then the phone's.
  const nearby = [local, defaultCurrency(locale)];
  const votes = new Map<string, number>(local ? [[local, VOTES.country]] : []);
  for (const match of [...text.matchAll(SIGN)].slice(0, MAX_SIGNS)) {
    const meant = currenciesOfSign(match[0]);
    const currency = nearby.find((code) => code && meant.includes(code)) ?? meant[0];
    // Beside prices with cents, a yen sign is a speck.
    if (!currency || (hasDecimals && match[1] && currencyDigits(currency) === 0)) continue;
    const own = votesFor(text, match);
    // One foreign sign outweighs the country only in the row of a sum.
    const bonus = own > 0 && local && currency !== local && isInSumRow(text, match.index) ? VOTES.besideSum : 0;
    votes.set(currency, (votes.get(currency) ?? 0) + own + bonus);
  }
  const [best] = [...votes].sort((a, b) => b[1] - a[1]);
  return best && best[1] > 0 ? best[0] : null;
}
