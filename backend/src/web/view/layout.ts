import { getRecord } from '../../services/records/find';
import type { Guest, View, Visit } from '../page';
import { button, form } from './form';
import { joined } from './format';
import { html, type Html } from './html';
import { notice, tabs } from './parts';

export const PRODUCT = 'Time Tracking Holiday';

const OFFICE_SECTIONS = [
  ['', 'Overview'],
  ['receipts', 'Receipts'],
  ['absences', 'Absences'],
  ['people', 'People'],
  ['projects', 'Projects'],
  ['holidays', 'Public holidays'],
  ['send', 'Send'],
  ['downloads', 'Downloads'],
] as const;

async function headerOf(visit: Visit): Promise<Html> {
  const { backend, actor, request } = visit;
  const user = await getRecord(backend.db, actor, 'me', actor.userId);
  const workspaces = backend.db.selectFrom('workspaces').select('name');
  const company = await workspaces.where('id', '=', actor.workspaceId).executeTakeFirstOrThrow();
  const current = request.path.split('/')[1];
  const sections = OFFICE_SECTIONS.map(([path, label]) => [`/web/${path}`, label, path === current] as const);
  return html`<header>
    <div class="bar">
      <div><strong>${company.name}</strong><small>${user.name}</small></div>
      ${form(visit, { id: 'sign-out', action: '/web/sign-out' }, () => button('signOut', 'Sign out', 'grey quiet'))}
    </div>
    ${actor.role === 'office' && tabs('Sections', sections)}
  </header>`;
}

export async function documentOf(visit: Guest | Visit, view: View, confirmation: string): Promise<Html> {
  const { title, subtitle, back, body } = view;
  const unplaced = [...(visit.refused?.faults.values() ?? [])];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joined(title !== PRODUCT && title, PRODUCT)}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/web/style.css" />
      </head>
      <body class="${'actor' in visit ? '' : 'welcome'}">
        ${'actor' in visit && (await headerOf(visit))}
        <main>
          <div>
            ${back && html`<a class="back" href="${back.to}">‹ ${back.label}</a>`}
            <h1>${title}</h1>
            ${subtitle ? html`<p>${subtitle}</p>` : null}
          </div>
          ${confirmation && notice('green', confirmation, 'status')}
          ${unplaced.map((message) => notice('red', message, 'alert'))} ${body}
        </main>
      </body>
    </html>`;
}
