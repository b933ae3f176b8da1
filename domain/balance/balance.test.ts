import {
  dayBalances,
  dayTarget,
  differenceThroughYesterday,
  firstBalanceYear,
  formatDifference,
  formatDuration,
  monthBalance,
  monthPeriod,
  runningTotal,
  targetParts,
  timesheetRows,
  todayOutlook,
  unbookedDays,
  weekBalances,
  weekNumberOf,
  yearBalance,
  yearFigures,
  yearPeriod,
} from '..';
import { approved, contract, entry, holiday, HOUR, ledgerOf, request } from './testing/fixtures';

const shown = ({ target, actual, difference }) =>
  [formatDuration(target), formatDuration(actual), formatDifference(difference)].join(' ');
const targetOn = (date, facts) => formatDuration(dayTarget(date, ledgerOf(date, facts).plan).seconds);
const fullTime = (from) => contract(from, 8, 8, 8, 8, 8);
const daysOf = (month, today, facts) =>
  dayBalances(monthPeriod(month), today, ledgerOf(today, facts).plan, facts.entries ?? []);

describe('the target', () => {
  it('is a fifth of the weekly hours', () => expect(targetOn('2027-03-02', { weeklyTargetHours: 41 })).toBe('8:12'));

  it('does not drift over a year where a day is no whole number of seconds', () => {
    const { target } = yearFigures(2027, ledgerOf('2027-12-31', { weeklyTargetHours: 37.33 }));
    expect(target).toBeCloseTo((261 * 37.33 * HOUR) / 5, 0);
  });

  it('starts with the first contract', () => {
    const facts = { contracts: [fullTime('2027-03-01')], entries: [entry('2027-03-01', 8 * HOUR)] };
    expect(shown(yearFigures(2027, ledgerOf('2027-03-01', facts)))).toBe('8:00 8:00 0:00');
  });

  it('keeps the past when the hours change', () => {
    const ledger = ledgerOf('2027-04-01', {
      contracts: [fullTime('2027-03-01'), contract('2026-01-01', 4, 4, 4, 4, 4)],
    });
    expect(['2027-02', '2027-03'].map((month) => monthBalance(month, ledger).target / HOUR)).toEqual([80, 184]);
  });

  it('is halved by an approved half day of either type, and by a half public holiday', () => {
    for (const type of ['holiday', 'other']) {
      const requests = [approved('2027-03-02', '2027-03-02', { halfDayStart: true, type })];
      expect(targetOn('2027-03-02', { requests })).toBe('4:00');
    }
    expect(targetOn('2027-12-24', { holidays: [holiday('2027-12-24', { halfDay: true })] })).toBe('4:00');
  });

  it.each(['pending', 'declined', 'withdrawn'])('is not lowered by a %s request', (status) => {
    expect(targetOn('2027-03-02', { requests: [request('2027-03-02', '2027-03-02', { status })] })).toBe('8:00');
  });

  it('takes a day off once, and none for a holiday on a Saturday', () => {
    const { plan } = ledgerOf('2027-05-31', {
      holidays: [holiday('2027-05-01'), holiday('2027-05-06')],
      requests: [approved('2027-05-03', '2027-05-07'), approved('2027-05-07')],
    });
    expect(targetParts(monthPeriod('2027-05'), plan)).toEqual([
      { dailySeconds: 8 * HOUR, workingDays: 21, holidayDays: 1, absenceDays: 4, seconds: 16 * 8 * HOUR },
    ]);
  });

  it('explains each length of day on its own', () => {
    const { plan } = ledgerOf('2027-02-28', { contracts: [contract('2027-02-01', 9, 9, 9, 5)] });
    const parts = targetParts(yearPeriod(2027), plan).map((part) => [part.dailySeconds / HOUR, part.workingDays]);
    expect(parts).toEqual([
      [9, 144],
      [5, 48],
    ]);
  });
});

describe('the balance', () => {
  it('shows 8:00, 9:00 and +1:00 after one working day of nine hours', () => {
    const ledger = ledgerOf('2027-01-01', { entries: [entry('2027-01-01', 9 * HOUR)] });
    expect(shown(yearBalance(2027, ledger))).toBe('8:00 9:00 +1:00');
  });

  it('counts 2 January to January, in week 53', () => {
    const facts = { entries: [entry('2027-01-02', 2 * HOUR)] };
    const [week] = weekBalances(daysOf('2027-01', '2027-02-01', facts));
    expect([weekNumberOf(week.first), week.first, week.last, week.actual]).toEqual([
      53,
      '2027-01-01',
      '2027-01-03',
      7_200,
    ]);
    expect([2026, 2027].map((year) => yearFigures(year, ledgerOf('2027-02-01', facts)).actual)).toEqual([0, 7_200]);
  });

  it('counts work on a public holiday as overtime', () => {
    const facts = { holidays: [holiday('2027-05-06')], entries: [entry('2027-05-06', 3 * HOUR)] };
    expect(shown(daysOf('2027-05', '2027-05-06', facts)[5])).toBe('0:00 3:00 +3:00');
  });

  it('leaves out deleted and later entries, and gives later months a target but no deficit', () => {
    const entries = [
      entry('2027-01-01', HOUR, { deleted: true }),
      entry('2027-01-05', HOUR),
      entry('2027-02-01', HOUR),
    ];
    const { months, actual } = yearBalance(2027, ledgerOf('2027-01-04', { entries }));
    expect(actual).toBe(0);
    expect(months[0]).toMatchObject({ phase: 'current', target: 16 * HOUR, wholeTarget: 168 * HOUR });
    expect(months[1]).toMatchObject({ phase: 'later', actual: 0, difference: 0, wholeTarget: 160 * HOUR });
  });

  it('shows a difference that is the shown actual less the shown target', () => {
    const ledger = ledgerOf('2027-01-01', { entries: [entry('2027-01-01', 7 * HOUR + 30)] });
    expect(shown(yearFigures(2027, ledger))).toBe('8:00 7:01 -0:59');
  });

  it('lists past working days with no entry, newest first', () => {
    const facts = {
      holidays: [holiday('2027-01-01')],
      requests: [approved('2027-01-05')],
      entries: [entry('2027-01-06', 0, { startedAt: '2027-01-06T08:00:00.000Z' })],
    };
    const dates = unbookedDays(daysOf('2027-01', '2027-01-08', facts), '2027-01-08').map(({ date }) => date);
    expect(dates).toEqual(['2027-01-07', '2027-01-04']);
  });
});

describe('the running total', () => {
  const entries = [entry('2025-06-02', HOUR), entry('2026-12-31', 10 * HOUR + 20), entry('2027-01-01', 7 * HOUR + 20)];
  const adjustments = [
    { date: '2027-01-02', seconds: 100 * HOUR, note: 'Not yet' },
    { date: '2027-01-01', seconds: -2 * HOUR, note: 'Paid out' },
    { date: '2026-12-30', seconds: 5 * HOUR, note: 'Opening balance' },
  ];
  const ledger = ledgerOf('2027-01-01', { contracts: [fullTime('2026-12-31')], entries });

  it('adds the years since the first contract and the adjustments to date, and names the rounding', () => {
    const total = runningTotal(2027, adjustments, ledger);
    expect(total.years.map(({ difference }) => formatDifference(difference))).toEqual(['+2:00', '-1:00']);
    expect(total.adjustments.map(({ note }) => note)).toEqual(['Opening balance', 'Paid out']);
    expect([total.rounding, total.difference].map(formatDifference)).toEqual(['+0:01', '+4:01']);
  });

  it('stops at the end of an earlier year', () => {
    expect(formatDifference(runningTotal(2026, adjustments, ledger).difference)).toBe('+7:00');
  });

  it('adds no earlier year without a contract, though one with entries can be opened', () => {
    const plain = ledgerOf('2027-01-01', { entries });
    expect(runningTotal(2027, [], plain).years).toEqual([{ year: 2027, difference: -HOUR }]);
    expect(firstBalanceYear(plain)).toBe(2025);
  });
});

describe("today's outlook", () => {
  const at = (time) => ({ now: Date.parse(`2027-01-04T${time}+01:00`), zone: 'Europe/Berlin' });
  const booked = [entry('2027-01-01', 9 * HOUR), entry('2027-01-04', 3 * HOUR)];
  const outlook = (timers, time) =>
    todayOutlook(ledgerOf('2027-01-04', { entries: [...booked, ...timers] }), timers, at(time));

  it('gives the difference through yesterday, what is left and when that is done', () => {
    expect(differenceThroughYesterday(ledgerOf('2027-01-04', { entries: booked }))).toBe(HOUR);
    expect(outlook([], '12:00')).toMatchObject({
      isUnderWay: false,
      left: 5 * HOUR,
      doneAt: '17:00',
    });
  });

  it('takes a running timer off what is left, but keeps it out of the actual', () => {
    const timer = entry('2027-01-04', 0, { startedAt: '2027-01-04T11:00:00.000Z' });
    const result = outlook([timer], '14:00');
    expect(result).toMatchObject({ isUnderWay: true, left: 3 * HOUR, doneAt: '17:00', today: { actual: 3 * HOUR } });
    expect(outlook([timer], '18:00')).toMatchObject({ left: 0, doneAt: null });
  });

  it('does not credit today with a timer from another day, nor promise a time after midnight', () => {
    const timer = entry('2027-01-03', 0, { startedAt: '2027-01-03T22:00:00.000Z' });
    expect(outlook([timer], '20:00')).toMatchObject({ isUnderWay: false, left: 5 * HOUR, doneAt: null });
  });
});

it("writes a timesheet to date whose columns sum to its last row, with a day's target once", () => {
  const entries = [
    entry('2027-03-01', 1_200, { description: 'Call' }),
    entry('2027-03-01', 9 * HOUR, { description: 'Visit', startTime: '08:00', endTime: '17:00' }),
    entry('2027-03-01', HOUR, { deleted: true }),
    entry('2027-03-03', HOUR),
  ];
  const days = daysOf('2027-03', '2027-03-02', { entries, holidays: [holiday('2027-03-02', { halfDay: true })] });
  const rows = timesheetRows(days, entries, (date) => (date === '2027-03-01' ? 10 * HOUR : 0), {
    heading: (column) => column,
    total: 'Total',
    work: () => ({ customer: 'C', project: 'P', task: 'T', billable: 'yes' }),
    note: (day) => day.due.holiday?.name ?? null,
  });
  expect(rows.map((row) => row.join('|'))).toEqual([
    'date|customer|project|task|description|start|end|billable|duration|actual|target|difference|present|note',
    '2027-03-01|C|P|T|Visit|08:00|17:00|yes|9:00|9|8|1.3333|10|',
    '2027-03-01|C|P|T|Call|||yes|0:20|0.3333||||',
    '2027-03-02||||||||||4|-4|0|Holiday',
    'Total||||||||9:20|9.3333|12|-2.6667|10|',
  ]);
});
