import {
  clockIn,
  clockOut,
  editPresence,
  presenceChangeOf,
  presencesSoFar,
  presentSeconds,
  shiftsOf,
  sparingOthers,
  startTimer,
  stopTimer,
  unbookedSeconds,
} from '..';
import { at, entry, HOUR, owner, presence, refusal, times, WORK } from './testing/fixtures';

const clockedIn = (time) => clockIn({ ...owner(), source: 'app' }, [], at(time));
const shift = (from, to, zone) => clockOut([clockedIn(from)], at(to, zone));
const LATER = at('2027-04-02T12:00+02:00');

function correct(original, typed, moment = LATER) {
  const change = presenceChangeOf(
    { date: original.date, from: original.from, to: original.to ?? '', ...typed },
    original,
    original.to === null,
  );
  return editPresence(original, change, [original], moment);
}

describe('the clock', () => {
  test('clocking in twice and clocking out when not in are refused', () => {
    expect(refusal(() => clockIn(owner(), [clockedIn('2027-03-01T08:00Z')], LATER))).toBe('already_clocked_in');
    expect(refusal(() => clockOut([], LATER))).toBe('not_clocked_in');
  });

  test('in at 22:00 and out at 02:00 gives two presences of 2:00', () => {
    const parts = shift('2027-03-01T22:00+01:00', '2027-03-02T02:00+01:00');
    expect(times(parts)).toEqual(['2027-03-01 22:00-24:00', '2027-03-02 00:00-02:00']);
    expect(parts.map((part) => presentSeconds([part]))).toEqual([2 * HOUR, 2 * HOUR]);
  });

  test('a presence is real elapsed time across a clock change', () => {
    expect(presentSeconds(shift('2027-03-28T01:30+01:00', '2027-03-28T03:30+02:00'))).toBe(HOUR);
    expect(presentSeconds(shift('2027-10-31T02:30+02:00', '2027-10-31T06:00+01:00'))).toBe(4.5 * HOUR);
  });

  test('a presence keeps its date and times when the phone moves to UTC+3', () => {
    const parts = shift('2027-03-01T10:00+01:00', '2027-03-01T22:01+01:00', 'Europe/Moscow');
    expect(times(parts)).toEqual(['2027-03-01 10:00-22:01']);
    expect(presentSeconds(parts, 'Europe/Moscow')).toBe(12 * HOUR + 60);
  });
});

describe('corrections', () => {
  test('a presence of 1 March whose end is set on 2 April keeps its start', () => {
    expect(times(correct(presence('2027-03-01', '15:00', '16:00'), { to: '17' }))).toEqual(['2027-03-01 15:00-17:00']);
  });

  test('a start in the repeated hour stays there when the end is corrected', () => {
    const [night] = shift('2027-10-31T02:30+01:00', '2027-10-31T06:00+01:00');
    expect(presentSeconds(correct(night, { to: '7' }))).toBe(4.5 * HOUR);
  });

  test('an end before the start is the next morning, unless that is implausibly long', () => {
    expect(times(correct(presence('2027-03-01', '22:00', '23:00'), { to: '2' }))).toEqual([
      '2027-03-01 22:00-24:00',
      '2027-03-02 00:00-02:00',
    ]);
    expect(refusal(() => correct(presence('2027-03-01', '09:00', '17:00'), { to: '5' }))).toBe('end_before_start');
    expect(refusal(() => correct(presence('2027-03-01', '09:00', '17:00'), { to: '9' }))).toBe('end_before_start');
  });

  test('a new split replaces the old second part, but not one that was made into something else', () => {
    const [first, second] = shift('2027-03-01T22:00+01:00', '2027-03-02T02:00+01:00');
    const secondId = (existing) => sparingOthers(correct(first, { to: '3' }), [first, existing], () => 'fresh')[1].id;
    expect([secondId(second), secondId({ ...second, from: '08:00', to: '16:00' })]).toEqual([second.id, 'fresh']);
  });

  test('an open presence can begin earlier, but not later than now, and never beside another', () => {
    const [open, moment] = [clockedIn('2027-03-01T09:00+01:00'), at('2027-03-01T10:00+01:00')];
    expect(times(correct(open, { from: '830' }, moment))).toEqual(['2027-03-01 08:30-null']);
    expect(refusal(() => correct(open, { from: '11' }, moment))).toBe('start_in_future');
    expect(refusal(() => editPresence(presence('2027-03-01', '08:00', null), {}, [open], moment))).toBe(
      'already_clocked_in',
    );
  });
});

describe('a day', () => {
  const day = [
    presence('2027-03-01', '12:30', '17:00'),
    presence('2027-03-01', '08:00', '12:00'),
    presence('2027-03-01', '09:00', '10:00', { timeZone: null }),
  ];

  test('overlaps count once, and breaks lie between what is covered', () => {
    expect(presentSeconds(day)).toBe(8.5 * HOUR);
    expect(shiftsOf(day).map(({ overlap, breakBefore }) => [overlap, breakBefore])).toEqual([
      [0, 0],
      [HOUR, 0],
      [0, 1_800],
    ]);
  });

  test('an open presence counts so far, on each day its part', () => {
    const [open, moment] = [clockedIn('2027-03-01T22:00+01:00'), at('2027-03-02T01:00+01:00')];
    expect(['2027-03-01', '2027-03-02'].map((date) => presentSeconds(presencesSoFar(date, [open], moment)))).toEqual([
      2 * HOUR,
      HOUR,
    ]);
  });

  test('unbooked time is what no entry covers, in whole minutes and never negative', () => {
    const unbooked = (seconds) => unbookedSeconds('2027-03-01', day, [entry('2027-03-01', seconds)], LATER);
    expect([unbooked(8 * HOUR + 40), unbooked(9 * HOUR)]).toEqual([29 * 60, 0]);
  });

  test('a night that a timer covered is not offered for booking on the next day', () => {
    const [running] = startTimer(WORK, owner(), [], at('2027-03-01T23:00+01:00'));
    const entries = [stopTimer(running, [], Date.parse('2027-03-02T02:00+01:00'))];
    const night = shift('2027-03-01T22:00+01:00', '2027-03-02T02:00+01:00');
    expect(['2027-03-01', '2027-03-02'].map((date) => unbookedSeconds(date, night, entries, LATER))).toEqual([HOUR, 0]);
  });
});
