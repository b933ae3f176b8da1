import { readReceiptForm } from './fields';

const read = (typed, locale = 'de-DE') =>
  readReceiptForm({ title: '', date: '', amount: '', currency: 'EUR', ...typed }, { locale, today: '2027-03-05' });

test.each([
  ['2027-03-04', 'en-US', '2027-03-04'],
  ['20270304', 'de-DE', '2027-03-04'],
  [' 4.3.27 ', 'de-DE', '2027-03-04'],
  ['04.03.2027', 'en-US', '2027-03-04'],
  ['4. 3. 2027', 'de-DE', '2027-03-04'],
  ['3/4/2027', 'en-US', '2027-03-04'],
  ['4/3/2027', 'en-GB', '2027-03-04'],
  ['25/2/2027', 'en-US', '2027-02-25'],
  ['4,3', 'de-DE', '2027-03-04'],
  ['28.12.', 'de-DE', '2026-12-28'],
  ['4 Mar 2027', 'en-GB', '2027-03-04'],
  ['4 March', 'en-GB', '2027-03-04'],
  ['Mar 4th', 'en-US', '2027-03-04'],
  ['28. Dez.', 'de-DE', '2026-12-28'],
  ['4. März 2027', 'de-DE', '2027-03-04'],
])('the date "%s" in %s is %s', (date, locale, expected) => expect(read({ date }, locale).fields.date).toBe(expected));

test.each([
  ['31.2.2027', 'date_unreadable'],
  ['4.3.202', 'date_unreadable'],
  ['2027-3', 'date_unreadable'],
  ['202711', 'date_unreadable'],
  ['4.13.2026', 'date_unreadable'],
  ['30 Feb', 'date_unreadable'],
  ['soon', 'date_unreadable'],
  ['4.3.2072', 'date_too_far'],
])('the date "%s" is refused', (date, code) => expect(read({ date }).refusals.date?.code).toBe(code));

test('only the currency is required', () => {
  expect(read({ currency: ' € ', amount: ' ' })).toEqual({
    fields: { title: '', date: null, amount: null, currency: 'EUR' },
    refusals: {},
  });
  expect(Object.keys(read({ currency: '', amount: '1' }).refusals)).toEqual(['currency']);
});

test('each field has its own refusal', () => {
  const { refusals } = read({ title: 'x'.repeat(201), amount: '1,2,3', date: '?' });
  expect(Object.keys(refusals).sort()).toEqual(['amount', 'date', 'title']);
});
