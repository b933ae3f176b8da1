import { currenciesMeantBy } from '../currencies';

/** A number that may be money. */
export interface Figure {
  /** In the currency's smallest unit, without sign. */
  value: number;
  isNegative: boolean;
  /** `clear` is printed like money, `mended` needed a repair, and `possible` counts only if something confirms it. */
  form: 'clear' | 'mended' | 'possible';
  /** The currencies that a sign beside it can mean. */
  currencies: string[];
}

export interface NumberStyle {
  /** The decimals of the currency. */
  digits: number;
  /** Whether any price on this receipt has decimals. Forints and rupiahs have them only in law. */
  hasDecimals: boolean;
}

type Reading = [value: number, form: Figure['form']];

const MAX_VALUE = 1e11;
const MAX_FIGURES = 6;
const LOOKALIKES: Record<string, string> = { O: '0', o: '0', D: '0', Q: '0', I: '1', l: '1', L: '1', S: '5', B: '8' };
const PRICE_WITH_LETTERS = /(?:\d|\b[OIlSB])[\dOoIlSB]{0,6}[.,][\dOoDQIlSB]{2}(?![a-zA-Z\d]{2})/g;
/** Dates, clock times, rates, weights and the like. */
const NOT_MONEY =
  /(?<!\d)(?:\d{1,4}([./-])\d\d?\1\d{2,4}(?:\1\d+)*|\d\d?:\d\d:\d\d|\d+(?:[.,] ?\d+)? ?(?:%|(?:kg|km|ltr?|ml|cl|uhr|am|pm)\b))/gi;
/** Digits with their groups and decimals, with a stray space or not: `1'234.50`, `23, 40`, `23.4 0`, `.99`, `12,-`. */
const NUMBER =
  /(?:\d+|(?<![\da-zA-Z.,])(?=[.,]\d\d))(?:'\d{3}| ?[.,] ?\d{2,3}(?!\d))*(?:[.,]\d(?: \d(?![\d.,]))?(?!\d)|[.,] ?-{1,2})?/g;
const SIGN_BEFORE = /([A-Z]{0,2}[$€£¥₹₩₺₪฿]|(?<![a-z])(?:(?:s?fr|rs|rp|kr)\.|[a-z]{2,5}))[ :]*-? ?$/i;
const SIGN_AFTER = /^ ?([$€£¥円₺]|[A-Za-zčł]{2,5}(?![A-Za-z]))(?! ?\d)/;
const MINUS_BEFORE = /(?<![-\d])-(?: ?[$€£])?$/;
const MINUS_AFTER = /^-(?![-\d])/;
/** Codes that are also words or abbreviations on receipts. */
const WORDS = /^(?:ALL|TOP|CUP|PEN|TRY|GEL|BOB|SOS|MOP|BAM|RUB|AMD|ANG|COP|DOP|CRC|STN|SVC|MRU|TL)$/i;

export const currenciesOfSign = (sign = ''): string[] => (WORDS.test(sign) ? [] : currenciesMeantBy(sign));

/** Puts digits back where a recogniser saw letters, as in `1O.5O`. */
export const mendDigits = (text: string): string =>
  /\d/.test(text) ? text.replace(/[A-Za-z]/g, (letter) => LOOKALIKES[letter] ?? letter) : text;

/** Leaves the numbers that may be money, and gives `12€50` (France) and `12'50` (Spain) their comma. */
const moneyText = (text: string): string =>
  text
    .replace(PRICE_WITH_LETTERS, mendDigits)
    .replace(/\b(\d+)(?:(€)|')(\d\d)(?![\d.,])/g, '$1,$3$2')
    .replace(NOT_MONEY, '#');

export const printsDecimals = (row: string): boolean => /\d ?[.,] ?\d\d(?!\d)/.test(moneyText(row));

/** A number without decimals is money where a sign or the currency says so, and may else have lost its point. */
function readWhole(number: string, plain: number, isSigned: boolean, { digits, hasDecimals }: NumberStyle): Reading[] {
  const whole = plain * 10 ** digits;
  const isGrouped = /\D/.test(number);
  if (number.startsWith('0')) return [];
  if (digits === 0 || !hasDecimals) {
    const form = isSigned || isGrouped ? 'clear' : digits === 0 && number.length < 7 ? 'mended' : 'possible';
    return [[whole, form]];
  }
  if (isSigned && number.length < 3) return [[whole, 'mended']];
  // In `7,106` the last digit can be a misread tax code or currency sign.
  const withPoint = isGrouped ? Math.floor(plain / 10) : plain;
  return [
    [whole, 'possible'],
    [withPoint, 'possible'],
  ];
}

/** The ways to read a run of digits and separators. */
function read(number: string, isSigned: boolean, style: NumberStyle): Reading[] {
  const plain = Number(number.replace(/\D/g, ''));
  const unit = 10 ** style.digits;
  const decimals = /[.,] ?(\d+|\d \d)$/.exec(number)?.[1]?.replace(' ', '').length ?? 0;
  const isIndian = /^\d\d?,(?:\d\d,)+\d{3}/.test(number);
  if (/[.,] ?\d\d ?[.,]/.test(number) && !isIndian) return [];
  if (number.endsWith('-')) return [[plain * unit, 'clear']];
  if (decimals === 0 || (decimals === 3 && style.digits < 3)) return readWhole(number, plain, isSigned, style);
  const value = (plain * unit) / 10 ** decimals;
  const isFlawed = decimals === 1 || /([.,])\d{3}\1\d\d$/.test(number);
  return Number.isInteger(value) ? [[value, isFlawed ? 'mended' : 'clear']] : [];
}

/** A space inside digits can part thousands (`1 234,50`), be a flaw (`2 3.40`, `23 40`) or follow a count. */
function readAcrossSpace(number: string, before: string, isSigned: boolean, style: NumberStyle): Reading[] {
  const plain = read(number, isSigned, style);
  const head = /(?<![\d.,])[1-9]\d{0,2}(?: \d{3})? $/.exec(before)?.[0];
  if (!head) return plain;
  const value = Number((head + number).replace(/\D/g, ''));
  if (style.digits === 2 && /^\d\d$/.test(number)) return [[value, 'possible']];
  const followsSign = currenciesOfSign(SIGN_BEFORE.exec(before.slice(0, -head.length))?.[1]).length > 0;
  const joined = read(head + number, isSigned || followsSign, style).slice(0, 1);
  // Countries that part thousands by a space write a decimal comma.
  const isJoined = followsSign || /^\d{3}(?![\d.])|^0\d/.test(number);
  const [likely, unlikely] = isJoined ? [joined, plain] : [plain, joined];
  return [...unlikely.map(([other]): Reading => [other, 'possible']), ...likely];
}

/** The figures of a row, left to right. A number that can be read in two ways gives two. */
export function findFigures(row: string, style: NumberStyle): Figure[] {
  if (!/\d/.test(row)) return [];
  const text = moneyText(row);
  const numbers = [...text.matchAll(NUMBER)].slice(-MAX_FIGURES);
  // Beside a price, a whole number is a count or a code.
  const prices = numbers.filter(([number]) => /[.,] ?(?:\d\d|-+)$/.test(number));
  return (prices.length > 0 ? prices : numbers).flatMap(({ 0: number, index }) => {
    const before = text.slice(Math.max(0, index - 14), index);
    const after = text.slice(index + number.length, index + number.length + 8);
    const signBefore = currenciesOfSign(SIGN_BEFORE.exec(before)?.[1]);
    const currencies = signBefore.length > 0 ? signBefore : currenciesOfSign(SIGN_AFTER.exec(after)?.[1]);
    const isNegative = MINUS_BEFORE.test(before) || MINUS_AFTER.test(after);
    // Digits that go on after a space are read together with the rest.
    if (/^\d+$/.test(number) && /^ \d/.test(after)) return [];
    return readAcrossSpace(number, before, currencies.length > 0, style)
      .filter(([value]) => value < MAX_VALUE)
      .map(([value, form]) => ({ value, form, isNegative, currencies }));
  });
}
