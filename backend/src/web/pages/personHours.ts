import { formatDuration, HOUR_SECONDS, workCalendar, type Terms, type User } from '../../../../domain';
import { readDate } from '../../input/dates';
import { readHours, unlessEmpty } from '../../input/values';
import { changeHours } from '../../services/office/people';
import { removeContract } from '../../services/office/terms';
import type { Handlers, Visit } from '../page';
import { button, buttons, foldedForm, form, sideBySide } from '../view/form';
import { joined, showDate } from '../view/format';
import { html, type Content } from '../view/html';
import { card, hint, item, list } from '../view/parts';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;

const readDayHours = unlessEmpty((typed) => readHours(typed, 0, 24), 0);

/** Rounding to the minute would change hours that the form only passes on. */
function editable(seconds: number | null | undefined): string {
  if (!seconds) return '';
  return seconds % 60 === 0 ? formatDuration(seconds) : String(Number((seconds / HOUR_SECONDS).toFixed(4)));
}

function termsRow({ from, secondsByWeekday }: Terms, hasStart: boolean): Content {
  const week = formatDuration(secondsByWeekday.reduce((sum: number, seconds) => sum + (seconds ?? 0), 0));
  const days = secondsByWeekday.map(
    (seconds, at) => seconds !== null && `${WEEKDAYS[at]}\u00a0${formatDuration(seconds)}`,
  );
  return item({
    title: hasStart ? `From ${showDate(from)}` : 'Every year',
    figure: `${week} a week`,
    detail: joined(...days),
  });
}

export function hoursCard(visit: Visit, user: User): Content {
  const { start, terms } = workCalendar(user, []);
  const latest = Object.fromEntries(WEEKDAYS.map((day, at) => [day, editable(terms.at(-1)?.secondsByWeekday[at])]));
  return card(
    'Working hours',
    list(terms.map((each) => termsRow(each, start !== null))),
    form(visit, { id: 'hours', values: latest }, (f) => [
      html`<div class="week">${WEEKDAYS.map((day) => f.input(day, day))}</div>`,
      sideBySide(f.date('from', 'New hours from', { required: true, hint: 'The days before it keep their target.' })),
      buttons(button('changeHours', 'Change hours')),
    ]),
    terms.length > 1 &&
      foldedForm(visit, { id: 'mistake', summary: 'Remove hours entered by mistake', tone: 'red' }, (f) => [
        f.select('removed', 'Hours from', terms.map(({ from }) => [from, showDate(from)] as const).reverse()),
        hint('Their days get the hours before them, or no target where there are none. This changes the balance.'),
        buttons(button('removeHours', 'Remove hours', 'red')),
      ]),
  );
}

export const hoursActions: Handlers<Visit>['actions'] = {
  async changeHours({ backend, scope, id }, sent) {
    const days = Object.fromEntries(WEEKDAYS.map((day) => [day, readDayHours]));
    const { from, ...hours } = sent.read({ ...days, from: readDate });
    await backend.write((tx) => changeHours(tx, scope, id, { from, hoursByWeekday: Object.values(hours) }));
    return { notice: `The new hours hold from ${showDate(from)}.` };
  },
  async removeHours({ backend, scope, id }, sent) {
    const { removed } = sent.read({ removed: readDate });
    await backend.write((tx) => removeContract(tx, { ...scope, userId: id }, removed));
    return { notice: `The hours from ${showDate(removed)} were removed.` };
  },
};
