import { suggestReceiptFields } from '..';
import { photograph, read, TODAY } from '../testing/receipts';

const suggest = (lines) => suggestReceiptFields(lines, { locale: 'en-US', today: TODAY });

const BILL = [
  ['Harbour Tea Room'],
  ['04.03.2027 10:15'],
  ['Green tea', '9.00'],
  ['Lemon cake', '12.00'],
  ['SUBTOTAL', '21.00'],
  ['TAX', '2.40'],
  ['TOTAL', '23.40'],
  ['CASH', '50.00'],
];

describe('frames', () => {
  it.each([0, 3, -3, 7, -7, 12, -12])('pair labels and values tilted by %i°', (degrees) => {
    expect(suggest(photograph(BILL, degrees))).toMatchObject({
      amount: '23.40',
      date: '2027-03-04',
      title: 'Harbour Tea Room',
    });
    expect(suggest(photograph([['TOTAL', '23.40']], degrees)).amount).toBe('23.40');
    expect(
      suggest(
        photograph(
          [
            ['TOTAL', '23.40'],
            ['CASH', '50.00'],
          ],
          degrees,
        ).reverse(),
      ).amount,
    ).toBe('23.40');
  });

  it.each([90, -90])('stand a receipt up that lies at %i°', (degrees) => {
    expect(suggest(photograph(BILL, degrees))).toMatchObject({ amount: '23.40', title: 'Harbour Tea Room' });
  });

  it('may be missing or broken', () => {
    const frame = { left: NaN, top: 0, width: 0, height: -1 };
    expect(suggest([{ text: 'TOTAL', frame }, { text: '23.40' }]).amount).toBe('23.40');
    expect(suggest([{ text: 'CASH 50.00\nTOTAL 23.40' }]).amount).toBe('23.40');
  });
});

describe('currency', () => {
  it.each([
    ['a printed code', 'TOTAL GBP 4.00', 'de-DE', 'GBP'],
    ['the language', 'Summe 4,00|Vielen Dank', 'en-US', 'EUR'],
    ['a Swiss tax number', 'Summe 4.00|CHE-000.000.000 MWST', 'de-DE', 'CHF'],
    ['the language and a Swiss phone', 'Summe 4.00|Vielen Dank', 'de-CH', 'CHF'],
    ['the print before a Swiss phone', 'Summe 4,00 €|Vielen Dank', 'de-CH', 'EUR'],
    ['dollars abroad', 'TOTAL $4.00', 'de-DE', 'USD'],
    ['dollars at home', 'TOTAL $4.00', 'en-AU', 'AUD'],
    ['dollars by their tax', 'HST $0.52|TOTAL $4.52', 'en-US', 'CAD'],
    ['crowns by their language', 'Kvitto|Att betala 45,00 kr', 'en-US', 'SEK'],
    ['a foreign dish', 'Springfield, IL 62701|Gracias Burrito 9.00', 'en-US', 'USD'],
    ['a word that ends like a code', 'LIQUEUR 8.00', 'en-US', null],
    ['a scrap of two letters', 'SU BTOTAL 4.00|TOTAL 4.00', 'en-US', null],
    ['nothing', 'TOTAL 4.00', 'en-US', null],
    ['words that are codes', 'CUP 2.00|TOP 9.00|TOTAL ALL 11.00', 'en-US', null],
  ])('from %s', (_, text, locale, currency) => expect(read(text, locale).currency).toBe(currency));
});

describe('title', () => {
  it.each([
    ['*** RECEIPT ***|Harbour Tea Room|12 Quay Street', 'Harbour Tea Room'],
    ['Welcome to Harbour Tea Room #204', 'Harbour Tea Room'],
    ['Herzlich willkommen|~ ;. i|Bäckerei Beispiel|Musterstraße 1', 'Bäckerei Beispiel'],
    ['Frisch seit jeher|Beispiel Backwaren GmbH', 'Beispiel Backwaren GmbH'],
    ['Am Anger 3|12345 Musterstadt|Brot 2,10|www.example.com', 'Example'],
    ['Musterstraße 1|12345 Musterstadt|Brot 2,10|Butter', null],
    ['TOTAL 23.40', null],
  ])('of %s', (text, title) => expect(read(text).title).toBe(title));
});
