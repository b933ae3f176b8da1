import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addPublicHoliday, book, decide, fullTimeFrom, HOUR, requestAbsence } from '../support/balance';
import { openDevice, startCompany } from './support';

// Friday 1 January is the year's first working day, since this company has no holiday on it.
const newYear = await startCompany({ now: '2027-01-01T18:00:00+01:00' });
const company = await startCompany({ now: '2027-05-10T12:00:00+02:00' });
afterAll(() => [newYear, company].forEach((each) => each.close()));
const { work } = await company.addProject('Website', 'Design');
await addPublicHoliday(company, '2027-05-06', 'Ascension Day');

async function openBalance(at, person, options = {}) {
  const device = await openDevice(at, { as: person, ...options });
  await device.byId('balance-tile').click();
  const figures = (prefix) =>
    Promise.all(['target', 'actual', 'difference'].map((name) => device.byId(`${prefix}-${name}`).textContent()));
  return Object.assign(device, {
    showsFigures: (prefix) => expect.poll(() => figures(prefix)),
    shows: (id) => expect.poll(() => device.byId(id).innerText()),
  });
}

/** Since Monday 3 May: a long day, an unbooked one, a half day off, work on the holiday, a short day, and today. */
async function hireWithOneWeek() {
  const person = await company.hire(fullTimeFrom('2027-05-03'));
  await decide(company, await requestAbsence(person, '2027-05-05', '2027-05-05', { halfDayStart: true }), 'approve');
  await book(person, work, '2027-05-03', 9.5 * HOUR, { description: '=1+1; "Büro"' });
  await book(person, work, '2027-05-05', 4 * HOUR);
  await book(person, work, '2027-05-06', 3 * HOUR);
  await book(person, work, '2027-05-07', 7 * HOUR);
  await book(person, work, '2027-05-10', 3 * HOUR);
  await person.api.must('post', '/presence', { id: `in-${person.id}`, date: '2027-05-03', from: '08:00', to: '18:00' });
  return person;
}

test('acceptance 11: nine hours on the first working day show 8:00, 9:00 and +1:00', async () => {
  const person = await newYear.hire();
  await book(person, (await newYear.addProject('Website', 'Design')).work, '2027-01-01', 9 * HOUR);
  const device = await openBalance(newYear, person);
  await device.showsFigures('balance').toEqual(['8:00', '9:00', '+1:00']);
  await device.button(/^Jan \+1:00 9:00 of 8:00 to date Overtime.*January: Target 8 hours/).waitFor();
  await device.byId('balance-course').waitFor();
  expect(await device.accessFaults()).toEqual([]);

  await device.button(/^Feb Target 160:00/).click();
  await device.shows('month-target').toBe('160:00');
  expect(await device.byId('month-difference').count()).toBe(0);
});

test('the year explains itself, and booking a forgotten day offline changes it at once', async () => {
  const device = await openBalance(company, await hireWithOneWeek());
  await device.showsFigures('balance').toEqual(['36:00', '26:30', '-9:30']);
  await device.shows('balance-yesterday').toBe('-4:30');
  await device.shows('balance-left').toBe('5:00');
  await device.shows('balance-done-at').toMatch(/^Done at 17:0\d if you start now$/);
  await device
    .shows('worked-out')
    .toMatch(/Working days\s+6\s+Public holidays\s+-1\s+Approved absence days\s+-0\.5\s+4\.5 days × 8:00\s+36:00/);

  await device.setOffline(true);
  await device.byId('unbooked-2027-05-04').click();
  await device.byId('entry-save').click();
  await device.showsFigures('balance').toEqual(['36:00', '34:30', '-1:30']);
  expect(await device.byText('Nothing booked').count()).toBe(0);
});

test("a month shows its days and why their targets differ, and leads to a day's entries", async () => {
  const device = await openBalance(company, await hireWithOneWeek());
  await device.byId('balance-month-2027-05').click();
  await device.showsFigures('month').toEqual(['36:00', '26:30', '-9:30']);
  await device.shows('day-row-2027-05-03').toMatch(/8:00\s+9:30\s+\+1:30\s+Present 10:00/);
  await device.shows('day-row-2027-05-05').toMatch(/4:00\s+4:00\s+0:00\s+Holiday \(half day\)/);
  await device.shows('day-row-2027-05-06').toMatch(/0:00\s+3:00\s+\+3:00\s+Ascension Day/);
  // Its calendar cell and its row.
  expect(await device.button(/6 May\. Ascension Day\. Target 0 hours, actual 3 hours, 3 hours Overtime/).count()).toBe(
    2,
  );
  expect(await device.accessFaults()).toEqual([]);

  await device.byId('calendar-2027-05-07').click();
  await device.showsFigures('balance-day').toEqual(['8:00', '7:00', '-1:00']);
  await device.shows('entry-duration').toBe('7:00');
  expect(await device.accessFaults()).toEqual([]);
  await device.byId('balance-day-add').click();
  await device.byId('entry-save').waitFor();
});

test("a German timesheet opens in columns, with the user's text kept as text", async () => {
  const device = await openBalance(company, await hireWithOneWeek(), { locale: 'de-DE' });
  await device.byId('balance-month-2027-05').click();
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.byId('share-timesheet').click()]);
  const rows = parse(readFileSync(await download.path()), { bom: true, delimiter: ';', columns: true });
  expect(download.suggestedFilename()).toBe('Stundenzettel-2027-05.csv');
  expect(rows[2]).toMatchObject({ Datum: '2027-05-03', Projekt: 'Website', Beschreibung: `'=1+1; "Büro"` });
  expect(rows.at(-1)).toMatchObject({ Datum: 'Summe', 'Ist (Stunden)': '26,5', 'Tagesdifferenz (Stunden)': '-9,5' });
});

test('the running total adds earlier years and adjustments, and a running timer stays beside the actual', async () => {
  const person = await company.hire({
    contracts: [...fullTimeFrom('2026-12-31').contracts, { from: '2027-01-01', hoursByWeekday: [0, 0, 0, 0, 0, 0, 0] }],
    adjustments: [{ date: '2026-12-31', seconds: 5 * HOUR, note: 'Opening balance' }],
  });
  await book(person, work, '2026-12-31', 10 * HOUR);
  await book(person, work, '2027-05-10', HOUR, { startedAt: new Date(company.now() - 2 * HOUR * 1000).toISOString() });
  const device = await openBalance(company, person);
  await device.showsFigures('balance').toEqual(['0:00', '1:00', '+1:00']);
  await device.shows('balance-timer').toMatch(/has run for 2:0\d/);
  await device
    .shows('running-total')
    .toMatch(/2026\s+\+2:00\s+2027\s+\+1:00\s+Opening balance[^+]+\+5:00\s+Running total\s+\+8:00/);
  await device.button('Previous year').click();
  await device.showsFigures('balance').toEqual(['8:00', '10:00', '+2:00']);
  await device.shows('balance-running-total').toBe('+7:00');
  expect(await device.button('Previous year').isDisabled()).toBe(true);
});

test('a timer from last night is not taken for work on today, and its own day shows it', async () => {
  const person = await company.hire(fullTimeFrom('2027-05-03'));
  await book(person, work, '2027-05-09', HOUR, { startedAt: '2027-05-09T21:00:00.000Z' });
  const device = await openBalance(company, person);
  await device.shows('balance-timer').toMatch(/has run for 13:\d\d h.* counts to 9 May 2027/);
  await device.shows('balance-done-at').toMatch(/if you start now$/);
  await device.open('balance/day?date=2027-05-09');
  await device.showsFigures('balance-day').toEqual(['0:00', '1:00', '+1:00']);
  await device.shows('balance-timer').toMatch(/has run for 13:\d\d h.* joins the actual/);
});

test('the parts of the target add up by hand, also where half days end on half a minute', async () => {
  const person = await company.hire({
    contracts: [{ from: '2027-05-03', hoursByWeekday: [0, 7.75, 4.25, 0, 0, 0, 0] }],
  });
  const halfDays = await requestAbsence(person, '2027-05-04', '2027-05-05', { halfDayStart: true, halfDayEnd: true });
  await decide(company, halfDays, 'approve');
  const device = await openBalance(company, person);
  await device.shows('worked-out').toMatch(/3:52:30 \+ 2:07:30\s+-6:00/);
});
