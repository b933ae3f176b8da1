import {
  absenceDays,
  admitAbsence,
  checkAbsence,
  contractsDuring,
  holidayCost,
  holidayYear,
  previewAbsence,
  withdrawAbsence,
} from '..';
import { approved, calendarOf, contract, holiday, request } from '../balance/testing/fixtures';

const calendar = calendarOf({
  holidays: [holiday('2027-01-01'), holiday('2027-05-06'), holiday('2027-12-24', { halfDay: true })],
});
const bookOf = (requests, accounts = [], holidayEntitlementDays = 25) => ({
  user: { holidayEntitlementDays },
  accounts,
  requests,
  calendar,
});
const refusal = (code) => expect.objectContaining({ code });

describe('the days of a request', () => {
  it.each([
    ['a week with a public holiday', request('2027-05-03', '2027-05-07'), 4],
    ['a half last day that is a Saturday', request('2027-03-04', '2027-03-06', { halfDayEnd: true }), 2],
    ['one day with both flags', request('2027-03-02', '2027-03-02', { halfDayStart: true, halfDayEnd: true }), 0.5],
    ['half days at both ends', request('2027-03-01', '2027-03-03', { halfDayStart: true, halfDayEnd: true }), 2],
    ['the turn of the year', request('2026-12-28', '2027-01-05'), 6],
    ['a half public holiday', request('2027-12-24'), 0.5],
    ['the other half of a half public holiday', request('2027-12-24', '2027-12-24', { halfDayStart: true }), 0.5],
  ])('counts %s', (_, absence, days) => expect(absenceDays(absence, calendar)).toBe(days));

  it('counts only the days that a contract has hours for', () => {
    const fourDays = calendarOf({ contracts: [contract('2027-03-02', 8, 8, 8, 0, 0, 4)] });
    expect(absenceDays(request('2027-03-01', '2027-03-07'), fourDays)).toBe(3);
  });

  it('counts Monday to Friday for someone with no target hours and no contract', () => {
    expect(absenceDays(request('2027-03-01', '2027-03-07'), calendarOf({ weeklyTargetHours: 0 }))).toBe(5);
  });

  it('lets a whole public holiday outrank a half one, and ignores a deleted one', () => {
    const holidays = [holiday('2027-03-01', { halfDay: true }), holiday('2027-03-01')];
    holidays.push(holiday('2027-03-02', { deleted: true }));
    expect(absenceDays(request('2027-03-01', '2027-03-02'), calendarOf({ holidays }))).toBe(1);
  });
});

describe('checking a request', () => {
  it.each([
    ['absence_ends_early', request('2027-03-02', '2027-03-01')],
    ['absence_too_long', request('2027-03-01', '2029-03-02')],
    ['absence_no_working_day', request('2027-05-06', '2027-05-06', { halfDayStart: true })],
    ['absence_no_working_day', request('2027-03-06', '2027-03-07')],
  ])('refuses with %s', (code, absence) => expect(() => checkAbsence(absence, [], calendar)).toThrow(refusal(code)));

  it('refuses a half day on a pending day until that is withdrawn', () => {
    const first = request('2027-03-02');
    const half = request('2027-03-02', '2027-03-02', { id: 'half', halfDayStart: true });
    expect(() => checkAbsence(half, [first], calendar)).toThrow(refusal('absence_overlap'));
    expect(() => checkAbsence(half, [withdrawAbsence(first)], calendar)).not.toThrow();
  });

  it('finds no overlap with itself, a neighbour, or a declined or deleted request', () => {
    const absence = request('2027-03-02', '2027-03-03');
    const others = [absence, approved('2027-03-01'), approved('2027-03-04')];
    others.push(request('2027-03-02', '2027-03-02', { status: 'declined' }));
    others.push(approved('2027-03-03', '2027-03-03', { deleted: true }));
    expect(() => checkAbsence(absence, others, calendar)).not.toThrow();
  });
});

describe('the holiday account', () => {
  it('tells taken, planned and pending days apart, and leaves out the rest', () => {
    const requests = [
      approved('2027-03-01', '2027-03-02'),
      approved('2027-06-01', '2027-06-03'),
      approved('2027-07-05', '2027-07-08'),
      request('2027-08-02', '2027-08-02', { halfDayStart: true }),
      approved('2027-09-01', '2027-09-01', { type: 'other' }),
      request('2027-09-02', '2027-09-02', { status: 'declined' }),
      request('2027-09-03', '2027-09-03', { status: 'withdrawn' }),
    ];
    const accounts = [{ year: 2027, entitlementDays: 28, carriedOverDays: 2, deleted: false }];
    expect(holidayYear(2027, '2027-06-01', bookOf(requests, accounts))).toEqual({
      year: 2027,
      entitlement: 28,
      carriedOver: 2,
      taken: 5,
      planned: 4,
      pending: 0.5,
      available: 20.5,
    });
  });

  it('charges each day to its own year, whatever `days` says', () => {
    const book = bookOf([request('2026-12-28', '2027-01-05', { days: 99 })]);
    expect([2026, 2027].map((year) => holidayYear(year, '2026-11-02', book).pending)).toEqual([4, 2]);
  });

  it("leaves this year alone for a request in the next, which uses the user's entitlement", () => {
    const accounts = [{ year: 2027, entitlementDays: 30, carriedOverDays: 0, deleted: false }];
    const book = bookOf([request('2028-01-10', '2028-01-14')], accounts);
    expect(holidayYear(2027, '2027-11-02', book)).toMatchObject({ pending: 0, available: 30 });
    expect(holidayYear(2028, '2027-11-02', book)).toMatchObject({ entitlement: 25, pending: 5, available: 20 });
  });

  it('says what a request leaves of each year, without counting its stored version twice', () => {
    const absence = request('2026-12-28', '2027-01-05');
    expect(holidayCost(absence, '2026-11-02', bookOf([absence], [], 3.3))).toEqual([
      { year: 2026, days: 4, availableAfter: -0.7 },
      { year: 2027, days: 2, availableAfter: 1.3 },
    ]);
  });
});

describe('the preview of a request', () => {
  const preview = (absence, requests = []) => previewAbsence(absence, '2027-01-04', bookOf(requests));

  it('names the public holidays in it, and charges only holiday to the account', () => {
    const week = request('2027-05-03', '2027-05-07');
    const cheaper = { days: 4, holidays: [holiday('2027-05-06')] };
    expect(preview(week)).toEqual({ ...cheaper, costs: [{ year: 2027, days: 4, availableAfter: 21 }] });
    expect(preview({ ...week, type: 'other' })).toEqual({ ...cheaper, costs: [] });
  });

  it('names the request that it overlaps', () => {
    const overlap = approved('2027-05-07');
    expect(preview(request('2027-05-03', '2027-05-07'), [overlap])).toEqual({
      fault: refusal('absence_overlap'),
      overlap,
    });
  });
});

it('finds the contracts in force during a period', () => {
  const contracts = ['2028-01-01', '2027-07-01', '2027-01-01', '2025-01-01'].map((from) => contract(from, 8));
  const found = contractsDuring({ first: '2027-01-01', last: '2027-12-31' }, contracts);
  expect(found.map(({ from }) => from)).toEqual(['2027-01-01', '2027-07-01']);
});

describe('admitting a write from the app', () => {
  const stored = request('2027-03-01', '2027-03-02', { id: 'a' });
  const withdrawn = { ...stored, status: 'withdrawn' };
  const admit = (sent, { wins = true, ...more } = {}) =>
    admitAbsence({ sent, stored: undefined, verdict: { wins }, others: [], calendar, ...more });

  it('derives the days', () => expect(admit({ ...stored, days: 0.5 }).record.days).toBe(2));

  it.each(['approved', 'declined'])('never lets the app set %s', (status) => {
    expect(() => admit({ ...stored, status })).toThrow(refusal('absence_office_decides'));
    expect(() => admit({ ...stored, status }, { stored })).toThrow(refusal('absence_office_decides'));
  });

  it.each([true, false])('keeps a decided request when a withdrawal arrives (later stamp: %s)', (wins) => {
    for (const status of ['approved', 'declined']) {
      expect(() => admit(withdrawn, { stored: { ...stored, status }, wins })).toThrow(refusal('absence_locked'));
    }
  });

  it('refuses an overlap, but not one with its own stored version', () => {
    expect(() => admit({ ...stored, id: 'b' }, { others: [stored] })).toThrow(refusal('absence_overlap'));
    expect(admit({ ...stored, comment: 'Hi' }, { stored, others: [stored] }).record.comment).toBe('Hi');
  });

  it('withdraws a request that overlaps or has lost its working days, and changes nothing else', () => {
    const closed = calendarOf({ holidays: [holiday('2027-03-01'), holiday('2027-03-02')] });
    const others = [approved('2027-03-01')];
    const { record } = admit({ ...withdrawn, endDate: '2020-01-01' }, { stored, others, calendar: closed });
    expect(record).toEqual(withdrawn);
  });

  it('neither revives a withdrawn request nor takes an older write', () => {
    expect(admit(stored, { stored: withdrawn })).toBeNull();
    expect(admit({ ...stored, comment: 'Old' }, { stored, wins: false })).toBeNull();
  });
});
