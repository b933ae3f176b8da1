import { mendDigits } from './amounts';
import { withoutAccents } from './lexicon';

/** The parts of something printed like a date. Whether that day exists is not yet checked. */
export interface PrintedDate {
  /** Two or four digits. */
  year: string;
  month: number;
  day: number;
  /** With `dots` the day comes first wherever that is possible. `open` has day and month in the printed order. */
  order: 'fixed' | 'dots' | 'open';
  /** Its separators are unusual, so it may be some other number. */
  isDoubtful: boolean;
  /** The text between the date before it and itself. */
  label: string;
}

/** English, German, French, Spanish, Italian and Dutch. A name may be cut short after three letters. */
const MONTH_NAMES = [
  'january januar janner janvier enero gennaio januari',
  'february februar fevrier febrero febbraio februari',
  'march marz maerz mrz mars marzo maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio mei',
  'june juni juin junio giugno',
  'july juli juillet julio luglio',
  'august aout agosto augustus',
  'september septembre septiembre settembre',
  'october oktober octobre octubre ottobre',
  'november novembre noviembre',
  'december dezember decembre diciembre dicembre',
];
const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names
      .split(' ')
      .flatMap((name) => [...name.slice(2)].map((_, cut) => [name.slice(0, cut + 3), index + 1] as const)),
  ),
);

function monthOf(printed = ''): number {
  const name = printed.replace(/^0(?=[ck])/, 'o');
  // Without spaces, a weekday or the Spanish "de" sticks to the name.
  const bare = name.replace(/^(?:de|date|mon|tue|wed|thu|fri|sat|sun)(?=...)|del?$/g, '');
  return Number(name) || (MONTHS.get(name) ?? MONTHS.get(bare) ?? 0);
}

const START = String.raw`(?:(?<!\d|\d[./-])|(?<=:\d\d-?))`;
/** A number ends where its digits do, or where a clock time follows without a space. */
const END = String.raw`(?=\d\d?:\d\d|(?!\d))`;
const FULL_YEAR = String.raw`((?:19|20)\d\d)`;
/** In `04.03.2009:15` the year is 20 and the rest a time. */
const YEAR = String.raw`((?!(?:19|20)(?:[01]\d|2[0-3]):\d\d)(?:19|20)\d\d|\d\d(?![:.,]\d\d\b))${END}`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const NAME = '([a-z0][a-z]{2,13})';
const GAP = String.raw`[ .,'"/-]{0,3}`;

interface Form {
  pattern: RegExp;
  /** The order of the pattern's first three groups. */
  parts: 'dmy' | 'mdy' | 'ymd';
  order: PrintedDate['order'];
  isDoubtful: boolean;
}

const form = (source: string, parts: Form['parts'], order: Form['order'], isDoubtful = false): Form => ({
  pattern: new RegExp(source, 'g'),
  parts,
  order,
  isDoubtful,
});
const numeric = (first: string, second = first): string =>
  String.raw`${START}(\d\d?) ?${first} ?(\d\d?) ?${second} {0,2}${YEAR}(?!${second}\d+(?![\d:]))`;

/** Tried in this order, each on what the earlier ones left. */
const FORMS = [
  form(String.raw`${START}${FULL_YEAR} ?[./年-] ?(\d\d?|[a-z]{3,9}) ?[./月-] ?(\d\d?)${END}`, 'ymd', 'fixed'),
  form(numeric('[.]'), 'dmy', 'dots'),
  form(numeric('/'), 'dmy', 'open'),
  form(numeric('-'), 'dmy', 'open'),
  form(
    String.raw`(?<!\d)${DAY}${GAP}(?:de |of )?${NAME}${GAP}(?:del? )?${YEAR}(?![,'] ?\d\d(?![\d:])|,? ?20\d\d\b)`,
    'dmy',
    'fixed',
  ),
  form(
    String.raw`(?<![a-z])${NAME}${GAP}${DAY}(?: \d\d:\d\d:\d\d(?= 20))?(?:[ .,'"/-]{1,3}|(?=20\d\d))${YEAR}`,
    'mdy',
    'fixed',
  ),
  form(numeric('[.,]'), 'dmy', 'dots', true),
  form(String.raw`(?<![\w./-])(20\d\d)(\d\d)(\d\d)(?!\w)`, 'ymd', 'fixed', true),
  form(String.raw`(?<![\w./-])(\d\d)[ ./-]?(\d\d)[ ./-]?(20\d\d)(?!\w)`, 'dmy', 'open', true),
];

const DATE_WITH_LETTERS = /\b[\dOoIlLSB]{1,4}([./-])[\dOoIlSB]{1,2}\1[\dOoIlSB]{2,4}\b/g;
/** Rules out most rows at once: every form has a full year, or two separators, or a month's name between digits. */
const MAY_HOLD_DATE =
  /(?:19|20)\d\d|\d ?[.,/-] ?\d\d? ?[.,/-] {0,2}\d\d|\d[ .,'"/-]{0,3}[a-z0][a-z]{2,13}[ .,'"/-]{0,3}\d\d|[a-z]{3}[ .-]?\d\d?[ ,'"/-]{1,3}\d\d/;
const TAKEN = '\n';

export function findPrintedDates(row: string): PrintedDate[] {
  if (!/\d\d/.test(row)) return [];
  const whole = withoutAccents(row.replace(DATE_WITH_LETTERS, mendDigits)).toLowerCase();
  if (!MAY_HOLD_DATE.test(whole)) return [];
  let text = whole;
  const found: (Omit<PrintedDate, 'label'> & { start: number })[] = [];
  for (const { pattern, parts, order, isDoubtful } of FORMS) {
    text = text.replace(pattern, (printed: string, first: string, second: string, third: string, start: number) => {
      const part = (letter: string): string => [first, second, third][parts.indexOf(letter)] ?? '';
      const [month, day] = [monthOf(part('m')), Number(part('d'))];
      if (!month || !day) return printed;
      found.push({ year: part('y'), month, day, order, isDoubtful, start });
      return TAKEN.repeat(printed.length);
    });
  }
  return found
    .sort((a, b) => a.start - b.start)
    .map(({ start, ...date }) => ({ ...date, label: text.slice(0, start).split(TAKEN).pop() ?? '' }));
}
