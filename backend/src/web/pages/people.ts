import type { User } from '../../../../domain';
import { readDate } from '../../input/dates';
import { readEmail, readEntitlement, readPassword, readRole, readWeeklyHours } from '../../input/people';
import { readName } from '../../input/values';
import { hirePeople } from '../../services/office/hiring';
import { findByName } from '../../services/records/named';
import type { Page } from '../page';
import { button, buttons, form, sideBySide, type Fields } from '../view/form';
import type { Content } from '../view/html';
import { card, chip, columns, item, linkButton, list } from '../view/parts';
import { GENERATED_HINT, handOver } from './passwords';

export const personPath = ({ id }: User): string => `/web/people/${id}`;

export const personChip = ({ deleted, role }: User): Content =>
  deleted ? chip('grey', 'Deactivated') : role === 'office' && chip('blue', 'Office');

export const IDENTITY_READERS = { name: readName, email: readEmail, role: readRole };

export const identityFields = (f: Fields): Content => [
  f.input('name', 'Name', { required: true }),
  f.input('email', 'E-mail', { required: true, inputmode: 'email', autocapitalize: 'none' }),
  f.select('role', 'Role', [
    ['employee', 'Employee'],
    ['office', 'Office: also uses these pages'],
  ]),
];

export const peoplePage: Page = {
  path: '/people',
  access: 'office',
  async show(visit) {
    const people = (await findByName(visit.backend.db, visit.scope, 'me')).sort(
      (a, b) => Number(a.deleted) - Number(b.deleted),
    );
    const rows = people.map((user) =>
      item({ to: personPath(user), title: user.name, detail: user.email, end: personChip(user) }),
    );
    return {
      title: 'People',
      body: columns(
        card(null, buttons(linkButton('/web/people/import', 'Import people from CSV')), list(rows)),
        card(
          'Add a person',
          form(visit, { id: 'add', values: { weeklyHours: 40, holidayDays: 25 } }, (f) => [
            identityFields(f),
            f.date('startDate', 'Start date', { required: true, hint: 'Target hours count from this day.' }),
            sideBySide(
              f.input('weeklyHours', 'Weekly hours', { required: true, hint: 'Monday to Friday' }),
              f.input('holidayDays', 'Holiday days', { required: true, inputmode: 'decimal', hint: 'A year' }),
            ),
            f.input('password', 'Password', { type: 'password', autocomplete: 'new-password', hint: GENERATED_HINT }),
            buttons(button('add', 'Add person')),
          ]),
        ),
      ),
    };
  },
  actions: {
    async add(visit, sent) {
      const person = sent.read({
        ...IDENTITY_READERS,
        startDate: readDate,
        weeklyHours: readWeeklyHours,
        holidayDays: readEntitlement,
        password: readPassword,
      });
      const hired = await hirePeople(visit.backend, visit.scope, [person]);
      return handOver(visit, hired, `${person.name} was added.`, '/web/people');
    },
  },
};
