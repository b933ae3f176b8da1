import { isRefusal } from '../input/InputError';
import type { Table, TableFormat, TableRow } from './table';

interface RowFault {
  row: number;
  column?: string;
  message: string;
}

/** What a file holds. Nothing of it may be written while there are faults. */
export interface Reading<T> {
  items: (T & { row: number })[];
  faults: RowFault[];
  unusedHeaders: string[];
}

/** Reads one cell. A refusal is noted under the cell's row and column, and gives undefined. */
type CellReader<K extends string> = <V>(key: K, read: (text: string) => V) => V | undefined;

type Complete<T> = { [F in keyof T]: Exclude<T[F], undefined> };

/** Reads every cell of every row, so that one look at the faults is enough to mend the file. */
export function readRows<K extends string, T extends object>(
  { rows, unusedHeaders }: Table<K>,
  format: TableFormat<K>,
  readRow: (cell: CellReader<K>, row: TableRow<K>) => T,
): Reading<Complete<T>> {
  const reading: Reading<Complete<T>> = { items: [], faults: [], unusedHeaders };
  for (const row of rows) {
    if (row.overflow.length > 0) {
      const message = `"${row.overflow[0]}" stands to the right of the last header. Give its column a header, or put a value that holds a separator in quotation marks.`;
      reading.faults.push({ row: row.number, message });
      continue;
    }
    const faultsBefore = reading.faults.length;
    const item = readRow((key, read) => {
      try {
        return read(row.cells[key] ?? '');
      } catch (error) {
        if (!isRefusal(error)) throw error;
        reading.faults.push({ row: row.number, column: format.columns[key].label, message: error.message });
        return undefined;
      }
    }, row);
    if (reading.faults.length === faultsBefore) reading.items.push({ ...(item as Complete<T>), row: row.number });
  }
  return reading;
}
