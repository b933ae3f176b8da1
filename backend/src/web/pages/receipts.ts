import { yearPeriod, type Receipt } from '../../../../domain';
import { findByDay, findUnfinished } from '../../services/records/find';
import { ownerNames } from '../../services/records/named';
import { queryOf, type Page, type Visit } from '../page';
import { joined, showDate } from '../view/format';
import { html } from '../view/html';
import { card, item, list, paged, tabs, yearChoice } from '../view/parts';

export const receiptPath = ({ id }: Receipt): string => `/web/receipts/${id}`;

export const receiptTitle = ({ title }: Receipt): string => title || 'Untitled receipt';

export const receiptAmount = ({ amount, currency }: Receipt): string =>
  amount === null ? 'No amount' : `${amount} ${currency}`;

/** Oldest first. */
export const waitingReceipts = async ({ backend, scope }: Visit): Promise<Receipt[]> =>
  (await findUnfinished(backend.db, scope, 'receipts')).sort((a, b) => a.createdAt.localeCompare(b.createdAt));

async function submittedReceipts({ backend, scope }: Visit, year: number): Promise<Receipt[]> {
  const { first, last } = yearPeriod(year);
  const dated = await findByDay(backend.db, scope, 'receipts', first, last);
  return dated.filter(({ state }) => state === 'submitted').reverse();
}

export const receiptsPage: Page = {
  path: '/receipts',
  access: 'user',
  async show(visit) {
    const showsSubmitted = queryOf(visit, 'state') === 'submitted';
    const { year, links: years } = yearChoice(visit);
    const waiting = await waitingReceipts(visit);
    const { shown, links } = paged(visit, showsSubmitted ? await submittedReceipts(visit, year) : waiting);
    const owners = visit.actor.role === 'office' ? await ownerNames(visit.backend.db, visit.scope, shown) : undefined;
    const rows = shown.map((receipt) =>
      item({
        to: receiptPath(receipt),
        start: html`<img src="${receiptPath(receipt)}/image?size=thumb" alt="" loading="lazy" />`,
        title: receiptTitle(receipt),
        detail: joined(receipt.date ? showDate(receipt.date) : 'No date', owners?.get(receipt.userId)),
        figure: receiptAmount(receipt),
      }),
    );
    const empty = showsSubmitted
      ? `No submitted receipt is dated ${year}.`
      : 'No receipt is waiting. Scan one in the app, and it appears here.';
    return {
      title: 'Receipts',
      body: [
        tabs('State', [
          ['/web/receipts', `To complete (${waiting.length})`, !showsSubmitted],
          ['/web/receipts?state=submitted', 'Submitted', showsSubmitted],
        ]),
        card(null, showsSubmitted && years, list(rows, empty), links),
      ],
    };
  },
};
