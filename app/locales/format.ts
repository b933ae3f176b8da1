import { minutesOf, type ClockTime, type IsoDate, type IsoMonth } from '../../domain';

const DATE_STYLES = {
  /** 4 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 4 Mar */
  short: { day: 'numeric', month: 'short' },
  /** Thu, 4 Mar */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thu, 4 Mar 2027 */
  weekdayMedium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Thursday, 4 March */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** March */
  month: { month: 'long' },
  /** Mar */
  monthShort: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Format {
  /** The language tag behind all of these. */
  locale: string;
  date: (date: IsoDate | IsoMonth, style?: keyof typeof DATE_STYLES) => string;
  /** For an instant, take `wallClockAt` first. */
  clock: (time: ClockTime) => string;
  number: (value: number) => string;
  money: (amount: string, currency: string) => string;
}

/** Making an Intl formatter is slow on Hermes, so each is made once. */
function cached<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

export const formatIn = cached((locale: string): Format => {
  // Stored dates and times belong to no zone, so they go in and out as UTC.
  const dates = cached(
    (style: keyof typeof DATE_STYLES) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const clocks = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  const has24Hours = clocks.format(13 * 3_600_000).includes('13');
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  // Four places at most, so that an amount is never shown rounded.
  const amounts = cached(
    (currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency, maximumFractionDigits: 4 }),
  );
  return {
    locale,
    date: (date, style = 'medium') => dates(style).format(Date.parse(date)),
    clock: (time) => (has24Hours ? time : clocks.format(minutesOf(time) * 60_000)),
    number: (value) => numbers.format(value),
    money: (amount, currency) => amounts(currency).format(Number(amount)),
  };
});
