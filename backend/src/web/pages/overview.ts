import { yearOf, yearPeriod } from '../../../../domain';
import { countActivePeople } from '../../services/office/people';
import { findAll, findByDay, findUnfinished } from '../../services/records/find';
import type { Page } from '../page';
import { count } from '../view/format';
import { html } from '../view/html';
import { card, chip, columns, item, list } from '../view/parts';

export const overviewPage: Page = {
  path: '/',
  access: 'user',
  async show({ backend: { db }, actor, scope, today }) {
    if (actor.role !== 'office') return { to: '/web/receipts' };
    const absences = (await findUnfinished(db, scope, 'absences')).length;
    const receipts = (await findUnfinished(db, scope, 'receipts')).length;
    const people = await countActivePeople(db, scope);
    const projects = (await findAll(db, scope, 'projects')).filter(({ deleted, active }) => active && !deleted).length;
    const { first, last } = yearPeriod(yearOf(today));
    const holidays = (await findByDay(db, scope, 'public-holidays', first, last)).length;

    const waiting = (to: string, title: string, detail: string, number: number) =>
      item({ to, title, detail, end: chip(number > 0 ? 'amber' : 'grey', `${number} waiting`) });
    const step = (to: string, title: string, detail: string, isDone: boolean) =>
      item({ to, title, detail, end: !isDone && chip('blue', 'Set up') });
    return {
      title: 'Overview',
      subtitle: html`People sign in to <a href="/app/">the app</a> with the workspace ID
        <strong>${actor.workspaceId}</strong>.`,
      body: columns(
        card(
          'To do',
          list([
            waiting('/web/absences', 'Absence requests', 'Approve or decline', absences),
            waiting('/web/receipts', 'Receipts', 'Check and submit', receipts),
          ]),
        ),
        card(
          'Company',
          list([
            step('/web/people', 'People', count(people, 'person', 'people'), people > 1),
            step('/web/projects', 'Projects', count(projects, 'active project'), projects > 0),
            step('/web/holidays', 'Public holidays', `${count(holidays, 'day')} in ${yearOf(today)}`, holidays > 0),
          ]),
        ),
        'even',
      ),
    };
  },
};
