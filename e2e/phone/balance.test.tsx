import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { book, HOUR } from '../support/balance';
import { openPhone, startCompany } from './support';
import { disk } from './support/files';

const mockShare = jest.fn(async () => {});
jest.mock('expo-sharing', () => ({ shareAsync: (...args) => mockShare(...args) }));

let company;
beforeAll(async () => (company = await startCompany({ now: '2027-01-01T18:00:00+01:00' })));
afterAll(() => company.close());

async function openBalance() {
  const person = await company.hire();
  await book(person, (await company.addProject('Website', 'Design')).work, '2027-01-01', 9 * HOUR);
  const phone = await openPhone(company, { as: person });
  await phone.press('tab-more');
  fireEvent.press(await screen.findByRole('button', { name: 'Balance' }));
  return phone;
}

test('acceptance 11: nine hours on the first working day show 8:00, 9:00 and +1:00', async () => {
  await openBalance();
  expect(await screen.findByTestId('balance-target')).toHaveTextContent('8:00');
  expect(screen.getByTestId('balance-actual')).toHaveTextContent('9:00');
  expect(screen.getByTestId('balance-difference')).toHaveTextContent('+1:00');
  expect(screen.getByLabelText('January: Target 8 hours, actual 9 hours, 1 hour Overtime')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('balance-course-frame'), 'layout', { nativeEvent: { layout: { width: 296 } } });
  expect(await screen.findByLabelText(/^The balance over the year: at most 1 hour Overtime/)).toBeOnTheScreen();
});

test("a month's timesheet goes to the share sheet as a file", async () => {
  disk.folders.add('file:///cache');
  const phone = await openBalance();
  await phone.press('balance-month-2027-01');
  expect(await screen.findByTestId('calendar-2027-01-01')).toHaveAccessibleName(/Target 8 hours, actual 9 hours/);
  await phone.press('share-timesheet');
  await waitFor(() => expect(mockShare).toHaveBeenCalled());
  const [uri, { mimeType }] = mockShare.mock.lastCall;
  expect([uri, mimeType]).toEqual([expect.stringMatching(/^file:.*timesheet-2027-01\.csv$/), 'text/csv']);
  expect(String(disk.files.get(uri))).toContain('Total,,,,,,,,9:00,9,8,1,0,');
});
