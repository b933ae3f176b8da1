import { HOUR, startWorkday, TODAY } from '../support/workday';
import { openDevice } from './support';
import { countOf, pickDate, swipe, textOf } from './support/time';

const { company, site, audit, begin } = await startWorkday();
afterAll(company.close);

const TOMORROW = '2027-03-02';

test('acceptance 4: a copy to tomorrow is a separate entry, and editing it leaves the original alone', async () => {
  const person = await begin();
  const original = await person.book({ seconds: 5_400 });
  const device = await openDevice(company, { as: person });
  await device.byId('open-entry').click();
  await device.byId('entry-copy').click();
  await pickDate(device, TOMORROW);
  await device.byId('open-week').click();
  await textOf(device, `total-${TOMORROW}`).toEqual(['1:30']);

  await device.byId(`day-${TOMORROW}`).getByTestId('open-entry').click();
  await device.byId('entry-seconds').fill('2');
  await device.byId('entry-save').click();
  await textOf(device, 'entry-duration').toEqual(['1:30', '2:00']);
  await textOf(device, 'week-total').toEqual(['3:30']);
  await expect.poll(person.entries).toMatchObject([original, { date: TOMORROW, seconds: 7_200, startedAt: null }]);
});

test('usual work is booked in three taps and a duration, once however often Save is tapped', async () => {
  const person = await begin();
  await person.book({ ...audit.work, date: '2027-02-25' });
  await person.book({ date: '2027-02-26' });
  const device = await openDevice(company, { as: person });
  await device.byId('add-entry').click();
  await device.byId('recent-work').filter({ hasText: 'Audit' }).waitFor();
  await device.page.keyboard.type('1,5');
  await device.byText('= 1:30 h').waitFor();
  await device.byId('recent-work').filter({ hasText: 'Audit' }).click();
  expect(await device.accessFaults()).toEqual([]);
  await device.byId('entry-save').evaluate((button) => (button.click(), button.click()));
  await textOf(device, 'entry-duration').toEqual(['1:30']);
  await expect
    .poll(async () => (await person.entries()).slice(2))
    .toMatchObject([{ ...audit.work, date: TODAY, seconds: 5_400, billable: false }]);
});

test('each rule has its message at its field, and leaving asks before typed text is dropped', async () => {
  const person = await begin();
  const device = await openDevice(company, { as: person });
  await device.byId('add-entry').click();
  await device.byId('entry-description').fill('Workshop');
  await device.byId('entry-date').fill('2028-03-02');
  await device.byId('entry-save').click();
  for (const message of [
    'Enter a duration, such as 1:30.',
    'Choose a project.',
    'The date can be at most one year ahead.',
  ]) {
    await device.byText(message).waitFor();
  }

  await person.book({ seconds: 20 * HOUR, date: TOMORROW });
  await device.foreground();
  await device.byId('entry-date').fill(TOMORROW);
  await device.byId('entry-project').click();
  await device.byId('work-search').fill('mueller');
  await device.byId('work-choice').click();
  await device.byId('mode-span').click();
  await device.byId('entry-start').fill('930');
  await device.byId('entry-end').fill('9');
  await device.byId('entry-save').click();
  await device.byText('The end must be after the start.').waitFor();
  await device.byId('entry-end').fill('1:31 pm');
  await device.byText('13:31 · 4:01 h').waitFor();
  await device.byId('entry-save').click();
  await device.byText('A day can hold at most 24 hours. 4:00 is still free on this day.').waitFor();

  await device.button('Back').click();
  await device.byId('confirm-no').click();
  await device.byId('entry-end').fill('1330');
  await device.byId('entry-save').click();
  const saved = { ...audit.work, seconds: 4 * HOUR, startTime: '09:30', endTime: '13:30', description: 'Workshop' };
  await expect.poll(person.entries).toMatchObject([{}, saved]);
});

test('the task picker lists the tasks of the project, and billable follows the task', async () => {
  const person = await begin();
  const review = await company.office.api.must('post', '/office/tasks', {
    projectId: site.project.id,
    name: 'Review',
    billable: false,
  });
  await person.book({ seconds: 3_620, billable: true });
  const device = await openDevice(company, { as: person });
  await device.byId('open-entry').click();
  await expect.poll(() => device.byId('task-picker').locator('option').allTextContents()).toEqual(['Design', 'Review']);
  await device.byId('task-picker').selectOption({ label: 'Review' });
  await device.byId('entry-share').click();
  await expect
    .poll(() => device.page.evaluate('navigator.clipboard.readText()'))
    .toBe(`${TODAY} · Website · Review · 1:00`);
  await expect.poll(person.entries).toMatchObject([{ taskId: review.id, billable: false, seconds: 3_620 }]);

  await device.byId('entry-delete').click();
  await device.byId('confirm-yes').click();
  await device.byText('No entries today — start a timer.').waitFor();
  await expect.poll(person.entries).toEqual([]);
});

test('a long project name stays inside its field on a narrow phone', async () => {
  const person = await begin();
  const customerName = 'Donaudampfschifffahrtsgesellschaftsbeteiligungen';
  await person.book((await company.addProject('Warenwirtschaftssystem', 'Analyse', { customerName })).work);
  const device = await openDevice(company, { as: person, width: 360 });
  await device.byId('open-entry').click();
  await device.byId('entry-project').filter({ hasText: customerName }).waitFor();
  const overhang = (button) =>
    button.lastElementChild.getBoundingClientRect().right - button.parentElement.getBoundingClientRect().right;
  expect(await device.byId('entry-project').evaluate(overhang)).toBeLessThan(0);
});

test('in the week, a swipe copies or deletes, and a whole day can be copied', async () => {
  const person = await begin();
  await person.book({ description: 'Logo' });
  await person.book({ ...audit.work, seconds: 2 * HOUR });
  const device = await openDevice(company, { as: person });
  await device.byId('open-week').click();
  await textOf(device, 'week-total').toEqual(['3:00']);
  expect(await device.accessFaults()).toEqual([]);
  const monday = device.byId(`day-${TODAY}`);

  await monday.getByTestId('day-menu').click();
  await device.byId('menu-copy-day').click();
  await pickDate(device, TOMORROW);
  await textOf(device, `total-${TOMORROW}`).toEqual(['3:00']);
  await swipe(device, monday.getByTestId('entry').filter({ hasText: 'Logo' }), 140);
  await pickDate(device, TOMORROW);
  await textOf(device, `total-${TOMORROW}`).toEqual(['4:00']);
  await swipe(device, monday.getByTestId('entry').filter({ hasText: 'Audit' }), -140);
  await device.byId('confirm-yes').click();
  await textOf(device, `total-${TODAY}`).toEqual(['1:00']);

  await monday.getByTestId('entry-menu').click();
  await device.byId('menu-delete').click();
  await device.byId('confirm-yes').click();
  await textOf(device, 'week-total').toEqual(['4:00']);
  await device.button('Undo').click();
  await textOf(device, 'week-total').toEqual(['5:00']);
});

test('the week pages across the year, jumps to any date, and search reaches all history', async () => {
  const person = await begin();
  await person.book({ date: '2027-01-02', seconds: 2 * HOUR });
  await person.book({ ...audit.work, date: '2024-05-06', description: 'Site visit in Köln' });
  const device = await openDevice(company, { as: person });
  await device.byId('open-week').click();
  await device.byId('jump-to-date').click();
  await pickDate(device, '2026-12-21');
  await device.button('Next week').click();
  await device.byText('Week 53').waitFor();
  await textOf(device, 'week-total').toEqual(['2:00']);
  await device.button('Next week').click();
  await device.byText('Week 1').waitFor();

  await device.byId('back-to-today').click();
  await device.byId('open-search').click();
  await device.byId('entry-search').fill('koln müller');
  await textOf(device, 'search-summary').toEqual(['1 entry · 1:00']);
  await device.byId('entry').filter({ hasText: 'Site visit in Köln' }).waitFor();
  expect(await device.accessFaults()).toEqual([]);
});

test('a jump to the end of a full week scrolls to that day', async () => {
  const person = await begin();
  const book = (_, n) => person.book({ date: `2027-02-0${1 + (n % 7)}` });
  await Promise.all(Array.from({ length: 42 }, book));
  const device = await openDevice(company, { as: person });
  await device.open('week?date=2027-02-07');
  await expect.poll(async () => (await device.byId('total-2027-02-07').boundingBox()).y).toBeLessThan(300);
});

test('among 500 projects, recents come first and a search finds the rest', async () => {
  const large = await startWorkday();
  onTestFinished(large.company.close);
  const add = (n) => large.company.addProject(`Project ${n}`, 'Work', { customerName: `Customer ${n}x` });
  await Promise.all(Array.from({ length: 500 }, (_, n) => add(n)));
  const person = await large.begin();
  await person.book({ date: '2027-02-26' });
  const device = await openDevice(large.company, { as: person });
  await device.byId('start-timer').click();
  expect(await device.byId('work-choice').first().innerText()).toContain('Website');
  expect(await device.accessFaults()).toEqual([]);
  await device.byId('work-search').fill('customer 437x');
  await countOf(device, 'work-choice').toBe(1);
  await device.byId('work-choice').click();
  await device.byId('running-timer').filter({ hasText: 'Project 437' }).waitFor();
});
