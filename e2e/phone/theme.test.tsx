import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../app/theme/tokens';
import { openPhone, startCompany } from './support';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.close());

test('colour classes resolve on a phone, in a dialog too', async () => {
  const phone = await openPhone(company, { as: await company.hire() });
  await phone.press('tab-more');
  expect(await screen.findByTestId('sign-out')).toHaveStyle({ minHeight: 44, borderRadius: 12 });
  await phone.press('sign-out');
  expect(await screen.findByTestId('confirm-dialog')).toHaveStyle({ backgroundColor: PALETTES.light.card });
});
