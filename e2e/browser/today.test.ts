import { HOUR, MINUTE, startWorkday, TODAY } from '../support/workday';
import { openDevice } from './support';
import { addEntry, countOf, startTimerOn, textOf } from './support/time';

const { company, site, audit, begin } = await startWorkday();
afterAll(company.close);

test('acceptance 1: a new account shows the empty hint and a total of 0:00', async () => {
  const device = await openDevice(company, { as: await begin() });
  await device.byText('No entries today — start a timer.').waitFor();
  await textOf(device, 'day-total').toEqual(['0:00']);
  await textOf(device, 'day-target').toEqual(['of 8:00']);
  expect(await device.accessFaults()).toEqual([]);
});

test('acceptance 2: a timer stopped after 2 minutes leaves one entry of 0:02', async () => {
  const person = await begin();
  const device = await openDevice(company, { as: person });
  await startTimerOn(device, 'Website');
  await device.passTime(2 * MINUTE);
  await device.byId('stop-timer').click();
  await textOf(device, 'entry-duration').toEqual(['0:02']);
  await expect.poll(person.entries).toMatchObject([{ ...site.work, startedAt: null, billable: true }]);
});

test('acceptance 3: starting a timer on B stops the one on A', async () => {
  const person = await begin();
  await person.book({ ...audit.work, date: '2027-02-26' });
  const device = await openDevice(company, { as: person });
  await startTimerOn(device, 'Website');
  await device.passTime(10 * MINUTE);
  await device.button('Start Audit Interviews').click();
  await device.byId('running-timer').filter({ hasText: 'Audit' }).waitFor();
  await textOf(device, 'entry-duration').toEqual(['0:10']);
  await countOf(device, 'pending-sync').toBe(0);
  expect((await person.entries()).filter(({ startedAt }) => startedAt)).toMatchObject([audit.work]);
});

test('acceptance 7: a clock-in and an entry made offline show "pending sync" until they are synced', async () => {
  const person = await begin();
  const device = await openDevice(company, { as: person });
  await device.setOffline(true);
  await device.byId('clock-button').click();
  await addEntry(device, 'Website', '1:30');
  await textOf(device, 'pending-sync').toEqual([
    expect.stringContaining('pending sync'),
    expect.stringContaining('pending sync'),
  ]);
  expect(await person.entries()).toEqual([]);

  await device.setOffline(false);
  await countOf(device, 'pending-sync').toBe(0);
  expect(await person.entries()).toMatchObject([{ seconds: 5_400 }]);
  expect(await person.presences()).toMatchObject([{ to: null, source: 'app' }]);
});

test('clock in, run a timer offline, restart, reconnect, and see the same on a second device', async () => {
  const person = await begin();
  const device = await openDevice(company, { as: person });
  await device.byId('clock-button').click();
  await expect.poll(person.presences).toHaveLength(1);

  await device.page.evaluate('navigator.serviceWorker.ready');
  await device.setOffline(true);
  await startTimerOn(device, 'Website');
  await device.passTime(20 * MINUTE);
  await device.restart();
  await textOf(device, 'timer-elapsed').toEqual([expect.stringMatching(/^0:2\d:\d\d$/)]);
  await device.byId('stop-timer').click();
  await device.byId('entry').waitFor();
  await device.restart();
  await countOf(device, 'pending-sync').toBe(1);
  expect(await person.entries()).toEqual([]);

  await device.setOffline(false);
  await countOf(device, 'pending-sync').toBe(0);
  const second = await openDevice(company, { as: person });
  for (const id of ['entry', 'day-total', 'clock-button']) {
    await textOf(second, id).toEqual(await device.byId(id).allInnerTexts());
  }
  await textOf(second, 'day-total').toEqual([expect.stringMatching(/^0:2\d$/)]);
  await second.byText(/^Clocked in since 09:0\d$/).waitFor();
});

test('the clock state, the timer, the total and the first entry show without scrolling', async () => {
  const person = await begin(`${TODAY}T14:00`);
  const others = [await company.addProject('Shop', 'Build'), await company.addProject('Training', 'Prepare')];
  for (const { work } of [audit, ...others]) await person.book(work);
  await person.book({ seconds: 0, startedAt: `${TODAY}T13:00:00+01:00` });
  await person.attend('08:00', null);
  const device = await openDevice(company, { as: person });
  await countOf(device, 'quick-start').toBe(4);
  const footer = await device.byId('add-entry').boundingBox();
  for (const id of ['clock-status', 'running-timer', 'day-total', 'entry']) {
    const { y, height } = await device.byId(id).first().boundingBox();
    expect(y + height, id).toBeLessThan(footer.y - 12);
  }
  expect(await device.accessFaults()).toEqual([]);

  await device.byId('clock-pulse').waitFor();
  await device.page.emulateMedia({ reducedMotion: 'reduce' });
  await countOf(device, 'clock-pulse').toBe(0);
});

test('Today reads only this month and the one before, whatever the history', async () => {
  const person = await begin();
  for (const date of ['2025-06-02', '2026-12-01', '2027-01-04', '2027-02-01', TODAY]) await person.book({ date });
  const device = await openDevice(company, { as: person });
  await device.byId('entry').waitFor();
  await device.page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    window.keysRead = [];
    IDBObjectStore.prototype.get = function (key) {
      window.keysRead.push(key);
      return get.call(this, key);
    };
  });
  await device.restart();
  await device.byId('quick-start').click();
  await device.byId('running-timer').waitFor();
  await device.byId('balance-tile-difference').waitFor();
  const keys = await device.page.evaluate('keysRead');
  expect(keys.flatMap((key) => key.split('time-entries/shelf/').slice(1)).sort()).toEqual(['2027-02', '2027-03']);
});

test('an entry is continued in one tap, and its start can be moved back', async () => {
  const person = await begin(`${TODAY}T11:00`);
  const { id } = await person.book({ description: 'Logo' });
  const device = await openDevice(company, { as: person });
  await device.byId('continue-entry').click();
  await device.byId('running-timer').click();
  await device.byId('entry-start').fill('20m');
  await device.byText(/1:20 h so far/).waitFor();
  await device.byId('entry-description').fill('Logo and fonts');
  await device.byId('entry-save').click();
  await device.byId('stop-timer').click();
  await textOf(device, 'entry-duration').toEqual(['1:20']);
  await expect.poll(person.entries).toMatchObject([{ id, description: 'Logo and fonts', startedAt: null }]);
});

test('the second half of a double tap does not reverse the first', async () => {
  const person = await begin();
  await person.book({ date: '2027-02-26' });
  const device = await openDevice(company, { as: person });
  const now = company.now();
  await device.context.clock.setFixedTime(now);
  for (const [id, shown] of [
    ['clock-button', 'clock-pulse'],
    ['quick-start', 'running-timer'],
  ]) {
    await device.byId(id).click();
    await device.byId(shown).waitFor();
    await device.byId(id).click();
  }
  await device.context.clock.setFixedTime(now + 2 * MINUTE);
  await device.byId('quick-start').click();
  await textOf(device, 'entry-duration').toEqual(['0:02']);
  await expect.poll(person.presences).toMatchObject([{ to: null }]);
});

test('a clock-out can be undone', async () => {
  const person = await begin();
  await person.attend('08:00', null);
  const device = await openDevice(company, { as: person });
  await device.byId('clock-button').click();
  await expect.poll(person.shifts).toEqual([expect.stringMatching(/08:00-09:0\d$/)]);
  await device.button('Undo').click();
  await device.byText('Clocked in since 08:00').waitFor();
  await expect.poll(person.shifts).toEqual([`${TODAY} 08:00-null`]);
});

test('left open over midnight, Today shows the new date and 0:00, and the timer counts on', async () => {
  const person = await begin(`${TODAY}T23:55`);
  await person.book({ seconds: 2 * HOUR });
  await person.book({ seconds: 0, startedAt: `${TODAY}T23:00:00+01:00` });
  await person.attend('22:00', null);
  const device = await openDevice(company, { as: person });
  await device.byText(/^Monday,? 1 March$/).waitFor();
  await device.passTime(6 * MINUTE);
  await device.byText(/^Tuesday,? 2 March$/).waitFor();
  await textOf(device, 'day-total').toEqual(['0:00']);
  await textOf(device, 'timer-elapsed').toEqual([expect.stringMatching(/^1:0\d:\d\d$/)]);
  await device.byId('clock-button').click();
  await expect
    .poll(person.shifts)
    .toEqual([`${TODAY} 22:00-24:00`, expect.stringMatching(/^2027-03-02 00:00-00:0\d$/)]);
});
