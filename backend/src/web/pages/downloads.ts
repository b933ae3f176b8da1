import { monthOf, monthPeriod } from '../../../../domain';
import { readDate } from '../../input/dates';
import { InputError } from '../../input/InputError';
import { reportChunks, type Reported } from '../../services/office/reports';
import type { Download, Page, Visit } from '../page';
import type { Submission } from '../submission';
import { button, buttons, form, sideBySide } from '../view/form';
import { card, columns, hint } from '../view/parts';

const download =
  (resource: Reported) =>
  async ({ backend, scope }: Visit, sent: Submission): Promise<Download> => {
    const period = sent.read({ first: readDate, last: readDate });
    if (period.last < period.first) throw new InputError('The last day must not be before the first.', 'last');
    const locale = sent.text('style') === 'semicolons' ? 'de' : 'en';
    return {
      fileName: `${resource}-${period.first}-to-${period.last}.csv`,
      chunks: () => reportChunks(backend.db, scope, resource, period, locale),
    };
  };

export const downloadsPage: Page = {
  path: '/downloads',
  access: 'office',
  async show(visit) {
    const style = (0.5).toLocaleString(visit.locale).includes(',') ? 'semicolons' : 'commas';
    const choice = form(visit, { id: 'download', values: { ...monthPeriod(monthOf(visit.today)), style } }, (f) => [
      sideBySide(f.date('first', 'First day', { required: true }), f.date('last', 'Last day', { required: true })),
      f.select('style', 'Your spreadsheet writes numbers as', [
        ['commas', '23.40 (commas between cells)'],
        ['semicolons', '23,40 (semicolons between cells)'],
      ]),
      buttons(
        button('entries', 'Time entries'),
        button('presences', 'Presences'),
        button('receipts', 'Submitted receipts'),
      ),
    ]);
    const note = hint(
      'A receipt belongs to the date on it. A running timer or an open presence is marked, and its current run is not counted.',
    );
    return { title: 'Downloads', body: columns(card('CSV for a period', choice, note), null) };
  },
  actions: { entries: download('time-entries'), presences: download('presence'), receipts: download('receipts') },
};
