import { signIn } from '../../backend/testing/client';
import { openDevice, startCompany } from './support';
import { watchNotifications } from './support/notifications';

const company = await startCompany();
afterAll(company.close);

test('name, language and theme change offline and outlast a restart', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  await device.byId('tab-more').click();
  await device.button('Settings').click();
  await device.setOffline(true);
  await device.byId('open-profile').click();
  await device.byId('profile-name').fill(' Renamed Person ');
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('profile');
  await device.byId('profile-save').click();
  await device.page.getByRole('tab', { name: 'Dark' }).click();
  await device.page.getByRole('tab', { name: 'Deutsch' }).click();
  await device.page.getByRole('heading', { name: 'Einstellungen' }).waitFor();

  await device.setOffline(false);
  await expect.poll(() => person.api.must('get', '/me')).toMatchObject({ name: 'Renamed Person', locale: 'de' });
  await device.restart();
  await device.page.getByRole('tab', { name: 'Dunkel', selected: true }).waitFor();
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('settings-german');
});

test('a password change shows each refusal, and keeps this device signed in', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person, locale: 'de-DE' });
  await device.open('settings');
  await device.byId('open-password').click();
  const submit = async (current, next) => {
    await device.byId('password-current').fill(current);
    await device.byId('password-new').fill(next);
    await device.byId('password-save').click();
  };
  await submit('not-the-password', 'another-password');
  await device.byText('Das aktuelle Passwort ist falsch.').waitFor();
  await submit(person.password, 'short');
  await device.page
    .getByRole('alert')
    .getByText(/mindestens 8 Zeichen/)
    .waitFor();
  await device.screenshot('password');
  await device.setOffline(true);
  await submit(person.password, 'another-password');
  await device.byText('Der Server ist nicht erreichbar').waitFor();

  await device.setOffline(false);
  await device.byId('password-save').click();
  await device.byText('Ihr Passwort wurde geändert.').waitFor();
  const { api } = await signIn(company.url, { ...person.credentials, password: 'another-password' });
  await api.must('put', '/me', { name: 'Still Signed In' });
  await device.foreground();
  await device.byText('Still Signed In').waitFor();
});

test('notifications are off until they are allowed, and then the test button shows one', async () => {
  const device = await openDevice(company, { as: await company.hire() });
  const notifications = await watchNotifications(device, 'default');
  await device.byId('tab-inbox').click();
  await device.byId('allow-notifications').waitFor();
  await device.screenshot('inbox-offer');
  await device.button('Not now').click();
  await device.byId('allow-notifications').waitFor({ state: 'hidden' });
  await device.byId('tab-more').click();
  await device.button('Settings').click();
  await device.byText('Notifications off').waitFor();
  await device.byId('push-switch').click();
  await device.byId('push-test').click();
  await expect.poll(notifications.shown).toMatchObject([{ title: 'Test notification' }]);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('settings');
});
