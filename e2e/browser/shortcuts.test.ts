import { openDevice, startCompany } from './support';
import { watchNotifications } from './support/notifications';

const company = await startCompany({ now: '2027-03-01T09:00:00+01:00' });
afterAll(company.close);
const { project, work } = await company.addProject('Website', 'Design');

const keyed = (person, action) => `shortcut/${action}?key=${person.user.shortcutKey}`;
const said = (device, text) => device.byId('toast').getByText(text).waitFor();

test('acceptance 12: the Toggle clock link clocks in with the source "shortcut" and confirms it', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  const notifications = await watchNotifications(device);
  await device.open(keyed(person, 'toggle-clock'));
  await said(device, /^Clocked in at 09:\d\d\.$/);
  await expect.poll(() => person.list('presence')).toMatchObject([{ to: null, source: 'shortcut', deleted: false }]);
  expect(await notifications.shown()).toEqual([{ title: 'Toggle clock', body: expect.stringMatching(/^Clocked in/) }]);
  await device.screenshot('shortcut-ran');

  await device.passTime(60_000);
  await device.restart();
  await device.byId('tab-more').waitFor();
  expect(device.page.url()).not.toContain('shortcut');
  await device.open(keyed(person, 'clock-in'));
  await said(device, 'You are already clocked in.');
});

test('a link runs from a cold start with no signal, a repeat does not, and Undo takes a run back', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  await device.restart();
  await device.setOffline(true);
  // Held still, so that a slow machine cannot carry the repeat past its five seconds.
  await device.context.clock.setFixedTime(company.now());
  await device.open(keyed(person, 'toggle-clock'));
  await said(device, /^Clocked in/);
  await device.open(keyed(person, 'toggle-clock'));
  await said(device, /ran a moment ago/);

  await device.context.clock.setFixedTime(company.now() + 120_000);
  await device.open(keyed(person, 'toggle-clock'));
  await said(device, /^Clocked out at/);
  await device.button('Undo').click();
  await company.passTime(120_000);
  await device.setOffline(false);
  await expect.poll(() => device.network.requests.filter((line) => line.startsWith('PUT /presence'))).not.toEqual([]);
  await expect.poll(() => person.list('presence')).toMatchObject([{ to: null, deleted: false }]);
});

test('a link without the key asks first, and a wrong link changes nothing', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  await device.open(keyed(person, 'make-coffee'));
  await said(device, /does not know this shortcut/);
  await device.open(`${keyed(person, 'start-timer')}&project=gone`);
  await said(device, 'This project does not exist.');
  await device.open('shortcut/clock-in?key=not-the-key');
  await device.button('Cancel').click();

  await device.open(`shortcut/start-timer?project=${project.id}`);
  await device.byText('Start timer for Website').waitFor();
  await device.screenshot('shortcut-asks');
  await device.button('Run').click();
  await said(device, 'Timer started: Website · Design');
  await expect.poll(() => person.list('time-entries')).toMatchObject([{ ...work, startedAt: expect.any(String) }]);
  expect(await person.list('presence')).toEqual([]);
});

test('signed out, a link says that it did not run, and does not run after the sign-in', async () => {
  const person = await company.hire();
  const device = await openDevice(company);
  await device.open(keyed(person, 'clock-in'));
  await said(device, 'The shortcut did not run, because you are not signed in.');
  await device.signIn(person);
  await device.open(keyed(person, 'clock-out'));
  await said(device, 'You are not clocked in.');
});

test.each([false, true])(
  'the screen copies and tests links, and a reset key makes old ones ask (dark: %s)',
  async (dark) => {
    const person = await company.hire();
    const device = await openDevice(company, { as: person, dark, height: 1900 });
    await device.byId('tab-more').click();
    await device.button('Shortcuts').click();
    await device.byId('shortcut-project').click();
    await device.button('Website').click();
    expect(await device.accessFaults()).toEqual([]);
    await device.screenshot('shortcuts');
    await device.byId('guide-android').click();
    await device.page.getByText(/an app that writes NFC tags/).waitFor();

    await device.byId('copy-start-timer').click();
    await said(device, 'Copied to the clipboard.');
    const link = await device.page.evaluate('navigator.clipboard.readText()');
    expect(link).toBe(
      `${device.network.url}/app/shortcut/start-timer?project=${project.id}&key=${person.user.shortcutKey}`,
    );
    await device.byId('test-clock-in').click();
    await expect.poll(() => person.list('presence')).toMatchObject([{ to: null, source: 'shortcut' }]);

    await device.byId('reset-key').click();
    await device.button('Reset').click();
    await expect.poll(async () => (await person.api.must('get', '/me')).shortcutKey).not.toBe(person.user.shortcutKey);
    await device.page.goto(link);
    await device.button('Run').waitFor();
  },
);
