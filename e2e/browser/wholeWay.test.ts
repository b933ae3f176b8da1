import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, mondayOf, toInstant, yearOf } from '../../domain';
import { photograph } from '../support/receiptPhotos';
import { openDevice } from './support';
import { addEntry, textOf } from './support/time';
import { chooseCsv, signInOnWeb } from './support/web';

const OFFICE = { workspaceId: 'example', email: 'office@test.example', password: 'test-password' };

// The built command runs on the real clock. So the phone is where it is about noon, and the leave lies in next year.
const hoursPastNoon = new Date().getUTCHours() - 12;
const zone = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
const today = toInstant(Date.now()).slice(0, 10);
const nextYear = yearOf(today) + 1;
const laborDay = mondayOf(`${nextYear}-09-07`);

/** The `tth` command, on a database that does not exist yet. */
async function startFromNothing() {
  const data = mkdtempSync(join(tmpdir(), 'tth-whole-way-'));
  const env = { ...process.env, DATABASE_URL: '', TTH_PASSWORD: OFFICE.password };
  const tth = (...args) => [process.execPath, ['dist/tth.mjs', ...args, '--data', data], { env }];
  execFileSync(...tth('workspace', 'create', OFFICE.workspaceId, '--name', 'Test Company', '--email', OFFICE.email));
  const server = spawn(...tth('serve', '--port', '0'));
  const ended = once(server, 'exit');
  onTestFinished(async () => {
    server.kill();
    await ended;
    rmSync(data, { recursive: true });
  });
  const [output] = await once(server.stdout, 'data');
  return { url: /http:\S+/.exec(output)[0], now: Date.now };
}

test('from an empty database to an approved holiday and a submitted receipt', { timeout: 300_000 }, async () => {
  const company = await startFromNothing();
  const desk = await openDevice(company, { width: 1280, height: 800 });
  const office = desk.page;
  const follow = (name) => office.getByRole('link', { name, exact: true }).click();
  const confirmation = (text) => office.getByRole('status').filter({ hasText: text }).waitFor();

  await office.goto('/web/');
  await signInOnWeb(desk, OFFICE);
  await follow('People');
  await follow('Import people from CSV');
  await office.getByLabel('Recording begins on').fill(today);
  await chooseCsv(
    desk,
    '\ufeffPersonal;;;\r\n;;;\r\nNAME;E-Mail;Wochenstunden;Urlaubstage\r\nTest Müller;mueller@test.example;38,5;30\r\nTest Person;person@test.example;20;15\r\n',
  );
  await desk.button('Import 2 rows').click();
  const password = await office.getByRole('listitem').filter({ hasText: 'Test Müller' }).locator('code').innerText();

  await follow('Projects');
  await office.getByLabel('Project name').fill('Website');
  await desk.button('Add project').click();
  await confirmation('Website was added');

  await follow('Public holidays');
  await follow(String(nextYear));
  await office.getByLabel('Country and region').selectOption('US');
  await desk.button(`Fill ${nextYear}`).click();
  await confirmation(`holidays to ${nextYear}`);

  const phone = await openDevice(company, { zone, as: { ...OFFICE, email: 'mueller@test.example', password } });
  await addEntry(phone, 'Website', '1,5');
  await textOf(phone, 'day-total').toEqual(['1:30']);

  await phone.byId('tab-absences').click();
  await phone.byId('absence-new').click();
  await phone.byId('absence-start').fill(laborDay);
  await phone.byId('absence-end').fill(addDays(laborDay, 4));
  await phone.byId('absence-submit').click();
  await textOf(phone, 'absence-status').toEqual(['Pending']);

  await phone.byId('tab-receipts').click();
  const { bytes } = await photograph({ rows: [['CITY TAXI'], ['Date', today], ['TOTAL EUR', '23.40'], ['Thank you']] });
  const [camera] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.byId('receipt-scan').click()]);
  await camera.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: bytes });
  await phone.byId('receipt-read').waitFor({ timeout: 90_000 });
  expect(await phone.byId('receipt-amount').inputValue()).toBe('23.40');
  await phone.byId('receipt-save').click();
  await phone.byText('to complete on web').waitFor();

  await follow('Absences');
  await office.getByText(`Leaves 26 days of ${nextYear}`).waitFor();
  await desk.button(/^Approve: Test Müller/).click();
  await confirmation('approved');

  await follow('Receipts');
  await office.getByRole('link', { name: /23\.40 EUR.*Test Müller/ }).click();
  await office.getByLabel('Project').selectOption({ label: 'Website' });
  await desk.button('Submit').click();
  await confirmation('submitted');

  await follow('Downloads');
  await office.getByLabel('First day').fill(today);
  await office.getByLabel('Last day').fill(today);
  const [download] = await Promise.all([office.waitForEvent('download'), desk.button('Time entries').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(
    `${today},Test Müller,mueller@test.example,,Website,General,,,1.5000,1:30,5400`,
  );

  await phone.foreground();
  await phone.byId('receipt-tile').getByText('submitted').waitFor();
  await phone.byId('tab-absences').click();
  await textOf(phone, 'absence-status').toEqual(['Approved']);
  await textOf(phone, 'absence-days').toEqual(['4 days']);
});
