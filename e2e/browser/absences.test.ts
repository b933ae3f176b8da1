import { addPublicHoliday, decide, requestAbsence } from '../support/balance';
import { openDevice, startCompany } from './support';

const company = await startCompany({ now: '2027-03-01T09:00:00+01:00' });
afterAll(company.close);
await addPublicHoliday(company, '2027-05-06', 'Ascension Day');

async function openAbsences(person, options = {}) {
  const device = await openDevice(company, { as: person, ...options });
  await device.byId('tab-absences').click();
  return Object.assign(device, {
    shows: (id) => expect.poll(() => device.byId(id).allTextContents()),
    async chooseDates(first, last) {
      await device.byId('absence-start').fill(first);
      await device.byId('absence-end').fill(last);
    },
  });
}

test('acceptance 5: a week with a public holiday is 4 pending days and leaves 21', async () => {
  const person = await company.hire();
  const device = await openAbsences(person);
  await device.byText('No requests yet.').waitFor();
  await device.shows('account-available').toEqual(['25']);
  await device.byId('absence-new').click();
  await device.chooseDates('2027-05-03', '2027-05-07');
  await device.shows('absence-cost').toEqual(['4 days']);
  expect(await device.accessFaults()).toEqual([]);
  await device.byId('absence-submit').click();

  await device.shows('absence-days').toEqual(['4 days']);
  await device.shows('absence-status').toEqual(['Pending']);
  await device.shows('account-available').toEqual(['21']);
  await expect.poll(() => person.list('absences')).toMatchObject([{ days: 4, status: 'pending' }]);
  expect(await device.accessFaults()).toEqual([]);
});

test('acceptance 6: an overlapping request is rejected with a message, and accepted once the first is withdrawn', async () => {
  const person = await company.hire();
  await requestAbsence(person, '2027-03-02');
  const device = await openAbsences(person);
  await device.byId('absence-card').waitFor();
  await device.setOffline(true);
  await device.byId('absence-new').click();
  await device.chooseDates('2027-03-02', '2027-03-02');
  await device.byId('absence-submit').click();
  await device.shows('absence-fault').toEqual([expect.stringMatching(/overlap.*\nTue,? 2 Mar 2027/)]);
  await device.button('Back').click();
  await device.byId('confirm-yes').click();
  await device.shows('absence-status').toEqual(['Pending']);

  await device.byId('absence-withdraw').click();
  await device.byId('confirm-yes').click();
  await device.byId('absence-new').click();
  await device.chooseDates('2027-03-02', '2027-03-02');
  await device.byId('absence-half-start').click();
  await device.byId('absence-submit').click();
  await device.shows('account-available').toEqual(['24.5']);
  await device.setOffline(false);
  await expect
    .poll(async () => (await person.list('absences')).map(({ status, days }) => `${status} ${days}`).sort())
    .toEqual(['pending 0.5', 'withdrawn 1']);
});

test("the server's 409 shows on the request, which counts for nothing until it is corrected", async () => {
  const person = await company.hire();
  const device = await openAbsences(person);
  await device.byId('absence-new').click();
  await device.setOffline(true);
  await requestAbsence(person, '2027-04-06');
  await device.chooseDates('2027-04-05', '2027-04-07');
  await device.byId('absence-comment').fill('Family visit');
  await device.byId('absence-submit').click();
  await device.shows('account-available').toEqual(['22']);
  await device.setOffline(false);

  await device.shows('refused-sync').toEqual([expect.stringContaining('overlap')]);
  await device.shows('account-available').toEqual(['24']);
  await device.screenshot('absences-refused');
  await device.byId('absence-correct').click();
  await device.chooseDates('2027-04-07', '2027-04-08');
  await device.byId('absence-submit').click();
  await expect.poll(() => person.list('absences')).toMatchObject([{ days: 1 }, { days: 2, comment: 'Family visit' }]);
  await device.shows('refused-sync').toEqual([]);
  await device.shows('account-available').toEqual(['22']);
});

test('a request withdrawn offline and approved meanwhile stays approved, and the user is told', async () => {
  const person = await company.hire();
  const request = await requestAbsence(person, '2027-06-07', '2027-06-08');
  const device = await openAbsences(person);
  await device.byId('absence-withdraw').click();
  await device.setOffline(true);
  await device.byId('confirm-yes').click();
  await device.shows('absence-status').toEqual(['Withdrawn']);
  await decide(company, request, 'approve');
  await device.setOffline(false);

  await device.shows('absence-status').toEqual(['Approved']);
  await device.shows('refused-sync').toEqual([expect.stringContaining('already decided')]);
  await device.shows('account-planned').toEqual(['2']);
});

test('an overdraft warns and can be submitted, and each year is charged its own days', async () => {
  const device = await openAbsences(await company.hire({ holidayEntitlementDays: 3 }));
  await device.byId('absence-new').click();
  await device.chooseDates('2027-12-27', '2028-01-04');
  await device
    .shows('absence-overdraft')
    .toEqual([expect.stringContaining('2 days more than you have available in 2027')]);
  await device.byId('absence-submit').click();
  await device.shows('account-available').toEqual(['-2']);
  await device.button('Next year').click();
  await device.shows('account-available').toEqual(['1']);
});

test('a refused withdrawal leads back to its request, which is still pending and can be withdrawn again', async () => {
  const person = await company.hire();
  await requestAbsence(person, '2027-06-14');
  const device = await openAbsences(person);
  await device.byId('absence-withdraw').click();
  device.network.refuse(/^(PUT|POST) \/absences/, 409, { code: 'conflict', message: 'Not now.' }, 1);
  await device.byId('confirm-yes').click();
  await device.byId('refused-sync').waitFor();
  await device.open('sync');
  await device.button('Correct').click();

  await device.shows('absence-status').toEqual(['Pending']);
  await device.byId('absence-withdraw').click();
  await device.byId('confirm-yes').click();
  await expect.poll(() => person.list('absences')).toMatchObject([{ status: 'withdrawn' }]);
  await device.shows('refused-sync').toEqual([]);
});

test("a narrow German phone names the tab in full, and large type leaves the year's arrows in reach", async () => {
  const device = await openAbsences(await company.hire(), { locale: 'de-DE', width: 360 });
  const label = device.byId('tab-absences').getByText(/^Abwesen/);
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await device.byText('Urlaubskonto').evaluate((text) => (text.style.fontSize = '36px'));
  const { x, width } = await device.button('Nächstes Jahr').boundingBox();
  expect(x + width).toBeLessThanOrEqual(360);
});
