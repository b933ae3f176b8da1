import { isLikelyDuplicate, readReceiptForm, type Project, type Receipt } from '../../../../domain';
import { finishReceipt } from '../../services/receipts/finish';
import { readImage } from '../../services/receipts/images';
import { findByDay, getRecord } from '../../services/records/find';
import { findById, findByName } from '../../services/records/named';
import { queryOf, type Page, type Visit } from '../page';
import type { Submission } from '../submission';
import { button, buttons, foldedForm, form, sideBySide, type Choice } from '../view/form';
import { joined, showDate } from '../view/format';
import { html, type Content } from '../view/html';
import { asTyped, card, chip, columns, hint, linkButton, notice } from '../view/parts';
import { receiptAmount, receiptPath, receiptTitle, waitingReceipts } from './receipts';

const projectLabel = ({ name, customerName }: Project): string => joined(name, customerName);

const paper = (receipt: Receipt): Content =>
  card(
    null,
    html`<a class="paper" href="${receiptPath(receipt)}/image" target="_blank">
      <img src="${receiptPath(receipt)}/image" alt="The scanned receipt. Opens at full size." />
    </a>`,
  );

async function duplicateWarning({ backend, scope }: Visit, receipt: Receipt): Promise<Content> {
  const sameDay = receipt.date ? await findByDay(backend.db, scope, 'receipts', receipt.date) : [];
  const twin = sameDay.find((other) => other.state !== 'draft' && isLikelyDuplicate(receipt, other));
  if (!twin) return null;
  const link = html`<a href="${receiptPath(twin)}">${receiptTitle(twin)}</a>`;
  return notice('amber', html`This may be a duplicate: ${link} has the same date and amount.`);
}

async function finishingForm(visit: Visit, receipt: Receipt): Promise<Content> {
  const projects = (await findByName(visit.backend.db, visit.scope, 'projects'))
    .filter(({ id, active, deleted }) => (active && !deleted) || id === receipt.projectId)
    .map((project): Choice => [project.id, projectLabel(project)]);
  const { title, date, amount, currency, projectId, note } = receipt;
  return card(
    null,
    await duplicateWarning(visit, receipt),
    form(visit, { id: 'receipt', values: { title, date, amount, currency, projectId, note } }, (f) => [
      f.input('title', 'Title'),
      // No decimal keypad: on an iPhone it has no minus for a refund.
      sideBySide(f.input('amount', 'Amount'), f.input('currency', 'Currency', { autocapitalize: 'characters' })),
      f.date('date', 'Date'),
      f.select('projectId', 'Project', [['', 'No project'], ...projects]),
      f.textarea('note', 'Note'),
      // Enter presses the first button, so that is the one that can be undone.
      html`<div class="buttons wide">
        ${button('save', 'Save for later', 'grey quiet')}${button('submit', 'Submit')}
      </div>`,
      hint('A submitted receipt can no longer be changed.'),
    ]),
    foldedForm(visit, { id: 'discard', summary: 'Discard this receipt', tone: 'red' }, () => [
      html`<p>It also disappears from the app, and cannot be brought back.</p>`,
      buttons(button('discard', 'Discard', 'red')),
    ]),
  );
}

async function summary(visit: Visit, receipt: Receipt): Promise<Content> {
  const project = (await findById(visit.backend.db, visit.scope, 'projects')).get(receipt.projectId ?? '');
  const facts = [
    ['Amount', receiptAmount(receipt)],
    ['Date', receipt.date && showDate(receipt.date)],
    ['Project', project && projectLabel(project)],
    ['Note', receipt.note && asTyped(receipt.note)],
  ].filter(([, value]) => value);
  return html`<dl>
    ${facts.map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;
}

async function whatNext(visit: Visit): Promise<Content> {
  const waiting = await waitingReceipts(visit);
  const [next] = waiting;
  if (!next) return hint('No other receipt is waiting.');
  return buttons(linkButton(receiptPath(next), `Next receipt (${waiting.length} waiting)`, 'blue'));
}

async function stateOf(visit: Visit, receipt: Receipt): Promise<{ label: Content; body: Content }> {
  const only = async (text: string) => card(null, html`<p>${text}</p>`, await whatNext(visit));
  if (receipt.deleted) return { label: chip('grey', 'Discarded'), body: await only('This receipt was discarded.') };
  if (receipt.state === 'draft') {
    const advice = 'Its photo is not uploaded yet. Open the app while it has a signal, then load this page again.';
    return { label: chip('grey', 'Draft'), body: await only(advice) };
  }
  if (receipt.state === 'submitted') {
    const body = columns(paper(receipt), card(null, await summary(visit, receipt), await whatNext(visit)), 'even');
    return { label: chip('green', 'Submitted'), body };
  }
  const body = columns(paper(receipt), await finishingForm(visit, receipt), 'even');
  return { label: chip('amber', 'To complete'), body };
}

async function correct(visit: Visit, sent: Submission, move: 'save' | 'submit'): Promise<void> {
  const typed = sent.read({ title: String, date: String, amount: String, currency: String });
  const { fields, refusals } = readReceiptForm(typed, visit);
  for (const field of ['amount', 'date'] as const) {
    if (move === 'submit' && !typed[field].trim()) sent.faults.set(field, `Enter the ${field} before you submit.`);
  }
  for (const [field, { message }] of Object.entries(refusals)) sent.faults.set(field, message);
  sent.checkFaultless();
  const corrections = { ...fields, projectId: sent.text('projectId') || null, note: sent.text('note') };
  await visit.backend.write((tx) => finishReceipt(tx, visit.scope, visit.id, move, corrections));
}

export const receiptPage: Page = {
  path: '/receipts/:id',
  access: 'user',
  async show(visit) {
    const { backend, scope, actor, id } = visit;
    const receipt = await getRecord(backend.db, scope, 'receipts', id);
    const owner = await getRecord(backend.db, scope, 'users', receipt.userId);
    const { label, body } = await stateOf(visit, receipt);
    const scanned = `Scanned ${showDate(receipt.createdAt.slice(0, 10))}`;
    return {
      title: receiptTitle(receipt),
      subtitle: html`${label} ${joined(owner.id !== actor.userId && owner.name, scanned)}`,
      back: { to: '/web/receipts', label: 'Receipts' },
      body,
    };
  },
  actions: {
    async save(visit, sent) {
      await correct(visit, sent, 'save');
      return { notice: 'Saved. The receipt is not submitted yet.' };
    },
    async submit(visit, sent) {
      await correct(visit, sent, 'submit');
      return { notice: 'The receipt is submitted.' };
    },
    async discard({ backend, scope, id }) {
      await backend.write((tx) => finishReceipt(tx, scope, id, 'discard'));
      return { to: '/web/receipts', notice: 'The receipt was discarded.' };
    },
  },
};

export const receiptImagePage: Page = {
  path: '/receipts/:id/image',
  access: 'user',
  show: (visit) =>
    readImage(visit.backend.db, visit.scope, visit.id, queryOf(visit, 'size') === 'thumb' ? 'thumb' : 'full'),
};
