import fc from 'fast-check';
import { parseAmount, parseCurrency, sumAmounts, suggestReceiptFields } from '.';
import { addDays } from '../dates';
import { RuleError } from '../faults';
import { amountSchema, currencySchema, dateSchema, titleSchema } from '../records';
import { photograph, TODAY } from './testing/receipts';

const SEEDED = { seed: 4217, numRuns: 400 };
const PIECES =
  `TOTAL Summe CASH Change VAT Tip Rounding Subtotal Discount EUR € $ ¥ KWD Fr. Mar März www. Datum , . - / : ' %
  0 1 9 00 12 31 99 234 2027 9999999999 23.40 1.234,50 04.03.27 O l`
    .split(/\s+/)
    .concat(' ', ' ', '\n');
const piecedText = fc.array(fc.constantFrom(...PIECES), { maxLength: 8 }).map((pieces) => pieces.join(''));
const anyText = fc.oneof({ weight: 5, arbitrary: piecedText }, { weight: 1, arbitrary: fc.string({ unit: 'binary' }) });
const length = fc.oneof({ weight: 20, arbitrary: fc.nat(300) }, { weight: 1, arbitrary: fc.double() });
const framedLine = fc.record({
  text: anyText,
  frame: fc.record({ left: length, top: length, width: length, height: length }),
});
const anyLines = fc.oneof(
  fc.array(framedLine, { maxLength: 30, size: 'max' }),
  fc.array(fc.record({ text: anyText }), { maxLength: 30, size: 'max' }),
);
const anyLocale = fc.oneof(fc.constantFrom('en-US', 'de-DE', 'fr-CH', 'ja-JP'), fc.string());
const anyCurrency = fc.constantFrom('EUR', 'JPY', 'KWD');

function expectStorable({ amount, date, currency, title, otherAmounts, otherDates }) {
  const amounts = [amount, ...otherAmounts].filter((one) => one !== null);
  const dates = [date, ...otherDates].filter((one) => one !== null);
  for (const one of amounts) amountSchema.parse(one);
  for (const one of dates) expect(dateSchema.parse(one) <= addDays(TODAY, 1)).toBe(true);
  currencySchema.nullable().parse(currency);
  titleSchema.min(1).nullable().parse(title);
  expect(new Set([...amounts, ...dates]).size).toBe(amounts.length + dates.length);
}

/** What `parse` gives, or undefined for a refusal. Any other error fails the test. */
function unlessRefused(parse) {
  try {
    return parse();
  } catch (error) {
    expect(error).toBeInstanceOf(RuleError);
    expect(error.message).not.toContain('undefined');
  }
}

describe('the reader', () => {
  it('suggests only what can be stored, whatever it is given', () => {
    fc.assert(
      fc.property(anyLines, anyLocale, (lines, locale) =>
        expectStorable(suggestReceiptFields(lines, { locale, today: TODAY })),
      ),
      SEEDED,
    );
  });

  it.each(['1', '1.', '1,00 ', '1 ', '-', 'total', 'TOTAL 1.00 ', 'a', 'www.', '€', '1.1.27 ', '\n', '\ufdfa'])(
    'gets through a flood of %j',
    (piece) => {
      const text = piece.repeat(20_000);
      const lines = Array.from({ length: 5_000 }, (_, top) => ({
        text,
        frame: { left: top % 7, top: top % 50, width: 1, height: 9 },
      }));
      expectStorable(suggestReceiptFields(lines, { locale: 'en', today: TODAY }));
      expectStorable(
        suggestReceiptFields(
          lines.map(() => ({ text })),
          { locale: 'en', today: TODAY },
        ),
      );
    },
  );

  it('finds the total of any bill at any tilt', () => {
    const print = (cents) => (cents / 100).toFixed(2);
    const bills = fc.array(fc.integer({ min: 50, max: 9_999 }), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(bills, fc.integer({ min: -12, max: 12 }), (prices, degrees) => {
        const subtotal = prices.reduce((sum, price) => sum + price);
        const total = Math.round(subtotal * 1.08);
        const cash = Math.ceil(total / 2_000) * 2_000;
        const sums = { SUBTOTAL: subtotal, TAX: total - subtotal, TOTAL: total, CASH: cash, CHANGE: cash - total };
        const rows = [...prices.map((price) => ['Goods', price]), ...Object.entries(sums)].map(([label, cents]) => [
          label,
          print(cents),
        ]);
        expect(suggestReceiptFields(photograph(rows, degrees), { locale: 'en', today: TODAY }).amount).toBe(
          print(total),
        );
      }),
      SEEDED,
    );
  });
});

describe('the parsers', () => {
  it('refuse, or give an amount that reads back as itself', () => {
    fc.assert(
      fc.property(anyText, anyLocale, anyCurrency, (text, locale, currency) => {
        const amount = unlessRefused(() => parseAmount(text, { locale, currency }));
        if (amount !== undefined) expect(parseAmount(amountSchema.parse(amount), { locale, currency })).toBe(amount);
      }),
      { ...SEEDED, numRuns: 2_000 },
    );
  });

  it('refuse, or give a currency code', () => {
    fc.assert(
      fc.property(anyText, (text) => void currencySchema.optional().parse(unlessRefused(() => parseCurrency(text)))),
      SEEDED,
    );
  });

  it('read money as each country formats it', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'it-IT', 'nl-NL');
    fc.assert(
      fc.property(fc.integer(), locales, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
        expect(parseAmount(text, { locale, currency: 'EUR' })).toBe((cents / 100).toFixed(2));
      }),
      SEEDED,
    );
  });

  it('sum as whole cents do', () => {
    fc.assert(
      fc.property(fc.array(fc.integer(), { minLength: 1 }), (cents) => {
        expect(sumAmounts(cents.map((one) => (one / 100).toFixed(2)))).toBe(
          (cents.reduce((sum, one) => sum + one) / 100).toFixed(2),
        );
      }),
      SEEDED,
    );
  });
});
