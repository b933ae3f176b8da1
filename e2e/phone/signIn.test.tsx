import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openPhone, startCompany } from './support';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.close());

const storedValues = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('a wrong password, a bad address and an unreachable server show in place, and nothing is stored', async () => {
  const person = await company.hire();
  const phone = await openPhone(company);
  await phone.submitSignIn({ ...person, password: 'not-the-password' });
  await screen.findByText('The workspace, e-mail or password is wrong.');

  await phone.type('sign-in-server', 'not an address');
  await phone.press('sign-in-submit');
  await screen.findByText(/Enter the address of your server/);

  await phone.setOffline(true);
  await phone.submitSignIn(person);
  await screen.findByText("Can't reach the server");
  expect(phone.hardware.keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the tokens are kept in the secure store alone, and the session opens offline', async () => {
  const person = await company.hire();
  const phone = await openPhone(company, { as: person });
  expect(phone.hardware.keychain.size).toBe(2);
  expect(await storedValues()).not.toMatch(/token|eyJ/i);

  await phone.setOffline(true);
  await phone.restart();
  await phone.press('tab-more');
  expect(await screen.findByText(person.email)).toBeOnTheScreen();
});

test('an expired session leads to Sign-in, also after a restart, and asks only for the password', async () => {
  const person = await company.hire();
  const phone = await openPhone(company, { as: person });
  phone.network.expireSession();
  await phone.foreground();
  await screen.findByText('Your session has expired');
  await phone.restart();
  await screen.findByText('Your session has expired');
  expect(screen.queryByTestId('sign-in-server')).toBeNull();

  await phone.type('sign-in-password', person.password);
  await phone.press('sign-in-submit');
  expect(await screen.findByTestId('tab-more')).toBeOnTheScreen();
});

test('sign-out asks first, the back button declines, and agreeing wipes the phone', async () => {
  const person = await company.hire();
  const phone = await openPhone(company, { as: person, locale: 'de-DE' });
  await phone.press('tab-more');
  await phone.press('sign-out');
  await screen.findByText('Abmelden?');
  await phone.pressBack();
  expect(screen.queryByText('Abmelden?')).toBeNull();
  expect(await storedValues()).toContain(person.id);

  await phone.press('sign-out');
  await phone.press('confirm-yes');
  await screen.findByTestId('sign-in-submit');
  expect(phone.hardware.keychain.size).toBe(0);
  expect(await storedValues()).not.toContain(person.id);
});
