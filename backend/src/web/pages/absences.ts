import {
  holidayCost,
  idSchema,
  parseOrRefuse,
  yearPeriod,
  yearsAfter,
  LIMITS,
  type AbsenceRequest,
} from '../../../../domain';
import { InputError } from '../../input/InputError';
import { holidayBookOf } from '../../services/holidayBook';
import { decideAbsence } from '../../services/office/absences';
import { findByDay, findUnfinished, getRecord } from '../../services/records/find';
import { ownerNames } from '../../services/records/named';
import { queryOf, type Page, type Reply, type Visit } from '../page';
import type { Submission } from '../submission';
import { button, buttons, form, hidden } from '../view/form';
import { count, joined, showDay } from '../view/format';
import { html, type Content } from '../view/html';
import { asTyped, card, chip, item, list, paged, tabs, yearChoice } from '../view/parts';

const byStart = (a: AbsenceRequest, b: AbsenceRequest): number => a.startDate.localeCompare(b.startDate);

function datesOf({ startDate, endDate, halfDayStart, halfDayEnd }: AbsenceRequest): string {
  const day = (date: string, isHalf: boolean): string => showDay(date) + (isHalf ? ' (half day)' : '');
  if (startDate === endDate) return day(startDate, halfDayStart || halfDayEnd);
  return `${day(startDate, halfDayStart)} to ${day(endDate, halfDayEnd)}`;
}

/** What the person's holiday account would hold with this request. */
async function remainder({ backend: { db }, scope, today }: Visit, request: AbsenceRequest): Promise<Content> {
  if (request.type !== 'holiday') return null;
  const book = await holidayBookOf(db, { ...scope, userId: request.userId });
  return holidayCost(request, today, book).map(({ year, availableAfter: days }) =>
    days < 0
      ? chip('red', `Overdraws ${year} by ${count(-days, 'day')}`)
      : chip('violet', `Leaves ${count(days, 'day')} of ${year}`),
  );
}

async function row(visit: Visit, request: AbsenceRequest, name: string): Promise<Content> {
  const { id, version, status, type, days, comment } = request;
  const move = (action: string, label: string, look: string) =>
    button(action, label, look, `${label}: ${name}, ${datesOf(request)}`);
  const state =
    status === 'pending'
      ? await remainder(visit, request)
      : status === 'approved'
        ? chip('green', 'Approved')
        : chip('red', 'Declined');
  const moves =
    status === 'pending'
      ? [move('decline', 'Decline', 'red quiet'), move('approve', 'Approve', 'green')]
      : [move('reopen', 'Take back', 'grey quiet')];
  return item({
    title: name,
    detail: html`<p>
        ${joined(type === 'holiday' ? 'Holiday' : 'Other absence', datesOf(request), count(days, 'day'))}
      </p>
      <p>${asTyped(comment)}</p>
      <p class="chips">${state}</p>`,
    end: form(visit, { id }, () => [hidden({ id, version }), buttons(moves)]),
  });
}

async function decidedIn({ backend, scope }: Visit, year: number): Promise<AbsenceRequest[]> {
  const { first, last } = yearPeriod(year);
  const endingSince = await findByDay(backend.db, scope, 'absences', first, yearsAfter(last, LIMITS.absenceYears));
  return endingSince.filter(({ status, startDate }) => startDate <= last && ['approved', 'declined'].includes(status));
}

const decide =
  (status: 'approved' | 'declined' | 'pending', notice: string) =>
  async ({ backend, scope }: Visit, sent: Submission): Promise<Reply> => {
    const id = parseOrRefuse(idSchema, sent.text('id'));
    await backend.write(async (tx) => {
      const stored = await getRecord(tx.db, scope, 'absences', id);
      if (stored.status === 'pending' && stored.version !== sent.text('version')) {
        throw new InputError('This request has changed since the page was loaded. Look at it again.');
      }
      await decideAbsence(tx, scope, id, status);
    });
    return { notice };
  };

export const absencesPage: Page = {
  path: '/absences',
  access: 'office',
  async show(visit) {
    const showsDecided = queryOf(visit, 'state') === 'decided';
    const { year, links: years } = yearChoice(visit);
    const pending = (await findUnfinished(visit.backend.db, visit.scope, 'absences')).sort(byStart);
    const { shown, links } = paged(
      visit,
      showsDecided ? (await decidedIn(visit, year)).sort(byStart).reverse() : pending,
    );
    const names = await ownerNames(visit.backend.db, visit.scope, shown);
    const rows = await Promise.all(shown.map((request) => row(visit, request, names.get(request.userId) ?? '')));
    const empty = showsDecided ? `No decided request falls in ${year}.` : 'No request is waiting.';
    return {
      title: 'Absences',
      body: [
        tabs('State', [
          ['/web/absences', `Pending (${pending.length})`, !showsDecided],
          ['/web/absences?state=decided', 'Decided', showsDecided],
        ]),
        card(null, showsDecided && years, list(rows, empty), links),
      ],
    };
  },
  actions: {
    approve: decide('approved', 'The request is approved.'),
    decline: decide('declined', 'The request is declined.'),
    reopen: decide('pending', 'The request is pending again.'),
  },
};
