import { HOUR, MINUTE, startWorkday, TODAY } from '../support/workday';
import { openDevice } from './support';
import { countOf, startTimerOn, textOf } from './support/time';

const { company, audit, begin } = await startWorkday();
afterAll(company.close);

const FRIDAY = '2027-02-26';
const SINCE_FRIDAY = { date: FRIDAY, seconds: 0, startedAt: `${FRIDAY}T16:00:00+01:00` };

test('working time shows its breaks, is added, corrected and deleted offline, and the rest is booked', async () => {
  const person = await begin(`${TODAY}T18:00`);
  await person.attend('08:00', '12:00');
  await person.book({ seconds: 6 * HOUR });
  const device = await openDevice(company, { as: person });
  await device.setOffline(true);
  await device.byId('clock-status').click();
  await device.byId('add-presence').click();
  await device.byId('presence-from').fill('1230');
  await device.byId('presence-to').fill('5');
  await device.byId('presence-save').click();
  await device.byText('The end must be after the start.').waitFor();
  await device.byId('presence-to').fill('5pm');
  expect(await device.accessFaults()).toEqual([]);
  await device.byId('presence-save').click();
  await textOf(device, 'present-total').toEqual(['8:30']);
  await textOf(device, 'break-total').toEqual(['0:30']);

  await device.byId('presence').first().click();
  await device.byId('presence-from').fill('8.15');
  await device.byId('presence-save').click();
  await device.button('Book 2:15 on Website · Design').click();
  await textOf(device, 'booked-total').toEqual(['8:15']);
  await countOf(device, 'book-unbooked').toBe(0);

  await device.byId('presence').last().click();
  await device.byId('presence-delete').click();
  await device.byId('confirm-yes').click();
  await device.button('Previous day').click();
  await device.byId('add-presence').click();
  await device.byId('presence-from').fill('22');
  await device.byId('presence-to').fill('2');
  await device.byText('This ends the next day, and is split at midnight.').waitFor();
  await device.byId('presence-save').click();
  await device.setOffline(false);
  await expect.poll(person.shifts).toEqual(['2027-02-28 22:00-24:00', `${TODAY} 00:00-02:00`, `${TODAY} 08:15-12:00`]);
});

test('Today books the missing time on the latest work in one tap, once, and it can be undone', async () => {
  const person = await begin(`${TODAY}T18:00`);
  await person.attend('08:00', '12:00');
  await person.book({ ...audit.work, date: FRIDAY });
  const device = await openDevice(company, { as: person });
  await textOf(device, 'book-unbooked').toEqual([expect.stringMatching(/4:00\s+Audit · Interviews/)]);
  await device.byId('book-unbooked').evaluate((button) => (button.click(), button.click()));
  await textOf(device, 'day-total').toEqual(['4:00']);
  await expect.poll(person.entries).toMatchObject([{}, { ...audit.work, date: TODAY, seconds: 4 * HOUR }]);
  await device.button('Undo').click();
  await textOf(device, 'day-total').toEqual(['0:00']);
});

test('with no usual work, the missing time opens in the editor', async () => {
  const person = await begin(`${TODAY}T18:00`);
  await person.attend('08:00', '12:00');
  const device = await openDevice(company, { as: person });
  await device.byId('book-unbooked').click();
  expect(await device.byId('entry-seconds').inputValue()).toBe('4:00');
});

test('the moment of a clock-out after 16 hours is still offered once the question was put off', async () => {
  const person = await begin(`${TODAY}T11:00`);
  await person.attend('18:00', null, '2027-02-28');
  const device = await openDevice(company, { as: person });
  await device.byId('clock-button').click();
  await device.byId('end-recorded').waitFor();
  await device.passTime(90 * MINUTE);
  await device.restart();
  await device.byId('set-end').click();
  await device
    .byId('end-recorded')
    .filter({ hasText: /1 Mar.*11:0/ })
    .click();
  await expect
    .poll(person.shifts)
    .toEqual(['2027-02-28 18:00-24:00', expect.stringMatching(/^2027-03-01 00:00-11:0\d$/)]);
});

test('a timer left running over the weekend is ended at the clock-out in two taps', async () => {
  const person = await begin();
  await person.book(SINCE_FRIDAY);
  await person.attend('08:00', '17:30', FRIDAY);
  const device = await openDevice(company, { as: person });
  await device.byText('Forgot to stop?').waitFor();
  await device.byId('set-end').click();
  await device.byId('end-target').waitFor();
  expect(await device.accessFaults()).toEqual([]);
  await device.byId('end-clockOut').click();
  await countOf(device, 'open-question').toBe(0);
  await expect
    .poll(person.entries)
    .toMatchObject([{ date: FRIDAY, seconds: 5_400, startedAt: null, needsReview: false }]);
});

test('stopping a forgotten timer asks for its end, which never blocks the next timer', async () => {
  const person = await begin();
  await person.book(SINCE_FRIDAY);
  const device = await openDevice(company, { as: person });
  await device.byId('stop-timer').click();
  await device.byId('end-stopped').filter({ hasText: 'Fri 8:00 + Sat 24:00 + Sun 24:00 + Mon 9:0' }).waitFor();
  await device.button('Close').click();
  await startTimerOn(device, 'Audit');

  await device.byId('set-end').click();
  await device.byId('end-time').fill('15');
  await device.byId('end-save').click();
  await device.byText('The end must be after the start.').waitFor();
  await device.byId('end-time').fill('1815');
  await device.byId('end-save').click();
  await countOf(device, 'open-question').toBe(0);
  await countOf(device, 'pending-sync').toBe(0);
  await expect
    .poll(async () => (await person.entries()).find(({ date }) => date === FRIDAY))
    .toMatchObject({ seconds: 8_100, needsReview: false });
});

test('a clock-out after more than 16 hours asks for the real end, also on a later day', async () => {
  const person = await begin();
  await person.attend('18:00', null, FRIDAY);
  const device = await openDevice(company, { as: person });
  await device.byText('Forgot to clock out?').waitFor();
  await device.byId('clock-button').click();
  await device.byId('end-date').fill('2027-02-27');
  await device.byId('end-time').fill('130');
  await device.byId('end-save').click();
  await expect.poll(person.shifts).toEqual([`${FRIDAY} 18:00-24:00`, '2027-02-27 00:00-01:30']);
  await countOf(device, 'open-question').toBe(0);
});

test('a timer that another device ended is shown for review and accepted in two taps', async () => {
  const person = await begin(`${TODAY}T10:00`);
  await person.book({ seconds: 0, startedAt: `${TODAY}T09:00:00+01:00` });
  await person.book({ ...audit.work, seconds: 0, startedAt: `${TODAY}T09:30:00+01:00` });
  const device = await openDevice(company, { as: person });
  await device.byText(/was ended when one started on another device/).waitFor();
  await device.byId('set-end').click();
  await device.byId('end-keep').click();
  await countOf(device, 'open-question').toBe(0);
  await expect
    .poll(async () => (await person.entries()).find(({ startedAt }) => !startedAt))
    .toMatchObject({ seconds: 1_800, needsReview: false });
});

test('after a stop on the web and a later one offline, the other version is taken in two taps', async () => {
  const person = await begin(`${TODAY}T11:00`);
  const running = await person.book({ seconds: 0, startedAt: `${TODAY}T09:00:00+01:00` });
  const device = await openDevice(company, { as: person });
  await device.setOffline(true);
  await person.book({ id: running.id, seconds: 2 * HOUR, startedAt: null });
  await device.passTime(360 * MINUTE);
  await device.byId('stop-timer').click();
  await device.byId('entry').waitFor();
  await device.setOffline(false);
  await countOf(device, 'pending-sync').toBe(0);
  await device.byId('sync-notice').click();
  await device.byText('2:00 · Website · Design').waitFor();
  await device
    .byId('conflict')
    .getByRole('button', { name: /^(Take|Use)/ })
    .click();
  await expect.poll(person.entries).toMatchObject([{ seconds: 2 * HOUR }]);
});
