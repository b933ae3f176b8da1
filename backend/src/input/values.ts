import { HOUR_SECONDS, orFault, parseOrRefuse, readSeconds, RuleError, titleSchema } from '../../../domain';
import { InputError } from './InputError';

const THOUSANDS_OR_DECIMALS = /^\D?[1-9]\d{0,2}[.,]\d{3}(?!\d)/;
const DAYS = /^([-−–+]?) ?(\d+(?:[.,]\d*)?|[.,]\d+) ?(?:d|days?|tage?)?$/i;
const YES = ['yes', 'y', 'true', 'x', '1', 'ja', 'j', 'wahr'];
const NO = ['', '-', 'no', 'n', 'false', '0', 'nein', 'falsch'];

function within(min: number, max: number, unit: string, typed: string, value: number): number {
  if (value < min || value > max) throw new InputError(`"${typed}" is not between ${min} and ${max} ${unit}.`);
  return value;
}

export function readHours(typed: string, min: number, max: number): number {
  if (!typed.trim()) throw new InputError('Enter the hours.');
  // 1.250 is a little over one or over a thousand. Only a range that allows both leaves that open.
  if (max >= 1_000 && THOUSANDS_OR_DECIMALS.test(typed.trim())) {
    throw new InputError(`"${typed}" can be read in two ways. Leave out the thousands mark, or the third decimal.`);
  }
  const seconds = orFault(() => readSeconds(typed));
  if (seconds instanceof RuleError) {
    throw new InputError(`"${typed}" is not a number of hours. Write it like 8, 7.5 or 7:30.`);
  }
  return within(min, max, 'hours', typed, seconds / HOUR_SECONDS);
}

export function readDays(typed: string, min: number, max: number): number {
  if (!typed.trim()) throw new InputError('Enter the days.');
  const [, sign, number] = DAYS.exec(typed.trim()) ?? [];
  if (!number) throw new InputError(`"${typed}" is not a number of days. Write it like 25 or 12.5.`);
  const days = Number(number.replace(',', '.'));
  return within(min, max, 'days', typed, sign && sign !== '+' ? 0 - days : days);
}

export function readYesOrNo(typed: string): boolean {
  const word = typed.trim().toLowerCase();
  if (YES.includes(word) || NO.includes(word)) return YES.includes(word);
  throw new InputError(`"${typed}" is neither yes nor no. Write one of the two.`);
}

export function required(typed: string): string {
  if (!typed.trim()) throw new InputError('This must not be empty.');
  return typed;
}

export const readTitle = (typed: string): string => parseOrRefuse(titleSchema, typed);

export const readName = (typed: string): string => readTitle(required(typed));

/** A reader that gives `otherwise` for an empty field. */
export const unlessEmpty =
  <T, E>(read: (typed: string) => T, otherwise: E) =>
  (typed: string): T | E =>
    typed.trim() ? read(typed) : otherwise;
