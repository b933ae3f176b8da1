import { parse } from 'csv-parse/sync';
import { toCsv } from '.';

const readBack = (cells, locale, delimiter) => parse(toCsv([cells], locale), { bom: true, delimiter })[0];

it('writes commas and points for English, semicolons and commas for German, after a byte order mark', () => {
  const rows = [['Büro', -1.5, { decimal: '1234.50' }, null], ['2027-03-01']];
  expect(toCsv(rows, 'en-GB')).toBe('\uFEFFBüro,-1.5,1234.50,\r\n2027-03-01\r\n');
  expect(toCsv(rows, 'de')).toBe('\uFEFFBüro;-1,5;1234,50;\r\n2027-03-01\r\n');
});

it('writes semicolons and points for Switzerland', () =>
  expect(toCsv([['Büro', -1.5]], 'de-CH')).toBe('\uFEFFBüro;-1.5\r\n'));

it.each([
  ['en', ','],
  ['de', ';'],
])('keeps separators, quotes and line breaks inside their cell (%s)', (locale, delimiter) => {
  const cells = [
    'a, b; c',
    'say "hi"',
    'two\nlines',
    '日本語 🙂',
    '8:30',
    '42',
    '',
    'May',
    'Audit May 2027',
    'Sprint 5',
    'True North',
  ];
  expect(readBack(cells, locale, delimiter)).toEqual(cells);
});

it.each([
  '=1+1',
  '+49 30 1234',
  '-2+3',
  '@SUM(A1)',
  ' =cmd',
  '\t=1',
  '＝1',
  '007',
  '1-2',
  '3/4',
  '1e5',
  '123456789012345678',
  'May 2027',
  '5. März',
  'SEPT2',
  '3 pm',
  '.5',
  '(5)',
  '$5',
  '5 €',
  'TRUE',
  'wahr',
])('marks %j as text, which a spreadsheet would run or rewrite', (text) =>
  expect(readBack([text], 'en', ',')).toEqual([`'${text}`]),
);

it('takes no formula for a decimal', () => expect(readBack([{ decimal: '=1' }], 'en', ',')).toEqual(["'=1"]));
