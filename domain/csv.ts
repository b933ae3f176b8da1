/** A string is text, whoever typed it. `decimal` is a number given as its digits, such as an amount of money. */
export type CsvCell = string | number | { decimal: string } | null;

// Without this mark, Excel reads the file in the system's old code page and garbles umlauts.
const BYTE_ORDER_MARK = '\uFEFF';

const STARTS_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
// What English and German spreadsheets read as a number, an amount, a date, a time or a truth value.
const DATE_WORD =
  /jan(uary?)?|feb(ruary?)?|mar(ch)?|märz?|mrz|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(ust)?|sept?(ember)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?|[ap]m/i;
const NUMERIC = /^[\s.,($€£]*\d[\d\s.,:/%e+)€-]*$/i;
const TRUTH_VALUE = /^\s*(true|false|wahr|falsch)\s*$/i;
const looksLikeValue = (text: string): boolean =>
  TRUTH_VALUE.test(text) || (/\d/.test(text) && NUMERIC.test(text.replace(DATE_WORD, '1')));

// Dates, clock times and small whole numbers read the same after a spreadsheet has converted them.
const SURVIVES_CONVERSION = /^(\d{4}-\d\d-\d\d|\d+:[0-5]\d|0|[1-9]\d{0,10})$/;

function asText(text: string): string {
  const wouldChange = STARTS_FORMULA.test(text) || (looksLikeValue(text) && !SURVIVES_CONVERSION.test(text));
  const kept = wouldChange ? `'${text}` : text;
  return /[",;\t\r\n]/.test(kept) ? `"${kept.replaceAll('"', '""')}"` : kept;
}

// Their spreadsheets take a decimal point, and a semicolon between cells all the same.
const SWISS_STYLE = /-(CH|LI)\b/;

/** A file that a spreadsheet set to `locale` opens in columns: where decimals take a comma, cells take a semicolon. */
export function toCsv(rows: readonly (readonly CsvCell[])[], locale: string): string {
  const decimalMark = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const separator = decimalMark === ',' || SWISS_STYLE.test(locale) ? ';' : ',';
  const write = (cell: CsvCell): string => {
    if (cell === null) return '';
    if (typeof cell === 'string') return asText(cell);
    const digits = typeof cell === 'number' ? String(cell) : cell.decimal;
    return /^-?\d+(\.\d+)?$/.test(digits) ? digits.replace('.', decimalMark) : asText(digits);
  };
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(write).join(separator)}\r\n`).join('');
}
