import fc from 'fast-check';
import {
  balanceCourse,
  dayBalances,
  holidayYear,
  monthPeriod,
  runningTotal,
  weekBalances,
  yearBalance,
  yearPeriod,
} from '..';
import { entry, holiday, HOUR, ledgerOf, request } from './testing/fixtures';

// The naive count shares no code with the rules: it numbers the days from Monday 1 January 2024 and visits each.
const DAYS = Array.from({ length: 1_500 }, (_, n) => new Date(Date.UTC(2024, 0, 1 + n)).toISOString().slice(0, 10));

function naiveDay(n, { weeklyTargetHours, contracts, holidays }) {
  const date = DAYS[n];
  const terms = contracts.reduce(
    (best, each) => (each.from <= date && each.from >= (best?.from ?? '') ? each : best),
    null,
  );
  const hours = contracts.length > 0 ? (terms?.hoursByWeekday[n % 7] ?? 0) : weeklyTargetHours / 5;
  const works = contracts.length > 0 ? hours > 0 : n % 7 < 5;
  const off = Math.max(0, ...holidays.filter((each) => each.date === date).map((each) => (each.halfDay ? 0.5 : 1)));
  return { hours, open: works ? 1 - off : 0 };
}

function naiveShare(n, absence, facts) {
  const date = DAYS[n];
  if (date < absence.startDate || date > absence.endDate) return 0;
  const half = (date === absence.startDate && absence.halfDayStart) || (date === absence.endDate && absence.halfDayEnd);
  return Math.min(naiveDay(n, facts).open, half ? 0.5 : 1);
}

function naiveFigures(prefix, today, facts) {
  let [target, actual] = [0, 0];
  DAYS.forEach((date, n) => {
    if (!date.startsWith(prefix) || date > today) return;
    const { hours, open } = naiveDay(n, facts);
    const shares = facts.requests
      .filter((each) => each.status === 'approved')
      .map((each) => naiveShare(n, each, facts));
    target += hours * HOUR * (open - Math.max(0, ...shares));
    for (const each of facts.entries) if (each.date === date && !each.deleted) actual += each.seconds;
  });
  return { target, actual };
}

const dayNumber = fc.integer({ min: 0, max: 1_400 });
const date = dayNumber.map((n) => DAYS[n]);
const dayHours = fc.constantFrom(0, 0, 4, 7.7, 7.466, 8, 10);
const absence = fc
  .tuple(
    dayNumber,
    fc.nat(60),
    fc.record({
      halfDayStart: fc.boolean(),
      halfDayEnd: fc.boolean(),
      type: fc.constantFrom('holiday', 'other'),
      status: fc.constantFrom('approved', 'approved', 'pending', 'declined', 'withdrawn'),
    }),
  )
  .map(([n, length, more]) => request(DAYS[n], DAYS[n + length], more));
const many = (item, maxLength) => fc.array(item, { maxLength, size: 'max' });
const someFacts = fc.record({
  weeklyTargetHours: fc.constantFrom(0, 20, 37.33, 38.5, 40, 41),
  contracts: many(fc.record({ from: date, hoursByWeekday: fc.array(dayHours, { minLength: 7, maxLength: 7 }) }), 4),
  holidays: many(
    fc.tuple(date, fc.boolean()).map(([day, halfDay]) => holiday(day, { halfDay })),
    80,
  ),
  requests: many(absence, 15),
  entries: many(
    fc.tuple(date, fc.nat(86_400), fc.nat(9)).map(([day, seconds, n]) => entry(day, seconds, { deleted: n === 0 })),
    150,
  ),
});

const sum = (list, field) => list.reduce((total, each) => total + each[field], 0);
const holds = (check) =>
  fc.assert(
    fc.property(date, someFacts, (today, facts) => check(today, facts, ledgerOf(today, facts))),
    { seed: 5, numRuns: 40 },
  );

describe.each(['Europe/Berlin', 'America/Sao_Paulo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in %s', (zone) => {
  beforeAll(() => vi.stubEnv('TZ', zone));
  afterAll(() => vi.unstubAllEnvs());

  it('runs in that zone', () => expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone));

  it('agrees with a day-by-day count, and days sum to weeks and months, and months to the year', () =>
    holds((today, facts, ledger) => {
      const year = yearBalance(Number(today.slice(0, 4)), ledger);
      for (const month of year.months) {
        const naive = naiveFigures(month.month, today, facts);
        const days = dayBalances(monthPeriod(month.month), today, ledger.plan, facts.entries);
        expect(month.target).toBeCloseTo(naive.target, 1);
        expect(month.actual).toBe(naive.actual);
        expect(month.wholeTarget).toBeCloseTo(naiveFigures(month.month, '2999', facts).target, 1);
        for (const parts of [days, weekBalances(days)]) {
          expect([sum(parts, 'target'), sum(parts, 'actual')]).toEqual([month.target, month.actual]);
        }
      }
      expect([sum(year.months, 'target'), sum(year.months, 'actual')]).toEqual([year.target, year.actual]);
      const course = balanceCourse(dayBalances(yearPeriod(year.year), today, ledger.plan, facts.entries));
      expect(course.at(-1)).toEqual({ date: today, difference: year.difference });
    }));

  it('runs a total that agrees with that count, in lines that add up', () =>
    holds((today, facts, ledger) => {
      const total = runningTotal(Number(today.slice(0, 4)), [], ledger);
      const [firstYear] = [today, ...facts.contracts.map(({ from }) => from)].map((day) => day.slice(0, 4)).sort();
      const years = ['2024', '2025', '2026', '2027'].filter((year) => year >= firstYear);
      const naive = years.map((year) => naiveFigures(year, today, facts));
      expect(Math.abs(total.difference - (sum(naive, 'actual') - sum(naive, 'target')))).toBeLessThanOrEqual(60);
      expect(sum(total.years, 'difference') + total.rounding).toBe(total.difference);
    }));

  it('charges the holiday account what that count charges', () =>
    holds((today, facts, { plan }) => {
      const book = {
        user: { holidayEntitlementDays: 25 },
        accounts: [],
        requests: facts.requests,
        calendar: plan.calendar,
      };
      const charged = facts.requests.filter(
        ({ type, status }) => type === 'holiday' && /pending|approved/.test(status),
      );
      let used = 0;
      DAYS.forEach(
        (day, n) => day.startsWith('2025') && charged.forEach((each) => (used += naiveShare(n, each, facts))),
      );
      const account = holidayYear(2025, today, book);
      expect([account.taken + account.planned + account.pending, account.available]).toEqual([used, 25 - used]);
    }));
});
