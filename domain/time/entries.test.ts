import {
  addDays,
  continueEntry,
  copyEntries,
  dateAt,
  daySeconds,
  editEntry,
  entryChangeOf,
  entryFormFaults,
  entryFormOf,
  formatDuration,
  mondayOf,
  shareText,
  spanOf,
  startTimer,
  stopTimer,
  sumSeconds,
  weekNumberOf,
} from '..';
import { at, BERLIN, entry, HOUR, newId, owner, refusal, WORK } from './testing/fixtures';

const NOON = at('2027-03-01T12:00+01:00');
const started = (time) => startTimer(WORK, owner(), [], at(time))[0];
const timed = (from, to) => stopTimer(started(from), [], Date.parse(to));

/** Opens the editor, types over some fields and saves. */
function edit(original, typed, moment = NOON, entries = []) {
  const opened = entryFormOf(original, moment.zone);
  return editEntry(original, entryChangeOf({ ...opened, ...typed }, opened, original, moment), entries, moment);
}

describe('editing', () => {
  test('a timer started at 13:00:40 and edited to 13:00–14:00 holds 3,600 s', () => {
    const stopped = timed('2027-03-01T13:00:40+01:00', '2027-03-01T14:00:10+01:00');
    expect(spanOf(stopped, BERLIN)).toEqual({ startTime: '13:00', endTime: '14:00' });
    expect(edit(stopped, { mode: 'span' })).toMatchObject({ seconds: 3_600, startTime: '13:00', endTime: '14:00' });
  });

  test.each([3_620, 20])('an entry of %i s keeps them when only its description is edited', (seconds) => {
    expect(edit(entry('2027-03-01', seconds), { description: 'Call' })).toMatchObject({ seconds, description: 'Call' });
  });

  test('only what was typed is applied, so an edit that arrived meanwhile survives', () => {
    const opened = entry('2027-03-01', HOUR);
    const form = entryFormOf(opened, BERLIN);
    const change = entryChangeOf({ ...form, description: 'Call' }, form, opened, NOON);
    expect(editEntry({ ...opened, seconds: 2 * HOUR }, change, [], NOON)).toMatchObject({
      seconds: 2 * HOUR,
      description: 'Call',
    });
  });

  test('a typed duration replaces start and end', () => {
    const span = entry('2027-03-01', HOUR, { startTime: '09:00', endTime: '10:00' });
    expect(edit(span, { mode: 'duration', seconds: '2' })).toMatchObject({
      seconds: 2 * HOUR,
      startTime: null,
      endTime: null,
    });
  });

  test('each fault of a form names its field', () => {
    const blank = entry('2027-03-01', 0, { projectId: '', taskId: '' });
    const faults = (typed) =>
      entryFormFaults({ ...entryFormOf(blank, BERLIN), ...typed }, null, blank, NOON).map(
        ({ field, code }) => `${field} ${code}`,
      );
    expect(faults({ date: '2028-03-02', description: 'x'.repeat(10_001) })).toEqual([
      'seconds duration_required',
      'date date_too_far',
      'projectId project_required',
      'description too_long',
    ]);
    expect(faults({ projectId: 'p', mode: 'span', startTime: '10', endTime: '9' })).toEqual([
      'endTime end_before_start',
      'taskId task_required',
    ]);
    expect(faults({ ...WORK, date: '2028-03-01', seconds: '1' })).toEqual([]);
  });
});

describe('totals', () => {
  test('seconds are summed first and rounded last', () => {
    const two = [entry('2027-03-01', 3_620), entry('2027-03-01', 3_620)];
    expect([3_620, sumSeconds(two), 3_599].map(formatDuration)).toEqual(['1:00', '2:01', '1:00']);
  });

  test.each([
    [4 * HOUR, null],
    [4 * HOUR + 60, 'day_too_long'],
  ])('a day of 20:00 given %i s more, added or copied: %s', (seconds, code) => {
    const day = [entry('2027-03-01', 20 * HOUR)];
    expect(refusal(() => editEntry(entry('2027-03-01', 0), { timing: { seconds } }, day, NOON))).toBe(code);
    expect(refusal(() => copyEntries([entry('2027-02-26', seconds)], { date: '2027-03-01', newId }, day, NOON))).toBe(
      code,
    );
  });

  test('after midnight the new day holds 0:00, and the timer stays on its start date', () => {
    const running = started('2027-03-01T23:00+01:00');
    const after = at('2027-03-02T00:01+01:00');
    expect([dateAt(after), daySeconds(dateAt(after), [running], after.now)]).toEqual(['2027-03-02', 0]);
    expect(daySeconds('2027-03-01', [running], after.now)).toBe(3_660);
  });
});

describe('zones and clock changes', () => {
  test('28 March 01:30 to 03:30 is 1:00, as a timer and as start and end', () => {
    expect(timed('2027-03-28T01:30+01:00', '2027-03-28T03:30+02:00').seconds).toBe(HOUR);
    expect(edit(entry('2027-03-28', 60), { mode: 'span', startTime: '130', endTime: '330' }).seconds).toBe(HOUR);
  });

  test('a time that the clocks skip is refused', () => {
    expect(refusal(() => edit(entry('2027-03-28', 60), { mode: 'span', startTime: '230', endTime: '4' }))).toBe(
      'time_skipped',
    );
  });

  test('31 October 02:30 summer time to 06:00 is 4:30, also after editing the description', () => {
    const typed = edit(entry('2027-10-31', 60), { mode: 'span', startTime: '230', endTime: '6' });
    for (const each of [typed, timed('2027-10-31T02:30+02:00', '2027-10-31T06:00+01:00')]) {
      expect(edit(each, { description: 'Night' }, at('2027-11-02T12:00Z', 'Asia/Tokyo')).seconds).toBe(4.5 * HOUR);
    }
  });

  test('at 21:00 UTC on 25 January, a phone in Sydney books on 26 January', () => {
    expect(startTimer(WORK, owner(), [], at('2027-01-25T21:00Z', 'Australia/Sydney'))[0].date).toBe('2027-01-26');
  });

  test('a timer from 09:00 in Berlin, stopped at 11:00 in New York, holds 8:00', () => {
    expect(timed('2027-03-02T09:00+01:00', '2027-03-02T11:00-05:00')).toMatchObject({
      seconds: 8 * HOUR,
      date: '2027-03-02',
    });
  });

  test('the week after that of 21 December 2026 is week 53, and then comes week 1', () => {
    const monday = mondayOf(addDays('2026-12-21', 7));
    expect([monday, addDays(monday, 6), weekNumberOf(monday), weekNumberOf(addDays(monday, 7))]).toEqual([
      '2026-12-28',
      '2027-01-03',
      53,
      1,
    ]);
  });
});

describe('copying and sharing', () => {
  test('a copy of a running entry is a stopped one with its time so far', () => {
    const running = started('2027-03-01T10:30+01:00');
    const [copy] = copyEntries([running], { date: '2027-03-02', newId }, [], NOON);
    expect(copy).toMatchObject({ ...WORK, date: '2027-03-02', seconds: 5_400, startedAt: null });
    expect(copy.id).not.toBe(running.id);
  });

  test('a copy keeps its times, unless a clock change would alter its length', () => {
    const night = entry('2027-03-01', 2 * HOUR, { startTime: '01:30', endTime: '03:30' });
    const copyTo = (date) => copyEntries([night], { date, newId }, [], NOON)[0];
    expect(copyTo('2027-03-02')).toMatchObject({ seconds: 2 * HOUR, startTime: '01:30' });
    expect(copyTo('2027-03-28')).toMatchObject({ seconds: 2 * HOUR, startTime: null });
  });

  test('a day is copied whole or not at all', () => {
    const day = [entry('2027-03-01', 3 * HOUR), entry('2027-03-01', 3 * HOUR)];
    expect(refusal(() => copyEntries(day, { date: '2027-03-02', newId }, [entry('2027-03-02', 20 * HOUR)], NOON))).toBe(
      'day_too_long',
    );
  });

  test('the shared text is date, project, task, h:mm and description', () => {
    const share = (description) =>
      shareText(entry('2027-03-01', 5_400, { description }), { project: 'Site', task: 'Design' }, 0);
    expect([share('Logo'), share('')]).toEqual([
      '2027-03-01 · Site · Design · 1:30 · Logo',
      '2027-03-01 · Site · Design · 1:30',
    ]);
  });
});

describe('a running timer', () => {
  test('continuing an entry of today adds to it and stops the other timer', () => {
    const [earlier, running] = [entry('2027-03-01', HOUR), started('2027-03-01T11:30+01:00')];
    const [stopped, continued] = continueEntry(earlier, newId(), [earlier, running], NOON);
    expect(stopped).toMatchObject({ id: running.id, seconds: 1_800, startedAt: null });
    expect(stopTimer(continued, [], NOON.now + 600_000)).toMatchObject({ id: earlier.id, seconds: HOUR + 600 });
  });

  test.each([{ date: '2027-02-26' }, { startTime: '09:00', endTime: '10:00' }, { needsReview: true }])(
    'an entry with %j is continued in a new one',
    (more) => {
      const earlier = entry('2027-03-01', HOUR, { description: 'Logo', ...more });
      expect(continueEntry(earlier, 'next', [earlier], NOON)).toMatchObject([
        { id: 'next', date: '2027-03-01', seconds: 0, description: 'Logo' },
      ]);
    },
  );

  test.each(['1140', '11:40 am', '20m', '20 min ago', 'vor 20 Minuten'])(
    'its start can be typed as %j',
    (startTime) => {
      expect(edit(started('2027-03-01T11:55+01:00'), { startTime }).startedAt).toBe('2027-03-01T10:40:00.000Z');
    },
  );

  test.each([
    ['1h', '11:00'],
    ['1h30', '10:30'],
    ['1,5 Std', '10:30'],
    ['2 hours ago', '10:00'],
    ['-20m', '11:40'],
    ['9h', '09:00'],
    ['9h30', '09:30'],
    ['9 Uhr', '09:00'],
  ])('at noon, a start typed as %j is %s', (startTime, meant) => {
    const { startedAt } = edit(started('2027-03-01T11:55+01:00'), { startTime });
    expect(Date.parse(startedAt)).toBe(Date.parse(`2027-03-01T${meant}+01:00`));
  });

  test('its start keeps its seconds when something else is changed', () => {
    expect(edit(started('2027-03-01T11:55:40+01:00'), { description: 'Call' }).startedAt).toBe(
      '2027-03-01T10:55:40.000Z',
    );
  });

  test('a start before midnight takes the date along, and a later one than now is refused', () => {
    expect(edit(started('2027-03-02T00:05+01:00'), { startTime: '2350' }, at('2027-03-02T00:10+01:00')).date).toBe(
      '2027-03-01',
    );
    expect(refusal(() => edit(started('2027-03-01T11:55+01:00'), { startTime: '15' }))).toBe('start_in_future');
  });

  test('a continued entry cannot count the same minutes twice', () => {
    const [continued] = continueEntry(timed('2027-03-01T09:00+01:00', '2027-03-01T10:00:30+01:00'), newId(), [], NOON);
    expect(refusal(() => edit(continued, { startTime: '959' }))).toBe('start_before_last_stop');
    expect(edit(continued, { startTime: '10' }).startedAt).toBe('2027-03-01T09:00:30.000Z');
  });
});
