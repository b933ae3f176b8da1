import { newId, startTestServer } from '../../testing/testServer';
import { uploadReceipt, visitAs } from './testing/visitor';

const server = await startTestServer();
afterAll(server.close);
const company = await server.createWorkspace();
const { project } = await company.addProject();

async function scan(fields = {}) {
  const owner = await company.addUser();
  const receipt = await uploadReceipt(owner, fields);
  const visitor = await visitAs(server.url, owner);
  const typed = { form: 'receipt', title: 'Taxi', date: '2020-03-04', amount: '23.40', currency: 'EUR' };
  return {
    owner,
    receipt,
    visitor,
    press: (action, more = {}, by = visitor) => by.send(receipt.path, action, { ...typed, ...more }),
    inApp: async () => (await owner.api.list('receipts')).find(({ id }) => id === receipt.id),
  };
}

test('the owner corrects a receipt as people type, saves it and submits it', async () => {
  const { press, inApp, visitor, receipt } = await scan();
  const corrections = {
    amount: '1.234,5 €',
    currency: '€',
    date: '5.3.2020',
    projectId: project.id,
    note: 'To\r\nthe fair',
  };
  await press('save', corrections);
  expect(await inApp()).toMatchObject({
    state: 'pending_web',
    amount: '1234.50',
    date: '2020-03-05',
    note: 'To\nthe fair',
  });
  expect((await press('submit', corrections)).text).toMatch(/Submitted.*1234.50 EUR.*Test Project/);
  expect(await inApp()).toMatchObject({ state: 'submitted', projectId: project.id });
  expect((await visitor.get('/web/receipts?state=submitted&year=2020')).markup).toContain(receipt.path);
  expect((await visitor.get('/web/receipts')).markup).not.toContain(receipt.path);
});

test('a refused form keeps what was typed, with each message at its field', async () => {
  const { press, inApp } = await scan();
  const page = await press('submit', { title: 'Lunch "for two"', amount: '1.234', date: '', note: 'Long story' });
  expect(page.status).toBe(422);
  expect(page.fault('amount')).toContain('two ways');
  expect(page.fault('date')).toBe('Enter the date before you submit.');
  expect([page.value('title'), page.value('amount')]).toEqual(['Lunch "for two"', '1.234']);
  expect(page.text).toContain('Long story');
  expect(await inApp()).toMatchObject({ state: 'pending_web', title: 'Taxi' });
});

test('once the office has submitted it, an older form changes nothing and says so', async () => {
  const { press, inApp } = await scan();
  await press('submit', {}, await visitAs(server.url, company.office));
  for (const action of ['save', 'submit', 'discard']) {
    expect(await press(action, { amount: '99' })).toMatchObject({
      status: 409,
      text: expect.stringContaining('not waiting'),
    });
  }
  expect(await inApp()).toMatchObject({ state: 'submitted', amount: '23.40', deleted: false });
});

test('discarding takes it out of the app', async () => {
  const { press, inApp } = await scan();
  expect((await press('discard')).text).toMatch(/was discarded.*No receipt is waiting/);
  expect((await inApp()).deleted).toBe(true);
});

test('a second scan is pointed out, and submitting leads to the next one', async () => {
  const { owner, visitor, receipt, press } = await scan();
  expect((await visitor.get(receipt.path)).text).not.toContain('duplicate');
  const twin = await uploadReceipt(owner, { title: 'Cab' });
  expect((await visitor.get(receipt.path)).text).toContain('duplicate: Cab');
  expect((await press('submit')).markup).toMatch(new RegExp(`href="${twin.path}">Next receipt \\(1 waiting\\)`));
});

test('a draft says that its photo is missing, and cannot be submitted', async () => {
  const { owner, visitor } = await scan();
  const { id } = await owner.api.must('post', '/receipts', { id: newId(), currency: 'EUR' });
  const page = await visitor.send(`/web/receipts/${id}`, 'submit', {
    amount: '1',
    date: '2020-03-04',
    currency: 'EUR',
  });
  expect(page).toMatchObject({ status: 409, text: expect.stringContaining('not uploaded yet') });
});

test("users' text stays text", async () => {
  const title = `"><b onclick='x'>&amp;`;
  const { visitor, receipt } = await scan({ title });
  for (const path of ['/web/receipts', receipt.path]) {
    const page = await visitor.get(path);
    expect(page.markup).not.toContain('<b ');
    expect(page.text).toContain(title);
    expect(page.headers.get('content-security-policy')).toContain("default-src 'none'");
  }
});

test('a long list comes in pages', async () => {
  const { owner, visitor } = await scan();
  for (let more = 0; more < 50; more += 1) await uploadReceipt(owner);
  const thumbs = async (query) => (await visitor.get(`/web/receipts${query}`)).markup.match(/size=thumb/g).length;
  expect([await thumbs(''), await thumbs('?page=2'), await thumbs('?page=x')]).toEqual([50, 1, 50]);
});
