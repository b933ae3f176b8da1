import { parse } from 'csv-parse/sync';
import { InputError } from '../input/InputError';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;

interface Column {
  label: string;
  /** Other headers that mean the same. Case, spaces, punctuation and anything in brackets do not count. */
  aliases: readonly string[];
}

export const column = (label: string, aliases: string): Column => ({ label, aliases: aliases.split(', ') });

export interface TableFormat<K extends string> {
  columns: Record<K, Column>;
  /** A file needs one column of each group. */
  required: readonly (readonly [K, ...K[]])[];
  mostRows: number;
}

export interface TableRow<K extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Partial<Record<K, string>>;
  /** Values to the right of the last header. */
  overflow: string[];
}

export interface Table<K extends string> {
  rows: TableRow<K>[];
  unusedHeaders: string[];
}

const refusal = (message: string): InputError => new InputError(message, 'file');

const comparable = (header: string): string =>
  header
    .toLowerCase()
    .replace(/[([].*?[)\]]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const tidy = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/(?:[^\S ]|\p{Cc})+/gu, ' ')
    .trim();

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal(
      'This is not a UTF-8 text file, so names could come out garbled. In the spreadsheet, choose Save As and then "CSV UTF-8".',
    );
  }
}

/** `broken` says that a quotation mark after the last of these rows is never closed. */
function split(text: string, delimiter: string): { rows: string[][]; broken: boolean } {
  let broken = false;
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // With tabs between cells, trimming would swallow the empty ones.
    ltrim: delimiter !== '\t',
    skip_records_with_error: true,
    on_skip: () => void (broken = true),
  });
  return { rows: rows.map((row) => row.map(tidy)), broken };
}

function columnsOf<K extends string>(row: readonly string[], { columns }: TableFormat<K>): (K | undefined)[] {
  const keys = new Map(
    (Object.entries(columns) as [K, Column][]).flatMap(([key, { label, aliases }]) =>
      [label, ...aliases].map((name) => [comparable(name), key]),
    ),
  );
  return row.map((header) => keys.get(comparable(header)));
}

/** Each way to split the text, with its likeliest header row and how well the rows below fit it. */
function readings<K extends string>(text: string, format: TableFormat<K>) {
  return DELIMITERS.map((delimiter) => {
    const { rows, broken } = split(text, delimiter);
    const known = rows.slice(0, HEADER_WITHIN_ROWS).map((row) => columnsOf(row, format).filter(Boolean).length);
    const headerAt = known.indexOf(Math.max(...known));
    const width = (rows[headerAt] ?? []).findLastIndex(Boolean) + 1;
    const misfits = rows.slice(headerAt + 1).filter((row) => row.length > width).length;
    return { rows, broken, headerAt, width, known: known[headerAt] ?? 0, misfits };
  });
}

/** Reads a table as spreadsheets save it: with any usual separator, and with title rows above the header. */
export function readTable<K extends string>(text: string, format: TableFormat<K>): Table<K> {
  const [best] = readings(text, format).sort((a, b) => b.known - a.known || a.misfits - b.misfits);
  if (best?.broken)
    throw refusal(`Row ${best.rows.length + 1} opens a quotation mark (") that is never closed. Remove or close it.`);
  const headers = best?.rows[best.headerAt] ?? [];
  const keys = columnsOf(headers, format);
  const missing = format.required.filter((group) => !group.some((key) => keys.includes(key)));
  if (!best || missing.length > 0) {
    const columns = missing.map(([key]) => `"${format.columns[key].label}"`).join(', ');
    throw refusal(`The file needs a header row with these columns, which were not found: ${columns}.`);
  }
  const twice = keys.findIndex((key, index) => key && keys.indexOf(key) < index);
  if (twice >= 0) {
    const first = headers[keys.indexOf(keys[twice])];
    throw refusal(`The columns "${first}" and "${headers[twice]}" mean the same. Remove or rename one of them.`);
  }

  const rows = best.rows.flatMap((values, index): TableRow<K>[] => {
    const repeatsHeader = headers.every((header, at) => header === values[at]);
    if (index <= best.headerAt || repeatsHeader || !values.some((value) => /[\p{L}\p{N}]/u.test(value))) return [];
    const cells: TableRow<K>['cells'] = {};
    keys.forEach((key, at) => key && (cells[key] = values[at] ?? ''));
    return [{ number: index + 1, cells, overflow: values.slice(best.width).filter(Boolean) }];
  });
  if (rows.length === 0) throw refusal('The file has no rows below its header.');
  if (rows.length > format.mostRows) throw refusal(`A file can hold at most ${format.mostRows} rows. Split it.`);
  return { rows, unusedHeaders: headers.filter((header, at) => header && !keys[at]) };
}
