import { defaultCurrency, isLikelyDuplicate, parseAmount, parseCurrency, sumAmounts } from '.';

const refusalOf = (run) => {
  try {
    return `accepted as ${run()}`;
  } catch (error) {
    return error.code;
  }
};

describe('parseAmount', () => {
  it.each([
    ['23,40', '23.40'],
    ['23.4', '23.40'],
    ['12', '12.00'],
    [' 1.234,50 ', '1234.50'],
    ['1,234.50', '1234.50'],
    ["1'234.50", '1234.50'],
    ['1’234', '1234.00'],
    ['1\u202f234,50', '1234.50'],
    ['1.234.567', '1234567.00'],
    ['1,23,456.00', '123456.00'],
    ['€ 12', '12.00'],
    ['12,50€', '12.50'],
    ['12€50', '12.50'],
    ['12 eur', '12.00'],
    ['12,-', '12.00'],
    ['12.– €', '12.00'],
    ['12,', '12.00'],
    [',5', '0.50'],
    ['€.50', '0.50'],
    ['007,10', '7.10'],
    ['１２．５', '12.50'],
    ['1234.500', '1234.50'],
    ['−12,50', '-12.50'],
    ['€ -3', '-3.00'],
    ['-0', '0.00'],
    ['999999999999.99', '999999999999.99'],
  ])('reads %j in any locale', (text, amount) => {
    for (const locale of ['de-DE', 'en-US', 'not a locale'])
      expect(parseAmount(text, { locale, currency: 'EUR' })).toBe(amount);
  });

  it.each([
    ['1,200', 'JPY', '1200'],
    ['¥1.200', 'JPY', '1200'],
    ['1200.00', 'JPY', '1200'],
    ['1.234', 'KWD', '1.234'],
    ['1,234', 'KWD', '1.234'],
    ['2', 'KWD', '2.000'],
    ['$5', 'CAD', '5.00'],
    ['Fr.50', 'CHF', '50.00'],
    ['2,50', '', '2.50'],
  ])('gives %s the digits of %s', (text, currency, amount) => {
    expect(parseAmount(text, { locale: 'de-DE', currency })).toBe(amount);
  });

  it.each([
    [' ', 'EUR', 'amount_required'],
    ['1.234', 'EUR', 'amount_ambiguous'],
    ['1,234', 'USD', 'amount_ambiguous'],
    ['1,234', 'KWD', 'amount_ambiguous'],
    ['0,234', 'EUR', 'amount_too_precise'],
    ['12.50', 'JPY', 'amount_not_whole'],
    ['1000000000000', 'EUR', 'amount_too_large'],
    ['$12', 'EUR', 'amount_other_currency'],
    ...['lunch', '12 50', '1.2.3', '1,23.45', '1e3', '12 apples', '--5', '3+4', '12,50-', '9'.repeat(1e6)].map(
      (text) => [text, 'EUR', 'amount_unreadable'],
    ),
  ])('names the cause for input %#', (text, currency, code) => {
    expect(refusalOf(() => parseAmount(text, { locale: 'en-US', currency }))).toBe(code);
  });

  it('tells how to write an ambiguous amount', () => {
    expect(() => parseAmount('1.234', { locale: 'de', currency: 'EUR' })).toThrow('Write 1234 ');
  });
});

describe('currencies', () => {
  it.each([
    ['eur', 'EUR'],
    ['€', 'EUR'],
    [' Usd ', 'USD'],
    ['£', 'GBP'],
    ['Fr.', 'CHF'],
    ['zł', 'PLN'],
    ['us$', 'USD'],
  ])('reads %j', (text, code) => expect(parseCurrency(text)).toBe(code));

  it.each([
    ['', 'currency_required'],
    ['EUX', 'currency_unknown'],
    ['XXX', 'currency_unknown'],
    ['constructor', 'currency_unknown'],
    ['$', 'currency_ambiguous'],
    ['kr', 'currency_ambiguous'],
  ])('refuses %j', (text, code) => expect(refusalOf(() => parseCurrency(text))).toBe(code));

  it.each([
    ['de-DE', 'EUR'],
    ['de_CH', 'CHF'],
    ['en-GB', 'GBP'],
    ['en-US', 'USD'],
    ['bg-BG', 'EUR'],
    ['zh-Hant-TW', 'TWD'],
    ['de', 'EUR'],
    ['es-419', 'EUR'],
    ['', 'EUR'],
  ])('defaults for %j', (locale, code) => expect(defaultCurrency(locale)).toBe(code));
});

describe('sumAmounts', () => {
  it.each([
    [['0.10', '0.20'], '0.30'],
    [['1', '2.5', '0.125'], '3.625'],
    [['1200', '300'], '1500'],
    [['0.25', '-0.75'], '-0.50'],
    [[], '0'],
    [Array(1000).fill('999999999999.99'), '999999999999990.00'],
  ])('is exact for list %#', (amounts, sum) => expect(sumAmounts(amounts)).toBe(sum));
});

describe('isLikelyDuplicate', () => {
  const receipt = { id: 'a', amount: '23.40', currency: 'EUR', date: '2027-03-04' };

  it('finds the same sum on the same day', () => {
    expect(isLikelyDuplicate(receipt, { ...receipt, id: 'b', amount: '23.4' })).toBe(true);
  });

  it.each([
    { id: 'a' },
    { amount: '23.41' },
    { amount: null },
    { currency: 'CHF' },
    { date: '2027-03-05' },
    { deleted: true },
  ])('is false with %j', (change) =>
    expect(isLikelyDuplicate(receipt, { ...receipt, id: 'b', ...change })).toBe(false),
  );

  it('is false for two receipts without a date', () => {
    expect(isLikelyDuplicate({ ...receipt, date: null }, { ...receipt, id: 'b', date: null })).toBe(false);
  });
});
