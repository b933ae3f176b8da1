import { idSchema, parseOrRefuse, yearOf, yearPeriod, type PublicHoliday } from '../../../../domain';
import { readDate } from '../../input/dates';
import { InputError } from '../../input/InputError';
import { readName } from '../../input/values';
import { fillPublicHolidays, loadHolidayRules } from '../../services/office/holidayCalendar';
import { addPublicHoliday, revisePublicHoliday } from '../../services/office/holidays';
import { findByDay } from '../../services/records/find';
import { byName } from '../../services/records/named';
import type { Page, Redirect, Visit } from '../page';
import type { Submission } from '../submission';
import { button, buttons, foldedForm, form, hidden, sideBySide, type Choice, type Fields } from '../view/form';
import { count, showDay } from '../view/format';
import { html, type Content } from '../view/html';
import { card, chip, columns, hint, list, yearChoice } from '../view/parts';

const CREDIT = html`The dates come from <a href="https://github.com/commenthol/date-holidays">date-holidays</a>, whose
  data draws on Wikipedia and is licensed under
  <a href="https://creativecommons.org/licenses/by-sa/4.0/">CC BY-SA 4.0</a>. Check them against your own calendar.`;

/** Countries and their regions in one list, since a second list could not follow the first without a script. */
async function places(): Promise<Choice[]> {
  const rules = await loadHolidayRules();
  const named = (names: Record<string, string> = {}) =>
    Object.entries(names)
      .map(([code, name]) => ({ code, name }))
      .sort(byName);
  return named(rules.getCountries('en')).flatMap((country): Choice[] => [
    [country.code, country.name],
    ...named(rules.getStates(country.code, 'en')).map(({ code, name }): Choice => [
      `${country.code}/${code}`,
      `${country.name}: ${name}`,
    ]),
  ]);
}

const holidayFields = (f: Fields): Content => [
  sideBySide(f.date('date', 'Date', { required: true }), f.input('name', 'Name', { required: true })),
  f.checkbox('halfDay', 'Only half the day is off'),
];

const readHoliday = (sent: Submission) => ({
  ...sent.read({ date: readDate, name: readName }),
  halfDay: sent.isTicked('halfDay'),
});

const holidayRow = (visit: Visit, { id, date, name, halfDay }: PublicHoliday): Content =>
  foldedForm(
    visit,
    {
      id,
      values: { date, name, halfDay },
      summary: html`<span class="day">${showDay(date)}</span> ${name} ${halfDay && chip('violet', 'Half day')}`,
    },
    (f) => [
      hidden({ id }),
      holidayFields(f),
      buttons(button('save', 'Save holiday'), button('remove', 'Remove', 'red quiet')),
    ],
  );

const showIn = ({ date, name }: PublicHoliday, what: string): Redirect => ({
  to: `/web/holidays?year=${yearOf(date)}`,
  notice: `${name} ${what}.`,
});

const revise = ({ backend, scope }: Visit, sent: Submission, changes: object): Promise<PublicHoliday> =>
  backend.write((tx) => revisePublicHoliday(tx, scope, parseOrRefuse(idSchema, sent.text('id')), changes));

export const holidaysPage: Page = {
  path: '/holidays',
  access: 'office',
  async show(visit) {
    const { year, links } = yearChoice(visit);
    const { first, last } = yearPeriod(year);
    const holidays = await findByDay(visit.backend.db, visit.scope, 'public-holidays', first, last);
    const choices: Choice[] = [['', 'Choose…'], ...(await places())];
    const fill = form(visit, { id: 'fill' }, (f) => [
      f.select('place', 'Country and region', choices, 'Days that have a holiday already stay as they are.'),
      buttons(button('fill', `Fill ${year}`)),
    ]);
    const add = form(visit, { id: 'add' }, (f) => [holidayFields(f), buttons(button('add', 'Add holiday'))]);
    return {
      title: 'Public holidays',
      subtitle: 'They lower everyone’s target, and cost no day of holiday.',
      body: columns(
        card(
          null,
          links,
          list(
            holidays.map((holiday) => holidayRow(visit, holiday)),
            `No holidays in ${year} yet.`,
          ),
        ),
        [card('Fill the year', fill, hint(CREDIT)), card('Add a day', add)],
      ),
    };
  },
  actions: {
    async fill(visit, sent) {
      const [country, region] = sent.text('place').split('/');
      if (!country) throw new InputError('Choose a country, or one of its regions.', 'place');
      const { year } = yearChoice(visit);
      const added = await fillPublicHolidays(visit.backend, visit.scope, { year, country, region });
      return { notice: `Added ${count(added.length, 'holiday')} to ${year}.` };
    },
    async add({ backend, scope }, sent) {
      const holiday = readHoliday(sent);
      return showIn(await backend.write((tx) => addPublicHoliday(tx, scope, holiday)), 'was added');
    },
    save: async (visit, sent) => showIn(await revise(visit, sent, readHoliday(sent)), 'is saved'),
    remove: async (visit, sent) => showIn(await revise(visit, sent, { deleted: true }), 'was removed'),
  },
};
