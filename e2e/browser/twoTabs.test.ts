import { openDevice, startCompany } from './support';

const company = await startCompany({ now: '2027-03-01T09:00:00+01:00' });
afterAll(company.close);

test('two tabs share one queue, and neither loses what the other did offline', async () => {
  const person = await company.hire();
  const device = await openDevice(company, { as: person });
  const other = await device.context.newPage();
  await other.goto('/app/');
  await other.getByTestId('clock-button').waitFor();
  await device.setOffline(true);

  await device.byId('clock-button').click();
  await other.getByTestId('pending-sync').waitFor();
  await device.passTime(2 * 3_600_000);
  await other.getByTestId('clock-button').click();
  await device.setOffline(false);

  await expect
    .poll(() => person.list('presence'))
    .toMatchObject([{ from: expect.stringMatching(/^09:0/), to: expect.stringMatching(/^11:0/) }]);
  await expect.poll(() => device.byId('pending-sync').count()).toBe(0);
});
