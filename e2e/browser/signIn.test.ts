import { openDevice, startCompany } from './support';

const company = await startCompany();
afterAll(company.close);

const storedValues = (device) => device.page.evaluate(() => JSON.stringify({ ...localStorage }));

test.each([false, true])('sign-in names each empty field and a wrong password in place (dark: %s)', async (dark) => {
  const person = await company.hire();
  const device = await openDevice(company, { dark });
  await device.byId('sign-in-submit').waitFor();
  await device.screenshot('sign-in');
  await device.byId('sign-in-submit').click();
  await expect.poll(() => device.byText('Fill in this field.').count()).toBe(3);

  await device.submitSignIn({ ...person, password: 'not-the-password' });
  await device.byText('The workspace, e-mail or password is wrong.').waitFor();
  expect(await device.byId('sign-in-email').inputValue()).toBe(person.email);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('sign-in-refused');

  await device.signIn({
    ...person,
    workspaceId: ` ${person.workspaceId.toUpperCase()} `,
    email: `${person.email.toUpperCase()} `,
  });
  await device.byId('tab-more').click();
  await device.byText(person.email).waitFor();
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('more');
});

test('an unreachable server is named in place, and nothing is stored', async () => {
  const person = await company.hire();
  const device = await openDevice(company);
  device.network.apiDown = true;
  await device.submitSignIn(person);
  await device.byText("Can't reach the server").waitFor();
  expect(await storedValues(device)).toBe('{}');
});

test('a German device gets German texts and refusals', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { locale: 'de-DE', width: 320, height: 568 });
  await device.submitSignIn({ ...person, password: 'not-the-password' });
  await device.byText('Arbeitsbereich, E-Mail oder Passwort ist falsch.').waitFor();
  await device.screenshot('sign-in-german-small');
});

test('progress stands in for the tabs until the first pull is complete', async () => {
  const device = await openDevice(company);
  device.network.refuse('GET /changes', 503, {});
  await device.submitSignIn(await company.hire());
  await device.byText("Can't reach the server. The app keeps trying.").waitFor();
  expect(await device.byId('tab-more').count()).toBe(0);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('first-pull');
  device.network.heal();
  await device.byId('tab-more').waitFor();
});

test('a reload with no network opens the same screen, with a way back', async () => {
  const device = await openDevice(company, { as: await company.hire() });
  await device.open('sync');
  await device.byText('Everything is synced').waitFor();
  await device.page.evaluate('navigator.serviceWorker.ready');
  await device.setOffline(true);
  await device.restart();
  await device.byText("Can't reach the server. The app keeps trying.").waitFor();
  await device.button('Back').click();
  await device.byId('tab-more').waitFor();
});

test('one 401 is met by a refresh, and the user stays signed in', async () => {
  const device = await openDevice(company, { as: await company.hire() });
  await device.open('sync');
  await device.byText('Everything is synced').waitFor();
  device.network.refuse('GET /changes', 401, { code: 'unauthorized', message: 'Expired' }, 1);
  await device.button('Sync now').click();
  await expect.poll(() => device.network.requests.slice(-2)).toEqual(['POST /auth/refresh', 'GET /changes']);
  expect(await device.byId('sync-status').textContent()).toBe('Everything is synced');
});

test('an expired session leads to Sign-in, which says so and asks only for the password', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  await device.open('sync');
  await device.byText('Everything is synced').waitFor();
  device.network.expireSession();
  await device.foreground();
  await device.byText('Your session has expired').waitFor();
  await device.screenshot('sign-in-expired');
  await device.byId('sign-in-password').fill(person.password);
  await device.byId('sign-in-password').press('Enter');
  await device.byId('tab-more').waitFor();
  await expect.poll(() => device.page.url()).not.toContain('sync');
});

test('sign-out asks first, then leaves nothing of the user on the device', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  await device.byId('tab-more').click();
  await device.byId('sign-out').click();
  await device.byText('Sign out?').waitFor();
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('sign-out');
  await device.byId('confirm-no').click();
  expect(await storedValues(device)).toContain(person.id);

  await device.byId('sign-out').click();
  await device.byId('confirm-yes').click();
  await device.byId('sign-in-submit').waitFor();
  expect(await storedValues(device)).not.toMatch(new RegExp(`${person.id}|token`, 'i'));
  await device.restart();
  expect(await device.byId('sign-in-email').inputValue()).toBe('');
});
