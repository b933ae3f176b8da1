import {
  acceptEntry,
  clockIn,
  clockOut,
  endPresenceAt,
  endRunAt,
  forgottenAt,
  freeSince,
  likelyPresenceEnds,
  likelyTimerEnds,
  startTimer,
  stopTimer,
} from '..';
import { at, BERLIN, entry, HOUR, owner, presence, refusal, times, WORK } from './testing/fixtures';

const MONDAY = at('2027-03-08T09:00+01:00');
const ms = (time) => Date.parse(`2027-03-${time}+01:00`);
const [running] = startTimer(WORK, owner(), [], at('2027-03-05T16:00+01:00'));
const stopped = stopTimer(running, [], MONDAY.now);
const hours = (entries) => entries.map(({ date, seconds }) => [date.slice(8), seconds / HOUR]);

describe('a timer from Friday 16:00, stopped on Monday 09:00', () => {
  test('counts as forgotten after 10 hours, stores no more than 24 and keeps its real run', () => {
    expect(forgottenAt(running, BERLIN)).toBe(ms('06T02:00'));
    expect(stopped).toMatchObject({
      seconds: 24 * HOUR,
      needsReview: true,
      lastRun: { to: '2027-03-08T08:00:00.000Z' },
    });
  });

  test.each([running, stopped])('takes its real end, whether running or stopped', (forgotten) => {
    expect(endRunAt(forgotten, ms('05T17:30'), [], MONDAY)).toMatchObject([
      { id: running.id, seconds: 5_400, startedAt: null, needsReview: false },
    ]);
  });

  test('is cut at each midnight if it really ran that long', () => {
    expect(hours(endRunAt(stopped, MONDAY.now, [], MONDAY))).toEqual([
      ['05', 8],
      ['06', 24],
      ['07', 24],
      ['08', 9],
    ]);
  });

  test('moves on what a day has no room for', () => {
    const others = [entry('2027-03-05', 20 * HOUR)];
    expect(hours(endRunAt(stopped, ms('05T22:00'), others, MONDAY))).toEqual([
      ['05', 4],
      ['06', 2],
    ]);
  });

  test('refuses an end before its start, after now, or over a month on', () => {
    expect(refusal(() => endRunAt(stopped, ms('05T16:00'), [], MONDAY))).toBe('end_before_start');
    expect(refusal(() => endRunAt(stopped, ms('08T09:01'), [], MONDAY))).toBe('end_in_future');
    expect(refusal(() => endRunAt(stopped, Date.parse('2027-05-01'), [], at('2027-06-01')))).toBe('run_too_long');
  });

  test("is offered the clock-out and the day's target", () => {
    const presences = [
      presence('2027-03-05', '08:00', '12:00'),
      presence('2027-03-05', '12:30', '17:30'),
      presence('2027-03-08', '07:00', '08:00'),
    ];
    const around = { presences, entries: [stopped, entry('2027-03-05', 7 * HOUR)], targetSeconds: 8 * HOUR };
    expect(likelyTimerEnds(stopped, around, MONDAY)).toEqual([
      { reason: 'clockOut', at: ms('05T17:30') },
      { reason: 'target', at: ms('05T17:00') },
    ]);
  });

  test('is not offered the midnight at which a night shift was split', () => {
    const presences = [presence('2027-03-05', '15:00', '24:00'), presence('2027-03-06', '00:00', '01:00')];
    expect(likelyTimerEnds(stopped, { presences, entries: [], targetSeconds: 0 }, MONDAY)).toEqual([
      { reason: 'clockOut', at: ms('06T01:00') },
    ]);
  });
});

describe('a clock-in on Friday 08:00, ended on Monday', () => {
  const [held] = clockOut([clockIn({ ...owner(), source: 'app' }, [], at('2027-03-05T08:00+01:00'))], MONDAY);

  test('is held to its first day, and can be ended on a later one', () => {
    expect(held).toMatchObject({ to: '24:00', needsReview: true });
    const parts = endPresenceAt(held, ms('06T02:00'), MONDAY);
    expect(times(parts)).toEqual(['2027-03-05 08:00-24:00', '2027-03-06 00:00-02:00']);
    expect(parts.map(({ needsReview }) => needsReview)).toEqual([false, false]);
  });

  test("is offered the end of the last entry and the day's target", () => {
    const entries = [
      stopTimer(running, [], ms('05T17:10')),
      entry('2027-03-05', HOUR, { startTime: '09:00', endTime: '10:00' }),
    ];
    expect(likelyPresenceEnds(held, { entries, presences: [held], targetSeconds: 8 * HOUR }, MONDAY)).toEqual([
      { reason: 'lastEntry', at: ms('05T17:10') },
      { reason: 'target', at: ms('05T16:00') },
    ]);
  });
});

test('accepting an entry keeps its time, and removes one that holds none', () => {
  const marked = (seconds) =>
    acceptEntry(entry('2027-03-05', seconds, { needsReview: true, reviewReason: 'second_run' }));
  expect([marked(1_800), marked(0)]).toMatchObject([
    { seconds: 1_800, needsReview: false, deleted: false },
    { deleted: true },
  ]);
});

test("a timer's start can move back to the last entry or the clock-in, whichever is later", () => {
  const entries = [entry('2027-03-05', HOUR, { startTime: '14:00', endTime: '15:00' })];
  const since = (from) => freeSince(running, { entries, presences: [presence('2027-03-05', from, null)] }, MONDAY);
  expect([since('08:00'), since('15:30')]).toEqual([
    { reason: 'lastEntry', at: ms('05T15:00') },
    { reason: 'clockIn', at: ms('05T15:30') },
  ]);
});
