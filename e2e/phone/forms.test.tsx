import { screen, waitFor } from '@testing-library/react-native';
import { openPhone, startCompany } from './support';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.close());

test("a form asks before it is left, and saves the day from the system's picker in any zone", async () => {
  const person = await company.hire();
  const phone = await openPhone(company, { as: person, zone: 'Pacific/Kiritimati' });
  for (const testId of ['tab-inbox', 'inbox-todos', 'inbox-add']) await phone.press(testId);
  await phone.type('todo-title', 'Book the hotel');
  await phone.pressBack();
  await screen.findByText('Discard your changes?');
  await phone.press('confirm-no');

  await phone.press('todo-due');
  await phone.pickDate('2027-03-04');
  await screen.findByText('4 Mar 2027');
  await phone.press('todo-save');
  await screen.findByTestId('todo');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await waitFor(async () => expect(await person.list('todos')).toMatchObject([{ dueDate: '2027-03-04' }]));
});
