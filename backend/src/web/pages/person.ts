import type { User } from '../../../../domain';
import { readPassword } from '../../input/people';
import { generatePassword } from '../../services/office/hiring';
import { updatePerson } from '../../services/office/people';
import { getRecord } from '../../services/records/find';
import type { Page, Visit } from '../page';
import { button, buttons, foldedForm, form } from '../view/form';
import { html, type Content } from '../view/html';
import { card, columns, hint } from '../view/parts';
import { GENERATED_HINT, handOver } from './passwords';
import { identityFields, IDENTITY_READERS, personChip, personPath } from './people';
import { hoursActions, hoursCard } from './personHours';
import { accountActions, adjustmentsCard, holidayCard } from './personAccounts';

const accessCard = (visit: Visit, user: User): Content =>
  user.deleted
    ? card(
        'Access',
        hint('This person cannot sign in. Their records are kept.'),
        form(visit, { id: 'reactivate' }, () => buttons(button('reactivate', 'Reactivate'))),
      )
    : card(
        'Access',
        form(visit, { id: 'password' }, (f) => [
          f.input('password', 'New password', {
            type: 'password',
            autocomplete: 'new-password',
            hint: `${GENERATED_HINT} A reset ends all their sign-ins.`,
          }),
          buttons(button('resetPassword', 'Reset password', 'blue quiet')),
        ]),
        foldedForm(visit, { id: 'deactivate', summary: 'Deactivate this person', tone: 'red' }, () => [
          html`<p>This ends their sign-ins and keeps their records. Whatever their phone has not sent stays there.</p>`,
          buttons(button('deactivate', 'Deactivate', 'red')),
        ]),
      );

const update = ({ backend, scope, id }: Visit, changes: object): Promise<User> =>
  updatePerson(backend, scope, id, changes);

export const personPage: Page = {
  path: '/people/:id',
  access: 'office',
  async show(visit) {
    const user = await getRecord(visit.backend.db, visit.scope, 'me', visit.id);
    const { name, email, role } = user;
    const details = form(visit, { id: 'details', values: { name, email, role } }, (f) => [
      identityFields(f),
      buttons(button('saveDetails', 'Save details')),
    ]);
    return {
      title: name,
      subtitle: html`${personChip(user)} ${email}`,
      back: { to: '/web/people', label: 'People' },
      body: columns(
        [hoursCard(visit, user), await holidayCard(visit, user), adjustmentsCard(visit, user)],
        [card('Details', details), accessCard(visit, user)],
      ),
    };
  },
  actions: {
    ...hoursActions,
    ...accountActions,
    async saveDetails(visit, sent) {
      const user = await update(visit, sent.read(IDENTITY_READERS));
      const hasLeftOffice = user.id === visit.actor.userId && user.role !== 'office';
      return { to: hasLeftOffice ? '/web/' : undefined, notice: 'The details are saved.' };
    },
    async resetPassword(visit, sent) {
      const typed = sent.read({ password: readPassword }).password;
      const password = typed ?? generatePassword();
      const user = await update(visit, { password });
      const done = `${user.name} has a new password and is signed out everywhere.`;
      return handOver(visit, [{ user, password: typed ? null : password }], done, personPath(user));
    },
    deactivate: async (visit) => ({ notice: `${(await update(visit, { deleted: true })).name} is deactivated.` }),
    reactivate: async (visit) => ({ notice: `${(await update(visit, { deleted: false })).name} can sign in again.` }),
  },
};
