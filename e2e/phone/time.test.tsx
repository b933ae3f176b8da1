import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform, Share } from 'react-native';
import { HOUR, MINUTE, startWorkday, TODAY } from '../support/workday';
import { openPhone } from './support';
import { system } from './support/system';

let company, site, audit, begin;
beforeAll(async () => ({ company, site, audit, begin } = await startWorkday()));
afterAll(() => company.close());

const shows = (id, text) => waitFor(() => expect(screen.getByTestId(id)).toHaveTextContent(text));
const badges = (count) => waitFor(() => expect(screen.queryAllByTestId('pending-sync').length).toBe(count));
const onServer = (list, expected) => waitFor(async () => expect(await list()).toMatchObject(expected));

async function choose(project) {
  const choices = await screen.findAllByTestId('work-choice');
  fireEvent.press(choices.find((choice) => within(choice).queryByText(project)));
}

async function startTimerOn(phone, project) {
  await phone.press('start-timer');
  await choose(project);
  await shows('running-timer', new RegExp(project));
}

test('acceptance 1: a new account shows the empty hint and a total of 0:00', async () => {
  await openPhone(company, { as: await begin() });
  expect(await screen.findByText('No entries today — start a timer.')).toBeOnTheScreen();
  await shows('day-total', '0:00');
});

test('acceptance 2: a timer stopped after 2 minutes leaves one entry of 0:02', async () => {
  const person = await begin();
  const phone = await openPhone(company, { as: person });
  await startTimerOn(phone, 'Website');
  await phone.passTime(2 * MINUTE);
  await phone.press('stop-timer');
  await shows('entry-duration', '0:02');
  await onServer(person.entries, [{ ...site.work, startedAt: null }]);
});

test('acceptance 3: starting a timer on B stops the one on A', async () => {
  const person = await begin();
  await person.book({ ...audit.work, date: '2027-02-26' });
  const phone = await openPhone(company, { as: person });
  await startTimerOn(phone, 'Website');
  await phone.passTime(10 * MINUTE);
  fireEvent.press(await screen.findByLabelText('Start Audit Interviews'));
  await shows('running-timer', /Audit/);
  await shows('entry-duration', '0:10');
  await badges(0);
  expect((await person.entries()).filter(({ startedAt }) => startedAt)).toMatchObject([audit.work]);
});

test('acceptance 4: a copy to tomorrow is a separate entry, and editing it leaves the original alone', async () => {
  const person = await begin();
  const original = await person.book({ seconds: 5_400 });
  const phone = await openPhone(company, { as: person });
  await phone.press('open-entry');
  await phone.press('entry-copy');
  await phone.pickDate('2027-03-02');
  await phone.press('open-week');
  await shows('total-2027-03-02', '1:30');

  fireEvent.press(within(screen.getByTestId('day-2027-03-02')).getByTestId('open-entry'));
  await phone.type('entry-seconds', '2');
  await phone.press('entry-save');
  await shows('total-2027-03-02', '2:00');
  await shows(`total-${TODAY}`, '1:30');
  await onServer(person.entries, [original, { date: '2027-03-02', seconds: 7_200, startedAt: null }]);
});

test('acceptance 7: a clock-in and an entry made offline show "pending sync" until they are synced', async () => {
  const person = await begin();
  const phone = await openPhone(company, { as: person });
  await phone.setOffline(true);
  await phone.press('clock-button');
  await phone.press('add-entry');
  await phone.type('entry-seconds', '1:30');
  await phone.press('entry-project');
  await choose('Website');
  await phone.press('entry-save');
  await badges(2);
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await phone.restart();
  await badges(2);

  await phone.setOffline(false);
  await badges(0);
  expect(await person.entries()).toMatchObject([{ seconds: 5_400 }]);
  expect(await person.presences()).toMatchObject([{ to: null }]);
});

test("the task is changed in the system's picker, and Share hands over the summary", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const person = await begin();
  const task = await company.office.api.must('post', '/office/tasks', { projectId: audit.project.id, name: 'Report' });
  await person.book({ ...audit.work, description: 'Draft' });
  const phone = await openPhone(company, { as: person });
  await phone.press('open-entry');
  if (Platform.OS === 'ios') await phone.press('entry-task');
  fireEvent(await screen.findByTestId('task-picker'), 'valueChange', task.id);
  if (Platform.OS === 'ios') await phone.press('task-done');
  await phone.press('entry-share');
  await waitFor(() =>
    expect(share.mock.lastCall?.[0]).toEqual({ message: `${TODAY} · Audit · Report · 1:00 · Draft` }),
  );
});

test('a timer counts on when the phone changes its zone', async () => {
  const person = await begin();
  const phone = await openPhone(company, { as: person });
  await startTimerOn(phone, 'Website');
  phone.hardware.zone = 'America/New_York';
  await phone.passTime(480 * MINUTE);
  await shows('running-timer', /8:00:\d\d.*Since 03:0/);
  await phone.press('stop-timer');
  await shows('entry-duration', '8:00');
});

describe('"Forgot to stop?" notifications', () => {
  const dueAt = (id) => system.standing.get(id)?.trigger.date;

  test('follow what runs, whichever device starts or stops it', async () => {
    const person = await begin();
    await person.attend('08:00', null);
    const phone = await openPhone(company, { as: person });
    await waitFor(() => expect(dueAt('forgotten-presence')).toBe(Date.parse(`${TODAY}T18:00+01:00`)));
    const { id } = await person.book({ seconds: 0, startedAt: `${TODAY}T08:30:00+01:00` });
    await phone.foreground();
    await waitFor(() => expect(dueAt('forgotten-time-entries')).toBe(Date.parse(`${TODAY}T18:30+01:00`)));

    await person.book({ id, startedAt: null });
    await phone.press('clock-button');
    await waitFor(() => expect([...system.standing.keys()]).toEqual([]));
  });

  test('are offered on the page after a start, and a tapped one leads to the likely ends', async () => {
    system.permission = 'undetermined';
    const person = await begin();
    const phone = await openPhone(company, { as: person });
    await startTimerOn(phone, 'Website');
    expect(system.permission).toBe('undetermined');
    await phone.press('allow-notifications');
    await waitFor(() => expect(dueAt('forgotten-time-entries')).toBeDefined());
    const notice = system.standing.get('forgotten-time-entries');

    await phone.press('tab-more');
    await phone.passTime(660 * MINUTE);
    await system.tap(notice);
    await phone.press('end-target');
    await onServer(person.entries, [{ seconds: 8 * HOUR, startedAt: null, needsReview: false }]);
  });
});
