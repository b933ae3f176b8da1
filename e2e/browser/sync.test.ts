import { photograph } from '../support/receiptPhotos';
import { openDevice, startCompany } from './support';

const company = await startCompany();
afterAll(company.close);

const REFUSAL = { code: 'newer_rule', message: 'The office has closed this list.' };

async function addTodo(device, title) {
  await device.byId('tab-inbox').click();
  await device.byId('inbox-todos').click();
  await device.byId('inbox-add').click();
  await device.byId('todo-title').fill(title);
  await device.byId('todo-save').click();
  await device.byText(title).waitFor();
}

async function openSync(device) {
  await device.byId('tab-more').click();
  await device.button(/^Sync/).click();
}

const status = (device) => expect.poll(() => device.byId('sync-status').textContent());
const titlesOf = async (person) => (await person.list('todos')).map(({ title }) => title).sort();

test('a refused change shows its reason, and can be corrected, tried again or discarded', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  device.network.refuse('POST /todos', 409, REFUSAL, 3);
  for (const title of ['Book the hotel', 'Call the customer', 'Order paper']) await addTodo(device, title);
  await openSync(device);
  await status(device).toBe('3 changes need your attention');
  const card = (title) => device.byId('refused-change').filter({ hasText: title });
  expect(await card('Book the hotel').textContent()).toContain(REFUSAL.message);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('sync-refused');

  await card('Book the hotel').getByRole('button', { name: 'Correct' }).click();
  await device.byId('todo-title').fill('Book the train');
  await device.byId('todo-save').click();
  await card('Call the customer').getByRole('button', { name: 'Try again' }).click();
  await card('Order paper').getByRole('button', { name: 'Discard' }).click();
  await device.byId('confirm-yes').click();
  await status(device).toBe('Everything is synced');
  expect(await titlesOf(person)).toEqual(['Book the train', 'Call the customer']);
});

test('an edit that lost to a later one is shown beside it, and one tap takes it', async () => {
  const person = await company.hire();
  await person.api.must('post', '/todos', { id: 'shared', title: 'Book the hotel' });
  const device = await openDevice(company, { as: person, dark: true });
  await device.open('inbox/todo/shared');
  await device.byId('todo-title').fill('Book two nights');
  await device.setOffline(true);
  await device.byId('todo-save').click();
  await openSync(device);
  await status(device).toBe('1 change is waiting to be sent');
  await device.screenshot('sync-offline');

  await device.passTime(60_000);
  await person.api.must('put', '/todos/shared', { id: 'shared', title: 'Book three nights' });
  await device.setOffline(false);
  await expect
    .poll(() => device.byId('conflict').textContent())
    .toMatch(/Current version.*three nights.*Your version.*two nights/);
  expect(await device.accessFaults()).toEqual([]);
  await device.screenshot('sync-conflict');
  await device.button('Use mine').click();
  await expect.poll(() => titlesOf(person)).toEqual(['Book two nights']);
  await status(device).toBe('Everything is synced');
});

test('a lost reply leaves one record and nothing to decide', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  device.network.loseReply('POST /todos');
  await addTodo(device, 'Book the hotel');
  await openSync(device);
  await status(device).toBe('Everything is synced');
  expect(device.network.requests.filter((line) => line === 'POST /todos')).toHaveLength(2);
  expect(await titlesOf(person)).toEqual(['Book the hotel']);
});

test('a wrong clock on the device is pointed out', async () => {
  const device = await openDevice(company, { as: await company.hire() });
  await openSync(device);
  await device.context.clock.fastForward(20 * 60_000);
  await device.button('Sync now').click();
  await expect.poll(() => device.page.getByText(/differs from the server's by 20 min/).count()).toBe(1);
});

test('sign-out warns before it discards what is unsynced', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  device.network.apiDown = true;
  await addTodo(device, 'Book the hotel');
  await device.byId('tab-more').click();
  await device.byId('sign-out').click();
  await device.byText('1 change has not reached the server. If you sign out now, it is lost.').waitFor();
  await device.screenshot('sign-out-unsynced');
  await device.byId('confirm-no').click();

  device.network.heal();
  await device.byId('sign-out').click();
  await device.page.getByText(/^Everything is synced/).waitFor();
  expect(await titlesOf(person)).toEqual(['Book the hotel']);
});

test('after an expiry, unsynced data waits for its owner and is hidden from the next user', async () => {
  const [first, second] = [await company.hire(), await company.hire()];
  const device = await openDevice(company, { as: first });
  await device.setOffline(true);
  await addTodo(device, 'Book the hotel');
  device.network.expireSession();
  await device.setOffline(false);
  await device.byText('Your session has expired').waitFor();

  await device.signIn(second);
  await openSync(device);
  await status(device).toBe('Everything is synced');
  await device.button('Back').click();
  await device.byId('sign-out').click();
  await device.byId('confirm-yes').click();
  expect([await titlesOf(first), await titlesOf(second)]).toEqual([[], []]);

  await device.signIn(first);
  await expect.poll(() => titlesOf(first)).toEqual(['Book the hotel']);
});

test("typed text is not dropped unasked, by the app's Back or the browser's", async () => {
  const device = await openDevice(company, { as: await company.hire() });
  await device.byId('tab-inbox').click();
  await device.byId('inbox-todos').click();
  await device.byId('inbox-add').click();
  await device.byId('todo-title').fill('Book the hotel');
  await device.byId('todo-due').fill('2027-03-04');
  await device.screenshot('form');
  await device.page.evaluate('history.back()');
  await device.button('Keep editing').click();
  expect(await device.byId('todo-title').inputValue()).toBe('Book the hotel');
  await device.button('Back').click();
  await device.button('Discard').click();
  await device.byId('inbox-add').waitFor();
  expect(await device.byId('todo-title').count()).toBe(0);
});

test("a receipt's photo counts as unsynced, and its refusal leads from Today to the receipt", async () => {
  const device = await openDevice(company, { as: await company.hire() });
  const upload = /^POST \/receipts\/.*\/image/;
  device.network.refuse(upload, 503, {});
  await device.byId('tab-receipts').click();
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.byId('receipt-scan').click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: (await photograph()).bytes });
  await device.byId('receipt-amount').fill('9.90');
  await device.byId('receipt-date').fill('2026-03-04');
  await device.byId('receipt-save').click();
  await expect.poll(() => device.network.requests).toContain('POST /receipts');
  await openSync(device);
  await status(device).toBe('1 change is waiting to be sent');

  device.network.heal();
  device.network.refuse(upload, 415, { code: 'not_an_image', message: 'Not an image' });
  await device.open('');
  await device.byId('sync-notice').waitFor();
  await device.screenshot('sync-notice');
  await device.byId('sync-notice').click();
  expect(await device.byId('refused-photo').textContent()).toContain('This file is not an image that can be read.');
  await device.screenshot('sync-photo');
  await device.button('Correct').click();
  await device.byId('upload-refused').waitFor();
});
