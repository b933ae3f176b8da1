import { findFigures, type Figure, type NumberStyle } from './amounts';
import type { Terms } from './lexicon';
import { isTotal, roleOf, type Role } from './roles';
import type { Row } from './rows';
import { findAmountLabels, type AmountLabel } from './vocabulary';

/** A row of the bill: what its label says, and its figures. */
export interface Entry extends Figure {
  role: Role;
  /** Its label is misread, or stands among other words, as in a product's name. */
  isDoubtful: boolean;
  /** All figures of the row. The entry's own is the last that is printed like money. */
  figures: Figure[];
}

interface ReadRow extends Terms<AmountLabel> {
  role: Role;
  figures: Figure[];
}

/** The place between a price, with its currency, and the next label. */
const AFTER_PRICE = /(?<=[.,]\d\d(?: ?(?:€|EUR|CHF))?)(?! ?(?:€|EUR|CHF))(?=[ (,]*[A-Za-z]{3})/;
const MAX_PARTS = 4;
const MAX_LABEL_EXTRAS = 6;
/** How many rows of greeting can stand between a column of labels and the column of their values. */
const MAX_GAP = 6;
const SUGGESTION_ROWS = 6;

const isMoney = (figure: Figure): boolean => figure.form !== 'possible';
const lacksValue = (row?: ReadRow): boolean => row?.figures.some(isMoney) === false;
const isLoneValue = (row?: ReadRow): boolean =>
  row?.role === 'item' && row.unknownLetters < 3 && row.figures.some(isMoney);
// "Qty Price Total" heads the items and labels no value.
const isLoneLabel = (row?: ReadRow): boolean => lacksValue(row) && row?.role !== 'item' && !row?.tags.includes('count');

/** Gives values that stand alone to their labels: one below or above one, or a column after a column. */
function pairLoneValues(rows: ReadRow[]): void {
  const move = (from: number, to: number): void => {
    const [value, label] = [rows[from], rows[to]];
    if (value && label) [label.figures, value.figures] = [value.figures, []];
  };
  for (let first = 0; first < rows.length; first++) {
    if (!isLoneValue(rows[first])) continue;
    let last = first;
    while (isLoneValue(rows[last + 1])) last++;
    const isSkipped = (row?: ReadRow): boolean =>
      lacksValue(row) && !isLoneLabel(row) && (last > first || row?.unknownLetters === 0);
    let label = first - 1;
    while (first - label < MAX_GAP && isSkipped(rows[label])) label--;
    if (isLoneLabel(rows[label])) {
      let count = 1;
      while (count <= last - first && lacksValue(rows[label - count])) count++;
      for (let back = 0; back < count; back++) move((count === 1 ? first : last) - back, label - back);
    } else if (isLoneLabel(rows[last + 1]) && !isLoneValue(rows[last + 2])) {
      move(last, last + 1);
    }
    first = last;
  }
}

/** Below the total, tips to choose from come with totals of their own that nobody has paid. */
function setSuggestionsAside(rows: ReadRow[]): void {
  const totalAt = rows.findIndex((row) => isTotal(row.role) && !lacksValue(row));
  const headAt = rows.findIndex((row, index) => index > totalAt && row.tags.includes('suggested'));
  if (totalAt < 0 || headAt < 0) return;
  for (const row of rows.slice(headAt + 1, headAt + 1 + SUGGESTION_ROWS)) {
    if (row.role === 'total' || row.role === 'tip' || row.role === 'item') row.role = 'aside';
  }
}

function toEntry({ role, figures, isMisread, unknownLetters }: ReadRow): Entry[] {
  const lastOf = (form: Figure['form']): Figure | undefined => figures.filter((figure) => figure.form === form).pop();
  const own = lastOf('clear') ?? lastOf('mended') ?? (isTotal(role) ? lastOf('possible') : undefined);
  if (!own) return [];
  const { value, form, isNegative, currencies } = own;
  const isDoubtful = isMisread || unknownLetters > MAX_LABEL_EXTRAS;
  return [{ value, form, isNegative, currencies, role, figures, isDoubtful }];
}

function readRow(text: string, style: NumberStyle): ReadRow {
  const { tags, unknownLetters, isMisread } = findAmountLabels(text);
  return { tags, unknownLetters, isMisread, role: roleOf(tags), figures: findFigures(text, style) };
}

/** A row such as "Cash 50.00 Change 26.60" is two rows. */
function readParts(text: string, style: NumberStyle): ReadRow[] {
  const whole = readRow(text, style);
  const isTipOffer = whole.role === 'tip' && text.includes('%');
  if (whole.tags.length < 2 || whole.figures.length < 2 || isTipOffer) return [whole];
  const texts = text.split(AFTER_PRICE);
  if (texts.length > MAX_PARTS) return [whole];
  const parts = texts.map((part) => readRow(part, style));
  return parts.every((part) => part.role !== 'item' && !lacksValue(part)) ? parts : [whole];
}

/** The rows that hold money, top to bottom. */
export function readEntries(rows: readonly Row[], style: NumberStyle): Entry[] {
  const read = rows.flatMap(({ text }) => readParts(text, style));
  pairLoneValues(read);
  setSuggestionsAside(read);
  return read.flatMap(toEntry);
}
