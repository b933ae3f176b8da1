import fc from 'fast-check';
import {
  formatDuration,
  formatStopwatch,
  orFault,
  parseDuration,
  readClockTime,
  readDuration,
  readEndTime,
  readSeconds,
  RuleError,
} from '..';
import { refusal } from './testing/fixtures';

test.each([
  ...['1:30', '1.5', '1,5', '1h30', '1h30m', '1 h 30 min', '90m', '1,5 Std'].map((text) => [text, 5_400]),
  ...[
    ' 1:30 ',
    '1:30 h',
    '1,5\u00a0Std.',
    '１：３０',
    '\u200e1:30\n',
    '1 Stunde 30 Minuten',
    '1.5H',
    '0:90',
    '01:30',
  ].map((text) => [text, 5_400]),
  ['8.20', 29_520],
  ['2', 7_200],
  [':30', 1_800],
  ['.5', 1_800],
  ['1:30:15', 5_415],
  ['1:', 3_600],
  ['45s', 45],
  ['24', 86_400],
])('the duration %j is %i seconds', (text, seconds) => {
  expect(parseDuration(text)).toBe(seconds);
});

test.each([
  ['', 'duration_required'],
  ['  ', 'duration_required'],
  ['0', 'duration_not_positive'],
  ['0:00', 'duration_not_positive'],
  ['-1', 'duration_not_positive'],
  ['−0:30', 'duration_not_positive'],
  ['25', 'duration_bare_too_long'],
  ['24:01', 'duration_too_long'],
  ['1:75', 'duration_minutes_too_high'],
  ['1h75', 'duration_minutes_too_high'],
  ...['1::', 'soon', ':', 'h', '1 30', '1.2.3', '1e1', '9-17', '30m1h', '1'.repeat(100_000)].map((text) => [
    text,
    'duration_unreadable',
  ]),
])('refused duration %# names its cause', (text, code) => {
  expect(parseDuration(text)).toBeNull();
  expect(refusal(() => readDuration(text))).toBe(code);
});

test('an amount outside an entry may be long, zero or negative', () => {
  expect(['38:30', '0', '-12,5', '+120:15'].map(readSeconds)).toEqual([138_600, 0, -45_000, 432_900]);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['09:30', '09:30'],
  ['4:34 pm', '16:34'],
  ['12am', '00:00'],
  ['12 PM', '12:00'],
  ['4:34\u202fp.m.', '16:34'],
  ['1730', '17:30'],
  ['9,30 Uhr', '09:30'],
  ['9h30', '09:30'],
  ['09:30:15', '09:30'],
])('the clock time %j is %s', (text, time) => {
  expect(readClockTime(text, 'from')).toBe(time);
});

test.each(['25', '9:60', '13pm', '0am', '9.5', '24:01', 'noon', '-9', '12345'])('%j is no time of day', (text) => {
  expect(refusal(() => readClockTime(text, 'from'))).toBe('time_unreadable');
});

test('midnight as an end is the end of the day', () => {
  expect(['0', '24', '00:00', '12am'].map((text) => readEndTime(text, 'to'))).toEqual(Array(4).fill('24:00'));
});

describe('fuzz', () => {
  const options = { seed: 3, numRuns: 5_000 };
  const pieces = [...'0123456789:.,- hms', 'min', 'Std', 'am', 'pm', 'uhr', '24', '60', '\u00a0', '٣', 'e'];
  const typing = fc.oneof(
    fc.array(fc.constantFrom(...pieces), { maxLength: 7 }).map((parts) => parts.join('')),
    fc.string({ unit: 'binary' }),
  );

  test('any text is a duration that can be saved, or is refused', () => {
    fc.assert(
      fc.property(typing, (text) => {
        const seconds = parseDuration(text);
        return seconds === null || (Number.isInteger(seconds) && seconds > 0 && seconds <= 86_400);
      }),
      options,
    );
  });

  test('any text is a time on the clock that reads back as itself, or is refused', () => {
    fc.assert(
      fc.property(typing, (text) => {
        const time = orFault(() => readClockTime(text, 'from'));
        return (
          time instanceof RuleError || (/^([01]\d|2[0-3]):[0-5]\d$/.test(time) && readClockTime(time, 'from') === time)
        );
      }),
      options,
    );
  });

  test('what the app shows reads back as the same duration', () => {
    fc.assert(
      fc.property(fc.integer({ min: 60, max: 86_400 }), (seconds) => {
        expect(parseDuration(formatStopwatch(seconds))).toBe(seconds);
        expect(parseDuration(formatDuration(seconds))).toBe(Math.round(seconds / 60) * 60);
      }),
      options,
    );
  });
});
