import { RuleError, type FaultCode, type FaultParams } from '../faults';
import { currenciesMeantBy, currencyDigits } from './currencies';

const MAX_WHOLE_DIGITS = 12;
const MAX_TYPED_LENGTH = 40;
/** Minus, currency mark, minus, number, the dash of `12,-`, currency mark. */
const TYPED = /^(-?) ?([^\d\s.,-]+\.?)? ?(-?)([\d.,' ]*\d)(?:[.,] ?-{0,2})? ?([^\d\s.,-]+\.?)?$/;
/** Plain digits, or groups with one separator throughout: of three, or of two and three as in India. */
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}|[1-9]\d?,(?:\d\d,)+\d{3})$/;

const refusal = (code: FaultCode, params?: FaultParams): RuleError => new RuleError(code, 'amount', params);

function decimalMark(locale: string): string {
  try {
    return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  } catch {
    // A profile can hold any text as its locale.
    return '.';
  }
}

/** Splits a number into its whole part, which may still hold grouping marks, and its decimals. */
function splitDecimals(number: string, digits: number, mark: string): [whole: string, decimals: string] {
  const [, whole = '', separator = '', decimals = ''] = /^(.*)([.,]) ?(\d+)$/.exec(number) ?? [];
  if (!separator || whole.includes(separator)) return [number, ''];
  if (decimals.length !== 3 || !/^[1-9]\d{0,2}$/.test(whole)) return [whole.trim(), decimals];
  if (digits === 0) return [number, ''];
  if (digits === 3 && (separator === '.' || separator === mark)) return [whole, decimals];
  throw refusal('amount_ambiguous', { typed: number, whole: whole + decimals });
}

/** Reads an amount as people type it, as a decimal string with the currency's digits. A refund is negative. */
export function parseAmount(text: string, { locale, currency }: { locale: string; currency: string }): string {
  const digits = currencyDigits(currency);
  const mark = decimalMark(locale);
  const unreadable = (): RuleError => refusal('amount_unreadable', { example: digits ? `23${mark}40` : '2340' });
  if (text.trim().length > MAX_TYPED_LENGTH) throw unreadable();
  const typed = text
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(\d)€(\d\d)\b/, '$1,$2€')
    .trim();
  if (!typed) throw refusal('amount_required');

  const [, minus = '', before, innerMinus = '', number, after] = TYPED.exec(typed) ?? [];
  if (!number || (minus && innerMinus)) throw unreadable();
  for (const sign of [before, after]) {
    if (!sign) continue;
    const meant = currenciesMeantBy(sign);
    if (meant.length === 0) throw unreadable();
    if (!meant.includes(currency)) throw refusal('amount_other_currency', { typed: sign, currency });
  }
  // The dot of `$.50` is a decimal point; that of `Fr.50` shortens a word.
  const lead = before?.endsWith('.') && !/[a-z]\.$/i.test(before) ? '.' : '';
  const [grouped, decimals] = splitDecimals(lead + number, digits, mark);
  if (!WHOLE.test(grouped)) throw unreadable();
  if (/[1-9]/.test(decimals.slice(digits))) {
    throw refusal(digits ? 'amount_too_precise' : 'amount_not_whole', { currency, digits });
  }
  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '');
  if (whole.length > MAX_WHOLE_DIGITS) throw refusal('amount_too_large', { max: MAX_WHOLE_DIGITS });
  return fromMinorUnits(toMinorUnits(`${minus}${innerMinus}0${whole}.${decimals}`, digits), digits);
}

function toMinorUnits(amount: string, digits: number): bigint {
  const [whole = '', decimals = ''] = amount.split('.');
  return BigInt(whole + decimals.padEnd(digits, '0').slice(0, digits));
}

export function fromMinorUnits(units: bigint | number, digits: number): string {
  const text = String(units < 0 ? -units : units).padStart(digits + 1, '0');
  const sign = units < 0 ? '-' : '';
  return digits ? `${sign}${text.slice(0, -digits)}.${text.slice(-digits)}` : sign + text;
}

const mostDecimals = (amounts: readonly string[]): number =>
  amounts.reduce((most, amount) => Math.max(most, amount.split('.')[1]?.length ?? 0), 0);

/** The exact sum of decimal strings of one currency, with as many decimals as the most precise of them. */
export function sumAmounts(amounts: readonly string[]): string {
  const digits = mostDecimals(amounts);
  return fromMinorUnits(
    amounts.reduce((sum, amount) => sum + toMinorUnits(amount, digits), BigInt(0)),
    digits,
  );
}

export function isSameAmount(a: string, b: string): boolean {
  const digits = mostDecimals([a, b]);
  return toMinorUnits(a, digits) === toMinorUnits(b, digits);
}
