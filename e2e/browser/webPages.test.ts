import { randomUUID } from 'node:crypto';
import { PAGES } from '../../backend/src/web/pages';
import { uploadReceipt } from '../../backend/src/web/testing/visitor';
import { photograph } from '../support/receiptPhotos';
import { openDevice, startCompany } from './support';
import { chooseCsv, signInOnWeb } from './support/web';

const company = await startCompany({ now: '2027-03-05T09:00:00+01:00' });
afterAll(company.close);

const { office } = company;
const person = await company.hire({
  name: 'Test Person With A Remarkably Long Double-Barrelled Name',
  email: 'test.person.with.a.remarkably.long.address@test.example',
  contracts: [
    { from: '2026-01-01', hoursByWeekday: [4, 4, 4, 4, 4, 0, 0] },
    { from: '2027-03-01', hoursByWeekday: [8, 8, 8, 8, 6.5, 0, 0] },
  ],
  adjustments: [{ date: '2026-01-01', seconds: 45_000, note: 'Opening balance' }],
});
const { project } = await company.addProject();
const { bytes } = await photograph({ width: 960, height: 1020, left: 30, top: 30 });
const scan = (fields) => uploadReceipt(person, { title: 'City Taxi', date: '2027-03-04', ...fields }, bytes);
const receipt = await scan();
const submitted = await scan({ title: 'Taxi to the station' });
await office.api.must('post', `/office/receipts/${submitted.id}/submit`, { projectId: project.id, note: 'Trade fair' });
await office.api.must('post', '/office/public-holidays', { date: '2027-12-24', name: 'Christmas Eve', halfDay: true });
const ask = (startDate, endDate) =>
  person.api.must('post', '/absences', {
    id: randomUUID(),
    type: 'holiday',
    startDate,
    endDate,
    comment: 'Family visit',
  });
await ask('2027-04-05', '2027-04-09');
await office.api.must('post', `/office/absences/${(await ask('2027-08-02', '2027-08-31')).id}/approve`);

const ID_BY_SECTION = { receipts: receipt.id, people: person.id, projects: project.id };
const PATHS = PAGES.filter(({ path }) => !/sign-|image$/.test(path))
  .map(({ path }) => `/web${path.replace(':id', () => ID_BY_SECTION[path.split('/')[1]])}`)
  .concat(submitted.path, '/web/absences?state=decided', '/web/nothing');

test.each([
  ['phone', { width: 360, dark: true }],
  ['desktop', { width: 1280, height: 800 }],
])('every page fits a %s and passes axe', { timeout: 300_000 }, async (size, options) => {
  const device = await openDevice(company, options);
  const { page } = device;
  let shown = 0;
  async function look() {
    expect(await device.accessFaults(), page.url()).toEqual([]);
    expect(await page.evaluate('document.documentElement.scrollWidth'), page.url()).toBe(options.width);
    await device.screenshot(`web-${size}-${String(++shown).padStart(2, '0')}`, { fullPage: true });
  }

  await page.goto('/web/');
  await look();
  await signInOnWeb(device, office);
  for (const path of PATHS) {
    await page.goto(path);
    await look();
  }

  await page.goto('/web/people/import');
  const header = 'Name;E-mail;Start date;Weekly hours;Holiday days\n';
  await chooseCsv(device, `${header}Test Import;none;01/02/2027;40;25`);
  await page.getByRole('alert').waitFor();
  await look();
  await chooseCsv(device, `${header}Test Import;${size}@test.example;01.02.2020;38,5;25`);
  await device.button('Import 1 row').waitFor();
  await look();
  await device.button('Import 1 row').click();
  await device.byText('Passwords to hand out').waitFor();
  await look();
  const [download] = await Promise.all([page.waitForEvent('download'), device.byText('Download as CSV').click()]);
  const [contents] = await (await download.createReadStream()).toArray();
  expect(String(contents)).toContain(`${size}@test.example,${await page.locator('code').innerText()}`);
});

test('on a phone, the link to a receipt leads through signing in to submitting it', async () => {
  const { id, path } = await scan({ amount: null, date: '2027-03-02' });
  const device = await openDevice(company);
  const { page } = device;
  await page.goto(path);
  await signInOnWeb(device, person);
  expect(await page.getByRole('img').evaluate((image) => image.decode().then(() => image.naturalWidth))).toBe(960);

  await page.getByLabel('Note').fill('To the customer');
  await page.getByLabel('Project').selectOption(project.id);
  await device.button('Submit').click();
  await device.byText('Enter the amount before you submit.').waitFor();
  expect(await device.accessFaults()).toEqual([]);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(390);
  await device.screenshot('web-receipt-refused', { fullPage: true });

  await expect.poll(() => page.evaluate('document.activeElement.name')).toBe('amount');
  await page.keyboard.type('23,4');
  await device.button('Submit').click();
  await page.getByRole('status').waitFor();
  await device.screenshot('web-receipt-submitted', { fullPage: true });
  expect((await person.list('receipts')).find((each) => each.id === id)).toMatchObject({
    state: 'submitted',
    amount: '23.40',
    projectId: project.id,
    note: 'To the customer',
  });
});
