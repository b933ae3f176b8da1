import type { Reading } from '../../import/rows';
import { decodeText } from '../../import/table';
import { InputError } from '../../input/InputError';
import type { Page, Reply, View, Visit } from '../page';
import type { Submission } from '../submission';
import { button, buttons, form, hidden, type Fields } from '../view/form';
import { count } from '../view/format';
import { html, type Content } from '../view/html';
import { card, columns, hint, linkButton, notice, table } from '../view/parts';

const FAULTS_SHOWN = 200;
const enctype = 'multipart/form-data';

/** What differs between the imports. */
interface Import<T> {
  section: 'people' | 'projects';
  backLabel: string;
  /** Each column's header and what it holds. */
  guide: readonly (readonly [string, string])[];
  /** Fields beside the file. The preview passes them on by name. */
  settings?: { names: string[]; fields(f: Fields): Content };
  read(visit: Visit, text: string, sent: Submission): Promise<Reading<T>>;
  preview(visit: Visit, items: Reading<T>['items']): Promise<Content>;
  write(visit: Visit, items: T[]): Promise<Reply>;
}

export function importPage<T>(kind: Import<T>): Page {
  const { section, guide, settings } = kind;
  const view = (body: Content): View => ({
    title: `Import ${section}`,
    back: { to: `/web/${section}`, label: kind.backLabel },
    body,
  });
  const passedOn = (sent?: Submission) =>
    Object.fromEntries((settings?.names ?? []).map((name) => [name, sent?.text(name) ?? '']));

  const chooser = (visit: Visit, sent?: Submission): Content =>
    columns(
      card(
        'Choose a file',
        form(visit, { id: 'upload', enctype, values: passedOn(sent) }, (f) => [
          f.input('file', 'CSV file', {
            type: 'file',
            required: true,
            accept: '.csv,.tsv,.txt',
            hint: 'Saved as "CSV UTF-8".',
          }),
          settings?.fields(f),
          buttons(button('preview', 'Preview')),
          hint('Nothing is saved until you confirm the preview.'),
        ]),
      ),
      card(
        'Columns',
        table('Columns', ['Header', 'Holds'], guide),
        hint('Any order and case. German headers work too.'),
      ),
      'even',
    );

  function faultsView(visit: Visit, sent: Submission, { faults }: Reading<T>): View {
    visit.response.status(422);
    const rows = faults.slice(0, FAULTS_SHOWN).map(({ row, column, message }) => [row, column, message]);
    return view([
      notice('red', `Nothing was imported. Mend ${count(faults.length, 'fault')} and choose the file again.`, 'alert'),
      card(null, table('Faults', ['Row', 'Column', 'Fault'], rows)),
      chooser(visit, sent),
    ]);
  }

  return {
    path: `/${section}/import`,
    access: 'office',
    takesFile: true,
    show: async (visit) => view(chooser(visit)),
    actions: {
      async preview(visit, sent) {
        if (!sent.file) throw new InputError('Choose a file.', 'file');
        const reading = await kind.read(visit, decodeText(sent.file), sent);
        if (reading.faults.length > 0) return faultsView(visit, sent, reading);
        const { items, unusedHeaders } = reading;
        const contents = sent.file.toString('base64');
        return view(
          card(
            `Read ${count(items.length, 'row')}`,
            html`<p>Nothing is saved yet. Check what was read, then import it.</p>`,
            unusedHeaders.length > 0 && notice('amber', `These columns are not used: ${unusedHeaders.join(', ')}.`),
            await kind.preview(visit, items),
            form(visit, { id: 'confirm', enctype }, () => [
              hidden({ ...passedOn(sent), contents }),
              buttons(
                button('confirm', `Import ${count(items.length, 'row')}`),
                linkButton(`/web/${section}/import`, 'Choose another file', 'grey quiet'),
              ),
            ]),
          ),
        );
      },
      // The file is read again, since the workspace may have changed after the preview.
      async confirm(visit, sent) {
        const reading = await kind.read(visit, decodeText(Buffer.from(sent.text('contents'), 'base64')), sent);
        return reading.faults.length > 0 ? faultsView(visit, sent, reading) : kind.write(visit, reading.items);
      },
    },
  };
}
