import { read } from '../testing/receipts';

describe('forms of 4 March 2027, on a phone set to US English', () => {
  it.each([
    '04.03.2027',
    '4.3.27',
    '04. 03. 2027',
    'Datum 04,03.27',
    'O4.O3.2O27',
    '2027-03-04',
    '2027/03/04 10:15',
    '2027-03-04T10:15:00',
    '04.03.202710:15',
    '10:15 04.03.27',
    '04.03.27-10:15',
    '03/04/2027',
    '3/4/27 1:05 PM',
    'Date: 20270304',
    '4 March 2027',
    'March 4th, 2027',
    'Thu Mar 4 2027',
    "Mar04'27 10:15AM",
    "04 MAR'27",
    '04MAR27',
    '04-Mar-2027',
    'Thursday,March4,2027',
    '4. März 2027',
    '4. Mrz. 27',
    'le 4 mars 2027',
    '4 de marzo de 2027',
    '4 marzo 2027',
    '4 mrt 2027',
    '2027年3月4日',
    'Table 12 Mar 4, 2027',
    'Thu Mar 4 10:15:00 2027',
  ])('%s', (text) => expect(read(text).date).toBe('2027-03-04'));

  it.each([
    ['1er févr. 2027', '2027-02-01'],
    ['15 août 2026', '2026-08-15'],
    ['3 dic 2026', '2026-12-03'],
    ['9 gennaio 2027', '2027-01-09'],
    ['2 mei 2026', '2026-05-02'],
    ['04.03.2009:15', '2020-03-04'],
    ['7 0ct 2026', '2026-10-07'],
  ])('reads %s', (text, date) => expect(read(text).date).toBe(date));
});

describe('day and month', () => {
  it.each([
    ['the language', 'Merci de votre visite|04/03/2027', 'en-US', '2027-03-04'],
    ['the currency', 'TOTAL £4.00|04/03/2027', 'en-US', '2027-03-04'],
    ['the address', 'Springfield, IL 62701|03/04/2027', 'de-DE', '2027-03-04'],
    ['the language before a dollar sign', 'Gracias por su compra|TOTAL $90.00|04/03/2027', 'en-US', '2027-03-04'],
    ['VAT', 'VAT 1.00|04/03/2027', 'en-US', '2027-03-04'],
    ['another date', '04/03/2027|Return by 18/03/2027', 'en-US', '2027-03-04'],
    ['a day past 12', 'Merci, TVA|3/17/2027', 'fr-FR', '2027-03-17'],
    ['the phone, last', '04/03/2027', 'en-GB', '2027-03-04'],
    ['a future that has not come', '12/03/2027', 'en-US', '2027-03-12'],
    ['a year that comes first', '27-04-19 10:15', 'sv-SE', '2027-04-19'],
  ])('go by %s', (_, text, locale, date) => expect(read(text, locale).date).toBe(date));

  it("prefer today to the phone's order", () => {
    expect(read('04/03/2027', 'en-GB', '2027-04-03').date).toBe('2027-04-03');
  });

  it('offer the other order', () => {
    expect(read('04/03/2027', 'en-GB').otherDates).toEqual(['2027-04-03']);
  });
});

describe('several dates', () => {
  it.each([
    ['a deadline', 'Umtausch bis 18.03.2027|04.03.2027'],
    ['a deadline below its label', 'Valid until|18.03.2027 23:59|Tea|04.03.2027'],
    ['a sentence above', 'Goods may be returned in their box|04.03.2027'],
    [
      'a hotel stay',
      'Anreise 01.03.2027 Abreise 03.03.2027|01.03.2027 Logis 99,00|01.03.2027 Bar 9,00|Datum 04.03.2027',
    ],
    ['a stay without a date of its own', 'Arrival 01.03.2027|Departure 04.03.2027'],
    ['a night in a car park', 'Einfahrt 03.03.27 18:02|Bezahlt 04.03.27 08:15'],
    ['a law', 'Legge del 30.12.1991|04.03.2027 10:15'],
    ['a misread copy', '04.03.27 10:15|Datum 04.08.2021|04.03.27 10:16'],
  ])('%s', (_, text) => expect(read(text).date).toBe('2027-03-04'));
});

describe('no date', () => {
  it('still gives the amount', () => {
    expect(read('TOTAL 23.40')).toMatchObject({ amount: '23.40', date: null, otherDates: [] });
  });

  it.each([
    'Tel 01.02.03.04.05',
    '31.02.2027',
    '04.05.2027',
    'Gültig bis 04.03.2027',
    'Exp 03/27',
    'Ref 20270304',
    '2 Mars 10.50',
    '1.10 2.20',
  ])('is read from %s', (text) => expect(read(text).date).toBeNull());
});
