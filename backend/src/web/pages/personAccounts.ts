import { formatDifference, holidayYear, HOUR_SECONDS, type User } from '../../../../domain';
import { readDate } from '../../input/dates';
import { InputError } from '../../input/InputError';
import { readCarryOver, readEntitlement } from '../../input/people';
import { readHours } from '../../input/values';
import { holidayBookOf } from '../../services/holidayBook';
import { setHolidayAccount } from '../../services/office/holidays';
import { addAdjustment, changeEntitlement, removeAdjustment } from '../../services/office/terms';
import type { Handlers, Visit } from '../page';
import { button, buttons, form, hidden, sideBySide } from '../view/form';
import { count, joined, showDate } from '../view/format';
import type { Content } from '../view/html';
import { card, hint, item, list, table, yearChoice } from '../view/parts';

const MOST_ADJUSTED_HOURS = 10_000;

export async function holidayCard(visit: Visit, user: User): Promise<Content> {
  const { year, links } = yearChoice(visit);
  const book = await holidayBookOf(visit.backend.db, { ...visit.scope, userId: user.id });
  const { entitlement, carriedOver, taken, planned, pending, available } = holidayYear(year, visit.today, book);
  const usual = count(user.holidayEntitlementDays, 'day');
  return card(
    'Holiday account',
    links,
    table(`Holiday in ${year}`, ['Taken', 'Planned', 'Pending', 'Available'], [[taken, planned, pending, available]]),
    form(visit, { id: 'holiday', values: { entitlement, carriedOver } }, (f) => [
      sideBySide(
        f.input('entitlement', `Entitlement ${year}`, { required: true, inputmode: 'decimal' }),
        f.input('carriedOver', 'Carried over'),
      ),
      f.checkbox('lasting', `Use this entitlement in later years too, in place of ${usual}`),
      buttons(button('saveHoliday', 'Save holiday')),
    ]),
  );
}

export function adjustmentsCard(visit: Visit, { adjustments }: User): Content {
  const rows = adjustments.map((adjustment, at) => {
    const [title, date] = [formatDifference(adjustment.seconds), showDate(adjustment.date)];
    const remove = button('removeAdjustment', 'Remove', 'red quiet', `Remove ${title} of ${date}`);
    const end = form(visit, { id: `adjustment-${at}` }, () => [hidden(adjustment), remove]);
    return item({ title, detail: joined(date, adjustment.note), end });
  });
  return card(
    'Balance adjustments',
    hint('An opening balance, a pay-out or time off in lieu. It counts in the running total.'),
    rows.length > 0 && list(rows),
    form(visit, { id: 'adjust', values: { date: visit.today } }, (f) => [
      sideBySide(
        f.date('date', 'Date', { required: true }),
        f.input('hours', 'Hours', { required: true, hint: '12:30, or -8 to take away' }),
      ),
      f.input('note', 'Note'),
      buttons(button('addAdjustment', 'Add adjustment')),
    ]),
  );
}

function readAdjustedSeconds(typed: string): number {
  const seconds = Math.round(readHours(typed, -MOST_ADJUSTED_HOURS, MOST_ADJUSTED_HOURS) * HOUR_SECONDS);
  if (seconds === 0) throw new InputError('An adjustment of 0 changes nothing.');
  return seconds;
}

export const accountActions: Handlers<Visit>['actions'] = {
  async saveHoliday(visit, sent) {
    const { year } = yearChoice(visit);
    const { entitlement, carriedOver } = sent.read({ entitlement: readEntitlement, carriedOver: readCarryOver });
    const person = { ...visit.scope, userId: visit.id };
    await visit.backend.write(async (tx) => {
      if (sent.isTicked('lasting')) await changeEntitlement(tx, person, year, entitlement);
      const account = { userId: visit.id, year, entitlementDays: entitlement, carriedOverDays: carriedOver };
      await setHolidayAccount(tx, person, account);
    });
    return { notice: `The holiday for ${year} is saved.` };
  },
  async addAdjustment({ backend, scope, id }, sent) {
    const { date, hours: seconds, note } = sent.read({ date: readDate, hours: readAdjustedSeconds, note: String });
    await backend.write((tx) => addAdjustment(tx, { ...scope, userId: id }, { date, seconds, note }));
    return { notice: `The balance is adjusted by ${formatDifference(seconds)}.` };
  },
  async removeAdjustment({ backend, scope, id }, sent) {
    const adjustment = sent.read({ date: String, seconds: Number, note: String });
    await backend.write((tx) => removeAdjustment(tx, { ...scope, userId: id }, adjustment));
    return { notice: 'The adjustment was removed.' };
  },
};
