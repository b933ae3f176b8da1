/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the app's modules anew */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { addTodo, write } from '../support/messages';
import { openPhone, startCompany } from './support';
import { currentSession, system } from './support/system';

let company;
let colleague;
beforeAll(async () => {
  company = await startCompany();
  colleague = await company.hire({ name: 'Test Colleague' });
});
afterAll(() => company.close());

const posted = () => system.posted.map(({ content }) => `${content.title}: ${content.body}`);

const channel = () => require('../../app/services/push').pushChannelOf(currentSession());

async function openAndRegister(person, options) {
  const phone = await openPhone(company, { as: person, ...options });
  await waitFor(() => expect(system.registeredTask).not.toBeNull());
  return phone;
}

test('acceptance 9: the background task notifies once of a new message, and opening it marks it read', async () => {
  const person = await company.hire();
  await write(colleague, person, 'From before the sign-in');
  const phone = await openAndRegister(person);
  await system.closeApp();

  const { id } = await write(colleague, person, 'Are you at the customer?');
  await system.wakeForBackgroundTask();
  await system.wakeForBackgroundTask();
  expect(posted()).toEqual(['Test Colleague: Are you at the customer?']);
  const readAt = async () => (await person.list('messages')).find((message) => message.id === id).readAt;
  expect(await readAt()).toBeNull();

  await system.tap(system.posted[0]);
  await phone.restart();
  expect(await screen.findByTestId('message')).toHaveTextContent(/Are you at the customer\?/);
  await waitFor(async () => expect(await readAt()).not.toBeNull());
  expect(system.standing.size).toBe(0);
  expect(posted()).toHaveLength(1);
});

test('acceptance 10: a ticked to-do moves to completed with a completedAt', async () => {
  const person = await company.hire();
  await addTodo(person, 'Send the report');
  const phone = await openPhone(company, { as: person });
  await phone.press('tab-inbox');
  await phone.press('inbox-todos');
  await phone.press('todo-done');
  await screen.findByText('Inbox empty.');
  await phone.press('show-completed');
  expect(await screen.findByTestId('todo-done')).toBeChecked();
  await waitFor(async () =>
    expect(await person.list('todos')).toMatchObject([{ done: true, completedAt: expect.any(String) }]),
  );
});

test('an open thread reads new messages silently, but not while the app is in the background', async () => {
  const person = await company.hire();
  const { threadId } = await write(colleague, person, 'First');
  const phone = await openAndRegister(person);
  const unread = async () => (await person.list('messages')).filter(({ readAt }) => !readAt).map(({ body }) => body);
  await phone.press('tab-inbox');
  await phone.press('unread-thread');
  await write(colleague, person, 'Second', { threadId });
  await phone.foreground();
  await waitFor(async () => expect(await unread()).toEqual([]));

  await act(async () => [...phone.hardware.appStateListeners].forEach((listener) => listener('background')));
  await write(colleague, person, 'Third', { threadId });
  await system.runBackgroundTask();
  expect(posted()).toEqual(['Test Colleague: Third']);
  expect(await unread()).toEqual(['Third']);
  await phone.foreground();
  await waitFor(async () => expect(await unread()).toEqual([]));
});

test('when notifications are denied the app stays silent and Settings says "Notifications off"', async () => {
  system.permission = 'denied';
  const person = await company.hire();
  const phone = await openAndRegister(person);
  await write(colleague, person, 'Hello');
  await system.runBackgroundTask();
  await screen.findByLabelText('Inbox, 1');
  await phone.press('tab-more');
  fireEvent.press(await screen.findByText('Settings'));
  await screen.findByText('Notifications off');
  await phone.press('push-allow');
  expect(openSettings).toHaveBeenCalled();
  expect(await channel().register()).toBeNull();

  system.permission = 'granted';
  await phone.foreground();
  await phone.press('push-test');
  await waitFor(() => expect(posted()).toEqual(['Test notification: Notifications work on this device.']));
});

test('switching push off stops the task, and switching it on brings no backlog', async () => {
  const person = await company.hire();
  const phone = await openAndRegister(person);
  await phone.press('tab-more');
  fireEvent.press(await screen.findByText('Settings'));
  await screen.findByTestId('push-test');
  await phone.press('push-switch');
  await waitFor(() => expect(system.registeredTask).toBeNull());
  await write(colleague, person, 'While off');
  await phone.foreground();
  await screen.findByLabelText('Inbox, 1', { includeHiddenElements: true });
  await channel().check();

  await phone.press('push-switch');
  await screen.findByTestId('push-test');
  await write(colleague, person, 'While on');
  await phone.foreground();
  await waitFor(() => expect(posted()).toEqual(['Test Colleague: While on']));
});

test('signing out removes the notifications and the task, and a late run of it tells nothing', async () => {
  const person = await company.hire();
  const phone = await openAndRegister(person);
  const task = system.registeredTask;
  await write(colleague, person, 'Private');
  await phone.foreground();
  await waitFor(() => expect(system.standing.size).toBe(1));

  await phone.press('tab-more');
  await phone.press('sign-out');
  await phone.press('confirm-yes');
  await screen.findByTestId('sign-in-submit');
  expect([system.standing.size, system.registeredTask]).toEqual([0, null]);
  await write(colleague, person, 'After the sign-out');
  await system.wakeForBackgroundTask(task);
  expect(posted()).toEqual(['Test Colleague: Private']);
});
