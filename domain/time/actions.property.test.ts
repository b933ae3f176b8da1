import fc from 'fast-check';
import {
  addDays,
  clockIn,
  clockOut,
  continueEntry,
  copyEntries,
  dateAt,
  editEntry,
  endPresenceAt,
  endRunAt,
  isOpen,
  isRunning,
  orFault,
  presenceSchema,
  presenceStart,
  presentSeconds,
  RuleError,
  runOf,
  startTimer,
  stopAllTimers,
  sumSeconds,
  timeEntrySchema,
} from '..';
import { entry, newId, owner, WORK } from './testing/fixtures';

const OPTIONS = { seed: 3, numRuns: 250 };
const zones = fc.constantFrom('UTC', 'Asia/Kolkata', 'Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe');
// Each lies shortly before a clock change of one of the zones.
const beginnings = fc
  .constantFrom('2027-03-27', '2027-10-30', '2027-04-02', '2027-09-03')
  .map((date) => Date.parse(`${date}T09:00Z`));
const pauses = fc.oneof(fc.nat(90), fc.nat(5 * 3_600), fc.nat(40 * 3_600));

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'start',
      'stop',
      'continue',
      'add',
      'resize',
      'move',
      'copy',
      'delete',
      'backdate',
      'settle',
      'travel',
    ),
    pause: pauses,
    pick: fc.nat(),
    seconds: fc.integer({ min: 1, max: 86_400 }),
    days: fc.integer({ min: -1, max: 1 }),
    zone: zones,
  }),
  { minLength: 5, maxLength: 30 },
);

/** What an entry stands for: its seconds, its run so far, or the real run that waits for review. */
function worth(each, now) {
  const run = isRunning(each) || each.needsReview ? runOf(each) : null;
  return run ? run.secondsBefore + ((run.to ?? now) - run.from) / 1000 : each.seconds;
}

/** The records that a step writes, and the seconds that the user means to add by it. */
function take({ kind, pick, seconds, days }, entries, moment) {
  const { now } = moment;
  const date = addDays(dateAt(moment), days);
  const chosen = entries[pick % entries.length];
  if (kind === 'start') return [startTimer(WORK, owner(), entries, moment), 0];
  if (kind === 'stop') return [stopAllTimers(entries, now), 0];
  if (kind === 'add') return [[editEntry(entry(date, 0), { timing: { seconds } }, entries, moment)], seconds];
  if (!chosen || kind === 'travel') return [[], 0];
  if (kind === 'continue') return [continueEntry(chosen, newId(), entries, moment), 0];
  if (kind === 'move') return [[editEntry(chosen, { date }, entries, moment)], 0];
  if (kind === 'delete') return [[{ ...chosen, deleted: true }], -worth(chosen, now)];
  if (kind === 'resize')
    return [[editEntry(chosen, { timing: { seconds } }, entries, moment)], seconds - worth(chosen, now)];
  if (kind === 'copy') {
    const shown = isRunning(chosen) ? worth(chosen, now) : chosen.seconds;
    return [copyEntries([chosen], { date, newId }, entries, moment), shown];
  }
  if (kind === 'backdate') {
    const moved = editEntry(chosen, { timing: { start: now - seconds * 1000 } }, entries, moment);
    return [[moved], (Date.parse(chosen.startedAt) - Date.parse(moved.startedAt)) / 1000];
  }
  const run = chosen.needsReview || isRunning(chosen) ? runOf(chosen) : null;
  return run ? [endRunAt(chosen, (run.to ?? now) - (pick % 600) * 1000, entries, moment), -(pick % 600)] : [[], 0];
}

const withWritten = (records, written) =>
  [...records.filter(({ id }) => !written.some((each) => each.id === id)), ...written].filter(
    ({ deleted }) => !deleted,
  );

test('no sequence of actions leaves two timers running, a day over 24 h or a second unaccounted for', () => {
  fc.assert(
    fc.property(zones, beginnings, steps, (zone, now, sequence) => {
      let [entries, expected, moment] = [[], 0, { now, zone }];
      for (const step of sequence) {
        if (entries.some(isRunning)) expected += step.pause;
        moment = { now: moment.now + step.pause * 1000, zone: step.kind === 'travel' ? step.zone : moment.zone };
        const outcome = orFault(() => take(step, entries, moment));
        if (!(outcome instanceof RuleError)) {
          outcome[0].forEach((written) => timeEntrySchema.parse(written));
          entries = withWritten(entries, outcome[0]);
          expected += outcome[1];
        }
        expect(entries.filter(isRunning).length).toBeLessThanOrEqual(1);
        for (const { date } of entries)
          expect(sumSeconds(entries.filter((each) => each.date === date))).toBeLessThanOrEqual(86_400);
        expect(entries.reduce((sum, each) => sum + worth(each, moment.now), 0)).toBe(expected);
      }
    }),
    OPTIONS,
  );
});

test('clocking in and out leaves at most one open presence, and the days sum to the minutes spent', () => {
  const minuteOf = (ms) => Math.floor(ms / 60_000);
  fc.assert(
    fc.property(beginnings, fc.array(fc.tuple(pauses, zones), { maxLength: 12 }), (beginning, sequence) => {
      let [presences, minutes, now] = [[], 0, beginning];
      for (const [pause, zone] of sequence) {
        const [open, before] = [presences.find(isOpen), now];
        now += pause * 1000;
        const moment = { now, zone };
        let written = open ? clockOut(presences, moment) : [clockIn({ ...owner(), source: 'app' }, presences, moment)];
        if (written[0].needsReview) written = endPresenceAt(written[0], now, moment);
        if (open) minutes += minuteOf(now) - minuteOf(before);
        else expect(minuteOf(presenceStart(written[0]))).toBe(minuteOf(now));
        written.forEach((each) => presenceSchema.parse(each));
        presences = withWritten(presences, written);
        expect(presences.filter(isOpen)).toHaveLength(open ? 0 : 1);
        expect(presentSeconds(presences)).toBe(minutes * 60);
      }
    }),
    OPTIONS,
  );
});
