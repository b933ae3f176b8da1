import { addTodo, write } from '../support/messages';
import { openDevice, startCompany } from './support';
import { watchNotifications } from './support/notifications';

const company = await startCompany({ now: '2027-03-01T09:00:00+01:00' });
afterAll(company.close);
const colleague = await company.hire({ name: 'Test Colleague' });

const weightOf = (locator) => locator.evaluate((element) => getComputedStyle(element).fontFamily);

async function setHidden({ page, foreground }, hidden) {
  await page.evaluate(
    `Object.defineProperty(document, 'visibilityState', { configurable: true, value: '${hidden ? 'hidden' : 'visible'}' })`,
  );
  await foreground();
}

test('acceptance 9: a message that arrives in the background raises a notification, and opening it marks it read', async () => {
  const person = await company.hire();
  await write(colleague, person, 'From before the sign-in');
  const device = await openDevice(company, { as: person });
  const notifications = await watchNotifications(device);
  await device.byId('tab-inbox').click();
  await device.byId('unread-thread').waitFor();

  await setHidden(device, true);
  const { id } = await write(colleague, person, 'Are you at the customer?');
  const readAt = async () => (await person.list('messages')).find((message) => message.id === id).readAt;
  await expect
    .poll(() => device.passTime(30_000).then(notifications.shown), { interval: 500 })
    .toEqual([{ title: 'Test Colleague', body: 'Are you at the customer?' }]);
  expect(await readAt()).toBeNull();

  await setHidden(device, false);
  await notifications.tapLatest();
  await device.byId('message').getByText('Are you at the customer?').waitFor();
  await expect.poll(readAt).toEqual(expect.any(String));
  expect(await notifications.shown()).toHaveLength(1);
});

test('acceptance 10: a ticked to-do moves to completed with a completedAt', async () => {
  const person = await company.hire();
  await addTodo(person, 'Send the report', { dueDate: '2027-03-05' });
  const device = await openDevice(company, { as: person });
  await device.byId('tab-inbox').click();
  await device.byId('inbox-todos').click();
  await device.byId('todo-done').click();
  await device.byText('Inbox empty.').waitFor();
  await expect.poll(() => person.list('todos')).toMatchObject([{ done: true, completedAt: expect.any(String) }]);

  await device.byId('show-completed').click();
  await device.byText('Completed 1 Mar 2027').waitFor();
  await device.byId('todo-done').click();
  await device.byText('Due 5 Mar 2027').waitFor();
  await expect.poll(() => person.list('todos')).toMatchObject([{ done: false, completedAt: null }]);
});

test.each([false, true])('unread is bold and counted; reading and replying work offline (dark: %s)', async (dark) => {
  const person = await company.hire();
  const earlier = await write(person, colleague, 'I am at the customer until four.', {
    sentAt: '2027-01-20T10:00:00Z',
  });
  await write(person, company.office, 'The receipts for February are uploaded.', { sentAt: '2027-02-26T15:10:00Z' });
  await write(colleague, person, 'Can you bring the <b>signed</b> contract?', { threadId: earlier.threadId });
  const device = await openDevice(company, { as: person, dark });
  await device.page.getByRole('tab', { name: 'Inbox, 1' }).click();
  const text = device.byText('Can you bring the <b>signed</b> contract?');
  expect(await weightOf(text)).toMatch(/700/);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('inbox');

  await device.setOffline(true);
  await text.click();
  await expect.poll(() => device.byId('message').count()).toBe(2);
  await device.byId('reply-body').fill('Yes, tomorrow.');
  await device.byId('reply-send').click();
  await device.byId('message').filter({ hasText: 'Yes, tomorrow.' }).getByTestId('pending-sync').waitFor();
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('thread');

  await device.button('Back').click();
  expect(await weightOf(device.byText('You: Yes, tomorrow.'))).toMatch(/400/);
  await device.page.getByRole('tab', { name: 'Inbox', exact: true }).waitFor();
  await device.setOffline(false);
  await expect
    .poll(() => person.list('messages'))
    .toContainEqual(
      expect.objectContaining({ body: 'Yes, tomorrow.', threadId: earlier.threadId, toUserId: colleague.id }),
    );
});

test('a new message needs a colleague and a text, and typed text is not dropped unasked', async () => {
  const person = await company.hire({ name: 'Test Writer' });
  const device = await openDevice(company, { as: person });
  await device.byId('tab-inbox').click();
  await device.byText('Inbox empty.').waitFor();
  await device.screenshot('inbox-empty');
  await device.byId('inbox-add').click();
  await device.byId('message-body').fill('  ');
  await device.byId('message-send').click();
  await expect.poll(() => device.byText('Fill in this field.').count()).toBe(2);

  await device.byId('message-body').fill('x'.repeat(10_001));
  await device.page.getByText(/at most 10.?000 characters/).waitFor();
  await device.byId('message-body').fill('Lunch at one?');
  await device.button('Back').click();
  await device.button('Keep editing').click();
  await device.byId('message-to').click();
  await device.button('Test Colleague').waitFor();
  expect(await device.button('Test Writer').count()).toBe(0);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('colleagues');
  await device.button('Test Colleague').click();
  await device.screenshot('new-message');
  await device.byId('message-send').click();
  await device.byText('You: Lunch at one?').waitFor();
  await expect.poll(() => person.list('messages')).toMatchObject([{ toUserId: colleague.id, body: 'Lunch at one?' }]);
});

test.each([false, true])(
  'a to-do is added offline, and an edit keeps a change from the web (dark: %s)',
  async (dark) => {
    const person = await company.hire();
    await addTodo(person, 'Hand in the travel report', { dueDate: '2027-02-25' });
    const device = await openDevice(company, { as: person, dark });
    await device.setOffline(true);
    await device.byId('tab-inbox').click();
    await device.byId('inbox-todos').click();
    await device.byId('inbox-add').click();
    await device.byId('todo-title').fill('Book the hotel');
    await device.byId('todo-due').fill('2027-03-10');
    await device.byId('todo-note').fill('Two nights, near the station');
    await device.screenshot('todo-form');
    await device.byId('todo-save').click();
    await device.byId('pending-sync').waitFor();
    await device.byText('Overdue: 25 Feb 2027').waitFor();
    expect(await device.accessFaults()).toEqual([]);
    await device.screenshot('todos');

    await device.setOffline(false);
    const hotel = async () => (await person.list('todos')).find(({ dueDate }) => dueDate === '2027-03-10');
    await expect.poll(hotel).toMatchObject({ title: 'Book the hotel', note: 'Two nights, near the station' });
    await device.byText('Book the hotel').click();
    await device.byId('todo-title').fill('Book the train');
    const { id, title, dueDate } = await hotel();
    await person.api.must('put', `/todos/${id}`, { id, title, dueDate, note: 'Three nights' });
    await device.foreground();
    await device.page.getByText('Three nights').waitFor({ state: 'attached' });
    await device.byId('todo-save').click();
    await expect.poll(hotel).toMatchObject({ title: 'Book the train', note: 'Three nights' });
  },
);

test('a long history is drawn as it is scrolled, back to its oldest month', async () => {
  const person = await company.hire();
  for (let index = 0; index < 120; index += 1) {
    await write(colleague, person, `Note ${index}`, {
      sentAt: new Date(Date.UTC(2026, 0, 1 + index * 3)).toISOString(),
    });
  }
  const device = await openDevice(company, { as: person });
  await device.open('inbox');
  await device.byText('Note 119').waitFor();
  await device.byId('inbox-messages').getByText('120').waitFor();
  await expect
    .poll(async () => {
      await device.byId('threads').evaluate((list) => (list.scrollTop = list.scrollHeight));
      return device.byText('Note 0').count();
    })
    .toBe(1);
  await expect.poll(() => device.byId('unread-thread').count()).toBeLessThan(80);
});
