import { formatIn } from './format';

const plain = (text) => text.replace(/\s/g, ' ');

test('dates keep their day in every language', () => {
  expect(formatIn('en-US').date('2027-03-01')).toBe('Mar 1, 2027');
  expect(formatIn('de-DE').date('2027-03-01', 'weekdayLong')).toBe('Montag, 1. März');
  expect(formatIn('de').date('2027-01', 'monthYear')).toBe('Januar 2027');
});

test('clock times follow the region, and the end of a day stays 24:00', () => {
  expect(plain(formatIn('en-US').clock('13:05'))).toBe('1:05 PM');
  expect(formatIn('en-GB').clock('09:05')).toBe('09:05');
  expect(formatIn('de').clock('24:00')).toBe('24:00');
});

test('money has the places of its currency and is never rounded', () => {
  expect(plain(formatIn('de').money('1234.5', 'EUR'))).toBe('1.234,50 €');
  expect(formatIn('en').money('1200', 'JPY')).toBe('¥1,200');
  expect(formatIn('en').money('1.239', 'USD')).toBe('$1.239');
  expect(formatIn('de').number(20.5)).toBe('20,5');
});
