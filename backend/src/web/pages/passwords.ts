import { toCsv } from '../../../../domain';
import type { Hired } from '../../services/office/hiring';
import type { Reply, Visit } from '../page';
import { buttons } from '../view/form';
import { html } from '../view/html';
import { card, item, linkButton, list, notice } from '../view/parts';

export const GENERATED_HINT = 'Leave it empty to get a generated one.';

/** Shows the generated passwords among `people`, this once. Without any, it goes straight on. */
export function handOver({ actor, locale }: Visit, people: readonly Hired[], done: string, to: string): Reply {
  const generated = people.filter(({ password }) => password !== null);
  if (generated.length === 0) return { to, notice: done };
  const rows = generated.map(({ user, password }) => [user.name, actor.workspaceId, user.email, password]);
  const file = toCsv([['Name', 'Workspace ID', 'E-mail', 'Password'], ...rows], locale);
  return {
    title: 'Passwords to hand out',
    subtitle: html`For the workspace ID <strong>${actor.workspaceId}</strong>. People can change theirs in the app.`,
    body: [
      notice('green', done, 'status'),
      notice('amber', 'These passwords are shown only now. Copy, print or download them before you leave this page.'),
      card(
        null,
        list(
          generated.map(({ user, password }) =>
            item({ title: user.name, detail: user.email, end: html`<code>${password}</code>` }),
          ),
        ),
        buttons(
          html`<a
            class="button blue"
            download="passwords.csv"
            href="data:text/csv;base64,${Buffer.from(file).toString('base64')}"
            >Download as CSV</a
          >`,
          linkButton(to, 'Done'),
        ),
      ),
    ],
  };
}
