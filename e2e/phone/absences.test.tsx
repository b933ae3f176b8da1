import { screen } from '@testing-library/react-native';
import { addPublicHoliday, requestAbsence } from '../support/balance';
import { openPhone, startCompany } from './support';

let company;
beforeAll(async () => {
  company = await startCompany({ now: '2027-03-01T09:00:00+01:00' });
  await addPublicHoliday(company, '2027-05-06', 'Ascension Day');
});
afterAll(() => company.close());

async function submitRequest(person, first, last) {
  const phone = await openPhone(company, { as: person });
  await phone.press('tab-absences');
  await phone.press('absence-new');
  await phone.press('absence-start');
  await phone.pickDate(first);
  await phone.press('absence-end');
  await phone.pickDate(last);
  await screen.findByText(`${Number(last.slice(8))} May 2027`);
  await phone.press('absence-submit');
}

test('acceptance 5: a week with a public holiday is 4 pending days and leaves 21', async () => {
  await submitRequest(await company.hire(), '2027-05-03', '2027-05-07');
  expect(await screen.findByTestId('absence-days')).toHaveTextContent('4 days');
  expect(screen.getByTestId('absence-status')).toHaveTextContent('Pending');
  expect(screen.getByTestId('account-available')).toHaveTextContent('21');
});

test('acceptance 6: an overlapping request is rejected with an overlap message', async () => {
  const person = await company.hire();
  await requestAbsence(person, '2027-05-11');
  await submitRequest(person, '2027-05-10', '2027-05-12');
  expect(await screen.findByTestId('absence-fault')).toHaveTextContent(/overlap/);
  expect(await screen.findByText('These dates overlap another pending or approved request.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('absence-card', { includeHiddenElements: true })).toHaveLength(1);
});
