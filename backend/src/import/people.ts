import type { IsoDate } from '../../../domain';
import { provenOrder, readDate } from '../input/dates';
import { InputError } from '../input/InputError';
import { readCarryOver, readEmail, readEntitlement, readPassword, readRole, readWeeklyHours } from '../input/people';
import { readName } from '../input/values';
import type { NewPerson } from '../services/office/hiring';
import { readRows, type Reading } from './rows';
import { column, readTable, type TableFormat, type TableRow } from './table';

const COLUMNS = {
  name: column('Name', 'full name, employee, employee name, person, Mitarbeiter, Mitarbeitername'),
  firstName: column('First name', 'given name, Vorname'),
  lastName: column('Last name', 'surname, family name, Nachname, Familienname'),
  email: column('E-mail', 'e-mail address, mail, work e-mail, E-Mail-Adresse, Mailadresse'),
  startDate: column(
    'Start date',
    'start, hire date, first day, Eintritt, Eintrittsdatum, Beginn, Startdatum, Arbeitsbeginn',
  ),
  weeklyHours: column(
    'Weekly hours',
    'hours, hours per week, hours/week, weekly target hours, Wochenstunden, Stunden, Stunden pro Woche, Stunden/Woche, Wochenarbeitszeit, Sollstunden',
  ),
  holidayDays: column(
    'Holiday days',
    'holiday, holidays, entitlement, holiday entitlement, holiday entitlement days, vacation days, annual leave, Urlaub, Urlaubstage, Urlaubsanspruch, Jahresurlaub',
  ),
  carriedOver: column('Carried over', 'carry-over, carried over days, Resturlaub, Übertrag'),
  role: column('Role', 'Rolle'),
  password: column('Password', 'Passwort, Kennwort'),
};
type Key = keyof typeof COLUMNS;

const FORMAT: TableFormat<Key> = {
  columns: COLUMNS,
  required: [['name', 'lastName'], ['email'], ['weeklyHours'], ['holidayDays']],
  // Each password takes a tenth of a second to hash, and a proxy waits about a minute.
  mostRows: 500,
};

function fullName({ name = '', firstName = '', lastName = '' }: TableRow<Key>['cells']): string {
  // Beside "Vorname", a German list's "Name" is the surname.
  const isWhole = name && (lastName || ` ${name} `.includes(` ${firstName} `));
  return isWhole ? name : `${firstName} ${lastName || name}`.trim();
}

interface Setting {
  /** The addresses that the workspace has already. */
  takenEmails: readonly string[];
  /** Nobody starts before this day, and a row without a start date starts on it. */
  firstDay: IsoDate | null;
}

export function readPeople(text: string, { takenEmails, firstDay }: Setting): Reading<NewPerson> {
  const table = readTable(text, FORMAT);
  const order = provenOrder(table.rows.map(({ cells }) => cells.startDate ?? ''));
  const rowOfEmail = new Map<string, number>();

  function readNewEmail(typed: string, row: number): string {
    const email = readEmail(typed);
    if (takenEmails.includes(email)) throw new InputError(`${email} is in this workspace already. Remove the row.`);
    const earlier = rowOfEmail.get(email);
    if (earlier) throw new InputError(`${email} is also in row ${earlier}. Give each person their own address.`);
    rowOfEmail.set(email, row);
    return email;
  }

  function readStart(typed: string): IsoDate {
    const start = typed ? readDate(typed, order) : firstDay;
    if (!start) throw new InputError('A start date is missing. Add it, or fill in "Recording begins on".');
    return firstDay && firstDay > start ? firstDay : start;
  }

  return readRows(table, FORMAT, (cell, row) => ({
    name: cell('name', () => readName(fullName(row.cells))),
    email: cell('email', (typed) => readNewEmail(typed, row.number)),
    startDate: cell('startDate', readStart),
    weeklyHours: cell('weeklyHours', readWeeklyHours),
    holidayDays: cell('holidayDays', readEntitlement),
    carriedOver: cell('carriedOver', readCarryOver),
    role: cell('role', readRole),
    password: cell('password', readPassword),
  }));
}
