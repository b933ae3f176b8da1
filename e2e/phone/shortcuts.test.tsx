import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openPhone, startCompany } from './support';
import { system } from './support/system';

let company;
beforeAll(async () => (company = await startCompany({ now: '2027-03-01T09:00:00+01:00' })));
afterAll(() => company.close());

const keyed = (person, action) => `tth://shortcut/${action}?key=${person.user.shortcutKey}`;
const confirmations = () =>
  system.posted.filter(({ identifier }) => identifier === 'shortcut').map(({ content }) => content);
const stored = (person, resource, records) =>
  waitFor(async () => expect(await person.list(resource)).toMatchObject(records));

test('acceptance 12: the Toggle clock link clocks in with the source "shortcut" and confirms it', async () => {
  const person = await company.hire();
  const phone = await openPhone(company, { as: person });
  await system.closeApp();
  await system.openLink(keyed(person, 'toggle-clock'));
  await phone.restart();
  await stored(person, 'presence', [{ to: null, source: 'shortcut', deleted: false }]);
  await waitFor(() =>
    expect(confirmations()).toMatchObject([
      { title: 'Toggle clock', body: expect.stringMatching(/^Clocked in at 09:/) },
    ]),
  );

  await company.passTime(60_000);
  await phone.restart();
  await screen.findByTestId('tab-more');
  await system.openLink(keyed(person, 'clock-in'));
  await screen.findByText('You are already clocked in.');
});

test('a tag that is read twice toggles once, with no signal too', async () => {
  const person = await company.hire();
  const phone = await openPhone(company, { as: person });
  await phone.setOffline(true);
  // Held still, so that a slow machine cannot carry the repeat past its five seconds.
  const now = company.now();
  Date.now = () => now;
  await system.openLink(keyed(person, 'toggle-clock'));
  await system.openLink(keyed(person, 'toggle-clock'));
  await screen.findByText(/ran a moment ago/);
  await phone.setOffline(false);
  await stored(person, 'presence', [{ to: null, deleted: false }]);
});

test('a link does not run on half-fetched data', async () => {
  const person = await company.hire();
  const phone = await openPhone(company);
  phone.network.refuse('GET /changes', 503, {});
  await phone.submitSignIn(person);
  await screen.findByText('Fetching your data');
  await system.openLink(keyed(person, 'clock-in'));
  await screen.findByText(/your data is still being fetched/);
  phone.network.heal();
  await phone.foreground();
  await screen.findByTestId('tab-more');
  await system.openLink(keyed(person, 'clock-out'));
  await screen.findByText('You are not clocked in.');
});

test('a copied link starts a timer, and Undo of its stop lets it run on', async () => {
  const { project, work } = await company.addProject('Website', 'Design');
  const person = await company.hire();
  const phone = await openPhone(company, { as: person });
  await phone.press('tab-more');
  fireEvent.press(await screen.findByText('Shortcuts'));
  await phone.press('shortcut-project');
  fireEvent.press(await screen.findByText('Website'));
  await phone.press('copy-start-timer');
  expect(system.clipboard).toBe(`tth://shortcut/start-timer?project=${project.id}&key=${person.user.shortcutKey}`);

  await system.openLink(system.clipboard);
  await screen.findByText('Timer started: Website · Design');
  await phone.passTime(30 * 60_000);
  await phone.press('test-stop-timer');
  await screen.findByText('Timer stopped after 0:30.');
  await stored(person, 'time-entries', [{ ...work, startedAt: null }]);
  fireEvent.press(screen.getByText('Undo'));
  await stored(person, 'time-entries', [{ ...work, seconds: 0, startedAt: expect.any(String) }]);
  expect(system.standing.has('shortcut')).toBe(false);
});
